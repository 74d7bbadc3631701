import { createTestProject } from '../../../test/support/projectFixtures';
import { listTrackNotes } from '../../sequencer/trackNotes';
import { updateStep } from '../edits/steps';
import { removeTrackNotes, updateTrackNotes } from '../edits/trackNotes';

function createTrackWithStep(changes = {}) {
  const project = createTestProject();
  const [pattern] = project.patterns;
  const [track] = pattern.tracks;
  updateStep(project, 1, track.id, 4, { on: true, ...changes });
  const notes = listTrackNotes(pattern, track);
  return { project, track, notes, editedTrack: { slot: 1, trackId: track.id, notes } };
}

test('a step is listed where it sounds', () => {
  expect(createTrackWithStep({ nudge: 0.25, repeat: 2, pitch: 3 }).notes).toMatchObject([
    { startTick: 1020, pitch: 63 },
    { startTick: 1140, pitch: 63 },
  ]);
});

test('a transposed step stays a step', () => {
  const { project, track, notes, editedTrack } = createTrackWithStep();
  updateTrackNotes(project, editedTrack, [{ ...notes[0], pitch: 65 }]);
  expect(track).toMatchObject({ steps: [{ on: true, pitch: 5 }], notes: [] });
});

test('a step that moves in time becomes a note', () => {
  const { project, track, notes, editedTrack } = createTrackWithStep();
  const ids = updateTrackNotes(project, editedTrack, [{ ...notes[0], startTick: 1000 }]);
  expect(track).toMatchObject({ steps: [{ on: false }], notes: [{ id: ids[0], startTick: 1000 }] });
});

test('deleting one hit of a repeating step keeps the others', () => {
  const { project, track, notes, editedTrack } = createTrackWithStep({ repeat: 3 });
  removeTrackNotes(project, editedTrack, [notes[1]]);
  expect(listTrackNotes(project.patterns[0], track).map((note) => note.startTick)).toEqual([960, 1120]);
});
