import type { BrowserContextOptions } from '@playwright/test';

import type { PermissionStatus } from '@/core/platform/common';

import {
  DEVICE_SETTINGS_STORAGE_KEY,
  SECRETS_STORAGE_KEY,
} from '../../dev/preview/storage/storage-keys';
import type { Account } from './accounts';

/** The browser storage of a preview at `origin` that is signed in to `account`, unless null. */
export function createDeviceStorage(
  origin: string,
  account: Account | null,
  locationPermission: PermissionStatus
): BrowserContextOptions['storageState'] {
  const secrets = account ? { session: JSON.stringify(account) } : {};
  const settings = { permissions: { location: locationPermission } };
  const localStorage = [
    { name: SECRETS_STORAGE_KEY, value: JSON.stringify(secrets) },
    { name: DEVICE_SETTINGS_STORAGE_KEY, value: JSON.stringify(settings) },
  ];
  return { cookies: [], origins: [{ origin, localStorage }] };
}
