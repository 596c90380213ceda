import { useStore } from 'zustand';

import { createRequiredContext } from '@/core/context/create-required-context';

import type { Waypoint } from '../domain/waypoint';
import type { WaypointStore, WaypointStoreState } from './stores/waypoint-store';

export const [WaypointsContext, useWaypointsFeature] = createRequiredContext<{
  readonly store: WaypointStore;
}>('WaypointsContext');

export function useWaypointStore<Selected>(
  select: (state: WaypointStoreState) => Selected
): Selected {
  return useStore(useWaypointsFeature().store, select);
}

/** Returns all waypoints, newest first. */
export function useWaypoints(): readonly Waypoint[] {
  return useWaypointStore(({ waypoints }) => waypoints);
}

export function useActiveWaypoint(): Waypoint | null {
  return useWaypointStore(({ activeWaypoint }) => activeWaypoint);
}
