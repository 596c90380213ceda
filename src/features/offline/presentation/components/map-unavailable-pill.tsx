import MapMinus from 'lucide-react-native/icons/map-minus';

import { StatusPill } from '@/core/components/status-pill';
import { useIsOnline } from '@/core/context/use-is-online';
import { createBoxAround } from '@/core/geo/bounding-box';
import { t } from '@/core/i18n/translate';
import { useRecording } from '@/features/recording/presentation/recording-context';

import { hasStoredMap } from '../../domain/area-readiness';
import { useTileCatalog } from '../offline-context';
import { useRegionList } from '../use-region-list';

/** Shows while neither the server nor a region has tiles for the own position. */
export function MapUnavailablePill() {
  const state = useTileCatalog();
  const isOnline = useIsOnline();
  const regions = useRegionList();
  const hasMapHere = useRecording(({ flightState }) =>
    flightState
      ? hasStoredMap(regions, createBoxAround(flightState.position, 0))
      : regions.length > 0
  );
  const hasNoLayers =
    state.status === 'failed' || (state.status === 'loaded' && state.catalog.layers.length === 0);

  if (hasMapHere || (isOnline && !hasNoLayers)) return null;
  return <StatusPill icon={MapMinus} label={t('offline.mapUnavailable')} />;
}
