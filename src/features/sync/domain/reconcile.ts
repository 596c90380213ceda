import { createEdit } from './create-edit';
import type { RecordDefinition } from './record-repository';
import {
  computeSortKey,
  isSameJson,
  type LocalRecord,
  parseBody,
  QUEUED,
  type RecordVersion,
} from './record-version';

export function isSameVersion(first: RecordVersion, second: RecordVersion): boolean {
  return (
    first.updatedAt === second.updatedAt &&
    first.deleted === second.deleted &&
    isSameJson(first.body, second.body)
  );
}

function adoptVersion<Body extends object>(
  definition: RecordDefinition<Body>,
  remote: RecordVersion
): LocalRecord {
  return {
    ...remote,
    sortKey: computeSortKey(definition, remote),
    syncState: 'synced',
    baseUpdatedAt: remote.updatedAt,
    refusalCount: 0,
    failure: null,
  };
}

function mergeLoser<Body extends object>(
  definition: RecordDefinition<Body>,
  winner: LocalRecord,
  loser: RecordVersion
): LocalRecord {
  if (!definition.merge) return winner;
  const winnerBody = parseBody(definition, winner);
  const loserBody = parseBody(definition, loser);
  if (!winnerBody || !loserBody) return winner;
  const body = definition.merge(winnerBody, loserBody);
  // The repair is stamped just after the winner, so that it cannot beat a later edit by the user.
  return body === winnerBody
    ? winner
    : createEdit(definition, winner, { id: winner.id, body }, winner.updatedAt);
}

/**
 * Returns what the phone keeps after seeing the server's version; `local` itself if that changes
 * nothing. The newest `updatedAt` wins, and the server wins a tie.
 */
export function reconcileRecord<Body extends object>(
  definition: RecordDefinition<Body>,
  local: LocalRecord | null,
  remote: RecordVersion
): LocalRecord {
  if (!local) return adoptVersion(definition, remote);
  if (local.syncState === 'synced' && isSameVersion(local, remote)) return local;
  if (remote.updatedAt >= local.updatedAt) {
    return mergeLoser(definition, adoptVersion(definition, remote), local);
  }
  const winner = local.syncState === 'synced' ? { ...local, ...QUEUED } : local;
  return mergeLoser(definition, winner, remote);
}
