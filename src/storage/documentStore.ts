// Saves and loads a document that has a directory of its own, with two older copies to fall back on.
import type { AudioEngine } from '../audio/AudioEngine';
import { UserError } from '../core/errors';
import { createId } from '../core/ids';
import { createSerialQueue } from '../core/serialQueue';
import { parseJson, stringifyJson } from '../core/slicedJson';
import type { TaskRunner } from '../core/slicing';
import type { FileSystem } from '../platform/FileSystem';
import { DamagedDocumentError, decodeDocument, NewerFormatError } from './documentFormat';
import type { DecodedDocument, DocumentFormat } from './documentFormat';
import { deleteIfPresent, discardPath } from './files';

export const CURRENT_FILE_NAME = 'current.json';
const PREVIOUS_FILE_NAME = 'previous.json';
const OPENED_FILE_NAME = 'opened.json';
/** In the order in which loading tries them. */
const COPY_FILE_NAMES = [CURRENT_FILE_NAME, PREVIOUS_FILE_NAME, OPENED_FILE_NAME];

export type StorageContext = Readonly<{
  fileSystem: FileSystem;
  audioEngine: AudioEngine;
  taskRunner: TaskRunner;
}>;

export type LoadedDocument<Document> = DecodedDocument<Document> &
  Readonly<{
    /** The latest save did not load, so this is an older copy. */
    isRecovered: boolean;
  }>;

/** The loading calls resolve with undefined when nothing was ever saved, and reject with a UserError. */
export type DocumentStore<Document> = Readonly<{
  /** Changes no file. */
  readDocument(directory: string): Promise<LoadedDocument<Document> | undefined>;
  /** Call before saving over a document: it sets aside a damaged save and the source of a migration. */
  openDocument(directory: string): Promise<LoadedDocument<Document> | undefined>;
  /** Renames every copy of a document that does not load, so that a new one can be saved there. */
  quarantineDocument(directory: string): Promise<void>;
  /** Replaces the older copies with the latest save, if that loads, so that they hold on to no deleted audio. */
  renewCopies(directory: string): Promise<void>;
  /** Saves finish in the order of the calls. */
  saveDocument(directory: string, document: Document): Promise<void>;
}>;

export function createDocumentStore<Document>(
  { fileSystem, audioEngine, taskRunner }: StorageContext,
  format: DocumentFormat<Document>,
): DocumentStore<Document> {
  const enqueue = createSerialQueue();

  async function loadNewestCopy(
    directory: string,
  ): Promise<Readonly<{ loaded: LoadedDocument<Document>; text: string }> | undefined> {
    let firstError: UserError | undefined;
    for (const fileName of COPY_FILE_NAMES) {
      const path = `${directory}/${fileName}`;
      if (!(await fileSystem.exists(path))) continue;
      try {
        const text = await audioEngine.readTextFile(path);
        const decoded = await taskRunner.runTask(
          decodeDocument(format, await taskRunner.runTask(parseJson(text))),
        );
        return { loaded: { ...decoded, isRecovered: fileName !== CURRENT_FILE_NAME }, text };
      } catch (error) {
        if (error instanceof NewerFormatError) throw error;
        firstError ??=
          error instanceof UserError
            ? error
            : new DamagedDocumentError(format.label, 'its file cannot be read');
      }
    }
    if (firstError) throw firstError;
    return undefined;
  }

  async function quarantineFile(directory: string, fileName: string): Promise<void> {
    const path = `${directory}/${fileName}`;
    if (await fileSystem.exists(path))
      await fileSystem.moveFile(path, `${directory}/damaged-${createId()}.json`);
  }

  async function openDocument(directory: string): Promise<LoadedDocument<Document> | undefined> {
    const copy = await loadNewestCopy(directory);
    if (!copy) return undefined;
    const { loaded, text } = copy;
    if (loaded.isRecovered) await quarantineFile(directory, CURRENT_FILE_NAME);
    if (loaded.sourceVersion < format.version) {
      await audioEngine.writeTextFileAtomically(`${directory}/version-${loaded.sourceVersion}.json`, text);
    }
    // A full disk must not keep the user from opening a document.
    await audioEngine
      .writeTextFileAtomically(`${directory}/${OPENED_FILE_NAME}`, text)
      .catch(() => undefined);
    return loaded;
  }

  async function keepPreviousSave(directory: string): Promise<void> {
    const currentPath = `${directory}/${CURRENT_FILE_NAME}`;
    const previousPath = `${directory}/${PREVIOUS_FILE_NAME}`;
    if (!(await fileSystem.exists(currentPath))) return;
    try {
      await deleteIfPresent(fileSystem, previousPath);
      await fileSystem.copyFile(currentPath, previousPath);
    } catch {
      // The new save matters more than the spare copy, and may need its room.
      await discardPath(fileSystem, previousPath);
    }
  }

  return {
    readDocument: (directory) => enqueue(async () => (await loadNewestCopy(directory))?.loaded),
    openDocument: (directory) => enqueue(() => openDocument(directory)),
    quarantineDocument: (directory) =>
      enqueue(async () => {
        for (const fileName of COPY_FILE_NAMES) await quarantineFile(directory, fileName);
      }),
    renewCopies: (directory) =>
      enqueue(async () => {
        const copy = await loadNewestCopy(directory);
        if (!copy || copy.loaded.isRecovered) return;
        for (const fileName of [PREVIOUS_FILE_NAME, OPENED_FILE_NAME]) {
          await audioEngine.writeTextFileAtomically(`${directory}/${fileName}`, copy.text);
        }
      }),
    saveDocument: (directory, document) =>
      enqueue(async () => {
        const text = await taskRunner.runTask(stringifyJson(document));
        await fileSystem.makeDirectory(directory);
        await keepPreviousSave(directory);
        await audioEngine.writeTextFileAtomically(`${directory}/${CURRENT_FILE_NAME}`, text);
      }),
  };
}
