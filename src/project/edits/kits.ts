// Edits that add, swap and remove a project's kits.
import { findById, removeWhere } from '../../core/arrays';
import { cloneData } from '../../core/drafts';
import { UserError } from '../../core/errors';
import { createId } from '../../core/ids';
import { createEmptyPad } from '../defaults';
import { PAD_COUNT } from '../limits';
import { getKit, requireEntity } from '../lookups';
import { createUniqueName, parseName } from '../names';
import type { Effect, KitTemplate, PadSlot, Project } from '../schema';
import { removeDanglingReferences } from './removal';
import { addSample, assertPadAudioFits } from './samples';
import { addStrip } from './strips';

/** A sidechain names a strip of one project, so a copy has none. */
export function copyEffects(effects: readonly Effect[]): Effect[] {
  return effects.map(({ type, bypass, params }) => ({ id: createId(), type, bypass, params: { ...params } }));
}

function copyTemplatePad(project: Project, template: KitTemplate, pad: PadSlot, id: string): PadSlot {
  const sample = findById(template.samples, pad.sampleId);
  return {
    ...pad,
    id,
    effects: copyEffects(pad.effects),
    ...(sample && { sampleId: addSample(project, sample) }),
  };
}

export function createEmptyKitTemplate(): KitTemplate {
  const pads = Array.from({ length: PAD_COUNT }, (_, index) => createEmptyPad(index));
  return { name: 'Kit', pads, samples: [], effects: [] };
}

/** Returns a project's kit with everything that it needs outside the project. */
export function extractKitTemplate(project: Project, kitId: string): KitTemplate {
  const { name, pads, busId } = getKit(project, kitId);
  return cloneData({
    name,
    pads: pads.map((pad) => ({ ...pad, effects: copyEffects(pad.effects) })),
    samples: project.samples.filter((sample) => pads.some((pad) => pad.sampleId === sample.id)),
    effects: copyEffects(findById(project.strips, busId)?.effects ?? []),
  });
}

/** Returns the new kit's id. */
export function addKit(project: Project, template: KitTemplate): string {
  const id = createId();
  const usedNames = project.kits.map((kit) => kit.name);
  project.kits.push({
    id,
    name: createUniqueName(template.name, usedNames),
    busId: addStrip(project, 'bus', { effects: copyEffects(template.effects) }),
    pads: template.pads.map((pad) => copyTemplatePad(project, template, pad, createId())),
  });
  assertPadAudioFits(project);
  return id;
}

/** Replaces the sounds pad by pad, so tracks and strips stay. The bus keeps its effects unless the template has some. */
export function swapKit(project: Project, kitId: string, template: KitTemplate): void {
  const kit = getKit(project, kitId);
  const usedNames = project.kits.filter((other) => other.id !== kitId).map((other) => other.name);
  kit.name = createUniqueName(template.name, usedNames);
  kit.pads = template.pads.map((pad, index) =>
    copyTemplatePad(project, template, pad, kit.pads[index]?.id ?? createId()),
  );
  if (template.effects.length > 0) {
    requireEntity(findById(project.strips, kit.busId), 'bus').effects = copyEffects(template.effects);
  }
  assertPadAudioFits(project);
  removeDanglingReferences(project);
}

export function renameKit(project: Project, kitId: string, name: string): void {
  getKit(project, kitId).name = parseName(name);
}

/** Also removes the kit's bus and the tracks that play its pads. */
export function removeKit(project: Project, kitId: string): void {
  const { busId } = getKit(project, kitId);
  if (project.kits.length === 1) throw new UserError('A project needs at least one kit.');
  removeWhere(project.kits, (kit) => kit.id === kitId);
  removeWhere(project.strips, (strip) => strip.id === busId);
  removeDanglingReferences(project);
}
