import { router } from 'expo-router';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Plus from 'lucide-react-native/icons/plus';

import { AppText } from '@/core/components/app-text';
import { Button } from '@/core/components/button';
import { EmptyState } from '@/core/components/empty-state';
import { Column } from '@/core/components/layout';
import { Screen } from '@/core/components/screen';
import { t } from '@/core/i18n/translate';

import { MAX_REGION_COUNT } from '../../../domain/offline-region';
import { formatSize } from '../../describe-region';
import { useOfflineFeature, useRegions } from '../../offline-context';
import { OverviewMap } from './_overview-map';
import { RegionCard } from './_region-card';

export function RegionsScreen() {
  const { regionTiles } = useOfflineFeature();
  const regions = useRegions((store) => store.regions);
  const isFull = regions.length >= MAX_REGION_COUNT;
  const usedBytes = regions.reduce(
    (sum, { sizeBytes, downloadedAtMs, download }) =>
      sum + sizeBytes * (downloadedAtMs === null ? (download?.fraction ?? 0) : 1),
    0
  );

  return (
    <Screen
      title={t('offline.title')}
      subtitle={t('offline.storage', {
        used: formatSize(usedBytes),
        free: formatSize(regionTiles.getFreeSpaceBytes()),
      })}
      footer={
        <>
          {isFull && (
            <AppText variant="footnote" color="secondary" align="center">
              {t('offline.full', { count: MAX_REGION_COUNT })}
            </AppText>
          )}
          <Button
            icon={Plus}
            label={t('offline.add')}
            disabled={isFull}
            onPress={() => router.push('/offline-regions/new')}
          />
        </>
      }
    >
      {regions.length === 0 ? (
        <EmptyState
          icon={CloudDownload}
          title={t('offline.empty.title')}
          message={t('offline.empty.message')}
        />
      ) : (
        <Column gap="md">
          <OverviewMap />
          {regions.map((region) => (
            <RegionCard key={region.id} region={region} />
          ))}
        </Column>
      )}
    </Screen>
  );
}
