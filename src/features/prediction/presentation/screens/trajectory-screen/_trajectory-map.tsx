import { useCallback, useMemo, useState } from 'react';

import { BackButton } from '@/core/components/back-button';
import { BalloonIcon } from '@/core/components/balloon-icon';
import type { LatLon } from '@/core/geo/coordinates';
import { createCircleRing } from '@/core/geo/great-circle';
import { t } from '@/core/i18n/translate';
import type { MapLayer } from '@/core/platform/map/map-scene';
import type { MapViewport } from '@/core/platform/map/map-view';
import { hues } from '@/core/theme/tokens';
import {
  useDrawnView,
  useHazardLayers,
} from '@/features/hazards/presentation/layers/use-hazard-layers';
import { SheetMap } from '@/features/map/presentation/components/sheet-map';
import type { Waypoint } from '@/features/waypoints/domain/waypoint';
import { useWaypointLayer } from '@/features/waypoints/presentation/waypoint-layer';

import type { PlannedTrajectory } from '../../../domain/plan/planned-trajectory';
import { listPaths } from '../../../domain/plan/summarize-trajectory';
import { createTrajectoryLayer } from '../../layers/trajectory-layer';
import { TrajectoryLegend } from './_trajectory-legend';
import type { DraftEditorProps } from './_use-plan-draft';

const LAUNCH_MARKER_SIZE = 32;
/** What the map shows around the launch point until there is a trajectory. */
const LAUNCH_VIEW_RADIUS_M = 4_000;

interface TrajectoryMapProps extends Pick<DraftEditorProps, 'onChange'> {
  readonly launchPosition: LatLon | null;
  readonly trajectory: PlannedTrajectory | null;
  readonly sheetFraction: number;
}

function createLaunchLayer(position: LatLon | null): MapLayer {
  const marker = {
    id: 'launch',
    symbol: { kind: 'disc', icon: BalloonIcon, color: hues.blue, size: LAUNCH_MARKER_SIZE },
    accessibilityLabel: t('prediction.trajectory.launch.marker'),
  } as const;
  return { id: 'launch', markers: position ? [{ ...marker, position }] : [] };
}

export function TrajectoryMap(props: TrajectoryMapProps) {
  const { launchPosition, trajectory, sheetFraction, onChange } = props;
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const launchAtWaypoint = useCallback(
    ({ name, position }: Waypoint) => onChange({ launch: { kind: 'waypoint', name, position } }),
    [onChange]
  );
  const layers = [
    ...useHazardLayers(viewport, { includesObstacles: false }),
    useWaypointLayer(useDrawnView(viewport)?.box, launchAtWaypoint),
    useMemo(() => createTrajectoryLayer(trajectory, 'planning'), [trajectory]),
    useMemo(() => createLaunchLayer(launchPosition), [launchPosition]),
  ];
  const positions = useMemo(() => {
    if (trajectory) return listPaths(trajectory).flatMap(({ points }) => points);
    return launchPosition ? createCircleRing(launchPosition, LAUNCH_VIEW_RADIUS_M) : [];
  }, [trajectory, launchPosition]);

  return (
    <SheetMap
      label={t('prediction.trajectory.map')}
      layers={layers}
      fittedPositions={positions}
      sheetFraction={sheetFraction}
      onViewportChange={setViewport}
      onPress={(position) => onChange({ launch: { kind: 'point', position } })}
    >
      <BackButton variant="floating" />
      {trajectory && <TrajectoryLegend trajectory={trajectory} />}
    </SheetMap>
  );
}
