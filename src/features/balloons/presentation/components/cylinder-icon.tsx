import Svg, { Path } from 'react-native-svg';

import type { IconProps } from '@/core/components/icon';
import { sizes } from '@/core/theme/tokens';

const OUTLINE_PATH =
  'M9 6.5V3a1 1 0 0 1 1-1h4a1 1 0 0 1 1 1v3.5M6 11a5 5 0 0 1 5-5h2a5 5 0 0 1 5 5v8a3 3 0 0 1-3 3H9a3 3 0 0 1-3-3zM6 14h12';

/** A gas cylinder in the outline style of the other icons. */
export function CylinderIcon({ color, size = sizes.iconLarge, strokeWidth = 2 }: IconProps) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={OUTLINE_PATH}
        fill="none"
        stroke={color}
        strokeWidth={strokeWidth}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
