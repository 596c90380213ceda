import type { LatLon } from '@/core/geo/coordinates';

import type { Notice } from './notice';
import { findPilot, type TeamSession } from './team-session';

export interface RetrieveTarget {
  readonly kind: 'landing' | 'intendedField' | 'predictedLanding' | 'balloon';
  readonly position: LatLon;
  readonly timeMs: number;
}

/** The announced landing, unless the balloon has lifted off again since. */
export function findCurrentLanding(session: TeamSession): Notice | null {
  const { landing } = session;
  const position = findPilot(session)?.position;
  const hasLiftedOff =
    position?.phase === 'airborne' && position.fixAtMs > (landing?.sentAtMs ?? 0);
  return hasLiftedOff ? null : landing;
}

/** The intended field, unless the balloon has landed since: the next leg ends somewhere else. */
export function findCurrentField({ intendedField, landing }: TeamSession): Notice | null {
  const hasLanded = intendedField && landing && landing.sentAtMs > intendedField.sentAtMs;
  return hasLanded ? null : intendedField;
}

function createTargets(
  kind: RetrieveTarget['kind'],
  location: LatLon | null | undefined,
  timeMs = 0
): RetrieveTarget[] {
  return location ? [{ kind, position: { lat: location.lat, lon: location.lon }, timeMs }] : [];
}

/** Where the crew can drive to, best first. After a landing, plans and predictions are void. */
export function listRetrieveTargets(session: TeamSession): RetrieveTarget[] {
  const landing = findCurrentLanding(session);
  if (landing) return createTargets('landing', landing.location, landing.sentAtMs);

  const intendedField = findCurrentField(session);
  const position = findPilot(session)?.position;
  const prediction = position?.landingArea ?? position?.landingPoint;
  return [
    ...createTargets('intendedField', intendedField?.location, intendedField?.sentAtMs),
    ...createTargets('predictedLanding', prediction, position?.fixAtMs),
    ...createTargets('balloon', position, position?.fixAtMs),
  ];
}
