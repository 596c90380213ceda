import { ok, type Result } from 'neverthrow';

import type { AppError } from '@/core/errors/app-error';
import type { RecordRepository } from '@/features/sync/domain/record-repository';

/**
 * Skips a missing record and one that already has these values, compared shallowly. A needless
 * write would make the record newer than another device's edit, and undo that edit.
 */
export function updateIfChanged<Body extends object>(
  repository: RecordRepository<Body>,
  id: string,
  changes: Partial<Body>
): Result<void, AppError> {
  const keys = Object.keys(changes) as (keyof Body)[];
  return repository.get(id).andThen((record) => {
    const isChanged = record !== null && keys.some((key) => record.body[key] !== changes[key]);
    return isChanged ? repository.update(id, changes) : ok();
  });
}
