import type { AxiosAdapter } from 'axios';

import { createApiClient } from '@/core/http/api-client';
import type { PlatformServices } from '@/core/platform/platform-services';
import { createApiAccountRepository } from '@/features/account/data/api-account-repository';
import { createLocalAccountData } from '@/features/account/data/local-account-data';
import { createSecureSessionRepository } from '@/features/account/data/secure-session-repository';
import { createSessionTokenSource } from '@/features/account/data/session-token-source';
import { createSessionStore } from '@/features/account/presentation/stores/session-store';

/** The one feature that exists without a signed-in account. */
export function createAccountFeature(platform: PlatformServices, adapter?: AxiosAdapter) {
  const sessions = createSecureSessionRepository(platform.secureStorage);
  const tokens = createSessionTokenSource(sessions);
  const api = createApiClient({ baseUrl: platform.apiBaseUrl, tokens, adapter });
  const sessionStore = createSessionStore({
    sessions,
    accounts: createApiAccountRepository(api),
    localData: createLocalAccountData(platform.database, platform.files),
  });

  function refreshUser(): void {
    if (tokens.getToken() !== null) void sessionStore.getState().refreshUser();
  }

  refreshUser();
  const subscriptions = [
    platform.appState.subscribe((isForeground) => isForeground && refreshUser()),
    platform.network.subscribe((isOnline) => isOnline && refreshUser()),
  ];

  return {
    sessions,
    sessionStore,
    dispose: () => subscriptions.forEach((unsubscribe) => unsubscribe()),
  };
}

export type AccountFeature = ReturnType<typeof createAccountFeature>;
