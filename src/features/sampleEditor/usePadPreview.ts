// Holds the edited pad for the length of its sound. Only the pad itself plays with its pitch and warp.
import { useEffect, useState } from 'react';
import { SEMITONES_PER_OCTAVE } from '../../core/pitches';
import { DEFAULT_VELOCITY } from '../../project/defaults';
import type { PadSound } from '../../project/edits/pads';
import { useProject, useRuntime } from '../../runtime/RuntimeContext';

type PadPreview = Readonly<{ isPlaying: boolean; playPad(): void; stopPad(): void }>;

function getPlayedMs({ sample, start, end, pitch, warp }: PadSound, tempoBpm = 0): number {
  const speed = warp ? tempoBpm / (sample.sourceTempoBpm ?? tempoBpm) : 2 ** (pitch / SEMITONES_PER_OCTAVE);
  return ((end - start) * sample.durationMs) / speed;
}

export function usePadPreview(padId: string, sound: PadSound): PadPreview {
  const { playback, ports } = useRuntime();
  const tempoBpm = useProject((project) => project.tempo);
  /** Undefined while the pad is not held. */
  const [holdMs, setHoldMs] = useState<number>();

  useEffect(() => {
    if (holdMs === undefined) return;
    ports.audioEngine.triggerPad(padId, DEFAULT_VELOCITY);
    const timer = setTimeout(() => setHoldMs(undefined), holdMs);
    return () => {
      clearTimeout(timer);
      ports.audioEngine.releasePad(padId);
    };
  }, [ports, padId, holdMs]);

  return {
    isPlaying: holdMs !== undefined,
    playPad: () => setHoldMs(getPlayedMs(sound, tempoBpm)),
    stopPad() {
      setHoldMs(undefined);
      // A one-shot pad ignores its release.
      playback.stop();
    },
  };
}
