// Routes a controller's keys, pedal and wheels to the sound of the focused view.
import { findById } from '../../core/arrays';
import { ROOT_PITCH } from '../../sequencer/trackEvents';
import type { Session } from '../session/createSession';

/** The pitch that plays pad 1 of a kit, as on most pad controllers. */
const FIRST_PAD_PITCH = 36;

/** A source is an instrument, or one pad played chromatically. The kit is the selected one. */
export type InputTarget = Readonly<{ kind: 'kit' } | { kind: 'source'; sourceId: string }>;

type RoutedKey = Readonly<{ sourceId: string; pitch: number }>;

export type SourceControls = Readonly<{
  /** Sounds the note, then records it. `sourceId` is a pad or an instrument. Velocity 0 is a note-off. */
  noteOn(sourceId: string, pitch: number, velocity: number, ageSeconds?: number): void;
  noteOff(sourceId: string, pitch: number, ageSeconds?: number): void;
  /** The pedal also lengthens recorded notes. */
  setSustain(sourceId: string, isDown: boolean): void;
  /** `modulation` runs from 0 to 1. */
  setExpression(sourceId: string, pitchBendSemitones: number, modulation: number): void;
}>;

/** A key or pedal is released on the sound that it was pressed on, whatever the target is by then. */
export type LiveInput = Readonly<{
  noteOn(pitch: number, velocity: number, ageSeconds?: number): void;
  noteOff(pitch: number, ageSeconds?: number): void;
  setSustain(isDown: boolean): void;
  setExpression(pitchBendSemitones: number, modulation: number): void;
}>;

export function createLiveInput(
  session: Session,
  controls: SourceControls,
  getTarget: () => InputTarget,
): LiveInput {
  const routedKeys = new Map<number, RoutedKey>();
  let sustainedSourceId: string | undefined;
  let bentSourceId: string | undefined;

  function getTargetSourceId(): string | undefined {
    const target = getTarget();
    return target.kind === 'source' ? target.sourceId : undefined;
  }

  function routeKey(pitch: number): RoutedKey | undefined {
    const sourceId = getTargetSourceId();
    if (sourceId !== undefined) return { sourceId, pitch };
    const kit = findById(session.store.getState().project?.kits ?? [], session.selection.getState().kitId);
    const pad = kit?.pads[pitch - FIRST_PAD_PITCH];
    return pad && { sourceId: pad.id, pitch: ROOT_PITCH };
  }

  function noteOff(pitch: number, ageSeconds?: number): void {
    const key = routedKeys.get(pitch);
    routedKeys.delete(pitch);
    if (key) controls.noteOff(key.sourceId, key.pitch, ageSeconds);
  }

  return {
    noteOff,
    noteOn(pitch, velocity, ageSeconds) {
      noteOff(pitch, ageSeconds);
      const key = velocity > 0 ? routeKey(pitch) : undefined;
      if (!key) return;
      routedKeys.set(pitch, key);
      controls.noteOn(key.sourceId, key.pitch, velocity, ageSeconds);
    },
    setSustain(isDown) {
      const sourceId = isDown ? getTargetSourceId() : undefined;
      if (sustainedSourceId && sustainedSourceId !== sourceId) controls.setSustain(sustainedSourceId, false);
      sustainedSourceId = sourceId;
      if (sourceId) controls.setSustain(sourceId, true);
    },
    setExpression(pitchBendSemitones, modulation) {
      const sourceId = getTargetSourceId();
      if (bentSourceId && bentSourceId !== sourceId) controls.setExpression(bentSourceId, 0, 0);
      bentSourceId = sourceId;
      if (sourceId) controls.setExpression(sourceId, pitchBendSemitones, modulation);
    },
  };
}
