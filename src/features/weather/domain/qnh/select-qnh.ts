import type { LatLon } from '@/core/geo/coordinates';
import { computeDistanceM } from '@/core/geo/great-circle';
import { HOUR_MS, MINUTE_MS } from '@/core/units/time-format';

import { FALLBACK_QNH, type ManualQnh, type Qnh, type QnhForecast, type QnhReport } from './qnh';

const MANUAL_LAPSE_ON_GROUND_MS = 3 * HOUR_MS;
const MAX_MANUAL_DIFFERENCE_HPA = 2;
const MAX_REPORT_DISTANCE_M = 100_000;
const MAX_REPORT_AGE_MS = 90 * MINUTE_MS;
const MAX_FORECAST_AGE_MS = 12 * HOUR_MS;

/** What the recorder has been doing, which decides when the pilot's entry lapses. */
export interface RecorderActivity {
  readonly isAirborne: boolean;
  readonly lastLandingAtMs: number | null;
  readonly lastStopAtMs: number | null;
}

export interface QnhSources {
  readonly nowMs: number;
  readonly position: LatLon | null;
  readonly manual: ManualQnh | null;
  readonly recorder: RecorderActivity;
  readonly reports: readonly QnhReport[];
  readonly forecast: QnhForecast | null;
}

/**
 * An entry lapses when the recorder stops, or after three hours on the ground. The owner of the
 * entry deletes it then, so that a later takeoff does not bring it back.
 */
export function hasManualQnhLapsed(
  { enteredAtMs }: ManualQnh,
  { isAirborne, lastLandingAtMs, lastStopAtMs }: RecorderActivity,
  nowMs: number
): boolean {
  if (lastStopAtMs !== null && lastStopAtMs > enteredAtMs) return true;
  const onGroundSinceMs = Math.max(enteredAtMs, lastLandingAtMs ?? enteredAtMs);
  return !isAirborne && nowMs - onGroundSinceMs > MANUAL_LAPSE_ON_GROUND_MS;
}

type ReportedQnh = Extract<Qnh, { source: 'report' }>;

function findReportedQnh({ reports, position, nowMs }: QnhSources): ReportedQnh | null {
  if (!position) return null;
  const usable: ReportedQnh[] = [];
  for (const { hpa, observedAtMs, stationId, position: stationPosition } of reports) {
    const distanceM = computeDistanceM(position, stationPosition);
    const isFresh = nowMs - observedAtMs <= MAX_REPORT_AGE_MS;
    if (hpa !== null && isFresh && distanceM <= MAX_REPORT_DISTANCE_M) {
      usable.push({ source: 'report', hpa, updatedAtMs: observedAtMs, stationId, distanceM });
    }
  }
  usable.sort(
    (first, second) => first.distanceM - second.distanceM || second.updatedAtMs - first.updatedAtMs
  );
  return usable[0] ?? null;
}

function findForecastQnh({ forecast, nowMs }: QnhSources): Qnh | null {
  if (!forecast || nowMs - forecast.fetchedAtMs > MAX_FORECAST_AGE_MS) return null;
  const hour = forecast.hours.find(
    ({ validAtMs }) => validAtMs <= nowMs && nowMs < validAtMs + HOUR_MS
  );
  if (!hour || hour.hpa === null) return null;
  return { source: 'weather', hpa: hour.hpa, updatedAtMs: forecast.fetchedAtMs };
}

/** Selects the pilot's entry, else the nearest fresh report, else the forecast, else 1013.25 hPa. */
export function selectQnh(sources: QnhSources): Qnh {
  const { manual, recorder, nowMs } = sources;
  const reported = findReportedQnh(sources);
  if (!manual || hasManualQnhLapsed(manual, recorder, nowMs)) {
    return reported ?? findForecastQnh(sources) ?? FALLBACK_QNH;
  }
  const hasConflict = reported && Math.abs(reported.hpa - manual.hpa) > MAX_MANUAL_DIFFERENCE_HPA;
  return {
    source: 'manual',
    hpa: manual.hpa,
    updatedAtMs: manual.enteredAtMs,
    conflictingReport: hasConflict ? { stationId: reported.stationId, hpa: reported.hpa } : null,
  };
}
