import { router } from 'expo-router';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Plus from 'lucide-react-native/icons/plus';

import { Button } from '@/core/components/button';
import { EmptyState } from '@/core/components/empty-state';
import { Screen } from '@/core/components/screen';
import { t } from '@/core/i18n/translate';

import { useSensitiveAreas } from '../../hazards-context';
import { AreaList } from './_area-list';

export function SensitiveAreasScreen() {
  const { areas, error } = useSensitiveAreas((state) => state);
  const isEmpty = areas.length === 0;
  return (
    <Screen
      title={t('hazards.areas.title')}
      subtitle={isEmpty ? undefined : t('hazards.areas.count', { count: areas.length })}
      scrolls={isEmpty}
      footer={
        <Button
          icon={Plus}
          label={t('hazards.areas.add')}
          onPress={() => router.push('/sensitive-areas/new')}
        />
      }
    >
      {!isEmpty && <AreaList areas={areas} />}
      {isEmpty && error && (
        <EmptyState
          icon={HardDrive}
          title={t('hazards.areas.unreadableTitle')}
          message={t('hazards.areas.unreadableMessage')}
        />
      )}
      {isEmpty && !error && (
        <EmptyState
          icon={PawPrint}
          title={t('hazards.areas.emptyTitle')}
          message={t('hazards.areas.emptyMessage')}
        />
      )}
    </Screen>
  );
}
