import type { ResultAsync } from 'neverthrow';

import type { AppError } from '@/core/errors/app-error';
import type { FlightRecord } from '@/features/flight/domain/flight';
import type { TrackPoint } from '@/features/flight/domain/track-point';

import type { OpeningBalance } from './totals';

export const EXPORT_FORMATS = ['gpx', 'kml', 'xlsx'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export interface ExportedTrack {
  readonly name: string;
  readonly description: string;
  readonly points: readonly TrackPoint[];
}

/** Writes a file on the phone and opens the share sheet with it. */
export interface LogbookExporter {
  /** Exports the points from takeoff to landing. */
  shareFlight(flight: FlightRecord, format: ExportFormat): ResultAsync<void, AppError>;
  /** Exports every entry but possible ground movement, as XLSX. */
  shareLogbook(openingBalance: OpeningBalance | null): ResultAsync<void, AppError>;
}
