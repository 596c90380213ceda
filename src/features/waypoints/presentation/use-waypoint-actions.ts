import type { LatLon } from '@/core/geo/coordinates';
import { t } from '@/core/i18n/translate';
import { useToast } from '@/core/toast/toast-context';

import type { Waypoint } from '../domain/waypoint';
import { useWaypointsFeature } from './waypoints-context';

/** The store's edits, with failures and the undo of a deletion shown as toasts. */
export function useWaypointActions() {
  const { add, remove, restore, setActive } = useWaypointsFeature().store.getInitialState();
  const { showSuccess, showFailure } = useToast();

  function offerUndo(waypoint: Waypoint): void {
    showSuccess(t('waypoints.deleted', { name: waypoint.name }), {
      label: t('common.undo'),
      onPress: () => void restore(waypoint).orTee(showFailure),
    });
  }

  return {
    addWaypoint: (position: LatLon) => add(position).orTee(showFailure).unwrapOr(null),
    toggleActive: ({ id, isActive }: Waypoint) =>
      void setActive(isActive ? null : id).orTee(showFailure),
    deleteWaypoint: (waypoint: Waypoint) =>
      remove(waypoint.id).match(() => offerUndo(waypoint), showFailure),
  };
}
