import { createBoxAround } from '@/core/geo/bounding-box';

import {
  estimateRegionSizeBytes,
  findPlanProblem,
  listRegionTiles,
  selectStoredLayers,
} from './region-plan';
import type { TileLayer } from './tile-catalog';

const LAUNCH_SITE = { lat: 47.8, lon: 11.2 };
const STREET: TileLayer = {
  id: 'street',
  urlTemplate: '',
  attribution: 'Street',
  minZoom: 0,
  maxZoom: 17,
  isOverlay: false,
  allowsOffline: true,
};
const TOPOGRAPHIC: TileLayer = { ...STREET, id: 'topographic' };
const CHART: TileLayer = { ...STREET, id: 'chart', minZoom: 7, maxZoom: 12, isOverlay: true };

test('an overlay is stored with a base layer, each within its own zoom range', () => {
  expect(selectStoredLayers({ layers: [STREET, CHART] }, ['chart'], 'high')).toMatchObject([
    { id: 'street', minZoom: 0, maxZoom: 15 },
    { id: 'chart', minZoom: 7, maxZoom: 12 },
  ]);
});

test('an overlay adds no base layer when one is chosen', () => {
  const layers = selectStoredLayers(
    { layers: [STREET, TOPOGRAPHIC, CHART] },
    ['chart', 'topographic'],
    'standard'
  );
  expect(layers.map(({ id }) => id)).toEqual(['topographic', 'chart']);
});

test('a layer whose licence forbids it is not stored, even as a base layer', () => {
  const catalog = { layers: [{ ...STREET, allowsOffline: false }, CHART] };
  expect(selectStoredLayers(catalog, ['street', 'chart'], 'standard')).toMatchObject([
    { id: 'chart' },
  ]);
});

test('a region across the antimeridian has the tiles on both sides', () => {
  const box = { south: -17, west: 179.9, north: -16.9, east: -179.9 };
  const tiles = listRegionTiles({ box, layers: [{ ...STREET, minZoom: 8, maxZoom: 8 }] });
  expect(tiles.map(({ x }) => x)).toEqual([255, 0]);
});

test('the size adds sampled tiles, terrain and hazards', () => {
  const plan = { box: createBoxAround(LAUNCH_SITE, 1), layers: [CHART] };
  const sizeBytes = estimateRegionSizeBytes(
    plan,
    { chart: 1000 },
    { estimateSizeBytes: () => 500 }
  );
  expect(sizeBytes).toBe(6 * 1000 + 131_072 + 500);
});

test.each([
  { radiusM: 90_000, freeSpaceBytes: 300e6, expected: null },
  { radiusM: 90_000, freeSpaceBytes: 299e6, expected: 'noSpace' },
  { radiusM: 101_000, freeSpaceBytes: 300e6, expected: 'tooLarge' },
])(
  '100 MB for $radiusM m around, with $freeSpaceBytes bytes free, is $expected',
  ({ radiusM, freeSpaceBytes, expected }) => {
    expect(findPlanProblem(createBoxAround(LAUNCH_SITE, radiusM), 100e6, freeSpaceBytes)).toBe(
      expected
    );
  }
);
