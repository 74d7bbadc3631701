import { listFilePaths, readWholeFile } from '../../../dev/storage/wholeFiles';
import { importToPad } from '../../../test/support/audioFixtures';
import { createTestStudio, type TestRuntime } from '../../../test/support/createTestRuntime';
import { addTestClip, enableSteps } from '../../../test/support/projectFixtures';
import {
  createImpulse,
  createSine,
  decodeEngineWav,
  encodeFloatWav,
  findOnsets,
  joinSamples,
  measureCents,
  measureFrequencyHz,
  measurePeak,
} from '../../../test/support/signals';
import { connectInput, connectLoopback, runAudio } from '../../../test/support/simulatedInput';
import { createSample } from '../../library/sampleRecords';
import type { Take } from '../../project/schema';
import { addTake, getTakeSample } from '../../recording/takeEdits';
import { RESERVE_BYTES } from '../../storage/freeSpace';

const getTakes = (runtime: TestRuntime) => runtime.session.getProject().takes;

function readTake(runtime: TestRuntime, take: Take = getTakes(runtime)[0]!) {
  const wav = decodeEngineWav(
    readWholeFile(runtime.fileStore, getTakeSample(runtime.session.getProject(), take).filePath),
  );
  return {
    ...wav,
    seconds: wav.frameCount / 48000 - take.offsetMs / 1000,
    onsetsMs: findOnsets(wav.left).map((frame) => frame / 48 - take.offsetMs),
  };
}

async function createStudio(countInBars: 0 | 1 = 0) {
  const runtime = await createTestStudio();
  runtime.settings.update({ countInBars });
  await runtime.input.openInput();
  return runtime;
}

/** A song of four bars with an impulse on each bar's first beat. */
async function createClickStudio() {
  const runtime = await createStudio();
  await importToPad(runtime, 0, 'Click.wav', encodeFloatWav([createImpulse()]));
  runtime.session.applyEdit((project) => {
    enableSteps(project, 0, [0]);
    addTestClip(project, { lengthBars: 4 });
  });
  runtime.playback.setMode('song');
  return runtime;
}

async function recordFor(
  runtime: TestRuntime,
  whileRecording: () => Promise<unknown>,
  bufferFrames?: number,
) {
  await runAudio(runtime, 0.1, bufferFrames);
  const recording = runtime.recorder.recordTakes();
  await whileRecording();
  runtime.recorder.stopRecording();
  await runAudio(runtime, 0.1, bufferFrames);
  await recording;
}

