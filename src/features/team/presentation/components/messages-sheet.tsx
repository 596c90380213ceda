import { AppText } from '@/core/components/app-text';
import { IconDisc } from '@/core/components/icon-disc';
import { Row } from '@/core/components/layout';
import { Sheet } from '@/core/components/sheet';
import { Touchable } from '@/core/components/touchable';
import { usePlatform } from '@/core/context/platform-context';
import { t } from '@/core/i18n/translate';
import { createThemedStyles } from '@/core/theme/theme';
import { radii, sizes, spacing } from '@/core/theme/tokens';

import { ONE_TAP_KINDS } from '../../domain/notice';
import { useTeam, useTeamRole } from '../team-context';
import { NOTICE_SYMBOLS } from '../team-symbols';
import { NoticeLog } from './notice-log';
import { PilotRetrieveActions } from './pilot-retrieve-actions';

const DETENTS = [0.6, 1];

interface MessagesSheetProps {
  readonly topInset?: number;
  readonly onClose: () => void;
}

export function MessagesSheet(sheetProps: MessagesSheetProps) {
  const styles = useStyles();
  const { haptics } = usePlatform();
  const sendNotice = useTeam((team) => team.sendNotice);
  const role = useTeamRole();
  if (role === null) return null;

  return (
    <Sheet {...sheetProps} title={t('team.messages.title')} detents={DETENTS}>
      <Row gap="md" align="stretch">
        {ONE_TAP_KINDS.map((kind) => (
          <Touchable
            key={kind}
            aria-label={t(`team.notices.${kind}`)}
            onPress={() => {
              haptics.vibrate('impact');
              sendNotice(kind);
            }}
            style={styles.tile}
          >
            <IconDisc {...NOTICE_SYMBOLS[kind]} />
            <AppText variant="label" align="center" maxFontSizeMultiplier={1.1}>
              {t(`team.notices.${kind}`)}
            </AppText>
          </Touchable>
        ))}
      </Row>
      <NoticeLog />
      {role === 'pilot' && <PilotRetrieveActions />}
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.panel,
    borderWidth: sizes.instrumentBorder,
    borderColor: colors.instrumentBorder,
    backgroundColor: colors.surface,
  },
}));
