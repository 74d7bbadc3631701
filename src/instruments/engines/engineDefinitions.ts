// The definition of every synth engine. A hybrid has none of its own: see ../soundParameters.ts.
import type { ParameterValues } from '../../core/parameters';
import type { InstrumentEngine, SynthEngine } from '../../project/schema';
import type { EngineDefinition } from './engineDefinition';
import { FM_ENGINE } from './fmEngine';
import { MODEL, MODELLED_ENGINE, PLUCK_ENGINE } from './physicalEngines';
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

type EngineNames = Pick<EngineDefinition, 'label' | 'shortLabel' | 'summary'>;

export const ENGINE_NAMES: Readonly<Record<InstrumentEngine, EngineNames>> = {
  ...ENGINE_DEFINITIONS,
  hybrid: { label: 'Hybrid', shortLabel: 'Hybrid', summary: 'Morphs between two sounds' },
};

/** The bowed string and the flute sound for as long as they are played, so `ring` does nothing there. */
export function isParameterActive(
  engine: SynthEngine,
  values: ParameterValues,
  parameterId: string,
): boolean {
  const isDriven = engine === 'modelled' && (values.model === MODEL.bowed || values.model === MODEL.flute);
  return !(isDriven && parameterId === 'ring');
}
