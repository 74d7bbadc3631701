// The audio device's TurboModule. src/platform/AudioDevice.ts describes each call.
import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

type NativeInput = { id: string; kind: string; name: string; channelCount: number };
type NativeRoute = { id: string; kind: string; name: string };

export interface Spec extends TurboModule {
  /** An empty `inputId` opens the output alone. */
  openStreams(bufferFrameCount: number, inputId: string): Promise<void>;
  closeStreams(): Promise<void>;
  requestFocus(): Promise<boolean>;
  abandonFocus(): void;
  startCapture(): Promise<boolean>;
  stopCapture(): void;
  setBackgroundWork(isPlaying: boolean, isRecording: boolean, isExporting: boolean): void;
  listInputs(): Promise<NativeInput[]>;
  getRoute(): Promise<NativeRoute>;
  /** An AudioDeviceEvent. */
  readonly onDeviceEvent: CodegenTypes.EventEmitter<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeAudioSession');
