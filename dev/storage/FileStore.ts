// Synchronous files: what the WebAssembly engine and the FileSystem stand-in both run on.

export type FileEntry = Readonly<{
  name: string;
  isDirectory: boolean;
  sizeBytes: number;
  modifiedAtMs: number;
}>;

/**
 * Paths are relative to the storage root. A failed call throws an Error whose `code` is the POSIX name:
 * ENOENT for a missing file or parent directory, ENOSPC for a full disk, EIO otherwise.
 */
export type FileStore = Readonly<{
  /** Creates an empty file, or empties an existing one. */
  createFile(path: string): void;
  /** Returns the number of bytes read, which is short only at the end of the file. */
  readBytes(path: string, offset: number, destination: Uint8Array): number;
  /** Copies `bytes` into an existing file, which grows as needed. */
  writeBytes(path: string, offset: number, bytes: Uint8Array): void;
  /** Returns undefined when nothing is at `path`. */
  getEntry(path: string): FileEntry | undefined;
  /** Replaces an existing destination, as rename(2) does. */
  renamePath(sourcePath: string, destinationPath: string): void;
  /** Removes a file, or a directory with its contents. */
  removePath(path: string): void;
  /** Also creates missing parents. */
  createDirectory(path: string): void;
  listDirectory(path: string): FileEntry[];
  getFreeBytes(): number;
}>;
