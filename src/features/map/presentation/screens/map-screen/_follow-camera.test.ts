import { computeFollowCenter, updateLeadDeg } from './_follow-camera';

const POSITION = { lat: 48, lon: 11 };
const FRAME = { width: 360, height: 300, insets: { top: 0, right: 0, bottom: 0, left: 0 } };

test('the centre lies ahead of a balloon that drifts north-east', () => {
  const center = computeFollowCenter(POSITION, 13, 45, FRAME);

  expect(center.lat).toBeGreaterThan(POSITION.lat);
  expect(center.lon).toBeGreaterThan(POSITION.lon);
});

test('a panel on the left edge moves the centre west by half of its width', () => {
  const insets = { ...FRAME.insets, left: 128 };

  const center = computeFollowCenter(POSITION, 13, null, { ...FRAME, insets });

  expect(center.lon).toBeCloseTo(POSITION.lon - 360 / 2 ** 13 / 4, 8);
});

test.each([
  ['a small turn across north', { trackDeg: 5, groundSpeedMps: 4 }, 350],
  ['a slow drift', { trackDeg: 180, groundSpeedMps: 0.5 }, 350],
  ['a large turn', { trackDeg: 40, groundSpeedMps: 4 }, 40],
])('after %s (%j), a lead of 350° is %d°', (_name, motion, expected) => {
  expect(updateLeadDeg(350, motion)).toBe(expected);
});
