// Byte counts as the phone's own storage screen shows them, in powers of 1000.

export const BYTES_PER_MEGABYTE = 1e6;
export const BYTES_PER_GIGABYTE = 1e9;

/** Returns text such as "12 kB", "4.8 MB", "481 MB" or "1.84 GB". */
export function formatByteCount(byteCount: number): string {
  if (byteCount >= 999.5 * BYTES_PER_MEGABYTE) {
    return `${Number((byteCount / BYTES_PER_GIGABYTE).toPrecision(3))} GB`;
  }
  const megabytes = byteCount / BYTES_PER_MEGABYTE;
  if (megabytes >= 10) return `${Math.round(megabytes)} MB`;
  return megabytes >= 0.999 ? `${Number(megabytes.toFixed(1))} MB` : `${Math.ceil(byteCount / 1000)} kB`;
}
