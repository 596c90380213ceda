import { useMemo } from 'react';
import { useStore } from 'zustand';

import { createRequiredContext } from '@/core/context/create-required-context';
import { usePlatform } from '@/core/context/platform-context';
import type { LatLon } from '@/core/geo/coordinates';
import { useToast } from '@/core/toast/toast-context';
import { computeDeclinationDeg } from '@/core/units/declination';
import { createFormatter, type Formatter } from '@/core/units/formatter';

import type { Settings } from '../domain/settings';
import type { FormatterStore } from './stores/formatter-store';
import type { SettingsStore } from './stores/settings-store';

export const [SettingsContext, useSettingsFeature] = createRequiredContext<{
  readonly store: SettingsStore;
  readonly formatterStore: FormatterStore;
}>('SettingsContext');

/** Returns one setting, and a setter that shows a failed save. */
export function useSetting<Key extends keyof Settings>(
  key: Key
): [Settings[Key], (value: Settings[Key]) => void] {
  const { store } = useSettingsFeature();
  const { showFailure } = useToast();
  const value = useStore(store, ({ settings }) => settings[key]);
  return [value, (newValue) => store.getState().saveSetting(key, newValue).orTee(showFailure)];
}

/** Returns the formatter for the user's units and north reference. */
export function useFormatter(): Formatter {
  return useStore(useSettingsFeature().formatterStore, ({ format }) => format);
}

/** Like `useFormatter`, with the magnetic declination at `position`, which may be far from the phone. */
export function useFormatterAt(position: LatLon | undefined): Formatter {
  const { clock } = usePlatform();
  const [units] = useSetting('units');
  const [northReference] = useSetting('northReference');
  return useMemo(() => {
    const isMagnetic = northReference === 'magnetic' && position !== undefined;
    return createFormatter(
      units,
      isMagnetic ? computeDeclinationDeg(position, clock.nowMs()) : null
    );
  }, [units, northReference, position, clock]);
}
