import { useMemo } from 'react';

import { containsPosition } from '@/core/geo/bounding-box';
import type { BoundingBox } from '@/core/geo/coordinates';
import type { MapLayer } from '@/core/platform/map/map-scene';

import type { Waypoint } from '../domain/waypoint';
import { getWaypointSymbol } from './waypoint-style';
import { useWaypoints } from './waypoints-context';

const MARKER_SIZE = { active: 34, inactive: 28 };

/** Draws the waypoints inside `box`. The layer is rebuilt when either argument's identity changes. */
export function useWaypointLayer(
  box: BoundingBox | undefined,
  onPress: (waypoint: Waypoint) => void
): MapLayer {
  const waypoints = useWaypoints();
  return useMemo(
    () => ({
      id: 'waypoints',
      markers: waypoints
        .filter(({ position }) => box && containsPosition(box, position))
        .map((waypoint) => ({
          id: waypoint.id,
          position: waypoint.position,
          symbol: {
            kind: 'disc',
            ...getWaypointSymbol(waypoint),
            size: waypoint.isActive ? MARKER_SIZE.active : MARKER_SIZE.inactive,
          },
          label: waypoint.name,
          accessibilityLabel: waypoint.name,
          onPress: () => onPress(waypoint),
        })),
    }),
    [waypoints, box, onPress]
  );
}
