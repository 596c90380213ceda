import { createForecastHour } from '@dev/fakes/sample-forecast';

import { HOUR_MS } from '@/core/units/time-format';

import type { WindLayer } from '../wind/wind';
import { borrowVisibility } from './borrow-visibility';
import { listNextSlots } from './flying-slots';
import { computeWindProfile, type Forecast, type ForecastHour } from './forecast';
import { computeSunTimes } from './sun-times';
import { assignMeasuredLayers, findWindAt } from './wind-levels';

function createLayer(altitudeMslM: number, fromDeg = 0, speedMps = 5): WindLayer {
  return { source: 'model', model: 'gfs', validAtMs: 0, altitudeMslM, fromDeg, speedMps };
}

function createForecast(hours: readonly Partial<ForecastHour>[]): Forecast {
  return {
    model: 'gfs',
    groundElevationMslM: 600,
    fetchedAtMs: 0,
    hours: hours.map((changes, index) => createForecastHour(index, changes)),
  };
}

describe('computeWindProfile', () => {
  const forecast = createForecast([
    { wind: [createLayer(610, 80)] },
    { wind: [createLayer(610, 100)] },
  ]);

  test('interpolates between two hours as a vector', () => {
    expect(computeWindProfile(forecast, HOUR_MS / 2)).toMatchObject([
      { fromDeg: expect.closeTo(90), speedMps: expect.closeTo(4.92) },
    ]);
  });

  test('has no wind past the last hour', () => {
    expect(computeWindProfile(forecast, 2 * HOUR_MS)).toBeNull();
  });
});

test.each([500, 2200])('wind at %d m, outside the profile, is unknown', (altitudeMslM) => {
  expect(findWindAt([createLayer(610), createLayer(2100)], altitudeMslM)).toBeNull();
});

test('a measured layer counts only for the level nearest to it, within 100 m', () => {
  const measured = [createLayer(640), createLayer(655), createLayer(1200)];

  expect(assignMeasuredLayers(measured, [1500, 700, 650])).toEqual([null, null, measured[1]]);
});

describe('borrowVisibility', () => {
  const lender = createForecast([{ visibilityM: 3000 }]);

  test('names the model that fills a forecast without visibility', () => {
    expect(borrowVisibility(createForecast([{}]), [lender])).toMatchObject({
      visibilityModel: 'gfs',
      hours: [{ visibilityM: 3000 }],
    });
  });

  test('leaves a forecast with its own visibility unchanged', () => {
    const forecast = createForecast([{ visibilityM: 9000 }]);

    expect(borrowVisibility(forecast, [lender])).toEqual({ ...forecast, visibilityModel: null });
  });
});

test('sunrise in Greenwich at midsummer is at 03:43 UTC', () => {
  const { sunriseMs } = computeSunTimes({ lat: 51.48, lon: 0 }, Date.UTC(2026, 5, 21, 12));

  expect(Math.abs((sunriseMs ?? 0) - Date.UTC(2026, 5, 21, 3, 43))).toBeLessThan(60_000);
});

describe('listNextSlots', () => {
  function listSlotHours(lat: number, utcHour: number) {
    return listNextSlots({ lat, lon: 11.2 }, Date.UTC(2026, 5, 21, utcHour, 30)).map(
      ({ kind, hoursMs }) => [kind, ...hoursMs.map((hourMs) => new Date(hourMs).getUTCHours())]
    );
  }

  test('at noon, the evening comes before the next morning', () => {
    expect(listSlotHours(47.8, 11)).toEqual([
      ['evening', 17, 18, 19, 20],
      ['morning', 3, 4, 5, 6],
    ]);
  });

  test('a slot in progress keeps its remaining hours', () => {
    expect(listSlotHours(47.8, 4)[0]).toEqual(['morning', 4, 5, 6]);
  });

  test('the midnight sun still has two slots', () => {
    expect(listSlotHours(78, 1)).toEqual([
      ['morning', 5, 6, 7, 8],
      ['evening', 15, 16, 17, 18],
    ]);
  });
});
