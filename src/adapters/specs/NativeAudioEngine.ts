// The C++ TurboModule in engine/bindings/turbo/. Codegen has no typed arrays, so they are declared as objects.
import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Comes before every other call. `rootDirectory` is absolute. */
  startHost(rootDirectory: string): void;
  sendCommand(json: string): void;
  sendEvent(type: number, handle: number, first: number, second: number): void;
  startJob(jobId: number, json: string): void;
  cancelJob(jobId: number): void;
  /** Returns a Float64Array. */
  readStatus(): CodegenTypes.UnsafeObject;
  /** Returns the oldest EngineNotification. Call it once for each onNotificationQueued. */
  takeNotification(): CodegenTypes.UnsafeObject;
  readTextFile(path: string): Promise<string>;
  writeTextFileAtomically(path: string, text: string): Promise<void>;
  readonly onNotificationQueued: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeAudioEngine');
