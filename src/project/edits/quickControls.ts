// Edits of the Quick Control bar, which is the first entry of `quickControls`.
import { moveItem } from '../../core/arrays';
import { UserError } from '../../core/errors';
import { createId } from '../../core/ids';
import { MAXIMUM_QUICK_CONTROL_SLOTS } from '../limits';
import type { ParameterAddress, Project, QuickControl } from '../schema';

export type QuickControlSlot = QuickControl['slots'][number];

const NO_SLOTS: readonly QuickControlSlot[] = [];

export function getQuickControlSlots(project: Project): readonly QuickControlSlot[] {
  return project.quickControls[0]?.slots ?? NO_SLOTS;
}

/** Does nothing when the bar has the parameter already. */
export function addQuickControl(project: Project, { targetId, param }: ParameterAddress): void {
  if (getQuickControlSlots(project).some((slot) => slot.targetId === targetId && slot.param === param))
    return;
  if (getQuickControlSlots(project).length >= MAXIMUM_QUICK_CONTROL_SLOTS) {
    throw new UserError(`The bar holds at most ${MAXIMUM_QUICK_CONTROL_SLOTS} controls. Remove one first.`);
  }
  if (project.quickControls.length === 0) project.quickControls.push({ id: createId(), slots: [] });
  project.quickControls[0]?.slots.push({ targetId, param });
}

export function removeQuickControl(project: Project, index: number): void {
  project.quickControls[0]?.slots.splice(index, 1);
}

export function moveQuickControl(project: Project, fromIndex: number, toIndex: number): void {
  moveItem(project.quickControls[0]?.slots ?? [], fromIndex, toIndex);
}
