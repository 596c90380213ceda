import { router } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';

import { ConfirmDialog } from '@/core/components/confirm-dialog';
import { ListRow } from '@/core/components/list-row';
import { RowGroup, Section } from '@/core/components/section';
import { useNowMs } from '@/core/context/use-now-ms';
import { t } from '@/core/i18n/translate';
import { SECOND_MS } from '@/core/units/time-format';

import { MAX_SLOT_COUNT, type Member } from '../../../domain/team';
import { useTeam, useTeamSession } from '../../team-context';
import { MemberRow } from './_member-row';

export function MemberList({ canManage }: { readonly canManage: boolean }) {
  const members = useTeamSession((session) => session.members) ?? [];
  const maxSlots = useTeamSession(({ team }) => team.maxSlots) ?? 0;
  const removeMember = useTeam((team) => team.removeMember);
  const nowMs = useNowMs(SECOND_MS);
  const [memberToRemove, setMemberToRemove] = useState<Member | null>(null);
  const canAddSlots = canManage && members.length >= maxSlots && maxSlots < MAX_SLOT_COUNT;

  return (
    <Section footnote={members.length <= 1 ? t('team.invite.waiting') : undefined}>
      <RowGroup>
        {members.map((member, index) => (
          <MemberRow
            key={member.userId}
            member={member}
            index={index}
            nowMs={nowMs}
            onRemove={
              canManage && member.role === 'crew' ? () => setMemberToRemove(member) : undefined
            }
          />
        ))}
        {canAddSlots && (
          <ListRow
            icon={UserPlus}
            title={t('team.members.addSlots')}
            onPress={() => router.push('/paywall')}
          />
        )}
      </RowGroup>
      {memberToRemove && (
        <ConfirmDialog
          isDestructive
          title={t('team.members.removeTitle', { name: memberToRemove.name })}
          message={t('team.members.removeMessage')}
          confirmLabel={t('team.members.removeConfirm')}
          onConfirm={() => removeMember(memberToRemove.userId)}
          onClose={() => setMemberToRemove(null)}
        />
      )}
    </Section>
  );
}
