// Array helpers. The in-place ones leave an array untouched when nothing matches, so an immer draft stays unchanged.

export function removeWhere<Item>(items: Item[], isRemoved: (item: Item) => boolean): void {
  for (let index = items.length - 1; index >= 0; index -= 1) {
    if (isRemoved(items[index] as Item)) items.splice(index, 1);
  }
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
