// The manifest of a .tactus package and the limits that export and import share. See docs/file-formats.md.
import { z } from 'zod';
import { BYTES_PER_GIGABYTE, BYTES_PER_MEGABYTE, formatByteCount } from '../../core/byteSizes';
import { UserError } from '../../core/errors';
import { sampleSchema } from '../../project/schema';
import { sumFileSizes, type StoredFile } from '../../storage/files';

export const PACKAGE_FORMAT_NAME = 'tactus-package';
export const PACKAGE_FORMAT_VERSION = 1;
export const PACKAGE_EXTENSION = 'tactus';
export const MANIFEST_PATH = 'manifest.json';
/** Only a backup has this file. */
export const LIBRARY_PATH = 'library.json';

const MAXIMUM_DOCUMENT_BYTES = 50 * BYTES_PER_MEGABYTE;
const MAXIMUM_PROJECT_PACKAGE_BYTES = 4 * BYTES_PER_GIGABYTE;

const listedAudioSchema = z.object({
  path: sampleSchema.shape.filePath,
  sizeBytes: z.int().min(0),
  sha256: z.string().regex(/^[0-9a-f]{64}$/),
});

export const manifestSchema = z.object({
  format: z.literal(PACKAGE_FORMAT_NAME),
  version: z.literal(PACKAGE_FORMAT_VERSION),
  kind: z.enum(['project', 'backup']),
  audio: z.array(listedAudioSchema),
  /** Audio that a document names and that was already missing at export. */
  missingAudio: z.array(z.string()),
  /** A project package's project, which has its own version and validation. */
  project: z.unknown().optional(),
  /** A backup's project files. */
  projectPaths: z.array(z.string().regex(/^projects\/[\w-]+\.json$/)).optional(),
});

export type Manifest = z.infer<typeof manifestSchema>;
export type ListedAudio = Manifest['audio'][number];

/** Throws a UserError when a package of these files is past a limit. A backup's total size has none. */
export function assertWithinLimits(files: readonly StoredFile[], isBackup: boolean): void {
  if (files.some(({ path, sizeBytes }) => path.endsWith('.json') && sizeBytes > MAXIMUM_DOCUMENT_BYTES)) {
    throw new UserError(
      `A package’s manifest may be at most ${formatByteCount(MAXIMUM_DOCUMENT_BYTES)}, and this one is larger.`,
    );
  }
  if (!isBackup && sumFileSizes(files) > MAXIMUM_PROJECT_PACKAGE_BYTES) {
    throw new UserError(
      `A project package holds at most ${formatByteCount(MAXIMUM_PROJECT_PACKAGE_BYTES)}, and this one is larger. Move the project with a backup instead.`,
    );
  }
}
