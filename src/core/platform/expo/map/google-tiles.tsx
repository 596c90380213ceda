import { memo } from 'react';
import { Platform } from 'react-native';
import { Polygon, UrlTile } from 'react-native-maps';

import { TILE_SIZE } from '../../map/map-geometry';
import type { MapTileSource } from '../../map/map-scene';
import { DIMMING_COLOR } from '../../map/map-style';

/** Tiles have z-indexes below this, and layers above it. */
export const DIMMING_Z_INDEX = 100;

/** A polygon's edge takes the short way around the globe, so quarters cover the world. */
const WORLD_QUARTERS = [-180, -90, 0, 90].map((west) => [
  { latitude: -85, longitude: west },
  { latitude: 85, longitude: west },
  { latitude: 85, longitude: west + 90 },
  { latitude: -85, longitude: west + 90 },
]);

interface GoogleTilesProps {
  readonly tileSources: readonly MapTileSource[];
  readonly isDimmed: boolean;
}

export const GoogleTiles = memo(function GoogleTiles({ tileSources, isDimmed }: GoogleTilesProps) {
  return (
    <>
      {tileSources.map(({ id, urlTemplate, minZoom, maxZoom }, index) => (
        <UrlTile
          // A mounted overlay does not reload its tiles when the template changes.
          key={`${id} ${urlTemplate}`}
          urlTemplate={urlTemplate}
          tileSize={TILE_SIZE}
          minimumZ={minZoom}
          maximumZ={Platform.OS === 'ios' ? maxZoom : undefined}
          // On Android this also selects the loader that upscales tiles and opens `file://` URLs.
          maximumNativeZ={maxZoom}
          zIndex={index}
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
