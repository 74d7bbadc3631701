// Array helpers. The in-place ones leave an array untouched when nothing matches, so an immer draft stays unchanged.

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
  return items.find((item) => item.id === id);
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}
