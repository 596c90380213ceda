import { router } from 'expo-router';
import Car from 'lucide-react-native/icons/car';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import FileX from 'lucide-react-native/icons/file-x';

import { ListRow } from '@/core/components/list-row';
import { RowGroup } from '@/core/components/section';
import { t } from '@/core/i18n/translate';
import { hues } from '@/core/theme/tokens';
import { formatDate } from '@/core/units/time-format';
import { computeFlightDurationMs } from '@/features/flight/domain/flight';

import type { ImportedFlight } from '../../../domain/import/import-track-file';
import { describeImportFailure } from '../../describe-import-failure';
import { describeFlightTime } from '../../describe-times';
import type { FileOutcome } from '../../stores/import-store';

function describeFlight(imported: ImportedFlight) {
  const flight = t('logbook.import.flight', {
    date: formatDate(imported.takeoffAtMs),
    duration: describeFlightTime(computeFlightDurationMs(imported)),
  });
  if (imported.isDuplicate) {
    return {
      icon: Copy,
      iconColor: hues.slate,
      subtitle: t('logbook.import.duplicate', { flight }),
    };
  }
  if (imported.isPossibleGroundMovement) {
    const subtitle = t('logbook.import.groundMovement', { flight });
    return { icon: Car, iconColor: hues.teal, subtitle };
  }
  return { icon: Check, iconColor: hues.green, subtitle: flight };
}

/** One row for each flight of a file, or one with the reason why the file was not read. */
export function OutcomeRow({ fileName, result }: FileOutcome) {
  return (
    <RowGroup>
      {result.isErr() ? (
        <ListRow
          icon={FileX}
          iconColor={hues.red}
          title={fileName}
          subtitle={describeImportFailure(result.error)}
        />
      ) : (
        result.value.map((flight) => (
          <ListRow
            key={flight.takeoffAtMs}
            title={fileName}
            {...describeFlight(flight)}
            onPress={() => router.push(`/flights/${flight.id}`)}
          />
        ))
      )}
    </RowGroup>
  );
}
