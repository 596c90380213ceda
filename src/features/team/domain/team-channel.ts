import type { Delivery, Notice } from './notice';
import type { Member, MemberPosition, Team } from './team';
import type { AudioFrame } from './voice/audio-frame';

export interface Talk {
  readonly talkId: number;
  readonly userId: string;
}

export interface JoinedEvent {
  readonly type: 'joined';
  readonly team: Team;
  readonly members: readonly Member[];
  readonly intendedField: Notice | null;
  readonly landing: Notice | null;
  readonly talk: Talk | null;
  /** Those that this account has not acknowledged, oldest first. */
  readonly notices: readonly Notice[];
  readonly deliveries: readonly Delivery[];
}

export type TeamEvent =
  | JoinedEvent
  | { readonly type: 'members'; readonly team: Team; readonly members: readonly Member[] }
  | {
      readonly type: 'pos';
      readonly userId: string;
      readonly position: MemberPosition;
      readonly seenAtMs: number;
    }
  | { readonly type: 'seen'; readonly userId: string; readonly seenAtMs: number }
  | { readonly type: 'ended'; readonly reason: 'ended' | 'left' | 'removed' }
  | { readonly type: 'notice'; readonly notice: Notice }
  | { readonly type: 'delivery'; readonly delivery: Delivery }
  | ({ readonly type: 'ptt_start' | 'ptt_end' | 'ptt_refused' } & Talk)
  | { readonly type: 'ptt_chunk'; readonly frame: AudioFrame }
  | { readonly type: 'pong' }
  | { readonly type: 'error'; readonly code: string; readonly noticeId?: string };

export type TeamCommand =
  /** Without a code, it resumes the account's current team. */
  | { readonly type: 'join'; readonly code?: string }
  | { readonly type: 'pos'; readonly position: MemberPosition }
  | { readonly type: 'remove'; readonly userId: string }
  | { readonly type: 'notice'; readonly notice: Notice }
  | { readonly type: 'ack'; readonly noticeId: string }
  | { readonly type: 'ptt_start' | 'ptt_end'; readonly talkId: number }
  | { readonly type: 'ptt_chunk'; readonly frame: AudioFrame }
  | { readonly type: 'ping' };

export interface TeamChannelListeners {
  readonly onOpen: () => void;
  readonly onEvent: (event: TeamEvent) => void;
  readonly onClose: () => void;
}

/** One socket to the team relay. */
export interface TeamChannel {
  send(command: TeamCommand): void;
  /** No listener is called afterwards. */
  close(): void;
}

/** Returns null while the account has no session token. */
export type OpenTeamChannel = (listeners: TeamChannelListeners) => TeamChannel | null;
