// Edits of a whole pattern.
import { findById, removeWhere } from '../../core/arrays';
import { cloneData } from '../../core/drafts';
import { UserError } from '../../core/errors';
import { createId } from '../../core/ids';
import { clampNumber } from '../../core/numbers';
import { MAXIMUM_PATTERN_STEPS, MAXIMUM_SWING, MINIMUM_PATTERN_STEPS } from '../limits';
import { findPad, getPattern, getPatternTicks } from '../lookups';
import type { LaunchQuantize, Pattern, Project } from '../schema';
import { removeDanglingReferences } from './removal';
import { ensureSourceStrip } from './strips';
import { clearTrack } from './tracks';

/** Steps and notes past the new end are kept, and play again when the pattern grows. */
export function setPatternLength(project: Project, slot: number, lengthSteps: number): void {
  const isValid =
    Number.isInteger(lengthSteps) &&
    lengthSteps >= MINIMUM_PATTERN_STEPS &&
    lengthSteps <= MAXIMUM_PATTERN_STEPS;
  if (!isValid)
    throw new UserError(`A pattern has ${MINIMUM_PATTERN_STEPS} to ${MAXIMUM_PATTERN_STEPS} steps.`);
  getPattern(project, slot).lengthSteps = lengthSteps;
}

/** `swing` is a fraction, from 0 to 0.75. */
export function setPatternSwing(project: Project, slot: number, swing: number): void {
  getPattern(project, slot).swing = clampNumber(swing, 0, MAXIMUM_SWING);
}

export function setLaunchQuantize(project: Project, slot: number, launchQuantize: LaunchQuantize): void {
  getPattern(project, slot).launchQuantize = launchQuantize;
}

/** Removes the steps and notes, and keeps the tracks. */
export function clearPattern(project: Project, slot: number): void {
  for (const track of getPattern(project, slot).tracks) clearTrack(project, slot, track.id);
}

export function canDoublePattern(pattern: Pattern): boolean {
  return pattern.lengthSteps * 2 <= MAXIMUM_PATTERN_STEPS;
}

/** Appends a copy of the pattern, which replaces whatever was hidden past its end. */
export function doublePattern(project: Project, slot: number): void {
  const pattern = getPattern(project, slot);
  const { lengthSteps } = pattern;
  const lengthTicks = getPatternTicks(pattern);
  setPatternLength(project, slot, lengthSteps * 2);
  for (const track of pattern.tracks) {
    removeWhere(track.steps, (step) => step.index >= lengthSteps);
    removeWhere(track.notes, (note) => note.startTick >= lengthTicks);
    track.steps.push(...track.steps.map((step) => ({ ...step, index: step.index + lengthSteps })));
    track.notes.push(
      ...track.notes.map((note) => ({ ...note, id: createId(), startTick: note.startTick + lengthTicks })),
    );
  }
}

/** Replaces the slot's content with that of `source`, without the tracks whose sound has been deleted. */
export function pastePattern(project: Project, slot: number, source: Pattern): void {
  const { lengthSteps, swing, launchQuantize, tracks } = cloneData(source);
  const pattern = Object.assign(getPattern(project, slot), { lengthSteps, swing, launchQuantize });
  pattern.tracks = tracks
    .filter(({ sourceId }) => findPad(project, sourceId) ?? findById(project.instruments, sourceId))
    .map((track) => {
      const notes = track.notes.map((note) => ({ ...note, id: createId() }));
      return { ...track, id: createId(), mixerChannelId: ensureSourceStrip(project, track.sourceId), notes };
    });
  removeDanglingReferences(project);
}
