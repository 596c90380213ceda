import { router } from 'expo-router';

import { usePlatform } from '@/core/context/platform-context';
import { useUser } from '@/features/account/presentation/account-context';

import { hasFullAccess, resolvePlan } from '../domain/plan';

/** Returns a function that runs `action` during the trial and with pro, and else opens the paywall. */
export function useProGate(): (action: () => void) => void {
  const user = useUser();
  const { clock } = usePlatform();
  return (action) => {
    if (hasFullAccess(resolvePlan(user, clock.nowMs()))) action();
    else router.push('/paywall');
  };
}
