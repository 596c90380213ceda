import 'maplibre-gl/dist/maplibre-gl.css';

import { Map as MapLibreMap, setWorkerUrl } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LatLon } from '@/core/geo/coordinates';
import { MAX_ZOOM, MIN_ZOOM } from '@/core/platform/map/map-geometry';
import type { MapScene } from '@/core/platform/map/map-scene';
import { MAP_BACKGROUND_COLOR } from '@/core/platform/map/map-style';
import type { MapCamera, MapViewComponent, MapViewProps } from '@/core/platform/map/map-view';
import { useMapCamera } from '@/core/platform/map/use-map-camera';
import type { NetworkService } from '@/core/platform/network';

import { MapLibreMarker } from './maplibre-marker';
import { listenForPresses } from './press-gestures';
import { toLngLat } from './scene-features';
import { drawScene, reloadTiles } from './scene-renderer';

/** MapLibre counts zoom in 512-point tiles, one level below the zoom of 256-point tiles. */
const ZOOM_OFFSET = 1;

function toCameraOptions({ center, zoom }: Partial<MapCamera>) {
  return {
    ...(center && { center: toLngLat(center) }),
    ...(zoom !== undefined && { zoom: zoom - ZOOM_OFFSET }),
  };
}

function createMap(container: HTMLElement, camera: MapCamera): MapLibreMap {
  const map = new MapLibreMap({
    container,
    ...toCameraOptions(camera),
    style: { version: 8, sources: {}, layers: [] },
    minZoom: MIN_ZOOM - ZOOM_OFFSET,
    maxZoom: MAX_ZOOM - ZOOM_OFFSET,
    attributionControl: false,
    dragRotate: false,
    touchPitch: false,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  // Screenshots wait for this attribute, because a resize blanks the canvas until the next render.
  map.on('resize', () => (container.ariaBusy = 'true'));
  map.on('render', () => (container.ariaBusy = String(!map.areTilesLoaded())));
  return map;
}

function MapLibreView({ network, ...props }: MapViewProps & { readonly network: NetworkService }) {
  const { scene } = props;
  const container = useRef<HTMLDivElement>(null);
  const drawnScene = useRef<MapScene | null>(null);
  const [initialCamera] = useState(props.initialCamera);
  const [map, setMap] = useState<MapLibreMap | null>(null);
  const { insets, isReady, onLayout, reportCamera } = useMapCamera(
    props,
    map !== null,
    (camera, duration) =>
      map?.easeTo({
        ...toCameraOptions(camera),
        ...(props.insets && { padding: props.insets }),
        duration,
      })
  );
  const { top, right, bottom, left } = insets;

  const handlePan = useEffectEvent(() => props.onPan?.());
  const handlePress = useEffectEvent((position: LatLon, isLongPress: boolean) =>
    (isLongPress ? props.onLongPress : props.onPress)?.(position)
  );
  const handleCameraRest = useEffectEvent(() => {
    if (!map) return;
    const { lat, lng } = map.getCenter();
    reportCamera({ center: { lat, lon: lng }, zoom: map.getZoom() + ZOOM_OFFSET });
  });
  const handleOnline = useEffectEvent(() => map && reloadTiles(map, scene));

  useEffect(() => {
    if (!container.current) return;
    const newMap = createMap(container.current, initialCamera);
    newMap.on('style.load', () => setMap(newMap));
    newMap.on('dragstart', () => handlePan());
    newMap.on('moveend', () => handleCameraRest());
    listenForPresses(newMap, (position, isLongPress) => handlePress(position, isLongPress));
    return () => newMap.remove();
  }, [initialCamera]);

  useEffect(() => network.subscribe((isOnline) => isOnline && handleOnline()), [network]);

  useEffect(() => {
    if (!map || !isReady) return;
    const padding = { top, right, bottom, left };
    // Setting the padding would stop a camera animation short of its target.
    if (map.isMoving()) void map.once('idle', () => map.setPadding(padding));
    else map.setPadding(padding);
  }, [map, isReady, top, right, bottom, left]);

  useEffect(() => {
    if (!map) return;
    drawScene(map, scene, drawnScene.current);
    drawnScene.current = scene;
  }, [map, scene]);

  return (
    <View
      style={styles.frame}
      onLayout={onLayout}
      role="region"
      aria-label={props.accessibilityLabel}
    >
      <div ref={container} data-testid="map" style={{ position: 'absolute', inset: 0 }} />
      {map &&
        scene.layers.flatMap((layer, layerIndex) =>
          (layer.markers ?? []).map((marker) => (
            <MapLibreMarker
              key={`${layer.id} ${marker.id}`}
              map={map}
              marker={marker}
              zIndex={layerIndex}
            />
          ))
        )}
    </View>
  );
}

export function createMapLibreView(network: NetworkService): MapViewComponent {
  setWorkerUrl('/maplibre-gl-worker.mjs');
  return function PreviewMapView(props) {
    return <MapLibreView {...props} network={network} />;
  };
}

const styles = StyleSheet.create({
  frame: { ...StyleSheet.absoluteFill, zIndex: 0, backgroundColor: MAP_BACKGROUND_COLOR },
});
