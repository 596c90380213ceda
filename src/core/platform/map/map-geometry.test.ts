import { containsPosition } from '@/core/geo/bounding-box';

import { computeFittingCamera, computeViewport, type MapFrame } from './map-geometry';

const FRAME: MapFrame = {
  width: 256,
  height: 512,
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

test('a viewport one tile wide spans the longitudes of one tile', () => {
  const { bounds } = computeViewport({ center: { lat: 0, lon: 0 }, zoom: 3 }, FRAME);

  expect([bounds.west, bounds.east]).toEqual([-22.5, 22.5]);
});

test('a bottom inset extends the viewport further south than north', () => {
  const frame = { ...FRAME, insets: { ...FRAME.insets, bottom: 256 } };

  const { bounds } = computeViewport({ center: { lat: 0, lon: 0 }, zoom: 12 }, frame);

  expect(bounds.south / bounds.north).toBeCloseTo(-3);
});

test('fitting a single point stops at zoom 16', () => {
  expect(computeFittingCamera([{ lat: 47.8, lon: 11.2 }], FRAME)?.zoom).toBe(16);
});

test('fitting points across the antimeridian shows them and not the far side', () => {
  const points = [
    { lat: -17, lon: 179.9 },
    { lat: -16.9, lon: -179.8 },
  ];

  const { bounds } = computeViewport(computeFittingCamera(points, FRAME)!, FRAME);

  const positions = [...points, { lat: -17, lon: 0 }];
  expect(positions.map((point) => containsPosition(bounds, point))).toEqual([true, true, false]);
});
