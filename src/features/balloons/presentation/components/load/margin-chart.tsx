import { area, line } from 'd3-shape';
import { Circle, Line, Path } from 'react-native-svg';

import { AppText } from '@/core/components/app-text';
import { ChartFrame, type ChartScale } from '@/core/components/chart/chart-frame';
import { Card, Section } from '@/core/components/section';
import { t } from '@/core/i18n/translate';
import { useTheme } from '@/core/theme/theme';
import type { Formatter } from '@/core/units/formatter';
import { useFormatter } from '@/features/settings/presentation/settings-context';

import { computeLoad, computeMarginCurve, type MarginPoint } from '../../../domain/load/load';
import type { LoadSheet } from '../../../domain/load/load-sheet';

const CHART_HEIGHT = 170;
const PADDING_KG = 20;

function describeCeiling(curve: readonly MarginPoint[], format: Formatter): string {
  const overIndex = curve.findIndex(({ marginKg }) => marginKg < 0);
  if (overIndex === -1) return t('balloons.load.noCeiling');
  const lastWithin = curve[overIndex - 1];
  if (!lastWithin) return t('balloons.load.overAtSite');
  return t('balloons.load.ceiling', { altitude: format.altitude(lastWithin.altitudeM).text });
}

export function MarginChart({ sheet }: { readonly sheet: LoadSheet }) {
  const format = useFormatter();
  const curve = computeMarginCurve(sheet);
  const altitudes = curve.map(({ altitudeM }) => format.convertForDisplay('altitude', altitudeM));
  const marginsKg = [0, ...curve.map(({ marginKg }) => marginKg)];
  const marginDomain = [
    format.convertForDisplay('mass', Math.min(...marginsKg) - PADDING_KG),
    format.convertForDisplay('mass', Math.max(...marginsKg) + PADDING_KG),
  ] as const;
  const planned = {
    altitudeM: sheet.maxAltitudeM ?? sheet.siteAltitudeM,
    marginKg: computeLoad(sheet).marginKg,
  };
  const axes = { mass: format.getSymbol('mass'), altitude: format.getSymbol('altitude') };

  return (
    <Section title={t('balloons.load.chart', axes)}>
      <Card>
        <ChartFrame
          label={t('balloons.load.chart', axes)}
          height={CHART_HEIGHT}
          xAxis={{ domain: [Math.min(...altitudes), Math.max(...altitudes)] }}
          yAxis={{ domain: marginDomain }}
        >
          {(x, y) => <MarginCurve curve={curve} planned={planned} x={x} y={y} />}
        </ChartFrame>
        <AppText variant="detail">{describeCeiling(curve, format)}</AppText>
      </Card>
    </Section>
  );
}

interface MarginCurveProps {
  readonly curve: readonly MarginPoint[];
  readonly planned: MarginPoint;
  readonly x: ChartScale;
  readonly y: ChartScale;
}

function MarginCurve({ curve, planned, x, y }: MarginCurveProps) {
  const { colors } = useTheme();
  const format = useFormatter();
  const getX = ({ altitudeM }: MarginPoint) => x(format.convertForDisplay('altitude', altitudeM));
  const getY = ({ marginKg }: MarginPoint) => y(format.convertForDisplay('mass', marginKg));
  const zeroY = y(0);
  const [left, right] = x.range();
  const createArea = (clampY: (first: number, second: number) => number) =>
    area<MarginPoint>(getX, zeroY, (point) => clampY(zeroY, getY(point)))(curve) ?? '';
  return (
    <>
      <Path d={createArea(Math.min)} fill={colors.success} opacity={0.18} />
      <Path d={createArea(Math.max)} fill={colors.danger} opacity={0.22} />
      <Line x1={left} x2={right} y1={zeroY} y2={zeroY} stroke={colors.outline} strokeWidth={1.5} />
      <Path
        d={line(getX, getY)(curve) ?? ''}
        fill="none"
        stroke={colors.accent}
        strokeWidth={2.5}
      />
      <Circle
        cx={getX(planned)}
        cy={getY(planned)}
        r={6}
        fill={planned.marginKg < 0 ? colors.danger : colors.accent}
        stroke={colors.surface}
        strokeWidth={2}
      />
    </>
  );
}
