import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { endOfDay } from 'date-fns/endOfDay';
import { endOfMonth } from 'date-fns/endOfMonth';

import { HOUR_MS } from '@/core/units/time-format';
import type { FlightType, PilotRole } from '@/features/flight/domain/flight';
import type { Settings } from '@/features/settings/domain/settings';

export type RecencyRule = Settings['recencyRule'];

export interface Requirement {
  readonly id:
    | 'easaHours'
    | 'easaLandings'
    | 'easaTraining'
    | 'easaCheck'
    | 'commercialFlights'
    | 'faaLandings'
    | 'faaReview';
  readonly measure: 'durationMs' | 'landingCount' | 'flightCount';
  readonly requiredAmount: number;
  /** Every role when omitted. */
  readonly roles?: readonly PilotRole[];
  /** Every flight type when omitted. */
  readonly flightTypes?: readonly FlightType[];
  /** The last instant at which a flight of `takeoffAtMs` counts, in the phone's time zone. */
  readonly computeExpiryMs: (takeoffAtMs: number) => number;
}

/** Met when all requirements of any one alternative are. */
export interface Regulation {
  readonly id: 'bfcl160' | 'bfcl215' | 'cfr6157' | 'cfr6156';
  readonly alternatives: readonly (readonly Requirement[])[];
}

const expireAfterDays = (dayCount: number) => (timeMs: number) =>
  endOfDay(addDays(timeMs, dayCount)).getTime();
const expireAfterMonths = (monthCount: number) => (timeMs: number) =>
  endOfDay(addMonths(timeMs, monthCount)).getTime();
const expireAfterCalendarMonths = (monthCount: number) => (timeMs: number) =>
  endOfMonth(addMonths(timeMs, monthCount)).getTime();

/** An instructor neither handles the controls nor receives the training that is logged. */
const FLYING_ROLES = ['pilotInCommand', 'dual'] as const;
const ONE_FLIGHT = { measure: 'flightCount', requiredAmount: 1, roles: FLYING_ROLES } as const;

const BFCL_160: Regulation = {
  id: 'bfcl160',
  alternatives: [
    [
      {
        id: 'easaHours',
        measure: 'durationMs',
        requiredAmount: 6 * HOUR_MS,
        computeExpiryMs: expireAfterMonths(24),
      },
      {
        id: 'easaLandings',
        measure: 'landingCount',
        requiredAmount: 10,
        computeExpiryMs: expireAfterMonths(24),
      },
      {
        ...ONE_FLIGHT,
        id: 'easaTraining',
        flightTypes: ['training'],
        computeExpiryMs: expireAfterMonths(48),
      },
    ],
    [
      {
        ...ONE_FLIGHT,
        id: 'easaCheck',
        flightTypes: ['proficiencyCheck'],
        computeExpiryMs: expireAfterMonths(24),
      },
    ],
  ],
};

const BFCL_215: Regulation = {
  id: 'bfcl215',
  alternatives: [
    [
      {
        id: 'commercialFlights',
        measure: 'flightCount',
        requiredAmount: 3,
        roles: ['pilotInCommand', 'instructor'],
        computeExpiryMs: expireAfterDays(180),
      },
    ],
  ],
};

const CFR_61_57: Regulation = {
  id: 'cfr6157',
  alternatives: [
    [
      {
        id: 'faaLandings',
        measure: 'landingCount',
        requiredAmount: 3,
        roles: FLYING_ROLES,
        computeExpiryMs: expireAfterDays(90),
      },
    ],
  ],
};

const CFR_61_56: Regulation = {
  id: 'cfr6156',
  alternatives: [
    [
      {
        ...ONE_FLIGHT,
        id: 'faaReview',
        flightTypes: ['flightReview', 'proficiencyCheck'],
        computeExpiryMs: expireAfterCalendarMonths(24),
      },
    ],
  ],
};

/** A pilot is current while every regulation of the rule is met. */
export const REGULATIONS: Record<RecencyRule, readonly Regulation[]> = {
  easa: [BFCL_160],
  easaCommercial: [BFCL_160, BFCL_215],
  faa: [CFR_61_57, CFR_61_56],
};
