// The two ways in which a file leaves the app. Paths are relative to the storage root.

export type ShareOutcome = 'completed' | 'cancelled';

export type ShareSheet = Readonly<{
  shareFiles(paths: readonly string[], mimeType: string): Promise<ShareOutcome>;
  /** Asks where to save a copy. Android's dialog takes one file. */
  saveFile(path: string, mimeType: string): Promise<ShareOutcome>;
}>;
