import { createFileCellStorage } from '@/features/hazards/data/file-cell-storage';
import { createHazardRepository } from '@/features/hazards/domain/cells/create-hazard-repository';
import { sensitiveAreaBodySchema } from '@/features/hazards/domain/sensitive-area';
import { createHazardStore } from '@/features/hazards/presentation/stores/hazard-store';
import { createSensitiveAreaStore } from '@/features/hazards/presentation/stores/sensitive-area-store';
import type { InputProvider, Recorder } from '@/features/recording/domain/recorder-types';

import type { AccountContext } from '../account-context';

const MAX_UNPINNED_BYTES = 50_000_000;

export function createHazardsFeature(context: AccountContext) {
  const { platform, api, directory, createStoredValue, createRecordRepository, addCleanup } =
    context;
  const { clock, files } = platform;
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

  const sensitiveAreaStore = createSensitiveAreaStore(
    createRecordRepository({ type: 'sensitive-areas', schema: sensitiveAreaBodySchema }),
    platform.createId
  );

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
    inputProvider,
    followRecorder,
  };
}

export type HazardsFeature = ReturnType<typeof createHazardsFeature>;
