// What a drag on the timeline changes, and how the rows look meanwhile. Every function is a worklet.
import { clampNumber } from '../../core/numbers';
import type { ClipEdge } from '../../project/edits/clips';
import { getEndBar } from '../../sequencer/clipTiming';
import type { Point } from '../controls/pinch';
import {
  convertPositionToY,
  convertXToBar,
  convertYToPosition,
  findClipAt,
  findClipEdgeAt,
  findPointAt,
  findRowAt,
  getSnapBars,
  snapBar,
  type TimelineView,
} from './timelineGeometry';
import type { LaneRow, OwnerRow, ShownClip, TimelineRow } from './timelineRows';

type MoveDrag = Readonly<{
  kind: 'move';
  clip: ShownClip;
  clipIds: readonly string[];
  rowId: string;
  shiftBars: number;
  shiftChannels: number;
}>;
type TrimDrag = Readonly<{ kind: 'trim'; clip: ShownClip; edge: ClipEdge; bar: number }>;
type PointDrag = Readonly<{ kind: 'point'; laneId: string; index: number; tick: number; value: number }>;
type LoopDrag = Readonly<{ kind: 'loop'; startBar: number; endBar: number }>;

export type EditDrag = MoveDrag | TrimDrag | PointDrag | LoopDrag;
export type TimelineDrag = EditDrag | Readonly<{ kind: 'scroll' }> | Readonly<{ kind: 'overview' }>;

/** Where a drag began. `bar` stays true while the view scrolls under the finger. */
export type DragOrigin = Point & Readonly<{ bar: number }>;

function listChannelRows(rows: readonly TimelineRow[]): OwnerRow[] {
  'worklet';
  return rows.filter((row): row is OwnerRow => row.kind === 'channel');
}

function getEdgeBar(clip: ShownClip, edge: ClipEdge): number {
  'worklet';
  return edge === 'start' ? clip.startBar : getEndBar(clip);
}

/** A plain drag takes an automation point or a selected clip's edge, and otherwise scrolls. */
export function beginDrag(
  view: TimelineView,
  rows: readonly TimelineRow[],
  selectedIds: readonly string[],
  origin: Point,
): TimelineDrag {
  'worklet';
  if (origin.y < view.frame.rulerTop) return { kind: 'overview' };
  if (origin.y < view.frame.rowsTop) return { kind: 'loop', startBar: 0, endBar: 0 };
  const row = findRowAt(view, rows, origin.y);
  if (row?.kind === 'lane') {
    const index = findPointAt(view, row, origin) ?? -1;
    const point = row.points[index];
    return point
      ? { kind: 'point', laneId: row.id, index, tick: point.tick, value: point.value }
      : { kind: 'scroll' };
  }
  for (const clip of row?.clips ?? []) {
    const edge = selectedIds.includes(clip.id) && findClipEdgeAt(view.viewport, clip, origin.x);
    if (edge) return { kind: 'trim', clip, edge, bar: getEdgeBar(clip, edge) };
  }
  return { kind: 'scroll' };
}

/** A long press lifts the clip under it, with the rest of the selection if it is part of it. */
export function beginLongPressDrag(
  view: TimelineView,
  rows: readonly TimelineRow[],
  selectedIds: readonly string[],
  origin: Point,
): TimelineDrag {
  'worklet';
  const drag = beginDrag(view, rows, selectedIds, origin);
  const row = findRowAt(view, rows, origin.y);
  const clip = row?.kind === 'channel' ? findClipAt(view.viewport, row, origin.x) : undefined;
  if (drag.kind !== 'scroll' || !row || !clip) return drag;
  const clipIds = selectedIds.includes(clip.id) ? selectedIds : [clip.id];
  return { kind: 'move', clip, clipIds, rowId: row.id, shiftBars: 0, shiftChannels: 0 };
}

/** Something that is off the grid keeps its time while it is dragged only up or down. */
function snapDraggedBar(view: TimelineView, bar: number, draggedBars: number): number {
  'worklet';
  const isStill = view.frame.isSnapOn && Math.abs(draggedBars) < getSnapBars(view) / 2;
  return isStill ? bar : snapBar(view, bar + draggedBars);
}

