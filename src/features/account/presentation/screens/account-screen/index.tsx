import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';

import { Button } from '@/core/components/button';
import { ErrorNotice } from '@/core/components/error-notice';
import { ListRow } from '@/core/components/list-row';
import { Notice } from '@/core/components/notice';
import { Screen } from '@/core/components/screen';
import { RowGroup } from '@/core/components/section';
import { useDisclosure } from '@/core/components/use-disclosure';
import { useAsyncAction } from '@/core/errors/use-async-action';
import { UnsavedChangesGuard } from '@/core/forms/unsaved-changes-guard';
import { t } from '@/core/i18n/translate';
import { hues } from '@/core/theme/tokens';
import { useToast } from '@/core/toast/toast-context';
import { useRecording } from '@/features/recording/presentation/recording-context';

import { useSession, useUser } from '../../account-context';
import { ProfileFields, useProfileForm } from '../../components/profile-fields';
import { DeleteAccountDialog } from './_delete-account-dialog';
import { SignOutDialog } from './_sign-out-dialog';

export function AccountScreen() {
  const user = useUser();
  const updateProfile = useSession((session) => session.updateProfile);
  const isAirborne = useRecording(({ state }) => state.phase === 'airborne');
  const {
    control,
    handleSubmit,
    reset,
    formState: { isDirty },
  } = useProfileForm(user);
  const { isBusy, error, run } = useAsyncAction();
  const { showSuccess } = useToast();
  const signOut = useDisclosure();
  const deletion = useDisclosure();

  const save = handleSubmit((profile) =>
    run(() =>
      updateProfile(profile).andTee(() => {
        reset(profile);
        showSuccess(t('account.manage.saved'));
      })
    )
  );

  if (isAirborne) {
    return (
      <Screen title={t('account.manage.title')} subtitle={user.email}>
        <Notice title={t('account.manage.airborneTitle')} message={t('account.manage.airborne')} />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('account.manage.title')}
      subtitle={user.email}
      footer={
        isDirty && (
          <>
            <ErrorNotice error={error} />
            <Button label={t('common.save')} isBusy={isBusy} onPress={() => void save()} />
          </>
        )
      }
    >
      <ProfileFields
        control={control}
        hasHadTrial={user.trialEndsAt !== null || user.entitlement === 'pro'}
      />
      <RowGroup>
        <ListRow
          icon={LogOut}
          iconColor={hues.slate}
          title={t('account.signOut.action')}
          onPress={signOut.open}
        />
        <ListRow
          icon={Trash}
          iconColor={hues.red}
          isDestructive
          title={t('account.deletion.action')}
          onPress={deletion.open}
        />
      </RowGroup>
      {signOut.isOpen && <SignOutDialog onClose={signOut.close} />}
      {deletion.isOpen && <DeleteAccountDialog onClose={deletion.close} />}
      <UnsavedChangesGuard isActive={isDirty} />
    </Screen>
  );
}
