// The files that a WebAssembly engine instance reads and writes.
import { getParentPath } from '../../src/core/paths';
import type { FileStore } from '../storage/FileStore';

/** ErrorCode in engine/files/ErrorCode.h, by its number. */
export const ERROR_NAMES = [
  'none',
  'pending',
  'cancelled',
  'fileNotFound',
  'readFailed',
  'writeFailed',
  'storageFull',
  'emptyFile',
  'truncatedFile',
  'corruptFile',
  'unsupportedFormat',
  'tooLong',
  'invalidRequest',
] as const;
export type ErrorName = (typeof ERROR_NAMES)[number];

export type HostFiles = Readonly<{
  /** Returns the size in bytes, or why there is none. */
  openFile(path: string): number | ErrorName;
  readBytes(path: string, offset: number, destination: Uint8Array): ErrorName;
  createFile(path: string): ErrorName;
  /** `bytes` is valid only during the call. */
  writeBytes(path: string, offset: number, bytes: Uint8Array): ErrorName;
  renameFile(sourcePath: string, destinationPath: string): ErrorName;
  removeFile(path: string): ErrorName;
}>;

function runOperation<Result>(failure: ErrorName, operation: () => Result): Result | ErrorName {
  try {
    return operation();
  } catch (error) {
    const { code } = error as { code?: string };
    if (code === 'ENOSPC') return 'storageFull';
    return code === 'ENOENT' && failure === 'readFailed' ? 'fileNotFound' : failure;
  }
}

function runWrite(operation: () => void): ErrorName {
  return runOperation('writeFailed', operation) ?? 'none';
}

export function createHostFiles(store: FileStore): HostFiles {
  return {
    openFile: (path) => runOperation('readFailed', () => store.getEntry(path)?.sizeBytes ?? 'fileNotFound'),
    readBytes: (path, offset, destination) =>
      runOperation('readFailed', () =>
        store.readBytes(path, offset, destination) < destination.length ? 'truncatedFile' : 'none',
      ),
    createFile: (path) =>
      runWrite(() => {
        store.createDirectory(getParentPath(path));
        store.createFile(path);
      }),
    writeBytes: (path, offset, bytes) => runWrite(() => store.writeBytes(path, offset, bytes)),
    renameFile: (sourcePath, destinationPath) =>
      runWrite(() => store.renamePath(sourcePath, destinationPath)),
    removeFile: (path) => runWrite(() => store.removePath(path)),
  };
}
