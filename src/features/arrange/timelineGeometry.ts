// The timeline's coordinates, zoom, snap and hit tests. Every function is a worklet.
import { clampNumber } from '../../core/numbers';
import { TICKS_PER_STEP } from '../../core/ticks';
import type { ClipEdge } from '../../project/edits/clips';
import { countPointsUpTo } from '../../sequencer/automationCurves';
import { getEndBar } from '../../sequencer/clipTiming';
import type { Point } from '../controls/pinch';
import type { LaneRow, OwnerRow, ShownClip, TimelineRow } from './timelineRows';

export const HEADER_WIDTH = 80;
export const RULER_HEIGHT = 28;
/** A sixteenth note in 4/4 is then 96 points wide. */
const MAXIMUM_POINTS_PER_BAR = 1536;
const MINIMUM_SNAP_WIDTH = 11;
const LANE_PADDING = 10;
/** How far from an automation point a finger still takes it. */
const POINT_TOUCH_RADIUS = 22;
/** The reach of a selected clip's handle, either side of its edge. */
const HANDLE_TOUCH_WIDTH = 18;

export type TimelineFrame = Readonly<{
  width: number;
  height: number;
  margin: number;
  /** The overview lies above the ruler, and is hidden when this is 0. */
  rulerTop: number;
  rowsTop: number;
  rowsHeight: number;
  /** The bars that can be scrolled to: the song and some room after it. */
  barCount: number;
  ticksPerBar: number;
  ticksPerBeat: number;
  isSnapOn: boolean;
}>;
export type Viewport = Readonly<{ startBar: number; pointsPerBar: number; scrollY: number }>;
export type TimelineView = Readonly<{ frame: TimelineFrame; viewport: Viewport }>;

export function convertBarToX(viewport: Viewport, bar: number): number {
  'worklet';
  return HEADER_WIDTH + (bar - viewport.startBar) * viewport.pointsPerBar;
}

export function convertXToBar(viewport: Viewport, x: number): number {
  'worklet';
  return viewport.startBar + (x - HEADER_WIDTH) / viewport.pointsPerBar;
}

export function getOverviewPointsPerBar(frame: TimelineFrame): number {
  'worklet';
  return (frame.width - 2 * frame.margin) / frame.barCount;
}

export function getVisibleBarCount(frame: TimelineFrame, pointsPerBar: number): number {
  'worklet';
  return Math.max(1, frame.width - HEADER_WIDTH) / pointsPerBar;
}

export function getMaximumStartBar(frame: TimelineFrame, pointsPerBar: number): number {
  'worklet';
  return Math.max(0, frame.barCount - getVisibleBarCount(frame, pointsPerBar));
}

export function getMaximumScrollY(frame: TimelineFrame): number {
  'worklet';
  return Math.max(0, frame.rowsHeight - (frame.height - frame.rowsTop));
}

/** Keeps the zoom in range and the view on the song. */
export function constrainViewport(frame: TimelineFrame, viewport: Viewport): Viewport {
  'worklet';
  const pointsPerBar = clampNumber(
    viewport.pointsPerBar,
    getVisibleBarCount(frame, 1) / frame.barCount,
    MAXIMUM_POINTS_PER_BAR,
  );
  return {
    pointsPerBar,
    startBar: clampNumber(viewport.startBar, 0, getMaximumStartBar(frame, pointsPerBar)),
    scrollY: clampNumber(viewport.scrollY, 0, getMaximumScrollY(frame)),
  };
}

/** Scales the time axis, and puts the bar that was at `fromX` at `toX`. */
export function zoomViewport(
  { frame, viewport }: TimelineView,
  scale: number,
  fromX: number,
  toX: number,
): Viewport {
  'worklet';
  const { pointsPerBar } = constrainViewport(frame, {
    ...viewport,
    pointsPerBar: viewport.pointsPerBar * scale,
  });
  const startBar = convertXToBar(viewport, fromX) - (toX - HEADER_WIDTH) / pointsPerBar;
  return constrainViewport(frame, { ...viewport, pointsPerBar, startBar });
}

/** The smallest of a step, a beat and a power of two of bars that is at least `minimumWidth` wide. */
export function getGridBars({ frame, viewport }: TimelineView, minimumWidth: number): number {
  'worklet';
  const minimumBars = minimumWidth / viewport.pointsPerBar;
  if (minimumBars * frame.ticksPerBar <= TICKS_PER_STEP) return TICKS_PER_STEP / frame.ticksPerBar;
  if (minimumBars * frame.ticksPerBar <= frame.ticksPerBeat) return frame.ticksPerBeat / frame.ticksPerBar;
  return 2 ** Math.max(0, Math.ceil(Math.log2(minimumBars)));
}

