// The factory presets of the eight engines that a hybrid can combine.
import { ANALOG_PRESETS } from './analogPresets';
import { BASS_PRESETS } from './bassPresets';
import { EXPERIMENTAL_PRESETS } from './experimentalPresets';
import type { FactoryPreset } from './factoryPreset';
import { FM_PRESETS } from './fmPresets';
import { MODELLED_PRESETS } from './modelledPresets';
import { PAD_PRESETS } from './padPresets';
import { PLUCK_PRESETS } from './pluckPresets';
import { WAVETABLE_PRESETS } from './wavetablePresets';

export const SYNTH_PRESETS: readonly FactoryPreset[] = [
  ...WAVETABLE_PRESETS,
  ...ANALOG_PRESETS,
  ...FM_PRESETS,
  ...BASS_PRESETS,
  ...PAD_PRESETS,
  ...PLUCK_PRESETS,
  ...EXPERIMENTAL_PRESETS,
  ...MODELLED_PRESETS,
];
