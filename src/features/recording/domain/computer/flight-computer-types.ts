import type { LocationFix } from '@/core/platform/location';
import type { GasLedger } from '@/features/balloons/domain/gas/gas-ledger';
import type {
  DetectionEvent,
  FlightPhase,
} from '@/features/flight/domain/detection/detection-state';
import type { Detector } from '@/features/flight/domain/detection/detector';
import type { Estimator } from '@/features/flight/domain/estimation/estimator';
import type { FlightState, TerrainLookup } from '@/features/flight/domain/estimation/flight-state';
import type { HazardIndex } from '@/features/hazards/domain/hazard-index';
import type { MeasuredWind } from '@/features/prediction/domain/measured-wind';
import type { LandingPrediction } from '@/features/prediction/domain/predict-landing';
import type { TrafficPicture } from '@/features/traffic/domain/traffic-target';
import type { Warning } from '@/features/warnings/domain/warning';
import type { RaisedWarning, WarningList } from '@/features/warnings/domain/warning-list';
import type { Qnh } from '@/features/weather/domain/qnh/qnh';
import type { WindProfile } from '@/features/weather/domain/wind/wind';

import type { HazardEvaluation } from './evaluate-hazards';

/** A sensor reading, the passing of time, or a command of the pilot. Times are Unix milliseconds. */
export type FlightSample =
  | { readonly type: 'fix'; readonly fix: LocationFix }
  | { readonly type: 'pressure'; readonly timeMs: number; readonly pressureHpa: number }
  | { readonly type: 'tick'; readonly timeMs: number }
  | { readonly type: 'arm'; readonly timeMs: number }
  | { readonly type: 'stop'; readonly timeMs: number }
  | { readonly type: 'acknowledgeWarning'; readonly timeMs: number; readonly warningId: string };

/** What the computer reads but does not own. The caller passes the current values with each sample. */
export interface FlightComputerInputs {
  readonly qnh: Qnh;
  readonly getTerrainElevationM: TerrainLookup;
  readonly forecastWind: WindProfile | null;
  readonly hazards?: HazardIndex;
  readonly traffic?: TrafficPicture;
  /** The ledger of the flight in progress. */
  readonly gas?: GasLedger;
  /** Conditions found outside the computer, such as a storage failure, for as long as they hold. */
  readonly externalWarnings?: readonly Warning[];
}

export interface FlightComputerState {
  /** The time of the latest sample. */
  readonly timeMs: number;
  /** Null until the first fix. */
  readonly flightState: FlightState | null;
  readonly phase: FlightPhase;
  /** Set while airborne or landed. */
  readonly takeoffAtMs: number | null;
  /** Set while landed. */
  readonly landingAtMs: number | null;
  /** False until the flight gains height: up to then it may be a drive, and uses no gas. */
  readonly hasClimbed: boolean;
  readonly warnings: WarningList;
  readonly measuredWind: MeasuredWind;
  readonly landing: LandingPrediction;

  /** The working state of the stages; not for display. */
  readonly hazards: HazardEvaluation;
  readonly estimator: Estimator;
  readonly detector: Detector;
}

export type FlightEvent = DetectionEvent | ({ readonly type: 'warningRaised' } & RaisedWarning);

export interface FlightComputerStep {
  readonly state: FlightComputerState;
  /** To be applied in this order. */
  readonly events: readonly FlightEvent[];
}
