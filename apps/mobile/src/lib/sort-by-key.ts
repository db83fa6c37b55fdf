/**
 * A stable sort by a string. Only the distinct keys are sorted, by the engine itself, because a
 * comparison function is slow without a JIT.
 */
export function sortByKey<Item>(items: readonly Item[], getKey: (item: Item) => string): Item[] {
  const itemsByKey = new Map<string, Item[]>();
  items.forEach((item) => {
    const key = getKey(item);
    const group = itemsByKey.get(key);
    if (group) {
      group.push(item);
    } else {
      itemsByKey.set(key, [item]);
    }
  });

  const sortedItems: Item[] = [];
  for (const key of Array.from(itemsByKey.keys()).sort()) {
    itemsByKey.get(key)?.forEach((item) => sortedItems.push(item));
  }
  return sortedItems;
}
