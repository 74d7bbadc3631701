import { createNodeAudioEngine } from '../../../../dev/engine/createNodeAudioEngine';
import { createStandInPorts } from '../../../../dev/standIns/createStandInPorts';
import { createMemoryFileStore } from '../../../../dev/storage/createMemoryFileStore';
import { createScriptedAudioDevice } from '../../../../test/support/createScriptedAudioDevice';
import { copyFileStore, createTestStudio } from '../../../../test/support/createTestRuntime';
import { createAudioLifecycle } from '../../../audio/lifecycle/createAudioLifecycle';
import { findFactoryPreset } from '../../../instruments/presets/factoryPresets';
import { addInstrument } from '../../../project/edits/instruments';
import { toggleStep } from '../../../project/edits/steps';
import { createRuntime } from '../../createRuntime';

const flushPromises = () => new Promise(setImmediate);
let initialFiles = createMemoryFileStore();
let initialItems;
let runtime;

// The factory kit is synthesized once for all tests.
beforeAll(async () => {
  const studio = await createTestStudio();
  await studio.saveNow();
  initialFiles = studio.fileStore;
  initialItems = studio.storedItems;
});
afterEach(() => runtime.dispose());

async function createPhone() {
  const fileStore = copyFileStore(initialFiles);
  const host = createNodeAudioEngine(fileStore);
  const ports = { ...createStandInPorts(fileStore, new Map(initialItems)), audioEngine: host.audioEngine };
  const device = createScriptedAudioDevice(({ bufferFrameCount }) =>
    host.wasm.setOutputLatency(bufferFrameCount / 48000),
  );
  runtime = createRuntime({ ...ports, ...createAudioLifecycle(device, ports) });
  await runtime.start();
  await flushPromises();

  async function runAction(action) {
    await action();
    await flushPromises();
  }
  async function renderSeconds(seconds) {
    for (let frames = 0; frames < seconds * 48000; frames += 4800)
      await runAction(() => host.renderFrames(4800));
  }
  return {
    ...runtime,
    ports,
    state: device.state,
    runAction,
    renderSeconds,
    emitEvents: (...events) => runAction(() => events.forEach(device.emitEvent)),
    play: () => runAction(runtime.playback.play),
    tapPad: () => runAction(() => runtime.performance.input.noteOn(36, 100)),
    lockScreen: () => runAction(() => ports.appLifecycle.emitState('background')),
    getPhase: () => runtime.playback.store.getState().phase,
    listMessageTexts: () => runtime.messages.store.getState().messages.map(({ text }) => text),
    async startTake() {
      runtime.settings.update({ countInBars: 0 });
      await runtime.input.openInput('microphone');
      const recording = runtime.recorder.recordTakes();
      await renderSeconds(1);
      return { recording };
    },
    startExport() {
      const [track] = runtime.session.getProject().patterns[0].tracks;
      runtime.session.applyEdit((project) => toggleStep(project, 1, track.id, 0));
      return runtime.exports.startExport(runtime.exports.getDefaultOptions());
    },
  };
}

