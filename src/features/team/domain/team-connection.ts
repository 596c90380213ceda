import { computeBackoffMs } from '@/core/errors/backoff';
import { createEmitter } from '@/core/platform/emitter';

import type { OpenTeamChannel, TeamChannel, TeamCommand, TeamEvent } from './team-channel';

const MAX_RETRY_DELAY_MS = 6_000;
const JOIN_TIMEOUT_MS = 15_000;
const PING_INTERVAL_MS = 3_000;
const REPLY_TIMEOUT_MS = 10_000;
const MAX_ROUND_TRIP_MS = 2_000;

export type ConnectionEvent =
  | TeamEvent
  /** The server answered `join` with the error `code`. A retry is scheduled. */
  | { readonly type: 'joinRefused'; readonly code: string }
  /** An attempt failed or the socket broke. A retry is scheduled. */
  | { readonly type: 'disconnected' };

interface JoinedState {
  readonly status: 'joined';
  readonly channel: TeamChannel;
  pingAtMs: number;
  isPongPending: boolean;
  lastEventAtMs: number;
}

type ConnectionState =
  | { readonly status: 'stopped' }
  | { readonly status: 'waiting'; readonly retryAtMs: number }
  | { readonly status: 'joining'; readonly channel: TeamChannel; readonly deadlineMs: number }
  | JoinedState;

export type TeamConnection = ReturnType<typeof createTeamConnection>;

/**
 * Keeps one socket joined, with backoff and a heartbeat. It sets no timer, because Android
 * suspends timers in the background: its owner calls `checkDeadlines` about once a second.
 */
export function createTeamConnection(openChannel: OpenTeamChannel, getMonotonicMs: () => number) {
  const events = createEmitter<ConnectionEvent>();
  let state: ConnectionState = { status: 'stopped' };
  let failureCount = 0;

  function enterState(next: ConnectionState): void {
    if ('channel' in state) state.channel.close();
    state = next;
  }

  function scheduleRetry(event: ConnectionEvent = { type: 'disconnected' }): void {
    failureCount += 1;
    const delayMs = computeBackoffMs(failureCount, MAX_RETRY_DELAY_MS);
    enterState({ status: 'waiting', retryAtMs: getMonotonicMs() + delayMs });
    events.emit(event);
  }

  function handleEvent(event: TeamEvent): void {
    const nowMs = getMonotonicMs();
    if (state.status === 'joining') {
      if (event.type === 'error') return scheduleRetry({ type: 'joinRefused', code: event.code });
      if (event.type !== 'joined') return;
      failureCount = 0;
      const heartbeat = { pingAtMs: nowMs, isPongPending: false, lastEventAtMs: nowMs };
      state = { status: 'joined', channel: state.channel, ...heartbeat };
    } else if (state.status === 'joined') {
      if (event.type === 'error' && event.code === 'not_joined') return scheduleRetry();
      if (event.type === 'pong') state.isPongPending = false;
      state.lastEventAtMs = nowMs;
    }
    events.emit(event);
  }

  /** Joins the team with `code`, or resumes the current one. Retries always resume. */
  function connect(code?: string): void {
    const channel = openChannel({
      onOpen: () => channel?.send({ type: 'join', code }),
      onEvent: handleEvent,
      onClose: () => scheduleRetry(),
    });
    if (channel === null) return scheduleRetry();
    enterState({ status: 'joining', channel, deadlineMs: getMonotonicMs() + JOIN_TIMEOUT_MS });
  }

  function checkHeartbeat(joined: JoinedState, nowMs: number): void {
    const isAwaitingReply = joined.isPongPending && joined.lastEventAtMs <= joined.pingAtMs;
    if (isAwaitingReply && nowMs - joined.pingAtMs >= REPLY_TIMEOUT_MS) return scheduleRetry();
    // The server drops a ping over its rate limit, so a missing pong alone ends nothing.
    const intervalMs = joined.isPongPending ? REPLY_TIMEOUT_MS : PING_INTERVAL_MS;
    if (nowMs - joined.pingAtMs < intervalMs) return;
    joined.pingAtMs = nowMs;
    joined.isPongPending = true;
    joined.channel.send({ type: 'ping' });
  }

  return {
    connect,
    subscribe: events.subscribe,
    isJoined: () => state.status === 'joined',
    /** Whether a pong is overdue, which means that whatever arrives before it may be old. */
    isStalled: () =>
      state.status === 'joined' &&
      state.isPongPending &&
      getMonotonicMs() - state.pingAtMs > MAX_ROUND_TRIP_MS,
    /** Discards `command` unless joined. */
    send(command: TeamCommand): void {
      if (state.status === 'joined') state.channel.send(command);
    },
    stop(): void {
      failureCount = 0;
      enterState({ status: 'stopped' });
      events.emit({ type: 'disconnected' });
    },
    /** Skips the rest of the backoff delay. */
    retryNow(): void {
      if (state.status === 'waiting') connect();
    },
    /** Gives up a socket that is known to be dead, without waiting for the heartbeat. */
    dropSocket(): void {
      if ('channel' in state) scheduleRetry();
    },
    checkDeadlines(): void {
      const nowMs = getMonotonicMs();
      if (state.status === 'waiting' && nowMs >= state.retryAtMs) connect();
      else if (state.status === 'joining' && nowMs >= state.deadlineMs) scheduleRetry();
      else if (state.status === 'joined') checkHeartbeat(state, nowMs);
    },
  };
}
