import Svg, { Circle, G, Line, Path, Text } from 'react-native-svg';

import { AppText } from '@/core/components/app-text';
import { Column } from '@/core/components/layout';
import { toRadians } from '@/core/geo/angles';
import { t } from '@/core/i18n/translate';
import { fixedColors, fonts, typography } from '@/core/theme/tokens';
import type { Formatter } from '@/core/units/formatter';

import type { Wind } from '../../../domain/wind/wind';
import { formatHeight } from '../../weather-format';
import { getSpeedColors, type WindLevel } from '../../wind-chart';

const SIZE = 136;
const RING_RADIUS = 52;
const LETTER_RADIUS = 61;
const MAX_RAY_LENGTH = 46;
const TICK_COUNT = 36;
const MAX_HEIGHT_M = 1000;
const CARDINAL_POINTS = ['north', 'east', 'south', 'west'] as const;

function projectPolar(bearingDeg: number, radius: number) {
  const angleRad = toRadians(bearingDeg);
  return { x: radius * Math.sin(angleRad), y: -radius * Math.cos(angleRad) };
}

interface DriftRoseProps {
  readonly levels: readonly WindLevel[];
  readonly format: Formatter;
}

/** A compass with one ray per height, pointing where that height's wind takes a balloon. */
export function DriftRose({ levels, format }: DriftRoseProps) {
  const lowLevels = levels.filter(({ heightAglM }) => heightAglM <= MAX_HEIGHT_M);
  const winds = lowLevels.flatMap(({ wind }): Wind[] => (wind ? [wind] : []));
  const maxSpeedMps = Math.max(1, ...winds.map(({ speedMps }) => speedMps));
  const rays = winds.map(({ fromDeg, speedMps }) => ({
    ...projectPolar(fromDeg + 180, (MAX_RAY_LENGTH * speedMps) / maxSpeedMps),
    color: getSpeedColors(speedMps).fill,
  }));
  const caption = t('weather.rose.caption', {
    height: formatHeight(format, lowLevels[0]?.heightAglM ?? MAX_HEIGHT_M),
  });

  return (
    <Column accessible role="img" aria-label={caption} align="center">
      <Svg width={SIZE} height={SIZE} viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`}>
        <Circle r={RING_RADIUS} fill={fixedColors.white} />
        <Circle r={MAX_RAY_LENGTH / 2} fill="none" stroke={fixedColors.ink} strokeOpacity={0.12} />
        {Array.from({ length: TICK_COUNT }, (_, index) => (
          <Line
            key={index}
            y1={-RING_RADIUS}
            y2={-RING_RADIUS + (index % 3 === 0 ? 6 : 3)}
            stroke={fixedColors.ink}
            strokeOpacity={0.35}
            transform={`rotate(${(index * 360) / TICK_COUNT})`}
          />
        ))}
        {CARDINAL_POINTS.map((name, index) => {
          const { x, y } = projectPolar(index * 90, LETTER_RADIUS);
          return (
            <Text
              key={name}
              x={x}
              y={y + 4}
              textAnchor="middle"
              fontFamily={fonts.semiBold}
              fontSize={typography.caption.fontSize - 1}
              fill={name === 'north' ? fixedColors.haze : fixedColors.white}
            >
              {t(`weather.rose.${name}`)}
            </Text>
          );
        })}
        <Path
          d={`M0 0${rays.map(({ x, y }) => `L${x} ${y}`).join('')}Z`}
          fill={fixedColors.sky}
          fillOpacity={0.12}
        />
        {rays.map(({ x, y, color }, index) => (
          <G key={index}>
            <Line x2={x} y2={y} stroke={color} strokeWidth={1.5} />
            <Circle
              cx={x}
              cy={y}
              r={3.2}
              fill={color}
              stroke={fixedColors.white}
              strokeWidth={0.8}
            />
          </G>
        ))}
        <Circle r={3} fill={fixedColors.ink} />
      </Svg>
      <AppText variant="caption" maxFontSizeMultiplier={1} style={{ color: fixedColors.white }}>
        {caption}
      </AppText>
    </Column>
  );
}
