// Order statistics of short lists.

/** `ratio` 0.5 is the median. Returns `fallback` for an empty list. */
export function getQuantile(values: ArrayLike<number>, ratio: number, fallback = 0): number {
  return (
    Float64Array.from(values).sort()[Math.min(values.length - 1, Math.floor(ratio * values.length))] ??
    fallback
  );
}

/** Maps the loudest level to 120, and one 30 dB below it to 30. */
export function convertLevelToVelocity(levelDb: number, loudestDb: number): number {
  return Math.max(20, Math.min(127, Math.round(120 + 3 * (levelDb - loudestDb))));
}
