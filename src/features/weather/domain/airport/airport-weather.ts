import type { LatLon } from '@/core/geo/coordinates';

import type { PlaceData } from '../place/place-data';

/** A METAR. A value that it does not report is null. */
export interface AirportReport {
  readonly stationId: string;
  readonly name: string;
  readonly position: LatLon;
  readonly observedAtMs: number;
  readonly qnhHpa: number | null;
  /** Degrees true; also null for variable or calm wind. */
  readonly windFromDeg: number | null;
  readonly windSpeedMps: number | null;
  readonly gustMps: number | null;
  readonly temperatureC: number | null;
  readonly dewPointC: number | null;
  readonly rawText: string;
}

/** A TAF. */
export interface AirportForecast {
  readonly stationId: string;
  readonly position: LatLon;
  readonly issuedAtMs: number;
  readonly validToMs: number;
  readonly rawText: string;
}

export interface AirportWeather extends PlaceData {
  /** Within 100 km, nearest first. */
  readonly reports: readonly AirportReport[];
  /** The nearest within 100 km. */
  readonly taf: AirportForecast | null;
  /** Tells a failed provider call from an area without a TAF. */
  readonly isTafUnavailable: boolean;
}
