import { createScriptedPhone, flushPromises } from '../../../../test/support/createScriptedPhone';
import { findFactoryPreset } from '../../../instruments/presets/factoryPresets';
import { addInstrument } from '../../../project/edits/instruments';

describe('routes', () => {
  test('unplugging headphones pauses playback', async () => {
    const { play, emitEvents, getPhase } = await createScriptedPhone();
    await play();
    await emitEvents('outputUnplugged');
    expect(getPhase()).toBe('stopped');
  });

  test('unplugging headphones ends a take and says why', async () => {
    const { startTake, emitEvents, renderSeconds, listMessageTexts } = await createScriptedPhone();
    const { recording } = await startTake();
    await emitEvents('outputUnplugged');
    await renderSeconds(0.1);
    await recording;
    expect(listMessageTexts()).toEqual([expect.stringContaining('headphones were unplugged')]);
  });

  test('the stream moves to a new route even when the system reports no failure', async () => {
    const { state, emitEvents } = await createScriptedPhone();
    state.route = { id: 'speaker', kind: 'speaker', name: 'Speaker' };
    await emitEvents('devicesChanged');
    expect(state.openStreams).toMatchObject([{ routeId: 'speaker' }]);
  });

  test('a device that changes no route leaves the stream alone', async () => {
    const { state, emitEvents } = await createScriptedPhone();
    await emitEvents('devicesChanged');
    expect(state.openCount).toBe(1);
  });

  test('20 rapid route changes end with one stream, on the last route', async () => {
    const { state, emitEvents } = await createScriptedPhone();
    for (let index = 1; index <= 20; index += 1) {
      state.route = { ...state.route, id: `route-${index}` };
      void emitEvents('streamFailed', 'devicesChanged');
      await Promise.resolve();
    }
    await flushPromises();
    expect(state.openStreams).toMatchObject([{ routeId: 'route-20' }]);
  });

  test('an audio service reset stops playback and ends with one new stream', async () => {
    const { state, play, emitEvents, getPhase } = await createScriptedPhone();
    await play();
    await emitEvents('servicesReset');
    expect([getPhase(), state.openCount, state.openStreams.length]).toEqual(['stopped', 2, 1]);
  });

  test('a failed stream start is retried', async () => {
    const { state, emitEvents } = await createScriptedPhone();
    state.failingOpenCount = 2;
    await emitEvents('streamFailed');
    expect(state.openStreams).toHaveLength(1);
  });

  test('a stream that keeps failing is reported, and the next pad tries again', async () => {
    const { state, emitEvents, tapPad, listMessageTexts } = await createScriptedPhone();
    state.failingOpenCount = 3;
    await emitEvents('streamFailed');
    expect(listMessageTexts()).toEqual([expect.stringContaining('Sound is not available')]);
    await tapPad();
    expect(state.openStreams).toHaveLength(1);
  });
});

describe('interruptions', () => {
  test('a call stops the transport and closes the stream', async () => {
    const { state, play, emitEvents, getPhase } = await createScriptedPhone();
    await play();
    await emitEvents('interruptionBegan');
    expect([getPhase(), state.openStreams]).toEqual(['stopped', []]);
  });

  test('a call releases held notes', async () => {
    const { session, performance, ports, emitEvents, renderSeconds } = await createScriptedPhone();
    const { sound } = findFactoryPreset('va-init');
    performance.noteOn(session.applyEdit((project) => addInstrument(project, 'Lead', sound)).value, 60, 100);
    await renderSeconds(0.1);
    expect(ports.audioEngine.pollStatus().activeVoiceCount).toBe(1);
    await emitEvents('interruptionBegan', 'interruptionEnded');
    await renderSeconds(2);
    expect(ports.audioEngine.pollStatus().activeVoiceCount).toBe(0);
  });

  test('a call saves the take', async () => {
    const { session, startTake, emitEvents, renderSeconds } = await createScriptedPhone();
    const { recording } = await startTake();
    await emitEvents('interruptionBegan');
    await renderSeconds(0.1);
    await recording;
    expect(session.getProject().takes).toHaveLength(1);
  });

  test('Play works afterwards although no end of the interruption arrives', async () => {
    const { state, play, emitEvents, getPhase } = await createScriptedPhone();
    await emitEvents('interruptionBegan');
    await play();
    expect([getPhase(), state.openStreams.length, state.hasFocus]).toEqual(['starting', 1, true]);
  });

  test('Record works afterwards although no end of the interruption arrives', async () => {
    const { state, input, emitEvents } = await createScriptedPhone();
    await emitEvents('interruptionBegan');
    await input.openInput('microphone');
    expect(state.openStreams).toMatchObject([{ inputId: 'microphone' }]);
  });

  test('Play during a call stays stopped', async () => {
    const { state, play, emitEvents, getPhase } = await createScriptedPhone();
    state.isInCall = true;
    await emitEvents('interruptionBegan');
    await play();
    expect([getPhase(), state.openStreams]).toEqual(['stopped', []]);
  });

  test('other apps keep the focus until the first sound', async () => {
    const { state, tapPad } = await createScriptedPhone();
    expect(state.hasFocus).toBe(false);
    await tapPad();
    expect(state.hasFocus).toBe(true);
  });
});

