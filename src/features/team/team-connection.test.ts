import { createFakeApi, type FakeApi } from '@dev/fakes/api/fake-api';
import {
  createTestApp,
  disposeTestApps,
  flushPromises,
  type TestApp,
} from '@dev/fakes/api/test-app';
import { createTestBalloon } from '@dev/fakes/api/test-flight';
import {
  admitApp,
  getPeer,
  getTeam,
  getTeamSession,
  joinTestTeam,
  listSentMessages,
  sendToApp,
  TEST_TEAM_CODE,
} from '@dev/fakes/api/test-team';

let api: FakeApi;
let app: TestApp;

const countSockets = () => app.platform.socket.peers.length;
const countDepartures = () =>
  api.requests.filter(({ route }) => route === 'DELETE /teams/current').length;

function serveCurrentTeam(id: string): void {
  const team = { id, code: TEST_TEAM_CODE, pilotId: 'pilot', maxSlots: 4 };
  api.intercept = ({ route }) =>
    route.endsWith('/teams/current') ? { status: 200, data: { team } } : undefined;
}

function refuseJoin(code: 'team_full' | 'team_not_found'): void {
  getPeer(app).accept();
  sendToApp(app, { type: 'error', code, message: code });
}

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
  api = createFakeApi();
  app = await createTestApp(api);
});
afterEach(() => {
  disposeTestApps();
  jest.useRealTimers();
});

test('a refused join reports the reason and is not repeated', async () => {
  const joined = getTeam(app).join(TEST_TEAM_CODE);
  await flushPromises();

  refuseJoin('team_full');
  jest.advanceTimersByTime(60_000);

  expect((await joined)._unsafeUnwrapErr().code).toBe('team_full');
  expect(countSockets()).toBe(1);
});

test('a join that the server never answers fails as offline', async () => {
  const joined = getTeam(app).join(TEST_TEAM_CODE);
  await flushPromises();

  jest.advanceTimersByTime(16_000);

  expect((await joined)._unsafeUnwrapErr().kind).toBe('offline');
});

describe('in a team', () => {
  beforeEach(() => joinTestTeam(app, 'crew'));

  test('a dropped socket shows as disconnected, and rejoins without the code', () => {
    getPeer(app).close();
    expect(getTeam(app).connection).toBe('disconnected');

    jest.advanceTimersByTime(2_000);
    admitApp(app, 'crew');

    expect(listSentMessages(app, 'join')).toEqual([{ type: 'join' }]);
    expect(getTeam(app).connection).toBe('connected');
  });

  test('the second retry waits longer than the first', () => {
    getPeer(app).close();
    jest.advanceTimersByTime(2_000);
    getPeer(app).close();

    jest.advanceTimersByTime(2_000);
    expect(countSockets()).toBe(2);
    jest.advanceTimersByTime(2_000);
    expect(countSockets()).toBe(3);
  });

  test('a socket that answers no ping for 10 s is given up', () => {
    jest.advanceTimersByTime(13_000);

    expect(getTeam(app).connection).toBe('disconnected');
  });

  test('a socket that answers pings stays open', () => {
    for (let elapsedS = 0; elapsedS < 60; elapsedS += 1) {
      jest.advanceTimersByTime(1_000);
      sendToApp(app, { type: 'pong' });
    }

    expect(countSockets()).toBe(1);
  });

  test('fixes drive the reconnection while timers are suspended', async () => {
    app.platform.appState.setForeground(false);
    getPeer(app).close();
    jest.clearAllTimers();
    jest.advanceTimersByTime(2_000);

    await createTestBalloon().fly(app, { durationS: 1 });

    expect(countSockets()).toBe(2);
  });

  test('a relaunch rejoins, with background location and nothing mounted', async () => {
    app = await app.relaunch();
    getPeer(app).accept();

    expect(listSentMessages(app, 'join')).toEqual([{ type: 'join' }]);
    expect(app.platform.location.isRunning('background')).toBe(true);
  });

  test('a team that ended while the phone was offline is forgotten', async () => {
    app = await app.relaunch();

    refuseJoin('team_not_found');

    expect(getTeam(app).state).toEqual({ status: 'none', endReason: 'ended' });
  });

  test('a refused join of another team keeps the current one', async () => {
    const joined = getTeam(app).join('XYZ789');
    await flushPromises();

    refuseJoin('team_not_found');
    await joined;

    expect(getTeamSession(app).team.code).toBe(TEST_TEAM_CODE);
  });

  test('a malformed frame changes nothing', () => {
    const session = getTeamSession(app);

    getPeer(app).send('{"type":"members","members":7');
    getPeer(app).send(Uint8Array.of(1, 2));

    expect(getTeamSession(app)).toBe(session);
  });

  test('leaving offline stops location updates at once', async () => {
    app.platform.network.setOnline(false);

    getTeam(app).leave();
    await flushPromises();

    expect(app.platform.location.isRunning('background')).toBe(false);
  });

  test.each([
    ['reaches the server after a relaunch', 'team', 1],
    ['spares a team that was joined on another phone since', 'newer-team', 0],
  ])('leaving offline %s', async (_title, currentTeamId, expectedCount) => {
    app.platform.network.setOnline(false);
    getTeam(app).leave();
    await flushPromises();
    serveCurrentTeam(currentTeamId);

    app = await app.relaunch();
    await flushPromises();

    expect(countDepartures()).toBe(expectedCount);
  });

  test('signing out closes the socket', () => {
    app.sessionStore.getState().signOut();

    expect(getPeer(app).isClosed()).toBe(true);
  });
});
