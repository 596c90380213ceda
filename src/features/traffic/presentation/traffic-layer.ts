import { containsPosition } from '@/core/geo/bounding-box';
import { offsetPosition } from '@/core/geo/local-projection';
import { t } from '@/core/i18n/translate';
import type { MapIcon, MapLayer, MapLine, MapMarker } from '@/core/platform/map/map-scene';
import { fixedColors, hues } from '@/core/theme/tokens';
import type { Formatter } from '@/core/units/formatter';
import { type DrawnView, SHAPE_BUDGET } from '@/features/hazards/presentation/layers/drawn-view';
import type { TrafficCategory } from '@/features/warnings/domain/warning';

import type { Sighting } from '../domain/list-sightings';
import { getTrafficWarningId } from '../domain/traffic-target';
import { describeRelativeHeight } from './describe-sighting';

const MARKER_SIZE = 36;
const MIN_CALLSIGN_ZOOM = 13;
const VECTOR_DURATION_S = 20;
/** The age is rounded up to this, so that a marker's image is not redrawn every second. */
const AGE_STEP_S = 5;
const FADED_AGE_MS = 20_000;
const FADED_HEIGHT_DIFFERENCE_M = 1_500;
const FADED_OPACITY = 0.55;

export interface TrafficLayerOptions {
  readonly view: DrawnView;
  readonly format: Formatter;
  readonly icons: Readonly<Record<TrafficCategory, MapIcon>>;
  /** The ids of the current warnings, acknowledged or not. */
  readonly warningIds: readonly string[];
  readonly onPress: () => void;
}

function getColor({ target }: Sighting, warningIds: readonly string[]): string {
  return warningIds.includes(getTrafficWarningId(target)) ? hues.red : fixedColors.ink;
}

function createMarker(
  sighting: Sighting,
  { view, format, icons, warningIds, onPress }: TrafficLayerOptions
): MapMarker {
  const { target, position, ageMs, heightDifferenceM } = sighting;
  const height = describeRelativeHeight(sighting, format);
  const age = t('traffic.age', {
    count: Math.max(1, Math.ceil(ageMs / 1000 / AGE_STEP_S)) * AGE_STEP_S,
  });
  const isFaded =
    ageMs > FADED_AGE_MS || Math.abs(heightDifferenceM ?? 0) > FADED_HEIGHT_DIFFERENCE_M;
  return {
    id: `traffic-${target.icao24}`,
    position,
    symbol: {
      kind: 'icon',
      icon: icons[target.category],
      color: getColor(sighting, warningIds),
      size: MARKER_SIZE,
    },
    rotationDeg: target.category === 'balloon' ? 0 : (target.trackDeg ?? 0),
    label: `${height}\n${[view.zoom >= MIN_CALLSIGN_ZOOM && target.callsign, age].filter(Boolean).join(' · ')}`,
    accessibilityLabel: t('traffic.markerLabel', {
      category: t(`traffic.categories.${target.category}`),
      callsign: target.callsign ?? '',
      height,
      age,
    }),
    priority: isFaded ? 'normal' : 'high',
    opacity: isFaded ? FADED_OPACITY : 1,
    onPress,
  };
}

function createVector(sighting: Sighting, warningIds: readonly string[]): MapLine {
  const { position, target } = sighting;
  const { eastMps, northMps } = target.velocity;
  return {
    id: target.icao24,
    points: [
      position,
      offsetPosition(position, eastMps * VECTOR_DURATION_S, northMps * VECTOR_DURATION_S),
    ],
    stroke: { color: getColor(sighting, warningIds), width: 1.5 },
    outlineColor: fixedColors.white,
  };
}

/** `sightings` come nearest first; on a crowded map the farthest are left out. */
export function createTrafficLayer(
  sightings: readonly Sighting[],
  options: TrafficLayerOptions
): MapLayer {
  const drawn = sightings
    .filter(({ position }) => containsPosition(options.view.box, position))
    .slice(0, SHAPE_BUDGET.traffic / 2);
  return {
    id: 'traffic',
    lines: drawn
      .filter(({ target }) => target.trackDeg !== null)
      .map((sighting) => createVector(sighting, options.warningIds)),
    markers: drawn.map((sighting) => createMarker(sighting, options)),
  };
}
