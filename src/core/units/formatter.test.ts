import { createFormatter } from './formatter';
import { getRegionalUnits, metricUnits } from './regional-units';

const metric = createFormatter(metricUnits, null);
const american = createFormatter(getRegionalUnits('US'), null);

it.each([
  ['altitude', 1000, '3281 ft'],
  ['speed', 10, '22 mph'],
  ['verticalSpeed', -2, '−394 ft/min'],
  ['distance', 16093.44, '10.0 mi'],
  ['mass', 100, '220 lb'],
  ['temperature', 15, '59 °F'],
  ['pressure', 1013.25, '29.92 inHg'],
  ['volume', 3000, '105944 ft³'],
] as const)('converts %s to American units', (quantity, internalValue, expected) => {
  expect(american[quantity](internalValue).text).toBe(expected);
});

it('converts an entered temperature back to Celsius', () => {
  expect(american.convertFromInput('temperature', 212)).toBeCloseTo(100);
});

it('shows an unknown value as a dash', () => {
  expect(metric.altitude(null).text).toBe('–');
});

it('shows no sign on a value that rounds to zero', () => {
  expect(metric.verticalSpeed(-0.02, { signed: true }).value).toBe('0.0');
});

it('labels a true bearing', () => {
  expect(metric.bearing(359.7).text).toBe('000°T');
});

it('subtracts an easterly declination from a magnetic bearing', () => {
  expect(createFormatter(metricUnits, 4).bearing(2).text).toBe('358°M');
});

it('shows a range under one kilometre in the altitude unit', () => {
  expect(metric.range(450).text).toBe('450 m');
});
