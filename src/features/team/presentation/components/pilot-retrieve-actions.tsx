import Share2 from 'lucide-react-native/icons/share-2';

import { ListRow } from '@/core/components/list-row';
import { RowGroup, Section } from '@/core/components/section';
import { t } from '@/core/i18n/translate';
import { useRecording } from '@/features/recording/presentation/recording-context';

import { findCurrentField } from '../../domain/retrieve';
import { useTeam, useTeamSession } from '../team-context';
import { NOTICE_SYMBOLS } from '../team-symbols';
import { formatCoordinates, useRetrieveActions } from '../use-retrieve-actions';

export function PilotRetrieveActions() {
  const flightState = useRecording((recording) => recording.flightState);
  const field = useTeamSession((session) => findCurrentField(session)?.location);
  const sendNotice = useTeam((team) => team.sendNotice);
  const { sharePosition } = useRetrieveActions();

  return (
    <Section title={t('team.retrieve.title')} footnote={t('team.retrieve.shareHint')}>
      <RowGroup>
        {field && (
          <ListRow
            icon={NOTICE_SYMBOLS.field_cleared.icon}
            iconColor={NOTICE_SYMBOLS.field_cleared.color}
            title={t('team.retrieve.withdraw')}
            subtitle={field.name}
            onPress={() => sendNotice('field_cleared')}
          />
        )}
        <ListRow
          icon={Share2}
          title={t('team.retrieve.share')}
          subtitle={
            flightState ? formatCoordinates(flightState.position) : t('team.members.noPosition')
          }
          disabled={flightState === null}
          onPress={() => flightState && sharePosition(flightState.position, flightState.fixAtMs)}
        />
      </RowGroup>
    </Section>
  );
}
