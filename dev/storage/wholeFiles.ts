// Whole-file helpers over a FileStore.
import { getParentPath, joinPath } from '../../src/core/paths';
import type { FileStore } from './FileStore';

export function readWholeFile(fileStore: FileStore, path: string): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(fileStore.getEntry(path)?.sizeBytes ?? 0);
  fileStore.readBytes(path, 0, bytes);
  return bytes;
}

/** Throws when the parent directory is missing. */
export function writeWholeFile(fileStore: FileStore, path: string, bytes: Uint8Array): void {
  fileStore.createFile(path);
  fileStore.writeBytes(path, 0, bytes);
}

export function writeFileWithParents(fileStore: FileStore, path: string, bytes: Uint8Array): void {
  fileStore.createDirectory(getParentPath(path));
  writeWholeFile(fileStore, path, bytes);
}

/** Returns the sorted paths of the files under a directory, at any depth; none when it is missing. */
export function listFilePaths(fileStore: FileStore, directoryPath = ''): string[] {
  if (!fileStore.getEntry(directoryPath)) return [];
  return fileStore
    .listDirectory(directoryPath)
    .flatMap(({ name, isDirectory }) => {
      const path = joinPath(directoryPath, name);
      return isDirectory ? listFilePaths(fileStore, path) : [path];
    })
    .sort();
}
