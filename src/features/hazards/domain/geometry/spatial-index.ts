import Flatbush from 'flatbush';

import { splitAtAntimeridian } from '@/core/geo/bounding-box';
import type { BoundingBox } from '@/core/geo/coordinates';

export interface SpatialIndex<Item> {
  /** Returns the items whose boxes meet `box`. An item can appear more than once. */
  search(box: BoundingBox): Item[];
}

/** Builds a static R-tree. Boxes may cross the antimeridian. */
export function createSpatialIndex<Item extends { readonly box: BoundingBox }>(
  items: readonly Item[]
): SpatialIndex<Item> {
  if (items.length === 0) return { search: () => [] };
  const entries = items.flatMap((item) =>
    splitAtAntimeridian(item.box).map((box) => ({ item, box }))
  );
  const indexedItems = entries.map(({ item }) => item);
  const tree = new Flatbush(entries.length);
  for (const { box } of entries) tree.add(box.west, box.south, box.east, box.north);
  tree.finish();

  return {
    search(box) {
      const found: Item[] = [];
      if (box.north < tree.minY || box.south > tree.maxY) return found;
      for (const { west, south, east, north } of splitAtAntimeridian(box)) {
        for (const index of tree.search(west, south, east, north)) {
          const item = indexedItems[index];
          if (item) found.push(item);
        }
      }
      return found;
    },
  };
}

export function mergeIndexes<Item>(indexes: readonly SpatialIndex<Item>[]): SpatialIndex<Item> {
  return { search: (box) => indexes.flatMap((index) => index.search(box)) };
}

/** Keeps the first item of each id. */
export function removeDuplicates<Item extends { readonly id: string }>(
  items: readonly Item[]
): Item[] {
  const seenIds = new Set<string>();
  return items.filter(({ id }) => !seenIds.has(id) && seenIds.add(id));
}
