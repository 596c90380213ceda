import type { LatLon } from '@/core/geo/coordinates';
import { computeDistanceM } from '@/core/geo/great-circle';
import { t } from '@/core/i18n/translate';
import type { Formatter } from '@/core/units/formatter';
import { formatAge } from '@/core/units/time-format';

import type {
  AirportForecast,
  AirportReport,
  AirportWeather,
} from '../domain/airport/airport-weather';

interface Viewpoint {
  readonly position: LatLon;
  readonly nowMs: number;
  readonly format: Formatter;
}

function formatStationDistance(station: LatLon, { position, format }: Viewpoint): string {
  return format.distance(computeDistanceM(position, station), { decimalCount: 0 }).text;
}

export function describeReport(report: AirportReport, viewpoint: Viewpoint): string {
  return t('weather.airport.observed', {
    distance: formatStationDistance(report.position, viewpoint),
    age: formatAge(viewpoint.nowMs - report.observedAtMs),
  });
}

export function describeTaf(taf: AirportForecast, viewpoint: Viewpoint): string {
  const hasExpired = taf.validToMs <= viewpoint.nowMs;
  return t(hasExpired ? 'weather.airport.expired' : 'weather.airport.issued', {
    distance: formatStationDistance(taf.position, viewpoint),
    age: formatAge(viewpoint.nowMs - taf.issuedAtMs),
  });
}

export function describeMissingTaf({ isTafUnavailable }: AirportWeather): string {
  return t(isTafUnavailable ? 'weather.airport.tafUnavailable' : 'weather.airport.noTaf');
}
