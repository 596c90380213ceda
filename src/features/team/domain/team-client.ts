import type { PlatformServices } from '@/core/platform/platform-services';
import type { StoredValue } from '@/core/storage/stored-value';

import { createNoticeExchange } from './notice-exchange';
import { createPositionReporter } from './position-reporter';
import type { OpenTeamChannel } from './team-channel';
import { createTeamConnection } from './team-connection';
import { createTeamMembership } from './team-membership';
import type { TeamRepository } from './team-repository';
import type { TeamSession } from './team-session';
import { createVoiceReceiver } from './voice/voice-receiver';
import { createVoiceTransmitter } from './voice/voice-transmitter';

interface Dependencies {
  readonly userId: string;
  readonly repository: TeamRepository;
  readonly openChannel: OpenTeamChannel;
  readonly storedSession: StoredValue<TeamSession>;
  readonly platform: Pick<PlatformServices, 'clock' | 'createId' | 'microphone' | 'voicePlayback'>;
  /** For timeouts and audio, which a change of the phone's clock must not affect. */
  readonly getMonotonicMs: () => number;
}

export type TeamClient = ReturnType<typeof createTeamClient>;

/** The parts that share one team connection. */
export function createTeamClient(dependencies: Dependencies) {
  const { userId, repository, openChannel, storedSession, platform, getMonotonicMs } = dependencies;
  const { clock, createId, microphone, voicePlayback: playback } = platform;

  const connection = createTeamConnection(openChannel, getMonotonicMs);
  // The first subscriber, so that a notice is stored before it is acknowledged.
  const membership = createTeamMembership({ connection, repository, storedSession, clock });
  const notices = createNoticeExchange({
    membership,
    connection,
    userId,
    clock,
    getMonotonicMs,
    createId,
  });
  const isPilot = () => membership.getSession()?.team.pilotId === userId;
  const positions = createPositionReporter({ connection, notices, isPilot, clock });
  const receiver = createVoiceReceiver({ connection, playback, getMonotonicMs });
  const isFloorTaken = () => receiver.getSpeakerId() !== null;
  const transmitter = createVoiceTransmitter({ connection, microphone, isFloorTaken });

  return {
    connection,
    membership,
    notices,
    positions,
    transmitter,
    receiver,
    /** Ends the own transmission and silences the team, so that a serious warning is heard. */
    interruptVoice: (): void => {
      transmitter.cutOff('warning');
      receiver.interrupt();
    },
    checkDeadlines: (): void => {
      connection.checkDeadlines();
      notices.checkDeadlines();
      receiver.checkDeadlines();
    },
  };
}
