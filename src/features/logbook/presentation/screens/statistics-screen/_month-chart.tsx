import { scaleLinear } from 'd3-scale';
import { format } from 'date-fns/format';
import { Rect } from 'react-native-svg';

import { ChartFrame } from '@/core/components/chart/chart-frame';
import { Card, Section } from '@/core/components/section';
import { t } from '@/core/i18n/translate';
import { useTheme } from '@/core/theme/theme';
import { spacing } from '@/core/theme/tokens';
import { formatDuration, HOUR_MS } from '@/core/units/time-format';

import type { LogbookEntry } from '../../../domain/logbook-index';
import { sumDurationsByMonth } from '../../../domain/statistics';

const CHART_HEIGHT = 160;
/** As a share of one month's width. */
const BAR_WIDTH = 0.66;

const formatMonth = (monthIndex: number, pattern: string) =>
  format(new Date(2000, monthIndex), pattern);

export function MonthChart({ entries }: { readonly entries: readonly LogbookEntry[] }) {
  const { colors } = useTheme();
  const durationsMs = sumDurationsByMonth(entries);
  const hours = durationsMs.map((durationMs) => durationMs / HOUR_MS);
  const [, topHours = 1] = scaleLinear([0, Math.max(1, ...hours)], [0, 1])
    .nice(4)
    .domain();
  const values = durationsMs
    .map((durationMs, month) => `${formatMonth(month, 'MMMM')} ${formatDuration(durationMs)}`)
    .join(', ');

  return (
    <Section title={t('logbook.statistics.byMonth')}>
      <Card style={{ paddingHorizontal: spacing.xs }}>
        <ChartFrame
          label={t('logbook.statistics.byMonthChart', { values })}
          height={CHART_HEIGHT}
          xAxis={{
            domain: [-0.5, hours.length - 0.5],
            ticks: hours.map((_, month) => month),
            formatTick: (month) => formatMonth(month, 'MMMMM'),
          }}
          yAxis={{ domain: [0, topHours] }}
        >
          {(x, y) =>
            hours.map((value, month) => (
              <Rect
                key={month}
                x={x(month - BAR_WIDTH / 2)}
                y={y(value)}
                width={x(BAR_WIDTH) - x(0)}
                height={y(0) - y(value)}
                rx={spacing.xs}
                fill={colors.accent}
              />
            ))
          }
        </ChartFrame>
      </Card>
    </Section>
  );
}
