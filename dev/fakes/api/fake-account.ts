import type { ApiSchemas } from '@/core/http/api-types';
import type { Clock } from '@/core/platform/clock';

const MAX_CLOCK_LEAD_MS = 60_000;

export interface FakeResponse {
  readonly status: number;
  readonly data?: unknown;
  readonly headers?: Readonly<Record<string, string>>;
}

export function createErrorResponse(
  status: number,
  code: ApiSchemas['ErrorCode'],
  details: Partial<ApiSchemas['Error']> = {}
): FakeResponse {
  return { status, data: { code, message: code, ...details } };
}

interface StoredRecord {
  readonly type: string;
  readonly version: number;
  readonly record: ApiSchemas['SyncRecord'];
}

export interface FakeAccount {
  user: ApiSchemas['User'];
  readonly files: Map<string, Uint8Array>;
  getRecord(type: string, id: string): ApiSchemas['SyncRecord'] | undefined;
  putRecord(type: string, id: string, write: ApiSchemas['RecordWrite']): FakeResponse;
  listRecords(type: string, since: number, limit: number): FakeResponse;
}

/** One account's rows, under the conflict rules of the API contract. */
export function createFakeAccount(id: string, email: string, clock: Clock): FakeAccount {
  const records = new Map<string, StoredRecord>();
  const files = new Map<string, Uint8Array>();
  let lastVersion = 0;

  const getRecord = (type: string, recordId: string) => records.get(`${type}/${recordId}`)?.record;

  return {
    user: {
      id,
      email,
      displayName: '',
      role: null,
      entitlement: 'pro',
      trialEndsAt: null,
      crewAddonSlots: 0,
      disclaimerAcceptedAt: null,
    },
    files,
    getRecord,

    putRecord(type, recordId, { fileIds = [], ...write }) {
      if (write.updatedAt > clock.nowMs() + MAX_CLOCK_LEAD_MS) {
        return createErrorResponse(422, 'clock_ahead', { serverTime: clock.nowMs() });
      }
      const stored = getRecord(type, recordId);
      if (stored && stored.updatedAt >= write.updatedAt) return { status: 200, data: stored };
      const missingFileIds = fileIds.filter((fileId) => !files.has(fileId));
      if (missingFileIds.length > 0) {
        return createErrorResponse(409, 'missing_files', { missingFileIds });
      }
      lastVersion += 1;
      const record = { ...write, id: recordId, fileIds };
      records.set(`${type}/${recordId}`, { type, version: lastVersion, record });
      return { status: 200, data: record };
    },

    listRecords(type, since, limit) {
      const changed = [...records.values()]
        .filter((stored) => stored.type === type && stored.version > since)
        .sort((first, second) => first.version - second.version);
      const page = changed.slice(0, limit);
      const data: ApiSchemas['RecordPage'] = {
        records: page.map(({ record }) => record),
        cursor: page.at(-1)?.version ?? since,
        hasMore: changed.length > limit,
      };
      return { status: 200, data };
    },
  };
}
