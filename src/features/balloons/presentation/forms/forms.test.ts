import { createSampleProfile, createSampleSheet } from '@dev/fakes/sample-balloon';

import { createFormatter } from '@/core/units/formatter';
import { getRegionalUnits } from '@/core/units/regional-units';
import { DAY_MS } from '@/core/units/time-format';

import { createCylinderSchema } from './cylinder-form';
import { createLoadSchema, createLoadSheet, createLoadValues } from './load-form';
import { createProfileSchema, createProfileValues, type ProfileFormValues } from './profile-form';

const metric = createFormatter(getRegionalUnits('DE'), null);
const imperial = createFormatter(getRegionalUnits('US'), null);
const profile = createSampleProfile();

function parseProfile(changes: Partial<ProfileFormValues>, format = metric) {
  const required = { name: 'Dawn', envelopeVolumeM3: '3000', mtowKg: '1000', emptyMassKg: '250' };
  return createProfileSchema(format).safeParse({
    ...createProfileValues(format, null),
    ...required,
    ...changes,
  });
}

test.each([
  ['envelopeVolumeM3', '0'],
  ['mtowKg', '0'],
  ['emptyMassKg', '1000'],
  ['icaoAddress', '4B1A2G'],
  ['name', ' '],
])('%s of "%s" is refused beside that field', (name, text) => {
  expect(parseProfile({ [name]: text }).error?.issues.map(({ path }) => path)).toEqual([[name]]);
});

test('empty burner fields follow the volume', () => {
  expect(parseProfile({ envelopeVolumeM3: '6000' }).data).toMatchObject({
    burnerPowerKw: 6000,
    consumptionKgPerMin: 1.2,
    inflationAllowanceKg: 10,
  });
});

test('cubic feet and pounds are converted', () => {
  const { data } = parseProfile({ envelopeVolumeM3: '105000', mtowKg: '2000' }, imperial);

  expect(data).toMatchObject({
    envelopeVolumeM3: expect.closeTo(2973.3, 1),
    mtowKg: expect.closeTo(907.2, 1),
  });
});

test('an ICAO address is stored in upper case', () => {
  expect(parseProfile({ icaoAddress: ' 4b1a2c ' }).data?.icaoAddress).toBe('4B1A2C');
});

test('editing a profile keeps both decimals of its rate', () => {
  const values = createProfileValues(metric, { ...profile, consumptionKgPerMin: 0.65 });

  expect(values.consumptionKgPerMin).toBe('0.65');
});

test('60 litres of propane are 30.6 kg', () => {
  const values = { label: 'Master', capacityKg: '60', tareKg: '20,5' };

  expect(createCylinderSchema(metric, 'litres').parse(values)).toMatchObject({
    capacityKg: expect.closeTo(30.6),
    tareKg: 20.5,
  });
});

test.each([
  ['0', true],
  ['300', true],
  ['300.1', false],
  ['-1', false],
  ['', false],
])('a passenger weight of "%s" kg is accepted: %s', (weightKg, isAccepted) => {
  const values = createLoadValues(metric, profile, createSampleSheet(), 0);

  const result = createLoadSchema(metric).safeParse({
    ...values,
    passengers: [{ name: '', weightKg }],
  });

  expect(result.success).toBe(isAccepted);
});

test('cylinders count as full, whatever the last flight left', () => {
  const used = {
    ...profile,
    cylinders: profile.cylinders.map((cylinder) => ({ ...cylinder, remainingKg: 3 })),
  };
  const values = createLoadValues(metric, used, createSampleSheet(), 0);

  const sheet = createLoadSheet(used, createLoadSchema(metric).parse(values), 0);

  expect(sheet.cylinders.map(({ fillFraction }) => fillFraction)).toEqual([1, 1]);
});

test("yesterday's sheet gives the pilot's weight, but no weather, passengers or fill levels", () => {
  const cylinders = createSampleSheet().cylinders.map((cylinder) => ({
    ...cylinder,
    fillFraction: 0.5,
  }));
  const saved = createSampleSheet({
    cylinders,
    pilotKg: 72,
    passengers: [{ name: '', weightKg: 70 }],
  });

  expect(createLoadValues(metric, profile, saved, DAY_MS)).toMatchObject({
    pilotKg: '72',
    conditions: { ambientTempC: '', siteAltitudeM: '' },
    passengers: [],
    fills: [{ percent: '100' }, { percent: '100' }],
  });
});
