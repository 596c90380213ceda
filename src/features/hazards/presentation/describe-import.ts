import { t } from '@/core/i18n/translate';

import {
  MAX_IMPORTED_PLACE_COUNT,
  MAX_PLACE_FILE_SIZE_MB,
  type PlaceFileFailure,
} from '../domain/import/place-file';
import type { ImportCounts } from '../domain/import/save-places';

const MAX_QUOTED_LENGTH = 40;

export function describePlaceFileFailure(failure: PlaceFileFailure): string {
  return t(`hazards.import.failures.${failure.cause}`, {
    sizeLimit: MAX_PLACE_FILE_SIZE_MB,
    countLimit: MAX_IMPORTED_PLACE_COUNT,
    line: 'lineNumber' in failure ? failure.lineNumber : '',
    value: 'value' in failure ? failure.value.slice(0, MAX_QUOTED_LENGTH) : '',
  });
}

export function describeImportCounts({
  areaCount,
  waypointCount,
  duplicateCount,
}: ImportCounts): string {
  const added = t('hazards.import.added', {
    areas: t('hazards.areas.count', { count: areaCount }),
    waypoints: t('hazards.import.waypointCount', { count: waypointCount }),
  });
  return duplicateCount > 0
    ? `${added} ${t('hazards.import.duplicates', { count: duplicateCount })}`
    : added;
}
