import { createTestStudio } from '../../../test/support/createTestRuntime';
import { setTempo } from '../../project/edits/settings';
import { removeTrack } from '../../project/edits/tracks';

async function createStudio() {
  const runtime = await createTestStudio({ engine: 'silent' });
  const { session } = runtime;
  return {
    ...runtime,
    applyTempo: (tempoBpm: number, mergeKey?: string) =>
      session.applyEdit((project) => setTempo(project, tempoBpm), mergeKey),
    getTempos: () => ({
      stored: session.getProject().tempo,
      audible: session.audibleProject.getState().project?.tempo,
    }),
  };
}

test('undo goes back at least 50 steps', async () => {
  const { session, applyTempo } = await createStudio();
  for (let step = 1; step <= 50; step += 1) applyTempo(120 + step);
  for (let step = 1; step <= 50; step += 1) session.undo();
  expect(session.getProject().tempo).toBe(120);
});

test('redo repeats what undo took back', async () => {
  const { session, applyTempo, getTempos } = await createStudio();
  applyTempo(90);
  session.undo();
  session.redo();
  expect(getTempos()).toEqual({ stored: 90, audible: 90 });
});

test('a new edit ends redo', async () => {
  const { session, applyTempo } = await createStudio();
  applyTempo(90);
  session.undo();
  applyTempo(100);
  expect(session.store.getState().canRedo).toBe(false);
});

test('edits with one merge key are one undo step', async () => {
  const { session, applyTempo } = await createStudio();
  applyTempo(90);
  applyTempo(91, 'pass');
  applyTempo(92, 'pass');
  session.undo();
  expect(session.getProject().tempo).toBe(90);
});

test('an edit that changes nothing adds no undo step', async () => {
  const { session, applyTempo } = await createStudio();
  applyTempo(120);
  expect(session.store.getState().canUndo).toBe(false);
});

test('a refused edit shows its message and changes nothing', async () => {
  const { session, listMessageTexts } = await createStudio();
  const before = session.getProject();
  session.applyEdit((project) => {
    project.name = 'Changed';
    setTempo(project, 0);
  });
  expect(session.getProject()).toBe(before);
  expect(listMessageTexts()).toEqual(['Choose a tempo from 40 to 300 BPM.']);
});

test('a preview is audible and leaves the document alone', async () => {
  const { session, getTempos } = await createStudio();
  session.previewEdit((project) => setTempo(project, 90));
  expect(getTempos()).toEqual({ stored: 120, audible: 90 });
});

test('clearing a preview makes the document audible again', async () => {
  const { session, getTempos } = await createStudio();
  session.previewEdit((project) => setTempo(project, 90));
  session.clearPreview();
  expect(getTempos()).toEqual({ stored: 120, audible: 120 });
});

test('the selection leaves a track that is removed', async () => {
  const { session } = await createStudio();
  const [first, second] = session.getProject().patterns[0]!.tracks;
  session.applyEdit((project) => removeTrack(project, 1, first!.id));
  expect(session.selection.getState().trackId).toBe(second!.id);
});

test('the same sound stays selected in another pattern', async () => {
  const { session } = await createStudio();
  const { patterns } = session.getProject();
  session.select({ trackId: patterns[0]!.tracks[2]!.id });
  session.select({ patternSlot: 2 });
  expect(session.selection.getState().trackId).toBe(patterns[1]!.tracks[2]!.id);
});
