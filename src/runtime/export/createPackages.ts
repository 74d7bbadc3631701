// Project packages and backups: out through the share sheet, in through the picker. An import overwrites nothing.
import { format } from 'date-fns/format';
import { findById } from '../../core/arrays';
import { throwIfCancelled, UserError } from '../../core/errors';
import { getFileName } from '../../core/paths';
import { createSerialQueue } from '../../core/serialQueue';
import { formatCount } from '../../core/text';
import { LIBRARY_PATH } from '../../export/packages/manifest';
import { withUnpackedPackage, type UnpackedPackage } from '../../export/packages/readPackage';
import {
  writeBackupPackage,
  writeProjectPackage,
  type PackageContext,
} from '../../export/packages/writePackage';
import { mergeItems } from '../../library/edits';
import { LIBRARY_FORMAT } from '../../library/libraryFormat';
import { listLibrarySamples } from '../../library/queries';
import type { PickedFile } from '../../platform/FilePicker';
import type { ShareOutcome } from '../../platform/ShareSheet';
import { copyProject } from '../../project/copyProject';
import { PROJECT_FORMAT } from '../../project/projectFormat';
import type { Project, Sample } from '../../project/schema';
import { hasHash, storeAudioFile, type StoredAudio } from '../../storage/audioFiles';
import type { DecodedDocument } from '../../storage/documentFormat';
import { discardPath } from '../../storage/files';
import { RECORDING_FILE_PREFIX } from '../../storage/layout';
import type { LibraryService } from '../library/createLibrary';
import type { Projects } from '../projects/createProjects';
import type { ServiceContext } from '../ServiceContext';

const PACKAGE_MIME_TYPE = 'application/octet-stream';
const PROGRESS_MESSAGE_ID = 'package-progress';
/** Where an import stands once the package is checked. From there it adds documents and cannot be cancelled. */
const ADDING_PROGRESS = 0.95;

/** `projectIds` are the projects added. `repairs` are sentences for the user. */
export type PackageImport = Readonly<{
  kind: 'project' | 'backup';
  projectIds: readonly string[];
  repairs: readonly string[];
}>;

/**
 * Each export and import shows a progress message with Cancel. The calls reject with a CancelledError, or with a
 * UserError that names the cause; pass them to messages.reportRejection.
 */
export type Packages = Readonly<{
  /** Both return the package's path. A backup leaves out the projects that cannot be opened, and says so. */
  exportProject(projectId: string): Promise<string>;
  exportBackup(): Promise<string>;
  /** Hands an exported package to the share sheet or to the save dialog. */
  sendPackage(path: string, destination: 'share' | 'save'): Promise<ShareOutcome>;
  /** Takes a project package or a backup. */
  importPackage(archivePath: string): Promise<PackageImport>;
  /** Imports, deletes the picked copy and shows the result as a message. */
  importPickedPackage(file: PickedFile): Promise<PackageImport>;
  /** importPickedPackage for the file of the picker. Resolves with undefined after a cancel. */
  pickAndImportPackage(): Promise<PackageImport | undefined>;
}>;

/** By the path in the package. */
type StoredAudioByPath = Map<string, StoredAudio>;

function decodeProject(unpacked: UnpackedPackage, value: unknown): Promise<DecodedDocument<Project>> {
  return unpacked.decodeContent(PROJECT_FORMAT, value, (project) => project.samples);
}

function relinkSamples(samples: readonly Sample[], storedAudio: StoredAudioByPath): void {
  for (const sample of samples) sample.filePath = storedAudio.get(sample.filePath)?.path ?? sample.filePath;
}

function describeImport({ kind, projectIds, repairs }: PackageImport): string {
  const outcome =
    kind === 'project'
      ? 'Project imported.'
      : `Backup restored: ${formatCount(projectIds.length, 'project')} added.`;
  return [outcome, ...new Set(repairs)].join(' ');
}

