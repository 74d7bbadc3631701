// Finds the pad that plays a role, and adds a factory sound when no pad does.
import { findById } from '../../core/arrays';
import { findPad, getPad, getPattern, listPads, requireEntity } from '../lookups';
import { ROLE_NAMES } from '../names';
import type { KitTemplate, PadRole, PadSlot, Project, Track } from '../schema';
import { reserveEmptyPad } from './pads';
import { assignPadSample } from './samples';
import { addTrack } from './tracks';

/** A pad with a track in the pattern at `slot` comes first. */
function findRolePad(project: Project, slot: number, role: PadRole): PadSlot | undefined {
  const patternPads = getPattern(project, slot).tracks.flatMap(
    (track) => findPad(project, track.sourceId) ?? [],
  );
  return [...patternPads, ...listPads(project)].find(
    (pad) => pad.role === role && pad.sampleId !== undefined,
  );
}

export function findRoleTrack(project: Project, slot: number, role: PadRole): Track | undefined {
  const padId = findRolePad(project, slot, role)?.id;
  return getPattern(project, slot).tracks.find((track) => track.sourceId === padId);
}

function addFactoryPad(project: Project, role: PadRole, factoryKit: KitTemplate): PadSlot {
  const { sampleId, chokeGroup, gainDb } = requireEntity(
    factoryKit.pads.find((pad) => pad.role === role),
    'sound',
  );
  const padId = reserveEmptyPad(project, undefined);
  assignPadSample(project, padId, requireEntity(findById(factoryKit.samples, sampleId), 'sound'));
  return Object.assign(getPad(project, padId), { role, chokeGroup, gainDb });
}

/** Returns the id of the role's track in the pattern at `slot`. A missing sound goes on an empty pad. */
export function ensureRoleTrack(
  project: Project,
  slot: number,
  role: PadRole,
  factoryKit: KitTemplate,
): string {
  const pad = findRolePad(project, slot, role) ?? addFactoryPad(project, role, factoryKit);
  return addTrack(project, slot, pad.id);
}

/** Tells the user which of `roles` ensureRoleTrack would take from the factory kit. Undefined when none. */
export function describeMissingRoles(
  project: Project,
  slot: number,
  roles: readonly PadRole[],
): string | undefined {
  const names = roles
    .filter((role) => !findRolePad(project, slot, role))
    .map((role) => ROLE_NAMES[role].toLowerCase());
  const lastName = names.pop();
  if (lastName === undefined) return undefined;
  return names.length === 0
    ? `Your kit has no ${lastName}, so a factory sound plays it.`
    : `Your kit has no ${names.join(', ')} or ${lastName}, so factory sounds play them.`;
}
