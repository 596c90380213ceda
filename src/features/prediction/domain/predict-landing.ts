import type { LatLon } from '@/core/geo/coordinates';
import { computeDistanceM } from '@/core/geo/great-circle';
import {
  findGroundElevationM,
  type TerrainLookup,
} from '@/features/flight/domain/estimation/flight-state';

import type { DriftModel } from './drift-model';
import { advanceTrajectory, interpolatePoints, type TrajectoryPoint } from './trajectory';

/** In a slower descent, level flight or a climb, no landing is predicted. */
const MIN_DESCENT_RATE_MPS = 0.1;
const AREA_FADE_MS = 5_000;

/** The descent to the ground below is split into this many layers, which bounds the cost. */
const LAYER_COUNT = 10;
/** Terrain that falls away is followed for this many layers, and then taken as flat. */
const MAX_LAYER_COUNT = 24;
const MIN_LAYER_HEIGHT_M = 10;

/** Pilots descend at least this fast to land, then level off and approach in the surface wind. */
const MIN_APPROACH_DESCENT_RATE_MPS = 1;
const LEVEL_APPROACH_S = 75;
const APPROACH_HEIGHT_M = 10;
/** The radius that held about nine in ten touchdowns of recorded flights. */
const MIN_AREA_RADIUS_M = 130;
const RADIUS_PER_DISTANCE = 0.45;

export interface LandingPoint extends LatLon {
  readonly timeToLandingS: number;
  readonly elevationM: number;
}

export interface LandingArea extends LatLon {
  readonly radiusM: number;
  /** 1 while the landing point is shown, then falling to 0 over 5 s. */
  readonly opacity: number;
  readonly predictedAtMs: number;
}

export interface LandingPrediction {
  /** Where the present descent meets the terrain. */
  readonly point: LandingPoint | null;
  /** Where touchdown is likely, given that pilots level off first. */
  readonly area: LandingArea | null;
}

export const NO_LANDING_PREDICTION: LandingPrediction = { point: null, area: null };

/** Descends layer by layer until the path meets the terrain. Unknown terrain ahead is flat. */
function descendToTerrain(
  drift: DriftModel,
  descentRateMps: number,
  { groundElevationM, lookup }: { groundElevationM: number; lookup: TerrainLookup }
): TrajectoryPoint {
  let point: TrajectoryPoint = { ...drift.position, altitudeMslM: drift.altitudeMslM, elapsedS: 0 };
  let heightM = drift.altitudeMslM - groundElevationM;
  const layerHeightM = Math.max(MIN_LAYER_HEIGHT_M, heightM / LAYER_COUNT);
  const descendBy = (descentM: number) =>
    advanceTrajectory(
      point,
      {
        elapsedS: point.elapsedS + descentM / descentRateMps,
        altitudeMslM: point.altitudeMslM - descentM,
      },
      drift.getVelocity
    );

  if (heightM <= 0) return point;
  for (let layerIndex = 0; layerIndex < MAX_LAYER_COUNT; layerIndex += 1) {
    const next = descendBy(layerHeightM);
    const nextGroundM = findGroundElevationM(lookup, next) ?? point.altitudeMslM - heightM;
    const nextHeightM = next.altitudeMslM - nextGroundM;
    if (nextHeightM <= 0) return interpolatePoints(point, next, heightM / (heightM - nextHeightM));
    point = next;
    heightM = nextHeightM;
  }
  return descendBy(heightM);
}

function predictArea(drift: DriftModel, surface: TrajectoryPoint, timeMs: number): LandingArea {
  const approachAltitudeM = surface.altitudeMslM + APPROACH_HEIGHT_M;
  const { lat, lon } = advanceTrajectory(
    { ...surface, altitudeMslM: approachAltitudeM },
    { elapsedS: surface.elapsedS + LEVEL_APPROACH_S, altitudeMslM: approachAltitudeM },
    drift.getVelocity
  );
  const distanceM = computeDistanceM(drift.position, { lat, lon });
  const radiusM = MIN_AREA_RADIUS_M + RADIUS_PER_DISTANCE * distanceM;
  return { lat, lon, radiusM, opacity: 1, predictedAtMs: timeMs };
}

function fadeOut({ area }: LandingPrediction, timeMs: number): LandingPrediction {
  if (!area) return NO_LANDING_PREDICTION;
  const opacity = 1 - Math.abs(timeMs - area.predictedAtMs) / AREA_FADE_MS;
  return opacity > 0 ? { point: null, area: { ...area, opacity } } : NO_LANDING_PREDICTION;
}

/** `drift` is null when the balloon is not airborne. Without terrain nothing is predicted. */
export function predictLanding(
  previous: LandingPrediction,
  drift: DriftModel | null,
  { timeMs, lookup }: { readonly timeMs: number; readonly lookup: TerrainLookup }
): LandingPrediction {
  if (!drift || -drift.verticalSpeedMps < MIN_DESCENT_RATE_MPS) return fadeOut(previous, timeMs);
  const groundElevationM = findGroundElevationM(lookup, drift.position);
  if (groundElevationM === null) return fadeOut(previous, timeMs);

  const terrain = { groundElevationM, lookup };
  const descentRateMps = -drift.verticalSpeedMps;
  const end = descendToTerrain(drift, descentRateMps, terrain);
  const surface =
    descentRateMps >= MIN_APPROACH_DESCENT_RATE_MPS
      ? end
      : descendToTerrain(drift, MIN_APPROACH_DESCENT_RATE_MPS, terrain);
  return {
    point: {
      lat: end.lat,
      lon: end.lon,
      timeToLandingS: end.elapsedS,
      elevationM: end.altitudeMslM,
    },
    area: predictArea(drift, surface, timeMs),
  };
}
