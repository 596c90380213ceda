import type { CreateRecordRepository } from '@/features/sync/domain/record-repository';

import { balloonSchema } from '../domain/balloon';
import type { BalloonRecords } from '../domain/balloon-records';
import { cylinderSchema } from '../domain/cylinder';
import { loadSheetSchema } from '../domain/load/load-sheet';

export function createSyncedBalloonRecords(
  createRepository: CreateRecordRepository
): BalloonRecords {
  return {
    balloons: createRepository({ type: 'balloons', schema: balloonSchema }),
    cylinders: createRepository({
      type: 'cylinders',
      schema: cylinderSchema,
      getSortKey: ({ order }) => order,
    }),
    loadSheets: createRepository({ type: 'load-sheets', schema: loadSheetSchema }),
  };
}
