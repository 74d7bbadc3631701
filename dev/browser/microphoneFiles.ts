// WAV files for Chromium's fake microphone, which plays one in a loop.
import { mkdtempSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { encodeWav } from '../storage/wavBytes';

const SAMPLE_RATE = 48000;

export function writeTemporaryWav(name: string, samples: ArrayLike<number>): string {
  const filePath = path.join(mkdtempSync(path.join(tmpdir(), 'tactus-')), name);
  writeFileSync(filePath, encodeWav([samples], SAMPLE_RATE));
  return filePath;
}

/** Notes that swell and fade like sung syllables. `pitches` are MIDI note numbers. */
export function synthesizeSinging(pitches: readonly number[], noteSeconds = 0.45): Float32Array {
  const noteFrames = Math.round(noteSeconds * SAMPLE_RATE);
  return new Float32Array(pitches.length * noteFrames).map((_, frame) => {
    const noteIndex = Math.floor(frame / noteFrames);
    const angle = (2 * Math.PI * 440 * 2 ** (((pitches[noteIndex] ?? 69) - 69) / 12) * frame) / SAMPLE_RATE;
    const envelope =
      Math.sin(Math.PI * Math.min(1, (1.2 * (frame % noteFrames)) / noteFrames)) *
      (0.2 + 0.07 * (noteIndex % 3));
    return envelope * (Math.sin(angle) + 0.3 * Math.sin(2 * angle));
  });
}
