// Words any error for the user.
import { EngineError } from '../audio/EngineError';
import { CancelledError, UserError } from '../core/errors';

export function isCancellation(error: unknown): boolean {
  return error instanceof CancelledError || (error instanceof EngineError && error.code === 'cancelled');
}

/** Returns a UserError's message, and fallbackText for an error whose own text is technical. */
export function describeError(error: unknown, fallbackText = 'That did not work. Try again.'): string {
  if (error instanceof UserError) return error.message;
  const isStorageFull = error instanceof EngineError && error.code === 'storageFull';
  return isStorageFull ? 'The phone is full. Clear some space and try again.' : fallbackText;
}
