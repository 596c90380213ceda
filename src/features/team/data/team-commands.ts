import type { ApiSchemas } from '@/core/http/api-types';
import type { SocketFrame } from '@/core/platform/socket';

import type { MemberPosition } from '../domain/team';
import type { TeamCommand } from '../domain/team-channel';
import { encodeAudioFrame } from '../domain/voice/audio-frame';

const computeAgeMs = (timeMs: number, nowMs: number) => Math.max(0, Math.round(nowMs - timeMs));

function mapPosition(position: MemberPosition, nowMs: number): ApiSchemas['TeamPosition'] {
  const { landingPoint: point, landingArea: area } = position;
  return {
    lat: position.lat,
    lon: position.lon,
    fixTime: Math.round(position.fixAtMs),
    ageMs: computeAgeMs(position.fixAtMs, nowMs),
    altM: position.altitudeMslM ?? undefined,
    aglM: position.altitudeAglM ?? undefined,
    courseDeg: position.courseDeg ?? undefined,
    speedMps: position.speedMps ?? undefined,
    climbMps: position.verticalSpeedMps ?? undefined,
    flightState: position.phase ?? undefined,
    landingPoint: point
      ? { lat: point.lat, lon: point.lon, timeToLandingS: point.timeToLandingS }
      : undefined,
    landingArea: area ? { lat: area.lat, lon: area.lon, radiusM: area.radiusM } : undefined,
  };
}

function encodeMessage(message: ApiSchemas['TeamClientMessage']): string {
  return JSON.stringify(message);
}

/** Rounds to 1e-6° and to 0.01 of other units. Further digits only cost mobile data. */
function encodePosition(position: ApiSchemas['TeamPosition']): string {
  const message: ApiSchemas['TeamClientMessage'] = { type: 'pos', ...position };
  return JSON.stringify(message, (key, value: unknown) =>
    typeof value === 'number'
      ? Number(value.toFixed(key === 'lat' || key === 'lon' ? 6 : 2))
      : value
  );
}

/** Turns times into ages at `nowMs`. */
export function encodeTeamCommand(command: TeamCommand, nowMs: number): SocketFrame {
  switch (command.type) {
    case 'ptt_chunk':
      return encodeAudioFrame(command.frame);
    case 'pos':
      return encodePosition(mapPosition(command.position, nowMs));
    case 'notice': {
      const { id, kind, location, sentAtMs } = command.notice;
      const ageMs = computeAgeMs(sentAtMs, nowMs);
      return encodeMessage({ type: 'notice', id, kind, location: location ?? undefined, ageMs });
    }
    default:
      return encodeMessage(command);
  }
}
