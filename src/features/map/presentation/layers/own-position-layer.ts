import Navigation2 from 'lucide-react-native/icons/navigation-2';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { BalloonIcon } from '@/core/components/balloon-icon';
import { computeDestination } from '@/core/geo/great-circle';
import { t } from '@/core/i18n/translate';
import type { MapLayer, MapLine, MapMarker } from '@/core/platform/map/map-scene';
import { fixedColors, hues } from '@/core/theme/tokens';
import type { FlightState } from '@/features/flight/domain/estimation/flight-state';
import type { Settings } from '@/features/settings/domain/settings';
import { useSettingsFeature } from '@/features/settings/presentation/settings-context';

const DISC_SIZE = 38;
const DOT_SIZE = 22;

type OwnMotion = Pick<FlightState, 'position' | 'trackDeg' | 'groundSpeedMps' | 'isPositionStale'>;
type OwnPositionStyle = Pick<Settings, 'markerStyle' | 'headingLineStyle' | 'headingLineMinutes'>;

export function useOwnPositionStyle(): OwnPositionStyle {
  return useStore(
    useSettingsFeature().store,
    useShallow(({ settings: { markerStyle, headingLineStyle, headingLineMinutes } }) => ({
      markerStyle,
      headingLineStyle,
      headingLineMinutes,
    }))
  );
}

function createHeadingLines(motion: OwnMotion, style: OwnPositionStyle): MapLine[] {
  const { position, trackDeg, groundSpeedMps, isPositionStale } = motion;
  if (trackDeg === null || isPositionStale || style.headingLineStyle === 'off') return [];
  const end = computeDestination(
    position,
    trackDeg,
    groundSpeedMps * style.headingLineMinutes * 60
  );
  const stroke = { color: fixedColors.ink, width: 2, dashed: style.headingLineStyle === 'dashed' };
  return [{ id: 'heading', points: [position, end], stroke, outlineColor: fixedColors.white }];
}

/** Without a track, the arrow has nowhere to point and becomes a dot. */
function createSymbol(
  { trackDeg, isPositionStale }: OwnMotion,
  { markerStyle }: OwnPositionStyle
): Pick<MapMarker, 'symbol' | 'rotationDeg'> {
  const color = isPositionStale ? hues.slate : hues.blue;
  if (markerStyle === 'balloon')
    return { symbol: { kind: 'disc', icon: BalloonIcon, color, size: DISC_SIZE } };
  if (markerStyle === 'dot' || trackDeg === null)
    return { symbol: { kind: 'dot', color, size: DOT_SIZE } };
  return {
    symbol: { kind: 'disc', icon: Navigation2, color, size: DISC_SIZE },
    rotationDeg: trackDeg,
  };
}

export function createOwnPositionLayer(
  motion: OwnMotion | null,
  style: OwnPositionStyle
): MapLayer {
  if (motion === null) return { id: 'own-position' };
  const marker = { id: 'own', position: motion.position, accessibilityLabel: t('map.ownPosition') };
  return {
    id: 'own-position',
    lines: createHeadingLines(motion, style),
    markers: [{ ...marker, ...createSymbol(motion, style) }],
  };
}
