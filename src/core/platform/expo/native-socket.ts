import { adaptWebSocket, type SocketService } from '../socket';

/** React Native's constructor takes a third argument, which the DOM's declaration lacks. */
type NativeWebSocket = new (
  url: string,
  protocols: undefined,
  options: { headers: Record<string, string> }
) => WebSocket;

export function createNativeSocketService(): SocketService {
  return {
    open(url, token, listeners) {
      const headers = { Authorization: `Bearer ${token}` };
      const webSocket = new (WebSocket as NativeWebSocket)(url, undefined, { headers });
      return adaptWebSocket(webSocket, listeners);
    },
  };
}
