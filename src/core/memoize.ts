// Caches keyed by object identity, which immutable updates keep for every unchanged part.

type CacheEntry<Inputs, Result> = Readonly<{ inputs: Inputs; result: Result }>;

function hasSameInputs(first: readonly unknown[], second: readonly unknown[]): boolean {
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
