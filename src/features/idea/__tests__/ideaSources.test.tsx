import { act, fireEvent, screen } from '@testing-library/react-native';
import { synthesizeBeatbox, synthesizeSinging } from '../../../../dev/browser/microphoneFiles';
import { encodeWav } from '../../../../dev/storage/wavBytes';
import { importTestFile } from '../../../../test/support/audioFixtures';
import { createTestStudio } from '../../../../test/support/createTestRuntime';
import { advanceTime, playAudio, press, renderApp } from '../../../../test/support/renderApp';
import { joinSamples } from '../../../../test/support/signals';
import { connectInput } from '../../../../test/support/simulatedInput';
import { getPattern } from '../../../project/lookups';
import { addTake } from '../../../recording/takeEdits';

const SAMPLE_RATE = 48000;
const PITCHES = [57, 60, 64];

const createSilence = (seconds) => new Float32Array(seconds * SAMPLE_RATE);
const getIdea = (runtime) => runtime.ideaRecorder.store.getState().idea;
const listRows = (runtime) => getIdea(runtime).events.map(({ row }) => row);

/** The Library holds `samples` as "Voice". */
async function openIdeaRec(samples = synthesizeSinging(PITCHES)) {
  const runtime = await createTestStudio();
  const sample = await importTestFile(runtime, 'Voice.wav', encodeWav([samples], SAMPLE_RATE));
  await renderApp(runtime);
  await press('Beat');
  await press('Idea Rec');
  return { runtime, sample };
}

async function pickVoice() {
  await press(/^Or use/);
  fireEvent.changeText(screen.getByLabelText('Search'), 'Voice');
  await advanceTime();
  await press('Voice');
  await press('Use this sample');
}

async function teachSound(runtime, name, samples) {
  connectInput(runtime, [samples]);
  await press(`Record ${name}`);
  await playAudio(runtime, 0.7);
  await press('Stop');
  await playAudio(runtime, 0.1);
}

test('a Library recording becomes notes', async () => {
  const { runtime } = await openIdeaRec();
  await pickVoice();
  expect(listRows(runtime)).toEqual(PITCHES);
});

test('a take of the project becomes notes', async () => {
  const { runtime, sample } = await openIdeaRec();
  const take = { id: 'take', recordingSessionId: 'session', startTick: 0, offsetMs: 0 };
  act(() => void runtime.session.applyEdit((project) => void addTake(project, take, sample)));
  await press(/A take/);
  await press(/^(Voice|Take 1)/);
  expect(listRows(runtime)).toEqual(PITCHES);
});

test('a recording over 60 s has the notes of its first 60 s written to consecutive patterns', async () => {
  const phrase = joinSamples(synthesizeSinging([60], 0.5), createSilence(3.5));
  const { runtime } = await openIdeaRec(joinSamples(...Array(16).fill(phrase)));
  await pickVoice();
  await advanceTime(5000);
  await press('Accept');
  const countNotes = (slot) =>
    getPattern(runtime.session.getProject(), slot).tracks.flatMap(({ notes }) => notes).length;
  expect([1, 2, 3, 4, 5, 6, 7, 8, 9].map(countNotes)).toEqual([2, 2, 2, 2, 2, 2, 2, 1, 0]);
});

test('with Both, the voice sounds within 5 ms of its notes', async () => {
  // A one-frame click marks a known position of the voice in the output.
  const samples = joinSamples(createSilence(0.25), synthesizeSinging([60], 0.5), createSilence(0.5));
  const markerFrame = SAMPLE_RATE;
  samples[markerFrame] = 0.9;
  const { runtime } = await openIdeaRec(samples);
  await pickVoice();
  await press('Both');
  await press('Play');
  const output = await playAudio(runtime, 1);
  const steps = output.map((sample, frame) => Math.abs(sample - (output[frame - 1] ?? 0)));
  const heardMarkerFrame = steps.indexOf(steps.reduce((first, second) => Math.max(first, second)));
  const firstNoteFrame = output.findIndex((sample) => sample !== 0);
  const expectedFrames = markerFrame - getIdea(runtime).events[0].onsetSeconds * SAMPLE_RATE;
  expect(Math.abs(heardMarkerFrame - firstNoteFrame - expectedFrames)).toBeLessThan(0.005 * SAMPLE_RATE);
});

describe('teaching', () => {
  async function openTeaching() {
    const { runtime } = await openIdeaRec(synthesizeBeatbox('kshksh'));
    await press('Beatbox to drums');
    await pickVoice();
    await press('Your sounds, Teach it');
    return runtime;
  }

  test('relabels the idea with the taught sounds', async () => {
    const runtime = await openTeaching();
    await teachSound(runtime, 'kick', synthesizeBeatbox('s'));
    await teachSound(runtime, 'snare', synthesizeBeatbox('k'));
    await teachSound(runtime, 'hi-hat', synthesizeBeatbox('h'));
    await press('Done');
    expect(listRows(runtime)).toEqual([1, 0, 2, 1, 0, 2]);
  });

  test('asks again for a sound that it did not hear', async () => {
    const runtime = await openTeaching();
    await teachSound(runtime, 'kick', createSilence(1));
    expect(screen.getByText('Nothing detected, try again')).toBeTruthy();
    expect(screen.getByLabelText('Record kick')).toBeTruthy();
  });
});
