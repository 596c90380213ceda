import { router } from 'expo-router';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { ListRow, type ListRowProps } from '@/core/components/list-row';
import { t } from '@/core/i18n/translate';
import { hues } from '@/core/theme/tokens';
import { useRecordingFeature } from '@/features/recording/presentation/recording-context';
import { useFormatter } from '@/features/settings/presentation/settings-context';

import { hasStoredMap, LAUNCH_AREA_RADIUS_M } from '../../domain/area-readiness';
import type { OfflineRegion } from '../../domain/offline-region';
import { useOfflineFeature } from '../offline-context';
import type { LaunchAreaState } from '../stores/launch-area-store';
import { useRegionList } from '../use-region-list';

function describeLaunchArea(
  state: LaunchAreaState,
  regions: readonly OfflineRegion[],
  radius: string
): ListRowProps {
  const title = t('offline.launch.title');
  if (state.status === 'unknown')
    return { title, icon: MapPinned, iconColor: hues.slate, subtitle: t('offline.launch.unknown') };
  if (state.missing.length > 0 && state.status === 'fetching')
    return { title, icon: CloudDownload, subtitle: t('offline.launch.fetching', { radius }) };
  if (state.missing.length > 0) {
    const kinds = state.missing.map((kind) => t(`offline.launch.kinds.${kind}`)).join(', ');
    return {
      title: t('offline.launch.missingTitle'),
      icon: CloudOff,
      iconColor: hues.orange,
      subtitle: t('offline.launch.missing', { kinds, radius }),
    };
  }
  const hasMap = hasStoredMap(regions, state.box);
  return {
    title,
    icon: MapPinned,
    iconColor: hasMap ? hues.green : hues.orange,
    subtitle: t(hasMap ? 'offline.launch.ready' : 'offline.launch.noMap', { radius }),
  };
}

/** Says what will work without signal around the launch point, and fetches what it can. */
export function OfflineDataRow() {
  const { launchAreaStore } = useOfflineFeature();
  const recordingStore = useRecordingFeature().store;
  const state = useStore(launchAreaStore, (store) => store.state);
  const regions = useRegionList();
  const radius = useFormatter().distance(LAUNCH_AREA_RADIUS_M, { decimalCount: 0 }).text;

  useEffect(() => {
    const { invalidate, prepare } = launchAreaStore.getState();
    function prepareAtPosition(): void {
      const position = recordingStore.getState().flightState?.position;
      if (position) prepare(position);
    }
    invalidate();
    prepareAtPosition();
    return recordingStore.subscribe(prepareAtPosition);
  }, [launchAreaStore, recordingStore, regions]);

  return (
    <ListRow
      {...describeLaunchArea(state, regions, radius)}
      onPress={() => router.push('/offline-regions')}
    />
  );
}
