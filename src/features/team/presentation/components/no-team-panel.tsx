import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Button } from '@/core/components/button';
import { GlassPanel } from '@/core/components/glass-panel';
import { IconDisc } from '@/core/components/icon-disc';
import { Column, Row } from '@/core/components/layout';
import { t } from '@/core/i18n/translate';
import { spacing } from '@/core/theme/tokens';

import { BALLOON_SYMBOL } from '../team-symbols';

/** Stands in for the crew's instruments until they have joined a team. */
export function NoTeamPanel() {
  return (
    <GlassPanel style={styles.panel}>
      <Row gap="md">
        <IconDisc {...BALLOON_SYMBOL} size="large" />
        <Column grow>
          <AppText role="heading" variant="headline">
            {t('team.map.noTeam')}
          </AppText>
          <AppText variant="detail" color="secondary">
            {t('team.map.noTeamMessage')}
          </AppText>
        </Column>
      </Row>
      <Button label={t('team.map.joinAction')} onPress={() => router.navigate('/team')} />
    </GlassPanel>
  );
}

const styles = StyleSheet.create({ panel: { gap: spacing.md, padding: spacing.lg } });
