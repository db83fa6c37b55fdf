/**
 * Returns the index of the first of `items` for which `isBefore` is false, or their count if there
 * is none. It is a binary search, so every item for which `isBefore` is true must come first.
 */
export function findPartitionIndex<Item>(
  items: ArrayLike<Item>,
  isBefore: (item: Item) => boolean,
): number {
  let lowIndex = 0;
  let highIndex = items.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (isBefore(items[middleIndex] as Item)) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  return lowIndex;
}
