import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/core/components/button';
import { Screen } from '@/core/components/screen';
import { t } from '@/core/i18n/translate';

import { ReadFailure } from '../../components/read-failure';
import { useLogbookFeature } from '../../logbook-context';
import { EmptyLogbook } from './_empty-logbook';
import { Logbook } from './_logbook';

export function FlightsScreen() {
  const [store] = useState(useLogbookFeature().createListStore);
  const { state, filter, watch, setFilter, loadMore, reload } = useStore(store);
  useEffect(() => watch(), [watch]);

  if (state.status === 'failed') {
    return (
      <Screen isTab title={t('common.tabs.flights')}>
        <ReadFailure error={state.error}>
          <Button label={t('common.retry')} onPress={reload} />
        </ReadFailure>
      </Screen>
    );
  }
  if (state.flights.length === 0 && filter === null) return <EmptyLogbook />;
  return <Logbook list={state} filter={filter} onFilter={setFilter} onEndReached={loadMore} />;
}
