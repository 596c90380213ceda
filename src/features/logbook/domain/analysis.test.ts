import { offsetPosition } from '@/core/geo/local-projection';
import type { TrackPoint } from '@/features/flight/domain/track-point';

import { computeFlownWind } from './flown-wind';
import type { LogbookEntry } from './logbook-index';
import { findPersonalBests, sumDurationsBy, sumDurationsByMonth } from './statistics';
import { computeLandingSpeedMps } from './track-analysis';

/** Drifts east for 60 s per leg, one point a second. */
function createTrack(...legs: { altitudeMslM: number; speedMps: number }[]): TrackPoint[] {
  let eastM = 0;
  return legs
    .flatMap((leg) => Array.from({ length: 60 }, () => leg))
    .map((leg, index) => ({
      ...leg,
      ...offsetPosition({ lat: 47, lon: 11 }, (eastM += leg.speedMps), 0),
      timeMs: index * 1000,
      altitudeAglM: null,
      verticalSpeedMps: 0,
    }));
}

const createEntry = (localTime: string, fields: Partial<LogbookEntry>) =>
  ({ id: localTime, takeoffAtMs: new Date(localTime).getTime(), ...fields }) as LogbookEntry;

const ENTRIES = [
  createEntry('2025-06-01T06:00', { durationMs: 10, distanceM: 900, balloonId: 'a' }),
  createEntry('2026-06-30T23:50', { durationMs: 20, distanceM: 500, balloonId: 'b' }),
  createEntry('2026-01-01T08:00', { durationMs: 5, distanceM: 0, balloonId: 'a' }),
];

test('the flown wind has one band per height, highest first', () => {
  const track = createTrack({ altitudeMslM: 590, speedMps: 2 }, { altitudeMslM: 910, speedMps: 6 });

  expect(computeFlownWind(track, 100)).toEqual([
    { altitudeMslM: 900, fromDeg: expect.closeTo(270), speedMps: expect.closeTo(6) },
    { altitudeMslM: 600, fromDeg: expect.closeTo(270), speedMps: expect.closeTo(2) },
  ]);
});

test('time on the ground does not lower the flown wind', () => {
  const track = createTrack({ altitudeMslM: 600, speedMps: 0 }, { altitudeMslM: 600, speedMps: 3 });

  expect(computeFlownWind(track, 100)[0]?.speedMps).toBeCloseTo(3);
});

test('the landing speed is that of the approach, not of the standing basket', () => {
  const track = createTrack(...[8, 3, 0].map((speedMps) => ({ altitudeMslM: 600, speedMps })));

  expect(computeLandingSpeedMps(track.slice(0, 130))).toBe(3);
});

test('hours by month add up across years', () => {
  expect(sumDurationsByMonth(ENTRIES)).toEqual([5, 0, 0, 0, 0, 30, 0, 0, 0, 0, 0, 0]);
});

test('hours by balloon list the most flown first', () => {
  expect(sumDurationsBy(ENTRIES, ({ balloonId }) => balloonId)).toEqual([
    { key: 'b', durationMs: 20 },
    { key: 'a', durationMs: 15 },
  ]);
});

test('personal bests name their flight and omit unknown measures', () => {
  expect(findPersonalBests(ENTRIES)).toMatchObject([
    { measure: 'durationMs', entry: { id: '2026-06-30T23:50' } },
    { measure: 'distanceM', entry: { id: '2025-06-01T06:00' } },
  ]);
});
