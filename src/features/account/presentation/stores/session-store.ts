import { ok, type Result, type ResultAsync } from 'neverthrow';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppError } from '@/core/errors/app-error';

import { deleteAccount, type DeleteAccountDependencies } from '../../domain/delete-account';
import type { Session } from '../../domain/session';
import type { Profile, User } from '../../domain/user';

export type SessionState =
  | { readonly status: 'signedOut' }
  | { readonly status: 'signedIn'; readonly user: User }
  /** The server requires a new sign-in. Local data, recording and warnings keep working. */
  | { readonly status: 'expired'; readonly user: User };

export interface SessionStoreState {
  readonly state: SessionState;
  readonly requestCode: (email: string) => ResultAsync<void, AppError>;
  /** A wrong, used or expired code is `unauthorized` with the code `invalid_code`. */
  readonly verifyCode: (email: string, code: string) => ResultAsync<void, AppError>;
  readonly updateProfile: (profile: Partial<Profile>) => ResultAsync<void, AppError>;
  readonly acceptDisclaimer: () => ResultAsync<void, AppError>;
  readonly startTrial: () => ResultAsync<void, AppError>;
  readonly refreshUser: () => ResultAsync<void, AppError>;
  /** Works offline. Saves a flight in progress, and keeps the account's data on the phone. */
  readonly signOut: () => Result<void, AppError>;
  readonly deleteAccount: () => ResultAsync<void, AppError>;
}

export type SessionStore = StoreApi<SessionStoreState>;

function describeSession(session: Session | null): SessionState {
  if (!session) return { status: 'signedOut' };
  return { status: session.token === null ? 'expired' : 'signedIn', user: session.user };
}

export function createSessionStore(dependencies: DeleteAccountDependencies): SessionStore {
  const { accounts, sessions } = dependencies;
  let requestCount = 0;
  let lastStoredRequestNumber = 0;

  /** Stores the user unless the account has changed or a later request has already answered. */
  function storeUser(request: ResultAsync<User, AppError>): ResultAsync<void, AppError> {
    requestCount += 1;
    const requestNumber = requestCount;
    return request.andThen((user) => {
      const session = sessions.get();
      if (session?.user.id !== user.id || requestNumber < lastStoredRequestNumber) return ok();
      lastStoredRequestNumber = requestNumber;
      return sessions.set({ ...session, user });
    });
  }

  const store = createStore<SessionStoreState>(() => ({
    state: describeSession(sessions.get()),
    requestCode: (email) => accounts.requestCode(email),
    verifyCode: (email, code) =>
      accounts.verifyCode(email, code).andThen((session) => sessions.set(session)),
    updateProfile: (profile) => storeUser(accounts.updateProfile(profile)),
    acceptDisclaimer: () => storeUser(accounts.acceptDisclaimer()),
    startTrial: () => storeUser(accounts.startTrial()),
    refreshUser: () => storeUser(accounts.fetchUser()),
    signOut() {
      // If the server is unreachable, the discarded token lapses there by itself.
      void accounts.endSession();
      return sessions.set(null);
    },
    deleteAccount: () => deleteAccount(dependencies),
  }));
  sessions.subscribe((session) => store.setState({ state: describeSession(session) }));
  return store;
}
