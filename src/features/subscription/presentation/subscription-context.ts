import { createRequiredContext } from '@/core/context/create-required-context';
import { useNowMs } from '@/core/context/use-now-ms';
import type { Billing } from '@/core/platform/billing';
import { MINUTE_MS } from '@/core/units/time-format';
import { useUser } from '@/features/account/presentation/account-context';

import { type Plan, resolvePlan } from '../domain/plan';

export const [SubscriptionContext, useSubscriptionFeature] = createRequiredContext<{
  readonly billing: Billing;
}>('SubscriptionContext');

export function usePlan(): Plan {
  return resolvePlan(useUser(), useNowMs(MINUTE_MS));
}
