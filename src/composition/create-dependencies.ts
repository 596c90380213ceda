import type { AxiosAdapter } from 'axios';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppError } from '@/core/errors/app-error';
import type { PlatformServices } from '@/core/platform/platform-services';
import type { SessionStore } from '@/features/account/presentation/stores/session-store';

import type { AccountDependencies } from './account-dependencies';
import { createAccountFeature } from './features/account';
import { type OpenAccount, openAccount } from './open-account';

export type AccountState =
  | { readonly status: 'signedOut' }
  | { readonly status: 'open'; readonly account: AccountDependencies }
  /** The account's database could not be opened, for example on a full disk. */
  | { readonly status: 'failed'; readonly error: AppError; readonly retry: () => void };

export interface Dependencies {
  readonly platform: PlatformServices;
  readonly sessionStore: SessionStore;
  /** The features of the signed-in account. An expired session keeps them open. */
  readonly accountStore: StoreApi<AccountState>;
  /** Saves a flight in progress, and ends every timer and subscription. */
  dispose(): void;
}

/**
 * Builds the app. The stored account opens before this returns, so a background launch records its
 * first fix with nothing mounted and no network. `httpAdapter` replaces the transport of axios.
 */
export function createDependencies(
  platform: PlatformServices,
  httpAdapter?: AxiosAdapter
): Dependencies {
  const accountFeature = createAccountFeature(platform, httpAdapter);
  const { sessions, sessionStore } = accountFeature;
  const accountStore = createStore<AccountState>(() => ({ status: 'signedOut' }));
  let current: OpenAccount | null = null;

  function followSession(): void {
    const userId = sessions.get()?.user.id;
    if (current && current.dependencies.userId === userId) return;
    current?.close();
    current = null;
    if (userId === undefined) return accountStore.setState({ status: 'signedOut' }, true);
    openAccount(userId, platform, accountFeature, httpAdapter).match(
      (opened) => {
        current = opened;
        accountStore.setState({ status: 'open', account: opened.dependencies }, true);
      },
      (error) => accountStore.setState({ status: 'failed', error, retry: followSession }, true)
    );
  }

  const unsubscribe = sessions.subscribe(followSession);
  followSession();

  return {
    platform,
    sessionStore,
    accountStore,
    dispose() {
      unsubscribe();
      accountFeature.dispose();
      current?.close();
    },
  };
}