export function getSnapBars(view: TimelineView): number {
  'worklet';
  return getGridBars(view, 2 * MINIMUM_SNAP_WIDTH);
}

export function snapBar(view: TimelineView, bar: number): number {
  'worklet';
  const snapBars = getSnapBars(view);
  return Math.max(0, view.frame.isSnapOn ? Math.round(bar / snapBars) * snapBars : bar);
}

export function getRowY({ frame, viewport }: TimelineView, row: TimelineRow): number {
  'worklet';
  return frame.rowsTop + row.top - viewport.scrollY;
}

export function findRowAt(
  view: TimelineView,
  rows: readonly TimelineRow[],
  y: number,
): TimelineRow | undefined {
  'worklet';
  return y < view.frame.rowsTop ? undefined : rows.find((row) => y < getRowY(view, row) + row.height);
}

export function listVisibleRows(view: TimelineView, rows: readonly TimelineRow[]): TimelineRow[] {
  'worklet';
  return rows.filter(
    (row) => getRowY(view, row) + row.height > view.frame.rowsTop && getRowY(view, row) < view.frame.height,
  );
}

export function isClipVisible({ frame, viewport }: TimelineView, clip: ShownClip): boolean {
  'worklet';
  return getEndBar(clip) > viewport.startBar && clip.startBar < convertXToBar(viewport, frame.width);
}

/** The topmost clip under `x`, or else one within a few points, so that a narrow clip can be hit. */
export function findClipAt(viewport: Viewport, row: OwnerRow, x: number): ShownClip | undefined {
  'worklet';
  const findWithin = (slop: number): ShownClip | undefined =>
    row.clips
      .filter(
        (clip) =>
          x >= convertBarToX(viewport, clip.startBar) - slop &&
          x < convertBarToX(viewport, getEndBar(clip)) + slop,
      )
      .pop();
  return findWithin(0) ?? findWithin(MINIMUM_SNAP_WIDTH / 2);
}

export function findClipEdgeAt(viewport: Viewport, clip: ShownClip, x: number): ClipEdge | undefined {
  'worklet';
  const left = convertBarToX(viewport, clip.startBar);
  const right = convertBarToX(viewport, getEndBar(clip));
  const innerWidth = Math.min(HANDLE_TOUCH_WIDTH, (right - left) / 3);
  if (x > right - innerWidth && x < right + HANDLE_TOUCH_WIDTH) return 'end';
  return x > left - HANDLE_TOUCH_WIDTH && x < left + innerWidth ? 'start' : undefined;
}

export function convertPositionToY(view: TimelineView, row: LaneRow, position: number): number {
  'worklet';
  return getRowY(view, row) + LANE_PADDING + (1 - position) * (row.height - 2 * LANE_PADDING);
}

export function convertYToPosition(view: TimelineView, row: LaneRow, y: number): number {
  'worklet';
  return clampNumber(1 - (y - getRowY(view, row) - LANE_PADDING) / (row.height - 2 * LANE_PADDING), 0, 1);
}

export function convertXToTick({ frame, viewport }: TimelineView, x: number): number {
  'worklet';
  return convertXToBar(viewport, x) * frame.ticksPerBar;
}

export function convertTickToX({ frame, viewport }: TimelineView, tick: number): number {
  'worklet';
  return convertBarToX(viewport, tick / frame.ticksPerBar);
}

/** Returns the index of the nearest automation point within reach. */
export function findPointAt(view: TimelineView, row: LaneRow, { x, y }: Point): number | undefined {
  'worklet';
  const firstIndex = countPointsUpTo(row.points, convertXToTick(view, x - POINT_TOUCH_RADIUS));
  const endIndex = countPointsUpTo(row.points, convertXToTick(view, x + POINT_TOUCH_RADIUS));
  const distances = row.points
    .slice(firstIndex, endIndex)
    .map((point) =>
      Math.hypot(convertTickToX(view, point.tick) - x, convertPositionToY(view, row, point.value) - y),
    );
  const nearest = distances.reduce((first, second) => Math.min(first, second), POINT_TOUCH_RADIUS);
  return distances.includes(nearest) ? firstIndex + distances.indexOf(nearest) : undefined;
}
