// The free space that is kept for saving documents.
import { BYTES_PER_MEGABYTE, formatByteCount } from '../core/byteSizes';
import { UserError } from '../core/errors';
import type { FileSystem } from '../platform/FileSystem';

export const RESERVE_BYTES = 100 * BYTES_PER_MEGABYTE;

/** Call before writing audio. Throws a UserError when `byteCount` more bytes would reach into the reserve. */
export async function assertFreeSpace(fileSystem: FileSystem, byteCount: number): Promise<void> {
  const missingBytes = byteCount + RESERVE_BYTES - (await fileSystem.getFreeBytes());
  if (missingBytes > 0) {
    throw new UserError(`There is not enough room. Clear ${formatByteCount(missingBytes)} and try again.`);
  }
}
