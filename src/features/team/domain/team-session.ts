import { z } from 'zod';

import type { LatLon } from '@/core/geo/coordinates';
import { latLonSchema } from '@/core/geo/coordinates-schema';
import { computeDistanceM } from '@/core/geo/great-circle';

import {
  type Delivery,
  type LoggedNotice,
  loggedNoticeSchema,
  noticeSchema,
  type NoticeStatus,
} from './notice';
import { type Member, memberSchema, type Team, teamSchema } from './team';
import type { JoinedEvent, TeamEvent } from './team-channel';

const MIN_TRAIL_SPACING_M = 20;
const MAX_TRAIL_POINT_COUNT = 600;
const MAX_LOGGED_NOTICE_COUNT = 200;

/** All that this phone knows of its team. It is stored, so it shows offline and after a restart. */
export const teamSessionSchema = z.object({
  team: teamSchema,
  members: z.array(memberSchema).readonly(),
  /** The pilot's positions, oldest first. */
  trail: z.array(latLonSchema).readonly(),
  intendedField: noticeSchema.nullable(),
  landing: noticeSchema.nullable(),
  /** Oldest first. The `queued` ones are the outbox. */
  notices: z.array(loggedNoticeSchema).readonly(),
});
export type TeamSession = Readonly<z.infer<typeof teamSessionSchema>>;

export function createTeamSession(team: Team): TeamSession {
  return { team, members: [], trail: [], intendedField: null, landing: null, notices: [] };
}

export function findPilot({ team, members }: TeamSession): Member | null {
  return members.find(({ userId }) => userId === team.pilotId) ?? null;
}

/** A full trail loses every other point, so that it keeps its start and its cost stays bounded. */
function extendTrail(session: TeamSession): TeamSession {
  const position = findPilot(session)?.position;
  const lastPoint = session.trail.at(-1);
  if (position?.phase !== 'airborne') return session;
  if (lastPoint && computeDistanceM(lastPoint, position) < MIN_TRAIL_SPACING_M) return session;
  const point: LatLon = { lat: position.lat, lon: position.lon };
  const isFull = session.trail.length >= MAX_TRAIL_POINT_COUNT;
  const kept = isFull ? session.trail.filter((_, index) => index % 2 === 0) : session.trail;
  return { ...session, trail: [...kept, point] };
}

function updateMember(session: TeamSession, userId: string, changes: Partial<Member>): TeamSession {
  const members = session.members.map((member) =>
    member.userId === userId ? { ...member, ...changes } : member
  );
  return { ...session, members };
}

/** The server stores positions in batches, so its list can be older than what has been relayed. */
function mergeMembers(known: readonly Member[], listed: readonly Member[]): Member[] {
  return listed.map((member) => {
    const previous = known.find(({ userId }) => userId === member.userId);
    if (!previous?.position) return member;
    const isListedOlder = (member.position?.fixAtMs ?? 0) < previous.position.fixAtMs;
    return {
      ...member,
      lastSeenAtMs: Math.max(member.lastSeenAtMs, previous.lastSeenAtMs),
      position: isListedOlder ? previous.position : member.position,
    };
  });
}

function applyNoticeEffect(session: TeamSession, notice: LoggedNotice): TeamSession {
  if (notice.kind === 'intended_field') return { ...session, intendedField: notice };
  if (notice.kind === 'field_cleared') return { ...session, intendedField: null };
  if (notice.kind === 'landed') return { ...session, landing: notice };
  return session;
}

/** A notice that is already in the log changes nothing. */
export function logNotice(session: TeamSession, notice: LoggedNotice): TeamSession {
  if (session.notices.some(({ id }) => id === notice.id)) return session;
  const firstKeptIndex = session.notices.length + 1 - MAX_LOGGED_NOTICE_COUNT;
  const notices = [...session.notices, notice].filter(
    ({ status }, index) => index >= firstKeptIndex || status === 'queued'
  );
  return applyNoticeEffect({ ...session, notices }, notice);
}

export function setNoticeStatus(
  session: TeamSession,
  noticeId: string,
  status: NoticeStatus
): TeamSession {
  const notices = session.notices.map((notice) =>
    notice.id === noticeId && notice.status !== 'delivered' ? { ...notice, status } : notice
  );
  return { ...session, notices };
}

export function listQueuedNotices(session: TeamSession): LoggedNotice[] {
  return session.notices.filter(({ status }) => status === 'queued');
}

function applyDelivery(session: TeamSession, { noticeId, isDelivered }: Delivery): TeamSession {
  return setNoticeStatus(session, noticeId, isDelivered ? 'delivered' : 'stored');
}

export function applyJoinedEvent(previous: TeamSession | null, event: JoinedEvent): TeamSession {
  const { team, intendedField, landing } = event;
  const known = previous?.team.id === team.id ? previous : createTeamSession(team);
  const logged = event.notices.reduce(
    (session, notice) => logNotice(session, { ...notice, status: 'unread' }),
    event.deliveries.reduce(applyDelivery, known)
  );
  const members = mergeMembers(known.members, event.members);
  const joined = extendTrail({ ...logged, team, members, intendedField, landing });
  // The server's state lacks what is still in the outbox.
  return listQueuedNotices(joined).reduce(applyNoticeEffect, joined);
}

/** Returns `session` itself for an event that does not concern it. */
export function applyTeamEvent(session: TeamSession, event: TeamEvent): TeamSession {
  switch (event.type) {
    case 'members':
      return {
        ...session,
        team: event.team,
        members: mergeMembers(session.members, event.members),
      };
    case 'pos': {
      const changes = { position: event.position, lastSeenAtMs: event.seenAtMs };
      return extendTrail(updateMember(session, event.userId, changes));
    }
    case 'seen':
      return updateMember(session, event.userId, { lastSeenAtMs: event.seenAtMs });
    case 'notice':
      return logNotice(session, { ...event.notice, status: 'unread' });
    case 'delivery':
      return applyDelivery(session, event.delivery);
    case 'error': {
      const isPermanent = event.code === 'forbidden' || event.code === 'invalid_message';
      return event.noticeId && isPermanent
        ? setNoticeStatus(session, event.noticeId, 'refused')
        : session;
    }
    default:
      return session;
  }
}
