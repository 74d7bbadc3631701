// Text as bytes, for file names and binary formats.

/** Returns one character (0-255) for each UTF-8 byte. A lone surrogate, which UTF-8 cannot hold, is dropped. */
export function encodeUtf8(text: string): string {
  return encodeURIComponent(removeLoneSurrogates(text)).replace(/%(..)/g, (_, digits: string) =>
    String.fromCharCode(parseInt(digits, 16)),
  );
}

export function removeLoneSurrogates(text: string): string {
  return text.replace(/([\ud800-\udbff][\udc00-\udfff])|[\ud800-\udfff]/g, '$1');
}

/** Returns text such as "1 file" or "3 files". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
