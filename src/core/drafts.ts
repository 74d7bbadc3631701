// Immutable updates through immer drafts.
import { current, Immer, isDraft, type Draft } from 'immer';

// Freezing a 20,000-note project blocks Hermes for 200 ms on the first edit.
const immer = new Immer({ autoFreeze: false });

/** Runs `recipe` on a draft of `base`. `next` is `base` itself when the recipe changed nothing. */
export function applyRecipe<State extends object, Value>(
  base: State,
  recipe: (draft: State) => Value,
): Readonly<{ next: State; value: Value }> {
  let value: Value | undefined;
  const next = immer.produce(base, (draft) => {
    value = recipe(draft as State);
  });
  return { next, value: value as Value };
}

/**
 * Returns a list's items as plain data, to search it without creating a proxy for each. This is free until the
 * recipe changes the list, and a deep copy after that, so it does not suit the list of patterns.
 */
export function readPlainItems<Item>(items: readonly Item[]): readonly Item[] {
  return isDraft(items) ? current<Item[]>(items as Draft<Item>[]) : items;
}

/** Returns a deep copy of JSON data or of a draft of it. */
export function cloneData<Data extends object>(data: Data): Data {
  return JSON.parse(JSON.stringify(data)) as Data;
}
