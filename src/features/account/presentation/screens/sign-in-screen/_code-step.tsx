import { useState } from 'react';

import { AppText } from '@/core/components/app-text';
import { Button } from '@/core/components/button';
import { CodeField } from '@/core/components/code-field';
import { ErrorNotice } from '@/core/components/error-notice';
import { Column } from '@/core/components/layout';
import { useNowMs } from '@/core/context/use-now-ms';
import { useAsyncAction } from '@/core/errors/use-async-action';
import { t } from '@/core/i18n/translate';
import { sizes } from '@/core/theme/tokens';
import { useToast } from '@/core/toast/toast-context';
import { SECOND_MS } from '@/core/units/time-format';

import { SIGN_IN_CODE_LENGTH } from '../../../domain/user';
import { useSession } from '../../account-context';
import { OnboardingLayout } from '../../components/onboarding-layout';

const RESEND_DELAY_MS = 30 * SECOND_MS;

interface CodeStepProps {
  readonly email: string;
  readonly onChangeEmail: () => void;
  readonly onSignedIn?: () => void;
}

export function CodeStep({ email, onChangeEmail, onSignedIn }: CodeStepProps) {
  const { requestCode, verifyCode } = useSession((session) => session);
  const { showSuccess } = useToast();
  const { isBusy, error, run, clearError } = useAsyncAction();
  const nowMs = useNowMs(SECOND_MS);
  const [sentAtMs, setSentAtMs] = useState(nowMs);
  const [code, setCode] = useState('');
  const resendInS = Math.ceil((sentAtMs + RESEND_DELAY_MS - nowMs) / SECOND_MS);
  const isCodeWrong = error?.code === 'invalid_code';

  const verify = (fullCode: string) =>
    run(() => verifyCode(email, fullCode).andTee(() => onSignedIn?.()));

  function changeCode(text: string): void {
    const digits = text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
    if (digits === code) return;
    setCode(digits);
    clearError();
    if (digits.length === SIGN_IN_CODE_LENGTH) verify(digits);
  }

  const resend = () =>
    run(() =>
      requestCode(email).andTee(() => {
        setSentAtMs(nowMs);
        setCode('');
        showSuccess(t('account.code.resent'));
      })
    );

  return (
    <OnboardingLayout
      title={t('account.code.title')}
      message={t('account.code.message', { email })}
      footer={
        <>
          <Button
            label={t('account.code.submit')}
            isBusy={isBusy}
            disabled={code.length < SIGN_IN_CODE_LENGTH}
            onPress={() => verify(code)}
          />
          <Button label={t('account.code.changeEmail')} variant="plain" onPress={onChangeEmail} />
        </>
      }
    >
      <CodeField
        autoFocus
        label={t('account.code.label')}
        length={SIGN_IN_CODE_LENGTH}
        value={code}
        onChangeText={changeCode}
        error={isCodeWrong ? t('account.code.wrong') : undefined}
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <ErrorNotice error={isCodeWrong ? null : error} />
      {resendInS > 0 ? (
        <Column justify="center" style={{ minHeight: sizes.control }}>
          <AppText color="secondary" align="center">
            {t('account.code.resendIn', { seconds: resendInS })}
          </AppText>
        </Column>
      ) : (
        <Button
          label={t('account.code.resend')}
          variant="secondary"
          disabled={isBusy}
          onPress={resend}
        />
      )}
    </OnboardingLayout>
  );
}
