import { MINUTE_MS } from '@/core/units/time-format';
import type { WindProfile } from '@/features/weather/domain/wind/wind';

import { estimateWind } from './estimate-wind';
import { EMPTY_MEASURED_WIND, type MeasuredWind } from './measured-wind';

const FORECAST: WindProfile = [
  { source: 'model', model: 'test', validAtMs: 0, altitudeMslM: 1000, fromDeg: 270, speedMps: 8 },
];
const BIN = {
  index: 100,
  altitudeMslM: 1000,
  measuredAtMs: 0,
  weightS: 10,
  eastMps: 2,
  northMps: 0,
};
const MEASURED: MeasuredWind = { bins: [BIN], lastFixAtMs: 0 };

it.each([
  { name: 'recent and near', altitudeMslM: 1040, ageMin: 10, source: 'measured', eastMps: 2 },
  { name: 'far above', altitudeMslM: 1300, ageMin: 10, source: 'forecast', eastMps: 8 },
  { name: 'old', altitudeMslM: 1000, ageMin: 100, source: 'forecast', eastMps: 8 },
])(
  'uses the $source wind when the measurement is $name',
  ({ altitudeMslM, ageMin, source, eastMps }) => {
    const sources = { timeMs: ageMin * MINUTE_MS, measured: MEASURED, forecast: FORECAST };
    expect(estimateWind(sources, altitudeMslM)).toMatchObject({
      source,
      eastMps: expect.closeTo(eastMps),
    });
  }
);

it('prefers the newer of two measurements', () => {
  const newer = {
    ...BIN,
    index: 101,
    altitudeMslM: 1010,
    measuredAtMs: 60 * MINUTE_MS,
    eastMps: 5,
  };
  const measured = { ...MEASURED, bins: [BIN, newer] };
  const estimate = estimateWind({ timeMs: 60 * MINUTE_MS, measured, forecast: null }, 1005);
  expect(estimate?.eastMps).toBeCloseTo(5, 0);
});

it('marks a distant measurement as extrapolated without a forecast', () => {
  expect(estimateWind({ timeMs: 0, measured: MEASURED, forecast: null }, 1500)?.source).toBe(
    'extrapolated'
  );
});

it('knows no wind without a measurement or a forecast', () => {
  expect(
    estimateWind({ timeMs: 0, measured: EMPTY_MEASURED_WIND, forecast: null }, 1000)
  ).toBeNull();
});
