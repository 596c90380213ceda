import { disposeTestApps, type TestApp } from '@dev/fakes/api/test-app';
import { createOfflineApp, saveEntry } from '@dev/fakes/api/test-logbook';
import { format } from 'date-fns/format';

import {
  evaluateRecency,
  listLimitingRequirements,
  type Validity,
} from './domain/recency/evaluate-recency';
import type { RecencyRule } from './domain/recency/recency-rules';

const NOW_MS = new Date('2027-01-10T18:00').getTime();

let app: TestApp;

beforeEach(async () => {
  app = await createOfflineApp();
});
afterEach(disposeTestApps);

const evaluateRule = (rule: RecencyRule) =>
  evaluateRecency(app.account.logbook.index, rule, NOW_MS)._unsafeUnwrap();
const getRegulation = (rule: RecencyRule, id: string) =>
  evaluateRule(rule).regulations.find((regulation) => regulation.id === id)!;
const formatExpiry = ({ expiresAtMs }: Validity) => format(expiresAtMs!, 'yyyy-MM-dd');

describe('FAA', () => {
  test.each([
    ['2026-10-12', true],
    ['2026-10-11', false],
  ])('three landings on %s: current is %s', (date, isCurrent) => {
    saveEntry(app, `${date}T07:00`, { landingCount: 3 });

    expect(getRegulation('faa', 'cfr6157').isCurrent).toBe(isCurrent);
  });

  test('a review on 2025-01-15 is valid through 2027-01-31', () => {
    saveEntry(app, '2025-01-15T07:00', { flightType: 'flightReview' });

    expect(formatExpiry(getRegulation('faa', 'cfr6156'))).toBe('2027-01-31');
  });

  test('a review given as the instructor does not count', () => {
    saveEntry(app, '2026-12-01T07:00', { flightType: 'flightReview', role: 'instructor' });

    expect(getRegulation('faa', 'cfr6156').expiresAtMs).toBeNull();
  });

  test('possible ground movement does not count', () => {
    saveEntry(app, '2027-01-01T07:00', { landingCount: 3, isPossibleGroundMovement: true });

    expect(getRegulation('faa', 'cfr6157').isCurrent).toBe(false);
  });

  test('landings without a review leave the review missing', () => {
    saveEntry(app, '2027-01-01T07:00', { landingCount: 3 });

    expect(listLimitingRequirements(evaluateRule('faa'))).toMatchObject([
      { requirement: { id: 'faaReview' } },
    ]);
  });
});

describe('EASA', () => {
  test.each([
    [360, true],
    [359, false],
  ])('a training flight, 10 landings and %i minutes: current is %s', (durationMin, isCurrent) => {
    saveEntry(app, '2026-06-01T06:00', { durationMin, landingCount: 10, flightType: 'training' });

    expect(evaluateRule('easa').isCurrent).toBe(isCurrent);
  });

  test('hours and landings without a training flight are not enough', () => {
    saveEntry(app, '2026-06-01T06:00', { durationMin: 360, landingCount: 10 });

    expect(evaluateRule('easa').isCurrent).toBe(false);
  });

  test('a proficiency check alone is valid for 24 months', () => {
    saveEntry(app, '2025-03-05T07:00', { flightType: 'proficiencyCheck' });

    expect(formatExpiry(evaluateRule('easa'))).toBe('2027-03-05');
  });

  test('the hours run out with the oldest flight that they need', () => {
    saveEntry(app, '2025-01-01T07:00', { flightType: 'training' });
    for (let day = 1; day <= 28; day += 1) {
      saveEntry(app, `2026-02-${String(day).padStart(2, '0')}T07:00`, { durationMin: 15 });
    }

    const [limiting] = listLimitingRequirements(evaluateRule('easa'));

    expect([limiting?.requirement.id, formatExpiry(limiting!)]).toEqual([
      'easaHours',
      '2028-02-05',
    ]);
  });

  test.each([
    ['2026-07-14', true],
    ['2026-07-13', false],
  ])('the third most recent flight on %s: commercially current is %s', (date, isCurrent) => {
    for (const day of [date, '2026-09-01', '2026-12-01']) saveEntry(app, `${day}T07:00`);

    expect(getRegulation('easaCommercial', 'bfcl215').isCurrent).toBe(isCurrent);
  });
});
