// What one finger's drag does in the Piano Roll. Every function is a worklet.
import { applyNoteChange, limitMove, snapTick, type NoteChange } from './noteChanges';
import type { Point } from '../controls/pinch';
import {
  convertVelocityToY,
  findDraggedNote,
  findVelocityStem,
  isOnResizeHandle,
  KEY_COLUMN_WIDTH,
  RULER_HEIGHT,
  type RollFrame,
  type ShownNote,
  type Viewport,
} from './rollGeometry';

export type RollTool = 'draw' | 'select';

export type NoteDrag = Readonly<{
  kind: 'move' | 'resize' | 'velocity';
  note: ShownNote;
  change: NoteChange;
}>;
export type RollDrag = NoteDrag | Readonly<{ kind: 'scroll' } | { kind: 'box'; from: Point; to: Point }>;

export type RollView = Readonly<{
  frame: RollFrame;
  viewport: Viewport;
  notes: readonly ShownNote[];
  snapTicks: number;
}>;

export function beginDrag({ frame, viewport, notes }: RollView, tool: RollTool, point: Point): RollDrag {
  'worklet';
  if (point.y > frame.gridBottom) {
    const stem = findVelocityStem(notes, frame, viewport, point);
    return stem ? { kind: 'velocity', note: stem, change: {} } : { kind: 'scroll' };
  }
  if (point.x < KEY_COLUMN_WIDTH || point.y < RULER_HEIGHT) return { kind: 'scroll' };
  const note = findDraggedNote(notes, viewport, point);
  if (note) return { kind: isOnResizeHandle(viewport, note, point.x) ? 'resize' : 'move', note, change: {} };
  return tool === 'select' ? { kind: 'box', from: point, to: point } : { kind: 'scroll' };
}

/** A selected note takes the whole selection along. Any other note moves alone. */
export function isNoteDragged(drag: NoteDrag, note: ShownNote): boolean {
  'worklet';
  return drag.note.isSelected ? note.isSelected : note.index === drag.note.index;
}

/** `offset` is the finger's distance from where it went down. */
export function getDragChange(
  { frame, viewport, notes, snapTicks }: RollView,
  drag: NoteDrag,
  offset: Point,
): NoteChange {
  'worklet';
  if (drag.kind === 'velocity') {
    return { velocity: Math.round(offset.y / (convertVelocityToY(frame, 1) - convertVelocityToY(frame, 0))) };
  }
  const offsetTicks = offset.x / viewport.pointsPerTick;
  const edgeTick = drag.note.startTick + (drag.kind === 'resize' ? drag.note.lengthTicks : 0);
  // A note that lies off the grid keeps its timing while it is only dragged up or down.
  const ticks =
    Math.abs(offsetTicks) < snapTicks / 2 ? 0 : snapTick(edgeTick + offsetTicks, snapTicks) - edgeTick;
  if (drag.kind === 'resize') return { lengthTicks: ticks };
  const move = { startTick: ticks, pitch: Math.round(-offset.y / viewport.rowHeight) };
  return limitMove(
    notes.filter((note) => isNoteDragged(drag, note)),
    move,
    frame.patternTicks - snapTicks,
  );
}

/** The notes as they will be once the drag ends. */
export function previewDrag(
  notes: readonly ShownNote[],
  drag: RollDrag | undefined,
  snapTicks: number,
): readonly ShownNote[] {
  'worklet';
  if (!drag || !('note' in drag)) return notes;
  return notes.map((note) => {
    if (isNoteDragged(drag, note))
      return applyNoteChange({ ...note, isSelected: true }, drag.change, snapTicks);
    return note.isSelected ? { ...note, isSelected: false } : note;
  });
}
