import { t } from '@/core/i18n/translate';
import { getRampColor } from '@/core/theme/color-ramp';
import type { FormattedValue, Formatter } from '@/core/units/formatter';
import { formatShortAge, MINUTE_MS } from '@/core/units/time-format';

import type { Steering, SteeringRow } from '../domain/compute-steering';
import type { LadderWind } from '../domain/wind-ladder';

/** Rows take equal steps of the ramp, so that the closely spaced low ones differ in colour too. */
export function getRowColor({ rows }: Steering, row: SteeringRow): string {
  return getRampColor(rows.indexOf(row), 0, rows.length - 1);
}

/** "AGL", or "MSL" over unknown terrain. */
export function describeDatum({ heightAglM }: SteeringRow): string {
  return t(`map.fields.${heightAglM === null ? 'altitudeMsl' : 'altitudeAgl'}.label`);
}

/** Formats the row's height on the datum that `describeDatum` names. */
export function formatRowHeight(row: SteeringRow, format: Formatter): FormattedValue {
  return format.altitude(row.heightAglM ?? row.altitudeMslM);
}

/** "Forecast", or the age of the measurement. */
export function describeSource({ measuredAtMs }: LadderWind, nowMs: number): string {
  if (measuredAtMs === null) return t('prediction.ladder.forecastShort');
  const ageMs = nowMs - measuredAtMs;
  return ageMs < MINUTE_MS ? t('prediction.ladder.now') : formatShortAge(ageMs);
}

function describeTurn(turnDeg: number | null): string {
  if (turnDeg === null) return t('prediction.ladder.calm');
  const count = Math.round(Math.abs(turnDeg));
  if (count === 0) return t('prediction.ladder.straight');
  return t(turnDeg < 0 ? 'prediction.ladder.turnLeft' : 'prediction.ladder.turnRight', { count });
}

/** The whole row as a screen reader says it. */
export function describeRow(row: SteeringRow, nowMs: number, format: Formatter): string {
  const { wind, turnDeg, isBest } = row;
  const height = `${formatRowHeight(row, format).spoken} ${describeDatum(row)}`;
  if (!wind) return `${height}: ${t('prediction.ladder.unknown')}`;
  const parts = [
    describeTurn(turnDeg),
    format.speed(wind.speedMps).spoken,
    wind.source === 'measured'
      ? t('prediction.ladder.measuredAge', { age: describeSource(wind, nowMs) })
      : t('prediction.ladder.forecast'),
    ...(isBest ? [t('prediction.target.bestHeight')] : []),
  ];
  return `${height}: ${parts.join(', ')}`;
}
