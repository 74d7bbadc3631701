// The ports that the preview hands to App: the real engine, and the browser in place of the phone.
import { createAudioEngine } from '../../src/audio/client/createAudioEngine';
import { createMidiPort } from '../../src/midi/createMidiPort';
import type { AppLifecycle } from '../../src/platform/AppLifecycle';
import type { KeyValueStore } from '../../src/platform/KeyValueStore';
import type { Ports } from '../../src/platform/Ports';
import { createRecordingAppWindow } from '../standIns/createRecordingAppWindow';
import { createRecordingHaptics } from '../standIns/createRecordingHaptics';
import { createScriptedAudioOutput } from '../standIns/createScriptedAudioOutput';
import { createScriptedIncomingFiles } from '../standIns/createScriptedIncomingFiles';
import { createBrowserAudioDecoder, createBrowserFilePicker, createBrowserShareSheet } from './browserFiles';
import { browserMidiTransport } from './browserMidiTransport';
import { createBrowserAudioInput } from './createBrowserAudioInput';
import { createPreviewEngine, type PreviewEngine } from './createPreviewEngine';

declare global {
  interface Window {
    /** For end-to-end tests and screenshots, which listen to the output and prepare files. */
    previewEngine?: PreviewEngine;
  }
}

const BROWSER_LIFECYCLE: AppLifecycle = {
  subscribe(listener) {
    const reportState = (): void => listener(document.hidden ? 'background' : 'foreground');
    document.addEventListener('visibilitychange', reportState);
    return () => document.removeEventListener('visibilitychange', reportState);
  },
};

const BROWSER_KEY_VALUE_STORE: KeyValueStore = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
};

/** A plain object of the remote's methods. A Comlink proxy answers every property name, which React's dev tools trip over. */
function unwrapRemote<Port extends object>(remote: object, methodNames: readonly string[]): Port {
  const methods = remote as Record<string, (...args: unknown[]) => unknown>;
  return Object.fromEntries(
    methodNames.map((name) => [name, (...args: unknown[]) => methods[name]?.(...args)]),
  ) as Port;
}

export async function createPreviewPorts(): Promise<Ports> {
  const engine = await createPreviewEngine();
  const { binding, worker } = engine;
  window.previewEngine = engine;
  return {
    appLifecycle: BROWSER_LIFECYCLE,
    appWindow: createRecordingAppWindow(),
    audioDecoder: createBrowserAudioDecoder(worker),
    audioEngine: createAudioEngine(binding),
    audioInput: createBrowserAudioInput(engine.node),
    audioOutput: createScriptedAudioOutput(),
    filePicker: createBrowserFilePicker(worker),
    fileSystem: unwrapRemote(worker.fileSystem, await worker.listMethodNames('fileSystem')),
    haptics: createRecordingHaptics(),
    incomingFiles: createScriptedIncomingFiles(),
    keyValueStore: BROWSER_KEY_VALUE_STORE,
    midiPort: createMidiPort(browserMidiTransport),
    shareSheet: createBrowserShareSheet(worker),
    zipArchive: unwrapRemote(worker.zipArchive, await worker.listMethodNames('zipArchive')),
  };
}
