import { createRequiredContext } from '@/core/context/create-required-context';
import type { FlightRepository } from '@/features/flight/domain/flight-repository';

import type { LogbookIndex } from '../domain/logbook-index';
import type { FlightListStore } from './stores/flight-list-store';

export const [LogbookContext, useLogbookFeature] = createRequiredContext<{
  readonly flights: FlightRepository;
  readonly index: LogbookIndex;
  readonly createListStore: () => FlightListStore;
}>('LogbookContext');
