import { t } from '@/core/i18n/translate';

import type { Plan } from '../domain/plan';

export function describePlan(plan: Plan): string {
  return plan.status === 'trial'
    ? t('subscription.plans.trial', { count: plan.daysLeft })
    : t(`subscription.plans.${plan.status}`);
}
