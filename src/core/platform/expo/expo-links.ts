import { openBrowserAsync } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';

import type { LatLon } from '@/core/geo/coordinates';

import type { LinkService } from '../links';
import { callNative } from './native-call';

function createMapsUrl({ lat, lon }: LatLon, label: string): string {
  const coordinates = `${lat.toFixed(6)},${lon.toFixed(6)}`;
  // A `geo:` query ends its label at a parenthesis, which `encodeURIComponent` leaves as it is.
  const encodedLabel = encodeURIComponent(label).replace(/\(/g, '%28').replace(/\)/g, '%29');
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?ll=${coordinates}&q=${encodedLabel}`
    : `geo:${coordinates}?q=${coordinates}(${encodedLabel})`;
}

export function createExpoLinks(): LinkService {
  return {
    openBrowser: (url) =>
      callNative('unavailable', 'opening the browser', async () => {
        await openBrowserAsync(url);
      }),
    openSystemSettings: () =>
      callNative('unavailable', 'opening the system settings', () => Linking.openSettings()),
    openMaps: (position, label) =>
      callNative('unavailable', 'opening the maps app', async () => {
        await Linking.openURL(createMapsUrl(position, label));
      }),
  };
}
