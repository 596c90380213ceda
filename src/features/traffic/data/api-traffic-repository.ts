import { createVelocity } from '@/core/geo/local-projection';
import type { ApiClient } from '@/core/http/api-client';
import type { ApiSchemas } from '@/core/http/api-types';
import { formatBoxParameter } from '@/core/http/box-parameter';
import type { Clock } from '@/core/platform/clock';

import type { TrafficRepository, TrafficTarget } from '../domain/traffic-target';

/** A later answer is of little use, and blocks the next poll. */
const TIMEOUT_MS = 8_000;

/** `ellipsoidHeightM` has a different datum, so a target with only that has an unknown altitude. */
function mapTarget(target: ApiSchemas['TrafficTarget'], clockOffsetMs: number): TrafficTarget {
  const { icao24, category, lat, lon, isOnGround, trackDeg = null, speedMps = 0 } = target;
  return {
    icao24,
    callsign: target.callsign || null,
    category,
    position: { lat, lon },
    isOnGround,
    pressureAltitudeM: target.pressureAltitudeM ?? null,
    trackDeg,
    velocity: createVelocity(trackDeg ?? 0, trackDeg === null ? 0 : speedMps),
    verticalSpeedMps: target.verticalSpeedMps ?? 0,
    seenAtMs: target.seenAt + clockOffsetMs,
  };
}

export function createApiTrafficRepository(api: ApiClient, clock: Clock): TrafficRepository {
  return {
    fetch: (box) =>
      api
        .request('get', '/traffic', {
          query: { bbox: formatBoxParameter(box) },
          timeoutMs: TIMEOUT_MS,
        })
        .map(({ targets, dataAt, serverTime, pollIntervalMs, attribution }) => {
          const clockOffsetMs = clock.nowMs() - serverTime;
          return {
            targets: targets.map((target) => mapTarget(target, clockOffsetMs)),
            dataAtMs: dataAt + clockOffsetMs,
            minPollIntervalMs: pollIntervalMs,
            attribution,
          };
        }),
  };
}