describe('routes', () => {
  test('unplugging headphones pauses playback', async () => {
    const { play, emitEvents, getPhase } = await createPhone();
    await play();
    await emitEvents('outputUnplugged');
    expect(getPhase()).toBe('stopped');
  });

  test('unplugging headphones ends a take and says why', async () => {
    const { startTake, emitEvents, renderSeconds, listMessageTexts } = await createPhone();
    const { recording } = await startTake();
    await emitEvents('outputUnplugged');
    await renderSeconds(0.1);
    await recording;
    expect(listMessageTexts()).toEqual([expect.stringContaining('headphones were unplugged')]);
  });

  test('the stream moves to a new route even when the system reports no failure', async () => {
    const { state, emitEvents } = await createPhone();
    state.route = { id: 'speaker', kind: 'speaker', name: 'Speaker' };
    await emitEvents('devicesChanged');
    expect(state.openStreams).toMatchObject([{ routeId: 'speaker' }]);
  });

  test('a device that changes no route leaves the stream alone', async () => {
    const { state, emitEvents } = await createPhone();
    await emitEvents('devicesChanged');
    expect(state.openCount).toBe(1);
  });

  test('20 rapid route changes end with one stream, on the last route', async () => {
    const { state, emitEvents } = await createPhone();
    for (let index = 1; index <= 20; index += 1) {
      state.route = { ...state.route, id: `route-${index}` };
      void emitEvents('streamFailed', 'devicesChanged');
      await Promise.resolve();
    }
    await flushPromises();
    expect(state.openStreams).toMatchObject([{ routeId: 'route-20' }]);
  });

  test('an audio service reset stops playback and ends with one new stream', async () => {
    const { state, play, emitEvents, getPhase } = await createPhone();
    await play();
    await emitEvents('servicesReset');
    expect([getPhase(), state.openCount, state.openStreams.length]).toEqual(['stopped', 2, 1]);
  });

  test('a failed stream start is retried', async () => {
    const { state, emitEvents } = await createPhone();
    state.failingOpenCount = 2;
    await emitEvents('streamFailed');
    expect(state.openStreams).toHaveLength(1);
  });

  test('a stream that keeps failing is reported, and the next pad tries again', async () => {
    const { state, emitEvents, tapPad, listMessageTexts } = await createPhone();
    state.failingOpenCount = 3;
    await emitEvents('streamFailed');
    expect(listMessageTexts()).toEqual([expect.stringContaining('Sound is not available')]);
    await tapPad();
    expect(state.openStreams).toHaveLength(1);
  });
});

describe('interruptions', () => {
  test('a call stops the transport and closes the stream', async () => {
    const { state, play, emitEvents, getPhase } = await createPhone();
    await play();
    await emitEvents('interruptionBegan');
    expect([getPhase(), state.openStreams]).toEqual(['stopped', []]);
  });

  test('a call releases held notes', async () => {
    const { session, performance, ports, emitEvents, renderSeconds } = await createPhone();
    const { sound } = findFactoryPreset('va-init');
    performance.noteOn(session.applyEdit((project) => addInstrument(project, 'Lead', sound)).value, 60, 100);
    await renderSeconds(0.1);
    expect(ports.audioEngine.pollStatus().activeVoiceCount).toBe(1);
    await emitEvents('interruptionBegan', 'interruptionEnded');
    await renderSeconds(2);
    expect(ports.audioEngine.pollStatus().activeVoiceCount).toBe(0);
  });

  test('a call saves the take', async () => {
    const { session, startTake, emitEvents, renderSeconds } = await createPhone();
    const { recording } = await startTake();
    await emitEvents('interruptionBegan');
    await renderSeconds(0.1);
    await recording;
    expect(session.getProject().takes).toHaveLength(1);
  });

  test('Play works afterwards although no end of the interruption arrives', async () => {
    const { state, play, emitEvents, getPhase } = await createPhone();
    await emitEvents('interruptionBegan');
    await play();
    expect([getPhase(), state.openStreams.length, state.hasFocus]).toEqual(['starting', 1, true]);
  });

  test('Record works afterwards although no end of the interruption arrives', async () => {
    const { state, input, emitEvents } = await createPhone();
    await emitEvents('interruptionBegan');
    await input.openInput('microphone');
    expect(state.openStreams).toMatchObject([{ inputId: 'microphone' }]);
  });

  test('Play during a call stays stopped', async () => {
    const { state, play, emitEvents, getPhase } = await createPhone();
    state.isInCall = true;
    await emitEvents('interruptionBegan');
    await play();
    expect([getPhase(), state.openStreams]).toEqual(['stopped', []]);
  });

  test('other apps keep the focus until the first sound', async () => {
    const { state, tapPad } = await createPhone();
    expect(state.hasFocus).toBe(false);
    await tapPad();
    expect(state.hasFocus).toBe(true);
  });
});

