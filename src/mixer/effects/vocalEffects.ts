// Pitch correction and the vocal chain.
import { defineFrequency, defineLinear, definePercent, defineQuadratic } from '../../core/parameterBuilders';
import { defineChoice, type ParameterValues } from '../../core/parameters';
import { KEY_NAMES, SCALE_IDS, SCALES, type KeyName, type ScaleId } from '../../core/scales';
import type { EffectDefinition } from './effectDefinition';

const KEY = defineChoice('key', 'Key', KEY_NAMES);
const SCALE = defineChoice(
  'scale',
  'Scale',
  SCALE_IDS.map((id) => SCALES[id].label),
);

export const STRENGTH = definePercent('strength', 'Strength', 1);
export const RETUNE = defineQuadratic('retune', 'Retune', 'ms', [0, 400], 0);

/** Bit n of a mask is set when the scale holds the note n semitones above its root. */
const SCALE_MASKS: ParameterValues = Object.fromEntries(
  SCALE_IDS.map((id, index) => [
    `scaleMask${index}`,
    SCALES[id].intervals.reduce((mask, interval) => mask | (1 << interval), 0),
  ]),
);

/** The `key` and `scale` values of either effect. */
export function getKeyParams(key: KeyName, scale: ScaleId): Record<string, number> {
  return { key: KEY_NAMES.indexOf(key), scale: SCALE_IDS.indexOf(scale) };
}

export const PITCH_CORRECTION: EffectDefinition = {
  label: 'Pitch correction',
  shortLabel: 'Tune',
  hasSidechain: false,
  parameters: [KEY, SCALE, STRENGTH, RETUNE],
  constants: SCALE_MASKS,
  presets: [
    { id: 'hard', label: 'Hard tune', params: {} },
    { id: 'pop', label: 'Pop', params: { retune: 25 } },
    { id: 'natural', label: 'Natural', params: { strength: 0.8, retune: 90 } },
  ],
};

export const VOCAL: EffectDefinition = {
  label: 'Vocal',
  shortLabel: 'Vocal',
  hasSidechain: false,
  parameters: [
    defineFrequency('highPass', 'Low cut', 80, [20, 400]),
    defineLinear('gate', 'Gate', 'dB', [-80, -20], -60),
    definePercent('deEss', 'De-ess', 0.4),
    defineLinear('formant', 'Formant', 'semitones', [-6, 6], 0),
    definePercent('robot', 'Robot', 0),
    definePercent('doubler', 'Doubler', 0),
    definePercent('telephone', 'Telephone', 0),
    definePercent('harmony', 'Harmony', 0),
    defineChoice('interval', 'Interval', [
      '3rd up',
      '5th up',
      'Octave up',
      '3rd down',
      '4th down',
      'Octave down',
    ]),
    KEY,
    SCALE,
  ],
  constants: SCALE_MASKS,
  presets: [
    { id: 'clean', label: 'Clean up', params: {} },
    { id: 'double', label: 'Double', params: { doubler: 0.6 } },
    { id: 'harmony', label: 'Harmony', params: { harmony: 0.7, doubler: 0.2 } },
    { id: 'deep', label: 'Deep', params: { formant: -3, harmony: 0.5, interval: 5 } },
    { id: 'robot', label: 'Robot', params: { robot: 1, doubler: 0.3 } },
    { id: 'telephone', label: 'Telephone', params: { telephone: 1 } },
  ],
};
