import type { NetworkService } from '@/core/platform/network';

const API_URL_KEY = 'crownline-api-url';
/** A browser fails a request with an unknown scheme as it does one without a network. */
const UNREACHABLE_URL = 'offline:';

/** The page's `?api=` value, which the tab remembers, or else `EXPO_PUBLIC_API_URL`. */
export function resolveApiBaseUrl(): string {
  const queryValue = new URLSearchParams(window.location.search).get('api');
  if (queryValue) sessionStorage.setItem(API_URL_KEY, queryValue);

  const url = sessionStorage.getItem(API_URL_KEY) ?? process.env.EXPO_PUBLIC_API_URL;
  if (!url) throw new Error('set EXPO_PUBLIC_API_URL, or add ?api=URL to the page address');
  return url.replace(/\/+$/, '');
}

/** Makes the API client's requests, which use `XMLHttpRequest`, fail while `network` is offline. */
export function blockRequestsWhileOffline(network: NetworkService): void {
  window.XMLHttpRequest = class extends XMLHttpRequest {
    override open(method: string, url: string | URL): void {
      super.open(method, network.isOnline() ? url : UNREACHABLE_URL);
    }
  };
}
