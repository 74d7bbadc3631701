// Edits of an effect chain. Its owner is a strip or a pad; a kit's chain is that of its bus.
import { findById, moveItem, removeWhere } from '../../core/arrays';
import { UserError } from '../../core/errors';
import type { EffectPreset } from '../../mixer/effects/effectDefinition';
import { getKeyParams } from '../../mixer/effects/vocalEffects';
import { canSidechainEffect } from '../../mixer/routing';
import { createEffect } from '../defaults';
import { MAXIMUM_EFFECTS_PER_CHAIN } from '../limits';
import {
  findEffect,
  findEffectOwner,
  findPad,
  findSourceStripId,
  isReturnStrip,
  listPads,
  requireEntity,
} from '../lookups';
import { MASTER_STRIP_ID, type Effect, type EffectType, type PadRole, type Project } from '../schema';
import { removeDanglingReferences } from './removal';

const TYPES_WET_ON_RETURNS: readonly EffectType[] = ['reverb', 'delay'];
const TYPES_WITH_KEY: readonly EffectType[] = ['pitchCorrect', 'vocal'];

function getEffect(project: Project, effectId: string): Effect {
  return requireEntity(findEffect(project, effectId), 'effect');
}

function getChainOfEffect(project: Project, effectId: string): Effect[] {
  return requireEntity(findEffectOwner(project, effectId), 'effect').effects;
}

export function findEffectChain(project: Project, ownerId: string): Effect[] | undefined {
  return (findById(project.strips, ownerId) ?? findPad(project, ownerId))?.effects;
}

/** A return runs beside the dry signal, so its reverb or delay must pass none of it. */
function resolvePresetParams(
  ownerId: string,
  type: EffectType,
  params: EffectPreset['params'],
): Effect['params'] {
  return isReturnStrip(ownerId) && TYPES_WET_ON_RETURNS.includes(type)
    ? { ...params, mix: 1 }
    : { ...params };
}

/** Returns the new effect's id. It goes last, but before a limiter that ends the master's chain. */
export function addEffect(project: Project, ownerId: string, type: EffectType): string {
  const effects = requireEntity(findEffectChain(project, ownerId), 'track');
  if (effects.length >= MAXIMUM_EFFECTS_PER_CHAIN) {
    throw new UserError(`A chain holds at most ${MAXIMUM_EFFECTS_PER_CHAIN} effects. Remove one first.`);
  }
  const hasFinalLimiter = ownerId === MASTER_STRIP_ID && effects[effects.length - 1]?.type === 'limiter';
  const keyParams = TYPES_WITH_KEY.includes(type) ? getKeyParams(project.key, project.scale) : {};
  const effect = createEffect(type, resolvePresetParams(ownerId, type, keyParams));
  effects.splice(effects.length - Number(hasFinalLimiter), 0, effect);
  return effect.id;
}

export function moveEffect(project: Project, effectId: string, toIndex: number): void {
  const effects = getChainOfEffect(project, effectId);
  moveItem(
    effects,
    effects.findIndex(({ id }) => id === effectId),
    toIndex,
  );
}

export function removeEffect(project: Project, effectId: string): void {
  removeWhere(getChainOfEffect(project, effectId), ({ id }) => id === effectId);
  removeDanglingReferences(project);
}

export function setEffectBypass(project: Project, effectId: string, isBypassed: boolean): void {
  getEffect(project, effectId).bypass = isBypassed;
}

/** Without `stripId` the effect follows its own input. */
export function setEffectSidechain(project: Project, effectId: string, stripId: string | undefined): void {
  const effect = getEffect(project, effectId);
  if (stripId === undefined) delete effect.sidechainStripId;
  else if (canSidechainEffect(project, effectId, stripId)) effect.sidechainStripId = stripId;
  else throw new UserError('That sidechain would make a loop.');
}

function getSidechainStripId(project: Project, effectId: string, role: PadRole): string {
  const stripId = listPads(project)
    .flatMap((pad) => (pad.role === role ? (findSourceStripId(project, pad.id) ?? []) : []))
    .find((id) => canSidechainEffect(project, effectId, id));
  if (stripId !== undefined) return stripId;
  throw new UserError(`This preset needs a ${role === 'closedHat' ? 'hi-hat' : role} on another track.`);
}

/** The params that `preset` gives `effect`, which keeps its key and scale. */
export function getParamsWithPreset(ownerId: string, effect: Effect, preset: EffectPreset): Effect['params'] {
  const { key = 0, scale = 0 } = effect.params;
  const keyParams: Effect['params'] = TYPES_WITH_KEY.includes(effect.type) ? { key, scale } : {};
  return resolvePresetParams(ownerId, effect.type, { ...keyParams, ...preset.params });
}

/** Replaces the sidechain and every value but the key and scale. */
export function applyEffectPreset(project: Project, effectId: string, preset: EffectPreset): void {
  const effect = getEffect(project, effectId);
  const { id: ownerId } = requireEntity(findEffectOwner(project, effectId), 'effect');
  effect.params = getParamsWithPreset(ownerId, effect, preset);
  setEffectSidechain(
    project,
    effectId,
    preset.sidechainRole && getSidechainStripId(project, effectId, preset.sidechainRole),
  );
}
