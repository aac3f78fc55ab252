/** Inserts at the end when `index` is past it. */
export function insertItem<Item>(items: readonly Item[], index: number, item: Item): Item[] {
  return [...items.slice(0, index), item, ...items.slice(index)];
}

export function removeItem<Item>(items: readonly Item[], index: number): Item[] {
  return items.filter((_, itemIndex) => itemIndex !== index);
}

/** Keeps the order when `fromIndex` or `toIndex` is out of range. */
export function moveItem<Item>(items: readonly Item[], fromIndex: number, toIndex: number): Item[] {
  const item = items[fromIndex];
  if (item === undefined || toIndex < 0 || toIndex >= items.length) return [...items];
  return insertItem(removeItem(items, fromIndex), toIndex, item);
}
