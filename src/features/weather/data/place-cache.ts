import { z, type ZodType } from 'zod';

import { latLonSchema } from '@/core/geo/coordinates-schema';
import { computeDistanceM } from '@/core/geo/great-circle';
import type { CreateStoredValue } from '@/core/storage/stored-value';

import type { PlaceData } from '../domain/place/place-data';

/** A reply replaces a stored one from within this distance. */
const SAME_PLACE_M = 2_000;

const indexSchema = z.array(
  z.object({ slotIndex: z.number(), position: latLonSchema, receivedAtMs: z.number() })
);

export interface PlaceCacheEntry<Reply> extends PlaceData {
  readReply(): Reply | null;
}

export interface PlaceCache<Reply> {
  /** Newest first. Only `readReply` parses a reply. */
  listEntries(): PlaceCacheEntry<Reply>[];
  /** A storage failure loses only the cached copy, so it is not reported. */
  store(place: PlaceData, reply: Reply): void;
}

/** Keeps the server's replies for the `capacity` most recently fetched positions. */
export function createPlaceCache<Reply>(
  createStoredValue: CreateStoredValue,
  key: string,
  replySchema: ZodType<Reply>,
  capacity: number
): PlaceCache<Reply> {
  const storedIndex = createStoredValue(`${key}.index`, indexSchema);
  const getSlot = (slotIndex: number) => createStoredValue(`${key}.${slotIndex}`, replySchema);
  let index = storedIndex.get() ?? [];

  function saveIndex(newIndex: typeof index) {
    return storedIndex.set(newIndex).andTee(() => (index = newIndex));
  }

  return {
    listEntries: () =>
      index.map(({ slotIndex, ...place }) => ({ ...place, readReply: getSlot(slotIndex).get })),
    store({ position, receivedAtMs }, reply) {
      const replaced =
        index.find((entry) => computeDistanceM(entry.position, position) <= SAME_PLACE_M) ??
        index[capacity - 1];
      const kept = index.filter((entry) => entry !== replaced);
      let slotIndex = 0;
      while (kept.some((entry) => entry.slotIndex === slotIndex)) slotIndex += 1;
      // The old entry goes first, so that an interrupted write never pairs it with the new reply.
      saveIndex(kept)
        .andThen(() => getSlot(slotIndex).set(reply))
        .andThen(() => saveIndex([{ slotIndex, position, receivedAtMs }, ...kept]));
    },
  };
}
