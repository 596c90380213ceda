import { addProtocol, AJAXError } from 'maplibre-gl';
import { errAsync } from 'neverthrow';

import { createAppError } from '@/core/errors/app-error';
import { fetchBytes } from '@/core/platform/fetch-bytes';
import type { PlatformServices } from '@/core/platform/platform-services';

import { FAKE_DOCUMENT_URI } from '../../fakes/fake-files';

const PROTOCOL = 'tile';

/** Put before a tile template, it routes the tiles through the fake device. */
export const TILE_URL_PREFIX = `${PROTOCOL}://`;

export function registerTileProtocol({ files, network }: PlatformServices): void {
  function readTile(url: string, signal: AbortSignal) {
    if (url.startsWith(FAKE_DOCUMENT_URI)) {
      return files.readBytes(decodeURI(url.slice(FAKE_DOCUMENT_URI.length)));
    }
    if (network.isOnline()) return fetchBytes(url, signal);
    return errAsync(createAppError('offline', 'the fake network is offline'));
  }

  addProtocol(PROTOCOL, async ({ url }, { signal }) => {
    const result = await readTile(url.slice(TILE_URL_PREFIX.length), signal);
    // MapLibre leaves a tile with status 404 blank without logging an error, as a phone does.
    if (result.isErr()) throw new AJAXError(404, result.error.message, url, new Blob());
    return { data: result.value.buffer };
  });
}
