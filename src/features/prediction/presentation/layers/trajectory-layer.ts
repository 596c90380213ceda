import Flag from 'lucide-react-native/icons/flag';

import { computeConvexHull } from '@/core/geo/convex-hull';
import { t } from '@/core/i18n/translate';
import type { MapLayer, MapLine, MapMarker, MapPolygon } from '@/core/platform/map/map-scene';
import { applyOpacity, getRampColor } from '@/core/theme/color-ramp';
import { fixedColors, hues } from '@/core/theme/tokens';
import { formatTime, SECOND_MS } from '@/core/units/time-format';

import {
  getPlanEndMs,
  type ModelPath,
  type PlannedTrajectory,
} from '../../domain/plan/planned-trajectory';
import { summarizePath } from '../../domain/plan/summarize-trajectory';
import { listTimeTicks } from '../../domain/trajectory';
import { MODEL_COLORS } from '../model-colors';
import { createTickMarker } from './tick-marker';

const TICK_INTERVAL_S = { short: 900, long: 1_800 };
const MAX_SHORT_DURATION_S = 5_400;
const END_MARKER_SIZE = 28;

/** While `planning`, the path is bold. On the Map tab it is dashed, unlike the track flown. */
type TrajectoryStyle = 'planning' | 'kept';

function createMainLine(trajectory: PlannedTrajectory, style: TrajectoryStyle): MapLine {
  const { path, otherPaths, launchElevationMslM } = trajectory;
  const { model: id, points } = path;
  const color = MODEL_COLORS[id];
  if (style === 'kept') return { id, points, stroke: { color, width: 3, dashed: true } };

  const line = { id, points, stroke: { color, width: 5 }, outlineColor: fixedColors.white };
  if (otherPaths.length > 0) return line;
  const { maxAltitudeMslM } = summarizePath(path);
  return {
    ...line,
    outlineColor: fixedColors.ink,
    pointColors: points.map(({ altitudeMslM }) =>
      getRampColor(altitudeMslM, launchElevationMslM, maxAltitudeMslM)
    ),
  };
}

function createOtherLine({ model, points }: ModelPath, style: TrajectoryStyle): MapLine {
  const dashed = style === 'kept';
  const stroke = { color: MODEL_COLORS[model], width: dashed ? 1.5 : 2.5, dashed };
  return { id: model, points, stroke, outlineColor: dashed ? undefined : fixedColors.white };
}

function createTimeMarkers({ plan, path }: PlannedTrajectory): MapMarker[] {
  const color = MODEL_COLORS[path.model];
  const intervalS = TICK_INTERVAL_S[plan.durationS > MAX_SHORT_DURATION_S ? 'long' : 'short'];
  const ticks = listTimeTicks(path.points, intervalS)
    .filter(({ elapsedS }) => elapsedS < plan.durationS)
    .map((tick) => {
      const time = formatTime(plan.startAtMs + tick.elapsedS * SECOND_MS);
      return createTickMarker(String(tick.elapsedS), tick, color, time);
    });
  const end: MapMarker = {
    id: 'end',
    position: summarizePath(path).endPosition,
    symbol: { kind: 'disc', icon: Flag, color, size: END_MARKER_SIZE },
    label: formatTime(getPlanEndMs(plan)),
    accessibilityLabel: t('prediction.trajectory.end'),
  };
  return [...ticks, end];
}

function createSpreadPolygons({ path, otherPaths }: PlannedTrajectory): MapPolygon[] {
  const ring = computeConvexHull([path, ...otherPaths].map(({ points }) => points.at(-1)!));
  const stroke = { color: hues.slate, width: 1 };
  const fillColor = applyOpacity(hues.slate, 0.2);
  return ring.length < 3 ? [] : [{ id: 'spread', ring, stroke, fillColor }];
}

export function createTrajectoryLayer(
  trajectory: PlannedTrajectory | null,
  style: TrajectoryStyle
): MapLayer {
  if (!trajectory) return { id: 'trajectory' };
  const { otherPaths } = trajectory;
  return {
    id: 'trajectory',
    polygons: createSpreadPolygons(trajectory),
    lines: [
      ...otherPaths.map((path) => createOtherLine(path, style)),
      createMainLine(trajectory, style),
    ],
    markers: [
      ...otherPaths.map(({ model, points }) =>
        createTickMarker(model, points.at(-1)!, MODEL_COLORS[model])
      ),
      ...createTimeMarkers(trajectory),
    ],
  };
}
