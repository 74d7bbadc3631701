// Packs a project, or every project and the library, into a .tactus file in the exports directory.
import { createId } from '../../core/ids';
import { stringifyJson } from '../../core/slicedJson';
import { listLibrarySamples } from '../../library/queries';
import type { Library } from '../../library/schema';
import type { Project, Sample } from '../../project/schema';
import type { StorageContext } from '../../storage/documentStore';
import { listFiles, sumFileSizes, withTemporaryDirectory } from '../../storage/files';
import { assertFreeSpace } from '../../storage/freeSpace';
import { AUDIO_DIRECTORY, EXPORTS_DIRECTORY, PROJECTS_DIRECTORY } from '../../storage/layout';
import type { ZipArchive } from '../../platform/ZipArchive';
import { createSafeName } from '../fileNames';
import {
  assertWithinLimits,
  LIBRARY_PATH,
  MANIFEST_PATH,
  PACKAGE_EXTENSION,
  PACKAGE_FORMAT_NAME,
  PACKAGE_FORMAT_VERSION,
  type ListedAudio,
  type Manifest,
} from './manifest';

/** The fractions of the progress that writing the documents and staging the audio take. Zipping takes the rest. */
const DOCUMENTS_PROGRESS_RATIO = 0.1;
const AUDIO_PROGRESS_RATIO = 0.6;

export type PackageContext = StorageContext &
  Readonly<{
    zipArchive: ZipArchive;
    /** `progress` is from 0 to 1. Throws a CancelledError once the user has cancelled. */
    reportProgress(progress: number): void;
  }>;

type PackageContent = Readonly<{
  fields: Pick<Manifest, 'kind' | 'project' | 'projectPaths'>;
  samples: readonly Sample[];
}>;

export type BackupSource = Readonly<{
  name: string;
  library: Library;
  projectIds: readonly string[];
  readProject(projectId: string): Promise<Project>;
}>;

async function writeJson(
  { audioEngine, taskRunner }: PackageContext,
  path: string,
  value: unknown,
): Promise<void> {
  await audioEngine.writeTextFileAtomically(path, await taskRunner.runTask(stringifyJson(value)));
}

async function stageAudio(
  { fileSystem, reportProgress }: PackageContext,
  directory: string,
  { fields, samples }: PackageContent,
): Promise<Pick<Manifest, 'audio' | 'missingAudio'>> {
  const usedPaths = new Set(samples.map((sample) => sample.filePath));
  const files = (await listFiles(fileSystem, AUDIO_DIRECTORY)).filter((file) => usedPaths.has(file.path));
  assertWithinLimits(files, fields.kind === 'backup');
  const totalBytes = sumFileSizes(files);
  // The staged copies and the archive exist at the same time.
  await assertFreeSpace(fileSystem, 2 * totalBytes);
  await fileSystem.makeDirectory(`${directory}/${AUDIO_DIRECTORY}`);
  const audio: ListedAudio[] = [];
  let stagedBytes = 0;
  for (const file of files) {
    await fileSystem.copyFile(file.path, `${directory}/${file.path}`);
    audio.push({ ...file, sha256: await fileSystem.hashFile(`${directory}/${file.path}`) });
    usedPaths.delete(file.path);
    stagedBytes += file.sizeBytes;
    reportProgress(DOCUMENTS_PROGRESS_RATIO + (AUDIO_PROGRESS_RATIO * stagedBytes) / Math.max(1, totalBytes));
  }
  return { audio, missingAudio: [...usedPaths] };
}

function writePackage(
  context: PackageContext,
  name: string,
  stageDocuments: (directory: string) => Promise<PackageContent>,
): Promise<string> {
  const { fileSystem, zipArchive } = context;
  return withTemporaryDirectory(fileSystem, async (workDirectory) => {
    const contentDirectory = `${workDirectory}/content`;
    const outputDirectory = `${workDirectory}/output`;
    const fileName = `${createSafeName(name)}.${PACKAGE_EXTENSION}`;
    for (const directory of [contentDirectory, outputDirectory, EXPORTS_DIRECTORY])
      await fileSystem.makeDirectory(directory);
    const content = await stageDocuments(contentDirectory);
    const manifest: Manifest = {
      format: PACKAGE_FORMAT_NAME,
      version: PACKAGE_FORMAT_VERSION,
      ...content.fields,
      ...(await stageAudio(context, contentDirectory, content)),
    };
    await writeJson(context, `${contentDirectory}/${MANIFEST_PATH}`, manifest);
    assertWithinLimits(await listFiles(fileSystem, contentDirectory), manifest.kind === 'backup');
    await zipArchive.packDirectory(contentDirectory, `${outputDirectory}/${fileName}`);
    context.reportProgress(1);
    const exportDirectory = `${EXPORTS_DIRECTORY}/${createId()}`;
    await fileSystem.moveFile(outputDirectory, exportDirectory);
    return `${exportDirectory}/${fileName}`;
  });
}

/** Returns the package's path. */
export function writeProjectPackage(context: PackageContext, project: Project): Promise<string> {
  return writePackage(context, project.name, async () => ({
    fields: { kind: 'project', project },
    samples: project.samples,
  }));
}

/** Returns the package's path. One project at a time is in memory. */
export function writeBackupPackage(context: PackageContext, source: BackupSource): Promise<string> {
  return writePackage(context, source.name, async (directory) => {
    const samples = listLibrarySamples(source.library);
    const projectPaths: string[] = [];
    await writeJson(context, `${directory}/${LIBRARY_PATH}`, source.library);
    await context.fileSystem.makeDirectory(`${directory}/${PROJECTS_DIRECTORY}`);
    for (const projectId of source.projectIds) {
      const project = await source.readProject(projectId);
      const path = `${PROJECTS_DIRECTORY}/${projectId}.json`;
      await writeJson(context, `${directory}/${path}`, project);
      projectPaths.push(path);
      samples.push(...project.samples);
      context.reportProgress((DOCUMENTS_PROGRESS_RATIO * projectPaths.length) / source.projectIds.length);
    }
    return { fields: { kind: 'backup', projectPaths }, samples };
  });
}
