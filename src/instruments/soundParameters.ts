// The parameters of an instrument's sound, which for a hybrid depend on its two sides.
import { definePercent } from '../core/parameterBuilders';
import type { ParameterDefinition } from '../core/parameters';
import type { Sound, SynthEngine } from '../project/schema';
import { ENGINE_DEFINITIONS } from './engines/engineDefinitions';

export const MORPH_PARAMETER = definePercent('morph', 'Morph', 0.5);

/** The sides of a hybrid that names none. */
export const DEFAULT_HYBRID_SIDES: NonNullable<Sound['sides']> = {
  a: { engine: 'wavetable' },
  b: { engine: 'modelled' },
};

const hybridParametersByEngines = new Map<string, readonly ParameterDefinition[]>();

function listSideParameters(side: 'a' | 'b', engine: SynthEngine): ParameterDefinition[] {
  return ENGINE_DEFINITIONS[engine].parameters.map((definition) => ({
    ...definition,
    id: `${side}.${definition.id}`,
    label: `${side.toUpperCase()} ${definition.label}`,
  }));
}

/** Returns the same array for the same engines. A hybrid has `morph`, then "a." and "b." parameters. */
export function getSoundParameters(sound: Pick<Sound, 'engine' | 'sides'>): readonly ParameterDefinition[] {
  if (sound.engine !== 'hybrid') return ENGINE_DEFINITIONS[sound.engine].parameters;
  const { a, b } = sound.sides ?? DEFAULT_HYBRID_SIDES;
  const key = `${a.engine}/${b.engine}`;
  const parameters = hybridParametersByEngines.get(key) ?? [
    MORPH_PARAMETER,
    ...listSideParameters('a', a.engine),
    ...listSideParameters('b', b.engine),
  ];
  hybridParametersByEngines.set(key, parameters);
  return parameters;
}
