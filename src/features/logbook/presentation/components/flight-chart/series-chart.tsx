import { scaleLinear, scaleTime } from 'd3-scale';
import { area, line } from 'd3-shape';
import { useId } from 'react';
import { Circle, Defs, Line, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { ChartFrame } from '@/core/components/chart/chart-frame';
import { rampColors } from '@/core/theme/color-ramp';
import { useTheme } from '@/core/theme/theme';
import { fixedColors, hues } from '@/core/theme/tokens';
import { formatTime, MINUTE_MS } from '@/core/units/time-format';
import type { TrackPoint } from '@/features/flight/domain/track-point';

import type { TimeSpan } from '../../../domain/track-analysis';

const TIME_TICK_COUNT = 4;

/** Returns a value in the displayed unit. */
type ReadValue = (point: TrackPoint) => number | null;

export interface ChartTimeline {
  /** At least one. */
  readonly points: readonly TrackPoint[];
  readonly cursor: TrackPoint | null;
  /** The time outside it is dimmed. */
  readonly span?: TimeSpan;
  readonly onScrub: (timeMs: number) => void;
}

interface SeriesChartProps extends ChartTimeline {
  readonly label: string;
  readonly height: number;
  readonly valueTickCount: number;
  /** Fills the area under the line with the ramp that also colours the track. */
  readonly usesRamp: boolean;
  readonly startsAtZero?: boolean;
  readonly readValue: ReadValue;
  readonly readGround?: ReadValue;
}

const listValues = (points: readonly TrackPoint[], read: ReadValue) =>
  points.map(read).filter((value) => value !== null);

/** One quantity over time. */
export function SeriesChart(props: SeriesChartProps) {
  const { points, cursor, span, usesRamp, readValue, readGround = () => null } = props;
  const { colors } = useTheme();
  const gradientId = useId().replace(/\W/g, '');
  const values = listValues(points, readValue);
  const allValues = [...values, ...listValues(points, readGround)];
  const lowest = props.startsAtZero ? 0 : Math.min(...allValues);
  const valueScale = scaleLinear([lowest, Math.max(lowest + 1, ...allValues)], [0, 1]).nice();
  const [bottom = 0, top = 1] = valueScale.domain();
  const times = [points[0]?.timeMs ?? 0, points.at(-1)?.timeMs ?? 0] as const;
  const timeTicks = scaleTime()
    .domain(times)
    .ticks(TIME_TICK_COUNT)
    .map(Number)
    .filter((timeMs) => timeMs % MINUTE_MS === 0);
  const cursorValue = cursor && readValue(cursor);

  return (
    <ChartFrame
      label={props.label}
      height={props.height}
      xAxis={{ domain: times, ticks: timeTicks, formatTick: formatTime }}
      yAxis={{ domain: [bottom, top], ticks: valueScale.ticks(props.valueTickCount) }}
      onScrub={props.onScrub}
    >
      {(x, y) => {
        const getX = (point: TrackPoint) => x(point.timeMs);
        const drawArea = (read: ReadValue) =>
          area(getX, y(bottom), (point) => y(read(point) ?? 0)).defined(
            (point) => read(point) !== null
          )(points) ?? '';
        const valueLine = line(getX, (point) => y(readValue(point) ?? 0)).defined(
          (point) => readValue(point) !== null
        );
        const dimmedRanges: [number, number][] = span
          ? [
              [times[0], span.takeoffAtMs],
              [span.landingAtMs, times[1]],
            ]
          : [];
        return (
          <>
            <Defs>
              <LinearGradient
                id={gradientId}
                gradientUnits="userSpaceOnUse"
                x1={0}
                x2={0}
                y1={y(Math.min(...values))}
                y2={y(Math.max(...values))}
              >
                {rampColors.map((color, index) => (
                  <Stop key={color} offset={index / (rampColors.length - 1)} stopColor={color} />
                ))}
              </LinearGradient>
            </Defs>
            <Path
              d={drawArea(readValue)}
              fill={usesRamp ? `url(#${gradientId})` : colors.accent}
              opacity={usesRamp ? 0.7 : 0.15}
            />
            <Path d={drawArea(readGround)} fill={hues.slate} />
            <Path
              d={valueLine(points) ?? ''}
              fill="none"
              stroke={usesRamp ? colors.text : colors.accent}
              strokeWidth={1.5}
              strokeLinejoin="round"
            />
            {dimmedRanges.map(([startMs, endMs], index) => (
              <Rect
                key={index}
                x={x(startMs)}
                y={y(top)}
                width={Math.max(0, x(endMs) - x(startMs))}
                height={y(bottom) - y(top)}
                fill={colors.scrim}
              />
            ))}
            {cursor && (
              <Line
                x1={getX(cursor)}
                x2={getX(cursor)}
                y1={y(top)}
                y2={y(bottom)}
                stroke={colors.text}
              />
            )}
            {cursor && cursorValue !== null && (
              <Circle
                cx={getX(cursor)}
                cy={y(cursorValue)}
                r={6}
                fill={fixedColors.dawn}
                stroke={fixedColors.white}
                strokeWidth={2}
              />
            )}
          </>
        );
      }}
    </ChartFrame>
  );
}