describe('background', () => {
  test('locking the screen does not end playback', async () => {
    const { state, play, lockScreen } = await createPhone();
    await play();
    await lockScreen();
    expect([state.openCount, state.openStreams.length, state.work.isPlaying]).toEqual([1, 1, true]);
  });

  test('locking the screen does not end a take', async () => {
    const { state, recorder, startTake, lockScreen } = await createPhone();
    await startTake();
    await lockScreen();
    expect([recorder.store.getState().phase, state.work.isRecording]).toEqual(['recording', true]);
    expect(state.openStreams).toMatchObject([{ inputId: 'microphone' }]);
  });

  test('an idle, backgrounded app holds no stream and no focus', async () => {
    const { state, tapPad, lockScreen } = await createPhone();
    await tapPad();
    await lockScreen();
    await tapPad();
    expect([state.openStreams, state.hasFocus]).toEqual([[], false]);
  });

  test('an armed microphone is closed in the background and opened on return', async () => {
    const { state, input, ports, lockScreen, runAction } = await createPhone();
    await input.openInput('microphone');
    await lockScreen();
    expect(state.openStreams).toEqual([]);
    await runAction(() => ports.appLifecycle.emitState('foreground'));
    expect(state.openStreams).toMatchObject([{ inputId: 'microphone' }]);
  });

  test('a take that ends in the background closes the microphone', async () => {
    const { state, recorder, startTake, lockScreen, renderSeconds } = await createPhone();
    await startTake();
    await lockScreen();
    recorder.stopRecording();
    await renderSeconds(0.5);
    expect(state.openStreams).toEqual([]);
  });

  test('a microphone that opens after the app has left the screen is closed', async () => {
    const { state, input, lockScreen, runAction } = await createPhone();
    const opening = input.openInput('microphone');
    await lockScreen();
    await runAction(() => opening);
    expect(state.openStreams).toEqual([]);
  });

  test('the screen stays on while notes are recorded', async () => {
    const { ports, performance, runAction } = await createPhone();
    await runAction(performance.startRecording);
    expect(ports.appWindow.state.isKeptAwake).toBe(true);
  });

  test('Stop in the notification ends playback and closes the stream', async () => {
    const { state, play, lockScreen, emitEvents } = await createPhone();
    await play();
    await lockScreen();
    await emitEvents('stopRequested');
    expect([state.openStreams, state.work.isPlaying]).toEqual([[], false]);
  });

  test('a backgrounded export is declared as work until it finishes', async () => {
    const { state, ports, startExport } = await createPhone();
    const job = startExport();
    ports.appLifecycle.emitState('background');
    expect(state.work.isExporting).toBe(true);
    expect([(await job).state, state.work.isExporting]).toEqual(['done', false]);
  });

  test('an export whose background time runs out reports the failure', async () => {
    const { startExport, emitEvents, listMessageTexts } = await createPhone();
    await Promise.all([startExport(), emitEvents('backgroundTimeExpired')]);
    expect(listMessageTexts()).toEqual([expect.stringContaining('stopped the export')]);
  });
});

describe('input', () => {
  test('a denied microphone leaves the output open', async () => {
    const { state, input } = await createPhone();
    state.allowsMicrophone = false;
    expect(await input.openInput('microphone')).toBe(false);
    expect(state.openStreams).toMatchObject([{ inputId: undefined }]);
  });

  test('playback works after the microphone permission is revoked', async () => {
    const { state, input, ports, play, lockScreen, runAction, renderSeconds, getPhase } = await createPhone();
    await input.openInput('microphone');
    await lockScreen();
    state.allowsMicrophone = false;
    await runAction(() => ports.appLifecycle.emitState('foreground'));
    await play();
    await renderSeconds(0.1);
    expect([input.store.getState().status, getPhase()]).toEqual(['denied', 'playing']);
  });

  test('an input that does not start leaves the output open', async () => {
    const { state, input, runAction } = await createPhone();
    state.failingOpenCount = 3;
    await runAction(async () => expect(await input.openInput('microphone')).toBe(false));
    expect(state.openStreams).toMatchObject([{ inputId: undefined }]);
  });

  test('disarming closes the microphone', async () => {
    const { state, input, runAction } = await createPhone();
    await input.openInput('microphone');
    await runAction(input.closeInput);
    expect(state.openStreams).toMatchObject([{ inputId: undefined }]);
  });

  test('disarming during the permission dialog keeps the microphone closed', async () => {
    const { state } = await createPhone();
    const opening = runtime.ports.audioInput.openInput('microphone');
    runtime.ports.audioInput.closeInput();
    expect([await opening, state.work.isRecording]).toEqual(['unavailable', false]);
  });

  test('an unplugged input is reported as lost', async () => {
    const { state, emitEvents } = await createPhone();
    const listener = jest.fn();
    runtime.ports.audioInput.subscribe(listener);
    await runtime.ports.audioInput.openInput('usb');
    state.inputs = state.inputs.filter(({ id }) => id !== 'usb');
    await emitEvents('devicesChanged');
    expect(listener).toHaveBeenCalledWith({ type: 'inputLost', reason: 'unplugged' });
  });

  test('capturing other apps gives up the focus, so that they keep playing', async () => {
    const { state, input, tapPad, play } = await createPhone();
    await tapPad();
    await input.openInput('internal');
    await play();
    expect([state.isCapturing, state.hasFocus]).toEqual([true, false]);
  });

  test('the screen stays on while the input is open', async () => {
    const { input, ports } = await createPhone();
    await input.openInput('microphone');
    expect(ports.appWindow.state.isKeptAwake).toBe(true);
    input.closeInput();
    expect(ports.appWindow.state.isKeptAwake).toBe(false);
  });

  test('no haptic plays while the microphone is open', async () => {
    const { input, ports } = await createPhone();
    runtime.ports.haptics.playHaptic('tick');
    await input.openInput('microphone');
    runtime.ports.haptics.playHaptic('impact');
    expect(ports.haptics.playedKinds).toEqual(['tick']);
  });
});

