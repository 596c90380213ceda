import { t } from '@/core/i18n/translate';
import { createPlainValue, type FormattedValue, type Formatter } from '@/core/units/formatter';
import { formatTime } from '@/core/units/time-format';

import { type Cylinder, getFillFraction } from '../domain/cylinder';
import { CYLINDER_CAUTION_PERCENT, CYLINDER_WARNING_PERCENT } from '../domain/gas/gas-alarms';
import type { GasEstimate } from './stores/gas-store';

/** Keeps 119.99999 from being rounded down to 119. */
const ROUNDING_TOLERANCE = 1e-6;

/** Rounds down, so that no time is promised that the gas does not cover. */
export function formatMinutes(minutes: number | null): FormattedValue {
  const value = minutes === null ? null : String(Math.floor(minutes + ROUNDING_TOLERANCE));
  return createPlainValue(value, t('balloons.symbols.minutes'));
}

export function getRateSymbol(format: Formatter): string {
  return t('balloons.symbols.rate', { mass: format.getSymbol('mass') });
}

export function formatRate(format: Formatter, rateKgPerMin: number): FormattedValue {
  const { value } = format.mass(rateKgPerMin, { decimalCount: 2 });
  return createPlainValue(value, getRateSymbol(format));
}

/** Returns null on the ground. */
export function formatLandBy(estimate: GasEstimate | null): string | null {
  if (!estimate?.flight) return null;
  const isInReserve = estimate.minutesUntilReserve === 0;
  return isInReserve ? t('balloons.gas.landNow') : formatTime(estimate.flight.landByMs);
}

export function getFillPercent(cylinder: Cylinder): number {
  return Math.round(getFillFraction(cylinder) * 100);
}

/** Follows the alarm thresholds; undefined above them. */
export function getLevelTone(fillFraction: number): 'danger' | 'caution' | undefined {
  if (fillFraction <= CYLINDER_WARNING_PERCENT / 100) return 'danger';
  return fillFraction <= CYLINDER_CAUTION_PERCENT / 100 ? 'caution' : undefined;
}
