import { randomUUID } from 'node:crypto';

import axios, { type AxiosInstance } from 'axios';

import type { components } from '@/core/http/api.gen';

import { getServiceUrls } from './service-urls';

type Schemas = components['schemas'];

export type Account = Schemas['Session'];

export interface AccountOptions {
  /** Default: a new unique address. */
  readonly email?: string;
  readonly displayName?: string;
  /** Default: `pilot`. */
  readonly role?: Schemas['Role'];
  /** Default: `pro` for a pilot, `none` for crew. */
  readonly entitlement?: Schemas['Entitlement'];
  readonly trialEndsAt?: number;
  /** Default: 0. */
  readonly crewAddonSlots?: number;
}

/** Calls the server directly, as `account` if given. A status outside 2xx rejects. */
export function createApi(
  account?: Account,
  serverUrl = getServiceUrls().serverUrl
): AxiosInstance {
  return axios.create({
    baseURL: serverUrl,
    proxy: false,
    headers: account ? { Authorization: `Bearer ${account.token}` } : {},
  });
}

export function createUniqueEmail(): string {
  return `${randomUUID().slice(0, 8)}@crownline.test`;
}

/** Creates an account that has accepted the disclaimer. */
export async function createAccount(
  options: AccountOptions = {},
  serverUrl?: string
): Promise<Account> {
  const role = options.role ?? 'pilot';
  const { data: account } = await createApi(undefined, serverUrl).post<Account>('/dev/accounts', {
    email: options.email ?? createUniqueEmail(),
    displayName: options.displayName ?? (role === 'pilot' ? 'Test Pilot' : 'Test Crew'),
    role,
    entitlement: options.entitlement ?? (role === 'pilot' ? 'pro' : 'none'),
    trialEndsAt: options.trialEndsAt,
    crewAddonSlots: options.crewAddonSlots ?? 0,
  });
  return account;
}

/** Waits for the sign-in mail to `email` and returns its code. */
export async function waitForSignInCode(email: string): Promise<string> {
  const { data } = await createApi().get<{ code: string }>('/dev/mailbox', { params: { email } });
  return data.code;
}
