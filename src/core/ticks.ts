// Musical time: ticks, steps, beats and bars.

export const TICKS_PER_QUARTER = 960;
/** A step is a sixteenth note in every time signature. */
export const TICKS_PER_STEP = 240;

export type TimeSignature = readonly [beatsPerBar: number, beatUnit: number];

export function getTicksPerBeat(timeSig: TimeSignature): number {
  'worklet';
  return (TICKS_PER_QUARTER * 4) / timeSig[1];
}

export function getTicksPerBar(timeSig: TimeSignature): number {
  'worklet';
  return getTicksPerBeat(timeSig) * timeSig[0];
}

export function getStepsPerBar(timeSig: TimeSignature): number {
  'worklet';
  return getTicksPerBar(timeSig) / TICKS_PER_STEP;
}

/** `tempoBpm` counts quarter notes in every time signature. */
export function convertTicksToSeconds(ticks: number, tempoBpm: number): number {
  'worklet';
  return (ticks * 60) / (TICKS_PER_QUARTER * tempoBpm);
}

export function convertSecondsToTicks(seconds: number, tempoBpm: number): number {
  'worklet';
  return (seconds * TICKS_PER_QUARTER * tempoBpm) / 60;
}

/** Note values that the arpeggiator and note repeat offer. A `T` marks a triplet. */
export const NOTE_RATES = ['1/4', '1/4T', '1/8', '1/8T', '1/16', '1/16T', '1/32', '1/32T'] as const;
export type NoteRate = (typeof NOTE_RATES)[number];

export const TICKS_BY_NOTE_RATE: Readonly<Record<NoteRate, number>> = {
  '1/4': 960,
  '1/4T': 640,
  '1/8': 480,
  '1/8T': 320,
  '1/16': 240,
  '1/16T': 160,
  '1/32': 120,
  '1/32T': 80,
};
