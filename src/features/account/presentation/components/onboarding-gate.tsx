import { type ReactNode, useState } from 'react';

import { useLocation } from '@/features/recording/presentation/recording-context';

import { findOnboardingStep } from '../../domain/user';
import { useSession, useUser } from '../account-context';
import { DisclaimerScreen } from '../screens/disclaimer-screen';
import { LocationScreen } from '../screens/location-screen';
import { ProfileSetupScreen } from '../screens/profile-setup-screen';
import { SignInScreen } from '../screens/sign-in-screen';

/** Shows `children` once the name, the role, the disclaimer and the location request are done. */
export function OnboardingGate({ children }: { readonly children: ReactNode }) {
  const user = useUser();
  const isExpired = useSession(({ state }) => state.status === 'expired');
  const { permission, requestPermission } = useLocation((location) => location);
  const [hasRequestedLocation, setHasRequestedLocation] = useState(false);
  const step = findOnboardingStep(user);

  function requestLocation(): void {
    void requestPermission().then(() => setHasRequestedLocation(true));
  }

  if (step !== null && isExpired) return <SignInScreen initialEmail={user.email} />;
  if (step === 'profile') return <ProfileSetupScreen />;
  if (step === 'disclaimer') return <DisclaimerScreen />;
  if (permission === 'loading') return null;
  if (permission === 'undetermined' && !hasRequestedLocation)
    return <LocationScreen onContinue={requestLocation} />;
  return children;
}