function updateMove(
  view: TimelineView,
  rows: readonly TimelineRow[],
  drag: MoveDrag,
  draggedBars: number,
  y: number,
): MoveDrag {
  'worklet';
  const channels = listChannelRows(rows);
  const moved = channels.flatMap((row, index) =>
    row.clips.filter(({ id }) => drag.clipIds.includes(id)).map(({ startBar }) => ({ index, startBar })),
  );
  const indexes = moved.map(({ index }) => index);
  const fingerTop = y - view.frame.rowsTop + view.viewport.scrollY;
  const fingerIndex = channels.filter(({ top }) => top <= fingerTop).length - 1;
  const shiftChannels = fingerIndex - channels.findIndex(({ id }) => id === drag.rowId);
  const shiftBars = snapDraggedBar(view, drag.clip.startBar, draggedBars) - drag.clip.startBar;
  return {
    ...drag,
    shiftBars: Math.max(shiftBars, -Math.min(...moved.map(({ startBar }) => startBar))),
    shiftChannels: clampNumber(
      shiftChannels,
      -Math.min(...indexes),
      channels.length - 1 - Math.max(...indexes),
    ),
  };
}

function updateTrim(view: TimelineView, drag: TrimDrag, draggedBars: number): TrimDrag {
  'worklet';
  const { clip, edge } = drag;
  const bar = snapBar(view, getEdgeBar(clip, edge) + draggedBars);
  const shortestBars = Math.min(clip.lengthBars, getSnapBars(view) / (view.frame.isSnapOn ? 1 : 4));
  return {
    ...drag,
    bar:
      edge === 'start'
        ? clampNumber(bar, clip.edgeLimits.start, getEndBar(clip) - shortestBars)
        : clampNumber(bar, clip.startBar + shortestBars, clip.edgeLimits.end),
  };
}

function updatePointDrag(
  view: TimelineView,
  row: LaneRow,
  drag: PointDrag,
  draggedBars: number,
  draggedY: number,
): PointDrag {
  'worklet';
  const { ticksPerBar } = view.frame;
  const point = row.points[drag.index] ?? drag;
  const tick = Math.round(snapDraggedBar(view, point.tick / ticksPerBar, draggedBars) * ticksPerBar);
  return {
    ...drag,
    tick: clampNumber(
      tick,
      row.points[drag.index - 1]?.tick ?? 0,
      row.points[drag.index + 1]?.tick ?? Infinity,
    ),
    value: convertYToPosition(view, row, convertPositionToY(view, row, point.value) + draggedY),
  };
}

export function updateDrag(
  view: TimelineView,
  rows: readonly TimelineRow[],
  drag: EditDrag,
  origin: DragOrigin,
  finger: Point,
): EditDrag {
  'worklet';
  const bar = convertXToBar(view.viewport, finger.x);
  if (drag.kind === 'move') return updateMove(view, rows, drag, bar - origin.bar, finger.y);
  if (drag.kind === 'trim') return updateTrim(view, drag, bar - origin.bar);
  if (drag.kind === 'loop') {
    const startBar = Math.max(0, Math.round(Math.min(origin.bar, bar)));
    return { kind: 'loop', startBar, endBar: Math.max(startBar + 1, Math.round(Math.max(origin.bar, bar))) };
  }
  const row = rows.find(({ id }) => id === drag.laneId);
  return row?.kind === 'lane'
    ? updatePointDrag(view, row, drag, bar - origin.bar, finger.y - origin.y)
    : drag;
}

function previewTrim({ clip, edge, bar }: TrimDrag): ShownClip {
  'worklet';
  if (edge === 'end') return { ...clip, lengthBars: bar - clip.startBar };
  const { content } = clip;
  const shiftBars = bar - clip.startBar;
  return {
    ...clip,
    startBar: bar,
    lengthBars: clip.lengthBars - shiftBars,
    content:
      content.kind === 'pattern'
        ? { ...content, offsetBars: content.offsetBars + shiftBars }
        : { ...content, offsetMs: content.offsetMs + shiftBars * content.msPerBar },
  };
}

/** Returns `row` as it would be if the drag ended now. */
export function previewRow(
  rows: readonly TimelineRow[],
  row: TimelineRow,
  drag: TimelineDrag | undefined,
): TimelineRow {
  'worklet';
  if (row.kind === 'lane') {
    if (drag?.kind !== 'point' || drag.laneId !== row.id) return row;
    const { tick, value } = drag;
    return {
      ...row,
      points: row.points.map((point, index) => (index === drag.index ? { ...point, tick, value } : point)),
    };
  }
  if (drag?.kind === 'trim')
    return { ...row, clips: row.clips.map((clip) => (clip.id === drag.clip.id ? previewTrim(drag) : clip)) };
  if (drag?.kind !== 'move' || row.kind !== 'channel') return row;
  const channels = listChannelRows(rows);
  const source = channels[channels.indexOf(row) - drag.shiftChannels];
  const arriving = (source?.clips ?? []).filter(({ id }) => drag.clipIds.includes(id));
  return {
    ...row,
    clips: [
      ...row.clips.filter(({ id }) => !drag.clipIds.includes(id)),
      ...arriving.map((clip) => ({ ...clip, startBar: clip.startBar + drag.shiftBars })),
    ],
  };
}
