import type { Option } from '@/core/components/option';
import { t } from '@/core/i18n/translate';

export function useBalloonOptions(): Option<string>[] {
  return [];
}

export function describeBalloon(options: readonly Option<string>[], id: string | null): string {
  if (id === null) return t('logbook.noBalloon');
  return options.find(({ value }) => value === id)?.label ?? t('logbook.deletedBalloon');
}
