// Caches keyed by object identity, which immutable updates keep for every unchanged part.
import { findChangedRange } from './arrays';

type CacheEntry<Inputs, Result> = Readonly<{ inputs: Inputs; result: Result }>;

/** zustand's `shallow` builds two Maps for each comparison, which costs milliseconds in a large project on Hermes. */
export function hasSameInputs(first: readonly unknown[], second: readonly unknown[]): boolean {
  for (let index = 0; index < first.length; index += 1) {
    if (first[index] !== second[index]) return false;
  }
  return first.length === second.length;
}

/** Keeps the latest result for each `key`, for as long as that object lives and the other inputs stay the same. */
export function memoizeByKey<Key extends object, Inputs extends unknown[], Result>(
  compute: (key: Key, ...inputs: Inputs) => Result,
): (key: Key, ...inputs: Inputs) => Result {
  const cache = new WeakMap<Key, CacheEntry<Inputs, Result>>();
  return (key, ...inputs) => {
    const entry = cache.get(key);
    if (entry && hasSameInputs(entry.inputs, inputs)) return entry.result;
    const result = compute(key, ...inputs);
    cache.set(key, { inputs, result });
    return result;
  };
}

/** Keeps the latest result, and computes again when an element of `getInputs` differs. */
export function memoizeByInputs<Arguments extends unknown[], Result>(
  getInputs: (...args: Arguments) => readonly unknown[],
  compute: (...args: Arguments) => Result,
): (...args: Arguments) => Result {
  let entry: CacheEntry<readonly unknown[], Result> | undefined;
  return (...args) => {
    const inputs = getInputs(...args);
    if (!entry || !hasSameInputs(entry.inputs, inputs)) entry = { inputs, result: compute(...args) };
    return entry.result;
  };
}

/** Maps a list, and keeps the results for the items before and after the range that differs from the latest list. */
export function memoizeByRange<Item, Result>(
  compute: (item: Item) => Result,
): (items: readonly Item[]) => readonly Result[] {
  let latestItems: readonly Item[] = [];
  let results: readonly Result[] = [];
  return (items) => {
    const { start, previousEnd, nextEnd } = findChangedRange(latestItems, items);
    const changedResults = items.slice(start, nextEnd).map((item) => compute(item));
    results = results.slice(0, start).concat(changedResults, results.slice(previousEnd));
    latestItems = items.slice();
    return results;
  };
}
