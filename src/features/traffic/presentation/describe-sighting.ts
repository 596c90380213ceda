import { t } from '@/core/i18n/translate';
import type { Formatter } from '@/core/units/formatter';

import type { Sighting } from '../domain/list-sightings';

/** Transponders report in steps of 25 or 100 ft. Rounding also spares redrawing a marker. */
const HEIGHT_STEPS = { m: 10, ft: 50 };
const MIN_TREND_MPS = 1.5;

/** "+300 ft ↓", for a target that is above and descending. */
export function describeRelativeHeight(
  { target, heightDifferenceM }: Sighting,
  format: Formatter
): string {
  if (heightDifferenceM === null) return t('warnings.heightUnknown');
  const stepM = format.convertFromInput('altitude', HEIGHT_STEPS[format.units.altitude]);
  const height = format.altitude(Math.round(heightDifferenceM / stepM) * stepM, {
    signed: true,
  }).text;
  if (Math.abs(target.verticalSpeedMps) < MIN_TREND_MPS) return height;
  return `${height} ${target.verticalSpeedMps > 0 ? '↑' : '↓'}`;
}
