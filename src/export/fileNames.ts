// File names made from what users typed, valid on phones, Windows and macOS.
import { encodeUtf8, removeLoneSurrogates } from '../core/text';

/** Two parts, their separator, a number and an extension stay within the 255 bytes of a file name. */
const MAXIMUM_PART_BYTES = 100;
const FORBIDDEN_CHARACTERS = /[/\\:*?"<>|\u0000-\u001f\u007f\u202a-\u202e\u2066-\u2069]/g;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i;

/** Returns a name without an extension. */
export function createSafeName(text: string): string {
  const characters = Array.from(
    removeLoneSurrogates(text).normalize('NFC').replace(FORBIDDEN_CHARACTERS, '-'),
  );
  while (encodeUtf8(characters.join('')).length > MAXIMUM_PART_BYTES) characters.pop();
  const name = characters.join('').replace(/^[.\s]+|[.\s]+$/g, '') || 'Untitled';
  return WINDOWS_DEVICE_NAME.test(name) ? `_${name}` : name;
}

/** Returns a function that gives safe names which differ from each other even when case is ignored. */
export function createNameAllocator(): (text: string) => string {
  const usedNames = new Set<string>();
  return (text) => {
    const baseName = createSafeName(text);
    let name = baseName;
    for (let number = 2; usedNames.has(name.toLowerCase()); number += 1) name = `${baseName} ${number}`;
    usedNames.add(name.toLowerCase());
    return name;
  };
}
