import { createScriptedPhone } from '../../../../test/support/createScriptedPhone';

describe('input', () => {
  test('a denied microphone leaves the output open', async () => {
    const { state, input } = await createScriptedPhone();
    state.allowsMicrophone = false;
    expect(await input.openInput('microphone')).toBe(false);
    expect(state.openStreams).toMatchObject([{ inputId: undefined }]);
  });

  test('playback works after the microphone permission is revoked', async () => {
    const { state, input, ports, play, lockScreen, runAction, renderSeconds, getPhase } =
      await createScriptedPhone();
    await input.openInput('microphone');
    await lockScreen();
    state.allowsMicrophone = false;
    await runAction(() => ports.appLifecycle.emitState('foreground'));
    await play();
    await renderSeconds(0.1);
    expect([input.store.getState().status, getPhase()]).toEqual(['denied', 'playing']);
  });

  test('an input that does not start leaves the output open', async () => {
    const { state, input, runAction } = await createScriptedPhone();
    state.failingOpenCount = 3;
    await runAction(async () => expect(await input.openInput('microphone')).toBe(false));
    expect(state.openStreams).toMatchObject([{ inputId: undefined }]);
  });

  test('disarming closes the microphone', async () => {
    const { state, input, runAction } = await createScriptedPhone();
    await input.openInput('microphone');
    await runAction(input.closeInput);
    expect(state.openStreams).toMatchObject([{ inputId: undefined }]);
  });

  test('disarming during the permission dialog keeps the microphone closed', async () => {
    const { state, lifecyclePorts } = await createScriptedPhone();
    const opening = lifecyclePorts.audioInput.openInput('microphone');
    lifecyclePorts.audioInput.closeInput();
    expect([await opening, state.work.isRecording]).toEqual(['unavailable', false]);
  });

  test('an unplugged input is reported as lost', async () => {
    const { state, emitEvents, lifecyclePorts } = await createScriptedPhone();
    const listener = jest.fn();
    lifecyclePorts.audioInput.subscribe(listener);
    await lifecyclePorts.audioInput.openInput('usb');
    state.inputs = state.inputs.filter(({ id }) => id !== 'usb');
    await emitEvents('devicesChanged');
    expect(listener).toHaveBeenCalledWith({ type: 'inputLost', reason: 'unplugged' });
  });

  test('capturing other apps gives up the focus, so that they keep playing', async () => {
    const { state, input, tapPad, play } = await createScriptedPhone();
    await tapPad();
    await input.openInput('internal');
    await play();
    expect([state.isCapturing, state.hasFocus]).toEqual([true, false]);
  });

  test('the screen stays on while the input is open', async () => {
    const { input, ports } = await createScriptedPhone();
    await input.openInput('microphone');
    expect(ports.appWindow.state.isKeptAwake).toBe(true);
    input.closeInput();
    expect(ports.appWindow.state.isKeptAwake).toBe(false);
  });

  test('no haptic plays while the microphone is open', async () => {
    const { input, ports, lifecyclePorts } = await createScriptedPhone();
    lifecyclePorts.haptics.playHaptic('tick');
    await input.openInput('microphone');
    lifecyclePorts.haptics.playHaptic('impact');
    expect(ports.haptics.playedKinds).toEqual(['tick']);
  });
});

describe('a microphone that the system silences', () => {
  async function silenceTake() {
    const phone = await createScriptedPhone();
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
    const { input, emitEvents, listMessageTexts } = await createScriptedPhone();
    await input.openInput('microphone');
    await emitEvents('inputSilenced');
    expect(input.store.getState().status).toBe('closed');
    expect(listMessageTexts()).toEqual([expect.stringMatching(/^The microphone is in use/)]);
  });

  test('leaves playback running', async () => {
    const { state, input, play, emitEvents, getPhase } = await createScriptedPhone();
    await input.openInput('microphone');
    await play();
    await emitEvents('inputSilenced');
    expect(state.openStreams).toMatchObject([{ inputId: undefined }]);
    expect(getPhase()).not.toBe('stopped');
  });

  test('does not end a capture of other apps that replaced it', async () => {
    const { state, input, emitEvents } = await createScriptedPhone();
    await input.openInput('internal');
    await emitEvents('inputSilenced');
    expect(state.isCapturing).toBe(true);
  });
});