describe('alignment', () => {
  test.each([
    [10, 64],
    [10, 441],
    [80, 128],
    [80, 1024],
    [300, 256],
    [300, 512],
  ])(
    'a click with a round trip of %i ms at a buffer of %i lands within 1 ms',
    async (roundTripMs, bufferFrames) => {
      const runtime = await createClickStudio();
      connectLoopback(runtime, roundTripMs * 48);
      await recordFor(runtime, () => runAudio(runtime, 2.5, bufferFrames), bufferFrames);
      expect(readTake(runtime).onsetsMs.map((ms) => Math.abs(Math.round(ms)))).toEqual([0, 2000]);
    },
  );

  test('each pass of the loop is a take, and take 10 aligns like take 1', async () => {
    const runtime = await createClickStudio();
    runtime.session.applyEdit(
      (project) =>
        void Object.assign(project, {
          loopEnabled: true,
          loopStartTick: 3840,
          loopEndTick: 5760,
          tempo: 133,
        }),
    );
    runtime.playback.seek(3840);
    connectLoopback(runtime, 80 * 48);
    await recordFor(runtime, () => runAudio(runtime, 9));
    const takes = getTakes(runtime);
    expect(takes.map((take) => take.startTick)).toEqual(Array(10).fill(3840));
    expect(Math.max(...takes.map((take) => Math.abs(readTake(runtime, take).onsetsMs[0]!)))).toBeLessThan(
      0.1,
    );
  });

  test('Next take starts a take at the current position without stopping the transport', async () => {
    const runtime = await createClickStudio();
    connectLoopback(runtime, 480);
    await recordFor(runtime, async () => {
      await runAudio(runtime, 1);
      runtime.recorder.startNextTake();
      await runAudio(runtime, 1.5);
      expect([runtime.playback.store.getState().phase, getTakes(runtime).length]).toEqual(['playing', 1]);
    });
    const second = getTakes(runtime)[1]!;
    expect(second.startTick / 1.92 + readTake(runtime, second).onsetsMs[0]!).toBeCloseTo(2000, 0);
  });

  test('the song is heard during the count-in, and the take starts after it', async () => {
    const runtime = await createClickStudio();
    runtime.settings.update({ countInBars: 1 });
    runtime.session.applyEdit((project) => enableSteps(project, 0, [14]));
    runtime.playback.seek(3840);
    connectLoopback(runtime, 480);
    await recordFor(runtime, () => runAudio(runtime, 3));
    expect(getTakes(runtime)[0]!.startTick).toBe(3840);
    expect(
      readTake(runtime)
        .onsetsMs.slice(-2)
        .map((ms) => Math.round(ms) + 0),
    ).toEqual([-250, 0]);
  });

  test('a dropout is padded, so later audio stays aligned', async () => {
    const runtime = await createStudio();
    const { dropFrames } = connectInput(runtime, [createImpulse(0.5, 24000)]);
    await recordFor(runtime, async () => {
      await runAudio(runtime, 0.5);
      dropFrames(2560);
      await runAudio(runtime, 1.5);
    });
    const [first, ...later] = readTake(runtime).onsetsMs;
    expect(later.map((ms) => Math.round(ms - first!))).toEqual([500, 1000, 1500]);
  });

  test('calibration corrects a device that reports too little latency', async () => {
    const runtime = await createClickStudio();
    connectLoopback(runtime, 300 * 48, 0.05);
    await runAudio(runtime, 0.1);
    await Promise.all([runtime.input.calibrateLatency(), runAudio(runtime, 5.5)]);
    await recordFor(runtime, () => runAudio(runtime, 1));
    expect(Math.abs(readTake(runtime).onsetsMs[0]!)).toBeLessThan(1);
  });

  test('calibration that hears nothing says so and stores nothing', async () => {
    const runtime = await createStudio();
    connectInput(runtime, [createSine(50, 1, 0.01)]);
    await Promise.all([
      expect(runtime.input.calibrateLatency()).rejects.toThrow('not heard'),
      runAudio(runtime, 5.5),
    ]);
    expect(runtime.settings.store.getState().recordingOffsets).toEqual({});
  });

  test('each route has its own offset', async () => {
    const runtime = await createStudio();
    const wiredSeconds = runtime.input.getRoundTripSeconds();
    runtime.input.updateOffset({ manualMs: 20 });
    runtime.ports.audioInput.changeRoute({ id: 'buds', kind: 'bluetooth', name: 'Buds' });
    await runtime.input.refreshDevices();
    expect(runtime.input.getRoundTripSeconds()).toBe(wiredSeconds);
  });
});

test.each([
  [16000, 1],
  [44100, 1],
  [44100, 2],
  [48000, 2],
])('a 440 Hz input at %i Hz with %i channels is stored as 440 Hz', async (sampleRate, channelCount) => {
  const runtime = await createStudio();
  runtime.input.setChannels(channelCount === 2 ? 'stereo' : 'first');
  connectInput(runtime, Array(channelCount).fill(createSine(440, 1, 0.5, sampleRate)), sampleRate);
  await recordFor(runtime, () => runAudio(runtime, 1));
  const { left, channels } = readTake(runtime);
  expect(channels).toHaveLength(channelCount);
  expect(measureCents(measureFrequencyHz(left), 440)).toBeLessThan(1);
});

