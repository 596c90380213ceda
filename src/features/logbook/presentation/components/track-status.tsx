import CloudDownload from 'lucide-react-native/icons/cloud-download';

import { LoadingState } from '@/core/components/empty-state';
import { Notice } from '@/core/components/notice';
import { describeError } from '@/core/i18n/describe-error';
import { t } from '@/core/i18n/translate';

import type { OpenFlight } from './with-flight';

/** Stands in for what needs the track's points; renders nothing once they have loaded. */
export function TrackStatus({ track, reloadTrack }: Omit<OpenFlight, 'flight'>) {
  if (track.status === 'loaded') return null;
  if (track.status === 'loading')
    return <LoadingState message={t('logbook.detail.loadingTrack')} />;
  return (
    <Notice
      icon={CloudDownload}
      title={t('logbook.detail.trackFailed')}
      message={describeError(track.error)}
      action={{ label: t('common.retry'), onPress: reloadTrack }}
    />
  );
}
