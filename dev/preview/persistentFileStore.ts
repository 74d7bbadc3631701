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
  for (const [path, bytes] of await entries<string, Uint8Array>(database)) {
    writeFileWithParents(memory, path, bytes);
    storedPaths.add(path);
  }

  // New files are stored before old ones are deleted, so a reload in between loses nothing.
  const persistChanges = (): Promise<void> =>
    enqueue(async () => {
      const paths = new Set(listFilePaths(memory).filter(isPersisted));
      const changedPaths = [...paths].filter((path) => writtenPaths.has(path) || !storedPaths.has(path));
      const removedPaths = [...storedPaths].filter((path) => !paths.has(path));
      writtenPaths.clear();
      changedPaths.forEach((path) => storedPaths.add(path));
      removedPaths.forEach((path) => storedPaths.delete(path));
      if (changedPaths.length > 0)
        await setMany(
          changedPaths.map((path) => [path, readWholeFile(memory, path)]),
          database,
        );
      if (removedPaths.length > 0) await delMany(removedPaths, database);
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
