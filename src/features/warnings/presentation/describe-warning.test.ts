import { createFormatter } from '@/core/units/formatter';
import { getRegionalUnits, metricUnits } from '@/core/units/regional-units';

import type { ObstacleWarning } from '../domain/warning';
import { describeWarning } from './describe-warning';

const metric = createFormatter(metricUnits, null);
const powerLine: ObstacleWarning = {
  kind: 'obstacle',
  id: 'obstacle:1',
  severity: 'serious',
  obstacleType: 'powerLine',
  name: null,
  distanceM: 300,
  bearingDeg: 45,
  heightDifferenceM: -30,
  timeToConflictS: 40,
  isHeightEstimated: false,
};

it('names the hazard, distance, direction, height difference and time', () => {
  expect(describeWarning(powerLine, metric)).toEqual({
    title: 'Power line',
    detail: '300 m · 045°T · 30 m below · in 40 s',
  });
});

it("speaks in the pilot's units and north reference", () => {
  const format = createFormatter(getRegionalUnits('US'), 5);
  expect(describeWarning(powerLine, format, 'spoken').detail).toBe(
    '984 feet, 040 degrees magnetic, 98 feet below, in 40 seconds'
  );
});

it('marks an estimated height', () => {
  expect(describeWarning({ ...powerLine, isHeightEstimated: true }, metric).detail).toContain(
    'about 30 m below'
  );
});

it('says so when the height is unknown', () => {
  expect(describeWarning({ ...powerLine, heightDifferenceM: null }, metric).detail).toContain(
    'height unknown'
  );
});
