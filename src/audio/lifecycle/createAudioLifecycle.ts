// The policy for focus, interruptions, routes and background work, which is the same on both phones.
import { shallow } from 'zustand/vanilla/shallow';
import { findById } from '../../core/arrays';
import { createEmitter } from '../../core/emitter';
import type {
  AudioDevice,
  AudioDeviceEvent,
  BackgroundWork,
  StreamSettings,
} from '../../platform/AudioDevice';
import type { AudioInputEvent, InputLossReason, OpenInputOutcome } from '../../platform/AudioInput';
import type { AudioDemand, AudioOutputEvent } from '../../platform/AudioOutput';
import type { Ports } from '../../platform/Ports';
import type { AudioEngine } from '../AudioEngine';
import { createStreamController } from './createStreamController';
import {
  createAudioLifecycleState,
  getBackgroundWork,
  getRequiredStreams,
  isOutputNeeded,
} from './lifecycleState';

type LifecyclePorts = Pick<Ports, 'audioEngine' | 'audioInput' | 'audioOutput' | 'haptics'>;

/** `prepareOutput` runs before each call that makes a sound, and returns false when nothing could hear it. */
function guardSoundCalls(engine: AudioEngine, prepareOutput: () => boolean): AudioEngine {
  function guardCall<Arguments extends unknown[]>(call: (...args: Arguments) => void): typeof call {
    return (...args) => {
      if (prepareOutput()) call(...args);
    };
  }
  return {
    ...engine,
    triggerPad: guardCall(engine.triggerPad),
    noteOn: guardCall(engine.noteOn),
    playPreview: guardCall(engine.playPreview),
  };
}