describe('background', () => {
  test('locking the screen does not end playback', async () => {
    const { state, play, lockScreen } = await createScriptedPhone();
    await play();
    await lockScreen();
    expect([state.openCount, state.openStreams.length, state.work.isPlaying]).toEqual([1, 1, true]);
  });

  test('locking the screen does not end a take', async () => {
    const { state, recorder, startTake, lockScreen } = await createScriptedPhone();
    await startTake();
    await lockScreen();
    expect([recorder.store.getState().phase, state.work.isRecording]).toEqual(['recording', true]);
    expect(state.openStreams).toMatchObject([{ inputId: 'microphone' }]);
  });

  test('an idle, backgrounded app holds no stream and no focus', async () => {
    const { state, tapPad, lockScreen } = await createScriptedPhone();
    await tapPad();
    await lockScreen();
    await tapPad();
    expect([state.openStreams, state.hasFocus]).toEqual([[], false]);
  });

  test('an armed microphone is closed in the background and opened on return', async () => {
    const { state, input, ports, lockScreen, runAction } = await createScriptedPhone();
    await input.openInput('microphone');
    await lockScreen();
    expect(state.openStreams).toEqual([]);
    await runAction(() => ports.appLifecycle.emitState('foreground'));
    expect(state.openStreams).toMatchObject([{ inputId: 'microphone' }]);
  });

  test('a take that ends in the background closes the microphone', async () => {
    const { state, recorder, startTake, lockScreen, renderSeconds } = await createScriptedPhone();
    await startTake();
    await lockScreen();
    recorder.stopRecording();
    await renderSeconds(0.5);
    expect(state.openStreams).toEqual([]);
  });

  test('a microphone that opens after the app has left the screen is closed', async () => {
    const { state, input, lockScreen, runAction } = await createScriptedPhone();
    const opening = input.openInput('microphone');
    await lockScreen();
    await runAction(() => opening);
    expect(state.openStreams).toEqual([]);
  });

  test('the screen stays on while notes are recorded', async () => {
    const { ports, performance, runAction } = await createScriptedPhone();
    await runAction(performance.startRecording);
    expect(ports.appWindow.state.isKeptAwake).toBe(true);
  });

  test('Stop in the notification ends playback and closes the stream', async () => {
    const { state, play, lockScreen, emitEvents } = await createScriptedPhone();
    await play();
    await lockScreen();
    await emitEvents('stopRequested');
    expect([state.openStreams, state.work.isPlaying]).toEqual([[], false]);
  });

  test('a backgrounded export is declared as work until it finishes', async () => {
    const { state, ports, startExport } = await createScriptedPhone();
    const job = startExport();
    ports.appLifecycle.emitState('background');
    expect(state.work.isExporting).toBe(true);
    expect([(await job).state, state.work.isExporting]).toEqual(['done', false]);
  });

  test('an export whose background time runs out reports the failure', async () => {
    const { startExport, emitEvents, listMessageTexts } = await createScriptedPhone();
    await Promise.all([startExport(), emitEvents('backgroundTimeExpired')]);
    expect(listMessageTexts()).toEqual([expect.stringContaining('stopped the export')]);
  });
});

test('changing the buffer size reopens the stream and keeps the position', async () => {
  const { state, settings, ports, play, runAction, renderSeconds, getPhase } = await createScriptedPhone();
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
  const { input, settings, runAction, renderSeconds } = await createScriptedPhone();
  async function measureRoundTrip(bufferFrameCount) {
    await runAction(() => settings.update({ bufferFrameCount }));
    await renderSeconds(0.1);
    return input.getRoundTripSeconds();
  }
  expect((await measureRoundTrip(1024)) - (await measureRoundTrip(256))).toBeCloseTo(768 / 48000, 6);
});
