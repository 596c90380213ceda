import { useMemo } from 'react';

import type { MapLayer } from '@/core/platform/map/map-scene';

import type { Waypoint } from '../domain/waypoint';
import { getWaypointSymbol } from './waypoint-style';
import { useWaypoints } from './waypoints-context';

const MARKER_SIZE = { active: 34, inactive: 28 };

/** `onPress` must keep its identity, or the layer is redrawn with every render. */
export function useWaypointLayer(onPress?: (waypoint: Waypoint) => void): MapLayer {
  const waypoints = useWaypoints();
  return useMemo(
    () => ({
      id: 'waypoints',
      markers: waypoints.map((waypoint) => ({
        id: waypoint.id,
        position: waypoint.position,
        symbol: {
          kind: 'disc',
          ...getWaypointSymbol(waypoint),
          size: waypoint.isActive ? MARKER_SIZE.active : MARKER_SIZE.inactive,
        },
        label: waypoint.name,
        accessibilityLabel: waypoint.name,
        onPress: onPress && (() => onPress(waypoint)),
      })),
    }),
    [waypoints, onPress]
  );
}
