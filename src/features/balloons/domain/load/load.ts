import { sumBy } from '@/core/math/sum-by';

import { computeLift, type Lift } from './lift';
import type { LoadSheet } from './load-sheet';

const CURVE_HEIGHT_M = 3000;
const CURVE_HEADROOM_M = 500;
const CURVE_STEP_COUNT = 60;

export const MASS_PARTS = ['balloon', 'tare', 'gas', 'pilot', 'passengers', 'baggage'] as const;
export type MassPart = (typeof MASS_PARTS)[number];

export interface LoadLimit {
  readonly type: 'mtow' | 'lift' | 'manual';
  readonly massKg: number;
}

export interface Load {
  readonly lift: Lift;
  readonly massesKg: Readonly<Record<MassPart, number>>;
  readonly totalMassKg: number;
  /** The lowest of the limits. */
  readonly bindingLimit: LoadLimit;
  /** Negative when over the limit. */
  readonly marginKg: number;
  readonly isOverLimit: boolean;
}

export interface MarginPoint {
  readonly altitudeM: number;
  readonly marginKg: number;
}

function computeMassesKg(sheet: LoadSheet): Load['massesKg'] {
  return {
    balloon: sheet.balloon.emptyMassKg,
    tare: sumBy(sheet.cylinders, ({ tareKg }) => tareKg),
    gas: sumBy(sheet.cylinders, ({ capacityKg, fillFraction }) => capacityKg * fillFraction),
    pilot: sheet.pilotKg,
    passengers: sumBy(sheet.passengers, ({ weightKg }) => weightKg),
    baggage: sheet.baggageKg,
  };
}

export function computeLoad(sheet: LoadSheet): Load {
  const lift = computeLift(sheet);
  const massesKg = computeMassesKg(sheet);
  const totalMassKg = sumBy(MASS_PARTS, (part) => massesKg[part]);
  const limits: LoadLimit[] = [
    { type: 'lift', massKg: lift.grossLiftKg },
    { type: 'mtow', massKg: sheet.balloon.mtowKg },
  ];
  if (sheet.manualLimitKg !== null) limits.push({ type: 'manual', massKg: sheet.manualLimitKg });
  const bindingLimit = limits.reduce((lowest, limit) =>
    limit.massKg < lowest.massKg ? limit : lowest
  );
  const marginKg = bindingLimit.massKg - totalMassKg;
  return { lift, massesKg, totalMassKg, bindingLimit, marginKg, isOverLimit: marginKg < 0 };
}

/** Samples the margin that each maximum altitude would leave, from the site upwards. */
export function computeMarginCurve(sheet: LoadSheet): MarginPoint[] {
  const { siteAltitudeM, maxAltitudeM } = sheet;
  const plannedHeightM = (maxAltitudeM ?? siteAltitudeM) - siteAltitudeM;
  const heightM = Math.max(CURVE_HEIGHT_M, plannedHeightM + CURVE_HEADROOM_M);
  return Array.from({ length: CURVE_STEP_COUNT + 1 }, (_, index) => {
    const altitudeM = siteAltitudeM + (heightM * index) / CURVE_STEP_COUNT;
    return { altitudeM, marginKg: computeLoad({ ...sheet, maxAltitudeM: altitudeM }).marginKg };
  });
}
