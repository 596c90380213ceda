import { BalloonIcon } from '@/core/components/balloon-icon';
import { computeDestination } from '@/core/geo/great-circle';
import { t } from '@/core/i18n/translate';
import type { MapLayer, MapLine } from '@/core/platform/map/map-scene';
import { fixedColors, hues } from '@/core/theme/tokens';
import type { FlightState } from '@/features/flight/domain/estimation/flight-state';

const HEADING_LINE_DURATION_S = 600;
const MARKER_SIZE = 38;

function createHeadingLines({
  position,
  trackDeg,
  groundSpeedMps,
  isPositionStale,
}: FlightState): MapLine[] {
  if (trackDeg === null || isPositionStale) return [];
  const end = computeDestination(position, trackDeg, groundSpeedMps * HEADING_LINE_DURATION_S);
  return [
    {
      id: 'heading',
      points: [position, end],
      stroke: { color: fixedColors.ink, width: 2 },
      outlineColor: fixedColors.white,
    },
  ];
}

export function createOwnPositionLayer(flightState: FlightState | null): MapLayer {
  if (flightState === null) return { id: 'own-position' };
  const color = flightState.isPositionStale ? hues.slate : hues.blue;
  return {
    id: 'own-position',
    lines: createHeadingLines(flightState),
    markers: [
      {
        id: 'own',
        position: flightState.position,
        symbol: { kind: 'disc', icon: BalloonIcon, color, size: MARKER_SIZE },
        accessibilityLabel: t('map.ownPosition'),
      },
    ],
  };
}
