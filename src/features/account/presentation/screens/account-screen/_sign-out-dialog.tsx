import { useStore } from 'zustand';

import { ConfirmDialog } from '@/core/components/confirm-dialog';
import { t } from '@/core/i18n/translate';
import { useToast } from '@/core/toast/toast-context';
import { useSyncFeature } from '@/features/sync/presentation/sync-context';

import { useSession, useUser } from '../../account-context';

export function SignOutDialog({ onClose }: { readonly onClose: () => void }) {
  const { email } = useUser();
  const signOut = useSession((session) => session.signOut);
  const count = useStore(useSyncFeature().store, ({ unsyncedCount }) => unsyncedCount);
  const { showFailure } = useToast();
  return (
    <ConfirmDialog
      title={t('account.signOut.title')}
      message={
        count > 0 ? t('account.signOut.unsynced', { count, email }) : t('account.signOut.synced')
      }
      confirmLabel={t('account.signOut.action')}
      isDestructive={count > 0}
      onConfirm={() => signOut().orTee(showFailure)}
      onClose={onClose}
    />
  );
}
