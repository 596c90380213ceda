import CircleCheck from 'lucide-react-native/icons/circle-check';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { AppText } from '@/core/components/app-text';
import { Badge } from '@/core/components/badge';
import { Column, Row } from '@/core/components/layout';
import { Notice } from '@/core/components/notice';
import { ProgressBar } from '@/core/components/progress-bar';
import { useNowMs } from '@/core/context/use-now-ms';
import type { AppError } from '@/core/errors/app-error';
import { describeError } from '@/core/i18n/describe-error';
import { t } from '@/core/i18n/translate';
import { DAY_MS, formatAge, MINUTE_MS } from '@/core/units/time-format';

import type { OfflineRegion } from '../../../domain/offline-region';
import { useRegions } from '../../offline-context';

/** Airspace is republished every 28 days. */
const OUTDATED_AGE_MS = 28 * DAY_MS;

export function RegionStatus({ region }: { readonly region: OfflineRegion }) {
  const activity = useRegions(({ activities }) => activities[region.id]);
  const { download, downloadedAtMs } = region;
  const stage = downloadedAtMs === null ? 'first' : 'update';
  const label = t(`offline.status.${stage}.${activity?.status ?? 'cancelled'}`);

  return (
    <>
      {downloadedAtMs !== null && <RegionAge downloadedAtMs={downloadedAtMs} />}
      {download && (
        <Column gap="xs">
          <Row justify="space-between">
            <AppText variant="tag">{label}</AppText>
            <AppText variant="tag" color="secondary">
              {t('offline.percent', { percent: Math.floor(download.fraction * 100) })}
            </AppText>
          </Row>
          <ProgressBar fraction={download.fraction} label={label} />
        </Column>
      )}
      {activity?.status === 'failed' && <FailureNotice error={activity.error} />}
    </>
  );
}

function RegionAge({ downloadedAtMs }: { readonly downloadedAtMs: number }) {
  const ageMs = Math.max(0, useNowMs(MINUTE_MS) - downloadedAtMs);
  return (
    <Row wrap gap="sm">
      {ageMs < OUTDATED_AGE_MS ? (
        <Badge tone="success" icon={CircleCheck} label={t('offline.status.ready')} />
      ) : (
        <Badge tone="caution" label={t('offline.status.outdated')} />
      )}
      <AppText variant="footnote" color="secondary">
        {t('offline.status.age', { age: formatAge(ageMs) })}
      </AppText>
    </Row>
  );
}

function FailureNotice({ error }: { readonly error: AppError }) {
  switch (error.kind) {
    case 'offline':
    case 'timeout':
      return <Notice tone="neutral" icon={WifiOff} message={t('offline.failure.offline')} />;
    case 'storage':
    case 'forbidden':
    case 'unavailable':
      return <Notice tone="caution" message={t(`offline.failure.${error.kind}`)} />;
    default:
      return <Notice tone="caution" message={describeError(error)} />;
  }
}
