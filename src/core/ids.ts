// Identifiers of entities and files.

function createRandomDigits(): string {
  return Math.floor(Math.random() * 36 ** 8)
    .toString(36)
    .padStart(8, '0');
}

/** Returns 16 lowercase letters and digits (82 bits), which are safe in a path on any file system. */
export function createId(): string {
  return createRandomDigits() + createRandomDigits();
}
