import { err, ok } from 'neverthrow';

import type { TileCoordinate } from '@/core/geo/web-mercator';
import type { FileService } from '@/core/platform/files';

import type { RegionTileStorage } from '../domain/region-tile-storage';

/** Map views detect the image format from the content, so one extension serves them all. */
const TILE_PATH_TEMPLATE = '{z}/{x}/{y}.png';

function fillTemplate(template: string, { z, x, y }: TileCoordinate): string {
  return template.replace('{z}', String(z)).replace('{x}', String(x)).replace('{y}', String(y));
}

export function createFileRegionTileStorage(
  files: FileService,
  directory: string
): RegionTileStorage {
  const getDirectory = (regionId: string) => `${directory}/${regionId}`;
  return {
    download: (regionId, tile, urlTemplate, signal) =>
      files
        .download(
          fillTemplate(urlTemplate, tile),
          `${getDirectory(regionId)}/${tile.layerId}/${fillTemplate(TILE_PATH_TEMPLATE, tile)}`,
          signal
        )
        // A chart has no tiles outside the countries that it covers.
        .orElse((error) => (error.kind === 'notFound' ? ok(0) : err(error))),
    getUrlTemplate: (regionId, layerId) =>
      `${files.getUri(`${getDirectory(regionId)}/${layerId}`)}/${TILE_PATH_TEMPLATE}`,
    getSizeBytes: (regionId) => files.getSizeBytes(getDirectory(regionId)),
    getFreeSpaceBytes: () => files.getFreeSpaceBytes(),
    delete: (regionId) => files.delete(getDirectory(regionId)),
  };
}
