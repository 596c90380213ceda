import Svg, { Rect } from 'react-native-svg';

import { useTheme } from '@/core/theme/theme';

import { AREA_STYLES, type AreaStyleName, BAND_OPACITY, getAreaColor } from '../hazard-styles';

const SIZE = { width: 38, height: 28 };
const OUTLINE = { x: 4, y: 4, width: 30, height: 20, rx: 4 };

/** A small area in one of the map's styles. */
export function AreaSwatch({ styleName }: { readonly styleName: AreaStyleName }) {
  const { lineWidth, isDashed, bandWidth, fillOpacity } = AREA_STYLES[styleName];
  const color = getAreaColor(styleName, useTheme().isDark);
  return (
    <Svg {...SIZE}>
      <Rect
        {...OUTLINE}
        fill={color}
        fillOpacity={fillOpacity}
        stroke={color}
        strokeOpacity={BAND_OPACITY}
        strokeWidth={bandWidth * 0.6}
      />
      <Rect
        {...OUTLINE}
        fill="none"
        stroke={color}
        strokeWidth={lineWidth}
        strokeDasharray={isDashed ? '5 3' : undefined}
      />
    </Svg>
  );
}
