import { describeError } from '@/core/i18n/describe-error';
import { t } from '@/core/i18n/translate';

import { type ImportFailure, MAX_FILE_SIZE_MB } from '../domain/import/track-file';

const MAX_QUOTED_LENGTH = 40;

export function describeImportFailure(failure: ImportFailure): string {
  if (failure.cause === 'storage') return describeError(failure.error);
  return t(`logbook.import.failures.${failure.cause}`, {
    limit: MAX_FILE_SIZE_MB,
    line: 'lineNumber' in failure ? failure.lineNumber : '',
    value: 'value' in failure ? failure.value.slice(0, MAX_QUOTED_LENGTH) : '',
  });
}
