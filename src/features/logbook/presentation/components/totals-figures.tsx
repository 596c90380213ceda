import { Figure, FigureGrid } from '@/core/components/figure';
import { Row } from '@/core/components/layout';
import { t } from '@/core/i18n/translate';
import { formatHoursMinutes } from '@/core/units/time-format';
import { useFormatter } from '@/features/settings/presentation/settings-context';

import type { Totals } from '../../domain/totals';

interface TotalsFiguresProps {
  readonly totals: Totals;
  /** Adds the landings, in a grid of large figures instead of one row. */
  readonly isExpanded?: boolean;
}

export function TotalsFigures({ totals, isExpanded = false }: TotalsFiguresProps) {
  const format = useFormatter();
  const values = [
    ['flights', { value: String(totals.flightCount) }],
    ['hours', { value: formatHoursMinutes(totals.durationMs) }],
    ['distance', format.distance(totals.distanceM, { decimalCount: 0 })],
    ['landings', { value: String(totals.landingCount) }],
  ] as const;
  const figures = values.map(([name, value]) => (
    <Figure
      key={name}
      label={t(`logbook.totals.${name}`)}
      size={isExpanded ? 'large' : 'regular'}
      {...value}
    />
  ));
  if (isExpanded) return <FigureGrid columnCount={2}>{figures}</FigureGrid>;
  return (
    <Row wrap gap="sm" justify="space-between">
      {figures.slice(0, -1)}
    </Row>
  );
}
