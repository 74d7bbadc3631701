// The browser's stand-ins for the ports through which files come in and go out.
import { createId } from '../../src/core/ids';
import { getFileName } from '../../src/core/paths';
import type { AudioDecoder } from '../../src/platform/AudioDecoder';
import type { FilePicker, PickedFile } from '../../src/platform/FilePicker';
import type { ShareOutcome, ShareSheet } from '../../src/platform/ShareSheet';
import { TEMPORARY_DIRECTORY } from '../../src/storage/layout';
import { encodeWav } from '../storage/wavBytes';
import type { FileWorker } from './createPreviewEngine';

/** A browser decodes at a rate of the caller's choosing and does not tell the file's own. */
const DECODED_SAMPLE_RATE = 48000;

export function createBrowserFilePicker(worker: FileWorker): FilePicker {
  async function copyFile(file: File): Promise<PickedFile> {
    const path = `${TEMPORARY_DIRECTORY}/${createId()}`;
    await worker.writeFile(path, new Uint8Array(await file.arrayBuffer()));
    return { path, name: file.name };
  }

  return {
    async pickFiles({ allowsMultiple }) {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
        multiple: allowsMultiple,
      });
      await new Promise((resolve) => {
        input.onchange = input.oncancel = resolve;
        input.click();
      });
      return Promise.all([...(input.files ?? [])].map(copyFile));
    },
  };
}

/** Sharing and saving both download the files. */
export function createBrowserShareSheet(worker: FileWorker): ShareSheet {
  async function downloadFiles(paths: readonly string[], mimeType: string): Promise<ShareOutcome> {
    for (const path of paths) {
      const href = URL.createObjectURL(new Blob([await worker.readFile(path)], { type: mimeType }));
      Object.assign(document.createElement('a'), { href, download: getFileName(path) }).click();
    }
    return 'completed';
  }

  return { shareFiles: downloadFiles, saveFile: (path, mimeType) => downloadFiles([path], mimeType) };
}

function rejectOnAbort(signal: AbortSignal | undefined): Promise<never> {
  return new Promise((_, reject) => signal?.addEventListener('abort', () => reject(signal.reason)));
}

/** A browser reports no progress and cannot stop decoding, so cancelling only stops the wait. */
export function createBrowserAudioDecoder(worker: FileWorker): AudioDecoder {
  return {
    async decodeToWav(inputPath, outputPath, maximumSeconds, { signal } = {}) {
      const context = new OfflineAudioContext(1, 1, DECODED_SAMPLE_RATE);
      const { buffer } = await worker.readFile(inputPath);
      signal?.throwIfAborted();
      const audio = await Promise.race([context.decodeAudioData(buffer), rejectOnAbort(signal)]);
      const channels = Array.from({ length: audio.numberOfChannels }, (_, channel) =>
        audio
          .getChannelData(channel)
          .subarray(0, maximumSeconds * audio.sampleRate)
          .map((sample) => Math.max(-1, Math.min(1, sample))),
      );
      await worker.writeFile(outputPath, encodeWav(channels, audio.sampleRate));
      return { leadingPaddingFrames: 0, trailingPaddingFrames: 0 };
    },
  };
}
