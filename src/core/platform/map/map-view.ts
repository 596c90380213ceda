import type { ComponentType, Ref } from 'react';

import type { BoundingBox, LatLon } from '@/core/geo/coordinates';

import type { MapScene } from './map-scene';

/** `zoom` is the Web Mercator zoom of 256-point tiles. North is always up. */
export interface MapCamera {
  readonly center: LatLon;
  readonly zoom: number;
}

export interface MapViewport extends MapCamera {
  readonly bounds: BoundingBox;
}

/** The edges of the map that panels cover, in points. The camera centres on the rest. */
export interface MapInsets {
  readonly top: number;
  readonly right: number;
  readonly bottom: number;
  readonly left: number;
}

/** A command given before the map is ready runs once it is. */
export interface MapHandle {
  moveCamera(camera: Partial<MapCamera>): void;
  /** `innerInsets` are further edges to keep free, inside the map's own insets. */
  fitPoints(points: readonly LatLon[], innerInsets?: MapInsets): void;
}

export interface MapViewProps {
  readonly ref?: Ref<MapHandle>;
  readonly scene: MapScene;
  readonly initialCamera: MapCamera;
  readonly insets?: MapInsets;
  readonly accessibilityLabel: string;
  readonly onPress?: (position: LatLon) => void;
  readonly onLongPress?: (position: LatLon) => void;
  /** The user dragged the map; camera commands do not trigger it. */
  readonly onPan?: () => void;
  /** Called when the map is ready and after each camera movement ends. */
  readonly onViewportChange?: (viewport: MapViewport) => void;
}

/** Fills its parent. */
export type MapViewComponent = ComponentType<MapViewProps>;
