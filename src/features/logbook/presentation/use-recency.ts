import { format } from 'date-fns/format';
import { startOfDay } from 'date-fns/startOfDay';
import { useCallback } from 'react';

import { useNowMs } from '@/core/context/use-now-ms';
import { t } from '@/core/i18n/translate';
import { MINUTE_MS } from '@/core/units/time-format';
import { useSetting } from '@/features/settings/presentation/settings-context';

import { evaluateRecency, type Validity } from '../domain/recency/evaluate-recency';
import { useLogbookFeature } from './logbook-context';
import { useLogbookQuery } from './use-logbook-query';

/** Evaluates the pilot's chosen rule for today. */
export function useRecency() {
  const { index } = useLogbookFeature();
  const [rule] = useSetting('recencyRule');
  const todayMs = startOfDay(useNowMs(MINUTE_MS)).getTime();
  return useLogbookQuery(
    useCallback(() => evaluateRecency(index, rule, todayMs), [index, rule, todayMs])
  );
}

export const formatExpiryDate = (timeMs: number) => format(timeMs, 'd MMM yyyy');

export function describeRecency({ isCurrent, expiresAtMs }: Validity): string {
  return isCurrent && expiresAtMs !== null
    ? t('logbook.recency.currentThrough', { date: formatExpiryDate(expiresAtMs) })
    : t('logbook.recency.notCurrent');
}