test('a take that joins playback runs past the end of the song', async () => {
  const runtime = await createClickStudio();
  connectInput(runtime, [createSine(440, 1)]);
  runtime.playback.seek(3 * 3840);
  runtime.playback.play();
  await recordFor(runtime, () => runAudio(runtime, 4));
  expect(readTake(runtime).seconds).toBeGreaterThan(3.5);
});

test('declining the capture of other apps keeps the previous source', async () => {
  const { input, ports } = await createStudio();
  ports.audioInput.state.sources.push({ id: 'apps', kind: 'internal', name: 'Apps', channelCount: 2 });
  ports.audioInput.state.outcome = 'consentDeclined';
  await input.openInput('apps');
  expect(input.store.getState()).toMatchObject({ source: { id: 'microphone' }, channels: 'first' });
});

test('input 2 records the second channel as mono', async () => {
  const runtime = await createStudio();
  runtime.input.setChannels('second');
  connectInput(runtime, [createSine(440, 1), createSine(660, 1)]);
  await recordFor(runtime, () => runAudio(runtime, 1));
  expect(measureCents(measureFrequencyHz(readTake(runtime).left), 660)).toBeLessThan(1);
});

describe('a recording that is cut short keeps its audio and says why', () => {
  async function recordUntil(
    endRecording: (runtime: TestRuntime) => void,
    prepare?: (runtime: TestRuntime) => void,
  ) {
    const runtime = await createStudio();
    connectInput(runtime, [createSine(440, 1)]);
    prepare?.(runtime);
    const recording = runtime.recorder.recordTakes();
    await runAudio(runtime, 2);
    endRecording(runtime);
    await Promise.all([recording, runAudio(runtime, 5)]);
    return { seconds: readTake(runtime).seconds, messages: runtime.listMessageTexts().join(' ') };
  }

  test.each([
    ['unplugged', 'unplugged'],
    ['interrupted', 'a call'],
    ['consentRevoked', 'capture was turned off'],
  ] as const)('when the input is %s', async (reason, text) => {
    const { seconds, messages } = await recordUntil((runtime) => runtime.ports.audioInput.loseInput(reason));
    expect(seconds).toBeGreaterThan(1.9);
    expect(messages).toContain(text);
  });

  test('when the output moves to another route', async () => {
    const { seconds, messages } = await recordUntil((runtime) =>
      runtime.ports.audioInput.changeRoute({ id: 'earbuds', kind: 'bluetooth', name: 'Earbuds' }),
    );
    expect(seconds).toBeGreaterThan(1.9);
    expect(messages).toContain('audio device changed');
  });

  test('when the disk reaches the reserve', async () => {
    const { seconds, messages } = await recordUntil(
      () => undefined,
      (runtime) => runtime.fileStore.setFreeBytes(RESERVE_BYTES + 6 * 144000),
    );
    expect(seconds).toBeGreaterThan(5.9);
    expect(messages).toContain('out of room');
  });

  test('when the sample rate changes', async () => {
    const { seconds, messages } = await recordUntil(
      (runtime) => 'changeSampleRate' in runtime.host && runtime.host.changeSampleRate(44100),
    );
    expect(seconds).toBeGreaterThan(1.9);
    expect(messages).toContain('audio device changed');
  });
});

test('an input of only zeros raises a warning', async () => {
  const runtime = await createStudio();
  connectInput(runtime, [new Float32Array(480)]);
  await recordFor(runtime, () => runAudio(runtime, 2.5));
  expect(runtime.listMessageTexts()).toEqual([expect.stringContaining('completely silent')]);
});

test('an input that falls to zeros during a take raises a warning', async () => {
  const runtime = await createStudio();
  connectInput(runtime, [joinSamples(createSine(440, 1), new Float32Array(5 * 48000))]);
  await recordFor(runtime, () => runAudio(runtime, 4));
  expect(runtime.listMessageTexts()).toEqual([expect.stringContaining('completely silent')]);
});

