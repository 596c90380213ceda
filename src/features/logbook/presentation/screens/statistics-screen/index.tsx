import { getYear } from 'date-fns/getYear';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useCallback, useState } from 'react';

import { ChipGroup } from '@/core/components/chip-group';
import { EmptyState } from '@/core/components/empty-state';
import { Screen } from '@/core/components/screen';
import { Card, Section } from '@/core/components/section';
import { t } from '@/core/i18n/translate';
import { formatHoursMinutes } from '@/core/units/time-format';
import { useSetting } from '@/features/settings/presentation/settings-context';

import { listYears } from '../../../domain/filter-entries';
import type { LogbookEntry } from '../../../domain/logbook-index';
import { addOpeningBalance, sumEntries } from '../../../domain/totals';
import { ReadFailure } from '../../components/read-failure';
import { TotalsFigures } from '../../components/totals-figures';
import { useLogbookFeature } from '../../logbook-context';
import { useLogbookQuery } from '../../use-logbook-query';
import { createYearOptions } from '../../year-options';
import { BalloonHours } from './_balloon-hours';
import { ExportLogbookButton } from './_export-logbook-button';
import { MonthChart } from './_month-chart';
import { PersonalBests } from './_personal-bests';

export function StatisticsScreen() {
  const { index } = useLogbookFeature();
  const entries = useLogbookQuery(
    useCallback(() => index.listEntries({ excludesGroundMovement: true }), [index])
  );
  return (
    <Screen title={t('logbook.statistics.title')}>
      {entries.isOk() ? (
        <Statistics allEntries={entries.value} />
      ) : (
        <ReadFailure error={entries.error} />
      )}
    </Screen>
  );
}

function Statistics({ allEntries }: { readonly allEntries: readonly LogbookEntry[] }) {
  const [year, setYear] = useState<number | null>(null);
  const [openingBalance] = useSetting('openingBalance');
  if (allEntries.length === 0) {
    return (
      <EmptyState
        icon={ChartColumn}
        title={t('logbook.statistics.emptyTitle')}
        message={t('logbook.statistics.emptyMessage')}
      />
    );
  }
  const entries = allEntries.filter(
    (entry) => year === null || getYear(entry.takeoffAtMs) === year
  );
  const balance = year === null ? openingBalance : null;
  const balanceHours = balance && formatHoursMinutes(balance.durationMs);

  return (
    <>
      <ChipGroup
        label={t('logbook.search.year')}
        options={createYearOptions(listYears(allEntries))}
        value={year}
        onChange={setYear}
      />
      <Section
        footnote={
          balanceHours ? t('logbook.openingBalance.included', { hours: balanceHours }) : undefined
        }
      >
        <Card>
          <TotalsFigures totals={addOpeningBalance(sumEntries(entries), balance)} isExpanded />
        </Card>
      </Section>
      <MonthChart entries={entries} />
      <BalloonHours entries={entries} />
      <PersonalBests entries={entries} />
      <ExportLogbookButton />
    </>
  );
}
