import type { Clock } from '@/core/platform/clock';
import { createEmitter } from '@/core/platform/emitter';

import type { Notice, NoticeKind, NoticeLocation } from './notice';
import type { TeamConnection } from './team-connection';
import type { TeamMembership } from './team-membership';
import { listQueuedNotices, logNotice, setNoticeStatus } from './team-session';

const RESEND_INTERVAL_MS = 5_000;

interface Dependencies {
  readonly membership: TeamMembership;
  readonly connection: TeamConnection;
  readonly userId: string;
  readonly clock: Clock;
  readonly getMonotonicMs: () => number;
  readonly createId: () => string;
}

export type NoticeExchange = ReturnType<typeof createNoticeExchange>;

/** Sends the outbox until the server has stored it, and reports each received notice once. */
export function createNoticeExchange(dependencies: Dependencies) {
  const { membership, connection, userId, clock, getMonotonicMs, createId } = dependencies;
  const arrivals = createEmitter<Notice>();
  const reportedIds = new Set(membership.getSession()?.notices.map(({ id }) => id));
  let sentAtMs = 0;

  function sendOutbox(): void {
    const session = membership.getSession();
    if (!session) return;
    sentAtMs = getMonotonicMs();
    for (const notice of listQueuedNotices(session)) connection.send({ type: 'notice', notice });
  }

  /** A notice arrives again if its acknowledgement was lost. */
  function receiveNotice(notice: Notice): void {
    connection.send({ type: 'ack', noticeId: notice.id });
    if (reportedIds.has(notice.id)) return;
    reportedIds.add(notice.id);
    arrivals.emit(notice);
  }

  connection.subscribe((event) => {
    if (event.type === 'notice') receiveNotice(event.notice);
    if (event.type !== 'joined') return;
    event.notices.forEach(receiveNotice);
    sendOutbox();
  });

  return {
    subscribeToArrivals: arrivals.subscribe,
    send(kind: NoticeKind, location: NoticeLocation | null = null): void {
      const session = membership.getSession();
      if (!session) return;
      const senderName = session.members.find((member) => member.userId === userId)?.name ?? '';
      const notice = { id: createId(), senderId: userId, senderName, kind, location };
      membership.setSession(
        logNotice(session, { ...notice, sentAtMs: clock.nowMs(), status: 'queued' })
      );
      sendOutbox();
    },
    markRead(noticeId: string): void {
      const session = membership.getSession();
      if (session) membership.setSession(setNoticeStatus(session, noticeId, 'read'));
    },
    checkDeadlines(): void {
      if (getMonotonicMs() - sentAtMs >= RESEND_INTERVAL_MS) sendOutbox();
    },
  };
}
