import { plannedTrajectorySchema } from '@/features/prediction/domain/plan/planned-trajectory';
import { createTrajectoryStore } from '@/features/prediction/presentation/stores/trajectory-store';

import type { AccountContext } from '../account-context';

export function createPredictionFeature({ createStoredValue }: AccountContext) {
  const trajectoryStore = createTrajectoryStore(
    createStoredValue('prediction.trajectory', plannedTrajectorySchema)
  );
  return { trajectoryStore };
}
