import { t } from '@/core/i18n/translate';
import { readTrackFile } from '@/features/logbook/data/formats/read-track-file';
import { createSharedFileExporter } from '@/features/logbook/data/shared-file-exporter';
import { createSqliteLogbookIndex } from '@/features/logbook/data/sqlite-logbook-index';
import { createFlightEditor } from '@/features/logbook/domain/flight-editor';
import { createTrackImporter } from '@/features/logbook/domain/import/import-track-file';
import { createFlightListStore } from '@/features/logbook/presentation/stores/flight-list-store';
import { createImportStore } from '@/features/logbook/presentation/stores/import-store';
import { createFlightDetector } from '@/features/recording/domain/computer/detect-flights';

import type { AccountContext } from '../account-context';
import type { BalloonsFeature } from './balloons';
import type { FlightFeature } from './flight';

interface EarlierFeatures {
  readonly flight: FlightFeature;
  readonly balloons: BalloonsFeature;
}

export function createLogbookFeature(
  { platform, database, exportDirectory, addCleanup }: AccountContext,
  { flight, balloons }: EarlierFeatures
) {
  const { createId } = platform;
  const flights = flight.repository;
  const index = createSqliteLogbookIndex(database);
  const getBalloonName = (balloonId: string | null) =>
    balloons.profileStore.getState().profilesById.get(balloonId ?? '')?.name ?? '';

  const importStore = createImportStore(
    createTrackImporter({ flights, readTrackFile, createDetector: createFlightDetector, createId })
  );
  addCleanup(importStore.getState().cancel);

  return {
    flights,
    index,
    importStore,
    editor: createFlightEditor({ flights, loadSheets: balloons.records.loadSheets, createId }),
    exporter: createSharedFileExporter({
      platform,
      outputDirectory: `${exportDirectory}/flights`,
      flights,
      index,
      getBalloonName,
    }),
    createListStore: () =>
      createFlightListStore({
        flights,
        index,
        listSearchLabels: ({ balloonId, flightType }) => [
          getBalloonName(balloonId),
          t(`logbook.flightTypes.${flightType}`),
        ],
      }),
  };
}
