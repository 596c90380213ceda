import { z } from 'zod';

import type { CreateRecordRepository } from '@/features/sync/domain/record-repository';

import { settingsSchema } from '../domain/settings';
import type { SettingsRepository } from '../domain/settings-repository';

/** Each setting is its own record, so that changes made on two devices both survive. */
export function createSyncedSettingsRepository(
  createRecordRepository: CreateRecordRepository
): SettingsRepository {
  const records = createRecordRepository({
    type: 'settings',
    schema: z.object({ value: z.unknown() }),
  });

  return {
    readChanges() {
      const storedValues = new Map(
        records
          .list()
          .unwrapOr([])
          .map(({ id, body }) => [id, body.value])
      );
      // A value that a newer release wrote and this one cannot read falls back to its default.
      const validEntries = Object.entries(settingsSchema.shape).flatMap(([key, schema]) => {
        const { success, data } = schema.safeParse(storedValues.get(key));
        return success ? [[key, data]] : [];
      });
      return Object.fromEntries(validEntries);
    },
    save: (key, value) => records.save(key, { value }),
    subscribe: records.subscribe,
  };
}
