import { hasTimedOut, normalizeTeamCode } from './team';

test.each([' abc 234 ', 'ABC-234', 'Enter the team code ABC234, or open crownline://join/ABC234'])(
  '%j is the code ABC234',
  (text) => {
    expect(normalizeTeamCode(text)).toBe('ABC234');
  }
);

test.each([
  [59_999, false],
  [60_000, true],
])('a member unseen for %d ms has timed out: %s', (ageMs, expected) => {
  expect(hasTimedOut(1_000, 1_000 + ageMs)).toBe(expected);
});
