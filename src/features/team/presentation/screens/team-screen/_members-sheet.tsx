import LogOut from 'lucide-react-native/icons/log-out';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { Button } from '@/core/components/button';
import { ConfirmDialog } from '@/core/components/confirm-dialog';
import { Notice } from '@/core/components/notice';
import { Sheet } from '@/core/components/sheet';
import { useDisclosure } from '@/core/components/use-disclosure';
import { t } from '@/core/i18n/translate';
import type { Role } from '@/features/account/domain/user';
import { SessionExpiredNotice } from '@/features/account/presentation/components/session-expired-notice';

import { LocationNotice } from '../../components/location-notice';
import { NoticeBanner } from '../../components/notice-banner';
import { PilotRetrieveActions } from '../../components/pilot-retrieve-actions';
import { useTeam, useTeamSession } from '../../team-context';
import { MemberList } from './_member-list';
import { RetrieveTargets } from './_retrieve-targets';
import { SlotMeter } from './_slot-meter';

export const INITIAL_DETENT = 0.55;
const DETENTS = [0.2, INITIAL_DETENT, 1];

export function MembersSheet({ role }: { readonly role: Role }) {
  const leave = useTeam((team) => team.leave);
  const isDisconnected = useTeam(({ connection }) => connection === 'disconnected');
  // The pilot holds a slot from the start, before the first list of members has arrived.
  const used = useTeamSession(({ members }) => Math.max(1, members.length)) ?? 0;
  const limit = useTeamSession(({ team }) => team.maxSlots) ?? 0;
  const leaveDialog = useDisclosure();

  return (
    <>
      <Sheet
        title={t('common.tabs.team')}
        subtitle={t('team.members.slots', { used, limit })}
        actions={<SlotMeter used={used} limit={limit} />}
        detents={DETENTS}
      >
        <NoticeBanner />
        <SessionExpiredNotice />
        <LocationNotice />
        {isDisconnected && (
          <Notice tone="caution" icon={WifiOff} message={t('team.connection.lost')} />
        )}
        <MemberList canManage={role === 'pilot'} />
        {role === 'pilot' ? <PilotRetrieveActions /> : <RetrieveTargets />}
        <Button
          icon={LogOut}
          variant="neutral"
          label={t(`team.leave.${role}.action`)}
          onPress={leaveDialog.open}
        />
      </Sheet>
      {leaveDialog.isOpen && (
        <ConfirmDialog
          isDestructive
          title={t(`team.leave.${role}.title`)}
          message={t(`team.leave.${role}.message`)}
          confirmLabel={t(`team.leave.${role}.confirm`)}
          onConfirm={leave}
          onClose={leaveDialog.close}
        />
      )}
    </>
  );
}
