import { strToU8 } from 'fflate';
import { listFilePaths, writeFileWithParents } from '../../../dev/storage/wholeFiles';
import { createSineWav, importTestFile } from '../../../test/support/audioFixtures';
import { createTestRuntime, type TestRuntime } from '../../../test/support/createTestRuntime';

const encodeLatin1 = (text: string) => strToU8(text, true);
const MP3_BYTES = encodeLatin1('\xff\xfb\x90\x00'.padEnd(400, '\0'));
/** 128 kbit/s at 44.1 kHz. */
const MP3_FRAME = '\xff\xfb\x90\x00'.padEnd(417, 'a');
const MP3_STREAM = MP3_FRAME.repeat(40);
const createFlacHeader = (frameCount: number) =>
  encodeLatin1('fLaC'.padEnd(25, '\0') + String.fromCharCode(frameCount));

function importFiles(runtime: TestRuntime, files: Record<string, Uint8Array>) {
  runtime.ports.filePicker.queueFiles(...Object.entries(files).map(([name, bytes]) => ({ name, bytes })));
  return runtime.importer.pickAndImportAudio({ allowsMultiple: true });
}

test('a file is recognised by its content, and is in the library after a restart', async () => {
  const runtime = await createTestRuntime();
  await importTestFile(runtime, 'Tōne 🎹/1.mp3', createSineWav(440, 2205, 22050));
  expect((await runtime.restart()).library.getLibrary().samples).toMatchObject([
    {
      name: 'Tōne 🎹/1',
      sourceFormat: 'WAV',
      frameCount: 2205,
      sampleRate: 22050,
      channels: 1,
      durationMs: 100,
    },
  ]);
});

test.each([
  ['is empty', new Uint8Array(0)],
  ['is not an audio file', strToU8('Dear reader, this is text.')],
  ['is cut off', createSineWav().slice(0, 3000)],
  ['is cut off', encodeLatin1('\0\0\0\x08ftyp\0\0\x10\0mdat....')],
  ['is cut off', encodeLatin1('OggS'.padEnd(26, '\0') + '\x01\xffshort')],
  ['is cut off', encodeLatin1('\xff\xfb\x90\x00Xing\0\0\0\x0f\0\0\0\x10\0\x01\0\0')],
  ['has no sound in it', createSineWav(440, 0)],
  ['is damaged, or in an encoding', MP3_BYTES],
])('a file that %s is named and leaves nothing (case %#)', async (cause, bytes) => {
  const runtime = await createTestRuntime();
  await importFiles(runtime, { 'Bad.wav': bytes });
  expect(runtime.listMessageTexts()).toEqual([expect.stringContaining(`“Bad.wav” ${cause}`)]);
  expect(listFilePaths(runtime.fileStore)).toEqual([]);
});

test('the rest of a batch imports after a refused file', async () => {
  const samples = await importFiles(await createTestRuntime(), {
    'A.wav': createSineWav(100),
    'B.wav': strToU8('text'),
    'C.wav': createSineWav(200),
  });
  expect(samples.map(({ name }) => name)).toEqual(['A', 'C']);
});

test('the encoder padding that a decoder reports is trimmed', async () => {
  const runtime = await createTestRuntime();
  runtime.ports.audioDecoder.queueResult(createSineWav(440, 4608), {
    leadingPaddingFrames: 1105,
    trailingPaddingFrames: 503,
  });
  expect(await importTestFile(runtime, 'Loop.mp3', MP3_BYTES)).toMatchObject({
    frameCount: 3000,
    sourceFormat: 'MP3',
  });
});

test('a WAV file in an encoding that the engine lacks goes to the decoder', async () => {
  const FORMAT_TAG_OFFSET = 20;
  const MP3_FORMAT_TAG = 0x55;
  const runtime = await createTestRuntime();
  const bytes = createSineWav();
  bytes[FORMAT_TAG_OFFSET] = MP3_FORMAT_TAG;
  runtime.ports.audioDecoder.queueResult(createSineWav(440, 3000));
  expect(await importTestFile(runtime, 'Loop.wav', bytes)).toMatchObject({ frameCount: 3000 });
});

async function importMp3(content: string) {
  const runtime = await createTestRuntime();
  runtime.ports.audioDecoder.queueResult(createSineWav());
  const samples = await importFiles(runtime, { 'Radio.mp3': encodeLatin1(content) });
  return { sampleCount: samples.length, messageTexts: runtime.listMessageTexts() };
}

test('an MP3 file that ends inside a frame imports, and is named as cut off', async () => {
  expect(await importMp3(MP3_STREAM.slice(0, -100))).toEqual({
    sampleCount: 1,
    messageTexts: ['“Radio.mp3” is cut off before its end. The part before the cut was imported.'],
  });
});

