import Plus from 'lucide-react-native/icons/plus';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { Button } from '@/core/components/button';
import { ErrorNotice } from '@/core/components/error-notice';
import { Notice } from '@/core/components/notice';
import { Screen } from '@/core/components/screen';
import { Section } from '@/core/components/section';
import { useIsOnline } from '@/core/context/use-is-online';
import { useAsyncAction } from '@/core/errors/use-async-action';
import { t } from '@/core/i18n/translate';
import { useUser } from '@/features/account/presentation/account-context';
import { SessionExpiredNotice } from '@/features/account/presentation/components/session-expired-notice';
import { useProGate } from '@/features/subscription/presentation/use-pro-gate';

import { ChaseIllustration } from '../../components/chase-illustration';
import { JoinForm } from '../../components/join-form';
import { useTeam } from '../../team-context';
import { useTeamPermissions } from '../../use-team-permissions';

function CreateTeam() {
  const create = useTeam((team) => team.create);
  const requestPermissions = useTeamPermissions();
  const { isBusy, error, run } = useAsyncAction();
  const runWithPro = useProGate();
  const createTeam = () => runWithPro(() => run(() => create().andTee(requestPermissions)));
  return (
    <Section footnote={t('team.start.createFootnote')}>
      <Button icon={Plus} label={t('team.start.create')} isBusy={isBusy} onPress={createTeam} />
      <ErrorNotice error={error} />
    </Section>
  );
}

export function NoTeam() {
  const isPilot = useUser().role === 'pilot';
  const isOnline = useIsOnline();
  const endReason = useTeam(({ state }) => (state.status === 'none' ? state.endReason : null));

  return (
    <Screen isTab title={t('common.tabs.team')}>
      <SessionExpiredNotice />
      {endReason && <Notice message={t(`team.start.${endReason}`)} />}
      {!isOnline && <Notice tone="neutral" icon={WifiOff} message={t('errors.offline')} />}
      <ChaseIllustration
        title={t('team.start.title')}
        message={t(isPilot ? 'team.start.pilotMessage' : 'team.start.crewMessage')}
      />
      {isPilot && <CreateTeam />}
      <Section title={isPilot ? t('team.start.joinTitle') : undefined}>
        <JoinForm variant={isPilot ? 'secondary' : 'primary'} />
      </Section>
    </Screen>
  );
}
