import { t } from '@/core/i18n/translate';
import { createSqliteLogbookIndex } from '@/features/logbook/data/sqlite-logbook-index';
import { createFlightListStore } from '@/features/logbook/presentation/stores/flight-list-store';

import type { AccountContext } from '../account-context';
import type { FlightFeature } from './flight';

interface EarlierFeatures {
  readonly flight: FlightFeature;
}

export function createLogbookFeature({ database }: AccountContext, { flight }: EarlierFeatures) {
  const flights = flight.repository;
  const index = createSqliteLogbookIndex(database);
  return {
    flights,
    index,
    createListStore: () =>
      createFlightListStore({
        flights,
        index,
        listSearchLabels: ({ flightType }) => [t(`logbook.flightTypes.${flightType}`)],
      }),
  };
}
