import { tryStorage } from '@/core/database/try-storage';
import type { DatabaseService } from '@/core/platform/database';
import type { FileService } from '@/core/platform/files';

import type { LocalAccountData } from '../domain/account-repository';

export function getAccountDatabaseName(userId: string): string {
  return `account-${userId}.db`;
}

export function getAccountDirectory(userId: string): string {
  return `accounts/${userId}`;
}

export function createLocalAccountData(
  database: DatabaseService,
  files: FileService
): LocalAccountData {
  return {
    erase: (userId) =>
      tryStorage('delete', () => database.delete(getAccountDatabaseName(userId))).asyncAndThen(() =>
        files.delete(getAccountDirectory(userId))
      ),
  };
}
