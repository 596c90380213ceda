import { t } from '@/core/i18n/translate';
import type { Formatter } from '@/core/units/formatter';

import {
  type Airspace,
  type AirspaceLimit,
  isSurface,
  UNLIMITED_FLIGHT_LEVEL,
  type VerticalLimits,
} from '../domain/airspace';
import type { Obstacle } from '../domain/obstacle';
import type { SensitiveAreaBody } from '../domain/sensitive-area';

/** A limit keeps its published unit, which is the one used on the radio. */
export function describeLimit(limit: AirspaceLimit): string {
  const { value, unit, reference } = limit;
  if (isSurface(limit)) return t('hazards.limit.surface');
  if (reference !== 'standard') return t(`hazards.limit.${reference}`, { value, unit });
  return value >= UNLIMITED_FLIGHT_LEVEL
    ? t('hazards.limit.unlimited')
    : t('hazards.limit.flightLevel', { value });
}

export function describeLimits({ lower, secondLower, upper }: VerticalLimits): string {
  const floors = secondLower ? [lower, secondLower] : [lower];
  return t('hazards.limit.range', {
    lower: floors.map(describeLimit).join(' / '),
    upper: describeLimit(upper),
  });
}

export function describeAirspaceKind({ type, class: airspaceClass }: Airspace): string {
  const typeName = t(`hazards.airspaceTypes.${type}`);
  if (airspaceClass === 'unclassified') return typeName;
  const className = t('hazards.stack.class', { class: airspaceClass });
  return type === 'other' ? className : `${className} · ${typeName}`;
}

export function describeObstacleHeight(
  { heightM, isHeightEstimated }: Obstacle,
  format: Formatter
): string {
  const height = format.altitude(heightM).text;
  return isHeightEstimated ? t('hazards.estimatedHeight', { height }) : height;
}

export function describeAreaRules(
  { minimumHeightAglM, isLandingProhibited }: SensitiveAreaBody,
  format: Formatter
): string {
  const rules = [
    minimumHeightAglM > 0 &&
      t('hazards.areas.minimumHeight', { height: format.altitude(minimumHeightAglM).text }),
    isLandingProhibited && t('hazards.areas.noLanding'),
  ].filter(Boolean);
  return rules.join(' · ') || t('hazards.areas.noLimit');
}
