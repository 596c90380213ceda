import Svg, { Circle, Defs, G, Line, LinearGradient, Path, Stop, Text } from 'react-native-svg';

import { useTheme } from '@/core/theme/theme';
import { fixedColors, fonts, sizes, spacing, typography } from '@/core/theme/tokens';

import type { Wind } from '../../../domain/wind/wind';
import { WindGlyph } from '../../components/wind-arrow';
import type { WeatherView } from '../../weather-view';
import { layoutWindChart } from '../../wind-chart';

export const ROW_HEIGHT = 34;
const MARKER_SIZE = sizes.iconLarge;
const MEASURED_RADIUS = 4.5;

interface WindPlotProps {
  readonly view: WeatherView;
  readonly measured: readonly (Wind | null)[];
  readonly width: number;
}

/** Speed against height, with an arrow for each row's direction. */
export function WindPlot({ view, measured, width }: WindPlotProps) {
  const { colors } = useTheme();
  const size = { width, rowHeight: ROW_HEIGHT, inset: MARKER_SIZE / 2 };
  const chart = layoutWindChart(view, measured, size);

  return (
    <Svg width={width} height={chart.height + spacing.xl}>
      <Defs>
        <LinearGradient id="wind-area" x1="0" y1="0" x2="1" y2="0">
          <Stop offset="0" stopColor={colors.accent} stopOpacity={0.03} />
          <Stop offset="1" stopColor={colors.accent} stopOpacity={0.24} />
        </LinearGradient>
      </Defs>
      {chart.ticks.map(({ label, x }) => (
        <G key={label}>
          <Line x1={x} x2={x} y2={chart.height} stroke={colors.divider} strokeDasharray="2 4" />
          <Text
            x={x}
            y={chart.height + spacing.md}
            textAnchor="middle"
            fill={colors.secondary}
            fontFamily={fonts.regular}
            fontSize={typography.caption.fontSize}
          >
            {label}
          </Text>
        </G>
      ))}
      <Path d={chart.areaPath} fill="url(#wind-area)" />
      {chart.otherPaths.map((path, index) => (
        <Path key={index} d={path} fill="none" stroke={colors.outline} strokeOpacity={0.55} />
      ))}
      <Path d={chart.path} fill="none" stroke={colors.accent} strokeWidth={2.5} />
      {chart.markers.map((marker) => (
        <WindGlyph key={marker.y} {...marker} size={MARKER_SIZE} />
      ))}
      {chart.measuredMarkers.map(({ x, y }) => (
        <Circle
          key={y}
          cx={x}
          cy={y + MARKER_SIZE / 2}
          r={MEASURED_RADIUS}
          fill={fixedColors.dawn}
          stroke={colors.surface}
          strokeWidth={1.5}
        />
      ))}
    </Svg>
  );
}
