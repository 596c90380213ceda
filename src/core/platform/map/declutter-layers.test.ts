import { createLayerDeclutterer } from './declutter-layers';
import type { MapLayer, MapMarker } from './map-scene';

const ZOOM = 13;

function createLayer(id: string, overrides: Partial<MapMarker> = {}): MapLayer {
  const symbol = { kind: 'dot', color: 'blue', size: 20 } as const;
  return { id, markers: [{ id, position: { lat: 48, lon: 11 }, symbol, label: id, ...overrides }] };
}

function declutterMarkers(layers: readonly MapLayer[], zoom = ZOOM): MapMarker[] {
  return createLayerDeclutterer()(layers, zoom).flatMap(({ markers = [] }) => markers);
}

test('the lower of two overlapping labels moves above its symbol', () => {
  const markers = declutterMarkers([createLayer('lower'), createLayer('upper')]);

  expect(markers.map(({ isLabelAbove }) => isLabelAbove)).toEqual([true, undefined]);
});

test('a label without a free side is removed and remains the accessible name', () => {
  const [marker] = declutterMarkers(['first', 'second', 'third'].map((id) => createLayer(id)));

  expect(marker).toMatchObject({ label: undefined, accessibilityLabel: 'first' });
});

test('a high priority label is placed before those of the layers above it', () => {
  const layers = [createLayer('traffic', { priority: 'high' }), createLayer('a'), createLayer('b')];

  expect(declutterMarkers(layers).map(({ label }) => label)).toEqual(['traffic', undefined, 'b']);
});

test('a low priority marker that overlaps another is removed', () => {
  const layers = [createLayer('waypoint'), createLayer('tick', { priority: 'low' })];

  expect(declutterMarkers(layers).map(({ id }) => id)).toEqual(['waypoint']);
});

test('a removed marker returns at a zoom that separates it', () => {
  const tick = createLayer('tick', { priority: 'low', position: { lat: 48, lon: 11.002 } });
  const layers = [createLayer('waypoint'), tick];

  expect([13, 16].map((zoom) => declutterMarkers(layers, zoom).length)).toEqual([1, 2]);
});

test('a layer keeps its identity while its placements are unchanged', () => {
  const declutterLayers = createLayerDeclutterer();
  const layer = createLayer('lower');

  const [first] = declutterLayers([layer, createLayer('upper')], ZOOM);
  const [second] = declutterLayers([layer, createLayer('upper')], ZOOM);

  expect(second).toBe(first);
});
