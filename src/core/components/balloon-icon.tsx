import Svg, { Path } from 'react-native-svg';

import { sizes } from '@/core/theme/tokens';

import type { IconProps } from './icon';

/** A hot air balloon in the outline style of the other icons. */
export function BalloonIcon({ color, size = sizes.iconLarge, strokeWidth = 2 }: IconProps) {
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 24 24"
      fill="none"
      stroke={color}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Path d="M9.5 16.5C7.5 14.3 4.5 12.3 4.5 8.8a7.5 7 0 0 1 15 0c0 3.5-3 5.5-5 7.7z" />
      <Path
        d="M11 16.5C10 14 9 11.7 9 8.8 9 5 10.3 1.8 12 1.8s3 3.2 3 7c0 2.9-1 5.2-2 7.7"
        strokeWidth={strokeWidth * 0.75}
      />
      <Path d="M10.2 20h3.6l-.4 2.2h-2.8z" />
    </Svg>
  );
}
