import type { PlatformServices } from '@/core/platform/platform-services';

import { createFakePlatform } from '../fakes/fake-platform';
import type { SimulatorControls } from '../simulator/simulator-controls';
import { blockRequestsWhileOffline, resolveApiBaseUrl } from './api-connection';
import { createBrowserDocumentPicker, createInteractiveServices } from './browser-effects';
import { createBrowserSocketService } from './browser-socket';
import { createBrowserMicrophone, createBrowserVoicePlayback } from './browser-voice';
import { createMapLibreView } from './map/maplibre-view';
import { registerTileProtocol } from './map/tile-protocol';
import { createPreviewControls } from './preview-controls';
import { loadBrowserStorage, saveDatabasesOnWrite } from './storage/browser-storage';

/** The fake device, with storage that persists, a real map and the simulator's sensors. */
export async function createPreviewPlatform(): Promise<{
  platform: PlatformServices;
  controls: SimulatorControls;
}> {
  const apiBaseUrl = resolveApiBaseUrl();
  const storage = await loadBrowserStorage();
  const fake = await createFakePlatform({ apiBaseUrl, storage });
  const { controls, clock } = createPreviewControls(fake, storage);

  saveDatabasesOnWrite(fake.database);
  blockRequestsWhileOffline(fake.network);
  registerTileProtocol(fake);

  const platform: PlatformServices = {
    ...fake,
    ...(navigator.webdriver ? {} : createInteractiveServices(fake)),
    clock,
    locale: {
      languageTag: navigator.language,
      regionCode: new Intl.Locale(navigator.language).region ?? null,
    },
    documentPicker: createBrowserDocumentPicker(fake),
    socket: createBrowserSocketService(fake.network),
    microphone: createBrowserMicrophone(fake.microphone),
    voicePlayback: createBrowserVoicePlayback(fake.voicePlayback),
    MapView: createMapLibreView(fake.network),
  };
  return { platform, controls };
}
