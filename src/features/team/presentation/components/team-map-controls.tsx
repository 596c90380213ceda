import MessageSquare from 'lucide-react-native/icons/message-square';
import { StyleSheet, View } from 'react-native';

import { FlightButton } from '@/core/components/flight-button';
import { Column, Row } from '@/core/components/layout';
import { StatusPill } from '@/core/components/status-pill';
import { t } from '@/core/i18n/translate';
import { sizes, spacing } from '@/core/theme/tokens';

import { useTeamRole } from '../team-context';
import { useTalkStatus } from '../use-talk-status';
import { TalkButton } from './talk-button';

/** Ends before the camera's buttons on the narrowest phone. */
const STATUS_WIDTH = 168;

function TalkStatusPill() {
  const status = useTalkStatus();
  return (
    status && (
      <View style={styles.status}>
        <StatusPill {...status} />
      </View>
    )
  );
}

/** Push-to-talk for the Map tab. It takes the free width of its row, and is empty without a team. */
export function TeamMapControls({ onOpenMessages }: { readonly onOpenMessages?: () => void }) {
  const hasTeam = useTeamRole() !== null;
  return (
    <Column grow align="flex-start" style={styles.passThrough}>
      {hasTeam && (
        <>
          <TalkStatusPill />
          <Row gap="md" align="flex-end" style={styles.passThrough}>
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

const styles = StyleSheet.create({
  passThrough: { pointerEvents: 'box-none' },
  status: {
    position: 'absolute',
    left: sizes.talkTarget + spacing.md,
    bottom: sizes.flightTarget + spacing.xs,
    width: STATUS_WIDTH,
    alignItems: 'flex-start',
    pointerEvents: 'box-none',
  },
});
