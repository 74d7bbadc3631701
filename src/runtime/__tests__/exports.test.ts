import { strToU8, unzipSync } from 'fflate';
import { encodeWav } from '../../../dev/storage/wavBytes';
import { listFilePaths, writeWholeFile } from '../../../dev/storage/wholeFiles';
import { createSineWav, importToPad } from '../../../test/support/audioFixtures';
import { createTestStudio, type TestRuntime } from '../../../test/support/createTestRuntime';
import { exportFiles, exportMix, startExport } from '../../../test/support/exportFixtures';
import { readMidiTracks } from '../../../test/support/midiFiles';
import { createToneStudio } from '../../../test/support/packageFixtures';
import { addTestClip, addTestInstrument, enableSteps } from '../../../test/support/projectFixtures';
import { decodeEngineWav, measurePeak } from '../../../test/support/signals';
import { DELAY_TIMES } from '../../mixer/effects/timeEffects';
import { clearPattern, setPatternSwing } from '../../project/edits/patterns';
import { updateStep } from '../../project/edits/steps';
import type { Project } from '../../project/schema';

const getTrackStrips = (project: Project) => project.strips.filter((strip) => strip.type === 'track');
const readLeftChannel = (bytes: Uint8Array) => decodeEngineWav(bytes).left;
const listOutputFiles = ({ fileStore }: TestRuntime) => [
  ...listFilePaths(fileStore, 'exports'),
  ...listFilePaths(fileStore, 'temporary'),
];

/** Two arranged bars of kick, snare, and a closed hat that chokes an open one. */
async function createSongStudio() {
  const runtime = await createTestStudio();
  runtime.session.applyEdit((project) => {
    enableSteps(project, 0, [0, 8]);
    enableSteps(project, 1, [4, 12]);
    enableSteps(project, 3, [3]);
    enableSteps(project, 4, [2]);
    addTestClip(project, { lengthBars: 2 });
  });
  return runtime;
}

async function createEchoStudio() {
  const runtime = await createToneStudio();
  runtime.session.applyEdit((project) => {
    getTrackStrips(project)[0]!.sendDelay = 0;
    Object.assign(project.strips[2]!.effects[0]!.params, { feedback: 0.3, time: DELAY_TIMES.length - 1 });
  });
  return runtime;
}

describe('stems', () => {
  test('acceptance check 10: one 24-bit file for each track plus the master, all of one length', async () => {
    const files = await exportFiles(await createSongStudio(), { bitDepth: 24, stems: true });
    const { frameCount } = decodeEngineWav(files[0]!.bytes);
    expect(files.map((file) => file.fileName)).toEqual(
      ['Master', 'Kick', 'Snare', 'Hat', 'Open hat'].map((name) => `Night Ferry, ${name}.wav`),
    );
    for (const { bytes } of files) expect(decodeEngineWav(bytes)).toMatchObject({ bitDepth: 24, frameCount });
  });

  test('duplicate names, slashes and emoji give distinct files', async () => {
    const runtime = await createSongStudio();
    runtime.session.applyEdit((project) => {
      project.name = '../Song';
      ['master', 'A/B 🎹', 'x', 'a:b 🎹', 'A/B 🎹'].forEach(
        (name, index) => (project.kits[0]!.pads[index]!.name = name),
      );
    });
    expect((await exportFiles(runtime, { stems: true })).map((file) => file.fileName)).toEqual(
      ['Master', 'master 2', 'A-B 🎹', 'a-b 🎹 2', 'A-B 🎹 3'].map((name) => `-Song, ${name}.wav`),
    );
  });

  test('are saved as one zip', async () => {
    const runtime = await createSongStudio();
    const files = await exportFiles(runtime, { stems: true });
    await runtime.exports.sendFiles('save');
    const [sent] = runtime.ports.shareSheet.sentFiles;
    expect(sent).toMatchObject({ action: 'save', name: 'Night Ferry, Stems.zip' });
    expect(Object.keys(unzipSync(sent!.bytes))).toEqual(files.map((file) => file.fileName).sort());
  });
});

