import { t } from '@/core/i18n/translate';
import type { Unsubscribe } from '@/core/platform/common';
import type { PlatformServices } from '@/core/platform/platform-services';
import type { RecorderUpdate } from '@/features/recording/domain/recorder-types';
import { createApiTeamRepository } from '@/features/team/data/api-team-repository';
import { createTeamChannelOpener } from '@/features/team/data/socket-team-channel';
import { createTeamClient, type TeamClient } from '@/features/team/domain/team-client';
import { teamSessionSchema } from '@/features/team/domain/team-session';
import { announceNotice } from '@/features/team/presentation/notice-announcer';
import { createTalkStore } from '@/features/team/presentation/stores/talk-store';
import { createTeamStore } from '@/features/team/presentation/stores/team-store';

import type { AccountContext } from '../account-context';
import type { RecordingFeature } from './recording';

const LOCATION_USER_NAME = 'team';
const DEADLINE_CHECK_INTERVAL_MS = 1_000;

function forwardRecorderUpdate(client: TeamClient, { sample, computer, events }: RecorderUpdate) {
  if (sample.type === 'fix') client.positions.reportFix(computer, sample.fix.timeMs);
  for (const event of events) {
    if (event.type === 'landed') client.positions.reportLanding(computer, event);
    if (event.type === 'warningRaised' && event.warning.severity === 'serious') {
      client.interruptVoice();
    }
  }
  // Android suspends timers in the background, but still delivers fixes.
  client.checkDeadlines();
}

/** Starts what keeps a team working with the screen locked. */
function startBackgroundServices(
  client: TeamClient,
  { voicePlayback }: PlatformServices,
  { locationUpdates }: RecordingFeature
): Unsubscribe {
  const timer = setInterval(client.checkDeadlines, DEADLINE_CHECK_INTERVAL_MS);
  void locationUpdates.request(LOCATION_USER_NAME, 'background');
  voicePlayback.startStandby(t('team.talk.standby'));
  return () => {
    clearInterval(timer);
    locationUpdates.release(LOCATION_USER_NAME);
    voicePlayback.stop();
    voicePlayback.stopStandby();
  };
}

/** Rejoins the stored team at launch, with or without a screen mounted. */
export function createTeamFeature(
  { platform, userId, api, getToken, createStoredValue, addCleanup }: AccountContext,
  { recording }: { readonly recording: RecordingFeature }
) {
  const repository = createApiTeamRepository(api, createStoredValue);
  const client = createTeamClient({
    userId,
    repository,
    platform,
    openChannel: createTeamChannelOpener(platform, getToken),
    storedSession: createStoredValue('team.session', teamSessionSchema),
    getMonotonicMs: () => performance.now(),
  });
  const { membership, connection, notices } = client;
  const store = createTeamStore(membership, connection, notices);
  const talkStore = createTalkStore(client.transmitter, client.receiver, platform);
  let stopBackgroundServices: Unsubscribe | null = null;

  function setActive(isActive: boolean): void {
    if (isActive === (stopBackgroundServices !== null)) return;
    stopBackgroundServices?.();
    stopBackgroundServices = isActive ? startBackgroundServices(client, platform, recording) : null;
  }

  function resume(): void {
    connection.retryNow();
    void repository.sendPendingDeparture();
    void talkStore.getState().refreshPermission();
  }

  const subscriptions = [
    membership.subscribe(({ status }) => setActive(status === 'member')),
    notices.subscribeToArrivals((notice) => announceNotice(notice, platform)),
    recording.recorder.subscribe((update) => forwardRecorderUpdate(client, update)),
    platform.network.subscribe((isOnline) => (isOnline ? resume() : connection.dropSocket())),
    platform.appState.subscribe((isForeground) =>
      isForeground ? resume() : client.transmitter.stop()
    ),
  ];
  addCleanup(() => {
    for (const unsubscribe of subscriptions) unsubscribe();
    connection.stop();
    setActive(false);
  });

  if (membership.getSession()) {
    setActive(true);
    connection.connect();
  }
  resume();
  return { store, talkStore };
}
