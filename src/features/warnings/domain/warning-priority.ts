import { isHazardWarning, type Warning, WARNING_SEVERITIES, type WarningSeverity } from './warning';

/** The order among warnings of equal severity, most urgent first. */
const KIND_PRIORITY: Record<Warning['kind'], number> = {
  obstacle: 0,
  traffic: 1,
  gas: 2,
  gpsLost: 3,
  airspace: 4,
  sensitiveArea: 5,
  storageFailure: 6,
  qnhMismatch: 7,
};

/** Returns a positive number when `first` is the more severe. */
export function compareSeverities(first: WarningSeverity, second: WarningSeverity): number {
  return WARNING_SEVERITIES.indexOf(first) - WARNING_SEVERITIES.indexOf(second);
}

function compareProximity(first: Warning, second: Warning): number {
  if (!isHazardWarning(first) || !isHazardWarning(second)) return 0;
  const firstTimeS = first.timeToConflictS ?? Number.MAX_VALUE;
  const secondTimeS = second.timeToConflictS ?? Number.MAX_VALUE;
  return firstTimeS - secondTimeS || first.distanceM - second.distanceM;
}

/** Sorts the most urgent first: by severity, kind, time to conflict, then distance. */
export function compareWarnings(first: Warning, second: Warning): number {
  return (
    compareSeverities(second.severity, first.severity) ||
    KIND_PRIORITY[first.kind] - KIND_PRIORITY[second.kind] ||
    compareProximity(first, second)
  );
}
