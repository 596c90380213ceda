import { useState } from 'react';

import { navigateBack } from '@/core/components/back-button';

import { useUser } from '../../account-context';
import { CodeStep } from './_code-step';
import { EmailStep } from './_email-step';

interface SignInScreenProps {
  readonly initialEmail?: string;
  /** Called on cancelling and after signing in; without it there is no way back. */
  readonly onClose?: () => void;
}

export function SignInScreen({ initialEmail = '', onClose }: SignInScreenProps) {
  const [step, setStep] = useState({ email: initialEmail, isCodeSent: false });
  return step.isCodeSent ? (
    <CodeStep
      email={step.email}
      onSignedIn={onClose}
      onChangeEmail={() => setStep({ ...step, isCodeSent: false })}
    />
  ) : (
    <EmailStep
      initialEmail={step.email}
      onCancel={onClose}
      onCodeSent={(email) => setStep({ email, isCodeSent: true })}
    />
  );
}

/** Renews an expired session without leaving the open account. */
export function SignInAgainScreen() {
  return <SignInScreen initialEmail={useUser().email} onClose={navigateBack} />;
}
