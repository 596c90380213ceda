import type { PlatformServices } from '@/core/platform/platform-services';
import type { SocketFrame } from '@/core/platform/socket';

import type { OpenTeamChannel, TeamEvent } from '../domain/team-channel';
import { decodeAudioFrame } from '../domain/voice/audio-frame';
import { encodeTeamCommand } from './team-commands';
import { parseTeamEvent } from './team-events';

function decodeFrame(socketFrame: SocketFrame, nowMs: number): TeamEvent | null {
  if (typeof socketFrame === 'string') return parseTeamEvent(socketFrame, nowMs);
  const frame = decodeAudioFrame(socketFrame);
  return frame && { type: 'ptt_chunk', frame };
}

export function createTeamChannelOpener(
  platform: Pick<PlatformServices, 'apiBaseUrl' | 'clock' | 'socket'>,
  getToken: () => string | null
): OpenTeamChannel {
  const { apiBaseUrl, clock } = platform;
  const url = `${apiBaseUrl.replace(/^http/, 'ws')}/team`;

  return ({ onOpen, onEvent, onClose }) => {
    const token = getToken();
    if (token === null) return null;
    const socket = platform.socket.open(url, token, {
      onOpen,
      onClose,
      onFrame(frame) {
        const event = decodeFrame(frame, clock.nowMs());
        if (event) onEvent(event);
      },
    });
    return {
      send: (command) => socket.send(encodeTeamCommand(command, clock.nowMs())),
      close: () => socket.close(),
    };
  };
}
