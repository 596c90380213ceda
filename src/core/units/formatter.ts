import { normalizeBearingDeg } from '@/core/geo/angles';
import { t } from '@/core/i18n/translate';

import {
  convertFromUnit,
  convertToUnit,
  getDecimalCount,
  type Quantity,
  type Unit,
  type UnitPreferences,
} from './units';

export const UNKNOWN_VALUE = '–';

/** Shorter distances read better in the altitude unit: "450 m" rather than "0.5 km". */
const SHORT_DISTANCE_M = 1000;

export type NorthReference = 'true' | 'magnetic';

export interface FormattedValue {
  /** The number alone, or a dash when unknown. */
  readonly value: string;
  readonly unit: string;
  /** Number and unit. */
  readonly text: string;
  /** For speech and screen readers. */
  readonly spoken: string;
}

export interface FormatOptions {
  readonly decimalCount?: number;
  /** Prefixes positive values with a plus sign. */
  readonly signed?: boolean;
}

type FormatValue = (internalValue: number | null, options?: FormatOptions) => FormattedValue;

/** Formats internal values (SI, °C, hPa, degrees true) in the user's units; null is unknown. */
export interface Formatter extends Readonly<Record<Quantity, FormatValue>> {
  readonly units: UnitPreferences;
  /** True whenever the declination is unknown, whatever the user chose. */
  readonly northReference: NorthReference;
  readonly bearing: (trueDeg: number | null) => FormattedValue;
  /** Formats a distance to something nearby, in the altitude unit below 1 km. */
  readonly range: (distanceM: number | null) => FormattedValue;
  readonly getSymbol: (quantity: Quantity) => string;
  readonly convertForDisplay: (quantity: Quantity, internalValue: number) => number;
  readonly convertFromInput: (quantity: Quantity, displayedValue: number) => number;
}

function formatUnknown(unit: string): FormattedValue {
  return { value: UNKNOWN_VALUE, unit, text: UNKNOWN_VALUE, spoken: t('units.unknown') };
}

function formatNumber(value: number, decimalCount: number, signed: boolean): string {
  const digits = Math.abs(value).toFixed(decimalCount);
  if (Number(digits) === 0) return digits;
  if (value < 0) return `−${digits}`;
  return signed ? `+${digits}` : digits;
}

function createValueFormat(unit: Unit): FormatValue {
  const symbol = t(`units.symbols.${unit}`);
  const name = t(`units.names.${unit}`);
  return (internalValue, { decimalCount = getDecimalCount(unit), signed = false } = {}) => {
    if (internalValue === null) return formatUnknown(symbol);
    const value = formatNumber(convertToUnit(internalValue, unit), decimalCount, signed);
    return { value, unit: symbol, text: `${value} ${symbol}`, spoken: `${value} ${name}` };
  };
}

function formatBearing(bearingDeg: number | null, reference: NorthReference): FormattedValue {
  const unit = t(`units.northSymbols.${reference}`);
  if (bearingDeg === null) return formatUnknown(unit);
  const value = String(normalizeBearingDeg(Math.round(bearingDeg))).padStart(3, '0');
  const spoken = `${value} ${t(`units.northNames.${reference}`)}`;
  return { value, unit, text: `${value}${unit}`, spoken };
}

/** Bearings are magnetic when `declinationDeg` is a number, and true when it is null. */
export function createFormatter(units: UnitPreferences, declinationDeg: number | null): Formatter {
  const northReference = declinationDeg === null ? 'true' : 'magnetic';
  const altitude = createValueFormat(units.altitude);
  const distance = createValueFormat(units.distance);
  return {
    units,
    northReference,
    altitude,
    distance,
    speed: createValueFormat(units.speed),
    verticalSpeed: createValueFormat(units.verticalSpeed),
    mass: createValueFormat(units.mass),
    temperature: createValueFormat(units.temperature),
    pressure: createValueFormat(units.pressure),
    volume: createValueFormat(units.volume),
    bearing: (trueDeg) =>
      formatBearing(trueDeg === null ? null : trueDeg - (declinationDeg ?? 0), northReference),
    range: (distanceM) =>
      distanceM !== null && distanceM < SHORT_DISTANCE_M
        ? altitude(distanceM)
        : distance(distanceM),
    getSymbol: (quantity) => t(`units.symbols.${units[quantity]}`),
    convertForDisplay: (quantity, value) => convertToUnit(value, units[quantity]),
    convertFromInput: (quantity, value) => convertFromUnit(value, units[quantity]),
  };
}

/** Wraps text that needs no conversion, such as a time or a frequency. */
export function createPlainValue(value: string | null, unit = ''): FormattedValue {
  if (value === null) return formatUnknown(unit);
  const text = `${value} ${unit}`.trim();
  return { value, unit, text, spoken: text };
}
