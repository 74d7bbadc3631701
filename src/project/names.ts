// Names that users give to projects, samples, kits and folders.
import { UserError } from '../core/errors';
import { removeLoneSurrogates } from '../core/text';
import { MAXIMUM_NAME_LENGTH } from './limits';
import type { PadRole } from './schema';

function collapseWhitespace(text: string): string {
  return text.replace(/[\s\u0000-\u001f\u007f]+/g, ' ').trim();
}

/** Returns the message to show beside a name field, or undefined for a valid name. */
export function getNameError(text: string): string | undefined {
  const { length } = collapseWhitespace(text);
  if (length === 0) return 'Enter a name.';
  return length > MAXIMUM_NAME_LENGTH ? `Use at most ${MAXIMUM_NAME_LENGTH} characters.` : undefined;
}

/** Returns a typed name as it is stored. Throws a UserError for an invalid one. */
export function parseName(text: string): string {
  const message = getNameError(text);
  if (message) throw new UserError(message);
  return collapseWhitespace(text);
}

/** Shortens a generated name to the limit, never inside a surrogate pair, and appends `suffix`. */
export function fitName(text: string, suffix = ''): string {
  const shortened = collapseWhitespace(text).slice(0, MAXIMUM_NAME_LENGTH - suffix.length);
  return (removeLoneSurrogates(shortened) || 'Untitled') + suffix;
}

/** Returns `name`, or the first of "name 2", "name 3", ... that is not in `usedNames`. */
export function createUniqueName(name: string, usedNames: readonly string[]): string {
  let candidate = fitName(name);
  for (let number = 2; usedNames.includes(candidate); number += 1) candidate = fitName(name, ` ${number}`);
  return candidate;
}

export const ROLE_NAMES: Readonly<Record<PadRole, string>> = {
  kick: 'Kick',
  snare: 'Snare',
  clap: 'Clap',
  closedHat: 'Closed hat',
  openHat: 'Open hat',
  tom: 'Tom',
  percussion: 'Percussion',
  other: 'Other',
};
