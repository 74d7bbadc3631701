// The library as a service: its store, edits, autosave and deletion.
import { createStore, type StoreApi } from 'zustand/vanilla';
import { findById } from '../../core/arrays';
import { applyRecipe } from '../../core/drafts';
import { UserError } from '../../core/errors';
import { extractItem, removeItems } from '../../library/edits';
import { LIBRARY_FORMAT } from '../../library/libraryFormat';
import { listItemsOfKind, listLibrarySamples } from '../../library/queries';
import { createEmptyLibrary, type Library, type LibraryItemKind } from '../../library/schema';
import { requireEntity } from '../../project/lookups';
import { writeDeletedItem } from '../../storage/deletedItems';
import { DamagedDocumentError } from '../../storage/documentFormat';
import { createDocumentStore } from '../../storage/documentStore';
import { listFiles, sumFileSizes } from '../../storage/files';
import { AUDIO_DIRECTORY, LIBRARY_DIRECTORY } from '../../storage/layout';
import { describeError } from '../errorMessages';
import type { ServiceContext } from '../ServiceContext';
import type { EditResult } from '../session/createSession';
import type { Autosave } from '../storage/autosave';
import { createDocumentAutosave } from '../storage/documentAutosave';

const LIBRARY_KEY = 'library';

/** While `problem` is set, the library is shown empty and refuses edits, so that its file is not overwritten. */
export type LibraryState = Readonly<{ library: Library; problem: string | undefined }>;

export type LibraryService = Readonly<{
  store: StoreApi<LibraryState>;
  autosave: Autosave<Library>;
  load(): Promise<void>;
  /** Throws a UserError while the library has a problem. */
  getLibrary(): Library;
  /** Takes the functions of library/edits.ts. A UserError becomes a message and changes nothing. */
  applyEdit<Value>(recipe: (library: Library) => Value): EditResult<Value>;
  /** Moves an item, with a folder's contents, to Recently deleted and returns its id there. */
  deleteItem(kind: LibraryItemKind, id: string): Promise<string>;
  /** Returns the size of the samples' files. A file that several samples share counts once. */
  measureSampleBytes(): Promise<number>;
  /** Call before a sweep: the library's older copies may still name deleted samples. Never rejects. */
  releaseDeletedAudio(): Promise<void>;
}>;

export function createLibrary(context: ServiceContext): LibraryService {
  const { messages, sweeper } = context;
  const store = createStore<LibraryState>(() => ({
    library: createEmptyLibrary(),
    problem: 'The library is still loading.',
  }));
  const documents = createDocumentStore(context, LIBRARY_FORMAT);
  const autosave = createDocumentAutosave<Library>(messages, {
    getName: () => 'The library',
    saveDocument: (library) => documents.saveDocument(LIBRARY_DIRECTORY, library),
  });

  function getLibrary(): Library {
    const { library, problem } = store.getState();
    if (problem !== undefined) throw new UserError(problem);
    return library;
  }

  function applyEdit<Value>(recipe: (library: Library) => Value): EditResult<Value> {
    try {
      const { next, value } = applyRecipe(getLibrary(), recipe);
      if (next !== getLibrary()) {
        store.setState({ library: next });
        autosave.scheduleSave(LIBRARY_KEY, next);
      }
      return { isApplied: true, value };
    } catch (error) {
      if (!(error instanceof UserError)) throw error;
      messages.reportError(error);
      return { isApplied: false };
    }
  }

  async function startNewLibrary(): Promise<void> {
    await sweeper.protectAudio(() => documents.quarantineDocument(LIBRARY_DIRECTORY));
    messages.dismiss(LIBRARY_KEY);
    await load();
  }

  async function load(): Promise<void> {
    try {
      const loaded = await documents.openDocument(LIBRARY_DIRECTORY);
      store.setState({ library: loaded?.document ?? createEmptyLibrary(), problem: undefined });
      if (loaded?.isRecovered) {
        messages.showFailure(
          LIBRARY_KEY,
          'The library’s last save was damaged, so an earlier one was opened.',
        );
        autosave.scheduleSave(LIBRARY_KEY, loaded.document);
      }
    } catch (error) {
      const problem = describeError(error, 'The library cannot be read.');
      const action = {
        label: 'Start a new one',
        run: () => void messages.reportRejection(startNewLibrary()),
      };
      store.setState({ problem });
      messages.showFailure(LIBRARY_KEY, problem, error instanceof DamagedDocumentError ? action : undefined);
    }
  }

  sweeper.addRoots(() => listLibrarySamples(store.getState().library).map((sample) => sample.filePath));

  return {
    store,
    autosave,
    load,
    getLibrary,
    applyEdit,
    async measureSampleBytes() {
      const paths = new Set(getLibrary().samples.map((sample) => sample.filePath));
      const files = await listFiles(context.fileSystem, AUDIO_DIRECTORY);
      return sumFileSizes(files.filter(({ path }) => paths.has(path)));
    },
    releaseDeletedAudio: () => documents.renewCopies(LIBRARY_DIRECTORY).catch(() => undefined),
    deleteItem: (kind, id) =>
      sweeper.protectAudio(async () => {
        const { name } = requireEntity(findById(listItemsOfKind(getLibrary(), kind), id), kind);
        const content = extractItem(getLibrary(), kind, id);
        const itemId = await writeDeletedItem(context, { kind, name, content });
        applyEdit((library) => removeItems(library, content));
        await autosave.flush();
        return itemId;
      }),
  };
}
