import type { LatLon } from '@/core/geo/coordinates';
import { DAY_MS, HOUR_MS } from '@/core/units/time-format';

import { computeSunTimes } from './sun-times';

const SLOT_HOUR_COUNT = 4;
/** Where the sun neither rises nor sets, the slots lie this far from solar noon. */
const POLAR_SLOT_OFFSET_MS = 6 * HOUR_MS;

/** The hours after sunrise or before sunset, when the air is free of thermals. */
export interface FlyingSlot {
  readonly kind: 'morning' | 'evening';
  /** The forecast hours that have not ended yet. Never empty. */
  readonly hoursMs: readonly number[];
}

export function floorToHour(timeMs: number): number {
  return Math.floor(timeMs / HOUR_MS) * HOUR_MS;
}

function listSlotHours(firstHourMs: number): number[] {
  return Array.from({ length: SLOT_HOUR_COUNT }, (_, index) => firstHourMs + index * HOUR_MS);
}

function listSlotsOfDay(position: LatLon, timeMs: number): FlyingSlot[] {
  const { sunriseMs, sunsetMs, noonMs } = computeSunTimes(position, timeMs);
  const morningStartMs = floorToHour(sunriseMs ?? noonMs - POLAR_SLOT_OFFSET_MS);
  const eveningEndMs = floorToHour(sunsetMs ?? noonMs + POLAR_SLOT_OFFSET_MS) + HOUR_MS;
  return [
    { kind: 'morning', hoursMs: listSlotHours(morningStartMs) },
    { kind: 'evening', hoursMs: listSlotHours(eveningEndMs - (SLOT_HOUR_COUNT - 1) * HOUR_MS) },
  ];
}

/** Returns the next morning and the next evening slot from `timeMs`, earlier first. */
export function listNextSlots(position: LatLon, timeMs: number): FlyingSlot[] {
  return [timeMs, timeMs + DAY_MS]
    .flatMap((dayMs) => listSlotsOfDay(position, dayMs))
    .filter(({ hoursMs }) => Math.max(...hoursMs) > timeMs)
    .map((slot) => ({
      ...slot,
      hoursMs: slot.hoursMs.filter((hourMs) => hourMs >= floorToHour(timeMs)),
    }))
    .slice(0, 2);
}
