// Changes that act on several notes at once, for a drag's preview and for its commit.
import { clampNumber } from '../../core/numbers';
import { HIGHEST_PITCH } from '../../core/pitches';
import { TICKS_BY_NOTE_RATE } from '../../core/ticks';
import type { NoteValues } from '../../project/edits/notes';
import { MAXIMUM_VELOCITY } from '../../project/limits';

const SHORTEST_NOTE_TICKS = 15;

/** A `T` marks a triplet. With snap off, the grid is one tick. */
export const SNAP_TICKS = { ...TICKS_BY_NOTE_RATE, '1/64': 60, '1/64T': 40, Off: 1 } as const;

/** Amounts to add to each note. */
export type NoteChange = Readonly<Partial<NoteValues>>;

export function snapTick(tick: number, snapTicks: number): number {
  'worklet';
  return Math.round(tick / snapTicks) * snapTicks;
}

/** Shortens a move so that every note starts by `lastTick` and stays on the keyboard, and the notes keep their shape. */
export function limitMove(notes: readonly NoteValues[], change: NoteChange, lastTick: number): NoteChange {
  'worklet';
  let startTick = change.startTick ?? 0;
  let pitch = change.pitch ?? 0;
  for (const note of notes) {
    startTick = clampNumber(startTick, -note.startTick, Math.max(0, lastTick - note.startTick));
    pitch = clampNumber(pitch, -note.pitch, HIGHEST_PITCH - note.pitch);
  }
  return { ...change, startTick, pitch };
}

/** A note gets no shorter than one `snapTicks`, unless it already is. */
export function applyNoteChange<Changed extends NoteValues>(
  note: Changed,
  change: NoteChange,
  snapTicks: number,
): Changed {
  'worklet';
  const shortestTicks = Math.min(note.lengthTicks, Math.max(snapTicks, SHORTEST_NOTE_TICKS));
  return {
    ...note,
    startTick: note.startTick + (change.startTick ?? 0),
    lengthTicks: Math.max(shortestTicks, note.lengthTicks + (change.lengthTicks ?? 0)),
    pitch: note.pitch + (change.pitch ?? 0),
    velocity: clampNumber(note.velocity + (change.velocity ?? 0), 1, MAXIMUM_VELOCITY),
  };
}
