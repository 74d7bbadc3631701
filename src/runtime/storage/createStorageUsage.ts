// How much room each kind of data takes, and the clean-up of what can go.
import { buildRenderGraph } from '../../audio/graph/buildRenderGraph';
import { sumBy } from '../../core/arrays';
import { getFileName } from '../../core/paths';
import { listLibrarySamples } from '../../library/queries';
import { collectAudioPaths } from '../../storage/audioSweeper';
import { deleteIfPresent, listFiles, sumFileSizes } from '../../storage/files';
import {
  AUDIO_DIRECTORY,
  CACHE_DIRECTORY,
  DELETED_DIRECTORY,
  EXPORTS_DIRECTORY,
  getProjectDirectory,
  LIBRARY_DIRECTORY,
  PROJECTS_DIRECTORY,
  RECORDING_FILE_PREFIX,
} from '../../storage/layout';
import type { LibraryService } from '../library/createLibrary';
import type { Projects } from '../projects/createProjects';
import type { ServiceContext } from '../ServiceContext';
import type { Session } from '../session/createSession';

export type StorageKind =
  'recordings' | 'samples' | 'projects' | 'exports' | 'recentlyDeleted' | 'unusedAudio' | 'cache';

export type StorageReport = Readonly<{
  /** Each file counts once. `projects` includes the audio that is neither a recording nor in the library. */
  bytesByKind: Readonly<Record<StorageKind, number>>;
  totalBytes: number;
  freeBytes: number;
}>;

/** The clean-up calls return the bytes freed. */
export type StorageUsage = Readonly<{
  measureStorage(): Promise<StorageReport>;
  /** Returns the bytes of a project's documents and audio. */
  measureProject(projectId: string): Promise<number>;
  deleteExports(): Promise<number>;
  /** Also deletes the cached peaks and stretched audio that the open project does not play. */
  deleteUnusedAudio(): Promise<number>;
}>;

type Services = Readonly<{ session: Session; projects: Projects; library: LibraryService }>;

export function createStorageUsage(
  context: ServiceContext,
  { session, projects, library }: Services,
): StorageUsage {
  const { fileSystem, sweeper } = context;

  async function measureDirectory(path: string): Promise<number> {
    return sumFileSizes(await listFiles(fileSystem, path));
  }

  async function createAudioClassifier(): Promise<(path: string) => StorageKind> {
    // With an unreadable document nothing counts as unused, as nothing would be deleted.
    const unusedPaths = new Set((await sweeper.findUnusedAudio().catch(() => [])).map(({ path }) => path));
    const collectPaths = (directory: string): Promise<Set<string>> =>
      collectAudioPaths(context, directory).catch(() => new Set());
    const libraryPaths = new Set(
      listLibrarySamples(library.store.getState().library).map(({ filePath }) => filePath),
    );
    const projectPaths = await collectPaths(PROJECTS_DIRECTORY);
    const deletedPaths = await collectPaths(DELETED_DIRECTORY);
    return (path) => {
      if (unusedPaths.has(path)) return 'unusedAudio';
      if (deletedPaths.has(path) && !projectPaths.has(path) && !libraryPaths.has(path))
        return 'recentlyDeleted';
      if (getFileName(path).startsWith(RECORDING_FILE_PREFIX)) return 'recordings';
      return libraryPaths.has(path) ? 'samples' : 'projects';
    };
  }

  return {
    async measureStorage() {
      const bytesByKind = {
        recordings: 0,
        samples: await measureDirectory(LIBRARY_DIRECTORY),
        projects: await measureDirectory(PROJECTS_DIRECTORY),
        exports: await measureDirectory(EXPORTS_DIRECTORY),
        recentlyDeleted: await measureDirectory(DELETED_DIRECTORY),
        unusedAudio: 0,
        cache: await measureDirectory(CACHE_DIRECTORY),
      };
      const classifyAudio = await createAudioClassifier();
      for (const { path, sizeBytes } of await listFiles(fileSystem, AUDIO_DIRECTORY)) {
        bytesByKind[classifyAudio(path)] += sizeBytes;
      }
      const totalBytes = sumBy(Object.values(bytesByKind), Number);
      return { bytesByKind, totalBytes, freeBytes: await fileSystem.getFreeBytes() };
    },
    async measureProject(projectId) {
      const paths = new Set((await projects.readProject(projectId)).samples.map((sample) => sample.filePath));
      const audioFiles = (await listFiles(fileSystem, AUDIO_DIRECTORY)).filter(({ path }) => paths.has(path));
      return sumFileSizes(audioFiles) + (await measureDirectory(getProjectDirectory(projectId)));
    },
    async deleteExports() {
      const byteCount = await measureDirectory(EXPORTS_DIRECTORY);
      await deleteIfPresent(fileSystem, EXPORTS_DIRECTORY);
      return byteCount;
    },
    async deleteUnusedAudio() {
      await library.releaseDeletedAudio();
      const audioBytes = await sweeper.sweepAudio();
      const { project } = session.audibleProject.getState();
      const pathsInUse = project ? buildRenderGraph(project).derivedAudio.map(({ path }) => path) : [];
      const cacheFiles = (await listFiles(fileSystem, CACHE_DIRECTORY)).filter(
        ({ path }) => !pathsInUse.includes(path) && !path.endsWith('.partial'),
      );
      for (const { path } of cacheFiles) await deleteIfPresent(fileSystem, path);
      return audioBytes + sumFileSizes(cacheFiles);
    },
  };
}
