import { useState } from 'react';

import type { MapCamera } from '@/core/platform/map/map-view';
import { useRecordingFeature } from '@/features/recording/presentation/recording-context';

const FIELD_ZOOM = 14;
const WORLD_CAMERA: MapCamera = { center: { lat: 47, lon: 8 }, zoom: 4 };

/** Returns a camera over the own position, as it was when the screen opened. */
export function useStartCamera(): MapCamera {
  const { store } = useRecordingFeature();
  const [center] = useState(() => store.getState().flightState?.position);
  return center ? { center, zoom: FIELD_ZOOM } : WORLD_CAMERA;
}
