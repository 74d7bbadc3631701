// New entities with their default values.
import { SILENCE_DB } from '../core/decibels';
import { createId } from '../core/ids';
import { TICKS_PER_STEP } from '../core/ticks';
import { MASTER_STRIP_ID } from './schema';
import type { Effect, EffectType, MixerStrip, PadSlot, Step } from './schema';

export const DEFAULT_TEMPO_BPM = 120;
export const DEFAULT_VELOCITY = 100;

/** A parameter that `params` lacks has its default value. */
export function createEffect(type: EffectType, params: Effect['params'] = {}): Effect {
  return { id: createId(), type, bypass: false, params };
}

export function createStrip(type: MixerStrip['type'], overrides: Partial<MixerStrip> = {}): MixerStrip {
  return {
    id: createId(),
    type,
    volumeDb: 0,
    pan: 0,
    mute: false,
    solo: false,
    ...(type === 'master' ? {} : { routeTo: MASTER_STRIP_ID }),
    sendReverb: SILENCE_DB,
    sendDelay: SILENCE_DB,
    sendPre: false,
    effects: [],
    ...overrides,
  };
}

export function createEmptyPad(index: number): PadSlot {
  return {
    id: createId(),
    index,
    start: 0,
    end: 1,
    reversed: false,
    gainDb: 0,
    pitch: 0,
    warp: false,
    role: 'other',
    pan: 0,
    playMode: 'oneShot',
    chokeGroup: 0,
    attackMs: 0,
    releaseMs: 10,
    effects: [],
  };
}

/** The step is off, as an absent step is. */
export function createStep(index: number): Step {
  return {
    index,
    on: false,
    velocity: DEFAULT_VELOCITY,
    pitch: 0,
    nudge: 0,
    repeat: 1,
    probability: 1,
    lengthTicks: TICKS_PER_STEP,
  };
}
