// The tempo parameter, tap tempo and the Italian tempo names.
import { constrainValue, type ParameterDefinition } from '../../core/parameters';
import { DEFAULT_TEMPO_BPM } from '../../project/defaults';
import { MAXIMUM_TEMPO_BPM, MINIMUM_TEMPO_BPM } from '../../project/limits';

/** A longer pause starts a new series of taps. */
const TAP_TIMEOUT_MS = 2000;
const MAXIMUM_TAP_COUNT = 8;
const TEMPO_NAMES = [
  { belowBpm: 60, name: 'Largo' },
  { belowBpm: 76, name: 'Adagio' },
  { belowBpm: 108, name: 'Andante' },
  { belowBpm: 120, name: 'Moderato' },
  { belowBpm: 156, name: 'Allegro' },
  { belowBpm: 176, name: 'Vivace' },
  { belowBpm: 200, name: 'Presto' },
];

/** Dragging and tapping give whole numbers. */
export const TEMPO: ParameterDefinition = {
  id: 'tempo',
  label: 'Tempo',
  unit: 'BPM',
  minimum: MINIMUM_TEMPO_BPM,
  maximum: MAXIMUM_TEMPO_BPM,
  defaultValue: DEFAULT_TEMPO_BPM,
  curve: 'linear',
  step: 1,
};

export const TYPED_TEMPO: ParameterDefinition = { ...TEMPO, step: 0.01 };

export function getTempoName(tempoBpm: number): string {
  'worklet';
  return TEMPO_NAMES.find(({ belowBpm }) => tempoBpm < belowBpm)?.name ?? 'Prestissimo';
}

export function appendTap(tapTimesMs: readonly number[], timeMs: number): number[] {
  const isNewSeries = timeMs - (tapTimesMs.at(-1) ?? -Infinity) > TAP_TIMEOUT_MS;
  return isNewSeries ? [timeMs] : [...tapTimesMs, timeMs].slice(-MAXIMUM_TAP_COUNT);
}

/** Returns undefined until there are two taps. */
export function getTappedTempo(tapTimesMs: readonly number[]): number | undefined {
  const spanMs = (tapTimesMs.at(-1) ?? 0) - (tapTimesMs[0] ?? 0);
  return spanMs > 0 ? constrainValue(TEMPO, (60_000 * (tapTimesMs.length - 1)) / spanMs) : undefined;
}
