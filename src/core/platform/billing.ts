import { errAsync, type ResultAsync } from 'neverthrow';

import { type AppError, createAppError } from '@/core/errors/app-error';

export type ProductId = 'pro' | 'crewAddon';

/** What the server allows an account. */
export interface Entitlement {
  readonly entitlement: 'none' | 'trial' | 'pro';
  /** Null until the trial starts, and in the past once it has ended. */
  readonly trialEndsAt: number | null;
  readonly crewAddonSlots: number;
}

/** The signed-in account on the Crownline server, which alone decides the entitlement. */
export interface BillingAccount {
  readonly accountId: string;
  getEntitlement(): ResultAsync<Entitlement, AppError>;
  startTrial(): ResultAsync<Entitlement, AppError>;
}

/** Each method resolves to the entitlement that the server holds afterwards. */
export interface Billing extends Omit<BillingAccount, 'accountId'> {
  /** The store's localised price of each product on sale. */
  readonly prices: Readonly<Partial<Record<ProductId, string>>>;
  purchase(productId: ProductId): ResultAsync<Entitlement, AppError>;
  restore(): ResultAsync<Entitlement, AppError>;
}

export type CreateBilling = (account: BillingAccount) => Billing;

/** Billing without a store: the trial, and whatever the server's operator has granted. */
export const createStorelessBilling: CreateBilling = ({ getEntitlement, startTrial }) => ({
  prices: {},
  getEntitlement,
  startTrial,
  purchase: (productId) =>
    errAsync(createAppError('unavailable', `No store sells productId "${productId}"`)),
  restore: getEntitlement,
});
