import { useEffect, useRef, useState } from 'react';

import type { LatLon } from '@/core/geo/coordinates';
import { computeDistanceM } from '@/core/geo/great-circle';
import { clamp } from '@/core/math/clamp';
import type { MapCamera, MapHandle } from '@/core/platform/map/map-view';
import { useRecordingFeature } from '@/features/recording/presentation/recording-context';

const FLIGHT_ZOOM = 13;
const MIN_ZOOM = 3;
const MAX_ZOOM = 17;
/** Shown until the first fix. */
const WORLD_CAMERA: MapCamera = { center: { lat: 47, lon: 8 }, zoom: MIN_ZOOM };
/** Smaller movements are GPS noise, and following them would keep the map trembling. */
const MIN_FOLLOW_DISTANCE_M = 5;

export function clampZoom(zoom: number): number {
  return clamp(Math.round(zoom), MIN_ZOOM, MAX_ZOOM);
}

/** Follows the own position until the user drags the map. */
export function useMapCamera() {
  const { store } = useRecordingFeature();
  const mapRef = useRef<MapHandle>(null);
  const [isFollowing, setIsFollowing] = useState(true);
  const [initialCamera] = useState(() => {
    const center = store.getState().flightState?.position;
    return center ? { center, zoom: FLIGHT_ZOOM } : WORLD_CAMERA;
  });
  const isLocated = useRef(initialCamera !== WORLD_CAMERA);

  useEffect(() => {
    if (!isFollowing) return;
    let lastCenter: LatLon | null = null;
    function follow(): void {
      const center = store.getState().flightState?.position;
      if (!center || (lastCenter && computeDistanceM(lastCenter, center) < MIN_FOLLOW_DISTANCE_M))
        return;
      mapRef.current?.moveCamera(isLocated.current ? { center } : { center, zoom: FLIGHT_ZOOM });
      isLocated.current = true;
      lastCenter = center;
    }
    follow();
    return store.subscribe(follow);
  }, [isFollowing, store]);

  return {
    mapRef,
    initialCamera,
    isFollowing,
    startFollowing: () => setIsFollowing(true),
    stopFollowing: () => setIsFollowing(false),
    zoomTo: (zoom: number) => mapRef.current?.moveCamera({ zoom: clampZoom(zoom) }),
  };
}

export type MapCameraControl = ReturnType<typeof useMapCamera>;
