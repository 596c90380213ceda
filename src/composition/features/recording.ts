import { t } from '@/core/i18n/translate';
import { createSqliteRecordingRepository } from '@/features/recording/data/sqlite-recording-repository';
import { connectSensors } from '@/features/recording/domain/connect-sensors';
import { createLocationUpdates } from '@/features/recording/domain/location-updates';
import { createRecorder } from '@/features/recording/domain/recorder';
import type { InputProvider } from '@/features/recording/domain/recorder-types';
import { createLocationStore } from '@/features/recording/presentation/stores/location-store';
import { createRecordingStore } from '@/features/recording/presentation/stores/recording-store';
import type { Terrain } from '@/features/terrain/domain/terrain';

import type { AccountContext } from '../account-context';
import type { FlightFeature } from './flight';
import type { QnhFeature } from './qnh';

interface EarlierFeatures {
  readonly terrain: Terrain;
  readonly flight: FlightFeature;
  readonly qnh: QnhFeature;
}

function createQnhProvider({ store }: QnhFeature): InputProvider {
  return ({ computer, session: { lastLandingAtMs, lastStopAtMs } }) => ({
    qnh: store.getState().resolveQnh({
      position: computer.flightState?.position ?? null,
      recorder: { isAirborne: computer.phase === 'airborne', lastLandingAtMs, lastStopAtMs },
    }),
  });
}

/** `inputProviders` supply further inputs of the flight computer, such as the forecast wind. */
export function createRecordingFeature(
  { platform, database, addCleanup }: AccountContext,
  { terrain, flight, qnh }: EarlierFeatures,
  inputProviders: readonly InputProvider[] = []
) {
  const recorder = createRecorder({
    recordings: createSqliteRecordingRepository(database),
    flights: flight.repository,
    inputProviders: [
      createQnhProvider(qnh),
      () => ({ getTerrainElevationM: terrain.getElevationM }),
      ...inputProviders,
    ],
    clock: platform.clock,
    createId: platform.createId,
  });
  recorder.subscribe(({ sample, computer }) => {
    const isRecordedFix = sample.type === 'fix' && computer.phase !== 'idle';
    if (isRecordedFix) terrain.preloadAround(sample.fix);
  });

  const locationUpdates = createLocationUpdates(platform.location, {
    title: t('recording.backgroundNotice.title'),
    body: t('recording.backgroundNotice.body'),
  });
  addCleanup(connectSensors(recorder, locationUpdates, platform));
  addCleanup(recorder.stop);

  const locationStore = createLocationStore(platform.location, locationUpdates);
  const { refresh } = locationStore.getState();
  void refresh();
  addCleanup(platform.appState.subscribe((isForeground) => isForeground && void refresh()));

  const store = createRecordingStore(recorder, locationUpdates);
  return { recorder, locationUpdates, store, locationStore };
}

export type RecordingFeature = ReturnType<typeof createRecordingFeature>;
