import { useMemo, useState } from 'react';

import { t } from '@/core/i18n/translate';
import type { MapLayer } from '@/core/platform/map/map-scene';
import type { MapInsets, MapViewport } from '@/core/platform/map/map-view';
import {
  useDrawnView,
  useHazardLayers,
} from '@/features/hazards/presentation/layers/use-hazard-layers';
import { useAreaHitTest } from '@/features/hazards/presentation/use-area-hit-test';
import { usePredictionLayers } from '@/features/prediction/presentation/layers/use-prediction-layers';
import { useRecording } from '@/features/recording/presentation/recording-context';
import { useSetting } from '@/features/settings/presentation/settings-context';
import { useMembersLayer } from '@/features/team/presentation/map/use-team-layers';
import { useTrafficLayer } from '@/features/traffic/presentation/use-traffic';
import { useWaypointLayer } from '@/features/waypoints/presentation/waypoint-layer';

import { BaseMap } from '../../components/base-map';
import { createLiveTrackLayerBuilder } from '../../layers/live-track-layer';
import { createOwnPositionLayer, useOwnPositionStyle } from '../../layers/own-position-layer';
import type { MapSheet } from './_map-sheets';
import type { MapCameraControl } from './_use-map-camera';
import { useWaypointEditing } from './_use-waypoint-editing';

interface FlightMapProps {
  readonly camera: MapCameraControl;
  readonly insets: MapInsets;
  readonly onOpenSheet: (sheet: MapSheet) => void;
}

function useLiveTrackLayers(): MapLayer[] {
  const [trackColor] = useSetting('trackColor');
  const liveTrack = useRecording((recording) => recording.liveTrack);
  const buildLayers = useMemo(() => createLiveTrackLayerBuilder(trackColor), [trackColor]);
  return useMemo(() => buildLayers(liveTrack), [buildLayers, liveTrack]);
}

function useOwnPositionLayer(): MapLayer {
  const flightState = useRecording((recording) => recording.flightState);
  const style = useOwnPositionStyle();
  return useMemo(() => createOwnPositionLayer(flightState, style), [flightState, style]);
}

/** Stacks the features' layers, bottom first. Each hook returns the same layer until it changes. */
export function FlightMap(props: FlightMapProps) {
  const {
    camera: { mapRef, initialCamera, stopFollowing, reportCamera },
    insets,
  } = props;
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const { openWaypoint, addAndOpenWaypoint } = useWaypointEditing(props.onOpenSheet);
  const hasAreaAt = useAreaHitTest();
  const layers = [
    ...useHazardLayers(viewport),
    ...useLiveTrackLayers(),
    ...usePredictionLayers(),
    useWaypointLayer(useDrawnView(viewport)?.box, openWaypoint),
    useTrafficLayer(viewport, () => props.onOpenSheet({ type: 'traffic' })),
    useMembersLayer(),
    useOwnPositionLayer(),
  ];
  return (
    <BaseMap
      ref={mapRef}
      layers={layers}
      insets={insets}
      initialCamera={initialCamera}
      accessibilityLabel={t('map.label')}
      onLongPress={addAndOpenWaypoint}
      onPress={(position) =>
        hasAreaAt(position) && props.onOpenSheet({ type: 'airspace', position })
      }
      onPan={stopFollowing}
      onViewportChange={(nextViewport) => {
        reportCamera(nextViewport);
        setViewport(nextViewport);
      }}
    />
  );
}
