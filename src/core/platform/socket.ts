/** A text frame or a binary frame. */
export type SocketFrame = string | Uint8Array<ArrayBuffer>;

export interface SocketListeners {
  readonly onOpen: () => void;
  readonly onFrame: (frame: SocketFrame) => void;
  /** The handshake failed, the connection broke, or the peer closed it. */
  readonly onClose: () => void;
}

export interface Socket {
  /** Discards `frame` unless the socket is open. */
  send(frame: SocketFrame): void;
  /** No listener is called afterwards. */
  close(): void;
}

export interface SocketService {
  /** Opens a WebSocket with `token` as the handshake's Bearer token. Calls no listener before it returns. */
  open(url: string, token: string, listeners: SocketListeners): Socket;
}

export function adaptWebSocket(webSocket: WebSocket, listeners: SocketListeners): Socket {
  webSocket.binaryType = 'arraybuffer';
  webSocket.onopen = () => listeners.onOpen();
  webSocket.onclose = () => listeners.onClose();
  webSocket.onmessage = ({ data }: MessageEvent<string | ArrayBuffer>) =>
    listeners.onFrame(typeof data === 'string' ? data : new Uint8Array(data));

  return {
    send(frame) {
      if (webSocket.readyState === webSocket.OPEN) webSocket.send(frame);
    },
    close() {
      webSocket.onopen = null;
      webSocket.onclose = null;
      webSocket.onmessage = null;
      webSocket.close();
    },
  };
}
