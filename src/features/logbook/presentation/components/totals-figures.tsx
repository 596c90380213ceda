import { Figure } from '@/core/components/figure';
import { Row } from '@/core/components/layout';
import { t } from '@/core/i18n/translate';
import { formatHoursMinutes } from '@/core/units/time-format';
import { useFormatter } from '@/features/settings/presentation/settings-context';

import type { Totals } from '../../domain/totals';

export function TotalsFigures({ totals }: { readonly totals: Totals }) {
  const format = useFormatter();
  return (
    <Row wrap gap="sm" justify="space-between">
      <Figure label={t('logbook.totals.flights')} value={String(totals.flightCount)} />
      <Figure label={t('logbook.totals.hours')} value={formatHoursMinutes(totals.durationMs)} />
      <Figure
        label={t('logbook.totals.distance')}
        {...format.distance(totals.distanceM, { decimalCount: 0 })}
      />
    </Row>
  );
}
