import { err, ok, type Result } from 'neverthrow';

import { type AppError, createAppError } from '@/core/errors/app-error';
import type { Entitlement } from '@/core/platform/billing';

import type { AccountContext } from '../account-context';

export function createSubscriptionFeature({ platform, userId, sessionStore }: AccountContext) {
  const { refreshUser, startTrial } = sessionStore.getState();

  function readEntitlement(): Result<Entitlement, AppError> {
    const { state } = sessionStore.getState();
    return state.status === 'signedOut'
      ? err(createAppError('unauthorized', `Account ${userId} has signed out`))
      : ok(state.user);
  }

  const billing = platform.createBilling({
    accountId: userId,
    getEntitlement: () => refreshUser().andThen(readEntitlement),
    startTrial: () => startTrial().andThen(readEntitlement),
  });
  return { billing };
}
