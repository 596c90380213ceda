import { createFakeApi } from '@dev/fakes/api/fake-api';
import { createTestApp, disposeTestApps, type TestApp } from '@dev/fakes/api/test-app';
import { createTestBalloon, HOP, type Leg } from '@dev/fakes/api/test-flight';
import {
  admitApp,
  getTeam,
  getTeamSession,
  joinTestTeam,
  listSentMessages,
  OTHER_USER_ID,
  reconnectApp,
  sendToApp,
} from '@dev/fakes/api/test-team';

import type { ApiSchemas } from '@/core/http/api-types';
import { MINUTE_MS } from '@/core/units/time-format';

import { listRetrieveTargets } from './domain/retrieve';

const FIELD = { lat: 47.3, lon: 8.6 };
const CLIMB: Leg = { durationS: 120, speedMps: 3, climbRateMps: 1 };

let app: TestApp;

const fly = (...legs: readonly Leg[]) => createTestBalloon().fly(app, ...legs);
const getRecording = () => app.account.recording.store.getState();
const listSentKinds = () => [...new Set(listSentMessages(app, 'notice').map(({ kind }) => kind))];
const listTargetKinds = () => listRetrieveTargets(getTeamSession(app)).map(({ kind }) => kind);

function createNotice(changes: Partial<ApiSchemas['TeamNotice']>): ApiSchemas['TeamNotice'] {
  const sender = { senderId: OTHER_USER_ID, senderName: 'Chase' };
  return { id: 'notice', kind: 'do_not_land_here', ageMs: 0, ...sender, ...changes };
}

function sendBalloonPosition(changes: Partial<ApiSchemas['TeamPosition']> = {}): void {
  const position = { lat: 47.2, lon: 8.5, fixTime: 1, ageMs: 0, flightState: 'airborne' } as const;
  sendToApp(app, { type: 'pos', userId: OTHER_USER_ID, position: { ...position, ...changes } });
}

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
  app = await createTestApp(createFakeApi());
});
afterEach(() => {
  disposeTestApps();
  jest.useRealTimers();
});

describe('the pilot', () => {
  beforeEach(async () => {
    await joinTestTeam(app, 'pilot');
    await getRecording().start({ balloonId: null });
  });

  test('sends the flight state and the landing prediction in a descent', async () => {
    await fly(CLIMB, { durationS: 40, speedMps: 3, climbRateMps: -1 });

    expect(listSentMessages(app, 'pos').at(-1)).toMatchObject({
      flightState: 'airborne',
      speedMps: expect.closeTo(3, 0),
      courseDeg: expect.closeTo(90, 0),
      landingPoint: { timeToLandingS: expect.any(Number) },
      landingArea: { radiusM: expect.any(Number) },
    });
  });

  test('announces a landing', async () => {
    await fly(...HOP);

    expect(listSentKinds()).toEqual(['landed']);
  });

  test('announces no landing after a possible ground movement', async () => {
    await fly({ durationS: 120, speedMps: 3 }, { durationS: 120 });

    expect(listSentKinds()).toEqual([]);
  });

  test('announces no landing when the recording is stopped aloft', async () => {
    await fly(CLIMB);

    getRecording().stop();

    expect(listSentKinds()).toEqual([]);
  });

  test('hears a delayed message with its age', () => {
    reconnectApp(app, 'pilot', { notices: [createNotice({ ageMs: 5 * MINUTE_MS })] });

    expect(app.platform.outputs.spokenTexts).toEqual([
      'Do not land here. From Chase, 5 minutes ago.',
    ]);
  });

  test('acknowledges a repeated message without hearing it again, also after a relaunch', async () => {
    sendToApp(app, { type: 'notice', notice: createNotice({}) });

    app = await app.relaunch();
    admitApp(app, 'pilot', { notices: [createNotice({})] });

    expect(listSentMessages(app, 'ack')).toEqual([{ type: 'ack', noticeId: 'notice' }]);
    expect(app.platform.outputs.spokenTexts).toEqual([]);
  });

  test('keeps an intended field that was chosen offline', () => {
    app.platform.network.setOnline(false);
    getTeam(app).sendNotice('intended_field', FIELD);

    reconnectApp(app, 'pilot');

    expect(getTeamSession(app).intendedField?.location).toEqual(FIELD);
  });
});

