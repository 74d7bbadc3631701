// The AudioDecoder stand-in: each call writes the WAV file queued for it, or fails as on an unknown codec.
import type { AudioDecoder, DecodedAudio } from '../../src/platform/AudioDecoder';
import type { FileStore } from '../storage/FileStore';
import { writeWholeFile } from '../storage/wholeFiles';

export type ScriptedAudioDecoder = AudioDecoder &
  Readonly<{ queueResult(wavBytes: Uint8Array, padding?: DecodedAudio): void }>;

export function createScriptedAudioDecoder(fileStore: FileStore): ScriptedAudioDecoder {
  const results: Readonly<{ wavBytes: Uint8Array; padding: DecodedAudio }>[] = [];
  return {
    queueResult(wavBytes, padding = { leadingPaddingFrames: 0, trailingPaddingFrames: 0 }) {
      results.push({ wavBytes, padding });
    },
    async decodeToWav(inputPath, outputPath, _maximumSeconds, { onProgress, signal } = {}) {
      const result = results.shift();
      if (!result) throw new Error(`No decoder for ${inputPath}`);
      onProgress?.(0.5);
      signal?.throwIfAborted();
      writeWholeFile(fileStore, outputPath, result.wavBytes);
      return result.padding;
    },
  };
}