describe('a microphone that the system silences', () => {
  async function silenceTake() {
    const phone = await createPhone();
    const { recording } = await phone.startTake();
    await phone.emitEvents('inputSilenced');
    await phone.renderSeconds(0.1);
    await recording;
    return phone;
  }

  test('ends the take and keeps it', async () => {
    const { session, recorder } = await silenceTake();
    expect([recorder.store.getState().phase, session.getProject().takes.length]).toEqual(['idle', 1]);
  });

  test('says once why the take ended', async () => {
    const { listMessageTexts } = await silenceTake();
    expect(listMessageTexts()).toEqual([expect.stringMatching(/^Recording stopped.*privacy switch/)]);
  });

  test('can be opened again', async () => {
    const { state, input } = await silenceTake();
    await input.openInput('microphone');
    expect(state.openStreams).toMatchObject([{ inputId: 'microphone' }]);
  });

  test('closes with a message while it is only armed', async () => {
    const { input, emitEvents, listMessageTexts } = await createPhone();
    await input.openInput('microphone');
    await emitEvents('inputSilenced');
    expect(input.store.getState().status).toBe('closed');
    expect(listMessageTexts()).toEqual([expect.stringMatching(/^The microphone is in use/)]);
  });

  test('leaves playback running', async () => {
    const { state, input, play, emitEvents, getPhase } = await createPhone();
    await input.openInput('microphone');
    await play();
    await emitEvents('inputSilenced');
    expect(state.openStreams).toMatchObject([{ inputId: undefined }]);
    expect(getPhase()).not.toBe('stopped');
  });

  test('does not end a capture of other apps that replaced it', async () => {
    const { state, input, emitEvents } = await createPhone();
    await input.openInput('internal');
    await emitEvents('inputSilenced');
    expect(state.isCapturing).toBe(true);
  });
});

test('changing the buffer size reopens the stream and keeps the position', async () => {
  const { state, settings, ports, play, runAction, renderSeconds, getPhase } = await createPhone();
  await play();
  await renderSeconds(0.5);
  const { positionTick } = ports.audioEngine.pollStatus();
  await runAction(() => settings.update({ bufferFrameCount: 1024 }));
  await renderSeconds(0.1);
  expect(state.openStreams).toMatchObject([{ bufferFrameCount: 1024 }]);
  expect(getPhase()).toBe('playing');
  expect(ports.audioEngine.pollStatus().positionTick).toBeGreaterThan(positionTick);
});

test('changing the buffer size updates the recording offset', async () => {
  const { input, settings, runAction, renderSeconds } = await createPhone();
  async function measureRoundTrip(bufferFrameCount) {
    await runAction(() => settings.update({ bufferFrameCount }));
    await renderSeconds(0.1);
    return input.getRoundTripSeconds();
  }
  expect((await measureRoundTrip(1024)) - (await measureRoundTrip(256))).toBeCloseTo(768 / 48000, 6);
});
