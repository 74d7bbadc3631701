import { readWholeFile } from '../../../dev/storage/wholeFiles';
import { createTestStudio, type TestRuntime } from '../../../test/support/createTestRuntime';
import {
  createSine,
  decodeEngineWav,
  findOnsets,
  joinSamples,
  measureCents,
  measureFrequencyHz,
  measurePeak,
} from '../../../test/support/signals';
import { connectInput, runAudio } from '../../../test/support/simulatedInput';
import { findById } from '../../core/arrays';
import { TICKS_PER_STEP } from '../../core/ticks';
import { clearPad } from '../../project/edits/pads';
import { getPad } from '../../project/lookups';
import type { Sample } from '../../project/schema';
import { getTakeSample, setTakeOffset, switchClipTake } from '../../recording/takeEdits';
import { listTrackEvents } from '../../sequencer/trackEvents';

const PITCH = { key: 'A', scale: 'naturalMinor', strength: 1, retuneMs: 0 } as const;
const LATE_TONE = joinSamples(new Float32Array(24000), createSine(430, 1.5));

const readSample = (runtime: TestRuntime, sample: Sample) =>
  decodeEngineWav(readWholeFile(runtime.fileStore, sample.filePath)).left;
const getSelectedPad = (runtime: TestRuntime) =>
  getPad(runtime.session.getProject(), runtime.session.selection.getState().padId!);

/** Records a flat A that starts half a second into bar 2, and returns the take. */
async function recordTake(runtime: TestRuntime) {
  runtime.settings.update({ countInBars: 0 });
  runtime.playback.setMode('song');
  runtime.playback.seek(3840);
  connectInput(runtime, [LATE_TONE]);
  const recording = runtime.recorder.recordTakes();
  await runAudio(runtime, 1.5);
  runtime.recorder.stopRecording();
  await Promise.all([recording, runAudio(runtime, 0.1)]);
  return runtime.session.getProject().takes.at(-1)!;
}

describe('a take', () => {
  test('sent to a new channel sounds, corrected, where it was recorded', async () => {
    const runtime = await createTestStudio();
    await runtime.recorder.sendTake((await recordTake(runtime)).id, { kind: 'channel', pitch: PITCH });
    runtime.playback.seek(0);
    runtime.playback.play();
    const output = await runAudio(runtime, 3.3);
    expect(findOnsets(output)[0]! / 48000).toBeCloseTo(2.52, 1);
    expect(measureCents(measureFrequencyHz(output.subarray(130000, 155000)), 440)).toBeLessThan(5);
  });

  test('sent to a second new channel gives it another name', async () => {
    const runtime = await createTestStudio();
    const take = await recordTake(runtime);
    await runtime.recorder.sendTake(take.id, { kind: 'channel' });
    await runtime.recorder.sendTake(take.id, { kind: 'channel' });
    expect(runtime.session.getProject().channels).toMatchObject([{ name: 'Vocal' }, { name: 'Vocal 2' }]);
  });

  test('sent to a track chokes no other pad', async () => {
    const runtime = await createTestStudio();
    const take = await recordTake(runtime);
    runtime.session.applyEdit((project) => {
      clearPad(project, project.kits[0].pads[15].id);
      project.kits[0].pads[0].chokeGroup = 16;
    });
    await runtime.recorder.sendTake(take.id, { kind: 'track' });
    const { pads } = runtime.session.getProject().kits[0];
    expect(pads.filter(({ chokeGroup }) => chokeGroup === pads[15].chokeGroup)).toEqual([pads[15]]);
  });

  test('sent to a pad starts at its sound, in a new kit when every pad is full', async () => {
    const runtime = await createTestStudio();
    const take = await recordTake(runtime);
    await runtime.recorder.sendTake(take.id, { kind: 'pad', pitch: PITCH });
    const pad = getSelectedPad(runtime);
    expect(runtime.session.getProject().kits).toHaveLength(2);
    expect(pad.effects).toMatchObject([{ type: 'pitchCorrect' }]);
    expect((pad.start * getTakeSample(runtime.session.getProject(), take).durationMs) / 1000).toBeCloseTo(
      0.5,
      1,
    );
  });

  test('sent to a track is triggered by a step of the pattern', async () => {
    const runtime = await createTestStudio();
    await runtime.recorder.sendTake((await recordTake(runtime)).id, { kind: 'track' });
    expect(runtime.session.getProject().patterns[0]!.tracks.at(-1)).toMatchObject({
      sourceId: getSelectedPad(runtime).id,
      steps: [{ index: 0, on: true }],
    });
  });

  test.each([
    ['on a step that swing delays', { startTick: TICKS_PER_STEP, offsetMs: 0 }, TICKS_PER_STEP],
    ['with a negative offset', { startTick: 0, offsetMs: -250 }, 2 * TICKS_PER_STEP],
  ])('sent to a track keeps its timing %s', async (_, timing, expectedTick) => {
    const runtime = await createTestStudio();
    const take = await recordTake(runtime);
    runtime.session.applyEdit((project) => void Object.assign(project.takes[0]!, timing));
    await runtime.recorder.sendTake(take.id, { kind: 'track' });
    const track = runtime.session.getProject().patterns[0]!.tracks.at(-1)!;
    expect(listTrackEvents(track, 16, 0.5)).toMatchObject([{ tick: expectedTick }]);
  });

  test('sent to the Library is a corrected copy, and the take stays dry', async () => {
    const runtime = await createTestStudio();
    const take = await recordTake(runtime);
    await runtime.recorder.sendTake(take.id, { kind: 'library', pitch: PITCH });
    const measureHz = (sample: Sample) =>
      Math.round(measureFrequencyHz(readSample(runtime, sample).subarray(36000, 66000)));
    expect(
      [runtime.library.getLibrary().samples[0]!, getTakeSample(runtime.session.getProject(), take)].map(
        measureHz,
      ),
    ).toEqual([440, 430]);
  });

  test('is auditioned in place without changing the project', async () => {
    const runtime = await createTestStudio();
    const take = await recordTake(runtime);
    const project = runtime.session.getProject();
    runtime.recorder.auditionTake(take.id, { kind: 'channel' });
    expect(measurePeak(await runAudio(runtime, 2))).toBeGreaterThan(0.2);
    expect([runtime.session.getProject(), runtime.session.audibleProject.getState().project]).toEqual([
      project,
      project,
    ]);
  });

  test('is still auditioned after its offset is corrected', async () => {
    const runtime = await createTestStudio();
    const take = await recordTake(runtime);
    runtime.recorder.auditionTake(take.id, { kind: 'channel' });
    runtime.session.applyEdit((project) => setTakeOffset(project, take.id, take.offsetMs + 30));
    expect(measurePeak(await runAudio(runtime, 2))).toBeGreaterThan(0.2);
  });

  test('ends its audition when it is deleted', async () => {
    const runtime = await createTestStudio();
    const take = await recordTake(runtime);
    runtime.recorder.auditionTake(take.id, { kind: 'channel' });
    await runtime.recentlyDeleted.deleteTake(take.id);
    expect(runtime.playback.store.getState().phase).toBe('stopped');
  });

  test('that is restored returns to its position among the takes', async () => {
    const runtime = await createTestStudio();
    const takeIds = [(await recordTake(runtime)).id, (await recordTake(runtime)).id];
    await runtime.recentlyDeleted.restoreItem(await runtime.recentlyDeleted.deleteTake(takeIds[0]!));
    expect(runtime.session.getProject().takes.map(({ id }) => id)).toEqual(takeIds);
  });

  test('that is restored is not removed by undo', async () => {
    const runtime = await createTestStudio();
    const take = await recordTake(runtime);
    await runtime.recentlyDeleted.restoreItem(await runtime.recentlyDeleted.deleteTake(take.id));
    runtime.session.undo();
    expect(runtime.session.getProject().takes).toHaveLength(1);
  });

  test('whose offset is corrected moves the audio of its clip', async () => {
    const runtime = await createTestStudio();
    const take = await recordTake(runtime);
    await runtime.recorder.sendTake(take.id, { kind: 'channel' });
    runtime.session.applyEdit((project) => setTakeOffset(project, take.id, take.offsetMs + 30));
    expect(runtime.session.getProject().clips[0]!.offsetMs).toBeCloseTo(take.offsetMs + 30);
  });

  test('can replace another in the second half of a split clip', async () => {
    const runtime = await createTestStudio();
    const [first, second] = [await recordTake(runtime), await recordTake(runtime)];
    await runtime.recorder.sendTake(first.id, { kind: 'channel' });
    runtime.session.applyEdit((project) => {
      Object.assign(project.clips[0]!, { startBar: 1.5, lengthBars: 0.2, offsetMs: first.offsetMs + 1000 });
      switchClipTake(project, project.clips[0]!.id, second.id);
    });
    expect(second.recordingSessionId).toBe(first.recordingSessionId);
    expect(runtime.session.getProject().clips[0]).toMatchObject({
      refId: second.sampleId,
      offsetMs: expect.closeTo(second.offsetMs + 1000),
    });
  });
});

