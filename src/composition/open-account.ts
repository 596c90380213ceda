import type { AxiosAdapter } from 'axios';
import type { Result } from 'neverthrow';

import { openDatabase } from '@/core/database/open-database';
import { createStoredValueFactory } from '@/core/database/stored-values';
import type { AppError } from '@/core/errors/app-error';
import { createApiClient } from '@/core/http/api-client';
import type { PlatformServices } from '@/core/platform/platform-services';
import {
  getAccountDatabaseName,
  getAccountDirectory,
} from '@/features/account/data/local-account-data';
import { createSessionTokenSource } from '@/features/account/data/session-token-source';

import { type AccountDependencies, createAccountDependencies } from './account-dependencies';
import type { AccountFeature } from './features/account';

export interface OpenAccount {
  readonly dependencies: AccountDependencies;
  close(): void;
}

/** Opens the account's database and builds its features. Needs no network. */
export function openAccount(
  userId: string,
  platform: PlatformServices,
  { sessions, sessionStore }: AccountFeature,
  adapter?: AxiosAdapter
): Result<OpenAccount, AppError> {
  return openDatabase(platform.database, getAccountDatabaseName(userId)).map((database) => {
    const requests = new AbortController();
    const directory = getAccountDirectory(userId);
    const exportDirectory = `${directory}/exports`;
    const cleanups = [
      () => requests.abort(),
      () => void platform.notifications.cancelAll(),
      () => void platform.files.delete(exportDirectory),
    ];
    const tokens = createSessionTokenSource(sessions, userId);
    const { signal } = requests;
    return {
      dependencies: createAccountDependencies({
        platform,
        userId,
        sessionStore,
        database,
        directory,
        exportDirectory,
        api: createApiClient({ baseUrl: platform.apiBaseUrl, tokens, signal, adapter }),
        getToken: tokens.getToken,
        createStoredValue: createStoredValueFactory(database),
        addCleanup: (cleanup) => cleanups.unshift(cleanup),
      }),
      close() {
        for (const cleanup of cleanups.splice(0)) cleanup();
      },
    };
  });
}
