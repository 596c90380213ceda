import type { RecordRepository } from '@/features/sync/domain/record-repository';

import type { BalloonBody } from './balloon';
import type { CylinderBody } from './cylinder';
import type { LoadSheet } from './load/load-sheet';

export interface BalloonRecords {
  readonly balloons: RecordRepository<BalloonBody>;
  readonly cylinders: RecordRepository<CylinderBody>;
  /** The sheet for a balloon's next flight has the balloon's id; a flight's sheet has the flight's. */
  readonly loadSheets: RecordRepository<LoadSheet>;
}
