import Svg, { Circle, Line, Polygon, Text } from 'react-native-svg';

import { t } from '@/core/i18n/translate';
import { useTheme } from '@/core/theme/theme';
import { fonts, spacing } from '@/core/theme/tokens';

import type { Steering, SteeringRow } from '../../../domain/compute-steering';
import { getRowColor } from '../../describe-steering';

/** The turn that a full-length arrow stands for. Steps keep the arrows from rescaling often. */
const FULL_SCALES_DEG = [15, 25, 35, 45, 60, 90, 135, 180];
const MIN_ARROW_LENGTH = 7;
const FORECAST_FILL_OPACITY = 0.4;

interface TurnArrowProps {
  readonly steering: Steering;
  readonly row: SteeringRow;
  readonly width: number;
  readonly height: number;
  /** Leaves out the degree sign. */
  readonly isCompact?: boolean;
}

function findFullScaleDeg({ rows }: Steering): number {
  const maxTurnDeg = Math.max(...rows.map(({ turnDeg }) => Math.abs(turnDeg ?? 0)));
  return FULL_SCALES_DEG.find((scaleDeg) => scaleDeg >= maxTurnDeg) ?? maxTurnDeg;
}

/** `length` is negative for an arrow that points left. */
function createArrowPoints(x: number, y: number, length: number, thickness: number): string {
  const headX = x + length - Math.sign(length) * Math.min(Math.abs(length), thickness / 2);
  const [top, bottom] = [y - thickness / 2, y + thickness / 2];
  return `${x},${top} ${headX},${top} ${x + length},${y} ${headX},${bottom} ${x},${bottom}`;
}

/** A row's turn as an arrow from the centre line: solid when measured, pale when forecast. */
export function TurnArrow({ steering, row, width, height, isCompact }: TurnArrowProps) {
  const { colors } = useTheme();
  const [x, y] = [width / 2, height / 2];
  const turnDeg = Math.round(row.turnDeg ?? 0);
  const direction = turnDeg < 0 ? -1 : 1;
  const length = ((x - spacing.xxs) * Math.abs(turnDeg)) / findFullScaleDeg(steering);
  const thickness = Math.round(height * 0.58);
  const fontSize = Math.round(height * 0.48);
  const side = t(turnDeg < 0 ? 'prediction.ladder.leftSymbol' : 'prediction.ladder.rightSymbol');
  const label = `${side}${Math.abs(turnDeg)}`;
  const isMeasured = row.wind?.source === 'measured';
  const paint = {
    fill: getRowColor(steering, row),
    fillOpacity: isMeasured ? 1 : FORECAST_FILL_OPACITY,
    stroke: colors.text,
    strokeDasharray: isMeasured ? undefined : [3, 2],
    strokeLinejoin: 'round',
  } as const;

  return (
    <Svg width={width} height={height}>
      <Line x1={x} x2={x} y1={0} y2={height} stroke={colors.text} strokeWidth={1.5} />
      {row.wind &&
        (turnDeg === 0 ? (
          <Circle {...paint} cx={x} cy={y} r={thickness / 3} />
        ) : (
          <Polygon
            {...paint}
            points={createArrowPoints(
              x,
              y,
              direction * Math.max(MIN_ARROW_LENGTH, length),
              thickness
            )}
          />
        ))}
      {turnDeg !== 0 && (
        <Text
          x={x - direction * spacing.xs}
          y={y + fontSize * 0.36}
          textAnchor={direction < 0 ? 'start' : 'end'}
          fill={colors.text}
          fontFamily={fonts.bold}
          fontSize={fontSize}
        >
          {isCompact ? label : `${label}°`}
        </Text>
      )}
    </Svg>
  );
}
