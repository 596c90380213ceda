import type { ApiClient } from '@/core/http/api-client';
import type { SqliteDatabase } from '@/core/platform/database';
import type { PlatformServices } from '@/core/platform/platform-services';
import type { CreateStoredValue } from '@/core/storage/stored-value';
import type { SessionStore } from '@/features/account/presentation/stores/session-store';
import type { CreateRecordRepository } from '@/features/sync/domain/record-repository';

/** What belongs to one signed-in account, before any feature exists. */
export interface AccountResources {
  readonly platform: PlatformServices;
  readonly userId: string;
  /** Holds the current user, whose name, role and entitlement can change. */
  readonly sessionStore: SessionStore;
  /** The account's own database. */
  readonly database: SqliteDatabase;
  /** The account's own directory, a path of `platform.files`. */
  readonly directory: string;
  /** For files that are handed to the share sheet. It is deleted at sign-out. */
  readonly exportDirectory: string;
  /** Sends only this account's token, and cancels its requests at sign-out. */
  readonly api: ApiClient;
  /** This account's token, for the WebSocket handshake; null when expired or signed out. */
  readonly getToken: () => string | null;
  readonly createStoredValue: CreateStoredValue;
  /** Registers work for sign-out. Cleanups run in reverse order. */
  readonly addCleanup: (cleanup: () => void) => void;
}

/** What each feature is built from. */
export interface AccountContext extends AccountResources {
  readonly createRecordRepository: CreateRecordRepository;
}
