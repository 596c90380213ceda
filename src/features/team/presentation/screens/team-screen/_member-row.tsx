import AudioLines from 'lucide-react-native/icons/audio-lines';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { StyleSheet } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { IconButton } from '@/core/components/icon-button';
import { IconDisc } from '@/core/components/icon-disc';
import { Column, Row } from '@/core/components/layout';
import { t } from '@/core/i18n/translate';
import { hues, sizes, spacing } from '@/core/theme/tokens';
import { formatAge } from '@/core/units/time-format';
import { useUser } from '@/features/account/presentation/account-context';

import { hasTimedOut, type Member } from '../../../domain/team';
import { useTalk, useTeam } from '../../team-context';
import { getMemberSymbol } from '../../team-symbols';
import { useDistanceText } from './_use-distance-text';

interface MemberRowProps {
  readonly member: Member;
  readonly index: number;
  readonly nowMs: number;
  readonly onRemove?: () => void;
}

export function MemberRow({ member, index, nowMs, onRemove }: MemberRowProps) {
  const isOwn = useUser().id === member.userId;
  const isTalking = useTalk(({ speakerId }) => speakerId === member.userId);
  const isConnected = useTeam(({ connection }) => connection === 'connected');
  const distance = useDistanceText(isOwn ? null : member.position);
  const isUnseen = !isOwn && hasTimedOut(member.lastSeenAtMs, nowMs);
  const symbol = isTalking
    ? { icon: AudioLines, color: hues.green }
    : getMemberSymbol(member.role, index, isUnseen);
  const details = [
    t(`team.members.${member.role}`),
    isOwn ? t('team.members.you') : formatAge(nowMs - member.lastSeenAtMs),
    isUnseen
      ? t('team.members.unseen')
      : !isOwn && !member.position && t('team.members.noPosition'),
  ];

  return (
    <Row gap="md" testID="team-member" style={styles.row}>
      <IconDisc {...symbol} />
      <Column grow gap="xxs">
        <Row gap="sm" justify="space-between" align="flex-start">
          <AppText
            variant="headline"
            color={isUnseen ? 'secondary' : 'text'}
            numberOfLines={2}
            style={styles.name}
          >
            {member.name}
          </AppText>
          <AppText variant="headline" color={isUnseen ? 'secondary' : 'accent'}>
            {distance}
          </AppText>
        </Row>
        <AppText variant="detail" color="secondary">
          {details.filter(Boolean).join(' · ')}
        </AppText>
      </Column>
      {onRemove && (
        <IconButton
          icon={UserMinus}
          label={t('team.members.remove', { name: member.name })}
          disabled={!isConnected}
          onPress={onRemove}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.row, paddingHorizontal: spacing.md, paddingVertical: spacing.md },
  name: { flexShrink: 1 },
});
