import Svg, { Path } from 'react-native-svg';

import type { IconComponent, IconProps } from '@/core/components/icon';
import { sizes } from '@/core/theme/tokens';

import type { TrafficCategory } from '../../domain/warning';

/** Seen from above with the nose up, on a 32-point square. A balloon is seen from the side. */
const SILHOUETTES: Readonly<Record<TrafficCategory, string>> = {
  jet: 'M16 2c1.3 0 1.9 2 1.9 4v6.2L29.5 20v2.4l-11.6-3.6v5.8l3.9 3v2L16 28.2l-5.8 1.4v-2l3.9-3v-5.8L2.5 22.4V20l11.6-7.8V6c0-2 .6-4 1.9-4Z',
  prop: 'M12 3.4h8v1.2h-2.7c.5.7.7 1.6.8 2.6l.1 1.8 10.3.5c1.3.1 1.3 3.7 0 3.9L18 14.4l-1 9.4 4.6.6v2.8L16 28l-5.6-.8v-2.8l4.6-.6-1-9.4-10.5-1c-1.3-.2-1.3-3.8 0-3.9L13.8 9l.1-1.8c.1-1 .3-1.9.8-2.6H12Z',
  heli: 'M16 4.5c2.4 0 3.8 3 3.8 7 0 3.6-1.2 6.2-2.9 7.4v6.6h3.3v1.7h-3.3v2.3h-1.8v-2.3h-3.3v-1.7h3.3v-6.6c-1.7-1.2-2.9-3.8-2.9-7.4 0-4 1.4-7 3.8-7ZM7.2 2.5l18.8 18.8-1.2 1.2L6 3.7ZM26 3.7 7.2 22.5 6 21.3 24.8 2.5Z',
  glider:
    'M16 8.5c1 0 1.4 1.8 1.4 3.4v1.1l13.6.7v1.5l-13.8 1-.6 6.2 2.7.3v1.5h-6.6v-1.5l2.7-.3-.6-6.2-13.8-1v-1.5l13.6-.7v-1.1c0-1.6.4-3.4 1.4-3.4Z',
  balloon:
    'M16 2.5c5.5 0 9.5 3.8 9.5 8.7 0 4.8-4.5 8.6-6.8 11.8h-5.4C11 19.8 6.5 16 6.5 11.2c0-4.9 4-8.7 9.5-8.7ZM13.3 25h5.4l-.6 4.5h-4.2Z',
  unknown: 'M16 4l9.5 23L16 21.5 6.5 27Z',
};

/** The stroke width of an outline icon. Only what a caller adds to it widens a silhouette. */
const OUTLINE_STROKE_WIDTH = 2;

function createTrafficIcon(category: TrafficCategory): IconComponent {
  function TrafficIcon({
    color,
    size = sizes.iconLarge,
    strokeWidth = OUTLINE_STROKE_WIDTH,
  }: IconProps) {
    return (
      <Svg width={size} height={size} viewBox="0 0 32 32" testID={`traffic-icon-${category}`}>
        <Path
          d={SILHOUETTES[category]}
          fill={color}
          stroke={color}
          strokeWidth={Math.max(0, strokeWidth - OUTLINE_STROKE_WIDTH)}
          strokeLinejoin="round"
        />
      </Svg>
    );
  }
  // The map tells icons apart by name when it decides whether to redraw a marker.
  TrafficIcon.displayName = `TrafficIcon(${category})`;
  return TrafficIcon;
}

export const trafficIcons: Readonly<Record<TrafficCategory, IconComponent>> = {
  jet: createTrafficIcon('jet'),
  prop: createTrafficIcon('prop'),
  heli: createTrafficIcon('heli'),
  glider: createTrafficIcon('glider'),
  balloon: createTrafficIcon('balloon'),
  unknown: createTrafficIcon('unknown'),
};
