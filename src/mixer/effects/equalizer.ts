// The parametric equalizer's parameters and presets.
import { defineExponential, defineFrequency, defineLinear } from '../../core/parameterBuilders';
import { defineChoice, type ParameterDefinition, type ParameterValues } from '../../core/parameters';
import type { EffectDefinition } from './effectDefinition';

/** Values of a band's `Type` parameter. */
export const EQ_BAND_TYPE = { lowCut: 0, lowShelf: 1, bell: 2, highShelf: 3, highCut: 4 } as const;
const BAND_TYPE_LABELS = ['Low cut', 'Low shelf', 'Bell', 'High shelf', 'High cut'];
const BUTTERWORTH_Q = 0.71;
const { lowCut, lowShelf, bell, highShelf, highCut } = EQ_BAND_TYPE;

type BandValues = readonly [type: number, frequencyHz: number, gainDb: number, q: number];
export type EqBandParameterIds = Readonly<{ type: string; frequency: string; gain: string; q: string }>;

const DEFAULT_BANDS: readonly BandValues[] = [
  [lowShelf, 90, 0, BUTTERWORTH_Q],
  [bell, 310, 0, 1],
  [bell, 1100, 0, 1],
  [bell, 3400, 0, 1],
  [highShelf, 11000, 0, BUTTERWORTH_Q],
];
export const EQ_BAND_COUNT = DEFAULT_BANDS.length;

/** `bandIndex` counts from 0; the ids count from 1, as the labels do. */
export function getEqBandParameterIds(bandIndex: number): EqBandParameterIds {
  'worklet';
  const prefix = `band${bandIndex + 1}`;
  return { type: `${prefix}Type`, frequency: `${prefix}Frequency`, gain: `${prefix}Gain`, q: `${prefix}Q` };
}

function defineBand([type, frequencyHz, gainDb, q]: BandValues, bandIndex: number): ParameterDefinition[] {
  const ids = getEqBandParameterIds(bandIndex);
  const name = `Band ${bandIndex + 1}`;
  return [
    defineChoice(ids.type, `${name} type`, BAND_TYPE_LABELS, type),
    defineFrequency(ids.frequency, `${name} frequency`, frequencyHz),
    defineLinear(ids.gain, `${name} gain`, 'dB', [-18, 18], gainDb),
    defineExponential(ids.q, `${name} width`, 'none', [0.2, 12], q),
  ];
}

/** The keys of `bands` are band numbers, counted from 1. */
function createBandParams(bands: Readonly<Record<number, BandValues>>): ParameterValues {
  const definitions = Object.entries(bands).flatMap(([bandNumber, band]) =>
    defineBand(band, Number(bandNumber) - 1),
  );
  return Object.fromEntries(definitions.map(({ id, defaultValue }) => [id, defaultValue]));
}

export const EQUALIZER: EffectDefinition = {
  label: 'Equalizer',
  shortLabel: 'EQ',
  hasSidechain: false,
  parameters: DEFAULT_BANDS.flatMap(defineBand),
  presets: [
    { id: 'flat', label: 'Flat', params: {} },
    {
      id: 'low-cut',
      label: 'Clear the lows',
      params: createBandParams({ 1: [lowCut, 120, 0, BUTTERWORTH_Q] }),
    },
    {
      id: 'kick',
      label: 'Kick punch',
      params: createBandParams({ 1: [bell, 62, 4, 1.2], 2: [bell, 330, -5, 1.1], 4: [bell, 3600, 4, 1] }),
    },
    {
      id: 'vocal',
      label: 'Vocal presence',
      params: createBandParams({
        1: [lowCut, 90, 0, BUTTERWORTH_Q],
        2: [bell, 310, -3, 1.2],
        4: [bell, 3400, 3, 0.9],
        5: [highShelf, 11000, 2.5, BUTTERWORTH_Q],
      }),
    },
    {
      id: 'loudness',
      label: 'Weight and air',
      params: createBandParams({
        1: [lowShelf, 80, 2.5, BUTTERWORTH_Q],
        2: [bell, 420, -1.5, 0.7],
        5: [highShelf, 9000, 3, BUTTERWORTH_Q],
      }),
    },
    {
      id: 'telephone',
      label: 'Telephone',
      params: createBandParams({
        1: [lowCut, 450, 0, 1.1],
        3: [bell, 1500, 4, 1],
        5: [highCut, 3000, 0, 1.1],
      }),
    },
  ],
};
