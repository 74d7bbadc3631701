// The one definition of a parameter, which controls, automation, MIDI learn and validation all read.
import { convertDbToFaderPosition, convertFaderPositionToDb } from './decibels';
import { clampNumber, interpolateLinear } from './numbers';

/** A `percent` value is stored as a fraction: 0.5 reads 50%. `pan` runs from -1 (left) to 1 (right). */
export type ParameterUnit =
  | 'none'
  | 'percent'
  | 'dB'
  | 'Hz'
  | 'ms'
  | 's'
  | 'semitones'
  | 'cents'
  | 'octaves'
  | 'ratio'
  | 'pan'
  | 'bits'
  | 'BPM';

/** `exponential` needs a minimum above 0; `quadratic` suits times that start at 0; `fader` is the dB scale. */
export type ParameterCurve = 'linear' | 'exponential' | 'quadratic' | 'fader';

export type ParameterDefinition = Readonly<{
  id: string;
  label: string;
  unit: ParameterUnit;
  minimum: number;
  maximum: number;
  defaultValue: number;
  curve: ParameterCurve;
  /** Values are multiples of this; absent for a continuous parameter. */
  step?: number;
  /** Labels of a choice parameter, whose value is the index. */
  choices?: readonly string[];
}>;

export type ParameterValues = Readonly<Record<string, number>>;

export function defineChoice(
  id: string,
  label: string,
  choices: readonly string[],
  defaultValue = 0,
): ParameterDefinition {
  const maximum = choices.length - 1;
  return { id, label, unit: 'none', minimum: 0, maximum, defaultValue, curve: 'linear', step: 1, choices };
}

/** Returns the nearest value that `definition` allows. */
export function constrainValue(definition: ParameterDefinition, value: number): number {
  'worklet';
  const { step, minimum, maximum } = definition;
  // toFixed removes the binary residue of fractional steps, such as 0.30000000000000004.
  const rounded = step === undefined ? value : Number((Math.round(value / step) * step).toFixed(6));
  return clampNumber(rounded, minimum, maximum);
}

/** Maps a control position or automation value, 0-1, to the parameter's unit. */
export function convertPositionToValue(definition: ParameterDefinition, position: number): number {
  'worklet';
  const { minimum, maximum, curve } = definition;
  const ratio = clampNumber(position, 0, 1);
  if (curve === 'fader') return constrainValue(definition, convertFaderPositionToDb(ratio));
  if (curve === 'exponential') return constrainValue(definition, minimum * (maximum / minimum) ** ratio);
  return constrainValue(
    definition,
    interpolateLinear(minimum, maximum, curve === 'quadratic' ? ratio ** 2 : ratio),
  );
}

export function convertValueToPosition(definition: ParameterDefinition, value: number): number {
  'worklet';
  const { minimum, maximum, curve } = definition;
  const clamped = clampNumber(value, minimum, maximum);
  if (curve === 'fader') return convertDbToFaderPosition(clamped);
  if (curve === 'exponential') return Math.log(clamped / minimum) / Math.log(maximum / minimum);
  const ratio = (clamped - minimum) / (maximum - minimum);
  return curve === 'quadratic' ? Math.sqrt(ratio) : ratio;
}

/** Returns one allowed value for each definition, in their order, with defaults for those that `values` lacks. */
export function resolveValues(
  definitions: readonly ParameterDefinition[],
  values: ParameterValues = {},
): Record<string, number> {
  const resolved: Record<string, number> = {};
  for (const definition of definitions) {
    resolved[definition.id] = constrainValue(definition, values[definition.id] ?? definition.defaultValue);
  }
  return resolved;
}
