// The synths that a sound is made of: its one engine, or the two sides of a hybrid.
import { resolveValues, type ParameterValues } from '../core/parameters';
import type { Sound, SynthEngine } from '../project/schema';
import { ENGINE_DEFINITIONS } from './engines/engineDefinitions';
import { DEFAULT_HYBRID_SIDES } from './soundParameters';

export const HYBRID_SIDES = ['a', 'b'] as const;
export type HybridSide = (typeof HYBRID_SIDES)[number];

export type SynthPart = Readonly<{
  engine: SynthEngine;
  /** What precedes the engine's parameter ids in the sound's `params`. */
  prefix: string;
  /** Every parameter of the engine, by its id without the prefix. */
  values: ParameterValues;
}>;

/** `side` matters only for a hybrid. */
export function getSynthPart(sound: Sound, side: HybridSide = 'a'): SynthPart {
  const engine =
    sound.engine === 'hybrid' ? (sound.sides ?? DEFAULT_HYBRID_SIDES)[side].engine : sound.engine;
  const prefix = sound.engine === 'hybrid' ? `${side}.` : '';
  const entries = Object.entries(sound.params)
    .filter(([id]) => id.startsWith(prefix))
    .map(([id, value]) => [id.slice(prefix.length), value] as const);
  return {
    engine,
    prefix,
    values: resolveValues(ENGINE_DEFINITIONS[engine].parameters, Object.fromEntries(entries)),
  };
}
