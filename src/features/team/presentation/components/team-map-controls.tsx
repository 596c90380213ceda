import MessageSquare from 'lucide-react-native/icons/message-square';
import { StyleSheet } from 'react-native';

import { FlightButton } from '@/core/components/flight-button';
import { Column, Row } from '@/core/components/layout';
import { StatusPill } from '@/core/components/status-pill';
import { t } from '@/core/i18n/translate';

import { useTeamRole } from '../team-context';
import { useTalkStatus } from '../use-talk-status';
import { TalkButton } from './talk-button';

function TalkStatusPill() {
  const status = useTalkStatus();
  return status && <StatusPill {...status} />;
}

/** Push-to-talk for the Map tab. It takes the free width of its row, and is empty without a team. */
export function TeamMapControls({ onOpenMessages }: { readonly onOpenMessages?: () => void }) {
  const hasTeam = useTeamRole() !== null;
  return (
    <Column grow gap="md" align="flex-start" style={styles.passThrough}>
      {hasTeam && (
        <>
          <TalkStatusPill />
          <Row gap="md" style={styles.passThrough}>
            <TalkButton />
            {onOpenMessages && (
              <FlightButton
                icon={MessageSquare}
                label={t('team.messages.title')}
                onPress={onOpenMessages}
              />
            )}
          </Row>
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ passThrough: { pointerEvents: 'box-none' } });
