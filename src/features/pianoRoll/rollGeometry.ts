// The Piano Roll's coordinates, zoom and hit tests. Every function is a worklet.
import { clampNumber } from '../../core/numbers';
import { HIGHEST_PITCH } from '../../core/pitches';
import type { NoteValues } from '../../project/edits/notes';
import { MAXIMUM_VELOCITY } from '../../project/limits';
import { getPinchScale, type FingerPair, type Point } from '../controls/pinch';

export const KEY_COLUMN_WIDTH = 38;
export const RULER_HEIGHT = 24;
export const DEFAULT_ROW_HEIGHT = 18;
const MINIMUM_ROW_HEIGHT = 8;
const MAXIMUM_ROW_HEIGHT = 48;
/** A 64th note is then 48 points wide. */
const MAXIMUM_POINTS_PER_TICK = 0.8;
const END_MARGIN = 6;
const LANE_PADDING = 10;
const RESIZE_ZONE_WIDTH = 14;
/** How far from a selected note, or from a velocity stem, a finger still takes it. */
const TOUCH_SLOP = 14;

/** The grid lies below the ruler and above `gridBottom`; the velocity lane fills the rest. */
export type RollFrame = Readonly<{ width: number; height: number; gridBottom: number; patternTicks: number }>;
/** The row of pitch p spans p + 1 (top) to p (bottom), and `topPitch` is the grid's top edge on that scale. */
export type Viewport = Readonly<{
  startTick: number;
  topPitch: number;
  pointsPerTick: number;
  rowHeight: number;
}>;
export type ShownNote = Readonly<NoteValues & { index: number; isSelected: boolean }>;

export function convertTickToX(viewport: Viewport, tick: number): number {
  'worklet';
  return KEY_COLUMN_WIDTH + (tick - viewport.startTick) * viewport.pointsPerTick;
}

export function convertXToTick(viewport: Viewport, x: number): number {
  'worklet';
  return viewport.startTick + (x - KEY_COLUMN_WIDTH) / viewport.pointsPerTick;
}

/** Returns the top of the pitch's row. */
export function convertPitchToY(viewport: Viewport, pitch: number): number {
  'worklet';
  return RULER_HEIGHT + (viewport.topPitch - pitch - 1) * viewport.rowHeight;
}

export function convertYToPitch(viewport: Viewport, y: number): number {
  'worklet';
  return clampNumber(
    Math.floor(viewport.topPitch - (y - RULER_HEIGHT) / viewport.rowHeight),
    0,
    HIGHEST_PITCH,
  );
}

export function convertVelocityToY(frame: RollFrame, velocity: number): number {
  'worklet';
  return frame.height - (velocity / MAXIMUM_VELOCITY) * (frame.height - frame.gridBottom - LANE_PADDING);
}

/** Keeps the zoom in range and the view on the pattern. Fully zoomed out, the pattern fills the width. */
export function constrainViewport(frame: RollFrame, viewport: Viewport): Viewport {
  'worklet';
  const gridWidth = Math.max(1, frame.width - KEY_COLUMN_WIDTH - END_MARGIN);
  const pointsPerTick = clampNumber(
    viewport.pointsPerTick,
    gridWidth / frame.patternTicks,
    MAXIMUM_POINTS_PER_TICK,
  );
  const rowHeight = clampNumber(viewport.rowHeight, MINIMUM_ROW_HEIGHT, MAXIMUM_ROW_HEIGHT);
  return {
    pointsPerTick,
    rowHeight,
    startTick: clampNumber(viewport.startTick, 0, frame.patternTicks - gridWidth / pointsPerTick),
    topPitch: clampNumber(
      viewport.topPitch,
      (frame.gridBottom - RULER_HEIGHT) / rowHeight,
      HIGHEST_PITCH + 1,
    ),
  };
}

export function scrollViewport(frame: RollFrame, viewport: Viewport, offset: Point): Viewport {
  'worklet';
  return constrainViewport(frame, {
    ...viewport,
    startTick: viewport.startTick - offset.x / viewport.pointsPerTick,
    topPitch: viewport.topPitch + offset.y / viewport.rowHeight,
  });
}

function isTickVisible(frame: RollFrame, viewport: Viewport, tick: number): boolean {
  'worklet';
  return tick >= viewport.startTick && convertTickToX(viewport, tick) <= frame.width;
}

/** Turns a page when the playhead leaves the view. A view that the user has scrolled away from it stays there. */
export function followPlayhead(
  frame: RollFrame,
  viewport: Viewport,
  tick: number,
  previousTick: number | undefined,
): Viewport {
  'worklet';
  const wasVisible = previousTick === undefined || isTickVisible(frame, viewport, previousTick);
  if (!wasVisible || isTickVisible(frame, viewport, tick)) return viewport;
  return constrainViewport(frame, { ...viewport, startTick: tick });
}

