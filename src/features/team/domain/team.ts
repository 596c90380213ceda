import { z } from 'zod';

import { latLonSchema } from '@/core/geo/coordinates-schema';
import { ROLES } from '@/features/account/domain/user';

export const TEAM_CODE_LENGTH = 6;
/** The limit with the add-on. */
export const MAX_SLOT_COUNT = 8;
const MEMBER_TIMEOUT_MS = 60_000;

export const teamSchema = z.object({
  id: z.string(),
  code: z.string(),
  pilotId: z.string(),
  /** Counts the pilot. */
  maxSlots: z.number(),
});
export type Team = Readonly<z.infer<typeof teamSchema>>;

export const flightPhaseSchema = z.enum(['idle', 'armed', 'airborne', 'landed']);
export const landingPointSchema = latLonSchema.extend({ timeToLandingS: z.number() });
export const landingAreaSchema = latLonSchema.extend({ radiusM: z.number() });

/** Times in this feature are by this phone's clock: the wire carries ages, never timestamps. */
export const memberPositionSchema = latLonSchema.extend({
  fixAtMs: z.number(),
  altitudeMslM: z.number().nullable(),
  altitudeAglM: z.number().nullable(),
  courseDeg: z.number().nullable(),
  speedMps: z.number().nullable(),
  verticalSpeedMps: z.number().nullable(),
  /** The last three come from the pilot only. */
  phase: flightPhaseSchema.nullable(),
  landingPoint: landingPointSchema.nullable(),
  landingArea: landingAreaSchema.nullable(),
});
export type MemberPosition = Readonly<z.infer<typeof memberPositionSchema>>;

export const memberSchema = z.object({
  userId: z.string(),
  name: z.string(),
  role: z.enum(ROLES),
  lastSeenAtMs: z.number(),
  position: memberPositionSchema.nullable(),
});
export type Member = Readonly<z.infer<typeof memberSchema>>;

/** Whether `timeMs` is too long ago for a member or a position to count as live. */
export function hasTimedOut(timeMs: number, nowMs: number): boolean {
  return nowMs - timeMs >= MEMBER_TIMEOUT_MS;
}

/** Reads a typed code, or the code at the end of a pasted invitation. */
export function normalizeTeamCode(text: string): string {
  const code = /\/join\/(\w+)/.exec(text)?.[1] ?? text;
  return code
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '')
    .slice(0, TEAM_CODE_LENGTH);
}

export function createInviteUrl(code: string): string {
  return `crownline://join/${code}`;
}