export function createPackages(
  context: ServiceContext,
  projects: Projects,
  library: LibraryService,
): Packages {
  const { filePicker, fileSystem, messages, shareSheet, sweeper, taskRunner } = context;
  const enqueue = createSerialQueue();

  function runWithProgress<Result>(
    text: string,
    operation: (packageContext: PackageContext) => Promise<Result>,
  ): Promise<Result> {
    const controller = new AbortController();
    const cancel = { label: 'Cancel', run: () => controller.abort() };
    function reportProgress(progress: number): void {
      throwIfCancelled(controller.signal);
      messages.showProgress(PROGRESS_MESSAGE_ID, text, progress, cancel);
    }
    return sweeper.protectAudio(() =>
      enqueue(() => {
        reportProgress(0);
        return operation({ ...context, reportProgress }).finally(() => messages.dismiss(PROGRESS_MESSAGE_ID));
      }),
    );
  }

  async function storePackageAudio(
    { directory, manifest }: UnpackedPackage,
    storedAudio: StoredAudioByPath,
  ): Promise<void> {
    for (const { path, sha256 } of manifest.audio) {
      if (storedAudio.has(path)) continue;
      const isStored = await hasHash(fileSystem, path, sha256);
      const namePrefix = getFileName(path).startsWith(RECORDING_FILE_PREFIX) ? RECORDING_FILE_PREFIX : '';
      storedAudio.set(
        path,
        isStored
          ? { path, isNew: false }
          : await storeAudioFile(fileSystem, `${directory}/${path}`, sha256, namePrefix),
      );
    }
  }

  async function addProjectCopy(project: Project): Promise<string> {
    const copy = await taskRunner.runTask(copyProject(project));
    await projects.addProject(copy);
    return copy.id;
  }

  async function importProject(unpacked: UnpackedPackage): Promise<PackageImport> {
    const { document: project, repairs } = await decodeProject(unpacked, unpacked.manifest.project);
    const storedAudio: StoredAudioByPath = new Map();
    try {
      await storePackageAudio(unpacked, storedAudio);
      relinkSamples(project.samples, storedAudio);
      const projectId = await addProjectCopy({ ...project, updatedAt: new Date().toISOString() });
      return { kind: 'project', projectIds: [projectId], repairs };
    } catch (error) {
      for (const { path, isNew } of storedAudio.values()) if (isNew) await discardPath(fileSystem, path);
      throw error;
    }
  }

  /** Returns undefined when the phone has this state of the project already. Another state is added as a copy. */
  async function restoreProject(project: Project): Promise<string | undefined> {
    const existing = findById(projects.store.getState().summaries, project.id);
    if (existing?.updatedAt === project.updatedAt && existing.problem === undefined) return undefined;
    if (existing) return addProjectCopy(project);
    await projects.addProject(project);
    return project.id;
  }

  async function restoreBackup(unpacked: UnpackedPackage): Promise<PackageImport> {
    const { projectPaths = [] } = unpacked.manifest;
    const readProject = async (path: string): Promise<DecodedDocument<Project>> =>
      decodeProject(unpacked, await unpacked.readJson(path));
    const { document: items } = await unpacked.decodeContent(
      LIBRARY_FORMAT,
      await unpacked.readJson(LIBRARY_PATH),
      listLibrarySamples,
    );
    // Every project is checked before any is added, and read again then, so that one at a time is in memory.
    const repairs: string[] = [];
    for (const path of projectPaths) repairs.push(...(await readProject(path)).repairs);
    const { problem } = library.store.getState();
    if (problem !== undefined) repairs.push(`The library was not restored. ${problem}`);

    const storedAudio: StoredAudioByPath = new Map();
    await storePackageAudio(unpacked, storedAudio);
    relinkSamples(listLibrarySamples(items), storedAudio);
    library.applyEdit((draft) => mergeItems(draft, items));
    await library.autosave.flush();
    const projectIds: string[] = [];
    for (const path of projectPaths) {
      const { document: project } = await readProject(path);
      relinkSamples(project.samples, storedAudio);
      const projectId = await restoreProject(project);
      if (projectId !== undefined) projectIds.push(projectId);
    }
    return { kind: 'backup', projectIds, repairs };
  }

  function importPackage(archivePath: string): Promise<PackageImport> {
    return runWithProgress('Checking the package', async (packageContext) => {
      await projects.autosave.flush();
      return withUnpackedPackage(packageContext, archivePath, (unpacked) => {
        messages.showProgress(PROGRESS_MESSAGE_ID, 'Adding its projects', ADDING_PROGRESS);
        return unpacked.manifest.kind === 'backup' ? restoreBackup(unpacked) : importProject(unpacked);
      });
    });
  }

  async function exportBackup(packageContext: PackageContext): Promise<string> {
    const { summaries } = projects.store.getState();
    const projectIds = summaries.filter((summary) => summary.problem === undefined).map(({ id }) => id);
    const libraryState = library.store.getState();
    const name = `Tactus backup ${format(new Date(), 'yyyy-MM-dd')}`;
    const path = await writeBackupPackage(packageContext, {
      name,
      library: libraryState.library,
      projectIds,
      readProject: projects.readProject,
    });
    if (libraryState.problem !== undefined)
      messages.showFailure('backup-library', 'The backup leaves out the library, which cannot be opened.');
    const skippedCount = summaries.length - projectIds.length;
    if (skippedCount > 0) {
      messages.showFailure(
        'backup',
        `The backup leaves out ${formatCount(skippedCount, 'project')} that cannot be opened.`,
      );
    }
    return path;
  }

  async function importPickedPackage(file: PickedFile): Promise<PackageImport> {
    if (!(await fileSystem.exists(file.path))) throw new UserError(`“${file.name}” could not be read.`);
    const result = await importPackage(file.path).finally(() => discardPath(fileSystem, file.path));
    messages.showToast(describeImport(result));
    return result;
  }

  return {
    importPackage,
    importPickedPackage,
    exportBackup: () => runWithProgress('Backing up', exportBackup),
    exportProject: (projectId) =>
      runWithProgress('Packing the project', async (packageContext) =>
        writeProjectPackage(packageContext, await projects.readProject(projectId)),
      ),
    sendPackage: (path, destination) =>
      destination === 'share'
        ? shareSheet.shareFiles([path], PACKAGE_MIME_TYPE)
        : shareSheet.saveFile(path, PACKAGE_MIME_TYPE),
    async pickAndImportPackage() {
      const [file] = await filePicker.pickFiles({ kind: 'package', allowsMultiple: false });
      return file && importPickedPackage(file);
    },
  };
}
