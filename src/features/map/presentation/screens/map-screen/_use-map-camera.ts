import { useCallback, useEffect, useRef, useState } from 'react';

import { computeDistanceM } from '@/core/geo/great-circle';
import { clamp } from '@/core/math/clamp';
import type { MapFrame } from '@/core/platform/map/map-geometry';
import type { MapCamera, MapHandle } from '@/core/platform/map/map-view';
import { useRecordingFeature } from '@/features/recording/presentation/recording-context';

import { computeFollowCenter, updateLeadDeg } from './_follow-camera';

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

/** Keeps the own position in the uncovered part of `frame` until the user drags the map. */
export function useMapCamera(frame: MapFrame) {
  const { store } = useRecordingFeature();
  const mapRef = useRef<MapHandle>(null);
  const [isFollowing, setIsFollowing] = useState(true);
  const [initialCamera] = useState(() => {
    const center = store.getState().flightState?.position;
    return center ? { center, zoom: FLIGHT_ZOOM } : WORLD_CAMERA;
  });
  const isLocated = useRef(initialCamera !== WORLD_CAMERA);
  const leadDeg = useRef<number | null>(null);
  // A ref, because the camera moves with every fix and nothing here renders it.
  const currentCamera = useRef(initialCamera);

  const findFollowCenter = useCallback(
    (zoom: number) => {
      const { flightState, state } = store.getState();
      if (!flightState) return undefined;
      leadDeg.current =
        state.phase === 'airborne' ? updateLeadDeg(leadDeg.current, flightState) : null;
      return computeFollowCenter(flightState.position, zoom, leadDeg.current, frame);
    },
    [store, frame]
  );

  useEffect(() => {
    if (!isFollowing) return;
    let lastCenter: MapCamera['center'] | null = null;
    function followPosition(): void {
      const zoom = isLocated.current ? currentCamera.current.zoom : FLIGHT_ZOOM;
      const center = findFollowCenter(zoom);
      if (!center || (lastCenter && computeDistanceM(lastCenter, center) < MIN_FOLLOW_DISTANCE_M))
        return;
      mapRef.current?.moveCamera(isLocated.current ? { center } : { center, zoom });
      currentCamera.current = { center, zoom };
      isLocated.current = true;
      lastCenter = center;
    }
    followPosition();
    return store.subscribe(followPosition);
  }, [isFollowing, store, findFollowCenter]);

  function zoomBy(levelCount: number): void {
    const zoom = clampZoom(currentCamera.current.zoom + levelCount);
    const center = isFollowing ? findFollowCenter(zoom) : undefined;
    mapRef.current?.moveCamera(center ? { center, zoom } : { zoom });
    currentCamera.current = { ...currentCamera.current, zoom };
  }

  return {
    mapRef,
    initialCamera,
    isFollowing,
    startFollowing: () => setIsFollowing(true),
    stopFollowing: () => setIsFollowing(false),
    zoomBy,
    getCenter: () => currentCamera.current.center,
    reportCamera: (camera: MapCamera) => void (currentCamera.current = camera),
  };
}

export type MapCameraControl = ReturnType<typeof useMapCamera>;
