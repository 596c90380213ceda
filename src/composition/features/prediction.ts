import { plannedTrajectorySchema } from '@/features/prediction/domain/plan/planned-trajectory';
import { createSteeringStore } from '@/features/prediction/presentation/stores/steering-store';
import { createTrajectoryStore } from '@/features/prediction/presentation/stores/trajectory-store';
import { getDriftModel, getWindSources } from '@/features/recording/domain/computer/run-prediction';

import type { AccountContext } from '../account-context';
import type { RecordingFeature } from './recording';
import type { SettingsFeature } from './settings';
import type { WaypointsFeature } from './waypoints';
import type { WeatherFeature } from './weather';

interface EarlierFeatures {
  readonly settings: SettingsFeature;
  readonly waypoints: WaypointsFeature;
  readonly weather: WeatherFeature;
  readonly recording: RecordingFeature;
}

export function createPredictionFeature(
  { createStoredValue }: AccountContext,
  { settings, waypoints, weather, recording }: EarlierFeatures
) {
  const trajectoryStore = createTrajectoryStore(
    createStoredValue('prediction.trajectory', plannedTrajectorySchema)
  );

  const steeringStore = createSteeringStore(() => {
    const { computer } = recording.recorder.getSnapshot();
    if (!computer.flightState) return null;
    const forecast = weather.localStore.getState().windProfile;
    return {
      flightState: computer.flightState,
      wind: getWindSources(computer, forecast),
      drift: getDriftModel(computer, forecast),
      altitudeUnit: settings.store.getState().settings.units.altitude,
      target: waypoints.store.getState().activeWaypoint?.position ?? null,
    };
  });

  return { trajectoryStore, steeringStore };
}
