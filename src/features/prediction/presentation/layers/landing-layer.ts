import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';

import type { LatLon } from '@/core/geo/coordinates';
import { createCircleRing } from '@/core/geo/great-circle';
import { t } from '@/core/i18n/translate';
import type { MapLayer, MapMarker, MapPolygon } from '@/core/platform/map/map-scene';
import { createBoundaryLine } from '@/core/platform/map/map-style';
import { applyOpacity } from '@/core/theme/color-ramp';
import { fixedColors, hues } from '@/core/theme/tokens';
import { formatShortAge, SECOND_MS } from '@/core/units/time-format';

const AREA_FILL_OPACITY = 0.2;
const MARKER_SIZE = 28;

/** The flight computer's landing prediction, or the part of it that the crew receives. */
interface DrawnLanding {
  readonly point: (LatLon & { readonly timeToLandingS?: number | null }) | null;
  readonly area: (LatLon & { readonly radiusM: number; readonly opacity?: number }) | null;
}

function createAreaShapes(area: NonNullable<DrawnLanding['area']>) {
  const { radiusM, opacity = 1 } = area;
  const polygon: MapPolygon = {
    id: 'area',
    ring: createCircleRing(area, radiusM),
    stroke: { color: applyOpacity(hues.green, opacity), width: 2.5 },
    fillColor: applyOpacity(hues.green, AREA_FILL_OPACITY * opacity),
  };
  // The white rim keeps the circle visible on forest and on the dimmed map.
  const outlineColor = applyOpacity(fixedColors.white, opacity);
  return {
    polygons: [polygon],
    lines: [{ ...createBoundaryLine(polygon), id: 'rim', outlineColor }],
  };
}

function createPointMarker(point: NonNullable<DrawnLanding['point']>): MapMarker {
  const { lat, lon, timeToLandingS = null } = point;
  return {
    id: 'point',
    position: { lat, lon },
    symbol: { kind: 'disc', icon: ArrowDownToLine, color: hues.green, size: MARKER_SIZE },
    label: timeToLandingS === null ? undefined : formatShortAge(timeToLandingS * SECOND_MS),
    priority: 'high',
    accessibilityLabel: t('prediction.landing.point'),
  };
}

export function createLandingLayer({ point, area }: DrawnLanding, id = 'landing'): MapLayer {
  return {
    id,
    ...(area && createAreaShapes(area)),
    markers: point ? [createPointMarker(point)] : [],
  };
}
