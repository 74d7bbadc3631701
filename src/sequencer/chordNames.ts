// Names the chords that a track's notes form.
import { getPitchClassName, SEMITONES_PER_OCTAVE } from '../core/pitches';
import { TICKS_PER_STEP } from '../core/ticks';
import type { Note } from '../project/schema';

/** By the semitones above the root. */
const CHORD_SUFFIXES: Readonly<Record<string, string>> = {
  '0 4 7': '',
  '0 3 7': 'm',
  '0 3 6': 'dim',
  '0 4 8': 'aug',
  '0 2 7': 'sus2',
  '0 5 7': 'sus4',
  '0 4 10': '7',
  '0 4 11': 'maj7',
  '0 3 10': 'm7',
  '0 4 7 9': '6',
  '0 3 7 9': 'm6',
  '0 4 7 10': '7',
  '0 4 7 11': 'maj7',
  '0 3 7 10': 'm7',
  '0 3 7 11': 'm(maj7)',
  '0 3 6 9': 'dim7',
  '0 3 6 10': 'm7b5',
  '0 5 7 10': '7sus4',
  '0 2 4 7': 'add9',
  '0 2 3 7': 'm(add9)',
  '0 2 4 7 10': '9',
  '0 2 4 7 11': 'maj9',
  '0 2 3 7 10': 'm9',
};

export type ChordLabel = Readonly<{ tick: number; name: string }>;

/** The lowest note that can be the root is taken as the root. An inversion names its bass, as in "C/E". */
export function getChordName(pitches: readonly number[]): string | undefined {
  const ascending = [...pitches].sort((first, second) => first - second);
  const pitchClasses = [...new Set(ascending.map((pitch) => pitch % SEMITONES_PER_OCTAVE))];
  const [bass = 0] = pitchClasses;
  for (const root of pitchClasses) {
    const intervals = pitchClasses.map(
      (pitchClass) => (pitchClass - root + SEMITONES_PER_OCTAVE) % SEMITONES_PER_OCTAVE,
    );
    const suffix = CHORD_SUFFIXES[intervals.sort((first, second) => first - second).join(' ')];
    if (suffix !== undefined)
      return getPitchClassName(root) + suffix + (root === bass ? '' : `/${getPitchClassName(bass)}`);
  }
  return undefined;
}

/** Reads the middle of each step on which a note starts, and lists the chord wherever it changes. */
export function listChordLabels(notes: readonly Note[], lengthSteps: number): ChordLabel[] {
  const pitchesByStep = Array.from({ length: lengthSteps }, (): number[] => []);
  const onsetSteps = new Set<number>();
  for (const { startTick, lengthTicks, pitch } of notes) {
    const firstStep = Math.round(startTick / TICKS_PER_STEP);
    const endStep = Math.max(firstStep + 1, Math.round((startTick + lengthTicks) / TICKS_PER_STEP));
    onsetSteps.add(firstStep);
    for (const pitches of pitchesByStep.slice(firstStep, endStep)) pitches.push(pitch);
  }
  const labels: ChordLabel[] = [];
  pitchesByStep.forEach((pitches, step) => {
    const name = onsetSteps.has(step) ? getChordName(pitches) : undefined;
    if (name && name !== labels.at(-1)?.name) labels.push({ tick: step * TICKS_PER_STEP, name });
  });
  return labels;
}
