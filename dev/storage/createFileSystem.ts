// The FileSystem stand-in over a FileStore. Like iOS, it refuses to move or copy onto an existing path.
import type { FileSystem } from '../../src/platform/FileSystem';
import { createFileError } from './fileErrors';
import type { FileStore } from './FileStore';
import { readWholeFile, writeWholeFile } from './wholeFiles';

export function createFileSystem(fileStore: FileStore): FileSystem {
  function assertAbsent(path: string): void {
    if (fileStore.getEntry(path)) throw createFileError('EIO', `${path} already exists`);
  }

  return {
    exists: async (path) => fileStore.getEntry(path) !== undefined,
    listDirectory: async (path) =>
      fileStore
        .listDirectory(path)
        .map(({ name, isDirectory, sizeBytes }) => ({ name, isDirectory, sizeBytes })),
    makeDirectory: async (path) => fileStore.createDirectory(path),
    async moveFile(sourcePath, destinationPath) {
      assertAbsent(destinationPath);
      fileStore.renamePath(sourcePath, destinationPath);
    },
    async copyFile(sourcePath, destinationPath) {
      assertAbsent(destinationPath);
      writeWholeFile(fileStore, destinationPath, readWholeFile(fileStore, sourcePath));
    },
    deletePath: async (path) => fileStore.removePath(path),
    async getFileSize(path) {
      const entry = fileStore.getEntry(path);
      if (!entry) throw createFileError('ENOENT', `no file at ${path}`);
      return entry.sizeBytes;
    },
    async readBytes(path, byteOffset, byteCount) {
      const bytes = new Uint8Array(byteCount);
      return bytes.slice(0, fileStore.readBytes(path, byteOffset, bytes));
    },
    writeBytes: async (path, bytes) => writeWholeFile(fileStore, path, bytes),
    async hashFile(path) {
      const digest = await crypto.subtle.digest('SHA-256', readWholeFile(fileStore, path));
      return [...new Uint8Array(digest)].map((byte) => byte.toString(16).padStart(2, '0')).join('');
    },
    getFreeBytes: async () => fileStore.getFreeBytes(),
  };
}
