import { convertPressureAltitudeToMslM } from '@/core/atmosphere/standard-atmosphere';
import type { LatLon } from '@/core/geo/coordinates';
import { METRES_PER_FOOT } from '@/core/units/units';

export const AIRSPACE_CLASSES = ['A', 'B', 'C', 'D', 'E', 'F', 'G', 'unclassified'] as const;
export const AIRSPACE_TYPES = [
  'ctr',
  'tma',
  'cta',
  'atz',
  'tmz',
  'rmz',
  'restricted',
  'danger',
  'prohibited',
  'reserved',
  'protected',
  'sporting',
  'fir',
  'fis',
  'other',
] as const;
export type AirspaceClass = (typeof AIRSPACE_CLASSES)[number];
export type AirspaceType = (typeof AIRSPACE_TYPES)[number];

export const UNLIMITED_FLIGHT_LEVEL = 999;

/** A limit as published. The unit `fl` always has the reference `standard`. */
export interface AirspaceLimit {
  readonly value: number;
  readonly unit: 'm' | 'ft' | 'fl';
  readonly reference: 'ground' | 'msl' | 'standard';
}

export interface VerticalLimits {
  readonly lower: AirspaceLimit;
  /** A second floor. The higher of the two applies. */
  readonly secondLower?: AirspaceLimit;
  readonly upper: AirspaceLimit;
}

export interface Airspace extends VerticalLimits {
  readonly id: string;
  readonly name: string;
  readonly class: AirspaceClass;
  readonly type: AirspaceType;
  /** The primary frequency comes first. */
  readonly frequencies: readonly { readonly mhz: string; readonly name: string }[];
  /** Active by NOTAM or on demand. Whether it is active now is unknown. */
  readonly isPartTime: boolean;
  /** The outer boundary, then any holes. */
  readonly rings: readonly (readonly LatLon[])[];
}

/** What converts a published limit to an altitude above sea level. */
export interface LimitDatum {
  readonly qnhHpa: number;
  readonly groundElevationM: number | null;
}

export interface AltitudeBand {
  /** −Infinity for an area that begins at the surface. */
  readonly floorMslM: number;
  readonly ceilingMslM: number;
  /** Whether a limit refers to terrain that is unknown. */
  readonly isEstimated: boolean;
}

export const SURFACE: AirspaceLimit = { value: 0, unit: 'ft', reference: 'ground' };

const METRES_PER_LIMIT_UNIT = { m: 1, ft: METRES_PER_FOOT, fl: 100 * METRES_PER_FOOT };
const WARNING_CLASSES: readonly AirspaceClass[] = ['A', 'B', 'C', 'D'];
const WARNING_TYPES: readonly AirspaceType[] = [
  'ctr',
  'tmz',
  'rmz',
  'restricted',
  'danger',
  'prohibited',
];

/** The abbreviations that charts print in place of, or before, the class. */
const TYPE_DESIGNATIONS: Partial<Record<AirspaceType, string>> = {
  ctr: 'CTR',
  atz: 'ATZ',
  tmz: 'TMZ',
  rmz: 'RMZ',
  restricted: 'R',
  danger: 'Danger',
  prohibited: 'P',
  reserved: 'TRA',
  fir: 'FIR',
  fis: 'FIS',
};

/** FIR and FIS sectors divide responsibility; they restrict nothing. */
export function isInformationSector({ type }: Airspace): boolean {
  return type === 'fir' || type === 'fis';
}

export function requiresWarning(airspace: Airspace): boolean {
  if (isInformationSector(airspace)) return false;
  return WARNING_CLASSES.includes(airspace.class) || WARNING_TYPES.includes(airspace.type);
}

/** Returns `C`, `CTR D` or `TMZ`, for example; empty when neither class nor type says anything. */
export function getDesignation({ type, class: airspaceClass }: Airspace): string {
  const typeDesignation = TYPE_DESIGNATIONS[type];
  if (airspaceClass === 'unclassified') return typeDesignation ?? '';
  return type === 'ctr' ? `CTR ${airspaceClass}` : (typeDesignation ?? airspaceClass);
}

export function isSurface({ value, reference }: AirspaceLimit): boolean {
  return value === 0 && reference !== 'standard';
}

/** Returns the limit's height above its own reference. */
export function getLimitHeightM({ value, unit }: AirspaceLimit): number {
  return value * METRES_PER_LIMIT_UNIT[unit];
}

/** Returns null for a limit above terrain that is unknown. */
function resolveLimitMslM(limit: AirspaceLimit, datum: LimitDatum): number | null {
  const heightM = getLimitHeightM(limit);
  if (limit.reference === 'msl') return heightM;
  if (limit.reference === 'standard') return convertPressureAltitudeToMslM(heightM, datum.qnhHpa);
  return datum.groundElevationM === null ? null : datum.groundElevationM + heightM;
}

/** Over unknown terrain the band is as tall as it can be: floors rest on sea level, ceilings are open. */
export function resolveBand(
  { lower, secondLower, upper }: VerticalLimits,
  datum: LimitDatum
): AltitudeBand {
  const ceilingMslM = resolveLimitMslM(upper, datum);
  let floorMslM = -Infinity;
  let isEstimated = ceilingMslM === null;
  for (const floor of [lower, secondLower]) {
    if (!floor || isSurface(floor)) continue;
    const resolvedMslM = resolveLimitMslM(floor, datum);
    isEstimated ||= resolvedMslM === null;
    floorMslM = Math.max(floorMslM, resolvedMslM ?? getLimitHeightM(floor));
  }
  return { floorMslM, ceilingMslM: ceilingMslM ?? Infinity, isEstimated };
}
