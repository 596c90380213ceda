import { createTestPoints } from '@dev/fakes/api/test-flight';

import { summarizeTrack } from './summarize-track';

test('the figures describe the track', () => {
  expect(summarizeTrack(createTestPoints(11))).toMatchObject({
    pointCount: 11,
    distanceM: 41,
    maxAltitudeMslM: 405,
    maxClimbRateMps: 0.5,
    maxDescentRateMps: 0,
  });
});

test('the outline of a long track has 40 positions', () => {
  expect(summarizeTrack(createTestPoints(5000)).outline).toHaveLength(40);
});

test('a flight without a track has no maxima', () => {
  expect(summarizeTrack([])).toMatchObject({ distanceM: 0, maxAltitudeMslM: null, outline: [] });
});
