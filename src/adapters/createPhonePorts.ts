// The ports that index.js hands to App.
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import { createAudioEngine } from '../audio/client/createAudioEngine';
import { createAudioLifecycle } from '../audio/lifecycle/createAudioLifecycle';
import { createMidiPort } from '../midi/createMidiPort';
import type { AppLifecycle } from '../platform/AppLifecycle';
import type { AppWindow } from '../platform/AppWindow';
import type { Haptics } from '../platform/Haptics';
import type { Ports } from '../platform/Ports';
import { createEngineBinding } from './createEngineBinding';
import { phoneAudioDecoder } from './phoneAudioDecoder';
import { phoneAudioDevice } from './phoneAudioDevice';
import { phoneFilePicker, phoneIncomingFiles } from './phoneFileInputs';
import { phoneFileSystem } from './phoneFileSystem';
import { phoneMidiTransport } from './phoneMidiTransport';
import { phoneShareSheet } from './phoneShareSheet';
import { phoneZipArchive } from './phoneZipArchive';
import NativeAppWindow from './specs/NativeAppWindow';
import NativeAudioEngine from './specs/NativeAudioEngine';
import { createStorageRoot, STORAGE_ROOT } from './storageRoot';

const HAPTIC_TYPES = {
  tick: 'selection',
  impact: 'impactLight',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
} as const;

const haptics: Haptics = { playHaptic: (kind) => trigger(HAPTIC_TYPES[kind]) };

/** iOS is `inactive` under a system dialog or Control Center, where the app is still on screen. */
const appLifecycle: AppLifecycle = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'background' ? 'background' : 'foreground'),
    );
    return () => subscription.remove();
  },
};

const appWindow: AppWindow = {
  setKeepAwake: (isOn) => NativeAppWindow.setKeepAwake(isOn),
  setGestureExclusion: (top, height) => NativeAppWindow.setGestureExclusion(top, height),
  getGestureInsets: () => NativeAppWindow.getGestureInsets(),
};

export function createPhonePorts(): Ports {
  createStorageRoot().catch(console.warn);
  const audioEngine = createAudioEngine(createEngineBinding(NativeAudioEngine, STORAGE_ROOT));
  return {
    ...createAudioLifecycle(phoneAudioDevice, { appWindow, audioEngine, haptics }),
    appLifecycle,
    appWindow,
    audioDecoder: phoneAudioDecoder,
    filePicker: phoneFilePicker,
    fileSystem: phoneFileSystem,
    incomingFiles: phoneIncomingFiles,
    keyValueStore: createAsyncStorage('tactus'),
    midiPort: createMidiPort(phoneMidiTransport),
    shareSheet: phoneShareSheet,
    zipArchive: phoneZipArchive,
  };
}
