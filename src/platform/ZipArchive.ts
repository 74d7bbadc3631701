// Zip files. Paths are relative to the storage root.

/** `path` is as the archive spells it, which may be unsafe. `sizeBytes` is the declared unpacked size. */
export type ZipEntry = Readonly<{ path: string; sizeBytes: number; isDirectory: boolean }>;

export type ZipArchive = Readonly<{
  /** Packs the directory's contents, without the directory's own name. The archive's parent must exist. */
  packDirectory(directoryPath: string, archivePath: string): Promise<void>;
  /** Reads the central directory only. Rejects when the file is not a zip. */
  listEntries(archivePath: string): Promise<readonly ZipEntry[]>;
  /** Rejects on an entry outside the directory. Entries unpacked before a failure stay on disk. */
  unpackArchive(archivePath: string, directoryPath: string): Promise<void>;
}>;
