// AudioDevice over the audio session's TurboModule and react-native-permissions.
import { Platform } from 'react-native';
import { openSettings, PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import type { AudioDevice, AudioDeviceEvent } from '../platform/AudioDevice';
import type { AudioRoute, InputSource } from '../platform/AudioInput';
import NativeAudioSession from './specs/NativeAudioSession';

const MICROPHONE_PERMISSION =
  Platform.OS === 'ios' ? PERMISSIONS.IOS.MICROPHONE : PERMISSIONS.ANDROID.RECORD_AUDIO;

export const phoneAudioDevice: AudioDevice = {
  openStreams: ({ bufferFrameCount, inputId = '' }) =>
    NativeAudioSession.openStreams(bufferFrameCount, inputId),
  closeStreams: () => NativeAudioSession.closeStreams(),
  requestFocus: () => NativeAudioSession.requestFocus(),
  abandonFocus: () => NativeAudioSession.abandonFocus(),
  startCapture: () => NativeAudioSession.startCapture(),
  stopCapture: () => NativeAudioSession.stopCapture(),
  setBackgroundWork: ({ isPlaying, isRecording, isExporting }) =>
    NativeAudioSession.setBackgroundWork(isPlaying, isRecording, isExporting),
  listInputs: () => NativeAudioSession.listInputs() as Promise<InputSource[]>,
  getRoute: () => NativeAudioSession.getRoute() as Promise<AudioRoute>,
  requestMicrophonePermission: async () => (await request(MICROPHONE_PERMISSION)) === RESULTS.GRANTED,
  openSystemSettings: () => void openSettings('application'),
  setEventListener(listener) {
    NativeAudioSession.onDeviceEvent((event) => listener(event as AudioDeviceEvent));
  },
};
