// Errors that services throw and the runtime turns into messages.

/** A refusal or failure whose message is written for the user. */
export class UserError extends Error {
  override readonly name: string = 'UserError';
}

/** The user cancelled the work, so there is nothing to report. */
export class CancelledError extends Error {
  override readonly name = 'CancelledError';
}

export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new CancelledError('The operation was cancelled');
}
