import type { Clock } from '@/core/platform/clock';
import type {
  DetectionEvent,
  FlightPhase,
} from '@/features/flight/domain/detection/detection-state';
import type { FlightState } from '@/features/flight/domain/estimation/flight-state';
import type { LandingPrediction } from '@/features/prediction/domain/predict-landing';

import type { NoticeExchange } from './notice-exchange';
import type { MemberPosition } from './team';
import type { TeamConnection } from './team-connection';

/** Fixes come about a second apart, so the margin keeps a slightly early one from making it 4 s. */
const MIN_SEND_INTERVAL_MS = 3_000 - 250;
/** Stopping the recording higher than this is not a landing. */
const MAX_LANDED_HEIGHT_M = 50;

/** The part of the flight computer's state that the team receives. */
export interface OwnFlight {
  readonly flightState: FlightState | null;
  readonly phase: FlightPhase;
  readonly hasClimbed: boolean;
  readonly landing: LandingPrediction;
}

interface Dependencies {
  readonly connection: TeamConnection;
  readonly notices: NoticeExchange;
  readonly isPilot: () => boolean;
  readonly clock: Clock;
}

function createPosition(flight: OwnFlight, state: FlightState, nowMs: number): MemberPosition {
  // Movement without a climb may be the drive to the launch site.
  const isFlying = flight.phase === 'airborne' && flight.hasClimbed;
  return {
    ...state.position,
    fixAtMs: nowMs,
    altitudeMslM: state.altitudeMslM,
    altitudeAglM: state.altitudeAglM,
    courseDeg: state.trackDeg,
    speedMps: state.groundSpeedMps,
    verticalSpeedMps: state.verticalSpeedMps,
    phase: flight.phase === 'airborne' && !isFlying ? 'armed' : flight.phase,
    landingPoint: isFlying ? flight.landing.point : null,
    landingArea: isFlying ? flight.landing.area : null,
  };
}

/** Sends the own position every 3 s and after each join, and announces the pilot's landing. */
export function createPositionReporter({ connection, notices, isPilot, clock }: Dependencies) {
  let latest: MemberPosition | null = null;
  let sentFixAtMs = 0;

  function sendLatest(): void {
    if (!latest) return;
    sentFixAtMs = latest.fixAtMs;
    connection.send({ type: 'pos', position: latest });
  }

  connection.subscribe((event) => event.type === 'joined' && sendLatest());

  return {
    /** `fixTimeMs` is the time of the fix that `flight` results from. A rejected fix is ignored. */
    reportFix(flight: OwnFlight, fixTimeMs: number): void {
      if (flight.flightState?.fixAtMs !== fixTimeMs) return;
      latest = createPosition(flight, flight.flightState, clock.nowMs());
      if (Math.abs(latest.fixAtMs - sentFixAtMs) >= MIN_SEND_INTERVAL_MS) sendLatest();
    },
    reportLanding(
      { flightState }: OwnFlight,
      { isPossibleGroundMovement, cause }: Extract<DetectionEvent, { type: 'landed' }>
    ): void {
      if (!flightState || !isPilot() || isPossibleGroundMovement) return;
      const isAloft = (flightState.altitudeAglM ?? 0) > MAX_LANDED_HEIGHT_M;
      if (cause === 'stopped' && isAloft) return;
      notices.send('landed', flightState.position);
    },
  };
}
