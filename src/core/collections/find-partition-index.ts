/**
 * Binary search: returns the index of the first item for which `isBefore` is false, or the length.
 * All items for which it is true must come first.
 */
export function findPartitionIndex<T>(items: readonly T[], isBefore: (item: T) => boolean): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (isBefore(items[middle] as T)) low = middle + 1;
    else high = middle;
  }
  return low;
}
