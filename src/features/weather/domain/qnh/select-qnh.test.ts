import { computeDestination } from '@/core/geo/great-circle';

import { FALLBACK_QNH, type QnhForecast, type QnhReport } from './qnh';
import { type QnhSources, type RecorderActivity, selectQnh } from './select-qnh';

const NOW_MS = Date.UTC(2026, 5, 1, 12, 30);
const POSITION = { lat: 47.8, lon: 11.2 };
const ON_GROUND: RecorderActivity = {
  isAirborne: false,
  lastLandingAtMs: null,
  lastStopAtMs: null,
};

const getPastMs = (minutes: number) => NOW_MS - minutes * 60_000;

function createReport(hpa: number | null, distanceKm = 20, ageMin = 10): QnhReport {
  const position = computeDestination(POSITION, 0, distanceKm * 1000);
  return { stationId: `K${distanceKm}`, position, hpa, observedAtMs: getPastMs(ageMin) };
}

function createForecast(ageH: number): QnhForecast {
  const hours = [
    { validAtMs: getPastMs(90), hpa: 1007 },
    { validAtMs: getPastMs(30), hpa: 1008 },
    { validAtMs: getPastMs(-30), hpa: 1009 },
  ];
  return { fetchedAtMs: getPastMs(ageH * 60), hours };
}

function selectQnhWith(sources: Partial<QnhSources>) {
  return selectQnh({
    nowMs: NOW_MS,
    position: POSITION,
    manual: null,
    recorder: ON_GROUND,
    reports: [],
    forecast: null,
    ...sources,
  });
}

describe("the pilot's entry", () => {
  const manual = { hpa: 1020, enteredAtMs: getPastMs(10) };
  const oldManual = { hpa: 1020, enteredAtMs: getPastMs(181) };

  it('comes before a report', () => {
    expect(selectQnhWith({ manual, reports: [createReport(1018)] })).toMatchObject({
      source: 'manual',
      hpa: 1020,
      conflictingReport: null,
    });
  });

  it('names a report that differs by over 2 hPa', () => {
    expect(selectQnhWith({ manual, reports: [createReport(1017)] })).toMatchObject({
      conflictingReport: { stationId: 'K20', hpa: 1017 },
    });
  });

  it('lapses after 3 h on the ground', () => {
    expect(selectQnhWith({ manual: oldManual })).toBe(FALLBACK_QNH);
  });

  it('holds in a flight of over 3 h', () => {
    const recorder = { ...ON_GROUND, isAirborne: true };
    expect(selectQnhWith({ manual: oldManual, recorder }).hpa).toBe(1020);
  });

  it('holds after an intermediate landing', () => {
    const recorder = { ...ON_GROUND, lastLandingAtMs: getPastMs(5) };
    expect(selectQnhWith({ manual: oldManual, recorder }).hpa).toBe(1020);
  });

  it('lapses when the recorder stops', () => {
    expect(selectQnhWith({ manual, recorder: { ...ON_GROUND, lastStopAtMs: NOW_MS } })).toBe(
      FALLBACK_QNH
    );
  });
});

describe('an airport report', () => {
  it('is the nearest one that has a QNH', () => {
    const reports = [createReport(1011, 60), createReport(null, 5), createReport(1012, 30)];
    expect(selectQnhWith({ reports, forecast: createForecast(1) }).hpa).toBe(1012);
  });

  it.each([
    { distanceKm: 99, ageMin: 90, source: 'report' },
    { distanceKm: 101, ageMin: 10, source: 'fallback' },
    { distanceKm: 20, ageMin: 91, source: 'fallback' },
  ])('at $distanceKm km and $ageMin min gives $source', ({ distanceKm, ageMin, source }) => {
    expect(selectQnhWith({ reports: [createReport(1012, distanceKm, ageMin)] }).source).toBe(
      source
    );
  });
});

describe("the weather service's value", () => {
  it('is that of the current hour', () => {
    expect(selectQnhWith({ forecast: createForecast(11) })).toMatchObject({
      source: 'weather',
      hpa: 1008,
    });
  });

  it('gives way to 1013.25 hPa when fetched 13 h ago', () => {
    expect(selectQnhWith({ forecast: createForecast(13) })).toEqual({
      source: 'fallback',
      hpa: 1013.25,
    });
  });
});
