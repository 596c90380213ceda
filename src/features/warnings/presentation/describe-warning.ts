import { t } from '@/core/i18n/translate';
import type { Formatter } from '@/core/units/formatter';

import {
  type GasAlarm,
  type HazardWarning,
  isHazardWarning,
  type Warning,
} from '../domain/warning';

/** Smaller height differences are within the error of the measurement. */
const SAME_HEIGHT_M = 10;
const MAX_SECONDS_SHOWN = 90;

/** `text` is for the eye; `spoken` spells units out for speech. */
type Wording = 'text' | 'spoken';

export interface WarningDescription {
  readonly title: string;
  readonly detail: string;
}

function describeHeight(
  { heightDifferenceM, isHeightEstimated }: HazardWarning,
  format: Formatter,
  wording: Wording
): string {
  if (heightDifferenceM === null) return t('warnings.heightUnknown');
  const height = format.altitude(Math.abs(heightDifferenceM))[wording];
  const direction = heightDifferenceM > 0 ? 'above' : 'below';
  const text =
    Math.abs(heightDifferenceM) < SAME_HEIGHT_M
      ? t('warnings.level')
      : t(`warnings.${direction}`, { height });
  return isHeightEstimated ? t('warnings.estimated', { text }) : text;
}

function describeTime(timeS: number, wording: Wording): string {
  const isSpoken = wording === 'spoken';
  return timeS <= MAX_SECONDS_SHOWN
    ? t(isSpoken ? 'warnings.spokenInSeconds' : 'warnings.inSeconds', { count: Math.round(timeS) })
    : t(isSpoken ? 'warnings.spokenInMinutes' : 'warnings.inMinutes', {
        count: Math.round(timeS / 60),
      });
}

function listHazardFacts(hazard: HazardWarning, format: Formatter, wording: Wording): string[] {
  if ('isInside' in hazard && hazard.isInside) return [t('warnings.inside')];
  const { distanceM, bearingDeg, heightDifferenceM, timeToConflictS } = hazard;
  const isArea = 'isInside' in hazard;
  const facts: string[] = [];
  if (bearingDeg !== null)
    facts.push(format.range(distanceM)[wording], format.bearing(bearingDeg)[wording]);
  if (!isArea || heightDifferenceM !== null) facts.push(describeHeight(hazard, format, wording));
  if (timeToConflictS !== null && timeToConflictS > 0)
    facts.push(describeTime(timeToConflictS, wording));
  return facts;
}

function getHazardTitle(hazard: HazardWarning): string {
  switch (hazard.kind) {
    case 'obstacle':
      return t(`warnings.obstacle.${hazard.obstacleType}`);
    case 'traffic':
      return t(`warnings.traffic.${hazard.category}`);
    case 'airspace':
      return t('warnings.airspace', { designation: hazard.designation });
    case 'sensitiveArea':
      return t('warnings.sensitiveArea');
  }
}

function describeHazard(
  hazard: HazardWarning,
  format: Formatter,
  wording: Wording
): WarningDescription {
  const facts = listHazardFacts(hazard, format, wording);
  if (hazard.kind === 'sensitiveArea' && hazard.isLandingProhibited)
    facts.push(t('warnings.noLanding'));
  if ('isInside' in hazard && hazard.name) facts.push(hazard.name);
  return { title: getHazardTitle(hazard), detail: facts.join(wording === 'spoken' ? ', ' : ' · ') };
}

function describeGasAlarm(alarm: GasAlarm): WarningDescription {
  const describe = (titleParameters = {}, detailParameters = {}) => ({
    title: t(`warnings.gas.${alarm.type}`, titleParameters),
    detail: t(`warnings.gas.${alarm.type}Detail`, detailParameters),
  });
  switch (alarm.type) {
    case 'cylinderLow':
      return describe({ label: alarm.cylinderLabel, percent: alarm.percent });
    case 'totalLow':
      return describe({ percent: alarm.percent });
    case 'reserve':
      return describe({}, { minutes: Math.round(alarm.remainingMinutes) });
    case 'switched':
      return describe({ label: alarm.nextLabel }, { label: alarm.emptyLabel });
    case 'allEmpty':
      return describe();
  }
}

/** The words of a warning, shared by its banner, its notification and its announcement. */
export function describeWarning(
  warning: Warning,
  format: Formatter,
  wording: Wording = 'text'
): WarningDescription {
  if (isHazardWarning(warning)) return describeHazard(warning, format, wording);
  if (warning.kind === 'gas') return describeGasAlarm(warning.alarm);
  const parameters =
    warning.kind === 'qnhMismatch'
      ? {
          entered: format.pressure(warning.enteredHpa)[wording],
          reported: format.pressure(warning.reportedHpa)[wording],
          station: warning.stationId,
        }
      : undefined;
  return {
    title: t(`warnings.${warning.kind}`),
    detail: t(`warnings.${warning.kind}Detail`, parameters),
  };
}
