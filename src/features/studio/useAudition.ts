// Plays a track's sound once, so that an edit can be heard while the transport is stopped.
import { DEFAULT_VELOCITY } from '../../project/defaults';
import type { Step } from '../../project/schema';
import { useRuntime } from '../../runtime/RuntimeContext';
import { getSourceRootPitch } from '../../sequencer/stepPitch';
import { ROOT_PITCH } from '../../sequencer/trackEvents';

const AUDITION_MS = 200;

type AuditionedStep = Pick<Step, 'pitch' | 'velocity'>;
type Audition = (sourceId: string, step?: AuditionedStep) => void;

export function useAudition(): Readonly<{ playSound: Audition; playSoundIfStopped: Audition }> {
  const { playback, ports, session } = useRuntime();

  function playSound(
    sourceId: string,
    step: AuditionedStep = {
      pitch: getSourceRootPitch(session.getProject(), sourceId),
      velocity: DEFAULT_VELOCITY,
    },
  ): void {
    const pitch = ROOT_PITCH + step.pitch;
    ports.audioEngine.noteOn(sourceId, pitch, step.velocity);
    setTimeout(() => ports.audioEngine.noteOff(sourceId, pitch), AUDITION_MS);
  }

  return {
    playSound,
    playSoundIfStopped(sourceId, step) {
      if (playback.store.getState().phase === 'stopped') playSound(sourceId, step);
    },
  };
}
