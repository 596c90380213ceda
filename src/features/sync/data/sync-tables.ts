import { customType, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { RecordType, SyncFailure } from '../domain/record-repository';
import type { LocalRecord, RawBody, RecordVersion } from '../domain/record-version';

/** Drizzle's own `blob` needs `Buffer`, which Hermes lacks. */
const bytes = customType<{ data: Uint8Array }>({ dataType: () => 'blob' });

const createTypeColumn = () => text('type').$type<RecordType>().notNull();

export const records = sqliteTable(
  'records',
  {
    type: createTypeColumn(),
    id: text('id').notNull(),
    updatedAt: integer('updated_at').notNull(),
    deleted: integer('deleted', { mode: 'boolean' }).notNull(),
    sortKey: real('sort_key'),
    syncState: text('sync_state').$type<LocalRecord['syncState']>().notNull(),
    baseUpdatedAt: integer('base_updated_at').notNull(),
    refusalCount: integer('refusal_count').notNull(),
    failure: text('failure', { mode: 'json' }).$type<SyncFailure>(),
    fileIds: text('file_ids', { mode: 'json' }).$type<readonly string[]>().notNull(),
    body: text('body', { mode: 'json' }).$type<RawBody>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.type, table.id] })]
);

/** Other devices' versions that wait for a hold to end. */
export const heldRecords = sqliteTable('held_records', {
  type: createTypeColumn(),
  id: text('id').notNull(),
  version: text('version', { mode: 'json' }).$type<RecordVersion>().notNull(),
});

export const syncCursors = sqliteTable('sync_cursors', {
  type: createTypeColumn().primaryKey(),
  cursor: integer('cursor').notNull(),
});

/** Files are rows, so that a record and its files commit in one transaction. */
export const files = sqliteTable('files', {
  id: text('id').primaryKey(),
  isUploaded: integer('is_uploaded', { mode: 'boolean' }).notNull(),
  content: bytes('content').notNull(),
});

export const recordFiles = sqliteTable('record_files', {
  type: createTypeColumn(),
  recordId: text('record_id').notNull(),
  fileId: text('file_id').notNull(),
});