describe('recording into a pad', () => {
  async function recordToPad(
    runtime: TestRuntime,
    kind: 'input' | 'resample',
    padId?: string,
    whileRecording?: () => void,
  ) {
    const recording = runtime.padRecorder.recordToPad(kind, padId);
    await runAudio(runtime, 0.3);
    whileRecording?.();
    await runAudio(runtime, 0.7);
    runtime.padRecorder.stopRecording();
    await Promise.all([recording, runAudio(runtime, 0.1)]);
  }

  function readSelectedPad(runtime: TestRuntime) {
    const pad = getSelectedPad(runtime);
    const samples = readSample(runtime, findById(runtime.session.getProject().samples, pad.sampleId)!);
    return samples.subarray(Math.round(pad.start * samples.length));
  }

  test('trims the leading silence', async () => {
    const runtime = await createTestStudio();
    connectInput(runtime, [LATE_TONE]);
    await recordToPad(runtime, 'input', runtime.session.getProject().kits[0]!.pads[5]!.id);
    expect(findOnsets(readSelectedPad(runtime))[0]).toBeLessThan(240);
  });

  test('a resample holds the performance and not the metronome', async () => {
    const runtime = await createTestStudio();
    const hat = runtime.session.getProject().kits[0]!.pads[3]!;
    runtime.playback.setMetronome(true);
    runtime.playback.play();
    await recordToPad(runtime, 'resample', undefined, () =>
      runtime.ports.audioEngine.triggerPad(hat.id, 127),
    );
    expect(findOnsets(readSelectedPad(runtime), 0.02, 2400)).toHaveLength(1);
  });

  test('a resample of silence changes nothing', async () => {
    const runtime = await createTestStudio();
    const project = runtime.session.getProject();
    await recordToPad(runtime, 'resample');
    expect(runtime.session.getProject()).toBe(project);
  });

  test('goes to the Library when the project has been closed', async () => {
    const runtime = await createTestStudio();
    connectInput(runtime, [createSine(440, 1)]);
    await recordToPad(runtime, 'input', undefined, () => runtime.session.setProject(undefined));
    expect(runtime.library.getLibrary().samples).toMatchObject([{ name: 'Recording' }]);
  });
});
