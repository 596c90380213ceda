import type { ComponentType } from 'react';

import type { LatLon } from '@/core/geo/coordinates';

export interface MapTileSource {
  readonly id: string;
  /** An `https://` or `file://` template with `{z}`, `{x}` and `{y}`. */
  readonly urlTemplate: string;
  readonly minZoom: number;
  readonly maxZoom: number;
}

export interface MapStroke {
  readonly color: string;
  readonly width: number;
  readonly dashed?: boolean;
}

export interface MapLine {
  readonly id: string;
  readonly points: readonly LatLon[];
  readonly stroke: MapStroke;
  /** One colour per point; replaces `stroke.color`. */
  readonly pointColors?: readonly string[];
  readonly outlineColor?: string;
}

export interface MapPolygon {
  readonly id: string;
  readonly ring: readonly LatLon[];
  readonly stroke: MapStroke;
  readonly fillColor: string;
}

export type MapIcon = ComponentType<{ color?: string; size?: number; strokeWidth?: number }>;

export type MapSymbol =
  /** A small filled circle with a white rim. */
  | { readonly kind: 'dot'; readonly color: string; readonly size: number }
  /** A white icon on a filled disc with a white rim. */
  | { readonly kind: 'disc'; readonly color: string; readonly size: number; readonly icon: MapIcon }
  /** A free-standing icon. */
  | { readonly kind: 'icon'; readonly color: string; readonly size: number; readonly icon: MapIcon }
  /** The label alone, centred on the position. */
  | { readonly kind: 'label' };

export interface MapMarker {
  readonly id: string;
  readonly position: LatLon;
  readonly symbol: MapSymbol;
  /** Turns the symbol clockwise from true north; the label stays upright. */
  readonly rotationDeg?: number;
  /** Shown under the symbol; may hold a line break. */
  readonly label?: string;
  readonly isLabelAbove?: boolean;
  /** Decides whose label stays where several overlap. A `low` marker gives up its symbol too. */
  readonly priority?: 'low' | 'normal' | 'high';
  readonly accessibilityLabel?: string;
  readonly opacity?: number;
  readonly onPress?: () => void;
}

/** A group of shapes. The map redraws a layer, or a shape in it, only when its identity changes. */
export interface MapLayer {
  readonly id: string;
  readonly polygons?: readonly MapPolygon[];
  readonly lines?: readonly MapLine[];
  readonly markers?: readonly MapMarker[];
}

/** Everything that the map draws, bottom first. */
export interface MapScene {
  readonly tileSources: readonly MapTileSource[];
  readonly layers: readonly MapLayer[];
  /** Darkens the tiles, not the shapes, for the dark theme. */
  readonly dimmed?: boolean;
}
