import type { ResultAsync } from 'neverthrow';

import type { AppError } from '@/core/errors/app-error';

import type { Session } from './session';
import type { Profile, User } from './user';

export interface AccountRepository {
  requestCode(email: string): ResultAsync<void, AppError>;
  /** A wrong, used or expired code is `unauthorized` with the code `invalid_code`. */
  verifyCode(email: string, code: string): ResultAsync<Session, AppError>;
  fetchUser(): ResultAsync<User, AppError>;
  updateProfile(profile: Partial<Profile>): ResultAsync<User, AppError>;
  acceptDisclaimer(): ResultAsync<User, AppError>;
  startTrial(): ResultAsync<User, AppError>;
  /** Ends the session that is current at the time of the call. */
  endSession(): ResultAsync<void, AppError>;
  deleteAccount(): ResultAsync<void, AppError>;
}

/** The database and files that an account has on this phone. */
export interface LocalAccountData {
  erase(userId: string): ResultAsync<void, AppError>;
}