/** Zooms each axis by the fingers' spread along it, and keeps what lies between them under them. */
export function pinchViewport(
  frame: RollFrame,
  viewport: Viewport,
  from: FingerPair,
  to: FingerPair,
): Viewport {
  'worklet';
  const { pointsPerTick, rowHeight } = constrainViewport(frame, {
    ...viewport,
    pointsPerTick: viewport.pointsPerTick * getPinchScale(from, to, 'x'),
    rowHeight: viewport.rowHeight * getPinchScale(from, to, 'y'),
  });
  const centerTick = convertXToTick(viewport, (from[0].x + from[1].x) / 2);
  const centerPitch = viewport.topPitch - ((from[0].y + from[1].y) / 2 - RULER_HEIGHT) / viewport.rowHeight;
  return constrainViewport(frame, {
    pointsPerTick,
    rowHeight,
    startTick: centerTick - ((to[0].x + to[1].x) / 2 - KEY_COLUMN_WIDTH) / pointsPerTick,
    topPitch: centerPitch + ((to[0].y + to[1].y) / 2 - RULER_HEIGHT) / rowHeight,
  });
}

/** Scales time by `scale` from the left edge, and the rows by its square root around the middle one. */
export function zoomViewport(frame: RollFrame, viewport: Viewport, scale: number): Viewport {
  'worklet';
  const rowHeight = clampNumber(
    viewport.rowHeight * Math.sqrt(scale),
    MINIMUM_ROW_HEIGHT,
    MAXIMUM_ROW_HEIGHT,
  );
  const halfHeight = (frame.gridBottom - RULER_HEIGHT) / 2;
  return constrainViewport(frame, {
    startTick: viewport.startTick,
    pointsPerTick: viewport.pointsPerTick * scale,
    rowHeight,
    topPitch: viewport.topPitch - halfHeight / viewport.rowHeight + halfHeight / rowHeight,
  });
}

/** Returns the notes that the rectangle between two corners touches. */
export function listNotesInBox(
  notes: readonly ShownNote[],
  viewport: Viewport,
  from: Point,
  to: Point,
): ShownNote[] {
  'worklet';
  const startTick = convertXToTick(viewport, Math.min(from.x, to.x));
  const endTick = convertXToTick(viewport, Math.max(from.x, to.x));
  const highestPitch = convertYToPitch(viewport, Math.min(from.y, to.y));
  const lowestPitch = convertYToPitch(viewport, Math.max(from.y, to.y));
  return notes.filter(
    (note) =>
      note.pitch >= lowestPitch &&
      note.pitch <= highestPitch &&
      note.startTick <= endTick &&
      note.startTick + note.lengthTicks > startTick,
  );
}

export function listVisibleNotes(
  notes: readonly ShownNote[],
  frame: RollFrame,
  viewport: Viewport,
): ShownNote[] {
  'worklet';
  return listNotesInBox(
    notes,
    viewport,
    { x: KEY_COLUMN_WIDTH, y: RULER_HEIGHT },
    { x: frame.width, y: frame.gridBottom },
  );
}

export function findNoteAt(
  notes: readonly ShownNote[],
  viewport: Viewport,
  point: Point,
): ShownNote | undefined {
  'worklet';
  return listNotesInBox(notes, viewport, point, point).pop();
}

/** A drag that just misses a selected note takes it, since notes are smaller than a finger. */
export function findDraggedNote(
  notes: readonly ShownNote[],
  viewport: Viewport,
  { x, y }: Point,
): ShownNote | undefined {
  'worklet';
  const nearbyNotes = listNotesInBox(
    notes,
    viewport,
    { x: x - TOUCH_SLOP, y: y - TOUCH_SLOP / 2 },
    { x: x + TOUCH_SLOP, y: y + TOUCH_SLOP / 2 },
  );
  return findNoteAt(nearbyNotes, viewport, { x, y }) ?? nearbyNotes.find((note) => note.isSelected);
}

export function isOnResizeHandle(viewport: Viewport, note: ShownNote, x: number): boolean {
  'worklet';
  const zoneWidth = Math.min(RESIZE_ZONE_WIDTH, (note.lengthTicks * viewport.pointsPerTick) / 3);
  return x >= convertTickToX(viewport, note.startTick + note.lengthTicks) - zoneWidth;
}

/** Of the stems near the point, a selected one comes first, then the one whose head is nearest. */
export function findVelocityStem(
  notes: readonly ShownNote[],
  frame: RollFrame,
  viewport: Viewport,
  point: Point,
): ShownNote | undefined {
  'worklet';
  let nearestNote: ShownNote | undefined;
  let nearestDistance = Infinity;
  for (const note of listVisibleNotes(notes, frame, viewport)) {
    const offsetX = convertTickToX(viewport, note.startTick) - point.x;
    const distance =
      Math.hypot(offsetX, convertVelocityToY(frame, note.velocity) - point.y) +
      (note.isSelected ? 0 : frame.height);
    if (Math.abs(offsetX) > TOUCH_SLOP || distance >= nearestDistance) continue;
    nearestNote = note;
    nearestDistance = distance;
  }
  return nearestNote;
}