describe('WAV', () => {
  test("the header's sizes match the data", async () => {
    const file = Buffer.from(await exportMix(await createToneStudio()));
    expect([file.readUInt32LE(4), file.readUInt32LE(40)]).toEqual([file.length - 8, file.length - 44]);
  });

  test('an edit made while it runs is ignored', async () => {
    const runtime = await createToneStudio();
    const expected = await exportMix(runtime);
    const running = exportMix(runtime);
    runtime.session.applyEdit((project) => clearPattern(project, 1));
    expect(Buffer.compare(expected, await running)).toBe(0);
  });

  test('over-range samples are clamped and reported', async () => {
    const runtime = await createToneStudio();
    await importToPad(runtime, 0, 'Level.wav', encodeWav([new Float32Array(4800).fill(0.9)], 48000));
    runtime.session.applyEdit((project) => {
      project.strips[0]!.effects = [];
      project.kits[0]!.pads[0]!.gainDb = 12;
    });
    const [file] = await exportFiles(runtime);
    expect(file!.clippedSampleCount).toBeGreaterThan(0);
    expect(readLeftChannel(file!.bytes)[2400]).toBeCloseTo(1);
  });

  test('a tail rings across the silence between echoes until it has fallen to -80 dBFS', async () => {
    const samples = readLeftChannel(await exportMix(await createEchoStudio()));
    expect(measurePeak(samples.subarray(4 * 48000))).toBeGreaterThan(0.001);
    expect(measurePeak(samples.subarray(-100))).toBeCloseTo(1e-4, 4);
  });

  test("a loop has exactly the pattern's frames, with the tail wrapped to the start", async () => {
    const runtime = await createToneStudio();
    await importToPad(runtime, 0, 'Long.wav', createSineWav(440, 24000));
    runtime.session.applyEdit((project) => {
      clearPattern(project, 1);
      enableSteps(project, 0, [15]);
    });
    const samples = readLeftChannel(await exportMix(runtime, { isLoop: true, sampleRate: 44100 }));
    expect(samples).toHaveLength(88200);
    expect(measurePeak(samples.subarray(0, 4410))).toBeGreaterThan(0.2);
  });
});

describe('MIDI', () => {
  const NOTES = [
    { startTick: 0, lengthTicks: 960, pitch: 48, velocity: 90 },
    { startTick: 0, lengthTicks: 960, pitch: 55, velocity: 90 },
    { startTick: 1001, lengthTicks: 77, pitch: 72, velocity: 12 },
  ];

  async function exportInstrument(isArpeggiated: boolean, includesArpeggiator: boolean) {
    const runtime = await createTestStudio();
    runtime.session.applyEdit(
      (project) => (addTestInstrument(project, 'Keys', NOTES).arp.on = isArpeggiated),
    );
    return readMidiTracks(await exportMix(runtime, { format: 'midi', includesArpeggiator }))[0]!.notes;
  }

  test.each([false, true])(
    'acceptance check 11: notes match the Piano Roll (arpeggiator on: %s)',
    async (isArpeggiated) => {
      expect(await exportInstrument(isArpeggiated, false)).toEqual(NOTES);
    },
  );

  test("holds the arpeggiator's notes when asked", async () => {
    const notes = (await exportInstrument(true, true)).slice(0, 4);
    expect(notes.map((note) => [note.startTick, note.pitch])).toEqual([
      [0, 48],
      [240, 55],
      [480, 48],
      [720, 55],
    ]);
  });

  test('does not drift over 500 bars', async () => {
    const runtime = await createTestStudio();
    runtime.session.applyEdit((project) => {
      project.tempo = 133.3;
      addTestInstrument(project, 'Keys', [NOTES[2]]);
      addTestClip(project, { lengthBars: 500 });
    });
    const [track] = readMidiTracks(await exportMix(runtime, { format: 'midi' }));
    expect(track!.notes.map((note) => note.startTick)).toEqual(
      Array.from({ length: 500 }, (_, bar) => 3840 * bar + 1001),
    );
  });

  test('holds swing, nudge and repeats', async () => {
    const runtime = await createTestStudio();
    runtime.session.applyEdit((project) => {
      const trackId = project.patterns[0]!.tracks[0]!.id;
      setPatternSwing(project, 1, 0.5);
      updateStep(project, 1, trackId, 1, { on: true });
      updateStep(project, 1, trackId, 4, { on: true, nudge: 0.25 });
      updateStep(project, 1, trackId, 8, { on: true, repeat: 2 });
    });
    const [track] = readMidiTracks(await exportMix(runtime, { format: 'midi' }));
    expect(track!.notes.map((note) => note.startTick)).toEqual([300, 1020, 1920, 2040]);
  });
});

