import type { Option } from '@/core/components/option';
import { t } from '@/core/i18n/translate';

export function createYearOptions(years: readonly number[]): Option<number | null>[] {
  return [
    { value: null, label: t('logbook.search.allYears') },
    ...years.map((year) => ({ value: year, label: String(year) })),
  ];
}
