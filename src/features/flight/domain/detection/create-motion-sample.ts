import type { LocationFix } from '@/core/platform/location';

import type { FlightState } from '../estimation/flight-state';
import type { TrackPoint } from '../track-point';
import type { MotionSample } from './motion-history';

/** The track keeps the reference altitude, since a guessed QNH can be wrong by 300 m. */
function createTrackPoint(flightState: FlightState): TrackPoint {
  return {
    timeMs: flightState.fixAtMs,
    lat: flightState.position.lat,
    lon: flightState.position.lon,
    altitudeMslM: flightState.referenceAltitudeMslM ?? flightState.altitudeMslM,
    altitudeAglM: flightState.altitudeAglM,
    speedMps: flightState.groundSpeedMps,
    verticalSpeedMps: flightState.verticalSpeedMps,
  };
}

/** `flightState` is the estimate after `fix`. */
export function createMotionSample(fix: LocationFix, flightState: FlightState): MotionSample {
  const { altitudeAglM, groundElevationM, gpsAltitudeMslM, pressureAltitudeM } = flightState;
  const gpsAglM =
    gpsAltitudeMslM === null || groundElevationM === null
      ? Infinity
      : gpsAltitudeMslM - groundElevationM;
  return {
    timeMs: fix.timeMs,
    lat: fix.lat,
    lon: fix.lon,
    gpsAltitudeM: fix.altitudeMslM,
    pressureAltitudeM,
    dopplerSpeedMps: fix.speedMps,
    groundElevationM,
    lowestAglM: altitudeAglM === null ? null : Math.min(altitudeAglM, gpsAglM),
    point: flightState.fixAtMs === fix.timeMs ? createTrackPoint(flightState) : null,
  };
}
