import { synthesizeSinging } from '../../../../dev/browser/microphoneFiles';
import { listFilePaths } from '../../../../dev/storage/wholeFiles';
import { createTestStudio, type TestRuntime } from '../../../../test/support/createTestRuntime';
import { createTestSample } from '../../../../test/support/projectFixtures';
import { connectInput, connectLoopback, runAudio } from '../../../../test/support/simulatedInput';
import { createRandomSource } from '../../../core/random';
import { getFirstPreset } from '../../../instruments/presets/presetCatalog';
import { removeEvent } from '../../../idea/idea';
import { getIdeaTiming, quantizeIdea } from '../../../idea/quantizeIdea';
import { writeAudition } from '../../../idea/writeIdea';
import { RESERVE_BYTES } from '../../../storage/freeSpace';

const PITCHES = [57, 60, 62, 64, 67];

const getState = (runtime: TestRuntime) => runtime.ideaRecorder.store.getState();
const listIdeaFiles = (runtime: TestRuntime) =>
  listFilePaths(runtime.fileStore).filter((path) => path.includes('idea-'));

async function recordSeconds(runtime: TestRuntime, seconds: number, hasMetronome = false) {
  const recording = runtime.ideaRecorder.recordIdea(hasMetronome);
  await runAudio(runtime, seconds);
  runtime.ideaRecorder.stopRecording();
  await runAudio(runtime, 0.2);
  await recording;
}

async function createHummedStudio() {
  const runtime = await createTestStudio();
  connectInput(runtime, [synthesizeSinging(PITCHES)]);
  await recordSeconds(runtime, 2.2);
  return runtime;
}

test('a hummed melody becomes its notes and leaves the project alone', async () => {
  const runtime = await createHummedStudio();
  expect(getState(runtime).idea?.events.map((event) => event.row)).toEqual(PITCHES);
  expect(runtime.session.store.getState().canUndo).toBe(false);
});

describe.each(['melody', 'drums'] as const)('in %s mode', (mode) => {
  test.each([
    ['silence', 0],
    ['steady noise', 0.1],
  ])('%s gives no events', async (_, level) => {
    const runtime = await createTestStudio();
    const random = createRandomSource(1);
    connectInput(runtime, [new Float32Array(96000).map(() => level * (random() - 0.5))]);
    await runtime.ideaRecorder.setMode(mode);
    await recordSeconds(runtime, 1.5);
    expect(getState(runtime)).toMatchObject({ phase: 'ready', idea: { events: [] } });
  });
});

test('over the metronome, what sounds with the click lands on the beat despite the latency', async () => {
  const runtime = await createTestStudio();
  connectLoopback(runtime, 4800);
  await runtime.ideaRecorder.setMode('drums');
  await recordSeconds(runtime, 3.9, true);
  const idea = getState(runtime).idea!;
  const events = quantizeIdea(idea, getIdeaTiming(idea, 120, true), { gridTicks: 120 });
  expect(events.map((event) => event.startTick)).toEqual([0, 960, 1920, 2880]);
});

test('the transport and the metronome stop with the recording', async () => {
  const runtime = await createTestStudio();
  await recordSeconds(runtime, 0.5, true);
  expect(runtime.playback.store.getState().phase).toBe('stopped');
  await runAudio(runtime, 0.5);
  runtime.playback.play();
  expect((await runAudio(runtime, 0.6)).every((sample) => Math.abs(sample) < 1e-4)).toBe(true);
});

test('an audition plays a note that lies past 64 steps', async () => {
  const runtime = await createTestStudio();
  const events = [{ id: 0, startTick: 70 * 240, lengthTicks: 480, row: 60, velocity: 100 }];
  runtime.session.previewEdit((project) => {
    project.tempo = 300;
    writeAudition(project, 1, events, { kind: 'preset', preset: getFirstPreset('fm') }, 80 * 240);
  });
  runtime.playback.play();
  const output = await runAudio(runtime, 3.8);
  expect(output.findIndex((sample) => Math.abs(sample) > 0.01) / 48000).toBeCloseTo(3.5, 0);
});

test('a recording that cannot start keeps the previous idea', async () => {
  const runtime = await createHummedStudio();
  const { idea } = getState(runtime);
  runtime.ports.fileSystem.getFreeBytes = async () => RESERVE_BYTES;
  await runtime.ideaRecorder.recordIdea(false);
  expect(getState(runtime)).toMatchObject({ phase: 'ready', idea });
  expect(runtime.listMessageTexts()).toHaveLength(1);
});

test('a new recording deletes the file of the previous one', async () => {
  const runtime = await createHummedStudio();
  await recordSeconds(runtime, 0.5);
  expect(listIdeaFiles(runtime)).toHaveLength(1);
});

test('a missing file ends in the failed phase', async () => {
  const runtime = await createTestStudio();
  await runtime.ideaRecorder.openSample(createTestSample('Missing'));
  expect(getState(runtime).phase).toBe('failed');
});

describe('after a restart', () => {
  async function restartAndResume(runtime: TestRuntime) {
    await runAudio(runtime, 0.1);
    const restarted = await runtime.restart();
    await restarted.ideaRecorder.resumeDraft();
    return restarted;
  }
  const listPitches = (runtime: TestRuntime) => getState(runtime).idea?.events.map((event) => event.row);

  test('an idea that was not accepted is still there', async () => {
    expect(listPitches(await restartAndResume(await createHummedStudio()))).toEqual(PITCHES);
  });

  test('the fixes to an idea are still there', async () => {
    const runtime = await createHummedStudio();
    runtime.ideaRecorder.updateIdea(removeEvent(getState(runtime).idea!, 0));
    expect(listPitches(await restartAndResume(runtime))).toEqual(PITCHES.slice(1));
  });

  test('a recording that was still running is the idea', async () => {
    const runtime = await createTestStudio();
    connectInput(runtime, [synthesizeSinging(PITCHES)]);
    void runtime.ideaRecorder.recordIdea(false);
    await runAudio(runtime, 3.5);
    expect(listPitches(await restartAndResume(runtime))?.slice(0, 3)).toEqual(PITCHES.slice(0, 3));
  });

  test('a discarded idea leaves no recording', async () => {
    const runtime = await createHummedStudio();
    runtime.ideaRecorder.discardIdea();
    const restarted = await restartAndResume(runtime);
    expect([getState(restarted).recording, listIdeaFiles(restarted)]).toEqual([undefined, []]);
  });

  test('a damaged draft file loses the fixes and keeps the recording', async () => {
    const runtime = await createHummedStudio();
    await runtime.ports.audioEngine.writeTextFileAtomically('idea/draft.json', '{"mode":');
    expect(listPitches(await restartAndResume(runtime))).toEqual(PITCHES);
  });
});
