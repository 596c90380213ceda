import { router } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Plus from 'lucide-react-native/icons/plus';

import { Button } from '@/core/components/button';
import { EmptyState } from '@/core/components/empty-state';
import { IconButton } from '@/core/components/icon-button';
import { Screen } from '@/core/components/screen';
import { t } from '@/core/i18n/translate';

import { useSensitiveAreas } from '../../hazards-context';
import { AreaList } from './_area-list';

const openImport = () => router.push('/sensitive-areas/import');

export function SensitiveAreasScreen() {
  const { areas, error } = useSensitiveAreas((state) => state);
  const isEmpty = areas.length === 0;
  return (
    <Screen
      title={t('hazards.areas.title')}
      subtitle={isEmpty ? undefined : t('hazards.areas.count', { count: areas.length })}
      actions={
        !isEmpty && (
          <IconButton icon={FileUp} label={t('hazards.areas.import')} onPress={openImport} />
        )
      }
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
        >
          <Button
            variant="secondary"
            icon={FileUp}
            label={t('hazards.areas.import')}
            onPress={openImport}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
