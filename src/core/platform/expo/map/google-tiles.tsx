import { memo, useDeferredValue } from 'react';
import { Polygon, UrlTile } from 'react-native-maps';

import { MAX_ZOOM, TILE_SIZE } from '../../map/map-geometry';
import type { MapTileSource } from '../../map/map-scene';
import { DIMMING_COLOR } from '../../map/map-style';

/** Android draws every polygon at z-index 0, so tiles lie below that, and layers above it. */
export const DIMMING_Z_INDEX = 0;
const FIRST_TILE_Z_INDEX = -1000;

/** A polygon's edge takes the short way around the globe, so quarters cover the world. */
const WORLD_QUARTERS = [-180, -90, 0, 90].map((west) => [
  { latitude: -85, longitude: west },
  { latitude: 85, longitude: west },
  { latitude: 85, longitude: west + 90 },
  { latitude: -85, longitude: west + 90 },
]);

function TileOverlay({ source, zIndex }: { source: MapTileSource; zIndex: number }) {
  // iOS creates the overlay when it receives the template, and loses a z-index that arrived
  // earlier. The final value therefore follows in a second render.
  const deferredZIndex = useDeferredValue(zIndex, FIRST_TILE_Z_INDEX - 1);
  return (
    <UrlTile
      urlTemplate={source.urlTemplate}
      tileSize={TILE_SIZE}
      minimumZ={source.minZoom}
      maximumZ={source.maxZoom}
      // Selects the Android loader that opens `file://` URLs. No level is upscaled: that loader
      // assumes images of `tileSize` pixels, and shows the wrong part of a larger one.
      maximumNativeZ={MAX_ZOOM + 1}
      zIndex={deferredZIndex}
    />
  );
}

interface GoogleTilesProps {
  readonly tileSources: readonly MapTileSource[];
  readonly isDimmed: boolean;
}

export const GoogleTiles = memo(function GoogleTiles({ tileSources, isDimmed }: GoogleTilesProps) {
  return (
    <>
      {tileSources.map((source, index) => (
        <TileOverlay
          // A mounted overlay does not reload its tiles when the template changes.
          key={`${source.id} ${source.urlTemplate}`}
          source={source}
          zIndex={FIRST_TILE_Z_INDEX + index}
        />
      ))}
      {isDimmed &&
        WORLD_QUARTERS.map((coordinates, index) => (
          <Polygon
            key={index}
            coordinates={coordinates}
            fillColor={DIMMING_COLOR}
            strokeColor="transparent"
            zIndex={DIMMING_Z_INDEX}
          />
        ))}
    </>
  );
});
