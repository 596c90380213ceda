import { createFakeApi, type FakeApi } from '@dev/fakes/api/fake-api';
import {
  createTestApp,
  disposeTestApps,
  flushPromises,
  type TestApp,
} from '@dev/fakes/api/test-app';
import { createTestBalloon } from '@dev/fakes/api/test-flight';
import {
  getPeer,
  joinTestTeam,
  listSentMessages,
  OTHER_USER_ID,
  sendToApp,
} from '@dev/fakes/api/test-team';
import { createTestTone } from '@dev/fakes/fake-voice';

import type { ApiSchemas } from '@/core/http/api-types';

import { encodeAudioFrame } from './domain/voice/audio-frame';

const OTHER_TALK = { talkId: 7, userId: OTHER_USER_ID };

let api: FakeApi;
let app: TestApp;

const getTalk = () => app.account.team.talkStore.getState();
const getOwnTalkId = () => listSentMessages(app, 'ptt_start').at(-1)?.talkId ?? 0;
const listSentFrameSizes = () =>
  getPeer(app)
    .receivedFrames.filter((frame) => typeof frame !== 'string')
    .map((frame) => frame.length);
const listPlayedDurationsMs = () =>
  app.platform.outputs.voiceSegments.map(({ durationMs }) => durationMs);

function sendTalk(frameCount: number): void {
  const { samples } = createTestTone(100);
  sendToApp(app, { type: 'ptt_start', ...OTHER_TALK });
  for (let sequence = 0; sequence < frameCount; sequence += 1) {
    getPeer(app).send(encodeAudioFrame({ talkId: OTHER_TALK.talkId, sequence, samples }));
  }
}

/** An aircraft of unknown altitude that flies at the balloon from 1.1 km to the north. */
function serveApproachingTraffic(): void {
  api.intercept = ({ route }) => {
    const position = app.account.recording.store.getState().flightState?.position;
    if (route !== 'GET /traffic' || !position) return undefined;
    const nowMs = app.platform.clock.nowMs();
    const target: ApiSchemas['TrafficTarget'] = {
      icao24: '4b1a2c',
      callsign: '',
      category: 'prop',
      lat: position.lat + 0.01,
      lon: position.lon,
      isOnGround: false,
      trackDeg: 180,
      speedMps: 50,
      seenAt: nowMs,
    };
    const report = { dataAt: nowMs, serverTime: nowMs, pollIntervalMs: 1_000, attribution: '' };
    return { status: 200, data: { ...report, targets: [target] } };
  };
}

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
  api = createFakeApi();
  app = await createTestApp(api);
  await joinTestTeam(app, 'pilot');
});
afterEach(() => {
  disposeTestApps();
  jest.useRealTimers();
});

test('frames stream while the button is held', () => {
  getTalk().press();

  app.platform.microphone.emitAudio(createTestTone(250));

  expect(listSentFrameSizes()).toEqual([1607, 1607]);
});

test('releasing sends the remainder, ends the talk and stops the microphone', () => {
  getTalk().press();
  app.platform.microphone.emitAudio(createTestTone(50));

  getTalk().release();

  expect(listSentFrameSizes()).toEqual([807]);
  expect(listSentMessages(app, 'ptt_end')).toEqual([{ type: 'ptt_end', talkId: getOwnTalkId() }]);
  expect(app.platform.microphone.isCapturing()).toBe(false);
});

test('a denied microphone starts no talk', async () => {
  app.platform.microphone.permission.set('denied');
  await getTalk().refreshPermission();

  getTalk().press();
  await flushPromises();

  expect(listSentMessages(app, 'ptt_start')).toEqual([]);
});

test('pressing while another member talks leaves the microphone off', () => {
  sendTalk(1);

  getTalk().press();

  expect(getTalk().transmitter).toEqual({ status: 'cutOff', reason: 'busy' });
  expect(app.platform.microphone.isCapturing()).toBe(false);
});

test.each<[string, () => void]>([
  ['busy', () => sendToApp(app, { type: 'ptt_refused', ...OTHER_TALK, talkId: getOwnTalkId() })],
  ['disconnected', () => getPeer(app).close()],
  [
    'timeout',
    () =>
      sendToApp(app, { type: 'ptt_end', talkId: getOwnTalkId(), userId: '', reason: 'timeout' }),
  ],
])('a transmission is cut off with the reason %s', (reason, causeCutOff) => {
  getTalk().press();

  causeCutOff();

  expect(getTalk().transmitter).toEqual({ status: 'cutOff', reason });
  expect(app.platform.microphone.isCapturing()).toBe(false);
});

test('a serious warning ends the transmission and silences the team', async () => {
  const balloon = createTestBalloon();
  await app.account.recording.store.getState().start({ balloonId: null });
  await balloon.fly(app, { durationS: 120, speedMps: 3, climbRateMps: 1 });
  getTalk().press();

  serveApproachingTraffic();
  await balloon.fly(app, { durationS: 60, speedMps: 3 });
  sendTalk(3);

  expect(getTalk().transmitter).toEqual({ status: 'cutOff', reason: 'warning' });
  expect(listPlayedDurationsMs()).toEqual([]);
});

test('a talk is heard with the screen locked, and names its speaker', () => {
  app.platform.appState.setForeground(false);

  sendTalk(5);

  expect(listPlayedDurationsMs()).toEqual([300, 200]);
  expect(getTalk().speakerId).toBe(OTHER_USER_ID);
});

test('a talk that arrives twice is played once', () => {
  for (let arrivalCount = 0; arrivalCount < 2; arrivalCount += 1) {
    sendTalk(4);
    sendToApp(app, { type: 'ptt_end', ...OTHER_TALK, reason: 'released' });
  }

  expect(listPlayedDurationsMs()).toEqual([300, 100]);
});

test('a talk that arrives ahead of an overdue pong is not played', () => {
  jest.advanceTimersByTime(8_000);

  sendTalk(5);

  expect(listPlayedDurationsMs()).toEqual([]);
});
