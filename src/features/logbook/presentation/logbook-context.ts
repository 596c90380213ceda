import { createRequiredContext } from '@/core/context/create-required-context';
import type { FlightRepository } from '@/features/flight/domain/flight-repository';

import type { FlightEditor } from '../domain/flight-editor';
import type { LogbookExporter } from '../domain/logbook-exporter';
import type { LogbookIndex } from '../domain/logbook-index';
import type { FlightListStore } from './stores/flight-list-store';
import type { ImportStore } from './stores/import-store';

export const [LogbookContext, useLogbookFeature] = createRequiredContext<{
  readonly flights: FlightRepository;
  readonly index: LogbookIndex;
  readonly editor: FlightEditor;
  readonly exporter: LogbookExporter;
  readonly importStore: ImportStore;
  readonly createListStore: () => FlightListStore;
}>('LogbookContext');
