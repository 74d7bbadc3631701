// Decibels and the fader scale.
import { clampNumber, interpolateLinear } from './numbers';

/** Stands for minus infinity, which JSON cannot hold. The engine plays this level as exact silence. */
export const SILENCE_DB = -96;
export const MAXIMUM_FADER_DB = 6;

const FADER_LEVELS_DB = [SILENCE_DB, -48, -24, -12, -6, 0, MAXIMUM_FADER_DB];
const FADER_POSITIONS = [0, 0.08, 0.3, 0.52, 0.68, 0.84, 1];

export function convertDbToGain(levelDb: number): number {
  'worklet';
  return levelDb <= SILENCE_DB ? 0 : 10 ** (levelDb / 20);
}

export function convertGainToDb(gain: number): number {
  'worklet';
  return Math.max(SILENCE_DB, 20 * Math.log10(gain));
}

function interpolateTable(input: number, inputs: readonly number[], outputs: readonly number[]): number {
  'worklet';
  let index = 1;
  while (index < inputs.length - 1 && input > (inputs[index] ?? 0)) index += 1;
  const lowerInput = inputs[index - 1] ?? 0;
  const ratio = clampNumber((input - lowerInput) / ((inputs[index] ?? 0) - lowerInput), 0, 1);
  return interpolateLinear(outputs[index - 1] ?? 0, outputs[index] ?? 0, ratio);
}

/** Returns 0 at the bottom of a fader or meter and 1 at its top. */
export function convertDbToFaderPosition(levelDb: number): number {
  'worklet';
  return interpolateTable(levelDb, FADER_LEVELS_DB, FADER_POSITIONS);
}

export function convertFaderPositionToDb(position: number): number {
  'worklet';
  return interpolateTable(position, FADER_POSITIONS, FADER_LEVELS_DB);
}
