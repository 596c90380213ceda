import type { AccountContext, AccountResources } from './account-context';
import { createBalloonsFeature } from './features/balloons';
import { createFlightFeature } from './features/flight';
import { createHazardsFeature } from './features/hazards';
import { createLogbookFeature } from './features/logbook';
import { createOfflineFeature } from './features/offline';
import { createPredictionFeature } from './features/prediction';
import { createQnhFeature } from './features/qnh';
import { createRecordingFeature } from './features/recording';
import { createSettingsFeature } from './features/settings';
import { createSubscriptionFeature } from './features/subscription';
import { createSyncFeature } from './features/sync';
import { createTeamFeature } from './features/team';
import { createTerrainFeature } from './features/terrain';
import { createTrafficFeature } from './features/traffic';
import { createWarningsFeature } from './features/warnings';
import { createWaypointsFeature } from './features/waypoints';
import { createWeatherFeature } from './features/weather';

/** Builds one account's features in dependency order. Each names the earlier ones that it uses. */
export function createAccountDependencies(resources: AccountResources) {
  const sync = createSyncFeature(resources);
  const context: AccountContext = { ...resources, createRecordRepository: sync.createRepository };

  const settings = createSettingsFeature(context);
  const subscription = createSubscriptionFeature(context);
  const terrain = createTerrainFeature(context);
  const flight = createFlightFeature(context);
  const waypoints = createWaypointsFeature(context);
  const qnh = createQnhFeature(context);
  const weather = createWeatherFeature(context, { qnh });
  const balloons = createBalloonsFeature(context, { settings, flight });
  const hazards = createHazardsFeature(context, { waypoints });
  const traffic = createTrafficFeature(context, { settings, balloons });
  const offline = createOfflineFeature(context, { terrain, hazards });
  const recording = createRecordingFeature(context, { terrain, flight, qnh }, [
    weather.inputProvider,
    balloons.inputProvider,
    hazards.inputProvider,
    traffic.inputProvider,
  ]);
  balloons.followRecorder(recording.recorder);
  hazards.followRecorder(recording.recorder);
  traffic.followRecorder(recording.recorder);
  offline.followRecorder(recording.recorder);
  const prediction = createPredictionFeature(context, { settings, waypoints, weather, recording });
  const logbook = createLogbookFeature(context, { flight, balloons });
  // Before the warnings, so that the microphone is released when a serious one sounds.
  const team = createTeamFeature(context, { recording });
  const warnings = createWarningsFeature(context, { settings, recording });

  return {
    userId: context.userId,
    sync,
    settings,
    subscription,
    terrain,
    flight,
    waypoints,
    qnh,
    weather,
    prediction,
    balloons,
    hazards,
    traffic,
    offline,
    recording,
    team,
    warnings,
    logbook,
  };
}

export type AccountDependencies = Readonly<ReturnType<typeof createAccountDependencies>>;
