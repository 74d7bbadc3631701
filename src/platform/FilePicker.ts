// The system's document picker.

/**
 * `path` is a copy in temporary/, which the caller deletes; it is absent when the file could not be read.
 * `name` is the file's name as the user saw it.
 */
export type PickedFile = Readonly<{ path: string; name: string }>;

export type PickOptions = Readonly<{ kind: 'audio' | 'package'; allowsMultiple: boolean }>;

export type FilePicker = Readonly<{
  /** Resolves with no files when the user cancels. */
  pickFiles(options: PickOptions): Promise<readonly PickedFile[]>;
}>;
