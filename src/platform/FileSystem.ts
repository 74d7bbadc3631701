// File operations under the app's storage root. Every path is relative to it, with "/" separators.

export type DirectoryEntry = Readonly<{ name: string; isDirectory: boolean; sizeBytes: number }>;

export type FileSystem = Readonly<{
  exists(path: string): Promise<boolean>;
  /** Rejects when the directory is missing. The order is unspecified, and a directory's sizeBytes is 0. */
  listDirectory(path: string): Promise<readonly DirectoryEntry[]>;
  /** Creates missing parents too, and accepts a directory that exists. */
  makeDirectory(path: string): Promise<void>;
  /** Renames a file or a directory. Rejects when the destination exists or its parent is missing. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Not atomic. Rejects when the destination exists or its parent is missing. */
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Deletes a file, or a directory with its contents. Rejects when the path is missing. */
  deletePath(path: string): Promise<void>;
  getFileSize(path: string): Promise<number>;
  /** Returns fewer than byteCount bytes at the end of the file. For headers, not for audio. */
  readBytes(path: string, byteOffset: number, byteCount: number): Promise<Uint8Array>;
  /** Creates or replaces a small binary file. Not atomic. Rejects when the parent is missing. */
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Returns the SHA-256 digest in lowercase hexadecimal. */
  hashFile(path: string): Promise<string>;
  getFreeBytes(): Promise<number>;
}>;
