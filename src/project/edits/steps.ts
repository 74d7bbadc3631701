// Edits of a track's steps.
import { removeWhere } from '../../core/arrays';
import { UserError } from '../../core/errors';
import { createStep } from '../defaults';
import { getTrack } from '../lookups';
import { stepSchema, type Project, type Step, type Track } from '../schema';

export type StepChanges = Partial<Omit<Step, 'index'>>;

/** Returns the stored step, or the defaults of one that was never edited. */
export function getStep(track: Track, index: number): Step {
  return track.steps.find((step) => step.index === index) ?? createStep(index);
}

/** `swing: undefined` makes the step follow the pattern's swing again. */
export function updateStep(
  project: Project,
  slot: number,
  trackId: string,
  index: number,
  changes: StepChanges,
): void {
  const track = getTrack(project, slot, trackId);
  const step = getStep(track, index);
  const result = stepSchema.safeParse({ ...step, ...changes });
  if (!result.success) throw new UserError('That value is outside the range of a step.');
  if (track.steps.includes(step)) Object.assign(step, changes);
  else track.steps.splice(track.steps.filter((other) => other.index < index).length, 0, result.data);
}

/** Removes the step with its settings, as if it was never edited. */
export function clearStep(project: Project, slot: number, trackId: string, index: number): void {
  removeWhere(getTrack(project, slot, trackId).steps, (step) => step.index === index);
}

/** A step that is turned off keeps its settings. */
export function toggleStep(project: Project, slot: number, trackId: string, index: number): void {
  updateStep(project, slot, trackId, index, { on: !getStep(getTrack(project, slot, trackId), index).on });
}
