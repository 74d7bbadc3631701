// The parameters of a step and of a pattern, as their controls show them.
import { defineChoice, type ParameterDefinition } from '../../core/parameters';
import { DEFAULT_VELOCITY } from '../../project/defaults';
import {
  MAXIMUM_PATTERN_STEPS,
  MAXIMUM_SWING,
  MAXIMUM_VELOCITY,
  MINIMUM_PATTERN_STEPS,
  PITCH_RANGE_SEMITONES,
} from '../../project/limits';

const WHOLE_NUMBER = { curve: 'linear', step: 1, unit: 'none' } as const;
const WHOLE_PERCENT = { curve: 'linear', step: 0.01, unit: 'percent' } as const;

export const VELOCITY: ParameterDefinition = {
  ...WHOLE_NUMBER,
  id: 'velocity',
  label: 'Velocity',
  minimum: 1,
  maximum: MAXIMUM_VELOCITY,
  defaultValue: DEFAULT_VELOCITY,
};
export const PITCH: ParameterDefinition = {
  ...WHOLE_NUMBER,
  id: 'pitch',
  label: 'Pitch',
  unit: 'semitones',
  minimum: PITCH_RANGE_SEMITONES[0],
  maximum: PITCH_RANGE_SEMITONES[1],
  defaultValue: 0,
};
export const NUDGE: ParameterDefinition = {
  ...WHOLE_PERCENT,
  id: 'nudge',
  label: 'Nudge',
  minimum: -0.5,
  maximum: 0.5,
  defaultValue: 0,
};
export const PROBABILITY: ParameterDefinition = {
  ...WHOLE_PERCENT,
  id: 'probability',
  label: 'Chance',
  minimum: 0,
  maximum: 1,
  defaultValue: 1,
};
/** In steps. */
export const STEP_LENGTH: ParameterDefinition = {
  id: 'stepLength',
  label: 'Length',
  unit: 'none',
  curve: 'exponential',
  step: 0.25,
  minimum: 0.25,
  maximum: 16,
  defaultValue: 1,
};
export const SWING: ParameterDefinition = {
  ...WHOLE_PERCENT,
  id: 'swing',
  label: 'Swing',
  minimum: 0,
  maximum: MAXIMUM_SWING,
  defaultValue: 0,
};
export const PATTERN_LENGTH: ParameterDefinition = {
  ...WHOLE_NUMBER,
  id: 'patternLength',
  label: 'Length',
  minimum: MINIMUM_PATTERN_STEPS,
  maximum: MAXIMUM_PATTERN_STEPS,
  defaultValue: MINIMUM_PATTERN_STEPS,
};
/** In the order of LAUNCH_QUANTIZE_MODES. */
export const LAUNCH = defineChoice('launch', 'Launch', ['None', 'Beat', 'Bar'], 2);

export function formatStepCount(_definition: ParameterDefinition, stepCount: number): string {
  'worklet';
  return stepCount === 1 ? '1 step' : `${stepCount} steps`;
}
