import { useStore } from 'zustand';

import { createRequiredContext } from '@/core/context/create-required-context';
import { usePlatform } from '@/core/context/platform-context';

import type { Steering } from '../domain/compute-steering';
import { isPlanExpired, type PlannedTrajectory } from '../domain/plan/planned-trajectory';
import type { SteeringStore } from './stores/steering-store';
import type { TrajectoryStore } from './stores/trajectory-store';

export const [PredictionContext, usePredictionFeature] = createRequiredContext<{
  readonly trajectoryStore: TrajectoryStore;
  readonly steeringStore: SteeringStore;
}>('PredictionContext');

/** Returns the trajectory that the pilot keeps on the Map tab, until it expires. */
export function usePlannedTrajectory(): PlannedTrajectory | null {
  const { clock } = usePlatform();
  const trajectory = useStore(usePredictionFeature().trajectoryStore, (state) => state.trajectory);
  return trajectory && !isPlanExpired(trajectory.plan, clock.nowMs()) ? trajectory : null;
}

/** It is current only while a screen calls `useSteeringUpdates`. */
export function useSteering(): Steering | null {
  return useStore(usePredictionFeature().steeringStore, ({ steering }) => steering);
}
