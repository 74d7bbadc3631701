import { encodeWav } from '../../../dev/storage/wavBytes';
import { readWholeFile } from '../../../dev/storage/wholeFiles';
import { createSineWav, importTestFile, importToPad } from '../../../test/support/audioFixtures';
import { createTestStudio } from '../../../test/support/createTestRuntime';
import {
  decodeEngineWav,
  measureCents,
  measureFrequencyHz,
  measureLargestDifference,
  measurePeak,
} from '../../../test/support/signals';
import { findById } from '../../core/arrays';
import { findZeroCrossing } from '../../library/audioEdits';
import { clearPad } from '../../project/edits/pads';
import { assignPadSample } from '../../project/edits/samples';
import { createSampleEditor } from '../library/createSampleEditor';

const RAMP = Float32Array.from({ length: 1000 }, (_, frame) => frame / 4000);
const TOLERANCE = 1e-4;

async function editPad(bytes = encodeWav([RAMP], 48000)) {
  const runtime = await createTestStudio();
  const sample = await importToPad(runtime, 0, 'Ramp.wav', bytes);
  const getPads = () => runtime.session.getProject().kits[0]!.pads;
  const getPadPath = (index = 0) =>
    findById(runtime.session.getProject().samples, getPads()[index]!.sampleId)!.filePath;
  const editor = createSampleEditor(runtime, { kind: 'pad', id: getPads()[0]!.id })!;
  const readPadAudio = (index = 0) =>
    decodeEngineWav(readWholeFile(runtime.fileStore, getPadPath(index))).channels[0]!;
  return { runtime, sample, editor, getPads, getPadPath, readPadAudio };
}

async function editLibrarySample() {
  const runtime = await createTestStudio();
  const sample = await importTestFile(runtime);
  return { runtime, sample, editor: createSampleEditor(runtime, { kind: 'library', id: sample.id })! };
}

test('crop keeps only the selection, and the pad plays all of it', async () => {
  const { editor, readPadAudio, getPads } = await editPad();
  editor.changeSound({ start: 0.25, end: 0.5 });
  await editor.editRange('crop');
  expect(readPadAudio()).toHaveLength(250);
  expect(measureLargestDifference(readPadAudio(), RAMP.slice(250, 500))).toBeLessThan(TOLERANCE);
  expect(getPads()[0]).toMatchObject({ start: 0, end: 1 });
});

test('reversing a trimmed range leaves the rest in order', async () => {
  const { editor, readPadAudio } = await editPad();
  editor.changeSound({ start: 0.25, end: 0.5 });
  await editor.editRange('reverse');
  const expected = RAMP.slice();
  expected.subarray(250, 500).reverse();
  expect(measureLargestDifference(readPadAudio(), expected)).toBeLessThan(TOLERANCE);
});

test('normalize raises the peak to just under full scale', async () => {
  const { editor, readPadAudio } = await editPad();
  await editor.editRange('normalize');
  expect(measurePeak(readPadAudio())).toBeCloseTo(0.989, 2);
});

test('a fade out halves the middle and ends in silence', async () => {
  const { editor, readPadAudio } = await editPad();
  await editor.editRange('fadeOut');
  expect([readPadAudio()[500], readPadAudio()[999]]).toEqual([
    expect.closeTo(RAMP[500]! / 2, 3),
    expect.closeTo(0, 3),
  ]);
});

test('normalizing silence changes nothing and says why', async () => {
  const { runtime, editor, sample, getPadPath } = await editPad(encodeWav([new Float32Array(1000)], 48000));
  await editor.editRange('normalize');
  expect(getPadPath()).toBe(sample.filePath);
  expect(runtime.listMessageTexts()).toEqual([expect.stringContaining('silent')]);
});

test('a selection of no length is refused', async () => {
  const { runtime, editor, sample, getPadPath } = await editPad();
  editor.changeSound({ start: 0.5, end: 0.5 });
  await editor.editRange('crop');
  expect(getPadPath()).toBe(sample.filePath);
  expect(runtime.listMessageTexts()).toEqual(['Select some audio first.']);
});

test('editing a shared sample leaves its other uses unchanged', async () => {
  const { runtime, editor, sample, getPads, readPadAudio } = await editPad();
  runtime.session.applyEdit((project) => assignPadSample(project, getPads()[1]!.id, sample));
  await editor.editRange('reverse');
  expect(measureLargestDifference(readPadAudio(1), RAMP)).toBeLessThan(TOLERANCE);
  expect(runtime.library.getLibrary().samples).toEqual([sample]);
});

test('fifty edits can be undone', async () => {
  const { editor, sample, getPadPath } = await editPad();
  for (let count = 0; count < 50; count += 1) await editor.editRange('fadeIn');
  for (let count = 0; count < 50; count += 1) editor.undo();
  expect(getPadPath()).toBe(sample.filePath);
});

test('edits of a Library sample make one copy and keep the original', async () => {
  const { runtime, editor, sample } = await editLibrarySample();
  await editor.editRange('reverse');
  await editor.editRange('fadeOut');
  expect(runtime.library.getLibrary().samples).toEqual([
    sample,
    expect.objectContaining({ name: 'Tone edit' }),
  ]);
});

test('undoing every edit removes the copy', async () => {
  const { runtime, editor, sample } = await editLibrarySample();
  await editor.editRange('reverse');
  editor.undo();
  expect(runtime.library.getLibrary().samples).toEqual([sample]);
});

test('stretching to half the tempo doubles the length and keeps the pitch', async () => {
  const { editor, sample, readPadAudio } = await editPad(createSineWav(440, 24000));
  editor.changeSound({ sample: { ...sample, sourceTempoBpm: 120 } });
  await editor.stretchAudio({ tempoBpm: 60 });
  expect(readPadAudio()).toHaveLength(48000);
  expect(Math.abs(measureCents(measureFrequencyHz(readPadAudio().subarray(9600, 38400)), 440))).toBeLessThan(
    1,
  );
});

test('an edge snaps to the nearest zero crossing', async () => {
  const { runtime, sample } = await editPad(createSineWav(480));
  const frame = await findZeroCrossing(runtime.ports.audioEngine, sample, 1010, 40);
  expect(Math.abs(frame - 1000)).toBeLessThanOrEqual(1);
});

test('an edit that finishes after its pad was cleared leaves the pad empty', async () => {
  const { runtime, editor, getPads } = await editPad();
  const editing = editor.editRange('reverse');
  runtime.session.applyEdit((project) => clearPad(project, getPads()[0]!.id));
  await editing;
  expect(getPads()[0]!.sampleId).toBeUndefined();
  expect(runtime.listMessageTexts()).toEqual([expect.stringContaining('not applied')]);
});
