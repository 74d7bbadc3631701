// The drawing of every effect type, for its editor and its slot in a chain.
import type { EffectType } from '../../project/schema';
import type { EffectDrawing } from './drawings/effectDrawing';
import { EQUALIZER_DRAWING, FILTER_DRAWING } from './drawings/responseDrawings';
import { CHORUS_DRAWING, DELAY_DRAWING, REVERB_DRAWING } from './drawings/timeDrawings';
import {
  BITCRUSHER_DRAWING,
  COMPRESSOR_DRAWING,
  DISTORTION_DRAWING,
  GATE_DRAWING,
  LIMITER_DRAWING,
} from './drawings/transferDrawings';
import { PITCH_CORRECTION_DRAWING, VOCAL_DRAWING } from './drawings/vocalDrawings';

export const EFFECT_DRAWINGS: Readonly<Record<EffectType, EffectDrawing>> = {
  eq: EQUALIZER_DRAWING,
  comp: COMPRESSOR_DRAWING,
  limiter: LIMITER_DRAWING,
  gate: GATE_DRAWING,
  reverb: REVERB_DRAWING,
  delay: DELAY_DRAWING,
  filter: FILTER_DRAWING,
  distortion: DISTORTION_DRAWING,
  chorus: CHORUS_DRAWING,
  bitcrusher: BITCRUSHER_DRAWING,
  pitchCorrect: PITCH_CORRECTION_DRAWING,
  vocal: VOCAL_DRAWING,
};
