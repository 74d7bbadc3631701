// MIDI pitches: their names, and their relation to a scale.
import { KEY_NAMES, SCALES, type KeyName, type ScaleId } from './scales';

export const SEMITONES_PER_OCTAVE = 12;
export const HIGHEST_PITCH = 127;

export function getPitchClassName(pitch: number): string {
  'worklet';
  return KEY_NAMES[pitch % SEMITONES_PER_OCTAVE] ?? '';
}

/** Pitch 60 is "C4". */
export function formatPitch(pitch: number): string {
  'worklet';
  return `${getPitchClassName(pitch)}${Math.floor(pitch / SEMITONES_PER_OCTAVE) - 1}`;
}

export function isBlackKey(pitch: number): boolean {
  'worklet';
  return getPitchClassName(pitch).length > 1;
}

/** Pitch class 0 is C. */
export function listScalePitchClasses(key: KeyName, scale: ScaleId): number[] {
  return SCALES[scale].intervals.map(
    (interval) => (KEY_NAMES.indexOf(key) + interval) % SEMITONES_PER_OCTAVE,
  );
}

/** Returns the nearest pitch whose class is in `pitchClasses`; of two, the lower. */
export function snapPitchToScale(pitch: number, pitchClasses: readonly number[]): number {
  const candidates = [pitch, pitch - 1, pitch + 1, pitch - 2, pitch + 2];
  return candidates.find((candidate) => pitchClasses.includes(candidate % SEMITONES_PER_OCTAVE)) ?? pitch;
}
