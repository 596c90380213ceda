import { type Map as MapLibreMap, Marker } from 'maplibre-gl';
import { memo, useLayoutEffect, useState } from 'react';
import { createPortal } from 'react-dom';

import type { MapMarker } from '@/core/platform/map/map-scene';
import { computeMarkerLayout } from '@/core/platform/map/marker-layout';
import { MarkerView } from '@/core/platform/map/marker-view';

import { toLngLat } from './scene-features';

interface MapLibreMarkerProps {
  readonly map: MapLibreMap;
  readonly marker: MapMarker;
  readonly zIndex: number;
}

export const MapLibreMarker = memo(function MapLibreMarker({
  map,
  marker,
  zIndex,
}: MapLibreMarkerProps) {
  const [overlay] = useState(
    () => new Marker({ element: document.createElement('div'), anchor: 'top' })
  );

  useLayoutEffect(() => {
    overlay.setLngLat(toLngLat(marker.position));
    overlay.setOffset([0, -computeMarkerLayout(marker).anchorTop]);
    overlay.getElement().style.setProperty('z-index', `${zIndex}`);
    overlay.getElement().style.setProperty('pointer-events', marker.onPress ? 'auto' : 'none');
  }, [overlay, marker, zIndex]);

  useLayoutEffect(() => {
    overlay.addTo(map);
    // MapLibre announces every marker as a button; the content below has its own role and label.
    ['role', 'aria-label'].forEach((name) => overlay.getElement().removeAttribute(name));
    return () => void overlay.remove();
  }, [overlay, map]);

  return createPortal(
    <div
      role={marker.onPress ? 'button' : 'img'}
      aria-label={marker.accessibilityLabel ?? marker.label}
      data-testid={`map-marker-${marker.id}`}
      style={{ opacity: marker.opacity, cursor: 'pointer' }}
      onClick={marker.onPress}
    >
      <MarkerView marker={marker} />
    </div>,
    overlay.getElement()
  );
});
