// The AudioDecoder port on the phone's codecs.
import { throwIfCancelled } from '../core/errors';
import type { AudioDecoder } from '../platform/AudioDecoder';
import NativeMediaFiles from './specs/NativeMediaFiles';
import { resolvePath } from './storageRoot';

export const phoneAudioDecoder: AudioDecoder = {
  async decodeToWav(inputPath, outputPath, maximumSeconds, { onProgress, signal } = {}) {
    throwIfCancelled(signal);
    const cancelDecoding = (): void => NativeMediaFiles.cancelDecoding();
    const subscription = NativeMediaFiles.onDecodingProgress((ratio) => onProgress?.(ratio));
    signal?.addEventListener('abort', cancelDecoding);
    try {
      return await NativeMediaFiles.decodeToWav(
        resolvePath(inputPath),
        resolvePath(outputPath),
        maximumSeconds,
      );
    } finally {
      signal?.removeEventListener('abort', cancelDecoding);
      subscription.remove();
    }
  },
};
