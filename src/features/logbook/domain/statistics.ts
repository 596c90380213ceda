import { getMonth } from 'date-fns/getMonth';

import type { LogbookEntry } from './logbook-index';

const MONTH_COUNT = 12;

export const BEST_MEASURES = ['durationMs', 'distanceM', 'maxAltitudeMslM', 'maxSpeedMps'] as const;

export interface PersonalBest {
  readonly measure: (typeof BEST_MEASURES)[number];
  readonly value: number;
  readonly entry: LogbookEntry;
}

/** Sums flight time by any key, longest first. */
export function sumDurationsBy<Key>(
  entries: readonly LogbookEntry[],
  getKey: (entry: LogbookEntry) => Key
): { key: Key; durationMs: number }[] {
  const durationsMs = new Map<Key, number>();
  for (const entry of entries) {
    const key = getKey(entry);
    durationsMs.set(key, (durationsMs.get(key) ?? 0) + entry.durationMs);
  }
  return [...durationsMs]
    .map(([key, durationMs]) => ({ key, durationMs }))
    .sort((first, second) => second.durationMs - first.durationMs);
}

/** Flight time for January to December, by the takeoff's month in the phone's time zone. */
export function sumDurationsByMonth(entries: readonly LogbookEntry[]): number[] {
  const sums = sumDurationsBy(entries, ({ takeoffAtMs }) => getMonth(takeoffAtMs));
  return Array.from(
    { length: MONTH_COUNT },
    (_, month) => sums.find(({ key }) => key === month)?.durationMs ?? 0
  );
}

/** Leaves out a measure that no entry has. */
export function findPersonalBests(entries: readonly LogbookEntry[]): PersonalBest[] {
  return BEST_MEASURES.flatMap(
    (measure) =>
      entries.reduce<PersonalBest | null>((best, entry) => {
        const value = entry[measure] ?? 0;
        return value > (best?.value ?? 0) ? { measure, value, entry } : best;
      }, null) ?? []
  );
}
