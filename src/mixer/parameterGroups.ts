// The names of parameter targets, and all targets grouped by the strip or pad that they belong to.
import { findById } from '../core/arrays';
import {
  findEffect,
  findEffectOwner,
  findPad,
  findSourceStripId,
  findStripSourceId,
  getPadName,
  getStripName,
  isReturnStrip,
  listPads,
} from '../project/lookups';
import type { Effect, MixerStrip, PadSlot, ParameterAddress, Project } from '../project/schema';
import { EFFECT_DEFINITIONS } from './effects/effectDefinitions';
import { findParameterDefinition, STRIP_PARAMETERS } from './parameterTargets';

export type ParameterTarget = Readonly<{ targetId: string; label: string }>;

export type TargetGroup = Readonly<{
  /** A strip's id, or that of a pad that has no strip. */
  id: string;
  name: string;
  category: 'Tracks' | 'Channels' | 'Buses' | 'Master' | 'Other pads';
  targets: readonly ParameterTarget[];
}>;

const CATEGORIES = { track: 'Tracks', channel: 'Channels', bus: 'Buses', master: 'Master' } as const;

export function getEffectName(effect: Pick<Effect, 'type'>): string {
  return EFFECT_DEFINITIONS[effect.type].label;
}

/** Returns the name of the strip, pad or instrument that `targetId` is, or that holds it as an effect. */
export function getOwnerName(project: Project, targetId: string): string {
  const ownerId = findEffectOwner(project, targetId)?.id ?? targetId;
  const strip = findById(project.strips, ownerId);
  if (strip) return getStripName(project, strip) + (isReturnStrip(strip.id) ? ' return' : '');
  const pad = findPad(project, ownerId);
  return pad ? getPadName(project, pad) : (findById(project.instruments, ownerId)?.name ?? '');
}

/** Returns text such as "Kick" or "Vocal · Compressor". */
export function getTargetName(project: Project, targetId: string): string {
  const effect = findEffect(project, targetId);
  const ownerName = getOwnerName(project, targetId);
  // "Reverb return" names its reverb already.
  if (!effect || ownerName === `${getEffectName(effect)} return`) return ownerName;
  return `${ownerName} · ${getEffectName(effect)}`;
}

/** Returns text such as "Cutoff" or "Reverb send". */
export function getParameterName(project: Project, address: ParameterAddress): string {
  const definition = findParameterDefinition(project, address);
  const isSend = definition === STRIP_PARAMETERS.sendReverb || definition === STRIP_PARAMETERS.sendDelay;
  return definition ? definition.label + (isSend ? ' send' : '') : 'Unavailable';
}

function listEffectTargets(effects: readonly Effect[], prefix = ''): ParameterTarget[] {
  return effects.map((effect) => ({ targetId: effect.id, label: prefix + getEffectName(effect) }));
}

function listPadTargets(pad: PadSlot): ParameterTarget[] {
  return [{ targetId: pad.id, label: 'Pad' }, ...listEffectTargets(pad.effects, 'Pad ')];
}

function listSourceTargets(project: Project, strip: MixerStrip): ParameterTarget[] {
  const sourceId = strip.type === 'track' ? findStripSourceId(project, strip.id) : undefined;
  if (sourceId === undefined) return [];
  const pad = findPad(project, sourceId);
  return pad ? listPadTargets(pad) : [{ targetId: sourceId, label: 'Instrument' }];
}

/** Sorted by category. listTargetParameters gives the parameters of each target. */
export function listTargetGroups(project: Project): TargetGroup[] {
  const stripGroups = Object.entries(CATEGORIES).flatMap(([type, category]) =>
    project.strips
      .filter((strip) => strip.type === type)
      .map((strip) => ({
        id: strip.id,
        name: getOwnerName(project, strip.id),
        category,
        targets: [
          { targetId: strip.id, label: 'Mixer' },
          ...listSourceTargets(project, strip),
          ...listEffectTargets(strip.effects),
        ],
      })),
  );
  const padGroups = listPads(project)
    .filter((pad) => pad.sampleId !== undefined && findSourceStripId(project, pad.id) === undefined)
    .map((pad): TargetGroup => ({
      id: pad.id,
      name: getPadName(project, pad),
      category: 'Other pads',
      targets: listPadTargets(pad),
    }));
  return [...stripGroups, ...padGroups];
}
