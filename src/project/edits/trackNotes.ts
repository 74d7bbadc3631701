// The Piano Roll's edits, which act on a track's steps and notes alike.
import { ROOT_PITCH } from '../../sequencer/trackEvents';
import type { TrackNote } from '../../sequencer/trackNotes';
import { stepSchema, type Project } from '../schema';
import { createNote, putNotes, removeNotes } from './notes';
import { updateStep } from './steps';

/** `notes` is the track's listTrackNotes before the edit. */
export type EditedTrack = Readonly<{ slot: number; trackId: string; notes: readonly TrackNote[] }>;

/** Turns off the steps of `leavingNotes`. The other hits of a repeating step stay, as notes. */
function detachSteps(
  project: Project,
  { slot, trackId, notes }: EditedTrack,
  leavingNotes: readonly TrackNote[],
): void {
  const stepIndexes = new Set(leavingNotes.flatMap((note) => note.stepIndex ?? []));
  const leavingIds = new Set(leavingNotes.map(({ id }) => id));
  const otherHits = notes.filter(
    ({ id, stepIndex = -1 }) => stepIndexes.has(stepIndex) && !leavingIds.has(id),
  );
  for (const index of stepIndexes) updateStep(project, slot, trackId, index, { on: false });
  putNotes(
    project,
    slot,
    trackId,
    otherHits.map((hit) => createNote(hit)),
  );
}

function canStayStep({ notes }: EditedTrack, changed: TrackNote): boolean {
  const hits = notes.filter((note) => note.stepIndex === changed.stepIndex);
  return (
    hits.length === 1 &&
    hits[0]?.startTick === changed.startTick &&
    stepSchema.shape.pitch.safeParse(changed.pitch - ROOT_PITCH).success
  );
}

/** Stores changed copies of `track.notes` and returns their ids. A step that moves in time becomes a note. */
export function updateTrackNotes(
  project: Project,
  track: EditedTrack,
  changedNotes: readonly TrackNote[],
): string[] {
  const { slot, trackId } = track;
  const stepIds: string[] = [];
  const leavingNotes: TrackNote[] = [];
  for (const note of changedNotes) {
    if (note.stepIndex !== undefined && canStayStep(track, note)) {
      const { pitch, velocity, lengthTicks } = createNote(note);
      updateStep(project, slot, trackId, note.stepIndex, {
        pitch: pitch - ROOT_PITCH,
        velocity,
        lengthTicks,
      });
      stepIds.push(note.id);
    } else leavingNotes.push(note);
  }
  detachSteps(project, track, leavingNotes);
  const notes = leavingNotes.map((note) =>
    createNote(note, note.stepIndex === undefined ? note.id : undefined),
  );
  putNotes(project, slot, trackId, notes);
  return [...stepIds, ...notes.map(({ id }) => id)];
}

export function removeTrackNotes(
  project: Project,
  track: EditedTrack,
  removedNotes: readonly TrackNote[],
): void {
  detachSteps(project, track, removedNotes);
  removeNotes(
    project,
    track.slot,
    track.trackId,
    removedNotes.flatMap((note) => (note.stepIndex === undefined ? note.id : [])),
  );
}
