import MessageSquare from 'lucide-react-native/icons/message-square';

import { AppText } from '@/core/components/app-text';
import { FlightButton } from '@/core/components/flight-button';
import { Column, Row } from '@/core/components/layout';
import { Touchable } from '@/core/components/touchable';
import { t } from '@/core/i18n/translate';
import { createThemedStyles } from '@/core/theme/theme';
import { sizes, spacing } from '@/core/theme/tokens';

import { TalkButton } from '../../components/talk-button';
import { useTalkStatus } from '../../use-talk-status';

export function TalkBar({ onToggleMessages }: { readonly onToggleMessages: () => void }) {
  const styles = useStyles();
  const status = useTalkStatus();
  return (
    <Row gap="md" style={styles.bar}>
      <TalkButton />
      <Column grow>
        <AppText
          role="status"
          variant="headline"
          color={status?.isCaution ? 'caution' : 'text'}
          numberOfLines={2}
          maxFontSizeMultiplier={1.2}
        >
          {status?.label ?? t('team.talk.label')}
        </AppText>
        {status === null && (
          <AppText variant="detail" color="secondary" maxFontSizeMultiplier={1.2}>
            {t('team.talk.hint')}
          </AppText>
        )}
        {status?.onPress && (
          <Touchable onPress={status.onPress} style={styles.action}>
            <AppText variant="label" color="accent" maxFontSizeMultiplier={1.2}>
              {t('common.openSettings')}
            </AppText>
          </Touchable>
        )}
      </Column>
      <FlightButton
        icon={MessageSquare}
        label={t('team.messages.title')}
        onPress={onToggleMessages}
      />
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    backgroundColor: colors.surface,
    borderTopWidth: spacing.hairline,
    borderTopColor: colors.divider,
  },
  action: { minHeight: sizes.target, justifyContent: 'center', marginVertical: -spacing.sm },
}));
