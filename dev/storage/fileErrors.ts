// The errors and path rules that every FileStore shares.

const MAXIMUM_NAME_BYTES = 255;

export function createFileError(code: 'ENOENT' | 'ENOSPC' | 'EIO', detail: string): Error {
  return Object.assign(new Error(`${code}: ${detail}`), { code });
}

/** Throws for a path that leaves the storage root or that a phone's file system refuses. '' is the root. */
export function assertValidPath(path: string): void {
  const isValidName = (name: string): boolean =>
    !/^\.{0,2}$/.test(name) &&
    !name.includes('\0') &&
    new TextEncoder().encode(name).length <= MAXIMUM_NAME_BYTES;
  if (path !== '' && !path.split('/').every(isValidName)) {
    throw createFileError('EIO', `invalid path ${JSON.stringify(path)}`);
  }
}
