// Mark-and-sweep of the audio directory: the only code that deletes audio which a document has used.
import { removeWhere } from '../core/arrays';
import { UserError } from '../core/errors';
import { getFileName } from '../core/paths';
import { parseJson } from '../core/slicedJson';
import { CURRENT_FILE_NAME, type StorageContext } from './documentStore';
import { listFiles, sumFileSizes, type StoredFile } from './files';
import {
  AUDIO_DIRECTORY,
  DELETED_DIRECTORY,
  LIBRARY_DIRECTORY,
  PROJECTS_DIRECTORY,
  RECORDINGS_DIRECTORY,
} from './layout';

/** Marking reads text, not the schema, so it also covers older, newer and damaged copies. */
const AUDIO_PATH_PATTERN = /audio\/[\w-]+\.wav/g;

export type AudioSweeper = Readonly<{
  /** Registers audio that is in use but in no document, such as an undo history's, until the result is called. */
  addRoots(listPaths: () => Iterable<string>): () => void;
  /** Wrap any work that writes audio before a document names it, or moves documents. No audio is deleted meanwhile. */
  protectAudio<Result>(operation: () => Promise<Result>): Promise<Result>;
  /** Rejects with a UserError while a document is unreadable. */
  findUnusedAudio(): Promise<StoredFile[]>;
  /** Returns the bytes freed. Rejects with a UserError while a document is unreadable or protected work runs. */
  sweepAudio(): Promise<number>;
}>;

/** Returns the audio paths that the documents under a directory name. */
export async function collectAudioPaths(
  { fileSystem, audioEngine, taskRunner }: StorageContext,
  directory: string,
): Promise<Set<string>> {
  const audioPaths = new Set<string>();
  for (const { path } of await listFiles(fileSystem, directory)) {
    if (!path.endsWith('.json')) continue;
    const text = await audioEngine.readTextFile(path);
    // A latest save that is cut off may have named more audio than its text still does.
    const isLive = getFileName(path) === CURRENT_FILE_NAME && !path.startsWith(`${DELETED_DIRECTORY}/`);
    if (isLive) await taskRunner.runTask(parseJson(text));
    text.match(AUDIO_PATH_PATTERN)?.forEach((audioPath) => audioPaths.add(audioPath));
  }
  return audioPaths;
}

export function createAudioSweeper(context: StorageContext): AudioSweeper {
  const rootListers: (() => Iterable<string>)[] = [];
  let startedOperationCount = 0;
  let finishedOperationCount = 0;
  let runningDeletion: Promise<unknown> = Promise.resolve();

  async function markDocuments(): Promise<Set<string>[]> {
    const directories = [PROJECTS_DIRECTORY, LIBRARY_DIRECTORY, DELETED_DIRECTORY, RECORDINGS_DIRECTORY];
    try {
      return await Promise.all(directories.map((directory) => collectAudioPaths(context, directory)));
    } catch {
      throw new UserError('Unused audio is kept while a project or the library cannot be read.');
    }
  }

  async function findUnusedAudio(): Promise<StoredFile[]> {
    const files = await listFiles(context.fileSystem, AUDIO_DIRECTORY);
    const markedSets = [...(await markDocuments()), ...rootListers.map((listPaths) => new Set(listPaths()))];
    return files.filter(({ path }) => !markedSets.some((markedPaths) => markedPaths.has(path)));
  }

  async function deleteFiles(files: readonly StoredFile[]): Promise<void> {
    for (const { path } of files) await context.fileSystem.deletePath(path);
  }

  return {
    findUnusedAudio,
    addRoots(listPaths) {
      rootListers.push(listPaths);
      return () => removeWhere(rootListers, (lister) => lister === listPaths);
    },
    async protectAudio(operation) {
      startedOperationCount += 1;
      try {
        await runningDeletion;
        return await operation();
      } finally {
        finishedOperationCount += 1;
      }
    },
    async sweepAudio() {
      const finishedBeforeMarking = finishedOperationCount;
      const files = await findUnusedAudio();
      if (startedOperationCount !== finishedBeforeMarking) {
        throw new UserError('Tactus is still working on audio. Clean up when it has finished.');
      }
      const deletion = deleteFiles(files);
      runningDeletion = deletion.catch(() => undefined);
      await deletion;
      return sumFileSizes(files);
    },
  };
}
