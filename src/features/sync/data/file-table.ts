import { and, desc, eq, isNull } from 'drizzle-orm';

import type { SqliteDatabase } from '@/core/platform/database';

import type { FileTable } from '../domain/sync-storage';
import { files, recordFiles, records } from './sync-tables';

export function createFileTable(database: SqliteDatabase): FileTable {
  return {
    get: (id) => database.select().from(files).where(eq(files.id, id)).all()[0]?.content ?? null,

    put({ id, bytes }, { isUploaded }) {
      database.insert(files).values({ id, isUploaded, content: bytes }).onConflictDoNothing().run();
    },

    needsUpload: (id) =>
      database
        .select({ id: files.id })
        .from(files)
        .where(and(eq(files.id, id), eq(files.isUploaded, false)))
        .all().length > 0,

    setUploaded(id, isUploaded) {
      database.update(files).set({ isUploaded }).where(eq(files.id, id)).run();
    },

    listMissingIds: () =>
      database
        .select({ id: recordFiles.fileId })
        .from(recordFiles)
        .leftJoin(files, eq(files.id, recordFiles.fileId))
        .innerJoin(
          records,
          and(eq(records.type, recordFiles.type), eq(records.id, recordFiles.recordId))
        )
        .where(isNull(files.id))
        .orderBy(desc(records.sortKey))
        .all()
        .map(({ id }) => id),
  };
}
