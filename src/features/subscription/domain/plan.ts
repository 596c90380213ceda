import type { Entitlement } from '@/core/platform/billing';
import { DAY_MS } from '@/core/units/time-format';

export const BASE_TEAM_SLOT_COUNT = 4;
export const MAX_TEAM_SLOT_COUNT = 8;

export type Plan =
  | { readonly status: 'trialAvailable' }
  | { readonly status: 'trial'; readonly daysLeft: number; readonly endsAtMs: number }
  | { readonly status: 'trialEnded' }
  | { readonly status: 'pro' };

/** `entitlement` may be days old while offline, so a trial also ends by the phone's clock. */
export function resolvePlan({ entitlement, trialEndsAt }: Entitlement, nowMs: number): Plan {
  if (entitlement === 'pro') return { status: 'pro' };
  if (trialEndsAt === null) return { status: 'trialAvailable' };
  if (entitlement === 'none' || trialEndsAt <= nowMs) return { status: 'trialEnded' };
  return {
    status: 'trial',
    daysLeft: Math.ceil((trialEndsAt - nowMs) / DAY_MS),
    endsAtMs: trialEndsAt,
  };
}

/** Whether a recording, a team or an export may start. Nothing in progress depends on it. */
export function hasFullAccess({ status }: Plan): boolean {
  return status === 'pro' || status === 'trial';
}

/** The size of the team that this account can lead, the pilot included. */
export function countTeamSlots({ crewAddonSlots }: Entitlement): number {
  return Math.min(MAX_TEAM_SLOT_COUNT, BASE_TEAM_SLOT_COUNT + crewAddonSlots);
}
