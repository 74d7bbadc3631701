// Edits of a track's notes.
import { readPlainItems } from '../../core/drafts';
import { createId } from '../../core/ids';
import { clampNumber } from '../../core/numbers';
import { HIGHEST_PITCH } from '../../core/pitches';
import { MAXIMUM_VELOCITY } from '../limits';
import { getTrack } from '../lookups';
import type { Note, Project } from '../schema';

export type NoteValues = Omit<Note, 'id'>;

const getStartKey = ({ pitch, startTick }: NoteValues): string => `${pitch} ${startTick}`;

/** Rounds and clamps the values to what a project can hold. */
export function createNote(values: NoteValues, id = createId()): Note {
  return {
    id,
    startTick: Math.max(0, Math.round(values.startTick)),
    lengthTicks: Math.max(1, Math.round(values.lengthTicks)),
    pitch: clampNumber(Math.round(values.pitch), 0, HIGHEST_PITCH),
    velocity: clampNumber(Math.round(values.velocity), 1, MAXIMUM_VELOCITY),
  };
}

/** Each of `notes` replaces the note with its id, and any note with its pitch and start. */
export function putNotes(project: Project, slot: number, trackId: string, notes: readonly Note[]): void {
  if (notes.length === 0) return;
  const track = getTrack(project, slot, trackId);
  const ids = new Set(notes.map(({ id }) => id));
  const notesByStart = new Map(notes.map((note) => [getStartKey(note), note]));
  const keptNotes = readPlainItems(track.notes).filter(
    (note) => !ids.has(note.id) && !notesByStart.has(getStartKey(note)),
  );
  track.notes = [...keptNotes, ...notesByStart.values()];
}

export function removeNotes(
  project: Project,
  slot: number,
  trackId: string,
  noteIds: readonly string[],
): void {
  const track = getTrack(project, slot, trackId);
  const ids = new Set(noteIds);
  if (ids.size > 0) track.notes = readPlainItems(track.notes).filter((note) => !ids.has(note.id));
}
