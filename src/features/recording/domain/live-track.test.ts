import { createTestPoints } from '@dev/fakes/api/test-flight';

import { appendToLiveTrack, EMPTY_LIVE_TRACK } from './live-track';

const points = createTestPoints(36_030);
const { chunks, tail } = points.reduce(appendToLiveTrack, EMPTY_LIVE_TRACK);

test('a ten-hour track has few chunks and a short tail', () => {
  expect([chunks.length, tail.length]).toEqual([4, 30]);
});

test('the parts join without a gap from the first point to the last', () => {
  const parts = [...chunks.map((chunk) => chunk.points), tail];

  const starts = [...parts.map((part) => part[0]), points.at(-1)];

  expect(starts).toEqual([points[0], ...parts.map((part) => part.at(-1))]);
});

test('a new point leaves the chunks untouched', () => {
  expect(appendToLiveTrack({ chunks, tail }, points[0]!).chunks).toBe(chunks);
});
