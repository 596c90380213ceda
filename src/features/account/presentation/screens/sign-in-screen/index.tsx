import { useState } from 'react';

import { navigateBack } from '@/core/components/back-button';
import { useRecording } from '@/features/recording/presentation/recording-context';

import { useUser } from '../../account-context';
import { CodeStep } from './_code-step';
import { EmailStep } from './_email-step';

interface SignInScreenProps {
  readonly initialEmail?: string;
  readonly isEmailLocked?: boolean;
  /** Called on cancelling and after signing in; without it there is no way back. */
  readonly onClose?: () => void;
}

export function SignInScreen({
  initialEmail = '',
  isEmailLocked = false,
  onClose,
}: SignInScreenProps) {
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
      isEmailLocked={isEmailLocked}
      onCancel={onClose}
      onCodeSent={(email) => setStep({ email, isCodeSent: true })}
    />
  );
}

/** Renews an expired session without leaving the open account. */
export function SignInAgainScreen() {
  const { email } = useUser();
  // Signing in to another account would end the flight.
  const isAirborne = useRecording(({ state }) => state.phase === 'airborne');
  return <SignInScreen initialEmail={email} isEmailLocked={isAirborne} onClose={navigateBack} />;
}
