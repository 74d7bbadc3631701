// The list of projects, cached in the KeyValueStore and rebuilt from the documents wherever it is lost or stale.
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createSerialQueue } from '../../core/serialQueue';
import { parseJson, stringifyJson } from '../../core/slicedJson';
import { parseWithSchema } from '../../core/slicedSchema';
import type { KeyValueStore } from '../../platform/KeyValueStore';
import { DEFAULT_TEMPO_BPM } from '../../project/defaults';
import type { Project } from '../../project/schema';
import {
  EMPTY_THUMBNAIL,
  projectSummarySchema,
  summarizeProject,
  type ProjectSummary,
} from '../../project/summary';
import { CURRENT_FILE_NAME, type DocumentStore, type StorageContext } from '../../storage/documentStore';
import { listSubdirectoryNames } from '../../storage/files';
import { getProjectDirectory, PROJECTS_DIRECTORY } from '../../storage/layout';
import { describeError } from '../errorMessages';

const INDEX_KEY = 'projectIndex';

/** `documentHash` is that of the saved file which the summary describes. */
const cacheSchema = z.object({
  entries: z.array(z.object({ documentHash: z.string(), summary: projectSummarySchema })),
});
type CacheEntry = z.infer<typeof cacheSchema>['entries'][number];

/** `summaries` has the most recently changed project first. */
export type ProjectListState = Readonly<{ summaries: readonly ProjectSummary[] }>;

export type ProjectIndex = Readonly<{
  store: StoreApi<ProjectListState>;
  load(): Promise<void>;
  /** Shows a change that is not on disk yet. */
  showProject(project: Project): void;
  /** Never rejects, because the index is only a cache. */
  recordSave(project: Project): Promise<void>;
  /** Reads the project's directory again, and drops the project when that is gone. */
  refreshProject(projectId: string): Promise<void>;
}>;

function summarizeUnreadableProject(
  id: string,
  problem: string,
  known: ProjectSummary | undefined,
): ProjectSummary {
  const unknown: ProjectSummary = {
    id,
    name: 'Unreadable project',
    tempo: DEFAULT_TEMPO_BPM,
    timeSig: [4, 4],
    updatedAt: new Date().toISOString(),
    durationSeconds: 0,
    thumbnail: EMPTY_THUMBNAIL,
    activity: [],
  };
  return { ...(known ?? unknown), problem };
}

export function createProjectIndex(
  { fileSystem, taskRunner }: StorageContext,
  keyValueStore: KeyValueStore,
  documents: DocumentStore<Project>,
): ProjectIndex {
  const store = createStore<ProjectListState>(() => ({ summaries: [] }));
  const entries = new Map<string, CacheEntry>();
  const enqueue = createSerialQueue();

  function publishEntries(): void {
    const summaries = [...entries.values()].map((entry) => entry.summary);
    summaries.sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt));
    store.setState({ summaries });
  }

  async function readCache(): Promise<CacheEntry[]> {
    try {
      const value = await taskRunner.runTask(parseJson((await keyValueStore.getItem(INDEX_KEY)) ?? ''));
      return (await taskRunner.runTask(parseWithSchema(cacheSchema, value))).entries;
    } catch {
      return [];
    }
  }

  function publishAndCache(): Promise<void> {
    publishEntries();
    return enqueue(async () => {
      const text = await taskRunner.runTask(stringifyJson({ entries: [...entries.values()] }));
      await keyValueStore.setItem(INDEX_KEY, text);
    }).catch(() => undefined);
  }

  function hashDocument(projectId: string): Promise<string> {
    return fileSystem.hashFile(`${getProjectDirectory(projectId)}/${CURRENT_FILE_NAME}`).catch(() => '');
  }

  async function readEntry(id: string, cached: CacheEntry | undefined): Promise<void> {
    const documentHash = await hashDocument(id);
    if (cached && documentHash !== '' && documentHash === cached.documentHash) {
      entries.set(id, cached);
      return;
    }
    try {
      const loaded = await documents.readDocument(getProjectDirectory(id));
      if (loaded) entries.set(id, { documentHash, summary: { ...summarizeProject(loaded.document), id } });
      else entries.delete(id);
    } catch (error) {
      const problem = describeError(error, 'This project cannot be read.');
      entries.set(id, {
        documentHash: '',
        summary: summarizeUnreadableProject(id, problem, cached?.summary),
      });
    }
  }

  return {
    store,
    async load() {
      const cachedEntries = new Map((await readCache()).map((entry) => [entry.summary.id, entry]));
      const projectIds = await listSubdirectoryNames(fileSystem, PROJECTS_DIRECTORY);
      await Promise.all(projectIds.map((id) => readEntry(id, cachedEntries.get(id))));
      await publishAndCache();
    },
    showProject(project) {
      entries.set(project.id, { documentHash: '', summary: summarizeProject(project) });
      publishEntries();
    },
    async recordSave(project) {
      entries.set(project.id, {
        documentHash: await hashDocument(project.id),
        summary: summarizeProject(project),
      });
      await publishAndCache();
    },
    async refreshProject(projectId) {
      await readEntry(projectId, entries.get(projectId));
      await publishAndCache();
    },
  };
}