/** Returns the ports that depend on the device's state. `audioEngine` and `haptics` replace the ones passed in. */
export function createAudioLifecycle(
  device: AudioDevice,
  { appWindow, audioEngine, haptics }: Pick<Ports, 'appWindow' | 'audioEngine' | 'haptics'>,
): LifecyclePorts {
  const state = createAudioLifecycleState();
  const inputEvents = createEmitter<AudioInputEvent>();
  const outputEvents = createEmitter<AudioOutputEvent>();
  const streams = createStreamController(device, {
    getRequiredStreams: () => getRequiredStreams(state),
    onOpenFailed: handleOpenFailure,
  });
  let declaredWork: BackgroundWork = getBackgroundWork(state);
  /** Rises with each openInput and closeInput, so that a request that waited on a dialog knows it was replaced. */
  let inputRequestId = 0;
  let isOpeningInput = false;
  let isKeptAwake = false;

  function applyState(): Promise<void> {
    const work = getBackgroundWork(state);
    const shouldKeepAwake = work.isRecording || state.demand.isPerforming;
    if (shouldKeepAwake !== isKeptAwake) appWindow.setKeepAwake(shouldKeepAwake);
    isKeptAwake = shouldKeepAwake;
    if (!shallow(work, declaredWork)) device.setBackgroundWork(work);
    declaredWork = work;
    // Holding the focus would silence the app whose audio is being captured.
    if (state.hasFocus && (!getRequiredStreams(state) || state.input?.kind === 'internal')) {
      state.hasFocus = false;
      device.abandonFocus();
    }
    return streams.updateStreams();
  }

  function releaseInput(): void {
    if (state.input?.kind === 'internal') device.stopCapture();
    state.input = undefined;
  }

  function loseInput(reason: InputLossReason): void {
    if (!state.input) return;
    releaseInput();
    if (!isOpeningInput) inputEvents.emitEvent({ type: 'inputLost', reason });
  }

  function pauseAudio(reason: InputLossReason = 'interrupted'): void {
    loseInput(reason);
    outputEvents.emitEvent('pauseRequired');
  }

  function handleOpenFailure({ inputId }: StreamSettings): void {
    if (inputId === undefined) {
      loseInput('interrupted');
      outputEvents.emitEvent('outputFailed');
    } else if (inputId === state.input?.id) {
      loseInput('unplugged');
    }
    if (inputId !== undefined || !shallow(getBackgroundWork(state), declaredWork)) void applyState();
  }

  async function acquireFocus(): Promise<void> {
    if (state.hasFocus || state.input?.kind === 'internal') return;
    state.hasFocus = true;
    if (!(await device.requestFocus())) handleDeviceEvent('interruptionBegan');
  }

  /** The user's own action ends an interruption, because the system may never report its end. */
  function prepareOutput(): boolean {
    if (!isOutputNeeded(state)) return false;
    const isClosed = state.isInterrupted || !streams.isOpen();
    state.isInterrupted = false;
    void acquireFocus();
    if (isClosed) void applyState();
    return true;
  }

  async function followDevices(): Promise<void> {
    const { input } = state;
    const isInputGone = input && !findById(await device.listInputs(), input.id);
    if (isInputGone && input === state.input) loseInput('unplugged');
    await streams.invalidateIfRouteChanged();
    await applyState();
    inputEvents.emitEvent({ type: 'devicesChanged' });
  }

  function handleDeviceEvent(event: AudioDeviceEvent): void {
    switch (event) {
      case 'interruptionBegan':
        state.isInterrupted = true;
        streams.invalidateStreams();
        pauseAudio();
        break;
      case 'interruptionEnded':
        state.isInterrupted = false;
        break;
      case 'outputUnplugged':
        // A monitored input would feed back through the speaker.
        pauseAudio('outputUnplugged');
        break;
      case 'devicesChanged':
        return void followDevices().catch(console.warn);
      case 'streamFailed':
        streams.invalidateStreams();
        break;
      case 'inputSilenced':
        streams.invalidateStreams();
        if (state.input?.kind !== 'internal') loseInput('silenced');
        break;
      case 'servicesReset':
        streams.invalidateStreams();
        pauseAudio();
        break;
      case 'captureEnded':
        if (state.input?.kind === 'internal') loseInput('consentRevoked');
        break;
      case 'stopRequested':
        pauseAudio();
        break;
      case 'backgroundTimeExpired':
        return outputEvents.emitEvent(event);
    }
    void applyState();
  }

  function setDemand(demand: AudioDemand): void {
    const previous = state.demand;
    state.demand = demand;
    if (demand.isForeground && !previous.isForeground) state.isInterrupted = false;
    if (demand.isPlaying && !previous.isPlaying) prepareOutput();
    if (!isOutputNeeded(state) && streams.isOpen()) {
      audioEngine.releaseAllNotes();
      audioEngine.stopPreview();
    }
    void applyState();
  }

  function closeInput(): void {
    inputRequestId += 1;
    releaseInput();
    void applyState();
  }

  async function openInput(sourceId: string): Promise<OpenInputOutcome> {
    closeInput();
    const requestId = inputRequestId;
    if (!(await device.requestMicrophonePermission())) return 'permissionDenied';
    const source = findById(await device.listInputs(), sourceId);
    if (!source || requestId !== inputRequestId) return 'unavailable';
    if (source.kind === 'internal' && !(await device.startCapture())) return 'consentDeclined';
    if (requestId !== inputRequestId) {
      device.stopCapture();
      return 'unavailable';
    }
    state.input = source;
    isOpeningInput = true;
    prepareOutput();
    await applyState();
    isOpeningInput = false;
    return state.input === source ? 'opened' : 'unavailable';
  }

  device.setEventListener(handleDeviceEvent);

  return {
    audioEngine: guardSoundCalls(audioEngine, prepareOutput),
    audioInput: {
      openInput,
      closeInput,
      listSources: device.listInputs,
      getRoute: device.getRoute,
      openSystemSettings: device.openSystemSettings,
      subscribe: inputEvents.subscribe,
    },
    audioOutput: { setDemand, subscribe: outputEvents.subscribe },
    haptics: {
      // The microphone would record the motor.
      playHaptic: (kind) => (state.input ? undefined : haptics.playHaptic(kind)),
    },
  };
}
