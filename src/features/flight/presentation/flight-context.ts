import { createRequiredContext } from '@/core/context/create-required-context';

import type { FlightRepository } from '../domain/flight-repository';
import type { FlightListStore } from './stores/flight-list-store';

export const [FlightContext, useFlightFeature] = createRequiredContext<{
  readonly repository: FlightRepository;
  readonly listStore: FlightListStore;
}>('FlightContext');