describe('a crew member', () => {
  beforeEach(() => joinTestTeam(app, 'crew'));

  test('sends a position every 3 s with the screen locked', async () => {
    app.platform.appState.setForeground(false);

    await fly({ durationS: 30, speedMps: 10 });

    expect(listSentMessages(app, 'pos')).toHaveLength(10);
  });

  test('sends a message written offline after a relaunch, with its age', async () => {
    app.platform.network.setOnline(false);
    getTeam(app).sendNotice('do_not_land_here');

    app = await app.relaunch({ downtimeMs: MINUTE_MS });
    admitApp(app, 'crew');

    expect(listSentMessages(app, 'notice')).toMatchObject([
      { kind: 'do_not_land_here', ageMs: 60_000 },
    ]);
  });

  test.each([
    [false, 'stored'],
    [true, 'delivered'],
  ])('sees a message with isDelivered %s as %s, and sends it no more', (isDelivered, status) => {
    getTeam(app).sendNotice('do_not_land_here');
    const noticeId = listSentMessages(app, 'notice')[0]?.id ?? '';

    sendToApp(app, { type: 'delivery', delivery: { noticeId, isDelivered, deliveredUserIds: [] } });
    jest.advanceTimersByTime(6_000);

    expect(getTeamSession(app).notices).toMatchObject([{ status }]);
    expect(listSentMessages(app, 'notice')).toHaveLength(1);
  });

  test('sends a message again until the server has stored it', () => {
    getTeam(app).sendNotice('landing_soon');

    jest.advanceTimersByTime(6_000);

    expect(listSentMessages(app, 'notice')).toHaveLength(2);
  });

  test('still has the balloon’s last position and its time after an offline relaunch', async () => {
    app.platform.clock.advance(MINUTE_MS);
    const fixAtMs = app.platform.clock.nowMs() - 2_000;
    sendBalloonPosition({ ageMs: 2_000 });

    app = await app.relaunch({ downtimeMs: MINUTE_MS, isOnline: false });

    expect(listRetrieveTargets(getTeamSession(app))).toEqual([
      { kind: 'balloon', position: { lat: 47.2, lon: 8.5 }, timeMs: fixAtMs },
    ]);
  });

  test('is led to the intended field before the prediction and the balloon', () => {
    sendBalloonPosition({ landingArea: { ...FIELD, radiusM: 200 } });

    const notice = createNotice({ kind: 'intended_field', location: FIELD });
    sendToApp(app, { type: 'notice', notice });

    expect(listTargetKinds()).toEqual(['intendedField', 'predictedLanding', 'balloon']);
  });

  test('is led to the landing site until the balloon lifts off again', () => {
    sendToApp(app, { type: 'notice', notice: createNotice({ kind: 'landed', location: FIELD }) });
    expect(listTargetKinds()).toEqual(['landing']);

    app.platform.clock.advance(MINUTE_MS);
    sendBalloonPosition();

    expect(listTargetKinds()).toEqual(['balloon']);
  });

  test('is not led back to the previous leg’s field after another liftoff', () => {
    for (const kind of ['intended_field', 'landed'] as const) {
      sendToApp(app, { type: 'notice', notice: createNotice({ id: kind, kind, location: FIELD }) });
      app.platform.clock.advance(MINUTE_MS);
    }

    sendBalloonPosition();

    expect(listTargetKinds()).toEqual(['balloon']);
  });

  test('keeps the start of a long trail, in at most 600 points', () => {
    for (let index = 0; index < 2_000; index += 1) sendBalloonPosition({ lat: 47 + index / 1000 });

    const { trail } = getTeamSession(app);
    expect(trail[0]?.lat).toBe(47);
    expect(trail.length).toBeLessThanOrEqual(600);
  });
});
