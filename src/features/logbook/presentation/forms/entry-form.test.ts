import { createFormatter } from '@/core/units/formatter';
import { getRegionalUnits } from '@/core/units/regional-units';

import { createEntryFields, createEntrySchema, type EntryFields } from './entry-form';

const NOW_MS = new Date('2027-01-10T12:00').getTime();
const format = createFormatter({ ...getRegionalUnits('DE'), distance: 'km' }, null);
const FIELDS = {
  ...createEntryFields(null, format, NOW_MS),
  date: '2026-06-20',
  takeoffTime: '06:30',
  hours: '1',
};

const parseFields = (fields: Partial<EntryFields>, hasTrack = false) =>
  createEntrySchema(hasTrack, format, NOW_MS).safeParse({ ...FIELDS, ...fields });

test.each([{}, { date: ' 20.6.2026 ' }, { takeoffTime: '630' }, { takeoffTime: '6.30' }])(
  '%j is 06:30 local time on 20 June 2026',
  (fields) => {
    expect(parseFields(fields).data?.takeoffAtMs).toBe(new Date('2026-06-20T06:30').getTime());
  }
);

test.each<Partial<EntryFields>>([
  { date: '01/02/2026' },
  { date: '20.6.26' },
  { date: '2026-02-30' },
  { date: '2027-01-11' },
  { takeoffTime: '24:00' },
  { hours: '1,5' },
  { minutes: '60' },
  { landingCount: '0' },
])('%j is refused beside its field', (fields) => {
  expect(parseFields(fields).error?.issues[0]?.path).toEqual(Object.keys(fields));
});

test('an entry needs a flight time', () => {
  expect(parseFields({ hours: '' }).error?.issues[0]?.message).toBe('Enter the flight time.');
});

test('the distance accepts a decimal comma', () => {
  expect(parseFields({ distance: ' 12,5 ' }).data?.distanceM).toBe(12_500);
});

test('the form leaves the times of a flight with a track alone', () => {
  expect(parseFields({}, true).data).not.toHaveProperty('takeoffAtMs');
});
