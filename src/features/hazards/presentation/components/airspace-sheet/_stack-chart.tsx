import { Fragment } from 'react';
import { Line, Rect, Text } from 'react-native-svg';

import { ChartFrame, type ChartScale } from '@/core/components/chart/chart-frame';
import { t } from '@/core/i18n/translate';
import { clamp } from '@/core/math/clamp';
import { useTheme } from '@/core/theme/theme';
import { fonts, spacing, typography } from '@/core/theme/tokens';
import { useFormatter } from '@/features/settings/presentation/settings-context';

import { getDesignation } from '../../../domain/airspace';
import type { StackedAirspace } from '../../../domain/find-airspaces';
import { AREA_STYLES, getAirspaceStyleName, getAreaColor } from '../../hazard-styles';

const CHART_HEIGHT = 190;
/** The chart ends this far above the balloon or the highest floor, so that low limits stay legible. */
const HEADROOM_M = 900;
const GROUND_DEPTH_FRACTION = 0.08;
/** The share of the width, left of the airspaces, that holds the label of the own altitude. */
const OWN_LABEL_FRACTION = 0.17;
const LABEL = { fontFamily: fonts.bold, fontSize: typography.tag.fontSize };

/** The axis has room for four digits. */
const formatTick = (value: number) => (value < 10_000 ? String(value) : `${value / 1000}k`);

interface StackChartProps {
  readonly stack: readonly StackedAirspace[];
  readonly groundMslM: number | null;
  readonly ownAltitudeMslM: number | null;
}

function computeAltitudeRangeM({
  stack,
  groundMslM,
  ownAltitudeMslM,
}: StackChartProps): [number, number] {
  const groundM = groundMslM ?? 0;
  const ownM = ownAltitudeMslM ?? groundM;
  const lowestCeilingM = Math.min(
    groundM + 2 * HEADROOM_M,
    ...stack.map(({ ceilingMslM }) => ceilingMslM)
  );
  const topM =
    Math.max(
      groundM,
      ownM,
      lowestCeilingM - HEADROOM_M / 2,
      ...stack.map(({ floorMslM }) => floorMslM)
    ) + HEADROOM_M;
  const lowestM = Math.min(groundM, ownM);
  return [lowestM - (topM - lowestM) * GROUND_DEPTH_FRACTION, topM];
}

/** One column per airspace, to scale, against the ground and the own altitude. */
export function StackChart(props: StackChartProps) {
  const { stack, groundMslM, ownAltitudeMslM } = props;
  const { colors, isDark } = useTheme();
  const format = useFormatter();
  const [bottomM, topM] = computeAltitudeRangeM(props);
  const toDisplayed = (altitudeM: number) =>
    format.convertForDisplay('altitude', clamp(altitudeM, bottomM, topM));
  const columnFraction = (1 - OWN_LABEL_FRACTION) / stack.length;

  function renderColumn(
    { airspace, floorMslM, ceilingMslM }: StackedAirspace,
    index: number,
    x: ChartScale,
    y: ChartScale
  ) {
    const styleName = getAirspaceStyleName(airspace);
    const color = getAreaColor(styleName, isDark);
    const left = x(OWN_LABEL_FRACTION + index * columnFraction) + spacing.xs;
    const width = x(columnFraction) - x(0) - spacing.sm;
    const top = y(toDisplayed(ceilingMslM));
    const height = Math.max(0, y(toDisplayed(Math.max(floorMslM, groundMslM ?? -Infinity))) - top);
    const designation = getDesignation(airspace);
    return (
      <Fragment key={airspace.id}>
        <Rect
          x={left}
          y={top}
          width={width}
          height={height}
          rx={spacing.xs}
          fill={color}
          fillOpacity={0.18}
          stroke={color}
          strokeWidth={1.5}
          strokeDasharray={AREA_STYLES[styleName].isDashed ? '6 3' : undefined}
        />
        <Text
          {...LABEL}
          x={left + width / 2}
          y={top + spacing.xl}
          fill={colors.text}
          textAnchor="middle"
        >
          {ceilingMslM > topM ? `${designation} ↑` : designation}
        </Text>
      </Fragment>
    );
  }

  function renderOwnAltitude(x: ChartScale, top: number) {
    return (
      <>
        <Line x1={x(0)} x2={x(1)} y1={top} y2={top} stroke={colors.accent} strokeWidth={2} />
        <Rect x={x(0)} y={top - 10} width={40} height={20} rx={10} fill={colors.accent} />
        <Text {...LABEL} x={x(0) + 20} y={top + 4.5} fill={colors.onAccent} textAnchor="middle">
          {t('hazards.stack.you')}
        </Text>
      </>
    );
  }

  return (
    <ChartFrame
      label={t('hazards.stack.chartLabel', { altitude: format.altitude(ownAltitudeMslM).spoken })}
      height={CHART_HEIGHT}
      xAxis={{ domain: [0, 1], ticks: [] }}
      yAxis={{ domain: [toDisplayed(bottomM), toDisplayed(topM)], formatTick }}
    >
      {(x, y) => (
        <>
          {groundMslM !== null && (
            <Rect
              x={x(0)}
              y={y(toDisplayed(groundMslM))}
              width={x(1) - x(0)}
              height={y(toDisplayed(bottomM)) - y(toDisplayed(groundMslM))}
              fill={colors.outline}
              fillOpacity={0.55}
            />
          )}
          {stack.map((item, index) => renderColumn(item, index, x, y))}
          {ownAltitudeMslM !== null && renderOwnAltitude(x, y(toDisplayed(ownAltitudeMslM)))}
        </>
      )}
    </ChartFrame>
  );
}
