import type { ApiSchemas } from '@/core/http/api-types';
import type { TeamSession } from '@/features/team/domain/team-session';

import type { FakeSocketPeer } from '../fake-socket';
import { flushPromises, type TestApp } from './test-app';

export const OTHER_USER_ID = 'other-user';
export const TEST_TEAM_CODE = 'ABC234';

type JoinedChanges = Partial<ApiSchemas['TeamJoinedEvent']>;

export function getTeam(app: TestApp) {
  return app.account.team.store.getState();
}

export function getTeamSession(app: TestApp): TeamSession {
  const { state } = getTeam(app);
  if (state.status !== 'member') throw new Error(`Team status is ${state.status}`);
  return state.session;
}

/** The server's end of the app's newest socket. */
export function getPeer(app: TestApp): FakeSocketPeer {
  const peer = app.platform.socket.peers.at(-1);
  if (!peer) throw new Error('The app has opened no socket');
  return peer;
}

export function sendToApp(app: TestApp, message: ApiSchemas['TeamServerMessage']): void {
  getPeer(app).send(JSON.stringify(message));
}

/** The messages of one `type` that the app has sent on its newest socket. */
export function listSentMessages<Type extends ApiSchemas['TeamClientMessage']['type']>(
  app: TestApp,
  type: Type
) {
  return getPeer(app)
    .receivedFrames.filter((frame) => typeof frame === 'string')
    .map((frame) => JSON.parse(frame) as ApiSchemas['TeamClientMessage'])
    .filter(
      (message): message is Extract<ApiSchemas['TeamClientMessage'], { type: Type }> =>
        message.type === type
    );
}

/** Accepts the newest socket into a team of two, in which the app's account has `role`. */
export function admitApp(app: TestApp, role: 'pilot' | 'crew', changes: JoinedChanges = {}): void {
  const { userId } = app.account;
  const [pilotId, crewId] = role === 'pilot' ? [userId, OTHER_USER_ID] : [OTHER_USER_ID, userId];
  getPeer(app).accept();
  sendToApp(app, {
    type: 'joined',
    team: { id: 'team', code: TEST_TEAM_CODE, pilotId, maxSlots: 4 },
    members: [
      { userId: pilotId, name: 'Pilot', role: 'pilot', lastSeenAgeMs: 0 },
      { userId: crewId, name: 'Crew', role: 'crew', lastSeenAgeMs: 0 },
    ],
    notices: [],
    deliveries: [],
    ...changes,
  });
}

export async function joinTestTeam(
  app: TestApp,
  role: 'pilot' | 'crew',
  changes: JoinedChanges = {}
): Promise<void> {
  const joined = getTeam(app).join(TEST_TEAM_CODE);
  await flushPromises();
  admitApp(app, role, changes);
  (await joined)._unsafeUnwrap();
  await flushPromises();
}

/** Drops the socket, and admits the one that the app opens when the network returns. */
export function reconnectApp(app: TestApp, role: 'pilot' | 'crew', changes?: JoinedChanges): void {
  app.platform.network.setOnline(false);
  app.platform.network.setOnline(true);
  admitApp(app, role, changes);
}
