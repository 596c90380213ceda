import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/core/components/icon-button';
import { Column, Row } from '@/core/components/layout';
import { useDisclosure } from '@/core/components/use-disclosure';
import { t } from '@/core/i18n/translate';
import { spacing } from '@/core/theme/tokens';
import type { Role } from '@/features/account/domain/user';

import { MessagesSheet } from '../../components/messages-sheet';
import { TeamMap } from '../../map/team-map';
import { useTeamCamera } from '../../map/use-team-camera';
import { InvitePanel } from './_invite-panel';
import { INITIAL_DETENT, MembersSheet } from './_members-sheet';
import { TalkBar } from './_talk-bar';

export function ActiveTeam({ role }: { readonly role: Role }) {
  const top = useSafeAreaInsets().top + spacing.sm;
  const messages = useDisclosure();
  const [mapHeight, setMapHeight] = useState(0);
  const insets = useMemo(
    () => ({
      top: mapHeight && top + spacing.xxl,
      right: 0,
      bottom: Math.max(0, mapHeight - top) * INITIAL_DETENT,
      left: 0,
    }),
    [mapHeight, top]
  );
  const { mapRef, isFollowing, startFollowing, stopFollowing } = useTeamCamera(insets, 'wholeTeam');

  return (
    <Column grow>
      <View style={styles.map} onLayout={(event) => setMapHeight(event.nativeEvent.layout.height)}>
        <TeamMap ref={mapRef} insets={insets} onPan={stopFollowing} />
        <Row justify="space-between" style={[styles.overlay, { top }]}>
          <InvitePanel />
          {!isFollowing && (
            <IconButton
              icon={LocateFixed}
              variant="floating"
              label={t('team.map.showAll')}
              onPress={startFollowing}
            />
          )}
        </Row>
        {messages.isOpen ? (
          <MessagesSheet onClose={messages.close} />
        ) : (
          <MembersSheet role={role} />
        )}
      </View>
      <TalkBar onToggleMessages={messages.isOpen ? messages.close : messages.open} />
    </Column>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
  overlay: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    pointerEvents: 'box-none',
  },
});