test.each([
  ['ends with its last frame', MP3_STREAM],
  ['ends with an ID3v1 tag', MP3_STREAM + 'TAG'.padEnd(128, '\xff')],
  ['ends with a long APE tag', MP3_STREAM + 'APETAGEX'.padEnd(20000, 'cover art \xff\xfb\x90')],
  ['starts inside a frame', MP3_STREAM.slice(100)],
])('an MP3 file that %s imports without a message', async (_, content) => {
  expect(await importMp3(content)).toEqual({ sampleCount: 1, messageTexts: [] });
});

test('the decoder gets a path with the extension of the real format', async () => {
  const runtime = await createTestRuntime();
  const decodeToWav = jest.spyOn(runtime.ports.audioDecoder, 'decodeToWav');
  await importFiles(runtime, { 'Mislabelled.wav': MP3_BYTES });
  expect(decodeToWav.mock.calls[0]![0]).toMatch(/\.mp3$/);
});

test('progress advances while a file is decoded', async () => {
  const runtime = await createTestRuntime();
  const ratios: (number | undefined)[] = [];
  runtime.importer.store.subscribe(({ progress }) => ratios.push(progress?.ratio));
  runtime.ports.audioDecoder.queueResult(createSineWav());
  await importTestFile(runtime, 'Loop.mp3', MP3_BYTES);
  expect(ratios.slice(0, 2)).toEqual([0, 0.4]);
});

test('cancelling while a file is decoded leaves no file and no message', async () => {
  const runtime = await createTestRuntime();
  runtime.importer.store.subscribe(({ progress }) => progress?.ratio && runtime.importer.cancelImport());
  runtime.ports.audioDecoder.queueResult(createSineWav());
  await importFiles(runtime, { 'Loop.mp3': MP3_BYTES });
  expect([listFilePaths(runtime.fileStore), runtime.listMessageTexts()]).toEqual([[], []]);
});

test('a disk that fills while a file is decoded is named as the cause', async () => {
  const runtime = await createTestRuntime();
  runtime.importer.store.subscribe(({ progress }) => progress?.ratio && runtime.fileStore.setFreeBytes(0));
  runtime.ports.audioDecoder.queueResult(createSineWav());
  await expect(importTestFile(runtime, 'Loop.mp3', MP3_BYTES)).rejects.toThrow('not enough room');
});

test('a FLAC file that decodes to fewer frames than it declares is cut off', async () => {
  const runtime = await createTestRuntime();
  runtime.ports.audioDecoder.queueResult(createSineWav(440, 100));
  await expect(importTestFile(runtime, 'Loop.flac', createFlacHeader(200))).rejects.toThrow('is cut off');
});

test('the same audio is stored once', async () => {
  const runtime = await createTestRuntime();
  await importFiles(runtime, { 'A.wav': createSineWav(), 'B.wav': createSineWav() });
  expect(listFilePaths(runtime.fileStore, 'audio')).toHaveLength(1);
});

test('cancelling keeps the finished files and deletes the picked copies', async () => {
  const runtime = await createTestRuntime();
  runtime.library.store.subscribe(() => runtime.importer.cancelImport());
  const samples = await importFiles(runtime, { 'A.wav': createSineWav(100), 'B.wav': createSineWav(200) });
  expect(samples.map(({ name }) => name)).toEqual(['A']);
  expect([listFilePaths(runtime.fileStore, 'temporary'), runtime.listMessageTexts()]).toEqual([[], []]);
});

test('import stops at the reserve that is kept for saves', async () => {
  const runtime = await createTestRuntime();
  runtime.fileStore.setFreeBytes(100e6);
  await expect(importTestFile(runtime)).rejects.toThrow('not enough room');
});

test('an unreadable library refuses imports until the user starts a new one, and its file is kept', async () => {
  const first = await createTestRuntime();
  writeFileWithParents(first.fileStore, 'library/current.json', strToU8('broken'));
  const runtime = await first.restart();
  await expect(importTestFile(runtime)).rejects.toThrow('library is damaged');
  const loading = new Promise((resolve) => runtime.library.store.subscribe(resolve));
  runtime.messages.store.getState().messages[0]!.action!.run();
  await loading;
  await importTestFile(runtime);
  expect(listFilePaths(runtime.fileStore, 'library')).toEqual([
    'library/current.json',
    expect.stringContaining('damaged-'),
  ]);
});

test('peaks follow the audio and are then cached', async () => {
  const runtime = await createTestRuntime();
  const request = { sample: await importTestFile(runtime), binCount: 2 };
  const peaks = await runtime.peaks.readPeaks(request);
  expect([...peaks].map((value) => Math.round(value * 10))).toEqual([-5, 5, -5, 5]);
  expect(runtime.peaks.findCachedPeaks(request)).toBe(peaks);
});

test('an aborted request for peaks is cancelled', async () => {
  const runtime = await createTestRuntime();
  const request = { sample: await importTestFile(runtime), binCount: 2 };
  await expect(runtime.peaks.readPeaks(request, AbortSignal.abort())).rejects.toMatchObject({
    code: 'cancelled',
  });
});
