import fc from 'fast-check';

import { convertFromUnit } from '@/core/units/units';

import { computeVolumeDefaults } from '../balloon';
import { computeLift, type LiftInputs } from './lift';

const PROPERTY_OPTIONS = { seed: 837, numRuns: 2000 };
const TOLERANCE_KG = 1e-6;

function createInputs(envelopeVolumeM3: number, changes: Partial<LiftInputs> = {}): LiftInputs {
  return {
    balloon: { envelopeVolumeM3, maxEnvelopeTempC: 120 },
    ambientTempC: 15,
    siteAltitudeM: 0,
    maxAltitudeM: null,
    calculationTempC: 100,
    burnerPowerKw: computeVolumeDefaults(envelopeVolumeM3).burnerPowerKw,
    ...changes,
  };
}

const createNumbers = (min: number, max: number) =>
  fc.integer({ min: min * 10, max: max * 10 }).map((tenths) => tenths / 10);

const anyInputs: fc.Arbitrary<LiftInputs> = fc.record({
  balloon: fc.record({
    envelopeVolumeM3: createNumbers(100, 20_000),
    maxEnvelopeTempC: createNumbers(50, 160),
  }),
  ambientTempC: createNumbers(-50, 55),
  siteAltitudeM: createNumbers(-500, 6000),
  maxAltitudeM: fc.option(createNumbers(0, 10_000)),
  calculationTempC: createNumbers(50, 160),
  burnerPowerKw: createNumbers(1, 20_000),
});

function expectNoMoreLift(inputs: LiftInputs, changes: Partial<LiftInputs>): void {
  const { grossLiftKg } = computeLift({ ...inputs, ...changes });
  expect(grossLiftKg).toBeLessThanOrEqual(computeLift(inputs).grossLiftKg + TOLERANCE_KG);
}

test('3000 m³ at sea level and 15 °C lifts 837.1 kg, or 812 kg after the reserve', () => {
  const { formulaLiftKg, grossLiftKg } = computeLift(createInputs(3000));

  expect(formulaLiftKg).toBeCloseTo(837.1, 1);
  expect(grossLiftKg).toBeCloseTo(812, 1);
});

test.each([
  [convertFromUnit(65_000, 'ft3'), 300, 20, 3000, 426],
  [convertFromUnit(65_000, 'ft3'), 300, 10, 3000, 488],
  [2974, 100, 14, 500, 825],
  [8500, 0, 15, null, 2372],
])(
  '%i m³ from %i m at %i °C up to %s m lifts %i kg',
  (volumeM3, siteAltitudeM, ambientTempC, maxAltitudeM, expectedKg) => {
    const lift = computeLift(createInputs(volumeM3, { siteAltitudeM, ambientTempC, maxAltitudeM }));

    expect(Math.abs(lift.formulaLiftKg - expectedKg)).toBeLessThanOrEqual(1);
  }
);

test('the fabric limit caps the envelope temperature', () => {
  expect(computeLift(createInputs(3000, { calculationTempC: 130 })).envelopeTempC).toBe(120);
});

test('half the required burner power gives half the temperature rise', () => {
  expect(computeLift(createInputs(3000, { burnerPowerKw: 750 })).envelopeTempC).toBe(57.5);
});

test('air hotter than the envelope gives no lift', () => {
  const inputs = createInputs(3000, { ambientTempC: 55, calculationTempC: 50 });

  expect(computeLift(inputs).grossLiftKg).toBe(0);
});

test('the site counts when the colder air aloft would give more lift', () => {
  const inputs = createInputs(3000, { ambientTempC: 45, calculationTempC: 60, maxAltitudeM: 1000 });

  expect(computeLift(inputs).altitudeM).toBe(0);
});

test('lift never rises with the ambient temperature', () => {
  fc.assert(
    fc.property(anyInputs, createNumbers(0, 30), (inputs, riseK) =>
      expectNoMoreLift(inputs, { ambientTempC: inputs.ambientTempC + riseK })
    ),
    PROPERTY_OPTIONS
  );
});

test('lift never rises with the site altitude', () => {
  fc.assert(
    fc.property(anyInputs, createNumbers(0, 3000), (inputs, riseM) =>
      expectNoMoreLift(inputs, { siteAltitudeM: inputs.siteAltitudeM + riseM })
    ),
    PROPERTY_OPTIONS
  );
});

test('lift never rises with the planned maximum altitude', () => {
  fc.assert(
    fc.property(anyInputs, createNumbers(0, 3000), (inputs, riseM) =>
      expectNoMoreLift(inputs, {
        maxAltitudeM: (inputs.maxAltitudeM ?? inputs.siteAltitudeM) + riseM,
      })
    ),
    PROPERTY_OPTIONS
  );
});
