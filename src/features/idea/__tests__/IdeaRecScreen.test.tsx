import { screen } from '@testing-library/react-native';
import { createTestStudio, type TestRuntime } from '../../../../test/support/createTestRuntime';
import { addTestInstrument, createTestSample, enableSteps } from '../../../../test/support/projectFixtures';
import { performAction, press, renderApp } from '../../../../test/support/renderApp';
import { createMelodyIdea } from '../../../idea/idea';
import { getPattern } from '../../../project/lookups';
import type { Project } from '../../../project/schema';

const LEAD_NOTE = { startTick: 0, lengthTicks: 240, pitch: 72, velocity: 90 };

async function openIdea(onsets: number[], prepareProject: (project: Project) => void = () => undefined) {
  const runtime = await createTestStudio({ engine: 'silent' });
  runtime.session.applyEdit(prepareProject);
  const notes = onsets.map((onsetSeconds, index) => ({
    onsetSeconds,
    offsetSeconds: onsetSeconds + 0.4,
    midiPitch: 60 + 2 * index,
    velocity: 90,
  }));
  const idea = createMelodyIdea(
    { sample: createTestSample('Idea', 48000 * 20) },
    { notes, contour: [], tuningSemitones: 0 },
  );
  runtime.ideaRecorder.store.setState({ phase: 'ready', idea });
  await renderApp(runtime);
  await press('Beat');
  await press('Idea Rec');
  return runtime;
}

const addLead = (project: Project) => void addTestInstrument(project, 'Lead', [LEAD_NOTE]);
const listPitches = (runtime: TestRuntime, slot: number) =>
  getPattern(runtime.session.getProject(), slot).tracks.flatMap((track) =>
    track.notes.map((note) => note.pitch),
  );

test('an idea without events says so and offers no Accept', async () => {
  await openIdea([]);
  expect(screen.getByText('Nothing detected, try again')).toBeTruthy();
  expect(screen.queryByLabelText('Accept')).toBeNull();
});

test('a fixed note is accepted as it was fixed', async () => {
  const runtime = await openIdea([0, 0.5]);
  await performAction('Detected events', 'increment');
  await press('Move down');
  await press('Accept');
  expect(listPitches(runtime, 1)).toEqual([59, 62]);
});

test('one undo removes an idea that fills two patterns, with its instrument', async () => {
  const runtime = await openIdea([0, 9]);
  await press('Accept');
  expect([listPitches(runtime, 1), listPitches(runtime, 2)]).toEqual([[60], [62]]);
  await press('Undo');
  expect(runtime.session.getProject().instruments).toEqual([]);
});

test('an idea goes to the next empty pattern when its track has notes', async () => {
  const runtime = await openIdea([0], addLead);
  await press('Accept');
  expect([listPitches(runtime, 1), listPitches(runtime, 2)]).toEqual([[72], [60]]);
});

test('notes are replaced only after a question', async () => {
  const runtime = await openIdea([0], addLead);
  await press('Replace in 1');
  await press('Accept');
  expect(listPitches(runtime, 1)).toEqual([72]);
  await press('Replace');
  expect(listPitches(runtime, 1)).toEqual([60]);
});

test('too few empty patterns are reported before anything is written', async () => {
  const runtime = await openIdea([0, 9], (project) =>
    project.patterns.forEach(({ slot }) => enableSteps(project, 0, [0], slot)),
  );
  await press('Accept');
  expect(screen.getByText(/needs 2 patterns and there is room in 1/)).toBeTruthy();
  expect(listPitches(runtime, 1)).toEqual([]);
});

test('leaving the screen ends the audition', async () => {
  const runtime = await openIdea([0]);
  await press('Play');
  await press('Back');
  expect(runtime.playback.store.getState().phase).toBe('stopped');
  expect(runtime.session.audibleProject.getState().project).toBe(runtime.session.getProject());
});
