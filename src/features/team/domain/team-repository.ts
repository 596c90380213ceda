import type { ResultAsync } from 'neverthrow';

import type { AppError } from '@/core/errors/app-error';

import type { Team } from './team';

export interface TeamRepository {
  create(): ResultAsync<Team, AppError>;
  /** The team that the server lists this account in, or null. */
  findCurrent(): ResultAsync<Team | null, AppError>;
  /** Leaves `teamId`, which ends it for its pilot. Without a connection it is stored for later. */
  leave(teamId: string): void;
  /** Sends a stored departure. `create` and `findCurrent` call it first. */
  sendPendingDeparture(): ResultAsync<void, AppError>;
}