describe('the job', () => {
  test('goes from queued through rendering to done', async () => {
    const runtime = await createToneStudio();
    const states = new Set<unknown>();
    runtime.exports.store.subscribe(({ job }) => states.add(job?.state));
    await startExport(runtime);
    expect([...states]).toEqual(['queued', 'rendering', 'done']);
  });

  test('leaves no file when it is cancelled while rendering', async () => {
    const runtime = await createSongStudio();
    runtime.session.applyEdit((project) => (project.clips[0]!.lengthBars = 64));
    runtime.exports.store.subscribe(
      ({ job }) => job?.state === 'rendering' && job.progress > 0 && runtime.exports.cancelExport(),
    );
    expect([(await startExport(runtime, { stems: true })).state, listOutputFiles(runtime)]).toEqual([
      'cancelled',
      [],
    ]);
  });

  test('fails and leaves no file when a sample cannot be read', async () => {
    const runtime = await createToneStudio();
    writeWholeFile(runtime.fileStore, runtime.session.getProject().samples[0]!.filePath, strToU8('damaged'));
    expect(await startExport(runtime)).toMatchObject({
      state: 'failed',
      message: expect.stringContaining('could not be read'),
    });
    expect(listOutputFiles(runtime)).toEqual([]);
  });

  test('fails and leaves no file when the disk fills up', async () => {
    const runtime = await createToneStudio();
    runtime.exports.store.subscribe(
      ({ job }) => job?.state === 'rendering' && runtime.fileStore.setFreeBytes(1000),
    );
    expect(await startExport(runtime)).toMatchObject({
      state: 'failed',
      message: expect.stringContaining('phone is full'),
    });
    expect(listOutputFiles(runtime)).toEqual([]);
  });

  test('does not start with less free space than twice the estimate', async () => {
    const runtime = await createSongStudio();
    runtime.session.applyEdit((project) => (project.clips[0]!.lengthBars = 900));
    const { plan } = await runtime.exports.checkExport(runtime.exports.getDefaultOptions());
    runtime.fileStore.setFreeBytes(2 * plan.estimatedBytes - 1);
    expect(await startExport(runtime)).toMatchObject({
      state: 'failed',
      message: expect.stringContaining('needs 1.04 GB free'),
    });
  });

  test('names a missing sample and an active solo before the start', async () => {
    const { exports, session, fileStore } = await createToneStudio();
    session.applyEdit((project) => (getTrackStrips(project)[0]!.solo = true));
    fileStore.removePath(session.getProject().samples[0]!.filePath);
    expect(await exports.checkExport(exports.getDefaultOptions())).toMatchObject({
      missingSamples: [{ name: 'Tone' }],
      plan: { soloedNames: ['Tone'] },
    });
  });

  test('exports the other tracks when a sample was already missing', async () => {
    const runtime = await createSongStudio();
    runtime.fileStore.removePath((await importToPad(runtime, 1)).filePath);
    expect((await exportFiles(runtime))[0]!.peak).toBeGreaterThan(0.1);
  });

  test('refuses an empty pattern', async () => {
    expect(await startExport(await createTestStudio())).toMatchObject({
      state: 'failed',
      message: expect.stringContaining('Pattern 1 is empty'),
    });
  });
});
