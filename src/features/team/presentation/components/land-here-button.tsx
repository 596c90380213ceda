import { Button } from '@/core/components/button';
import { t } from '@/core/i18n/translate';
import type { Waypoint } from '@/features/waypoints/domain/waypoint';
import { useWaypointActions } from '@/features/waypoints/presentation/use-waypoint-actions';

import { findCurrentField } from '../../domain/retrieve';
import { useTeam, useTeamRole, useTeamSession } from '../team-context';
import { NOTICE_SYMBOLS } from '../team-symbols';

/** Makes `waypoint` the intended field, and the active waypoint. Only a team's pilot sees it. */
export function LandHereButton({ waypoint }: { readonly waypoint: Waypoint }) {
  const { position, name } = waypoint;
  const field = useTeamSession((session) => findCurrentField(session)?.location);
  const sendNotice = useTeam((team) => team.sendNotice);
  const { toggleActive } = useWaypointActions();
  if (useTeamRole() !== 'pilot') return null;

  function chooseField(): void {
    sendNotice('intended_field', { lat: position.lat, lon: position.lon, name });
    if (!waypoint.isActive) toggleActive(waypoint);
  }

  return field?.lat === position.lat && field.lon === position.lon ? (
    <Button
      size="flight"
      variant="neutral"
      icon={NOTICE_SYMBOLS.field_cleared.icon}
      label={t('team.retrieve.withdraw')}
      onPress={() => sendNotice('field_cleared')}
    />
  ) : (
    <Button
      size="flight"
      variant="secondary"
      icon={NOTICE_SYMBOLS.intended_field.icon}
      label={t('team.retrieve.landHere')}
      onPress={chooseField}
    />
  );
}
