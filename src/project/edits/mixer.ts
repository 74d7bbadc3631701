// Edits of strips and buses. Levels and pan go through mixer/parameterValues.ts.
import { removeWhere } from '../../core/arrays';
import { UserError } from '../../core/errors';
import { canRouteStrip } from '../../mixer/routing';
import { getStrip, getStripName, isReturnStrip } from '../lookups';
import { createUniqueName, parseName } from '../names';
import type { MixerStrip, Project } from '../schema';
import { removeDanglingReferences } from './removal';
import { addStrip } from './strips';

export type StripFlag = 'mute' | 'solo' | 'sendPre' | 'folded';

export function setStripFlag(project: Project, stripId: string, flag: StripFlag, isSet: boolean): void {
  getStrip(project, stripId)[flag] = isSet;
}

export function setStripRoute(project: Project, stripId: string, destinationId: string): void {
  if (!canRouteStrip(project, stripId, destinationId)) throw new UserError('That route would make a loop.');
  getStrip(project, stripId).routeTo = destinationId;
}

export function suggestBusName(project: Project): string {
  return createUniqueName(
    'Bus',
    project.strips.map((strip) => getStripName(project, strip)),
  );
}

/** Returns the id of the new bus, which feeds the master. */
export function addBus(project: Project, name: string): string {
  return addStrip(project, 'bus', { name: parseName(name) });
}

export function renameBus(project: Project, busId: string, name: string): void {
  getStrip(project, busId).name = parseName(name);
}

/** The returns and the bus of a kit are permanent. */
export function isRemovableBus(project: Project, { id, type }: MixerStrip): boolean {
  return type === 'bus' && !isReturnStrip(id) && !project.kits.some((kit) => kit.busId === id);
}

/** The bus's sources go to the master. */
export function removeBus(project: Project, busId: string): void {
  if (!isRemovableBus(project, getStrip(project, busId))) throw new UserError('That bus cannot be deleted.');
  removeWhere(project.strips, ({ id }) => id === busId);
  removeDanglingReferences(project);
}
