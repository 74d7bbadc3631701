// A FileStore over a directory of the computer's disk, for the command line and long renders.
import fs from 'node:fs';
import { join } from 'node:path';
import { getFileName, joinPath } from '../../src/core/paths';
import { assertValidPath, createFileError } from './fileErrors';
import type { FileEntry, FileStore } from './FileStore';

export function createDiskFileStore(rootDirectory: string): FileStore {
  function resolvePath(path: string): string {
    assertValidPath(path);
    return join(rootDirectory, path);
  }

  function accessPath<Result>(path: string, operation: (absolutePath: string) => Result): Result {
    try {
      return operation(resolvePath(path));
    } catch (error) {
      const { code, message } = error as NodeJS.ErrnoException;
      throw createFileError(code === 'ENOENT' || code === 'ENOSPC' ? code : 'EIO', message);
    }
  }

  function accessFile<Result>(
    path: string,
    flags: string,
    operation: (descriptor: number) => Result,
  ): Result {
    return accessPath(path, (absolutePath) => {
      const descriptor = fs.openSync(absolutePath, flags);
      try {
        return operation(descriptor);
      } finally {
        fs.closeSync(descriptor);
      }
    });
  }

  function getEntry(path: string): FileEntry | undefined {
    const stats = accessPath(path, (absolutePath) => fs.statSync(absolutePath, { throwIfNoEntry: false }));
    if (!stats) return undefined;
    const isDirectory = stats.isDirectory();
    const sizeBytes = isDirectory ? 0 : stats.size;
    return { name: getFileName(path), isDirectory, sizeBytes, modifiedAtMs: stats.mtimeMs };
  }

  return {
    getEntry,
    createFile: (path) => accessPath(path, (absolutePath) => fs.writeFileSync(absolutePath, '')),
    readBytes: (path, offset, destination) =>
      accessFile(path, 'r', (descriptor) =>
        fs.readSync(descriptor, destination, 0, destination.length, offset),
      ),
    writeBytes(path, offset, bytes) {
      accessFile(path, 'r+', (descriptor) => {
        for (let count = 0; count < bytes.length;) {
          count += fs.writeSync(descriptor, bytes, count, bytes.length - count, offset + count);
        }
      });
    },
    renamePath: (sourcePath, destinationPath) =>
      accessPath(sourcePath, (absolutePath) => fs.renameSync(absolutePath, resolvePath(destinationPath))),
    removePath: (path) => accessPath(path, (absolutePath) => fs.rmSync(absolutePath, { recursive: true })),
    createDirectory(path) {
      accessPath(path, (absolutePath) => fs.mkdirSync(absolutePath, { recursive: true }));
    },
    listDirectory: (path) =>
      accessPath(path, (absolutePath) => fs.readdirSync(absolutePath)).flatMap(
        (name) => getEntry(joinPath(path, name)) ?? [],
      ),
    getFreeBytes() {
      const { bavail, bsize } = fs.statfsSync(rootDirectory);
      return bavail * bsize;
    },
  };
}
