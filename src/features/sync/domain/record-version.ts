import type { RecordDefinition, SyncFailure, SyncState } from './record-repository';

/** A body as stored and sent, with any fields that this release does not know. */
export type RawBody = Readonly<Record<string, unknown>>;

/** One version of a record, as the server holds it. */
export interface RecordVersion {
  readonly id: string;
  readonly updatedAt: number;
  readonly deleted: boolean;
  readonly body: RawBody;
  readonly fileIds: readonly string[];
}

/** The phone's version of a record. */
export interface LocalRecord extends RecordVersion {
  /** Null for a tombstone, and for a body that this release cannot read. */
  readonly sortKey: number | null;
  readonly syncState: Exclude<SyncState, 'uploading'>;
  /** The `updatedAt` of the server's version that this one derives from; 0 for a new record. */
  readonly baseUpdatedAt: number;
  readonly refusalCount: number;
  readonly failure: SyncFailure | null;
}

export const QUEUED = { syncState: 'local', refusalCount: 0, failure: null } as const;

export function parseBody<Body extends object>(
  { schema }: RecordDefinition<Body>,
  version: RecordVersion
): Body | null {
  return version.deleted ? null : (schema.safeParse(version.body).data ?? null);
}

export function computeSortKey<Body extends object>(
  definition: RecordDefinition<Body>,
  version: RecordVersion
): number | null {
  const body = parseBody(definition, version);
  return body && (definition.getSortKey?.(body) ?? 0);
}

export function isSameJson(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}
