// The definition of every effect type.
import type { EffectType } from '../../project/schema';
import { COMPRESSOR, GATE, LIMITER } from './dynamics';
import type { EffectDefinition } from './effectDefinition';
import { EQUALIZER } from './equalizer';
import { CHORUS, DELAY, REVERB } from './timeEffects';
import { BITCRUSHER, DISTORTION, FILTER } from './toneEffects';
import { PITCH_CORRECTION, VOCAL } from './vocalEffects';

export const EFFECT_DEFINITIONS: Readonly<Record<EffectType, EffectDefinition>> = {
  eq: EQUALIZER,
  comp: COMPRESSOR,
  limiter: LIMITER,
  gate: GATE,
  reverb: REVERB,
  delay: DELAY,
  filter: FILTER,
  distortion: DISTORTION,
  chorus: CHORUS,
  bitcrusher: BITCRUSHER,
  pitchCorrect: PITCH_CORRECTION,
  vocal: VOCAL,
};
