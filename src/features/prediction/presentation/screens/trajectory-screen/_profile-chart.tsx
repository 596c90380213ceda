import { Circle, Defs, LinearGradient, Polygon, Polyline, Rect, Stop } from 'react-native-svg';

import { ChartFrame } from '@/core/components/chart/chart-frame';
import { t } from '@/core/i18n/translate';
import { rampColors } from '@/core/theme/color-ramp';
import { useTheme } from '@/core/theme/theme';
import { radii } from '@/core/theme/tokens';
import { formatTime, SECOND_MS } from '@/core/units/time-format';
import { useFormatter } from '@/features/settings/presentation/settings-context';

import { createClimbSchedule } from '../../../domain/plan/climb-profile';
import type { PlanDraft } from './_use-plan-draft';

const CHART_HEIGHT = 150;
const HEADROOM_FACTOR = 1.15;
const QUARTER_HOUR_S = 900;
const GRADIENT_ID = 'profile-ramp';

interface ProfileChartProps {
  readonly draft: PlanDraft;
  readonly selectedIndex: number;
  readonly onSelect: (stageIndex: number) => void;
}

/** Returns at most four multiples of a quarter hour, before the end of the axis. */
function listTickTimesS(durationS: number): number[] {
  const intervalS = Math.ceil(durationS / 4 / QUARTER_HOUR_S) * QUARTER_HOUR_S;
  return Array.from({ length: Math.ceil(durationS / intervalS) }, (_, index) => index * intervalS);
}

/** The height that the balloon can fly, with a handle at each stage's chosen height. */
export function ProfileChart({ draft, selectedIndex, onSelect }: ProfileChartProps) {
  const { colors } = useTheme();
  const format = useFormatter();
  const { startAtMs, durationS, stageHeightsM } = draft;
  const stageS = durationS / stageHeightsM.length;
  const maxHeightM = Math.max(...stageHeightsM);
  const convertHeight = (heightM: number) => format.convertForDisplay('altitude', heightM);
  const chartTop = convertHeight(maxHeightM * HEADROOM_FACTOR);

  return (
    <ChartFrame
      label={t('prediction.trajectory.profile.chart', {
        height: format.altitude(maxHeightM).spoken,
      })}
      height={CHART_HEIGHT}
      xAxis={{
        domain: [0, durationS],
        ticks: listTickTimesS(durationS),
        formatTick: (elapsedS) => formatTime(startAtMs + elapsedS * SECOND_MS),
      }}
      yAxis={{ domain: [0, chartTop] }}
      onScrub={(elapsedS) =>
        onSelect(Math.min(stageHeightsM.length - 1, Math.floor(elapsedS / stageS)))
      }
    >
      {(x, y) => {
        const points = createClimbSchedule(draft, 0)
          .map(({ elapsedS, altitudeMslM }) => `${x(elapsedS)},${y(convertHeight(altitudeMslM))}`)
          .join(' ');
        return (
          <>
            <Defs>
              <LinearGradient id={GRADIENT_ID} x1={0} y1={1} x2={0} y2={0}>
                {rampColors.map((color, index) => (
                  <Stop key={color} offset={index / (rampColors.length - 1)} stopColor={color} />
                ))}
              </LinearGradient>
            </Defs>
            <Polygon points={points} fill={`url(#${GRADIENT_ID})`} fillOpacity={0.8} />
            <Rect
              x={x(selectedIndex * stageS)}
              y={y(chartTop)}
              width={x(stageS) - x(0)}
              height={y(0) - y(chartTop)}
              rx={radii.button}
              fill={colors.accent}
              fillOpacity={0.12}
              stroke={colors.accent}
              strokeWidth={1.5}
            />
            <Polyline
              points={points}
              fill="none"
              stroke={colors.text}
              strokeWidth={2}
              strokeLinejoin="round"
            />
            {stageHeightsM.map((heightM, index) => (
              <Circle
                key={index}
                cx={x((index + 0.5) * stageS)}
                cy={y(convertHeight(heightM))}
                r={index === selectedIndex ? 7 : 4.5}
                fill={index === selectedIndex ? colors.accent : colors.surface}
                stroke={index === selectedIndex ? colors.surface : colors.text}
                strokeWidth={2}
              />
            ))}
          </>
        );
      }}
    </ChartFrame>
  );
}
