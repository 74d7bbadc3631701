// The failure of an engine job or file call. `message` is technical; callers word `code` for users.

export type EngineErrorCode =
  | 'cancelled'
  | 'fileNotFound'
  | 'readFailed'
  | 'writeFailed'
  | 'storageFull'
  | 'emptyFile'
  | 'truncatedFile'
  | 'corruptFile'
  /** Not WAV or AIFF, or an encoding inside one that the engine does not read. */
  | 'unsupportedFormat'
  /** An input over 30 minutes, or an output past the 4 GB of a WAV file. */
  | 'tooLong'
  | 'invalidRequest';

export class EngineError extends Error {
  readonly code: EngineErrorCode;

  constructor(code: EngineErrorCode, message: string) {
    super(message);
    this.name = 'EngineError';
    this.code = code;
  }
}
