import type { ResultAsync } from 'neverthrow';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppError } from '@/core/errors/app-error';

import type { NoticeKind, NoticeLocation } from '../../domain/notice';
import type { NoticeExchange } from '../../domain/notice-exchange';
import type { TeamConnection } from '../../domain/team-connection';
import type { MembershipState, TeamMembership } from '../../domain/team-membership';

export interface TeamStoreState {
  /** Changes with every member's position, so select only what the component shows. */
  readonly state: MembershipState;
  /** `connecting` lasts until the first attempt has an outcome; later retries stay `disconnected`. */
  readonly connection: 'connecting' | 'connected' | 'disconnected';
  readonly create: () => ResultAsync<void, AppError>;
  readonly join: (code: string) => ResultAsync<void, AppError>;
  readonly refresh: () => ResultAsync<void, AppError>;
  readonly leave: () => void;
  readonly removeMember: (userId: string) => void;
  readonly sendNotice: (kind: NoticeKind, location?: NoticeLocation) => void;
  readonly markNoticeRead: (noticeId: string) => void;
}

export type TeamStore = StoreApi<TeamStoreState>;

export function createTeamStore(
  membership: TeamMembership,
  connection: TeamConnection,
  notices: NoticeExchange
): TeamStore {
  const store = createStore<TeamStoreState>(() => ({
    state: membership.getState(),
    connection: 'connecting',
    create: membership.create,
    join: membership.join,
    refresh: membership.refresh,
    leave: () => membership.leave(),
    removeMember: (userId) => connection.send({ type: 'remove', userId }),
    sendNotice: (kind, location) => notices.send(kind, location),
    markNoticeRead: (noticeId) => notices.markRead(noticeId),
  }));

  membership.subscribe((state) =>
    store.setState(state.status === 'none' ? { state, connection: 'connecting' } : { state })
  );
  connection.subscribe(({ type }) => {
    if (type === 'joined') store.setState({ connection: 'connected' });
    const isLost = type === 'disconnected' || type === 'joinRefused';
    if (isLost && membership.getSession()) store.setState({ connection: 'disconnected' });
  });
  return store;
}