test('undo keeps a take and takes back the edit before it', async () => {
  const runtime = await createStudio();
  runtime.session.applyEdit((project) => void (project.tempo = 90));
  connectInput(runtime, [createSine(440, 1)]);
  await recordFor(runtime, () => runAudio(runtime, 1));
  runtime.session.undo();
  expect([getTakes(runtime).length, runtime.session.getProject().tempo]).toEqual([1, 120]);
});

test('the built-in microphone records its first channel after an interface is unplugged', async () => {
  const { input, ports } = await createTestStudio();
  const { state } = ports.audioInput;
  state.sources.push({ id: 'usb', kind: 'external', name: 'Interface', channelCount: 2 });
  await input.openInput('usb');
  input.setChannels('second');
  state.sources = state.sources.slice(0, 1);
  await input.refreshDevices();
  expect(input.store.getState().channels).toBe('first');
});

describe('recovery', () => {
  async function startUnfinishedTake() {
    const runtime = await createStudio();
    connectInput(runtime, [createSine(440, 1)]);
    void runtime.recorder.recordTakes();
    await runAudio(runtime, 1.5);
    return runtime;
  }

  test('goes on past a journal that cannot be read', async () => {
    jest.spyOn(console, 'warn').mockReturnValueOnce();
    const runtime = await startUnfinishedTake();
    await runtime.ports.audioEngine.writeTextFileAtomically('recordings/a.json', '{');
    expect(getTakes(await runtime.restart())).toHaveLength(1);
  });

  test('keeps a recording that a stored take plays', async () => {
    const runtime = await startUnfinishedTake();
    const [journalPath] = listFilePaths(runtime.fileStore, 'recordings');
    const { audioPath, starts } = JSON.parse(await runtime.ports.audioEngine.readTextFile(journalPath));
    const take = { id: starts[0].takeId, recordingSessionId: 'session', startTick: 0, offsetMs: 0 };
    const sample = createSample('Take', audioPath, { frameCount: 48000, channelCount: 1, sampleRate: 48000 });
    await runtime.projects.editProject(runtime.session.getProject().id, (project) =>
      addTake(project, take, sample),
    );
    expect(readTake(await runtime.restart()).seconds).toBeGreaterThan(0.9);
  });
});

test('a denied microphone records nothing', async () => {
  const runtime = await createTestStudio();
  runtime.ports.audioInput.state.outcome = 'permissionDenied';
  await runtime.recorder.recordTakes();
  expect([runtime.input.store.getState().status, getTakes(runtime)]).toEqual(['denied', []]);
});

test('stopping during the count-in leaves no take and no file', async () => {
  const runtime = await createStudio(1);
  const pathsBefore = listFilePaths(runtime.fileStore, 'audio');
  await recordFor(runtime, () => runAudio(runtime, 1));
  expect([getTakes(runtime), listFilePaths(runtime.fileStore, 'audio')]).toEqual([[], pathsBefore]);
});

test('after a crash, the take returns to its position, short by under a second', async () => {
  const runtime = await createStudio();
  runtime.playback.setMode('song');
  runtime.playback.seek(7680);
  connectInput(runtime, [createSine(440, 1)]);
  void runtime.recorder.recordTakes();
  await runAudio(runtime, 3.3);
  await runtime.sweeper.sweepAudio();
  const restarted = await runtime.restart();
  expect(getTakes(restarted)).toMatchObject([{ startTick: 7680 }]);
  expect(readTake(restarted).seconds).toBeGreaterThan(2.5);
});

test('the input is heard only while it is monitored', async () => {
  const runtime = await createStudio();
  connectInput(runtime, [createSine(440, 1)]);
  expect(measurePeak(await runAudio(runtime, 0.2))).toBe(0);
  runtime.playback.setMonitor([]);
  expect(measurePeak(await runAudio(runtime, 0.2))).toBeCloseTo(0.5 * Math.SQRT1_2, 2);
});
