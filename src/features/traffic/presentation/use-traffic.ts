import { useMemo } from 'react';

import { useIsOnline } from '@/core/context/use-is-online';
import type { MapLayer } from '@/core/platform/map/map-scene';
import type { MapViewport } from '@/core/platform/map/map-view';
import { createOwnMotion } from '@/features/hazards/domain/warnings/own-motion';
import { useDrawnView } from '@/features/hazards/presentation/layers/use-hazard-layers';
import { useRecording } from '@/features/recording/presentation/recording-context';
import { useFormatter, useSetting } from '@/features/settings/presentation/settings-context';
import { trafficIcons } from '@/features/warnings/presentation/components/traffic-icons';
import { useQnh } from '@/features/weather/presentation/qnh-context';

import { listSightings, type Sighting } from '../domain/list-sightings';
import { assessReception, type Reception } from './stores/traffic-store';
import { useTraffic } from './traffic-context';
import { createTrafficLayer } from './traffic-layer';

const EMPTY_LAYER: MapLayer = { id: 'traffic' };

export function useSightings(): Sighting[] {
  const { flightState, timeMs } = useRecording((recording) => recording.computer);
  const targets = useTraffic(({ state }) => state.report?.targets);
  const ownIcaoAddress = useTraffic((traffic) => traffic.ownIcaoAddress);
  const qnhHpa = useQnh().hpa;
  return useMemo(
    () =>
      flightState && targets
        ? listSightings(createOwnMotion(flightState, qnhHpa), { targets, ownIcaoAddress }, timeMs)
        : [],
    [flightState, targets, qnhHpa, ownIcaoAddress, timeMs]
  );
}

export function useReception(): Reception {
  const isOnline = useIsOnline();
  const state = useTraffic((traffic) => traffic.state);
  return useRecording(({ computer }) => assessReception(state, isOnline, computer.timeMs));
}

export function useTrafficLayer(viewport: MapViewport | null, onPress: () => void): MapLayer {
  const [showTraffic] = useSetting('showTraffic');
  const format = useFormatter();
  const view = useDrawnView(viewport);
  const sightings = useSightings();
  const warnings = useRecording(({ computer }) => computer.hazards.warnings);
  if (!showTraffic || !view || sightings.length === 0) return EMPTY_LAYER;
  const warningIds = warnings.map(({ id }) => id);
  return createTrafficLayer(sightings, { view, format, icons: trafficIcons, warningIds, onPress });
}
