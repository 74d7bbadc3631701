// Sounds a pad while one of its sliders is dragged, unless the transport is already playing.
import { useEffect, useRef } from 'react';
import { DEFAULT_VELOCITY } from '../../project/defaults';
import { useRuntime } from '../../runtime/RuntimeContext';

/** A drag restarts the pad at this interval, so that a changed attack is heard too. */
const AUDITION_MS = 600;

/** Returns the function to call for each dragged value. */
export function useDragAudition(padId: string): () => void {
  const { playback, ports } = useRuntime();
  const finishAudition = useRef<() => void>(undefined);
  useEffect(() => () => finishAudition.current?.(), []);
  const isStopped = (): boolean => playback.store.getState().phase === 'stopped';

  return () => {
    if (finishAudition.current || !isStopped()) return;
    ports.audioEngine.triggerPad(padId, DEFAULT_VELOCITY);
    const timer = setTimeout(() => finishAudition.current?.(), AUDITION_MS);
    finishAudition.current = () => {
      clearTimeout(timer);
      finishAudition.current = undefined;
      ports.audioEngine.releasePad(padId);
      // A one-shot pad ignores its release, and may be minutes long.
      if (isStopped()) ports.audioEngine.stop();
    };
  };
}
