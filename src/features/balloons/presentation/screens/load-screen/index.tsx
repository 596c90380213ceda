import { router } from 'expo-router';
import Scale from 'lucide-react-native/icons/scale';
import { useState } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/core/components/button';
import { EmptyState } from '@/core/components/empty-state';
import { Screen } from '@/core/components/screen';
import { t } from '@/core/i18n/translate';

import { useBalloonsFeature } from '../../balloons-context';
import { LoadCalculator } from './_load-calculator';

export function LoadScreen() {
  const { profiles, selectedId } = useStore(useBalloonsFeature().profileStore);
  const [balloonId, setBalloonId] = useState(selectedId);
  const profile = profiles.find(({ id }) => id === balloonId) ?? profiles[0];
  if (profile) return <LoadCalculator profile={profile} onChangeBalloon={setBalloonId} />;
  return (
    <Screen title={t('balloons.load.title')}>
      <EmptyState
        icon={Scale}
        title={t('balloons.load.emptyTitle')}
        message={t('balloons.load.emptyMessage')}
      >
        <Button label={t('balloons.add')} onPress={() => router.push('/balloons/new')} />
      </EmptyState>
    </Screen>
  );
}
