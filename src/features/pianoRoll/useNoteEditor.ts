// The selection and the edits of the Piano Roll. Notes are addressed by their index in `shownNotes`.
import { useMemo, useRef, useState } from 'react';
import { UserError } from '../../core/errors';
import { TICKS_PER_STEP } from '../../core/ticks';
import { DEFAULT_VELOCITY } from '../../project/defaults';
import { createNote, putNotes, type NoteValues } from '../../project/edits/notes';
import { removeTrackNotes, updateTrackNotes } from '../../project/edits/trackNotes';
import { getPatternTicks } from '../../project/lookups';
import type { Pattern, Project, Track } from '../../project/schema';
import { useRuntime } from '../../runtime/RuntimeContext';
import { ROOT_PITCH } from '../../sequencer/trackEvents';
import { listTrackNotes, type TrackNote } from '../../sequencer/trackNotes';
import { useAudition } from '../studio/useAudition';
import { applyNoteChange, limitMove, snapTick, type NoteChange } from './noteChanges';
import type { ShownNote } from './rollGeometry';

export type NoteEditor = Readonly<{
  notes: readonly TrackNote[];
  /** A new array after every edit and every change of selection. */
  shownNotes: readonly ShownNote[];
  selectedNotes: readonly ShownNote[];
  snapTicks: number;
  /** One move of a button or screen-reader action: the snap, or a step with snap off. */
  nudgeTicks: number;
  auditionPitch(pitch: number): void;
  selectNotes(indexes: readonly number[]): void;
  toggleNote(index: number): void;
  addNote(tick: number, pitch: number): void;
  // Without `indexes`, these act on the selection.
  changeNotes(change: NoteChange, indexes?: readonly number[]): void;
  removeNotes(indexes?: readonly number[]): void;
  duplicateNotes(): void;
  quantizeNotes(): void;
}>;

/** The copies follow the originals, after the shortest whole number of `gridTicks` that holds them. */
function createCopies(notes: readonly NoteValues[], gridTicks: number, patternTicks: number): NoteValues[] {
  const startTick = Math.min(...notes.map((note) => note.startTick));
  const endTick = Math.max(...notes.map((note) => note.startTick + note.lengthTicks));
  const offsetTicks = Math.ceil((endTick - startTick) / gridTicks) * gridTicks;
  const copies = notes.map((note) => ({ ...note, startTick: note.startTick + offsetTicks }));
  if (copies.some((copy) => copy.startTick >= patternTicks)) {
    throw new UserError('The copy does not fit. Make the pattern longer first.');
  }
  return copies;
}

export function useNoteEditor(pattern: Pattern, track: Track, snapTicks: number): NoteEditor {
  const { session } = useRuntime();
  const { playSoundIfStopped } = useAudition();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  /** A drawn note takes the length and velocity of the one that was touched last. */
  const template = useRef<Pick<NoteValues, 'lengthTicks' | 'velocity'>>(undefined);
  const notes = useMemo(() => listTrackNotes(pattern, track), [pattern, track]);
  const shownNotes = useMemo(
    () =>
      notes.map(({ id, startTick, lengthTicks, pitch, velocity }, index) => ({
        index,
        startTick,
        lengthTicks,
        pitch,
        velocity,
        isSelected: selectedIds.has(id),
      })),
    [notes, selectedIds],
  );
  const selectedNotes = shownNotes.filter((note) => note.isSelected);
  const selectedIndexes = selectedNotes.map(({ index }) => index);
  const editedTrack = { slot: pattern.slot, trackId: track.id, notes };
  const patternTicks = getPatternTicks(pattern);
  const nudgeTicks = snapTicks > 1 ? snapTicks : TICKS_PER_STEP;
  const listNotes = (indexes: readonly number[]): TrackNote[] =>
    indexes.flatMap((index) => notes[index] ?? []);

  function auditionPitch(pitch: number, velocity = DEFAULT_VELOCITY): void {
    playSoundIfStopped(track.sourceId, { pitch: pitch - ROOT_PITCH, velocity });
  }

  /** `recipe` returns the ids to select. */
  function editAndSelect(recipe: (project: Project) => readonly string[]): void {
    const result = session.applyEdit(recipe);
    setSelectedIds(new Set(result.isApplied ? result.value : selectedIds));
  }

  function insertNotes(project: Project, values: readonly NoteValues[]): string[] {
    const added = values.map((note) => createNote(note));
    putNotes(project, pattern.slot, track.id, added);
    return added.map(({ id }) => id);
  }

  function replaceNotes(previous: readonly TrackNote[], change: (note: TrackNote) => TrackNote): void {
    const changed = previous.map(change);
    template.current = changed.at(-1);
    // An edit that changes nothing would still be an undo step.
    if (JSON.stringify(changed) === JSON.stringify(previous))
      setSelectedIds(new Set(previous.map(({ id }) => id)));
    else editAndSelect((project) => updateTrackNotes(project, editedTrack, changed));
  }

  function selectNotes(indexes: readonly number[]): void {
    const selected = listNotes(indexes);
    const [note] = selected;
    setSelectedIds(new Set(selected.map(({ id }) => id)));
    if (!note || selected.length > 1) return;
    template.current = note;
    auditionPitch(note.pitch, note.velocity);
  }

  return {
    notes,
    shownNotes,
    selectedNotes,
    snapTicks,
    nudgeTicks,
    auditionPitch,
    selectNotes,
    toggleNote: (index) =>
      selectNotes(
        selectedIndexes.includes(index)
          ? selectedIndexes.filter((other) => other !== index)
          : [...selectedIndexes, index],
      ),
    addNote(tick, pitch) {
      const { lengthTicks = nudgeTicks, velocity = DEFAULT_VELOCITY } = template.current ?? {};
      const startTick = Math.floor(Math.min(tick, patternTicks - 1) / snapTicks) * snapTicks;
      auditionPitch(pitch, velocity);
      editAndSelect((project) => insertNotes(project, [{ startTick, lengthTicks, pitch, velocity }]));
    },
    changeNotes(change, indexes = selectedIndexes) {
      const limitedChange = limitMove(listNotes(indexes), change, patternTicks - snapTicks);
      replaceNotes(listNotes(indexes), (note) => applyNoteChange(note, limitedChange, snapTicks));
    },
    removeNotes(indexes = selectedIndexes) {
      session.applyEdit((project) => removeTrackNotes(project, editedTrack, listNotes(indexes)));
    },
    duplicateNotes: () =>
      editAndSelect((project) => insertNotes(project, createCopies(selectedNotes, nudgeTicks, patternTicks))),
    quantizeNotes: () =>
      replaceNotes(listNotes(selectedIndexes), (note) => {
        const startTick = snapTick(note.startTick, nudgeTicks);
        return { ...note, startTick: startTick < patternTicks ? startTick : 0 };
      }),
  };
}
