import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';

import { Notice } from '@/core/components/notice';
import { Screen } from '@/core/components/screen';
import { t } from '@/core/i18n/translate';
import { SessionExpiredNotice } from '@/features/account/presentation/components/session-expired-notice';

import { normalizeTeamCode } from '../../../domain/team';
import { ChaseIllustration } from '../../components/chase-illustration';
import { JoinForm } from '../../components/join-form';
import { useTeamRole, useTeamSession } from '../../team-context';

const showTeamTab = () => router.dismissTo('/team');

/** Opened by an invite link. It asks first, because joining shares the user's position. */
export function JoinScreen() {
  const code = normalizeTeamCode(useLocalSearchParams<{ code: string }>().code);
  const role = useTeamRole();
  const isMember = useTeamSession(({ team }) => team.code === code);
  useEffect(() => {
    if (isMember) showTeamTab();
  }, [isMember]);

  return (
    <Screen title={t('team.join.inviteTitle')}>
      <SessionExpiredNotice />
      <ChaseIllustration
        title={t('team.join.inviteMessage')}
        message={t('team.start.crewMessage')}
      />
      {role === 'crew' && <Notice tone="caution" message={t('team.join.leavesCurrent')} />}
      {role === 'pilot' ? (
        <Notice tone="caution" message={t('team.join.errors.already_in_team')} />
      ) : (
        <JoinForm key={code} initialCode={code} onJoined={showTeamTab} />
      )}
    </Screen>
  );
}
