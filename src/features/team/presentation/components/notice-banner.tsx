import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { IconDisc } from '@/core/components/icon-disc';
import { InstrumentPanel } from '@/core/components/instrument-panel';
import { Column } from '@/core/components/layout';
import { StatusPill } from '@/core/components/status-pill';
import { Touchable } from '@/core/components/touchable';
import { useNowMs } from '@/core/context/use-now-ms';
import { t } from '@/core/i18n/translate';
import { useTheme } from '@/core/theme/theme';
import { sizes, spacing } from '@/core/theme/tokens';
import { formatAge, SECOND_MS } from '@/core/units/time-format';

import type { LoggedNotice } from '../../domain/notice';
import { useTeam, useTeamSession, useUnreadNotice } from '../team-context';
import { NOTICE_SYMBOLS } from '../team-symbols';

function UnreadNotice({ notice }: { readonly notice: LoggedNotice }) {
  const { colors } = useTheme();
  const markRead = useTeam((team) => team.markNoticeRead);
  const title = t(`team.notices.${notice.kind}`);
  const detail = `${notice.senderName} · ${formatAge(useNowMs(SECOND_MS) - notice.sentAtMs)}`;
  return (
    <InstrumentPanel>
      <Touchable
        aria-label={`${title}, ${detail}. ${t('team.messages.dismiss')}`}
        onPress={() => markRead(notice.id)}
        style={styles.banner}
      >
        <IconDisc {...NOTICE_SYMBOLS[notice.kind]} />
        <Column grow>
          <AppText variant="headline" maxFontSizeMultiplier={1.2}>
            {title}
          </AppText>
          <AppText variant="detail" color="secondary" numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {detail}
          </AppText>
        </Column>
        <X color={colors.text} size={sizes.iconLarge} />
      </Touchable>
    </InstrumentPanel>
  );
}

/** The newest unread notice until it is tapped, or else the own newest one until it is delivered. */
export function NoticeBanner() {
  const unread = useUnreadNotice();
  const newest = useTeamSession(({ notices }) => notices.at(-1));
  const hasListener = useTeamSession(({ members }) => members.length > 1);
  if (unread) return <UnreadNotice notice={unread} />;

  if (!hasListener || (newest?.status !== 'queued' && newest?.status !== 'stored')) return null;
  const message = t(`team.notices.${newest.kind}`);
  return (
    <Column align="flex-start" style={styles.passThrough}>
      <StatusPill icon={Clock} label={t('team.messages.undelivered', { message })} />
    </Column>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.flightTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  passThrough: { pointerEvents: 'none' },
});
