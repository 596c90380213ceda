import { useCallback } from 'react';

import { usePlatform } from '@/core/context/platform-context';
import type { LatLon } from '@/core/geo/coordinates';
import type { Waypoint } from '@/features/waypoints/domain/waypoint';
import { useWaypointActions } from '@/features/waypoints/presentation/use-waypoint-actions';

import type { MapSheet } from './_map-sheets';

/** Adds waypoints and opens their sheet. */
export function useWaypointEditing(onOpenSheet: (sheet: MapSheet) => void) {
  const { haptics } = usePlatform();
  const { addWaypoint } = useWaypointActions();
  const openWaypoint = useCallback(
    ({ id }: Waypoint) => onOpenSheet({ type: 'waypoint', waypointId: id }),
    [onOpenSheet]
  );

  function addAndOpenWaypoint(position: LatLon): void {
    const waypoint = addWaypoint(position);
    if (!waypoint) return;
    haptics.vibrate('impact');
    openWaypoint(waypoint);
  }

  return { openWaypoint, addAndOpenWaypoint };
}
