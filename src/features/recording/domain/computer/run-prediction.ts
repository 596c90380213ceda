import type { DetectionEvent } from '@/features/flight/domain/detection/detection-state';
import type { FlightState } from '@/features/flight/domain/estimation/flight-state';
import { createDriftModel, type DriftModel } from '@/features/prediction/domain/drift-model';
import type { WindSources } from '@/features/prediction/domain/estimate-wind';
import {
  EMPTY_MEASURED_WIND,
  updateMeasuredWind,
} from '@/features/prediction/domain/measured-wind';
import { predictLanding } from '@/features/prediction/domain/predict-landing';
import type { WindProfile } from '@/features/weather/domain/wind/wind';

import type { FlightComputerInputs, FlightComputerState } from './flight-computer-types';

/** Between fixes the landing prediction is renewed this often, not with each pressure sample. */
const PREDICTION_INTERVAL_MS = 1_000;

interface PredictionContext {
  readonly timeMs: number;
  readonly flightState: FlightState | null;
  readonly isAirborne: boolean;
  readonly events: readonly DetectionEvent[];
}

export function getWindSources(
  { timeMs, measuredWind }: Pick<FlightComputerState, 'timeMs' | 'measuredWind'>,
  forecast: WindProfile | null
): WindSources {
  return { timeMs, measured: measuredWind, forecast };
}

/** Returns the input of trajectories and steering aids, or null unless the balloon is airborne. */
export function getDriftModel(
  state: FlightComputerState,
  forecast: WindProfile | null
): DriftModel | null {
  return state.phase === 'airborne' && state.flightState
    ? createDriftModel(state.flightState, getWindSources(state, forecast))
    : null;
}

/** The stage that measures the wind and predicts the landing. */
export function runPrediction(
  state: FlightComputerState,
  { timeMs, flightState, isAirborne, events }: PredictionContext,
  { forecastWind, getTerrainElevationM: lookup }: FlightComputerInputs
): Pick<FlightComputerState, 'measuredWind' | 'landing'> {
  const isNewFlight = events.some((event) => event.type === 'flightStarted');
  const previousWind = isNewFlight ? EMPTY_MEASURED_WIND : state.measuredWind;
  if (!isAirborne || !flightState) {
    const landing = predictLanding(state.landing, null, { timeMs, lookup });
    return { measuredWind: previousWind, landing };
  }

  const measuredWind = updateMeasuredWind(previousWind, flightState);
  const predictionAgeMs = Math.abs(timeMs - (state.landing.area?.predictedAtMs ?? -Infinity));
  if (measuredWind === previousWind && predictionAgeMs < PREDICTION_INTERVAL_MS) {
    return { measuredWind, landing: state.landing };
  }
  const wind = getWindSources({ timeMs, measuredWind }, forecastWind);
  const drift = createDriftModel(flightState, wind);
  return { measuredWind, landing: predictLanding(state.landing, drift, { timeMs, lookup }) };
}
