import type { Ref } from 'react';

import { t } from '@/core/i18n/translate';
import type { MapCamera, MapHandle, MapInsets, MapViewport } from '@/core/platform/map/map-view';
import { BaseMap } from '@/features/map/presentation/components/base-map';

import { useTeamLayers } from './use-team-layers';

/** Shown until there is a position. */
const INITIAL_CAMERA: MapCamera = { center: { lat: 47, lon: 8 }, zoom: 3 };

interface TeamMapProps {
  readonly ref: Ref<MapHandle>;
  readonly insets: MapInsets;
  readonly onPan: () => void;
  readonly onViewportChange?: (viewport: MapViewport) => void;
}

export function TeamMap(props: TeamMapProps) {
  return (
    <BaseMap
      {...props}
      layers={useTeamLayers()}
      initialCamera={INITIAL_CAMERA}
      accessibilityLabel={t('team.map.label')}
    />
  );
}
