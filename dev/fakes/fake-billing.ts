import axios from 'axios';
import { ResultAsync } from 'neverthrow';

import { createAppError } from '@/core/errors/app-error';
import { type CreateBilling, createStorelessBilling } from '@/core/platform/billing';

/** A store that charges nothing, and reports each purchase to the dev server. */
export function createFakeBilling(apiBaseUrl: string): CreateBilling {
  return (account) => ({
    ...createStorelessBilling(account),
    prices: { pro: 'Free (simulated)', crewAddon: 'Free (simulated)' },
    purchase: (productId) =>
      ResultAsync.fromPromise(
        axios.post(`${apiBaseUrl}/dev/purchases`, { accountId: account.accountId, productId }),
        (cause) => createAppError('offline', `Purchase of "${productId}" failed`, cause)
      ).andThen(account.getEntitlement),
  });
}
