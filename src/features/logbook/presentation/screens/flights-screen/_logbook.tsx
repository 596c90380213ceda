import { BottomSheetSectionList } from '@gorhom/bottom-sheet';
import { format } from 'date-fns/format';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { EmptyState } from '@/core/components/empty-state';
import { IconButton } from '@/core/components/icon-button';
import { Column } from '@/core/components/layout';
import { Sheet } from '@/core/components/sheet';
import { t } from '@/core/i18n/translate';
import { spacing } from '@/core/theme/tokens';
import { SessionExpiredNotice } from '@/features/account/presentation/components/session-expired-notice';
import type { FlightRecord } from '@/features/flight/domain/flight';
import { useSetting } from '@/features/settings/presentation/settings-context';

import { EMPTY_FILTER, type LogbookFilter } from '../../../domain/filter-entries';
import { ScaleLegend } from '../../components/scale-legend';
import type { FlightList } from '../../stores/flight-list-store';
import { createTrackScale, getPeakValue, getScaleColor } from '../../track-scale';
import { AddMenu } from './_add-menu';
import { FilterControls } from './_filter-controls';
import { FlightRow } from './_flight-row';
import { OverviewMap } from './_overview-map';
import { SummaryCard } from './_summary-card';

const OPENING_DETENT = 0.68;
const DETENTS = [0.25, OPENING_DETENT, 1];

function groupByMonth(flights: readonly FlightRecord[]) {
  const sections: { key: string; data: FlightRecord[] }[] = [];
  for (const flight of flights) {
    const key = format(flight.body.takeoffAtMs, 'MMMM yyyy');
    const section = sections.at(-1);
    if (section?.key === key) section.data.push(flight);
    else sections.push({ key, data: [flight] });
  }
  return sections;
}

interface LogbookProps {
  readonly list: FlightList;
  readonly filter: LogbookFilter | null;
  readonly onFilter: (filter: LogbookFilter | null) => void;
  readonly onEndReached: () => void;
}

export function Logbook({ list, filter, onFilter, onEndReached }: LogbookProps) {
  const { flights, totals, years } = list;
  const [quantity] = useSetting('trackColor');
  const sections = useMemo(() => groupByMonth(flights), [flights]);
  const scale = createTrackScale(
    quantity,
    flights.map(({ body }) => getPeakValue(body, quantity))
  );
  const getColor = ({ body }: FlightRecord) => getScaleColor(getPeakValue(body, quantity), scale);

  return (
    <Column grow>
      <OverviewMap flights={flights} getColor={getColor} sheetFraction={OPENING_DETENT} />
      <Sheet
        title={t('common.tabs.flights')}
        scrolls={false}
        detents={DETENTS}
        // Searching raises the sheet, which keeps the field and the results above the keyboard.
        initialDetentIndex={DETENTS.indexOf(filter ? 1 : OPENING_DETENT)}
        actions={
          <>
            {filter === null && <AddMenu />}
            <IconButton
              icon={filter ? X : Search}
              label={t(filter ? 'logbook.search.close' : 'logbook.search.open')}
              onPress={() => onFilter(filter ? null : EMPTY_FILTER)}
            />
          </>
        }
      >
        <BottomSheetSectionList
          sections={sections}
          stickySectionHeadersEnabled={false}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.content}
          onEndReached={onEndReached}
          ListHeaderComponent={
            <Column gap="sm">
              <SessionExpiredNotice />
              {filter && <FilterControls filter={filter} years={years} onChange={onFilter} />}
              {flights.length > 0 && <SummaryCard totals={totals} isFiltered={filter !== null} />}
              {scale && scale.max > scale.min && (
                <Column style={styles.legend}>
                  <ScaleLegend title={t(`logbook.peakLegend.${quantity}`)} scale={scale} />
                </Column>
              )}
            </Column>
          }
          ListEmptyComponent={
            <EmptyState
              icon={SearchX}
              title={t('logbook.search.noMatchTitle')}
              message={t('logbook.search.noMatchMessage')}
            />
          }
          renderSectionHeader={({ section }) => (
            <AppText role="heading" variant="label" color="secondary" style={styles.month}>
              {section.key}
            </AppText>
          )}
          renderItem={({ item, index, section }) => (
            <FlightRow
              flight={item}
              color={getColor(item)}
              isFirst={index === 0}
              isLast={index === section.data.length - 1}
            />
          )}
        />
      </Sheet>
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xxl },
  legend: { paddingTop: spacing.xs, paddingHorizontal: spacing.xs },
  month: { paddingTop: spacing.lg, paddingBottom: spacing.sm, paddingHorizontal: spacing.xs },
});
