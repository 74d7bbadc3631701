// EngineBinding over the C++ TurboModule. It imports no React Native code, so the native binding test runs it too.
import type { EngineBinding, EngineNotification } from '../audio/EngineBinding';
import type { Spec } from './specs/NativeAudioEngine';

export function createEngineBinding(module: Spec, rootDirectory: string): EngineBinding {
  module.startHost(rootDirectory);
  return {
    sendCommand: (json) => module.sendCommand(json),
    sendEvent: (type, handle, first, second) => module.sendEvent(type, handle, first, second),
    startJob: (jobId, json) => module.startJob(jobId, json),
    cancelJob: (jobId) => module.cancelJob(jobId),
    readStatus: () => module.readStatus() as Float64Array,
    setNotificationListener(listener) {
      module.onNotificationQueued(() => listener(module.takeNotification() as EngineNotification));
    },
    readTextFile: (path) => module.readTextFile(path),
    writeTextFileAtomically: (path, text) => module.writeTextFileAtomically(path, text),
  };
}
