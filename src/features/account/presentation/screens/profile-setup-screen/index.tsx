import { Button } from '@/core/components/button';
import { ErrorNotice } from '@/core/components/error-notice';
import { useAsyncAction } from '@/core/errors/use-async-action';
import { t } from '@/core/i18n/translate';

import { useSession, useUser } from '../../account-context';
import { OnboardingLayout } from '../../components/onboarding-layout';
import { ProfileFields, useProfileForm } from '../../components/profile-fields';

export function ProfileSetupScreen() {
  const { updateProfile, signOut } = useSession((session) => session);
  const { control, handleSubmit } = useProfileForm(useUser());
  const { isBusy, error, run } = useAsyncAction();
  const submit = () => void handleSubmit((profile) => run(() => updateProfile(profile)))();

  return (
    <OnboardingLayout
      title={t('account.profile.title')}
      message={t('account.profile.message')}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button label={t('common.continue')} isBusy={isBusy} onPress={submit} />
          <Button label={t('account.code.changeEmail')} variant="plain" onPress={signOut} />
        </>
      }
    >
      <ProfileFields control={control} />
    </OnboardingLayout>
  );
}
