// WAV files for Chromium's fake microphone, which plays one in a loop.
import { mkdtempSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createRandomSource } from '../../src/core/random';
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

/** One hit for each letter of `sounds`: "k" is a kick, "s" a snare and "h" a hi-hat. */
export function synthesizeBeatbox(sounds: string, hitSeconds = 0.33): Float32Array {
  const hitFrames = Math.round(hitSeconds * SAMPLE_RATE);
  const random = createRandomSource(1);
  let previousNoise = 0;
  let lowNoise = 0;
  return new Float32Array(sounds.length * hitFrames).map((_, frame) => {
    const sound = sounds[Math.floor(frame / hitFrames)];
    const seconds = (frame % hitFrames) / SAMPLE_RATE;
    const noise = random() - 0.5;
    const highNoise = noise - previousNoise;
    previousNoise = noise;
    lowNoise += 0.2 * (noise - lowNoise);
    if (sound === 'k') return 0.6 * Math.exp(-seconds / 0.04) * Math.sin(2 * Math.PI * 80 * seconds);
    return sound === 's'
      ? 1.5 * Math.exp(-seconds / 0.04) * lowNoise
      : 0.2 * Math.exp(-seconds / 0.02) * highNoise;
  });
}
