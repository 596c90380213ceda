import CloudDownload from 'lucide-react-native/icons/cloud-download';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import { StyleSheet } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Badge } from '@/core/components/badge';
import { IconDisc } from '@/core/components/icon-disc';
import { Column, Row } from '@/core/components/layout';
import { Card } from '@/core/components/section';
import { t } from '@/core/i18n/translate';
import { hues, spacing } from '@/core/theme/tokens';
import { useFormatter } from '@/features/settings/presentation/settings-context';

import type { OfflineRegion } from '../../../domain/offline-region';
import { formatExtent, formatSize } from '../../describe-region';
import { RegionActions } from './_region-actions';
import { RegionStatus } from './_region-status';

export function RegionCard({ region }: { readonly region: OfflineRegion }) {
  const format = useFormatter();
  const isComplete = region.downloadedAtMs !== null;
  const size = formatSize(region.sizeBytes);

  return (
    <Card testID="region-card" style={styles.card}>
      <Row gap="md">
        <IconDisc
          icon={isComplete ? MapPinned : CloudDownload}
          color={isComplete ? hues.green : hues.blue}
        />
        <Column grow>
          <AppText role="heading" variant="headline">
            {region.name}
          </AppText>
          <AppText variant="detail" color="secondary">
            {formatExtent(region.box, format)} ·{' '}
            {isComplete ? size : t('offline.estimate', { size })}
          </AppText>
        </Column>
      </Row>
      <Row wrap gap="xs">
        {region.layers.map(({ id }) => (
          <Badge key={id} tone="accent" label={t(`map.layers.${id}`)} />
        ))}
        <Badge label={t('offline.warningData')} />
      </Row>
      <RegionStatus region={region} />
      <RegionActions region={region} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
