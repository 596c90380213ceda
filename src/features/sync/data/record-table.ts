import { and, asc, count, desc, eq, gte, isNotNull, isNull, lte, notExists } from 'drizzle-orm';

import type { SqliteDatabase } from '@/core/platform/database';

import type { RecordType, SortKeyRange } from '../domain/record-repository';
import type { LocalRecord } from '../domain/record-version';
import type { RecordTable } from '../domain/sync-storage';
import { files, heldRecords, recordFiles, records, syncCursors } from './sync-tables';

function updateFileLinks(database: SqliteDatabase, type: RecordType, record: LocalRecord): void {
  const belongsToRecord = and(eq(recordFiles.type, type), eq(recordFiles.recordId, record.id));
  const links = database.select().from(recordFiles).where(belongsToRecord).all();
  const linkedIds = links.map(({ fileId }) => fileId);
  for (const fileId of new Set(record.fileIds)) {
    if (linkedIds.includes(fileId)) continue;
    database.insert(recordFiles).values({ type, recordId: record.id, fileId }).run();
  }
  for (const fileId of linkedIds.filter((id) => !record.fileIds.includes(id))) {
    const namesFile = eq(recordFiles.fileId, fileId);
    database.delete(recordFiles).where(and(belongsToRecord, namesFile)).run();
    const isUnused = notExists(database.select().from(recordFiles).where(namesFile));
    database
      .delete(files)
      .where(and(eq(files.id, fileId), isUnused))
      .run();
  }
}

export function createRecordTable(database: SqliteDatabase, type: RecordType): RecordTable {
  const hasType = eq(records.type, type);
  const selectRecords = () => database.select().from(records);
  const isInRange = ({ minSortKey, maxSortKey }: SortKeyRange) =>
    and(
      hasType,
      minSortKey === undefined ? isNotNull(records.sortKey) : gte(records.sortKey, minSortKey),
      maxSortKey === undefined ? undefined : lte(records.sortKey, maxSortKey)
    );

  return {
    get: (id) =>
      selectRecords()
        .where(and(hasType, eq(records.id, id)))
        .all()[0] ?? null,

    list({ order, limit = Number.MAX_SAFE_INTEGER, offset = 0, ...range }) {
      const sort = order === 'descending' ? desc : asc;
      return selectRecords()
        .where(isInRange(range))
        .orderBy(sort(records.sortKey), sort(records.id))
        .limit(limit)
        .offset(offset)
        .all();
    },

    count: (range) =>
      database.select({ value: count() }).from(records).where(isInRange(range)).all()[0]?.value ??
      0,

    listQueuedIds: () =>
      database
        .select({ id: records.id })
        .from(records)
        .where(and(eq(records.syncState, 'local'), hasType))
        .all()
        .map(({ id }) => id),

    listUnreadable: () =>
      selectRecords()
        .where(and(hasType, isNull(records.sortKey), eq(records.deleted, false)))
        .all(),

    put(record) {
      database
        .insert(records)
        .values({ ...record, type })
        .onConflictDoUpdate({ target: [records.type, records.id], set: record })
        .run();
      updateFileLinks(database, type, record);
    },

    getCursor: () =>
      database.select().from(syncCursors).where(eq(syncCursors.type, type)).all()[0]?.cursor ?? 0,

    setCursor(cursor) {
      database
        .insert(syncCursors)
        .values({ type, cursor })
        .onConflictDoUpdate({ target: syncCursors.type, set: { cursor } })
        .run();
    },

    listHeld: () =>
      database
        .select()
        .from(heldRecords)
        .where(eq(heldRecords.type, type))
        .all()
        .map(({ version }) => version),

    putHeld(version) {
      database
        .insert(heldRecords)
        .values({ type, id: version.id, version })
        .onConflictDoUpdate({ target: [heldRecords.type, heldRecords.id], set: { version } })
        .run();
    },

    deleteHeld(id) {
      database
        .delete(heldRecords)
        .where(and(eq(heldRecords.type, type), eq(heldRecords.id, id)))
        .run();
    },
  };
}
