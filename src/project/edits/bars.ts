// Edits of a range of bars across all channels, which carry clips, automation, takes and the loop range along.
import { cloneData } from '../../core/drafts';
import { UserError } from '../../core/errors';
import { getTicksPerBar } from '../../core/ticks';
import { joinPoints, slicePoints } from '../../sequencer/automationCurves';
import { getEndBar } from '../../sequencer/clipTiming';
import type { AutomationPoint, Clip, Project } from '../schema';
import { addClip, assertSongFits } from './channels';
import { BAR_TOLERANCE, removeClips, splitClipsAt } from './clips';

/** Whole bars, counted from 0; `endBar` is the first one after the range. */
export type BarRange = Readonly<{ startBar: number; endBar: number }>;

function shiftPoints(points: readonly AutomationPoint[], shiftTicks: number): AutomationPoint[] {
  return points.map((point) => ({ ...point, tick: point.tick + shiftTicks }));
}

/** Moves everything from `bar` on. A negative shift collapses the positions that it passes over. */
function shiftSong(project: Project, bar: number, shiftBars: number): void {
  const ticksPerBar = getTicksPerBar(project.timeSig);
  const fromTick = bar * ticksPerBar;
  const toTick = (bar + shiftBars) * ticksPerBar;
  const shiftTick = (tick: number): number =>
    tick >= fromTick ? tick + toTick - fromTick : Math.min(tick, toTick);
  for (const clip of project.clips) {
    if (clip.startBar < bar - BAR_TOLERANCE) continue;
    clip.startBar = Math.max(0, clip.startBar + shiftBars);
    assertSongFits(getEndBar(clip));
  }
  for (const take of project.takes) take.startTick = shiftTick(take.startTick);
  project.loopStartTick = shiftTick(project.loopStartTick);
  // Bars inserted at the loop's end are outside it.
  if (project.loopEndTick !== fromTick || shiftBars < 0) project.loopEndTick = shiftTick(project.loopEndTick);
  if (project.loopEndTick <= project.loopStartTick)
    Object.assign(project, { loopStartTick: 0, loopEndTick: 0, loopEnabled: false });
}

/** Replaces the automation of `replaced` with `insertedBarCount` bars: a copy from `sourceBar` on, or a held value. */
function spliceLanes(
  project: Project,
  replaced: BarRange,
  insertedBarCount: number,
  sourceBar?: number,
): void {
  const ticksPerBar = getTicksPerBar(project.timeSig);
  const startTick = replaced.startBar * ticksPerBar;
  const endTick = replaced.endBar * ticksPerBar;
  const insertedTicks = insertedBarCount * ticksPerBar;
  const sourceTick = (sourceBar ?? 0) * ticksPerBar;
  for (const lane of project.automationLanes) {
    const points = cloneData(lane.points);
    const copied = sourceBar === undefined ? [] : slicePoints(points, sourceTick, sourceTick + insertedTicks);
    lane.points = joinPoints([
      slicePoints(points, 0, startTick),
      shiftPoints(copied, startTick - sourceTick),
      shiftPoints(slicePoints(points, endTick, Infinity), startTick + insertedTicks - endTick),
    ]);
  }
}

/** Splits the clips at both ends of the range, and returns the parts inside it. */
function cutOutClips(project: Project, { startBar, endBar }: BarRange): Clip[] {
  splitClipsAt(project, project.clips, startBar);
  splitClipsAt(project, project.clips, endBar);
  return project.clips.filter(
    (clip) => clip.startBar >= startBar - BAR_TOLERANCE && clip.startBar < endBar - BAR_TOLERANCE,
  );
}

function shiftLaterBars(project: Project, bar: number, barCount: number, sourceBar?: number): void {
  splitClipsAt(project, project.clips, bar);
  shiftSong(project, bar, barCount);
  spliceLanes(project, { startBar: bar, endBar: bar }, barCount, sourceBar);
}

/** `range` becomes empty bars, and what was there follows them. */
export function insertBars(project: Project, { startBar, endBar }: BarRange): void {
  shiftLaterBars(project, startBar, endBar - startBar);
}

export function deleteBars(project: Project, range: BarRange): void {
  removeClips(
    project,
    cutOutClips(project, range).map(({ id }) => id),
  );
  shiftSong(project, range.endBar, range.startBar - range.endBar);
  spliceLanes(project, range, 0);
}

/** Inserts a copy of `range` before `toBar`. */
export function copyBars(project: Project, range: BarRange, toBar: number): void {
  // The clips are cut in a scratch copy, so that the originals stay whole.
  const copiedClips = cutOutClips({ ...project, clips: cloneData(project.clips) }, range);
  shiftLaterBars(project, toBar, range.endBar - range.startBar, range.startBar);
  for (const clip of copiedClips)
    addClip(project, { ...clip, startBar: Math.max(0, clip.startBar + toBar - range.startBar) });
}

/** Takes `range` out of the song and inserts it before the bar that is now `toBar`. */
export function moveBars(project: Project, range: BarRange, toBar: number): void {
  if (toBar >= range.startBar && toBar <= range.endBar)
    throw new UserError('Choose a bar outside the range to move it to.');
  const ticksPerBar = getTicksPerBar(project.timeSig);
  const barCount = range.endBar - range.startBar;
  const movedTakes = project.takes
    .map((take) => ({ take, offsetTicks: take.startTick - range.startBar * ticksPerBar }))
    .filter(({ offsetTicks }) => offsetTicks >= 0 && offsetTicks < barCount * ticksPerBar);
  copyBars(project, range, toBar);
  for (const { take, offsetTicks } of movedTakes) take.startTick = toBar * ticksPerBar + offsetTicks;
  const startBar = range.startBar + (toBar < range.startBar ? barCount : 0);
  deleteBars(project, { startBar, endBar: startBar + barCount });
}

/** Also switches the loop on. */
export function setLoopRange(project: Project, { startBar, endBar }: BarRange): void {
  const ticksPerBar = getTicksPerBar(project.timeSig);
  project.loopStartTick = Math.round(startBar * ticksPerBar);
  project.loopEndTick = Math.round(endBar * ticksPerBar);
  project.loopEnabled = project.loopEndTick > project.loopStartTick;
}

export function disableLoop(project: Project): void {
  project.loopEnabled = false;
}
