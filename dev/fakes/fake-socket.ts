import type { SocketFrame, SocketService } from '@/core/platform/socket';

/** The server's end of one socket. */
export interface FakeSocketPeer {
  readonly url: string;
  readonly token: string;
  readonly receivedFrames: SocketFrame[];
  isClosed(): boolean;
  accept(): void;
  send(frame: SocketFrame): void;
  close(): void;
}

export interface FakeSocketService extends SocketService {
  /** One entry per connection attempt, oldest first. */
  readonly peers: FakeSocketPeer[];
}

export function createFakeSocketService(): FakeSocketService {
  const peers: FakeSocketPeer[] = [];
  return {
    peers,
    open(url, token, listeners) {
      const receivedFrames: SocketFrame[] = [];
      let state: 'connecting' | 'open' | 'closed' = 'connecting';
      peers.push({
        url,
        token,
        receivedFrames,
        isClosed: () => state === 'closed',
        accept() {
          if (state !== 'connecting') return;
          state = 'open';
          listeners.onOpen();
        },
        send(frame) {
          if (state === 'open') listeners.onFrame(frame);
        },
        close() {
          if (state === 'closed') return;
          state = 'closed';
          listeners.onClose();
        },
      });
      return {
        send(frame) {
          if (state === 'open') receivedFrames.push(frame);
        },
        close() {
          state = 'closed';
        },
      };
    },
  };
}
