import { createFormatter } from '@/core/units/formatter';
import { getRegionalUnits } from '@/core/units/regional-units';

import { allowEmpty, createNumberSchema, createQuantitySchema } from './number-input';

const schema = createNumberSchema({ min: -50, max: 5000 });
const weightSchema = createQuantitySchema(createFormatter(getRegionalUnits('US'), null), 'mass', {
  min: 0,
  max: 300,
});

it.each([
  ['82.5', 82.5],
  ['82,5', 82.5],
  [' 82 ', 82],
  ['-4', -4],
  ['0,125', 0.125],
  [',5', 0.5],
])('reads "%s" as %d', (text, expected) => {
  expect(schema.parse(text)).toBe(expected);
});

it.each([
  ['', 'Enter a number.'],
  ['3,000', 'Leave out the thousands separator.'],
  ['3.000', 'Leave out the thousands separator.'],
  ['1e3', 'Use digits only, such as 82 or 82.5.'],
  ['5001', 'Enter -50 to 5000.'],
])('refuses "%s" with its cause', (text, expectedMessage) => {
  expect(schema.safeParse(text).error?.issues[0]?.message).toBe(expectedMessage);
});

it('converts the typed unit to the internal unit', () => {
  expect(weightSchema.parse('220')).toBeCloseTo(99.79);
});

it('accepts the limit that its own message names', () => {
  expect(weightSchema.safeParse('700').error?.issues[0]?.message).toBe('Enter 0 to 661.4 lb.');
  expect(weightSchema.parse('661.4')).toBe(300);
});

it('reads an empty optional field as null', () => {
  expect(allowEmpty(schema).parse(' ')).toBeNull();
});
