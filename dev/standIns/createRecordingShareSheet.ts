// The ShareSheet stand-in: it keeps a copy of every file that leaves the app.
import { getFileName } from '../../src/core/paths';
import type { ShareOutcome, ShareSheet } from '../../src/platform/ShareSheet';
import type { FileStore } from '../storage/FileStore';
import { readWholeFile } from '../storage/wholeFiles';

export type SentFile = Readonly<{
  action: 'share' | 'save';
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}>;
export type RecordingShareSheet = ShareSheet & Readonly<{ sentFiles: readonly SentFile[] }>;

export function createRecordingShareSheet(fileStore: FileStore): RecordingShareSheet {
  const sentFiles: SentFile[] = [];

  async function sendFiles(
    action: SentFile['action'],
    paths: readonly string[],
    mimeType: string,
  ): Promise<ShareOutcome> {
    if (paths.length === 0) throw new Error('paths is empty');
    for (const path of paths) {
      sentFiles.push({ action, name: getFileName(path), mimeType, bytes: readWholeFile(fileStore, path) });
    }
    return 'completed';
  }

  return {
    sentFiles,
    shareFiles: (paths, mimeType) => sendFiles('share', paths, mimeType),
    saveFile: (path, mimeType) => sendFiles('save', [path], mimeType),
  };
}
