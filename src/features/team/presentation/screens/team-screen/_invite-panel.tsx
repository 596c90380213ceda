import Share2 from 'lucide-react-native/icons/share-2';
import { StyleSheet } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { GlassPanel } from '@/core/components/glass-panel';
import { IconButton } from '@/core/components/icon-button';
import { Column } from '@/core/components/layout';
import { usePlatform } from '@/core/context/platform-context';
import { t } from '@/core/i18n/translate';
import { spacing } from '@/core/theme/tokens';
import { useToast } from '@/core/toast/toast-context';

import { createInviteUrl } from '../../../domain/team';
import { useTeamSession } from '../../team-context';

export function InvitePanel() {
  const { share } = usePlatform();
  const { showFailure } = useToast();
  const code = useTeamSession(({ team }) => team.code) ?? '';
  const invitation = t('team.invite.text', { code, url: createInviteUrl(code) });

  return (
    <GlassPanel style={styles.panel}>
      <Column
        accessible
        role="group"
        aria-label={t('team.invite.codeLabel', { code: [...code].join(' ') })}
      >
        <AppText variant="caption" color="secondary" maxFontSizeMultiplier={1.2}>
          {t('team.join.code')}
        </AppText>
        <AppText selectable variant="figure" maxFontSizeMultiplier={1.2} style={styles.code}>
          {code}
        </AppText>
      </Column>
      <IconButton
        icon={Share2}
        variant="primary"
        label={t('team.invite.share')}
        onPress={() => void share.shareText(invitation).orTee(showFailure)}
      />
    </GlassPanel>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    paddingLeft: spacing.lg,
  },
  code: { letterSpacing: spacing.xxs },
});
