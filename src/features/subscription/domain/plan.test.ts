import { DAY_MS } from '@/core/units/time-format';

import { countTeamSlots, resolvePlan } from './plan';

const NOW_MS = Date.UTC(2027, 0, 10);
const trial = {
  entitlement: 'trial',
  trialEndsAt: NOW_MS + 2.5 * DAY_MS,
  crewAddonSlots: 0,
} as const;

it('offers the trial to an account that never had it', () => {
  expect(resolvePlan({ ...trial, entitlement: 'none', trialEndsAt: null }, NOW_MS).status).toBe(
    'trialAvailable'
  );
});

it('counts a started day as a day left', () => {
  expect(resolvePlan(trial, NOW_MS)).toMatchObject({ status: 'trial', daysLeft: 3 });
});

it('ends a cached trial while offline', () => {
  expect(resolvePlan(trial, NOW_MS + 3 * DAY_MS).status).toBe('trialEnded');
});

it("does not revive an ended trial when the phone's clock is set back", () => {
  expect(resolvePlan({ ...trial, entitlement: 'none' }, NOW_MS).status).toBe('trialEnded');
});

it('keeps pro after the trial date', () => {
  expect(resolvePlan({ ...trial, entitlement: 'pro' }, NOW_MS + 9 * DAY_MS).status).toBe('pro');
});

it.each([
  [0, 4],
  [4, 8],
  [8, 8],
])('gives %d add-on slots a team of %d', (crewAddonSlots, expected) => {
  expect(countTeamSlots({ ...trial, crewAddonSlots })).toBe(expected);
});
