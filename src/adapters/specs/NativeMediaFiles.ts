// The TurboModule for the system's audio decoders and for files that other apps hand over. Paths are absolute.
import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

type NativeDecodedAudio = { leadingPaddingFrames: number; trailingPaddingFrames: number };
type NativeIncomingFile = { uri: string; name: string };

export interface Spec extends TurboModule {
  decodeToWav(inputPath: string, outputPath: string, maximumSeconds: number): Promise<NativeDecodedAudio>;
  /** Makes the running decodeToWav reject. */
  cancelDecoding(): void;
  /** From 0 to 1, at most once for each percent. */
  readonly onDecodingProgress: CodegenTypes.EventEmitter<number>;
  /** Returns each file once, including those that launched the app. */
  takeIncomingFiles(): Promise<NativeIncomingFile[]>;
  readonly onFilesArrived: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeMediaFiles');
