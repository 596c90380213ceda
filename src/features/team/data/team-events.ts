import { z } from 'zod';

import { latLonSchema } from '@/core/geo/coordinates-schema';
import type { ApiSchemas } from '@/core/http/api-types';
import { parseJson } from '@/core/storage/parse-json';
import { ROLES } from '@/features/account/domain/user';

import { type Notice, noticeKindSchema, noticeLocationSchema } from '../domain/notice';
import {
  flightPhaseSchema,
  landingAreaSchema,
  landingPointSchema,
  type Member,
  type MemberPosition,
  teamSchema,
} from '../domain/team';
import type { TeamEvent } from '../domain/team-channel';

const positionSchema = latLonSchema.extend({
  fixTime: z.number(),
  ageMs: z.number(),
  altM: z.number().optional(),
  aglM: z.number().optional(),
  courseDeg: z.number().optional(),
  speedMps: z.number().optional(),
  climbMps: z.number().optional(),
  flightState: flightPhaseSchema.optional(),
  landingPoint: landingPointSchema.optional(),
  landingArea: landingAreaSchema.optional(),
});
const memberSchema = z.object({
  userId: z.string(),
  name: z.string(),
  role: z.enum(ROLES),
  lastSeenAgeMs: z.number(),
  position: positionSchema.optional(),
});
const noticeSchema = z.object({
  id: z.string(),
  senderId: z.string(),
  senderName: z.string(),
  kind: noticeKindSchema,
  location: noticeLocationSchema.optional(),
  ageMs: z.number(),
});
const deliverySchema = z.object({ noticeId: z.string(), isDelivered: z.boolean() });
const talkSchema = z.object({ talkId: z.number(), userId: z.string() });
const rosterSchema = z.object({ team: teamSchema, members: z.array(memberSchema) });

const messageSchema = z.discriminatedUnion('type', [
  rosterSchema.extend({
    type: z.literal('joined'),
    intendedField: noticeSchema.optional(),
    landing: noticeSchema.optional(),
    talk: talkSchema.optional(),
    notices: z.array(noticeSchema),
    deliveries: z.array(deliverySchema),
  }),
  rosterSchema.extend({ type: z.literal('members') }),
  z.object({
    type: z.literal('pos'),
    userId: z.string(),
    position: positionSchema,
    lastSeenAgeMs: z.number().optional(),
  }),
  z.object({ type: z.literal('seen'), userId: z.string() }),
  z.object({ type: z.literal('ended'), reason: z.enum(['ended', 'left', 'removed']) }),
  z.object({ type: z.literal('notice'), notice: noticeSchema }),
  z.object({ type: z.literal('delivery'), delivery: deliverySchema }),
  talkSchema.extend({ type: z.enum(['ptt_start', 'ptt_end', 'ptt_refused']) }),
  z.object({ type: z.literal('pong') }),
  z.object({ type: z.literal('error'), code: z.string(), noticeId: z.string().optional() }),
]);

function mapPosition(position: ApiSchemas['TeamPosition'], nowMs: number): MemberPosition {
  return {
    lat: position.lat,
    lon: position.lon,
    fixAtMs: nowMs - position.ageMs,
    altitudeMslM: position.altM ?? null,
    altitudeAglM: position.aglM ?? null,
    courseDeg: position.courseDeg ?? null,
    speedMps: position.speedMps ?? null,
    verticalSpeedMps: position.climbMps ?? null,
    phase: position.flightState ?? null,
    landingPoint: position.landingPoint ?? null,
    landingArea: position.landingArea ?? null,
  };
}

function mapMembers(members: readonly ApiSchemas['TeamMember'][], nowMs: number): Member[] {
  return members.map(({ lastSeenAgeMs, position, ...identity }) => ({
    ...identity,
    lastSeenAtMs: nowMs - lastSeenAgeMs,
    position: position ? mapPosition(position, nowMs) : null,
  }));
}

function mapNotice({ ageMs, ...notice }: ApiSchemas['TeamNotice'], nowMs: number): Notice {
  return { ...notice, location: notice.location ?? null, sentAtMs: nowMs - ageMs };
}

/** Turns ages into times before `nowMs`. Returns null for an unknown or malformed message. */
export function parseTeamEvent(text: string, nowMs: number): TeamEvent | null {
  const message = parseJson(text, messageSchema);
  switch (message?.type) {
    case 'joined':
      return {
        ...message,
        members: mapMembers(message.members, nowMs),
        intendedField: message.intendedField ? mapNotice(message.intendedField, nowMs) : null,
        landing: message.landing ? mapNotice(message.landing, nowMs) : null,
        talk: message.talk ?? null,
        notices: message.notices.map((notice) => mapNotice(notice, nowMs)),
      };
    case 'members':
      return { ...message, members: mapMembers(message.members, nowMs) };
    case 'pos':
      return {
        type: 'pos',
        userId: message.userId,
        position: mapPosition(message.position, nowMs),
        seenAtMs: nowMs - (message.lastSeenAgeMs ?? 0),
      };
    case 'seen':
      return { ...message, seenAtMs: nowMs };
    case 'notice':
      return { type: 'notice', notice: mapNotice(message.notice, nowMs) };
    default:
      return message;
  }
}
