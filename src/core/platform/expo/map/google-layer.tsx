import { createContext, memo, use } from 'react';
import { Polygon, Polyline } from 'react-native-maps';

import type { MapLayer, MapLine, MapPolygon } from '../../map/map-scene';
import { createBoundaryLine, DASH_PATTERN, OUTLINE_EXTRA_WIDTH } from '../../map/map-style';
import { GoogleMarker } from './google-marker';
import { toLatLng } from './lat-lng';

/** A layer stacks its polygons, outlines and lines. */
export const Z_INDEXES_PER_LAYER = 3;

/** One point in the unit of `lineDashPattern`: pixels on Android, metres on the ground on iOS. */
export const DashUnitContext = createContext(1);

const GoogleLine = memo(function GoogleLine({ line, zIndex }: { line: MapLine; zIndex: number }) {
  const { stroke, outlineColor, pointColors } = line;
  if (line.points.length < 2) return null;
  const coordinates = line.points.map(toLatLng);
  // Only dashed lines read the context, so that zooming redraws no other.
  const dashScale = stroke.dashed ? use(DashUnitContext) * stroke.width : null;

  return (
    <>
      {outlineColor !== undefined && (
        <Polyline
          coordinates={coordinates}
          strokeColor={outlineColor}
          strokeWidth={stroke.width + OUTLINE_EXTRA_WIDTH}
          zIndex={zIndex + 1}
        />
      )}
      <Polyline
        // A mounted line keeps a removed dash pattern, and Android crashes on removed colours.
        key={`${stroke.dashed ?? false} ${pointColors !== undefined}`}
        coordinates={coordinates}
        strokeColor={stroke.color}
        strokeColors={pointColors && [...pointColors]}
        strokeWidth={stroke.width}
        // With round caps, Android draws dots in place of dashes.
        lineCap={stroke.dashed ? 'butt' : 'round'}
        lineDashPattern={dashScale ? DASH_PATTERN.map((length) => length * dashScale) : undefined}
        zIndex={zIndex + 2}
      />
    </>
  );
});

/** A Google polygon has no dashed stroke, so a line draws that boundary. */
const GooglePolygon = memo(function GooglePolygon({
  polygon,
  zIndex,
}: {
  polygon: MapPolygon;
  zIndex: number;
}) {
  const { ring, stroke, fillColor } = polygon;
  if (ring.length < 3) return null;
  return (
    <>
      <Polygon
        coordinates={ring.map(toLatLng)}
        fillColor={fillColor}
        strokeColor={stroke.dashed ? 'transparent' : stroke.color}
        strokeWidth={stroke.width}
        zIndex={zIndex}
      />
      {stroke.dashed && <GoogleLine line={createBoundaryLine(polygon)} zIndex={zIndex} />}
    </>
  );
});

export const GoogleLayer = memo(function GoogleLayer({
  layer,
  zIndex,
}: {
  layer: MapLayer;
  zIndex: number;
}) {
  return (
    <>
      {layer.polygons?.map((polygon) => (
        <GooglePolygon key={polygon.id} polygon={polygon} zIndex={zIndex} />
      ))}
      {layer.lines?.map((line) => (
        <GoogleLine key={line.id} line={line} zIndex={zIndex} />
      ))}
      {layer.markers?.map((marker) => (
        <GoogleMarker key={marker.id} marker={marker} zIndex={zIndex} />
      ))}
    </>
  );
});
