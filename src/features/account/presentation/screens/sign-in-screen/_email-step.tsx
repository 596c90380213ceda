import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/core/components/button';
import { ErrorNotice } from '@/core/components/error-notice';
import { useAsyncAction } from '@/core/errors/use-async-action';
import { FormField } from '@/core/forms/form-field';
import { t } from '@/core/i18n/translate';

import { emailSchema } from '../../../domain/user';
import { useSession } from '../../account-context';
import { OnboardingLayout } from '../../components/onboarding-layout';

const formSchema = z.object({ email: emailSchema });

interface EmailStepProps {
  readonly initialEmail: string;
  readonly isEmailLocked: boolean;
  readonly onCodeSent: (email: string) => void;
  readonly onCancel?: () => void;
}

export function EmailStep({ initialEmail, isEmailLocked, onCodeSent, onCancel }: EmailStepProps) {
  const requestCode = useSession((session) => session.requestCode);
  const { isBusy, error, run } = useAsyncAction();
  const { control, handleSubmit } = useForm({
    defaultValues: { email: initialEmail },
    resolver: zodResolver(formSchema, { error: () => t('account.signIn.invalidEmail') }),
  });
  const submit = () =>
    void handleSubmit(({ email }) =>
      run(() => requestCode(email).andTee(() => onCodeSent(email)))
    )();

  return (
    <OnboardingLayout
      tagline={t('account.signIn.tagline')}
      title={t('account.signIn.title')}
      message={t('account.signIn.message')}
      footer={
        <>
          <Button label={t('account.signIn.sendCode')} isBusy={isBusy} onPress={submit} />
          {onCancel && <Button label={t('common.cancel')} variant="plain" onPress={onCancel} />}
        </>
      }
    >
      <FormField
        control={control}
        name="email"
        label={t('account.signIn.email')}
        readOnly={isEmailLocked}
        hint={isEmailLocked ? t('account.expired.emailLocked') : undefined}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      <ErrorNotice error={error} />
    </OnboardingLayout>
  );
}
