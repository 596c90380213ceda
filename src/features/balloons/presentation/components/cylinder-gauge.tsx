import { useId } from 'react';
import { View } from 'react-native';
import Svg, { ClipPath, Defs, G, Line, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/core/theme/theme';
import { fixedColors, hues } from '@/core/theme/tokens';

import { getLevelTone } from '../format-gas';

const VIEW = { width: 48, height: 100 };
const BODY = { top: 19, height: 74 };
const BODY_PATH = 'M2 37C2 26 11 19 24 19S46 26 46 37V81C46 89 37 93 24 93S2 89 2 81Z';
const COLLAR_PATH = 'M11 22V6.5A4.5 4.5 0 0 1 15.5 2h17A4.5 4.5 0 0 1 37 6.5V22';
const VALVE_PATH = 'M24 18v-8M20 10h8';
const FOOT_PATH = 'M10 90v6.5a2 2 0 0 0 2 2h24a2 2 0 0 0 2-2V90';
const TICK_FRACTIONS = [0.25, 0.5, 0.75];
const LOW_LEVEL_FILLS = { caution: fixedColors.cautionFill, danger: fixedColors.warningFill };

const getLevelY = (fillFraction: number) => BODY.top + BODY.height * (1 - fillFraction);

interface CylinderGaugeProps {
  readonly fillFraction: number;
  readonly height: number;
  readonly isActive?: boolean;
}

/** A flight cylinder in section, filled to its level. */
export function CylinderGauge({ fillFraction, height, isActive = false }: CylinderGaugeProps) {
  const { colors } = useTheme();
  const clipId = useId();
  const tone = getLevelTone(fillFraction);
  const regularFill = isActive ? hues.blue : fixedColors.paleSky;
  const levelY = getLevelY(fillFraction);
  const outline = {
    fill: 'none',
    stroke: fillFraction > 0 ? colors.text : colors.outline,
    strokeWidth: 2.25,
    strokeLinecap: 'round',
  } as const;

  return (
    <View aria-hidden>
      <Svg
        width={(height * VIEW.width) / VIEW.height}
        height={height}
        viewBox={`0 0 ${VIEW.width} ${VIEW.height}`}
      >
        <Defs>
          <ClipPath id={clipId}>
            <Path d={BODY_PATH} />
          </ClipPath>
        </Defs>
        <Path d={BODY_PATH} fill={colors.fill} />
        {fillFraction > 0 && (
          <G clipPath={`url(#${clipId})`}>
            <Rect
              y={levelY}
              width={VIEW.width}
              height={BODY.height}
              fill={tone ? LOW_LEVEL_FILLS[tone] : regularFill}
            />
            <Rect
              y={levelY}
              width={VIEW.width}
              height={3}
              fill={fixedColors.white}
              opacity={0.35}
            />
            <Rect
              x={37}
              y={levelY}
              width={11}
              height={BODY.height}
              fill={fixedColors.black}
              opacity={0.12}
            />
          </G>
        )}
        <Rect x={8} y={36} width={4} height={44} rx={2} fill={fixedColors.white} opacity={0.35} />
        {TICK_FRACTIONS.map(getLevelY).map((y) => (
          <Line key={y} x1={39} x2={46} y1={y} y2={y} {...outline} strokeWidth={1.25} />
        ))}
        {[COLLAR_PATH, VALVE_PATH, FOOT_PATH, BODY_PATH].map((path) => (
          <Path key={path} d={path} {...outline} />
        ))}
      </Svg>
    </View>
  );
}
