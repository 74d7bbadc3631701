// The preview's files: in memory, where the engine can reach them synchronously, and mirrored to IndexedDB.
import { createStore, delMany, entries, setMany } from 'idb-keyval';
import { createSerialQueue } from '../../src/core/serialQueue';
import { TEMPORARY_DIRECTORY } from '../../src/storage/layout';
import { createMemoryFileStore, type MemoryFileStore } from '../storage/createMemoryFileStore';
import { listFilePaths, readWholeFile, writeFileWithParents } from '../storage/wholeFiles';

export type PersistentFileStore = MemoryFileStore & Readonly<{ persistChanges(): Promise<void> }>;

/** A file that is still being written, such as a take, is mirrored this often. */
const PERSIST_INTERVAL_MS = 1000;

function isPersisted(path: string): boolean {
  return !path.startsWith(`${TEMPORARY_DIRECTORY}/`) && !/\.(partial|tmp)$/.test(path);
}

export async function openPersistentFileStore(): Promise<PersistentFileStore> {
  const database = createStore('tactus-preview', 'files');
  const memory = createMemoryFileStore();
  const enqueue = createSerialQueue();
  const storedPaths = new Set<string>();
  const writtenPaths = new Set<string>();
  // Version 1.0.0 stored arrays. A Blob is free of Chromium's limit of 127 MiB on a value.
  for (const [path, content] of await entries<string, Blob | Uint8Array>(database)) {
    const bytes = content instanceof Blob ? new Uint8Array(await content.arrayBuffer()) : content;
    writeFileWithParents(memory, path, bytes);
    storedPaths.add(path);
  }

  async function storeFiles(paths: readonly string[]): Promise<void> {
    try {
      await setMany(
        paths.map((path) => [path, new Blob([readWholeFile(memory, path)])]),
        database,
      );
    } catch (error) {
      paths.forEach((path) => writtenPaths.add(path));
      throw error;
    }
    paths.forEach((path) => storedPaths.add(path));
  }

  // New files are stored before old ones are deleted, so a reload in between loses nothing.
  const persistChanges = (): Promise<void> =>
    enqueue(async () => {
      const paths = new Set(listFilePaths(memory).filter(isPersisted));
      const changedPaths = [...paths].filter((path) => writtenPaths.has(path) || !storedPaths.has(path));
      const removedPaths = [...storedPaths].filter((path) => !paths.has(path));
      writtenPaths.clear();
      if (changedPaths.length > 0) await storeFiles(changedPaths);
      if (removedPaths.length > 0) await delMany(removedPaths, database);
      removedPaths.forEach((path) => storedPaths.delete(path));
    });
  setInterval(() => void persistChanges(), PERSIST_INTERVAL_MS);

  return {
    ...memory,
    persistChanges,
    writeBytes(path, offset, bytes) {
      memory.writeBytes(path, offset, bytes);
      writtenPaths.add(path);
    },
    renamePath(sourcePath, destinationPath) {
      memory.renamePath(sourcePath, destinationPath);
      writtenPaths.add(destinationPath);
    },
  };
}
