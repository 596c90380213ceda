import { createFileCellStorage } from '@/features/hazards/data/file-cell-storage';
import { readPlaceFile } from '@/features/hazards/data/import/read-place-file';
import { createHazardRepository } from '@/features/hazards/domain/cells/create-hazard-repository';
import { createPlaceSaver } from '@/features/hazards/domain/import/save-places';
import { sensitiveAreaBodySchema } from '@/features/hazards/domain/sensitive-area';
import { createHazardStore } from '@/features/hazards/presentation/stores/hazard-store';
import { createPlaceImportStore } from '@/features/hazards/presentation/stores/place-import-store';
import { createSensitiveAreaStore } from '@/features/hazards/presentation/stores/sensitive-area-store';
import type { InputProvider, Recorder } from '@/features/recording/domain/recorder-types';

import type { AccountContext } from '../account-context';
import type { WaypointsFeature } from './waypoints';

const MAX_UNPINNED_BYTES = 50_000_000;

interface EarlierFeatures {
  readonly waypoints: WaypointsFeature;
}

export function createHazardsFeature(context: AccountContext, { waypoints }: EarlierFeatures) {
  const { platform, api, directory, createStoredValue, createRecordRepository, addCleanup } =
    context;
  const { clock, files, createId } = platform;
  const storage = createFileCellStorage({
    api,
    files,
    directory: `${directory}/hazards`,
    createStoredValue,
    clock,
    maxUnpinnedBytes: MAX_UNPINNED_BYTES,
  });
  const store = createHazardStore(storage, clock);
  const { followPosition, retryNow, dispose } = store.getState();
  addCleanup(dispose);
  addCleanup(platform.network.subscribe((isOnline) => isOnline && retryNow()));

  const areas = createRecordRepository({
    type: 'sensitive-areas',
    schema: sensitiveAreaBodySchema,
  });
  const sensitiveAreaStore = createSensitiveAreaStore(areas, createId);
  const savePlaces = createPlaceSaver({ areas, waypoints: waypoints.repository, clock, createId });

  const inputProvider: InputProvider = () => {
    const { airspaces, obstacles } = store.getState();
    return {
      hazards: { airspaces, obstacles, sensitiveAreas: sensitiveAreaStore.getState().index },
    };
  };

  function followRecorder(recorder: Recorder): void {
    addCleanup(
      recorder.subscribe(
        ({ computer: { flightState } }) => flightState && followPosition(flightState.position)
      )
    );
  }

  return {
    repository: createHazardRepository(storage, clock),
    store,
    sensitiveAreaStore,
    createImportStore: () => createPlaceImportStore(readPlaceFile, savePlaces),
    inputProvider,
    followRecorder,
  };
}

export type HazardsFeature = ReturnType<typeof createHazardsFeature>;
