import { DataField } from '@/core/components/data-field';
import { t } from '@/core/i18n/translate';

import { useBearingTo, useDistanceTo } from '../use-waypoint-course';
import { useActiveWaypoint } from '../waypoints-context';

export function WaypointDistanceField() {
  return (
    <DataField
      label={t('map.fields.waypointDistance.label')}
      name={t('map.fields.waypointDistance.name')}
      reading={useDistanceTo(useActiveWaypoint()?.position ?? null)}
    />
  );
}

export function WaypointBearingField() {
  return (
    <DataField
      label={t('map.fields.waypointBearing.label')}
      name={t('map.fields.waypointBearing.name')}
      reading={useBearingTo(useActiveWaypoint()?.position ?? null)}
    />
  );
}
