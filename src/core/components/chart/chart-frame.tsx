import { type ScaleContinuousNumeric, scaleLinear } from 'd3-scale';
import { Fragment, type ReactNode, useState } from 'react';
import { type GestureResponderEvent, View } from 'react-native';
import Svg, { Line, Text } from 'react-native-svg';

import { useTheme } from '@/core/theme/theme';
import { fonts, spacing, typography } from '@/core/theme/tokens';

const MARGIN = { top: 10, right: 14, bottom: 22, left: 42 };
const TICK_COUNT = 4;

export type ChartScale = ScaleContinuousNumeric<number, number>;

export interface ChartAxis {
  /** In displayed units, so that ticks fall on round numbers. */
  readonly domain: readonly [number, number];
  readonly ticks?: readonly number[];
  readonly formatTick?: (value: number) => string;
  /** A d3 scale factory; linear by default. */
  readonly createScale?: () => ChartScale;
}

interface ChartFrameProps {
  /** Describes the chart's content for screen readers. */
  readonly label: string;
  readonly height: number;
  readonly xAxis: ChartAxis;
  readonly yAxis: ChartAxis;
  /** Receives the x value under a touch, and follows a drag. */
  readonly onScrub?: (xValue: number) => void;
  /** Draws the data as SVG elements. */
  readonly children: (x: ChartScale, y: ChartScale) => ReactNode;
}

function createAxisScale(
  { domain, createScale = scaleLinear }: ChartAxis,
  range: [number, number]
): ChartScale {
  return createScale().domain(domain).range(range).clamp(true);
}

/** Axes, grid and scales at the parent's width. */
export function ChartFrame({ label, height, xAxis, yAxis, onScrub, children }: ChartFrameProps) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const x = createAxisScale(xAxis, [MARGIN.left, width - MARGIN.right]);
  const y = createAxisScale(yAxis, [height - MARGIN.bottom, MARGIN.top]);
  const tickStyle = {
    fill: colors.secondary,
    fontFamily: fonts.regular,
    fontSize: typography.caption.fontSize,
  };
  const scrub = (event: GestureResponderEvent) => onScrub?.(x.invert(event.nativeEvent.locationX));

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ height }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => onScrub !== undefined}
      onResponderGrant={scrub}
      onResponderMove={scrub}
    >
      {width > 0 && (
        <View style={{ position: 'absolute', pointerEvents: 'none' }}>
          <Svg width={width} height={height}>
            {(yAxis.ticks ?? y.ticks(TICK_COUNT)).map((tick) => (
              <Fragment key={tick}>
                <Line
                  x1={MARGIN.left}
                  x2={width - MARGIN.right}
                  y1={y(tick)}
                  y2={y(tick)}
                  stroke={colors.divider}
                />
                <Text
                  {...tickStyle}
                  x={MARGIN.left - spacing.sm}
                  y={y(tick) + spacing.xs}
                  textAnchor="end"
                >
                  {yAxis.formatTick?.(tick) ?? String(tick)}
                </Text>
              </Fragment>
            ))}
            {(xAxis.ticks ?? x.ticks(TICK_COUNT)).map((tick) => (
              <Text
                key={tick}
                {...tickStyle}
                x={x(tick)}
                y={height - spacing.xs}
                textAnchor="middle"
              >
                {xAxis.formatTick?.(tick) ?? String(tick)}
              </Text>
            ))}
            {children(x, y)}
          </Svg>
        </View>
      )}
    </View>
  );
}
