import { useStore } from 'zustand';

import { createRequiredContext } from '@/core/context/create-required-context';

import type { PlannedTrajectory } from '../domain/plan/planned-trajectory';
import type { TrajectoryStore } from './stores/trajectory-store';

export const [PredictionContext, usePredictionFeature] = createRequiredContext<{
  readonly trajectoryStore: TrajectoryStore;
}>('PredictionContext');

/** Returns the trajectory that the pilot keeps on the Map tab. */
export function usePlannedTrajectory(): PlannedTrajectory | null {
  return useStore(usePredictionFeature().trajectoryStore, ({ trajectory }) => trajectory);
}
