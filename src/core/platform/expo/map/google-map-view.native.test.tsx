import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import NativeMapView, { Marker, Polyline, UrlTile } from 'react-native-maps';

import type { MapMarker, MapScene } from '../../map/map-scene';
import type { MapHandle } from '../../map/map-view';
import { GoogleMapView } from './google-map-view';

const mockSetCamera = jest.fn();

jest.mock('react-native-maps', () => {
  const { Component } = jest.requireActual<typeof import('react')>('react');
  class MapView extends Component<{ children: React.ReactNode }> {
    setCamera = mockSetCamera;
    getCamera = () => new Promise(() => undefined);
    override render() {
      return this.props.children;
    }
  }
  return {
    __esModule: true,
    default: MapView,
    PROVIDER_GOOGLE: 'google',
    Marker: 'Marker',
    Polyline: 'Polyline',
    UrlTile: 'UrlTile',
  };
});

const CAMERA = { center: { lat: 47.8, lon: 11.2 }, zoom: 13 };
const MARKER: MapMarker = {
  id: 'own',
  position: CAMERA.center,
  symbol: { kind: 'dot', color: 'blue', size: 16 },
  label: 'Balloon',
};
const mapRef = createRef<MapHandle>();

function createMap(scene: Partial<MapScene>) {
  return (
    <GoogleMapView
      ref={mapRef}
      scene={{ tileSources: [], layers: [], ...scene }}
      initialCamera={CAMERA}
      accessibilityLabel="Map"
    />
  );
}

const createMarkerMap = (marker: MapMarker) =>
  createMap({ layers: [{ id: 'a', markers: [marker] }] });
const createTileMap = (urlTemplate: string) =>
  createMap({ tileSources: [{ id: 'street', urlTemplate, minZoom: 0, maxZoom: 15 }] });

beforeEach(() => jest.useFakeTimers());

test('the map is Google’s, without its own base layer', () => {
  render(createMap({}));

  expect(screen.UNSAFE_getByType(NativeMapView).props).toMatchObject({
    provider: 'google',
    mapType: 'none',
  });
});

test('the camera cannot zoom beyond the last tile level', () => {
  render(createTileMap('file:///region/{z}/{x}/{y}.png'));

  expect(screen.UNSAFE_getByType(NativeMapView).props.maxZoomLevel).toBe(15);
});

test('tiles lie below z-index 0, where Android draws every polygon', () => {
  render(createTileMap('file:///region/{z}/{x}/{y}.png'));

  expect(screen.UNSAFE_getByType(UrlTile).props.zIndex).toBeLessThan(0);
});

test('a line that loses its point colours is remounted', () => {
  const points = [CAMERA.center, { lat: 48, lon: 11 }];
  const line = { id: 'track', points, stroke: { color: 'blue', width: 4 } };
  render(createMap({ layers: [{ id: 'a', lines: [{ ...line, pointColors: ['red', 'blue'] }] }] }));
  const colouredLine = screen.UNSAFE_getByType(Polyline);

  screen.rerender(createMap({ layers: [{ id: 'a', lines: [line] }] }));

  expect(screen.UNSAFE_getByType(Polyline) === colouredLine).toBe(false);
});

test('a changed template remounts its overlay', () => {
  render(createTileMap('file:///first/{z}/{x}/{y}.png'));
  const firstOverlay = screen.UNSAFE_getByType(UrlTile);

  screen.rerender(createTileMap('file:///second/{z}/{x}/{y}.png'));

  expect(screen.UNSAFE_getByType(UrlTile) === firstOverlay).toBe(false);
});

test('a labelled marker is anchored at the centre of its symbol', () => {
  render(createMarkerMap(MARKER));

  expect(screen.UNSAFE_getByType(Marker).props.anchor).toEqual({ x: 0.5, y: 0.25 });
});

test.each([
  ['position', { position: { lat: 48, lon: 11 } }, false],
  ['label', { label: 'Landed' }, true],
])('a marker whose %s changes to %j has tracksViewChanges %s', (_name, change, expected) => {
  render(createMarkerMap(MARKER));
  act(() => jest.advanceTimersByTime(1000));

  screen.rerender(createMarkerMap({ ...MARKER, ...change }));

  expect(screen.UNSAFE_getByType(Marker).props.tracksViewChanges).toBe(expected);
});

test('a camera command waits until the map is ready', () => {
  render(createMap({}));
  mapRef.current?.moveCamera({ zoom: 9 });
  expect(mockSetCamera).not.toHaveBeenCalled();

  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 390, height: 844 } } });
  fireEvent(screen.UNSAFE_getByType(NativeMapView), 'mapReady');

  expect(mockSetCamera).toHaveBeenCalledWith({ zoom: 9 });
});
