// Array helpers. The in-place ones leave an array untouched when nothing matches, so an immer draft stays unchanged.
import { isDraft, original, type Draft } from 'immer';

/** `previous` from `start` to `previousEnd` became `next` from `start` to `nextEnd`; the other items are identical. */
export type ChangedRange = Readonly<{ start: number; previousEnd: number; nextEnd: number }>;

/** Compacts in one pass. On a draft, a splice for each item is quadratic and takes seconds for thousands. */
export function removeWhere<Item>(items: Item[], isRemoved: (item: Item) => boolean): void {
  const keptItems = items.filter((item) => !isRemoved(item));
  if (keptItems.length === items.length) return;
  keptItems.forEach((item, index) => (items[index] = item));
  items.length = keptItems.length;
}

export function moveItem<Item>(items: Item[], fromIndex: number, toIndex: number): void {
  if (fromIndex !== toIndex) items.splice(Math.max(0, toIndex), 0, ...items.splice(fromIndex, 1));
}

export function findById<Item extends Readonly<{ id: string }>>(
  items: readonly Item[],
  id: string | undefined,
): Item | undefined {
  const hasId = (item: Readonly<{ id: string }>): boolean => item.id === id;
  // Reading an item of a draft creates a proxy, so the index is looked up in the draft's base first.
  const unmovedItem = isDraft(items)
    ? items[original<readonly Item[]>(items as Draft<Item>[]).findIndex(hasId)]
    : undefined;
  return unmovedItem && hasId(unmovedItem) ? unmovedItem : items.find(hasId);
}

export function joinLists<Item>(lists: readonly (readonly Item[])[]): Item[] {
  return ([] as Item[]).concat(...lists);
}

export function findChangedRange<Item>(previous: readonly Item[], next: readonly Item[]): ChangedRange {
  let [start, previousEnd, nextEnd] = [0, previous.length, next.length];
  while (start < previousEnd && start < nextEnd && previous[start] === next[start]) start += 1;
  while (previousEnd > start && nextEnd > start && previous[previousEnd - 1] === next[nextEnd - 1]) {
    previousEnd -= 1;
    nextEnd -= 1;
  }
  return { start, previousEnd, nextEnd };
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}
