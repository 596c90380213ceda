import type { OfflineRegion } from './offline-region';
import type { TileLayer } from './tile-catalog';
import { selectTileSources } from './tile-sources';

const STREET: TileLayer = {
  id: 'street',
  urlTemplate: 'https://street',
  attribution: 'Street credit',
  minZoom: 0,
  maxZoom: 17,
  isOverlay: false,
  allowsOffline: true,
};
const TOPOGRAPHIC: TileLayer = {
  ...STREET,
  id: 'topographic',
  urlTemplate: 'https://topographic',
  attribution: 'Topo credit',
};
const REGION: OfflineRegion = {
  id: 'home',
  name: 'Home',
  box: { south: 47, west: 11, north: 48, east: 12 },
  layers: [{ ...STREET, maxZoom: 13 }],
  sizeBytes: 1,
  downloadedAtMs: 1,
  download: null,
};

function selectSourcesWith(overrides: Partial<Parameters<typeof selectTileSources>[0]>) {
  return selectTileSources({
    networkLayers: [STREET, TOPOGRAPHIC],
    regions: [REGION],
    chosenId: 'street',
    isOnline: true,
    getUrlTemplate: (regionId, layerId) => `file:///${regionId}/${layerId}`,
    ...overrides,
  });
}

test('stored tiles lie under the network layer', () => {
  expect(selectSourcesWith({}).tileSources).toMatchObject([
    { urlTemplate: 'file:///home/street', maxZoom: 13 },
    { urlTemplate: 'https://street', maxZoom: 17 },
  ]);
});

test('offline, no source claims a closer zoom than the stored tiles have', () => {
  expect(selectSourcesWith({ isOnline: false }).tileSources.map(({ maxZoom }) => maxZoom)).toEqual([
    13, 13,
  ]);
});

test('a region without the chosen layer shows and credits its own', () => {
  expect(selectSourcesWith({ chosenId: 'topographic' })).toMatchObject({
    tileSources: [{ urlTemplate: 'file:///home/street' }, { urlTemplate: 'https://topographic' }],
    attribution: 'Street credit · Topo credit',
  });
});

test('a region keeps its attribution without a catalog', () => {
  expect(selectSourcesWith({ networkLayers: [] }).attribution).toBe('Street credit');
});
