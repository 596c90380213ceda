import { useStore } from 'zustand';

import type { Option } from '@/core/components/option';
import { t } from '@/core/i18n/translate';
import { useBalloonsFeature } from '@/features/balloons/presentation/balloons-context';

function useAllProfiles() {
  return useStore(useBalloonsFeature().profileStore, ({ profilesById }) => profilesById);
}

/** Includes deleted profiles, because a logbook outlives its balloons. They come last. */
export function useBalloonOptions(): Option<string>[] {
  return [...useAllProfiles().values()]
    .sort((first, second) => Number(first.isDeleted) - Number(second.isDeleted))
    .map(({ id, name, isDeleted }) => ({
      value: id,
      label: name,
      description: isDeleted ? t('logbook.deletedBalloon') : undefined,
    }));
}

export function describeBalloon(options: readonly Option<string>[], id: string | null): string {
  return options.find(({ value }) => value === id)?.label ?? t('logbook.noBalloon');
}
