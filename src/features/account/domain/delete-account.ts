import { errAsync, type ResultAsync } from 'neverthrow';

import { type AppError, createAppError } from '@/core/errors/app-error';

import type { AccountRepository, LocalAccountData } from './account-repository';
import type { SessionRepository } from './session';

export interface DeleteAccountDependencies {
  readonly accounts: AccountRepository;
  readonly sessions: SessionRepository;
  readonly localData: LocalAccountData;
}

/** Clears the phone only after the server has confirmed, and after sign-out has ended all writes. */
export function deleteAccount({
  accounts,
  sessions,
  localData,
}: DeleteAccountDependencies): ResultAsync<void, AppError> {
  const session = sessions.get();
  if (!session) return errAsync(createAppError('unauthorized', 'No account is signed in'));
  return accounts
    .deleteAccount()
    .andThen(() => sessions.set(null))
    .andThen(() => localData.erase(session.user.id));
}
