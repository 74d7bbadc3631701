// Unpacks a .tactus file into a temporary directory and checks all of it. Nothing else is changed.
import { UserError } from '../../core/errors';
import { getFileName, getParentPath, joinPath } from '../../core/paths';
import { parseJson } from '../../core/slicedJson';
import type { ZipEntry } from '../../platform/ZipArchive';
import type { Sample } from '../../project/schema';
import { DamagedDocumentError, decodeDocument } from '../../storage/documentFormat';
import type { DecodedDocument, DocumentFormat } from '../../storage/documentFormat';
import { listFiles, sumFileSizes, withTemporaryDirectory } from '../../storage/files';
import { assertFreeSpace } from '../../storage/freeSpace';
import {
  assertWithinLimits,
  LIBRARY_PATH,
  MANIFEST_PATH,
  manifestSchema,
  PACKAGE_FORMAT_NAME,
  PACKAGE_FORMAT_VERSION,
  type Manifest,
} from './manifest';
import type { PackageContext } from './writePackage';

const MAXIMUM_ENTRY_COUNT = 100_000;
/** The fractions of the progress that unpacking and checking the audio take. The caller's import takes the rest. */
const UNPACKING_PROGRESS_RATIO = 0.4;
const VERIFYING_PROGRESS_RATIO = 0.5;
const UNSAFE_PATH = /^\/|^[a-z]:|(^|\/)\.\.(\/|$)|\0/i;

const MANIFEST_FORMAT: DocumentFormat<Manifest> = {
  label: 'package',
  version: PACKAGE_FORMAT_VERSION,
  schema: manifestSchema,
  migrations: {},
};

export type UnpackedPackage = Readonly<{
  /** Holds manifest.json. */
  directory: string;
  manifest: Manifest;
  /** Decodes a document of the package and checks that the manifest accounts for its audio. */
  decodeContent<Document>(
    format: DocumentFormat<Document>,
    value: unknown,
    listSamples: (document: Document) => readonly Sample[],
  ): Promise<DecodedDocument<Document>>;
  readJson(path: string): Promise<unknown>;
}>;

function createDamageError(cause: string): UserError {
  return new DamagedDocumentError('package', cause);
}

function createForeignFileError(cause: string): UserError {
  return new UserError(`This is not a Tactus package: ${cause}.`);
}

/** Returns the directory of the manifest within the archive, which someone may have zipped again with a wrapper. */
function inspectEntries(entries: readonly ZipEntry[]): Readonly<{ rootPath: string; isBackup: boolean }> {
  if (entries.length > MAXIMUM_ENTRY_COUNT) {
    throw new UserError(`A package holds at most ${MAXIMUM_ENTRY_COUNT} files, and this one has more.`);
  }
  const paths = entries.map(({ path }) => path.replace(/\\/g, '/').replace(/^\.\//, ''));
  if (paths.some((path) => UNSAFE_PATH.test(path)))
    throw createDamageError('it has a file outside its own folder');
  if (new Set(paths).size < paths.length) throw createDamageError('it has two files with one name');
  const manifestPaths = paths.filter(
    (path) => getFileName(path) === MANIFEST_PATH && !path.includes('__MACOSX/'),
  );
  const [manifestPath] = manifestPaths;
  if (manifestPath === undefined) throw createForeignFileError(`it has no ${MANIFEST_PATH}`);
  if (manifestPaths.length > 1)
    throw new UserError('This zip holds several packages. Import them one at a time.');
  const rootPath = getParentPath(manifestPath);
  return { rootPath, isBackup: paths.includes(joinPath(rootPath, LIBRARY_PATH)) };
}

async function readJsonFile(
  { audioEngine, fileSystem, taskRunner }: PackageContext,
  path: string,
): Promise<unknown> {
  if (!(await fileSystem.exists(path))) throw createDamageError(`${getFileName(path)} is missing`);
  try {
    return await taskRunner.runTask(parseJson(await audioEngine.readTextFile(path)));
  } catch {
    throw createDamageError(`${getFileName(path)} cannot be read`);
  }
}

async function verifyAudio(
  { fileSystem, reportProgress }: PackageContext,
  directory: string,
  manifest: Manifest,
): Promise<void> {
  for (const [index, { path, sizeBytes, sha256 }] of manifest.audio.entries()) {
    reportProgress(UNPACKING_PROGRESS_RATIO + (VERIFYING_PROGRESS_RATIO * index) / manifest.audio.length);
    const unpackedPath = `${directory}/${path}`;
    if (!(await fileSystem.exists(unpackedPath))) throw createDamageError(`${path} is missing`);
    if ((await fileSystem.getFileSize(unpackedPath)) !== sizeBytes)
      throw createDamageError(`${path} has the wrong size`);
    if ((await fileSystem.hashFile(unpackedPath)) !== sha256)
      throw createDamageError(`${path} does not match its checksum`);
  }
}

async function inspectContent(context: PackageContext, directory: string): Promise<UnpackedPackage> {
  const readJson = (path: string): Promise<unknown> => readJsonFile(context, `${directory}/${path}`);
  const value = await readJson(MANIFEST_PATH);
  if ((value as Partial<Manifest> | null)?.format !== PACKAGE_FORMAT_NAME) {
    throw createForeignFileError('its manifest belongs to another program');
  }
  const { document: manifest } = await context.taskRunner.runTask(decodeDocument(MANIFEST_FORMAT, value));
  await verifyAudio(context, directory, manifest);
  context.reportProgress(UNPACKING_PROGRESS_RATIO + VERIFYING_PROGRESS_RATIO);
  const listedPaths = new Set([...manifest.audio.map(({ path }) => path), ...manifest.missingAudio]);
  return {
    directory,
    manifest,
    readJson,
    async decodeContent(format, content, listSamples) {
      const decoded = await context.taskRunner.runTask(decodeDocument(format, content));
      const unlisted = listSamples(decoded.document).find((sample) => !listedPaths.has(sample.filePath));
      if (unlisted) throw createDamageError(`the audio of “${unlisted.name}” is not in it`);
      return decoded;
    },
  };
}

/** Rejects with a UserError that names the cause. The unpacked files are deleted when `importContent` ends. */
export async function withUnpackedPackage<Result>(
  context: PackageContext,
  archivePath: string,
  importContent: (unpacked: UnpackedPackage) => Promise<Result>,
): Promise<Result> {
  const { fileSystem, zipArchive } = context;
  const entries = await zipArchive.listEntries(archivePath).catch(() => {
    throw createForeignFileError('it is not a zip file, or it is cut off');
  });
  const { rootPath, isBackup } = inspectEntries(entries);
  assertWithinLimits(entries, isBackup);
  await assertFreeSpace(fileSystem, sumFileSizes(entries));
  return withTemporaryDirectory(fileSystem, async (directory) => {
    await zipArchive.unpackArchive(archivePath, directory).catch(() => {
      throw createDamageError('it cannot be unpacked');
    });
    // An entry may be larger than it declared.
    assertWithinLimits(await listFiles(fileSystem, directory), isBackup);
    return importContent(
      await inspectContent(context, rootPath === '' ? directory : `${directory}/${rootPath}`),
    );
  });
}
