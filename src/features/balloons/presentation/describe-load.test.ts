import { createSampleSheet } from '@dev/fakes/sample-balloon';

import { createFormatter } from '@/core/units/formatter';
import { getRegionalUnits } from '@/core/units/regional-units';

import { computeLoad } from '../domain/load/load';
import { describeMargin } from './describe-load';

const format = createFormatter(getRegionalUnits('DE'), null);

test.each([
  [500.6, '71 kg to spare'],
  [430, '0 kg to spare'],
  [429.9, 'Over limit by 1 kg'],
])('430 kg against a limit of %d kg reads "%s"', (manualLimitKg, expectedText) => {
  expect(describeMargin(computeLoad(createSampleSheet({ manualLimitKg })), format)).toBe(
    expectedText
  );
});
