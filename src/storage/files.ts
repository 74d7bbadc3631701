// File helpers over the FileSystem port.
import { sumBy } from '../core/arrays';
import { createId } from '../core/ids';
import type { DirectoryEntry, FileSystem } from '../platform/FileSystem';
import { TEMPORARY_DIRECTORY } from './layout';

export type StoredFile = Readonly<{ path: string; sizeBytes: number }>;

export async function deleteIfPresent(fileSystem: FileSystem, path: string): Promise<void> {
  if (await fileSystem.exists(path)) await fileSystem.deletePath(path);
}

/** For leftovers whose deletion may fail without harm, because a later start or clean-up removes them. */
export async function discardPath(fileSystem: FileSystem, path: string): Promise<void> {
  await deleteIfPresent(fileSystem, path).catch(() => undefined);
}

export async function listIfPresent(
  fileSystem: FileSystem,
  path: string,
): Promise<readonly DirectoryEntry[]> {
  return (await fileSystem.exists(path)) ? fileSystem.listDirectory(path) : [];
}

export async function listSubdirectoryNames(fileSystem: FileSystem, path: string): Promise<string[]> {
  return (await listIfPresent(fileSystem, path)).filter((entry) => entry.isDirectory).map(({ name }) => name);
}

/** Returns the files at any depth; none when the directory is missing. */
export async function listFiles(fileSystem: FileSystem, directoryPath: string): Promise<StoredFile[]> {
  const files = await Promise.all(
    (await listIfPresent(fileSystem, directoryPath)).map(({ name, isDirectory, sizeBytes }) => {
      const path = `${directoryPath}/${name}`;
      return isDirectory ? listFiles(fileSystem, path) : [{ path, sizeBytes }];
    }),
  );
  return files.flat();
}

export function sumFileSizes(files: readonly Readonly<{ sizeBytes: number }>[]): number {
  return sumBy(files, (file) => file.sizeBytes);
}

/** Returns the entries of the temporary directory, or none when it cannot be read. */
export async function listTemporaryPaths(fileSystem: FileSystem): Promise<string[]> {
  const entries = await listIfPresent(fileSystem, TEMPORARY_DIRECTORY).catch(() => []);
  return entries.map(({ name }) => `${TEMPORARY_DIRECTORY}/${name}`);
}

/** Runs `operation` with a new empty directory, which is deleted afterwards. */
export async function withTemporaryDirectory<Result>(
  fileSystem: FileSystem,
  operation: (directoryPath: string) => Promise<Result>,
): Promise<Result> {
  const directoryPath = `${TEMPORARY_DIRECTORY}/${createId()}`;
  await fileSystem.makeDirectory(directoryPath);
  try {
    return await operation(directoryPath);
  } finally {
    await discardPath(fileSystem, directoryPath);
  }
}
