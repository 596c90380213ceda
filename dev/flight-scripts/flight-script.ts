import { computePressureHpa } from '@/core/atmosphere/standard-atmosphere';
import type { LatLon } from '@/core/geo/coordinates';
import { createVelocity, offsetPosition } from '@/core/geo/local-projection';
import type { LocationFix } from '@/core/platform/location';
import {
  collectFlights,
  UNKNOWN_INPUTS,
} from '@/features/recording/domain/computer/detect-flights';
import { createFlightComputerState } from '@/features/recording/domain/computer/flight-computer-state';
import type {
  FlightComputerInputs,
  FlightEvent,
  FlightSample,
} from '@/features/recording/domain/computer/flight-computer-types';
import { processSample } from '@/features/recording/domain/computer/process-sample';
import type { Qnh } from '@/features/weather/domain/qnh/qnh';

export const SCRIPT_START_MS = Date.UTC(2026, 5, 1, 5);
export const SCRIPT_ORIGIN: LatLon = { lat: 47.8, lon: 11.2 };
export const SCRIPT_GROUND_M = 600;

export interface Leg {
  readonly durationS: number;
  readonly speedMps?: number;
  readonly trackDeg?: number;
  readonly climbMps?: number;
  /** Whether the terrain rises with the phone. */
  readonly isOnGround?: boolean;
}

export interface FlightScriptOptions {
  readonly hasBarometer?: boolean;
  readonly hasTerrain?: boolean;
  readonly hasDoppler?: boolean;
  readonly startMs?: number;
}

export function createReportedQnh(hpa: number): Qnh {
  return { source: 'report', hpa, updatedAtMs: SCRIPT_START_MS, stationId: 'EDMO', distanceM: 0 };
}

/** Moves a phone along legs of constant velocity and feeds the flight computer once a second. */
export class FlightScript {
  state = createFlightComputerState();
  readonly events: FlightEvent[] = [];
  inputs: FlightComputerInputs;
  hasBarometer: boolean;
  timeMs: number;
  position = SCRIPT_ORIGIN;
  altitudeMslM = SCRIPT_GROUND_M;
  /** The true terrain below the phone, and everywhere else. */
  groundElevationM = SCRIPT_GROUND_M;
  private readonly hasDoppler: boolean;

  constructor(options: FlightScriptOptions = {}) {
    const { hasBarometer = true, hasTerrain = true, hasDoppler = true } = options;
    this.hasBarometer = hasBarometer;
    this.hasDoppler = hasDoppler;
    this.timeMs = options.startMs ?? SCRIPT_START_MS;
    this.inputs = {
      ...UNKNOWN_INPUTS,
      qnh: createReportedQnh(1013.25),
      getTerrainElevationM: () => (hasTerrain ? this.groundElevationM : null),
    };
  }

  get flights() {
    return collectFlights(this.events);
  }

  apply(sample: FlightSample): this {
    const step = processSample(this.state, sample, this.inputs);
    this.state = step.state;
    this.events.push(...step.events);
    return this;
  }

  arm(): this {
    return this.apply({ type: 'arm', timeMs: this.timeMs });
  }

  stop(): this {
    return this.apply({ type: 'stop', timeMs: this.timeMs });
  }

  /** `changeFix` alters each fix, or returns null to send a tick in its stead. */
  move(leg: Leg, changeFix: (fix: LocationFix) => LocationFix | null = (fix) => fix): this {
    const { durationS, speedMps = 0, trackDeg = 90, climbMps = 0 } = leg;
    const { eastMps, northMps } = createVelocity(trackDeg, speedMps);
    for (let elapsedS = 0; elapsedS < durationS; elapsedS += 1) {
      this.timeMs += 1000;
      this.position = offsetPosition(this.position, eastMps, northMps);
      this.altitudeMslM += climbMps;
      if (leg.isOnGround) this.groundElevationM = this.altitudeMslM;
      const { timeMs, altitudeMslM } = this;
      if (this.hasBarometer) {
        this.apply({ type: 'pressure', timeMs, pressureHpa: computePressureHpa(altitudeMslM) });
      }
      const fix = changeFix({
        ...this.position,
        timeMs,
        altitudeMslM,
        accuracyM: 5,
        speedMps: this.hasDoppler ? speedMps : null,
        courseDeg: this.hasDoppler && speedMps > 0 ? trackDeg : null,
      });
      this.apply(fix ? { type: 'fix', fix } : { type: 'tick', timeMs });
    }
    return this;
  }

  wait(durationS: number): this {
    return this.move({ durationS });
  }

  /** Climbs to 300 m above the start in 150 s. */
  climb(): this {
    return this.move({ durationS: 150, speedMps: 3, climbMps: 2 });
  }

  /** Descends 300 m in 200 s. */
  descend(): this {
    return this.move({ durationS: 200, speedMps: 3, climbMps: -1.5 });
  }

  /** Drives up a road with a 6% gradient and right-angle turns: 170 m higher in 240 s. */
  driveUphill(): this {
    for (const trackDeg of [0, 90, 0, 90, 0, 90]) {
      this.move({ durationS: 40, speedMps: 12, trackDeg, climbMps: 0.72, isOnGround: true });
    }
    return this;
  }
}
