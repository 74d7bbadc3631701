// Imports batches of audio files into the library, with progress and cancel.
import { createStore, type StoreApi } from 'zustand/vanilla';
import { UserError } from '../../core/errors';
import { addLibrarySample } from '../../library/edits';
import { importAudioFile } from '../../library/importAudio';
import type { PickedFile } from '../../platform/FilePicker';
import type { Sample } from '../../project/schema';
import { discardPath } from '../../storage/files';
import { describeError, isCancellation } from '../errorMessages';
import type { ServiceContext } from '../ServiceContext';
import type { LibraryService } from './createLibrary';

const MAXIMUM_NAMED_FILES = 3;
const FAILURE_MESSAGE_ID = 'import';

/** `fileIndex` counts from 0; `ratio` covers the whole batch. */
export type ImportProgress = Readonly<{
  fileName: string;
  fileIndex: number;
  fileCount: number;
  ratio: number;
}>;

/** `failures` has one sentence for each file that was refused, and `warnings` for each that was imported in part. */
export type ImportResult = Readonly<{
  samples: readonly Sample[];
  failures: readonly string[];
  warnings: readonly string[];
}>;

/** `progress` is undefined between batches. */
export type ImportState = Readonly<{ progress: ImportProgress | undefined }>;

export type Importer = Readonly<{
  store: StoreApi<ImportState>;
  /** Deletes the picked copies. A refused file does not stop the batch. */
  importFiles(files: readonly PickedFile[], folderId?: string): Promise<ImportResult>;
  /** Imports, and shows any failure as a message. Never rejects. */
  importAndReport(files: readonly PickedFile[], folderId?: string): Promise<readonly Sample[]>;
  /** importAndReport for the files of the picker. */
  pickAndImportAudio(
    options: Readonly<{ allowsMultiple: boolean; folderId?: string }>,
  ): Promise<readonly Sample[]>;
  /** Keeps the files that have been imported. */
  cancelImport(): void;
}>;

function abridgeSentences(sentences: readonly string[], remainderText: string): string[] {
  const otherCount = sentences.length - MAXIMUM_NAMED_FILES;
  const named = sentences.slice(0, MAXIMUM_NAMED_FILES);
  return otherCount > 0 ? [...named, `${otherCount} more ${remainderText}.`] : named;
}

/** Returns an empty string when every file imported whole. */
function summarizeProblems({ failures, warnings }: ImportResult): string {
  return [
    ...abridgeSentences(failures, 'could not be imported'),
    ...abridgeSentences(warnings, 'imported only in part'),
  ].join('\n');
}

export function createImporter(context: ServiceContext, library: LibraryService): Importer {
  const { filePicker, fileSystem, messages, sweeper } = context;
  const store = createStore<ImportState>(() => ({ progress: undefined }));
  let runningBatch: AbortController | undefined;

  /** Importing the same file into the same folder again adds no second row. */
  function addToLibrary(sample: Sample, folderId: string | undefined): Sample {
    const existing = library
      .getLibrary()
      .samples.find(
        (other) =>
          other.filePath === sample.filePath && other.name === sample.name && other.folderId === folderId,
      );
    if (existing) return existing;
    const result = library.applyEdit((draft) => addLibrarySample(draft, sample, folderId));
    return result.isApplied ? result.value : sample;
  }

  async function importBatch(
    files: readonly PickedFile[],
    folderId: string | undefined,
    signal: AbortSignal,
  ): Promise<ImportResult> {
    const samples: Sample[] = [];
    const failures: string[] = [];
    const warnings: string[] = [];
    for (const [fileIndex, file] of files.entries()) {
      if (signal.aborted) break;
      const onProgress = (fileRatio: number): void => {
        const ratio = (fileIndex + fileRatio) / files.length;
        store.setState({ progress: { fileName: file.name, fileIndex, fileCount: files.length, ratio } });
      };
      onProgress(0);
      try {
        const { sample, warning } = await importAudioFile(context, file, { onProgress, signal });
        samples.push(addToLibrary(sample, folderId));
        if (warning !== undefined) warnings.push(warning);
      } catch (error) {
        const message = describeError(error, 'Try again.');
        const isNamed = message.startsWith(`“${file.name}”`);
        if (!isCancellation(error))
          failures.push(isNamed ? message : `“${file.name}” was not imported. ${message}`);
      }
    }
    await library.autosave.flush();
    return { samples, failures, warnings };
  }

  async function runBatch(files: readonly PickedFile[], folderId: string | undefined): Promise<ImportResult> {
    if (runningBatch) throw new UserError('Another import is still running.');
    const { problem } = library.store.getState();
    if (problem !== undefined) throw new UserError(problem);
    runningBatch = new AbortController();
    const { signal } = runningBatch;
    try {
      return await sweeper.protectAudio(() => importBatch(files, folderId, signal));
    } finally {
      runningBatch = undefined;
      store.setState({ progress: undefined });
    }
  }

  function importFiles(files: readonly PickedFile[], folderId?: string): Promise<ImportResult> {
    return runBatch(files, folderId).finally(() =>
      Promise.all(files.map((file) => discardPath(fileSystem, file.path))),
    );
  }

  async function importAndReport(
    files: readonly PickedFile[],
    folderId?: string,
  ): Promise<readonly Sample[]> {
    if (files.length === 0) return [];
    messages.dismiss(FAILURE_MESSAGE_ID);
    const result = await messages.reportRejection(importFiles(files, folderId));
    const problemText = result && summarizeProblems(result);
    if (problemText) messages.showFailure(FAILURE_MESSAGE_ID, problemText);
    return result?.samples ?? [];
  }

  return {
    store,
    importFiles,
    importAndReport,
    cancelImport: () => runningBatch?.abort(),
    async pickAndImportAudio({ allowsMultiple, folderId }) {
      const picking = filePicker.pickFiles({ kind: 'audio', allowsMultiple });
      const files = (await messages.reportRejection(picking, 'That file could not be opened.')) ?? [];
      return importAndReport(files, folderId);
    },
  };
}
