import { createSampleSheet } from '@dev/fakes/sample-balloon';

import { computeLoad, computeMarginCurve } from './load';

const { balloon, cylinders } = createSampleSheet();

test('the total mass includes pilot, passengers, baggage, gas and tare', () => {
  const sheet = createSampleSheet({ baggageKg: 10, passengers: [{ name: '', weightKg: 70 }] });

  expect(computeLoad(sheet).totalMassKg).toBe(250 + 40 + 60 + 80 + 70 + 10);
});

test('a fill level lowers the gas but not the tare', () => {
  const halfFull = cylinders.map((cylinder) => ({ ...cylinder, fillFraction: 0.5 }));

  const { massesKg } = computeLoad(createSampleSheet({ cylinders: halfFull }));

  expect(massesKg).toMatchObject({ gas: 30, tare: 40 });
});

test.each([
  ['lift', {}, 382],
  ['mtow', { balloon: { ...balloon, mtowKg: 700 } }, 270],
  ['manual', { manualLimitKg: 600 }, 170],
  ['lift', { manualLimitKg: 900 }, 382],
])('the margin is to the lowest limit: %s', (type, changes, expectedMarginKg) => {
  const load = computeLoad(createSampleSheet(changes));

  expect(load.bindingLimit.type).toBe(type);
  expect(load.marginKg).toBeCloseTo(expectedMarginKg, 1);
});

test.each([
  [430, false],
  [429.9, true],
])('430 kg against a limit of %d kg is over: %s', (manualLimitKg, isOverLimit) => {
  expect(computeLoad(createSampleSheet({ manualLimitKg })).isOverLimit).toBe(isOverLimit);
});

test('the margin curve runs from the site to above the planned altitude', () => {
  const curve = computeMarginCurve(createSampleSheet({ siteAltitudeM: 600, maxAltitudeM: 5000 }));

  expect([curve[0]?.altitudeM, curve.at(-1)?.altitudeM]).toEqual([600, 5500]);
});
