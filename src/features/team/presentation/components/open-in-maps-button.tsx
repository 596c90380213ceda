import Navigation from 'lucide-react-native/icons/navigation';
import type { StyleProp, ViewStyle } from 'react-native';

import { FlightButton } from '@/core/components/flight-button';
import { t } from '@/core/i18n/translate';

import { listRetrieveTargets } from '../../domain/retrieve';
import { useTeamSession } from '../team-context';
import { useRetrieveActions } from '../use-retrieve-actions';

/** Hands the best destination for the retrieve to the phone's maps app. */
export function OpenInMapsButton({ style }: { readonly style?: StyleProp<ViewStyle> }) {
  const session = useTeamSession((current) => current);
  const target = session && listRetrieveTargets(session)[0];
  const { openInMaps } = useRetrieveActions();
  return (
    <FlightButton
      icon={Navigation}
      variant={target ? 'primary' : 'neutral'}
      label={t('team.retrieve.openInMaps')}
      caption={t('team.retrieve.openInMaps')}
      disabled={!target}
      onPress={() => target && openInMaps(target)}
      style={style}
    />
  );
}
