import { z } from 'zod';

import { createSyncedBalloonRecords } from '@/features/balloons/data/synced-balloon-records';
import { createProfileStore } from '@/features/balloons/presentation/stores/profile-store';

import type { AccountContext } from '../account-context';

export function createBalloonsFeature(context: AccountContext) {
  const { platform, createRecordRepository, createStoredValue } = context;
  const records = createSyncedBalloonRecords(createRecordRepository);
  const profileStore = createProfileStore(
    records,
    createStoredValue('balloons.choice', z.object({ balloonId: z.string().nullable() })),
    platform.createId
  );
  return { records, profileStore };
}

export type BalloonsFeature = ReturnType<typeof createBalloonsFeature>;
