import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Badge } from '@/core/components/badge';
import { IconDisc } from '@/core/components/icon-disc';
import { Column, Row } from '@/core/components/layout';
import { RowGroup, Section } from '@/core/components/section';
import { useNowMs } from '@/core/context/use-now-ms';
import { t } from '@/core/i18n/translate';
import { spacing } from '@/core/theme/tokens';
import { formatAge, SECOND_MS } from '@/core/units/time-format';

import type { LoggedNotice } from '../../domain/notice';
import { useTeamSession } from '../team-context';
import { NOTICE_SYMBOLS } from '../team-symbols';

const SHOWN_NOTICE_COUNT = 10;

const DELIVERY_BADGES = {
  queued: { icon: Clock, tone: 'caution' },
  stored: { icon: Check, tone: 'caution' },
  delivered: { icon: CheckCheck, tone: 'success' },
  refused: { icon: TriangleAlert, tone: 'danger' },
} as const;

function NoticeRow({ notice, nowMs }: { readonly notice: LoggedNotice; readonly nowMs: number }) {
  const { kind, status } = notice;
  const isOwn = status !== 'read' && status !== 'unread';
  return (
    <Row gap="md" testID="team-notice" style={styles.row}>
      <IconDisc {...NOTICE_SYMBOLS[kind]} size="small" />
      <Column grow gap="xxs">
        <AppText variant="headline">{t(`team.notices.${kind}`)}</AppText>
        <Row wrap gap="xs" justify="space-between">
          <AppText variant="detail" color="secondary">
            {isOwn ? t('team.members.you') : notice.senderName} ·{' '}
            {formatAge(nowMs - notice.sentAtMs)}
          </AppText>
          {isOwn && (
            <Badge {...DELIVERY_BADGES[status]} label={t(`team.messages.status.${status}`)} />
          )}
        </Row>
      </Column>
    </Row>
  );
}

/** The latest notices, newest first, the own ones with their delivery state. */
export function NoticeLog() {
  const notices = useTeamSession((session) => session.notices) ?? [];
  const nowMs = useNowMs(SECOND_MS);
  if (notices.length === 0) {
    return (
      <AppText variant="detail" color="secondary" align="center">
        {t('team.messages.empty')}
      </AppText>
    );
  }
  return (
    <Section title={t('team.messages.recent')}>
      <RowGroup>
        {notices
          .slice(-SHOWN_NOTICE_COUNT)
          .reverse()
          .map((notice) => (
            <NoticeRow key={notice.id} notice={notice} nowMs={nowMs} />
          ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
