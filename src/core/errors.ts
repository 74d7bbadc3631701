// Errors that services throw and the runtime turns into messages.

/** A refusal or failure whose message is written for the user. */
export class UserError extends Error {
  override readonly name: string = 'UserError';
}

/** The user cancelled the work, so there is nothing to report. */
export class CancelledError extends Error {
  override readonly name = 'CancelledError';
}

/** Returns a UserError's message, and fallbackMessage for any other error, whose text is technical. */
export function getUserMessage(error: unknown, fallbackMessage: string): string {
  return error instanceof UserError ? error.message : fallbackMessage;
}
