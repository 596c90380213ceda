import { err, errAsync, ok, type Result, ResultAsync } from 'neverthrow';

import { type AppError, createAppError } from '@/core/errors/app-error';
import type { Clock } from '@/core/platform/clock';
import { createObservable } from '@/core/platform/emitter';
import type { StoredValue } from '@/core/storage/stored-value';
import { SECOND_MS } from '@/core/units/time-format';

import { type Team, TEAM_CODE_LENGTH } from './team';
import type { ConnectionEvent, TeamConnection } from './team-connection';
import type { TeamRepository } from './team-repository';
import {
  applyJoinedEvent,
  applyTeamEvent,
  createTeamSession,
  type TeamSession,
} from './team-session';

/** Positions arrive several times a second in a full team, and are stored less often. */
const POSITION_SAVE_INTERVAL_MS = 10_000;

export type MembershipState =
  /** `endReason` is set when the membership ended by someone else's action. */
  | { readonly status: 'none'; readonly endReason: 'ended' | 'removed' | null }
  | { readonly status: 'member'; readonly session: TeamSession };

interface Dependencies {
  readonly connection: TeamConnection;
  readonly repository: TeamRepository;
  readonly storedSession: StoredValue<TeamSession>;
  readonly clock: Clock;
}

export type TeamMembership = ReturnType<typeof createTeamMembership>;

/** Which team this account is in, and its state. It starts with the stored session. */
export function createTeamMembership(dependencies: Dependencies) {
  const { connection, repository, storedSession, clock } = dependencies;
  const restored = storedSession.get();
  const state = createObservable<MembershipState>(
    restored ? { status: 'member', session: restored } : { status: 'none', endReason: null }
  );
  let savedAtMs = 0;
  let resolveJoin: ((result: Result<void, AppError>) => void) | null = null;

  function getSession(): TeamSession | null {
    const current = state.get();
    return current.status === 'member' ? current.session : null;
  }

  /** A full disk must not cut the team off, so a session that cannot be stored still applies. */
  function setSession(session: TeamSession, isUrgent = true): void {
    if (session === getSession()) return;
    if (isUrgent || Math.abs(clock.nowMs() - savedAtMs) >= POSITION_SAVE_INTERVAL_MS) {
      savedAtMs = clock.nowMs();
      storedSession.set(session);
    }
    state.set({ status: 'member', session });
  }

  function endSession(endReason: 'ended' | 'removed' | null): void {
    storedSession.clear();
    connection.stop();
    state.set({ status: 'none', endReason });
  }

  function adoptTeam(team: Team): void {
    if (getSession()?.team.id === team.id) return;
    setSession(createTeamSession(team));
    connection.connect();
  }

  function finishJoin(result: Result<void, AppError>): void {
    resolveJoin?.(result);
    resolveJoin = null;
    if (getSession() === null) connection.stop();
  }

  function handleRefusal(code: string): void {
    if (resolveJoin) {
      const kind = code === 'rate_limited' ? 'rateLimited' : 'server';
      finishJoin(err({ kind, code, message: `join was refused with ${code}` }));
    } else if (code === 'team_not_found') endSession('ended');
    else if (code === 'removed') endSession('removed');
  }

  function handleEvent(event: ConnectionEvent): void {
    const session = getSession();
    switch (event.type) {
      case 'joined':
        setSession(applyJoinedEvent(session, event));
        return finishJoin(ok());
      case 'joinRefused':
        return handleRefusal(event.code);
      case 'disconnected':
        if (resolveJoin) finishJoin(err(createAppError('offline', 'the team socket closed')));
        return;
      case 'ended':
        return endSession(event.reason === 'left' ? null : event.reason);
      default:
        if (session)
          setSession(applyTeamEvent(session, event), event.type !== 'pos' && event.type !== 'seen');
    }
  }

  function requestJoin(code: string): Promise<Result<void, AppError>> {
    // Ends an earlier attempt and any talk. After a refusal, the retry resumes the current team.
    connection.dropSocket();
    // Without a team, nothing else checks the attempt's deadline.
    const timer = setInterval(() => connection.checkDeadlines(), SECOND_MS);
    return new Promise<Result<void, AppError>>((resolve) => {
      resolveJoin = resolve;
      connection.connect(code);
    }).finally(() => clearInterval(timer));
  }

  connection.subscribe(handleEvent);

  return {
    getState: state.get,
    subscribe: state.subscribe,
    getSession,
    setSession,
    create: (): ResultAsync<void, AppError> => repository.create().map(adoptTeam),
    /** A refusal has the server's error code, such as `team_full`. */
    join: (code: string): ResultAsync<void, AppError> =>
      code.length === TEAM_CODE_LENGTH
        ? repository.sendPendingDeparture().andThen(() => new ResultAsync(requestJoin(code)))
        : errAsync(createAppError('invalidInput', `code has ${code.length} characters`)),
    /** Picks up a team that was joined on another phone, and a limit that a purchase has raised. */
    refresh(): ResultAsync<void, AppError> {
      const knownTeamId = getSession()?.team.id;
      return repository.findCurrent().map((team) => {
        const session = getSession();
        const isSuperseded = resolveJoin !== null || session?.team.id !== knownTeamId;
        if (team === null || isSuperseded) return;
        if (session?.team.id === team.id) setSession({ ...session, team });
        else adoptTeam(team);
      });
    },
    /** Takes effect on this phone at once, also offline. */
    leave(): void {
      const session = getSession();
      if (!session) return;
      repository.leave(session.team.id);
      endSession(null);
    },
  };
}
