import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { PixelRatio, Platform, StyleSheet, View } from 'react-native';
import NativeMapView, { type Camera, PROVIDER_GOOGLE } from 'react-native-maps';

import { toRadians } from '@/core/geo/angles';
import { METRES_PER_DEGREE } from '@/core/geo/local-projection';

import { MAX_ZOOM, MIN_ZOOM, TILE_SIZE } from '../../map/map-geometry';
import type { MapScene } from '../../map/map-scene';
import { MAP_BACKGROUND_COLOR } from '../../map/map-style';
import type { MapCamera, MapViewProps } from '../../map/map-view';
import { useMapCamera } from '../../map/use-map-camera';
import { callNative } from '../native-call';
import { DashUnitContext, GoogleLayer, Z_INDEXES_PER_LAYER } from './google-layer';
import { DIMMING_Z_INDEX, GoogleTiles } from './google-tiles';
import { toLatLng, toLatLon } from './lat-lng';

/** Google also counts zoom in 256-point tiles. */
function toNativeCamera({ center, zoom }: Partial<MapCamera>): Partial<Camera> {
  return { ...(center && { center: toLatLng(center) }), ...(zoom !== undefined && { zoom }) };
}

/** Rounded, so that the value changes only with the zoom level and not with each movement. */
function computeDashUnit({ center, zoom }: MapCamera): number {
  if (Platform.OS === 'android') return PixelRatio.get();
  const parallelLengthM = 360 * METRES_PER_DEGREE * Math.cos(toRadians(Math.round(center.lat)));
  return parallelLengthM / (TILE_SIZE * 2 ** Math.round(zoom));
}

/** Tiles are not upscaled, so the map would be blank beyond their last level. */
function getMaxZoom({ tileSources }: MapScene): number {
  if (tileSources.length === 0) return MAX_ZOOM;
  return Math.min(MAX_ZOOM, Math.max(...tileSources.map(({ maxZoom }) => maxZoom)));
}

export function GoogleMapView(props: MapViewProps) {
  const { scene, initialCamera, onPress, onLongPress, onPan } = props;
  const map = useRef<NativeMapView>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const [dashUnit, setDashUnit] = useState(() => computeDashUnit(initialCamera));
  const { insets, isReady, onLayout, reportCamera } = useMapCamera(
    props,
    isLoaded,
    (camera, duration) => {
      // `animateCamera` replaces a duration of 0 with its default.
      if (duration === 0) map.current?.setCamera(toNativeCamera(camera));
      else map.current?.animateCamera(toNativeCamera(camera), { duration });
    }
  );

  function readCamera(): void {
    void callNative('unexpected', 'reading the map camera', () => map.current?.getCamera()).map(
      (native) => {
        if (native?.zoom === undefined) return;
        const camera = { center: toLatLon(native.center), zoom: native.zoom };
        setDashUnit(computeDashUnit(camera));
        reportCamera(camera);
      }
    );
  }

  const handleReady = useEffectEvent(readCamera);
  useEffect(() => {
    if (isReady) handleReady();
  }, [isReady]);

  return (
    <View style={styles.frame} onLayout={onLayout}>
      <NativeMapView
        ref={map}
        style={StyleSheet.absoluteFill}
        accessibilityLabel={props.accessibilityLabel}
        provider={PROVIDER_GOOGLE}
        mapType="none"
        initialCamera={{
          center: toLatLng(initialCamera.center),
          zoom: initialCamera.zoom,
          heading: 0,
          pitch: 0,
        }}
        minZoomLevel={MIN_ZOOM}
        maxZoomLevel={getMaxZoom(scene)}
        // Android cannot apply padding before the native map exists.
        mapPadding={isLoaded ? insets : undefined}
        paddingAdjustmentBehavior="never"
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={() => setIsLoaded(true)}
        onPanDrag={() => onPan?.()}
        onRegionChangeComplete={readCamera}
        onPress={({ nativeEvent }) => {
          if (nativeEvent.action !== 'marker-press') onPress?.(toLatLon(nativeEvent.coordinate));
        }}
        onLongPress={({ nativeEvent }) => onLongPress?.(toLatLon(nativeEvent.coordinate))}
      >
        <GoogleTiles tileSources={scene.tileSources} isDimmed={scene.dimmed ?? false} />
        <DashUnitContext value={dashUnit}>
          {scene.layers.map((layer, index) => (
            <GoogleLayer
              key={layer.id}
              layer={layer}
              zIndex={DIMMING_Z_INDEX + 1 + index * Z_INDEXES_PER_LAYER}
            />
          ))}
        </DashUnitContext>
      </NativeMapView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { ...StyleSheet.absoluteFill, backgroundColor: MAP_BACKGROUND_COLOR },
});
