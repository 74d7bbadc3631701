// Every parameter of a project by address, for Quick Controls, automation and MIDI learn.
import { findById } from '../core/arrays';
import { MAXIMUM_FADER_DB, SILENCE_DB } from '../core/decibels';
import { defineLinear, defineQuadratic } from '../core/parameterBuilders';
import type { ParameterDefinition } from '../core/parameters';
import { getSoundParameters } from '../instruments/soundParameters';
import { PITCH_RANGE_SEMITONES, TRIM_RANGE_DB } from '../project/limits';
import { findPad, isReturnStrip, listEffects } from '../project/lookups';
import type { Effect, MixerStrip, ParameterAddress, Project } from '../project/schema';
import { EFFECT_DEFINITIONS } from './effects/effectDefinitions';

function defineLevel(id: string, label: string, defaultValue: number): ParameterDefinition {
  return { ...defineLinear(id, label, 'dB', [SILENCE_DB, MAXIMUM_FADER_DB], defaultValue), curve: 'fader' };
}

const PAN = defineLinear('pan', 'Pan', 'pan', [-1, 1], 0);

/** The ids are fields of MixerStrip. */
export const STRIP_PARAMETERS = {
  volumeDb: defineLevel('volumeDb', 'Volume', 0),
  pan: PAN,
  sendReverb: defineLevel('sendReverb', 'Reverb', SILENCE_DB),
  sendDelay: defineLevel('sendDelay', 'Delay', SILENCE_DB),
} as const;

/** The ids are fields of PadSlot. */
export const PAD_PARAMETERS = {
  gainDb: defineLinear('gainDb', 'Gain', 'dB', TRIM_RANGE_DB, 0),
  pan: PAN,
  pitch: defineLinear('pitch', 'Pitch', 'semitones', PITCH_RANGE_SEMITONES, 0),
  attackMs: defineQuadratic('attackMs', 'Attack', 'ms', [0, 2000], 0),
  releaseMs: defineQuadratic('releaseMs', 'Release', 'ms', [0, 5000], 10),
} as const;

export function hasSends(strip: MixerStrip): boolean {
  return strip.type !== 'master' && !isReturnStrip(strip.id);
}

export function getEffectParameters(effect: Pick<Effect, 'type'>): readonly ParameterDefinition[] {
  return EFFECT_DEFINITIONS[effect.type].parameters;
}

/** `targetId` names a strip, a pad, an instrument or an effect. An unknown target has no parameters. */
export function listTargetParameters(project: Project, targetId: string): readonly ParameterDefinition[] {
  const strip = findById(project.strips, targetId);
  if (strip) return hasSends(strip) ? Object.values(STRIP_PARAMETERS) : [STRIP_PARAMETERS.volumeDb, PAN];
  const instrument = findById(project.instruments, targetId);
  if (instrument) return getSoundParameters(instrument);
  const pad = findPad(project, targetId);
  // A warped pad's pitch is rendered into its audio, so it cannot move in real time.
  if (pad) return Object.values(PAD_PARAMETERS).filter(({ id }) => !(pad.warp && id === 'pitch'));
  const effect = findById(listEffects(project), targetId);
  return effect ? getEffectParameters(effect) : [];
}

export function findParameterDefinition(
  project: Project,
  address: ParameterAddress,
): ParameterDefinition | undefined {
  return findById(listTargetParameters(project, address.targetId), address.param);
}
