// The definition of every synth engine. A hybrid has none of its own: see ../soundParameters.ts.
import type { SynthEngine } from '../../project/schema';
import type { EngineDefinition } from './engineDefinition';
import { FM_ENGINE } from './fmEngine';
import { MODELLED_ENGINE, PLUCK_ENGINE } from './physicalEngines';
import {
  ANALOG_ENGINE,
  BASS_ENGINE,
  EXPERIMENTAL_ENGINE,
  PAD_ENGINE,
  WAVETABLE_ENGINE,
} from './subtractiveEngines';

export const ENGINE_DEFINITIONS: Readonly<Record<SynthEngine, EngineDefinition>> = {
  wavetable: WAVETABLE_ENGINE,
  va: ANALOG_ENGINE,
  fm: FM_ENGINE,
  bass: BASS_ENGINE,
  pad: PAD_ENGINE,
  pluck: PLUCK_ENGINE,
  experimental: EXPERIMENTAL_ENGINE,
  modelled: MODELLED_ENGINE,
};
