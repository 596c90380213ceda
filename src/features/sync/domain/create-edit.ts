import type { RecordDefinition } from './record-repository';
import { isSameJson, type LocalRecord, parseBody, QUEUED, type RawBody } from './record-version';

function isObject(value: unknown): value is RawBody {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Returns `edited` plus the fields of `stored` that parsing it into `parsed` left out. */
function keepUnknownFields(stored: unknown, parsed: unknown, edited: unknown): unknown {
  if (stored !== undefined && isSameJson(parsed, edited)) return stored;
  if (!isObject(stored) || !isObject(parsed) || !isObject(edited)) return edited;
  return Object.fromEntries([
    ...Object.entries(stored).filter(([key]) => !(key in parsed)),
    ...Object.entries(edited).map(([key, value]) => [
      key,
      keepUnknownFields(stored[key], parsed[key], value),
    ]),
  ]);
}

/** An edit is newer than the version that it changes, even on a phone whose clock is behind. */
function stampEdit(id: string, previous: LocalRecord | null, nowMs: number) {
  return {
    ...QUEUED,
    id,
    updatedAt: Math.max(Math.floor(nowMs), (previous?.updatedAt ?? 0) + 1),
    baseUpdatedAt: previous?.baseUpdatedAt ?? 0,
  };
}

export function createEdit<Body extends object>(
  definition: RecordDefinition<Body>,
  previous: LocalRecord | null,
  { id, body }: { readonly id: string; readonly body: Body },
  nowMs: number
): LocalRecord {
  const previousBody = previous && parseBody(definition, previous);
  const previousKnownIds = (previousBody && definition.getFileIds?.(previousBody)) ?? [];
  // Files that only unknown fields name must stay listed, or the server would remove them.
  const unknownIds = previous?.fileIds.filter((fileId) => !previousKnownIds.includes(fileId)) ?? [];
  return {
    ...stampEdit(id, previous, nowMs),
    deleted: false,
    body: keepUnknownFields(previous?.body, previousBody, body) as RawBody,
    fileIds: [...new Set([...(definition.getFileIds?.(body) ?? []), ...unknownIds])],
    sortKey: definition.getSortKey?.(body) ?? 0,
  };
}

export function createTombstone(previous: LocalRecord, nowMs: number): LocalRecord {
  const stamp = stampEdit(previous.id, previous, nowMs);
  return { ...stamp, deleted: true, body: {}, fileIds: [], sortKey: null };
}
