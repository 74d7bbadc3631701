// Levels as the mixer shows them, where there is no room for the unit.
import type { ParameterDefinition } from '../../core/parameters';
import { formatDecibels } from '../controls/parameterText';

export function formatBareDecibels(levelDb: number): string {
  'worklet';
  return formatDecibels(levelDb).replace(' dB', '');
}

export function formatSendLevel(_: ParameterDefinition, levelDb: number): string {
  'worklet';
  return formatBareDecibels(levelDb);
}
