import type { Settings } from '@/features/settings/domain/settings';

export interface Totals {
  readonly flightCount: number;
  readonly durationMs: number;
  readonly distanceM: number;
  readonly landingCount: number;
}

export type OpeningBalance = NonNullable<Settings['openingBalance']>;

type CountableEntry = Omit<Totals, 'flightCount'> & { readonly isPossibleGroundMovement: boolean };

export const ZERO_TOTALS: Totals = { flightCount: 0, durationMs: 0, distanceM: 0, landingCount: 0 };

function addTotals(first: Totals, second: Totals): Totals {
  return {
    flightCount: first.flightCount + second.flightCount,
    durationMs: first.durationMs + second.durationMs,
    distanceM: first.distanceM + second.distanceM,
    landingCount: first.landingCount + second.landingCount,
  };
}

/** Leaves out possible ground movement. */
export function sumEntries(entries: readonly CountableEntry[]): Totals {
  return entries
    .filter((entry) => !entry.isPossibleGroundMovement)
    .reduce((totals, entry) => addTotals(totals, { ...entry, flightCount: 1 }), ZERO_TOTALS);
}

export function addOpeningBalance(totals: Totals, balance: OpeningBalance | null): Totals {
  return addTotals(totals, { ...ZERO_TOTALS, ...balance });
}
