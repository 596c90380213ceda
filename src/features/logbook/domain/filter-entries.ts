import { format } from 'date-fns/format';
import { getYear } from 'date-fns/getYear';

import type { LogbookEntry } from './logbook-index';

export interface LogbookFilter {
  readonly searchText: string;
  /** In the phone's time zone. Null matches every year. */
  readonly year: number | null;
  /** Null matches every balloon. */
  readonly balloonId: string | null;
}

export const EMPTY_FILTER: LogbookFilter = { searchText: '', year: null, balloonId: null };

const COMBINING_MARKS = /[\u0300-\u036f]/g;

const normalizeText = (text: string) =>
  text.normalize('NFD').replace(COMBINING_MARKS, '').toLowerCase();

export interface SearchableEntry extends LogbookEntry {
  readonly normalizedText: string;
}

/** Search covers the sites, the notes, the date and `labels`, such as the balloon's name. */
export function createSearchableEntry(
  entry: LogbookEntry,
  labels: readonly string[]
): SearchableEntry {
  const date = format(entry.takeoffAtMs, 'd MMMM yyyy yyyy-MM-dd');
  const text = [entry.launchSite, entry.landingSite, entry.notes, date, ...labels].join(' ');
  return { ...entry, normalizedText: normalizeText(text) };
}

/** Every word of `searchText` must occur; case and accents are ignored. */
export function filterEntries(
  entries: readonly SearchableEntry[],
  { searchText, year, balloonId }: LogbookFilter
): SearchableEntry[] {
  const words = normalizeText(searchText).split(/\s+/);
  return entries.filter(
    (entry) =>
      (year === null || getYear(entry.takeoffAtMs) === year) &&
      (balloonId === null || entry.balloonId === balloonId) &&
      words.every((word) => entry.normalizedText.includes(word))
  );
}

/** The years that have entries, in the order of `entries`. */
export function listYears(entries: readonly LogbookEntry[]): number[] {
  return [...new Set(entries.map((entry) => getYear(entry.takeoffAtMs)))];
}
