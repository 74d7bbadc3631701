// Short constructors for the kinds of continuous parameter that effects and instruments share.
import type { ParameterDefinition, ParameterUnit } from './parameters';

type Range = readonly [minimum: number, maximum: number];

export const AUDIBLE_RANGE_HZ: Range = [20, 20000];

export function defineLinear(
  id: string,
  label: string,
  unit: ParameterUnit,
  [minimum, maximum]: Range,
  defaultValue: number,
): ParameterDefinition {
  return { id, label, unit, minimum, maximum, defaultValue, curve: 'linear' };
}

export function defineExponential(
  id: string,
  label: string,
  unit: ParameterUnit,
  range: Range,
  defaultValue: number,
): ParameterDefinition {
  return { ...defineLinear(id, label, unit, range, defaultValue), curve: 'exponential' };
}

export function defineQuadratic(
  id: string,
  label: string,
  unit: ParameterUnit,
  range: Range,
  defaultValue: number,
): ParameterDefinition {
  return { ...defineLinear(id, label, unit, range, defaultValue), curve: 'quadratic' };
}

export function defineInteger(
  id: string,
  label: string,
  unit: ParameterUnit,
  range: Range,
  defaultValue: number,
): ParameterDefinition {
  return { ...defineLinear(id, label, unit, range, defaultValue), step: 1 };
}

export function definePercent(id: string, label: string, defaultValue: number): ParameterDefinition {
  return defineLinear(id, label, 'percent', [0, 1], defaultValue);
}

export function defineFrequency(
  id: string,
  label: string,
  defaultValue: number,
  range: Range = AUDIBLE_RANGE_HZ,
): ParameterDefinition {
  return defineExponential(id, label, 'Hz', range, defaultValue);
}
