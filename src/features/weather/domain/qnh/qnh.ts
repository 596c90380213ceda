import { STANDARD_PRESSURE_HPA } from '@/core/atmosphere/standard-atmosphere';
import type { LatLon } from '@/core/geo/coordinates';

/** The pilot's entry, typed or set from the field elevation. */
export interface ManualQnh {
  readonly hpa: number;
  readonly enteredAtMs: number;
}

/** An airport report. `hpa` is null when the report carries no QNH. */
export interface QnhReport {
  readonly stationId: string;
  readonly position: LatLon;
  readonly hpa: number | null;
  readonly observedAtMs: number;
}

/** The weather service's hourly values, derived from its surface pressure. */
export interface QnhForecast {
  readonly fetchedAtMs: number;
  readonly hours: readonly { readonly validAtMs: number; readonly hpa: number | null }[];
}

/** The pressure setting in use. `updatedAtMs` gives the age to show beside the source. */
export type Qnh =
  | {
      readonly source: 'manual';
      readonly hpa: number;
      readonly updatedAtMs: number;
      /** A fresh report that differs from the entry by over 2 hPa. */
      readonly conflictingReport: { readonly stationId: string; readonly hpa: number } | null;
    }
  | {
      readonly source: 'report';
      readonly hpa: number;
      readonly updatedAtMs: number;
      readonly stationId: string;
      readonly distanceM: number;
    }
  | { readonly source: 'weather'; readonly hpa: number; readonly updatedAtMs: number }
  | { readonly source: 'fallback'; readonly hpa: number };

/** The setting when no other is known. It is shown with a warning. */
export const FALLBACK_QNH: Qnh = { source: 'fallback', hpa: STANDARD_PRESSURE_HPA };
