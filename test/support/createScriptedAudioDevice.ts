// An AudioDevice whose hardware a test scripts. It lists every open stream, so a leaked one shows.
import type {
  AudioDevice,
  AudioDeviceEvent,
  BackgroundWork,
  StreamSettings,
} from '../../src/platform/AudioDevice';
import type { AudioRoute, InputSource } from '../../src/platform/AudioInput';

export function createScriptedAudioDevice(onOpen?: (settings: StreamSettings) => void) {
  let listener: (event: AudioDeviceEvent) => void = () => undefined;
  const state = {
    openStreams: [] as (StreamSettings & { routeId: string })[],
    openCount: 0,
    failingOpenCount: 0,
    isInCall: false,
    hasFocus: false,
    isCapturing: false,
    allowsMicrophone: true,
    allowsCapture: true,
    work: { isPlaying: false, isRecording: false, isExporting: false } as BackgroundWork,
    route: { id: 'headphones', kind: 'wired', name: 'Headphones' } as AudioRoute,
    inputs: [
      { id: 'microphone', kind: 'microphone', name: 'Microphone', channelCount: 1 },
      { id: 'usb', kind: 'external', name: 'Interface', channelCount: 2 },
      { id: 'internal', kind: 'internal', name: 'Other apps', channelCount: 2 },
    ] as InputSource[],
  };
  const device: AudioDevice = {
    async openStreams(settings) {
      state.failingOpenCount -= 1;
      if (state.failingOpenCount >= 0 || state.isInCall) throw new Error('The stream did not start');
      state.openCount += 1;
      onOpen?.(settings);
      state.openStreams.push({ ...settings, routeId: state.route.id });
    },
    closeStreams: async () => void state.openStreams.pop(),
    requestFocus: async () => (state.hasFocus = !state.isInCall),
    abandonFocus: () => void (state.hasFocus = false),
    startCapture: async () => (state.isCapturing = state.allowsCapture),
    stopCapture: () => void (state.isCapturing = false),
    setBackgroundWork: (work) => void (state.work = work),
    listInputs: async () => state.inputs,
    getRoute: async () => state.route,
    requestMicrophonePermission: async () => state.allowsMicrophone,
    openSystemSettings: () => undefined,
    setEventListener: (nextListener) => void (listener = nextListener),
  };
  return { ...device, state, emitEvent: (event: AudioDeviceEvent) => listener(event) };
}
