// Seeded pseudo-random numbers.

/** Returns values from 0 (inclusive) to 1 (exclusive). */
export type RandomSource = () => number;

export function createSeed(): number {
  return Math.floor(Math.random() * 2 ** 32);
}

/** Mulberry32: the same 32-bit seed gives the same sequence on every JavaScript engine. */
export function createRandomSource(seed: number): RandomSource {
  let state = seed >>> 0;
  return () => {
    state = (state + 0x6d2b79f5) >>> 0;
    let mixed = Math.imul(state ^ (state >>> 15), state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  };
}
