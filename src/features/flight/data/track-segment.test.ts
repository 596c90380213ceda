import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createTestPoints } from '@dev/fakes/api/test-flight';
import fc from 'fast-check';

import type { TrackPoint } from '../domain/track-point';
import { decodeTrackSegment, encodeTrackSegment } from './track-segment';

const encode = (points: readonly TrackPoint[]) => encodeTrackSegment(points)._unsafeUnwrap();
const createScaled = (limit: number, divisor: number) =>
  fc.integer({ min: -limit * divisor, max: limit * divisor }).map((value) => value / divisor);

test('values at the stated resolution, known or not, round-trip exactly', () => {
  const point = fc.record(
    {
      timeMs: fc.integer({ min: 0, max: 4e12 }),
      lat: createScaled(90, 1e6),
      lon: createScaled(180, 1e6),
      altitudeMslM: fc.option(createScaled(20_000, 10)),
      altitudeAglM: fc.option(createScaled(20_000, 10)),
      speedMps: createScaled(100, 10),
      verticalSpeedMps: fc.option(createScaled(30, 10)),
    },
    { noNullPrototype: true }
  );

  fc.assert(
    fc.property(fc.array(point), (points) => {
      expect(decodeTrackSegment(encode(points))._unsafeUnwrap()).toEqual(points);
    }),
    { seed: 1 }
  );
});

test('a track with noise in every value takes at most 12 bytes a point', () => {
  const noise = fc.sample(fc.noBias(fc.integer({ min: -1000, max: 1000 })), {
    numRuns: 7 * 3600,
    seed: 1,
  });
  const addNoise = (value: number | null, amplitude: number) =>
    (value ?? 0) + (amplitude * (noise.pop() ?? 0)) / 1000;
  const points = createTestPoints(3600).map((point) => ({
    timeMs: addNoise(point.timeMs, 50),
    lat: addNoise(point.lat, 3e-5),
    lon: addNoise(point.lon, 3e-5),
    altitudeMslM: addNoise(point.altitudeMslM, 3),
    altitudeAglM: addNoise(point.altitudeAglM, 3),
    speedMps: addNoise(point.speedMps, 1),
    verticalSpeedMps: addNoise(point.verticalSpeedMps, 1),
  }));

  expect(encode(points).length / points.length).toBeLessThanOrEqual(12);
});

test('a truncated segment is an error', () => {
  expect(decodeTrackSegment(encode(createTestPoints(500)).slice(0, -20)).isErr()).toBe(true);
});

test('a segment of an unknown version is an error', () => {
  const bytes = encode(createTestPoints(5));
  bytes[3] = 2;

  expect(decodeTrackSegment(bytes).isErr()).toBe(true);
});

test('a non-finite value is refused', () => {
  const points = createTestPoints(2).map((point) => ({ ...point, lat: NaN }));

  expect(encodeTrackSegment(points)._unsafeUnwrapErr().kind).toBe('invalidInput');
});

test('the stored segment of format 1 still opens', () => {
  const bytes = readFileSync(path.join(__dirname, '../../../../dev/fixtures/track-format-1.bin'));

  const points = decodeTrackSegment(bytes)._unsafeUnwrap();

  expect(points).toHaveLength(100);
  expect(points.at(-1)).toEqual({
    timeMs: Date.UTC(2026, 5, 20, 4, 1, 39),
    lat: 47.200583,
    lon: 8.505242,
    altitudeMslM: 449.5,
    altitudeAglM: 49.5,
    speedMps: 4,
    verticalSpeedMps: 0.5,
  });
});
