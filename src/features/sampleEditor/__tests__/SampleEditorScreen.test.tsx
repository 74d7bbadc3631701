import { fireEvent, screen } from '@testing-library/react-native';
import { encodeWav } from '../../../../dev/storage/wavBytes';
import { importTestFile } from '../../../../test/support/audioFixtures';
import { createTestStudio } from '../../../../test/support/createTestRuntime';
import { advanceTime, playAudio, press, renderApp } from '../../../../test/support/renderApp';
import { createSine } from '../../../../test/support/signals';
import { connectInput, runAudio } from '../../../../test/support/simulatedInput';
import { sumBy } from '../../../core/arrays';
import { getHighestPeak } from '../../../core/numbers';
import { getTakeSample } from '../../../recording/takeEdits';

async function openTakeInEditor() {
  const runtime = await createTestStudio();
  runtime.settings.update({ countInBars: 0 });
  connectInput(runtime, [createSine(440, 0.5)]);
  const recording = runtime.recorder.recordTakes();
  await runAudio(runtime, 0.5);
  runtime.recorder.stopRecording();
  await Promise.all([recording, runAudio(runtime, 0.1)]);
  await renderApp(runtime);
  await press('Beat');
  await press('Pads');
  await press('Library');
  await press('Record');
  await press(/^Take 1, /);
  await press('Options for Take 1');
  await press(/^Edit sample/);
  return runtime;
}

/** Sixteen beeps, as eighth notes at 100 BPM, from 0.3 s on, after a tone of `leadInLevel`. */
async function openBeepsInEditor(leadInLevel) {
  const runtime = await createTestStudio();
  const samples = new Float32Array(17 * 14400);
  samples.set(createSine(100, 0.3, leadInLevel));
  const beep = createSine(440, 0.3, 0.5).map((sample, frame) => sample * Math.exp(-frame / 1500));
  for (let index = 0; index < 16; index += 1) samples.set(beep, 14400 * (index + 1));
  await importTestFile(runtime, 'Beeps.wav', encodeWav([samples], 48000));
  await renderApp(runtime);
  for (const label of ['Beat', 'Pads', 'Library', 'Beeps']) await press(label);
  fireEvent.press(screen.getByLabelText('Edit sample'));
  return runtime;
}

test('warp waits until the tempo is detected', async () => {
  await openBeepsInEditor(0);
  expect(screen.getByLabelText('Follow the project tempo')).toBeDisabled();
  await advanceTime();
  expect(screen.getByLabelText('Follow the project tempo')).toBeEnabled();
});

test.each([
  ['silence before the first hit gets no pad', 0.002, 0.3],
  ['a quiet sound before the first hit gets a pad', 0.008, 0],
])('%s', async (_, leadInLevel, expectedStartSeconds) => {
  const runtime = await openBeepsInEditor(leadInLevel);
  await advanceTime();
  await press('Chop into a new kit');
  expect(5.1 * runtime.session.getProject().kits.at(-1).pads[0].start).toBeCloseTo(expectedStartSeconds, 2);
});

test('sixteen hits after silence fill sixteen pads', async () => {
  const runtime = await openBeepsInEditor(0);
  await advanceTime();
  await press('Chop into a new kit');
  const { pads } = runtime.session.getProject().kits.at(-1);
  expect(pads.filter((pad) => pad.sampleId !== undefined)).toHaveLength(16);
});

test('warp gives the detected tempo to the pads and not to the Library sample', async () => {
  const runtime = await openBeepsInEditor(0);
  await advanceTime();
  await press('Follow the project tempo');
  await press('Chop into a new kit');
  expect(runtime.session.getProject().kits.at(-1).pads[0].sourceTempoBpm).toBeCloseTo(100, 0);
  expect(runtime.library.getLibrary().samples[0].sourceTempoBpm).toBeUndefined();
});

test('an edit of a take goes to a Library copy and leaves the project unchanged', async () => {
  const runtime = await openTakeInEditor();
  const projectBefore = runtime.session.getProject();
  await press('Reverse');
  expect(runtime.library.getLibrary().samples).toMatchObject([{ name: 'Take 1 edit' }]);
  expect(runtime.session.getProject()).toBe(projectBefore);
});

test('chopping into a new kit waits for a running edit', async () => {
  await openTakeInEditor();
  fireEvent.press(screen.getByLabelText('Reverse'));
  expect(screen.getByLabelText('Chop into a new kit')).toBeDisabled();
  await advanceTime();
  expect(screen.getByLabelText('Chop into a new kit')).toBeEnabled();
});

test('the source tempo of a take is stored with it', async () => {
  const runtime = await openTakeInEditor();
  await press('Half');
  const project = runtime.session.getProject();
  expect(getTakeSample(project, project.takes[0]).sourceTempoBpm).toBe(60);
});

test('undo removes the source tempo of a take again', async () => {
  const runtime = await openTakeInEditor();
  const { samples } = runtime.session.getProject();
  await press('Half');
  await press('Undo');
  expect(runtime.session.getProject().samples).toStrictEqual(samples);
});

test('with warp on, a take is chopped into pads that follow the tempo', async () => {
  const runtime = await openTakeInEditor();
  await press('Half');
  await press('Follow the project tempo');
  await press('Chop into a new kit');
  expect(runtime.session.getProject().kits.at(-1).pads[0]).toMatchObject({ warp: true, sourceTempoBpm: 60 });
});

test('with warp on, Preview still plays a take', async () => {
  const runtime = await openTakeInEditor();
  await press('Follow the project tempo');
  await press('Preview');
  expect(getHighestPeak(await playAudio(runtime, 0.3))).toBeGreaterThan(0.05);
});

test('a 30-minute file opens without its samples reaching JavaScript', async () => {
  const runtime = await createTestStudio();
  const samples = new Float32Array(30 * 60 * 8000);
  for (let frame = 0; frame < samples.length; frame += 80000) samples.fill(0.5, frame, frame + 800);
  await importTestFile(runtime, 'Long.wav', encodeWav([samples], 8000));
  await renderApp(runtime);
  for (const label of ['Beat', 'Pads', 'Library', 'Long']) await press(label);
  const readBytes = jest.spyOn(runtime.ports.fileSystem, 'readBytes');
  const runJob = jest.spyOn(runtime.ports.audioEngine, 'runJob');

  await press('Edit sample');
  fireEvent(screen.getByLabelText(/^Waveform/), 'layout', {
    nativeEvent: { layout: { width: 390, height: 270 } },
  });
  await advanceTime();

  const results = await Promise.all(runJob.mock.results.map(({ value }) => value));
  expect(runJob.mock.calls.map(([type]) => type)).toEqual(
    expect.arrayContaining(['readPeaks', 'detectOnsets']),
  );
  expect(sumBy(results, ({ values }) => values.byteLength)).toBeLessThan(100_000);
  expect(readBytes).not.toHaveBeenCalled();
}, 60_000);
