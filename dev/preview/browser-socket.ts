import type { NetworkService } from '@/core/platform/network';
import { adaptWebSocket, type SocketService } from '@/core/platform/socket';

/** A browser cannot set headers, so the dev proxy moves the token from the URL into one. */
export function createBrowserSocketService(network: NetworkService): SocketService {
  return {
    open(url, token, listeners) {
      if (!network.isOnline()) {
        const timer = setTimeout(listeners.onClose);
        return { send: () => undefined, close: () => clearTimeout(timer) };
      }
      const webSocket = new WebSocket(`${url}?token=${encodeURIComponent(token)}`);
      const unsubscribe = network.subscribe((isOnline) => isOnline || webSocket.close());
      webSocket.addEventListener('close', unsubscribe);
      return adaptWebSocket(webSocket, listeners);
    },
  };
}
