import { createFakeApi } from '@dev/fakes/api/fake-api';
import { listFlights, syncApps } from '@dev/fakes/api/synced-devices';
import { createTestApp, disposeTestApps, type TestApp } from '@dev/fakes/api/test-app';
import { createTestBalloon, HOP, type Leg, type TestBalloon } from '@dev/fakes/api/test-flight';
import { createSampleDraft, createSampleSheet } from '@dev/fakes/sample-balloon';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/core/units/time-format';

const CLIMB: Leg = { durationS: 120, speedMps: 3, climbRateMps: 1 };
const DESCENT = HOP.slice(1);

let api: ReturnType<typeof createFakeApi>;
let app: TestApp;
let balloon: TestBalloon;

const fly = (...legs: readonly Leg[]) => balloon.fly(app, ...legs);
const getGas = (device = app) => device.account.balloons.gasStore.getState();
const getTotalKg = () => getGas().estimate?.totalKg;
const getFirstId = () => getGas().estimate?.supply.cylinders[0]?.id ?? '';
const getLoadSheets = () => app.account.balloons.records.loadSheets;
const getFlightSheet = (id = listFlights(app)[0]?.id ?? '') =>
  getLoadSheets().get(id)._unsafeUnwrap();
const listSpokenTitles = () => app.platform.outputs.spokenTexts.map((text) => text.split('.')[0]);

/** Arms a balloon that burns 0.5 kg/min after 5 kg for the inflation, unless `changes` differ. */
async function armBalloon(...parameters: Parameters<typeof createSampleDraft>): Promise<void> {
  app.account.balloons.profileStore
    .getState()
    .save('balloon', createSampleDraft(...parameters))
    ._unsafeUnwrap();
  await app.account.recording.store.getState().start({ balloonId: 'balloon' });
}

beforeEach(async () => {
  api = createFakeApi();
  app = await createTestApp(api);
  balloon = createTestBalloon();
});
afterEach(disposeTestApps);

test('gas burns from the backdated takeoff to the backdated landing', async () => {
  await armBalloon();

  await fly(...HOP);

  const [flight] = listFlights(app);
  const durationMinutes = ((flight?.landingAtMs ?? 0) - (flight?.takeoffAtMs ?? 0)) / MINUTE_MS;
  expect(flight?.gasUsedKg).toBeCloseTo(5 + 0.5 * durationMinutes, 6);
  expect(getTotalKg()).toBeCloseTo(55 - 0.5 * durationMinutes, 6);
});

test('a possible ground movement uses no gas', async () => {
  await armBalloon();

  await fly({ durationS: 120, speedMps: 3 }, { durationS: 120 });

  expect(listFlights(app)).toMatchObject([{ isPossibleGroundMovement: true }]);
  expect(getTotalKg()).toBe(60);
});

test('a second leg adds its own time, and no second inflation', async () => {
  await armBalloon();

  await fly(...HOP, ...HOP);

  expect(listFlights(app)).toMatchObject([{ gasUsedKg: expect.closeTo(9, 0) }]);
});

test('fixes in flight change no cylinder record', async () => {
  await armBalloon();
  const listCylinders = () =>
    app.account.balloons.records.cylinders
      .list()
      ._unsafeUnwrap()
      .map(({ updatedAt }) => updatedAt);
  const expectedVersions = listCylinders();

  await fly(CLIMB);

  expect(listCylinders()).toEqual(expectedVersions);
});

test('each alarm is announced once, in order', async () => {
  await armBalloon([5, 5], { inflationAllowanceKg: 0, consumptionKgPerMin: 2 });

  await fly(CLIMB, { durationS: 200, speedMps: 3 });

  expect(listSpokenTitles()).toEqual([
    'Gas reserve reached',
    'Cylinder 1 at 30%',
    'Cylinder 1 at 15%',
    'Switch to Cylinder 2',
    'Total gas at 20%',
    'Cylinder 2 at 30%',
    'Cylinder 2 at 15%',
    'All cylinders empty',
  ]);
});

test('an intermediate landing repeats no alarm', async () => {
  await armBalloon([14], { inflationAllowanceKg: 0 });

  await fly(...HOP, CLIMB);

  expect(listSpokenTitles()).toEqual(['Gas reserve reached']);
});

test('a restart keeps a mark, and counts the time that the app was down', async () => {
  await armBalloon();
  await fly(CLIMB);
  getGas().runCommand({ type: 'markEmpty', cylinderId: getFirstId() });

  app = await app.relaunch({ downtimeMs: 10 * MINUTE_MS });

  expect(getGas().estimate?.supply.cylinders).toMatchObject([
    { state: 'manualEmpty' },
    { state: 'inUse', remainingKg: expect.closeTo(25, 6) },
  ]);
});

test('an acknowledged alarm stays silent after a restart', async () => {
  await armBalloon([14], { inflationAllowanceKg: 0 });
  await fly(CLIMB);
  app.account.recording.recorder.acknowledgeWarning('gas:reserve');

  app = await app.relaunch({ downtimeMs: 25_000 });
  await fly({ durationS: 5, speedMps: 3 });

  expect(app.account.recording.store.getState().warnings).toEqual([]);
});

test('a flight that ended while the app was down burns only up to its last point', async () => {
  await armBalloon();
  await fly(CLIMB);

  app = await app.relaunch({ downtimeMs: 5 * HOUR_MS });

  expect(listFlights(app)).toMatchObject([{ gasUsedKg: expect.closeTo(6, 1) }]);
});

test('the alarms are scheduled as notifications at takeoff, and cancelled at landing', async () => {
  await armBalloon();

  await fly(CLIMB);
  const { outputs } = app.platform;
  const reserve = outputs.scheduledNotifications.find(({ id }) => id === 'gas:reserve');
  expect(reserve?.timeMs).toBeCloseTo((getGas().estimate?.flight?.landByMs ?? 0) + 10_000, -1);

  await fly(...DESCENT);
  expect(outputs.scheduledNotifications).toEqual([]);
});

test('a new rate applies from the moment of the edit', async () => {
  await armBalloon();
  await fly(CLIMB);
  const previousKg = getTotalKg() ?? 0;

  getGas().setRates({ consumptionKgPerMin: 2 });
  await fly({ durationS: 30, speedMps: 3 });

  expect(getTotalKg()).toBeCloseTo(previousKg - 1, 6);
});

test('a gauge reading after the landing corrects the flight and offers its rate', async () => {
  await armBalloon();
  await fly(CLIMB, { durationS: 360, speedMps: 3 }, CLIMB, ...DESCENT.slice(0, 1), ...DESCENT);

  getGas().runCommand({ type: 'readGauge', cylinderId: getFirstId(), fillFraction: 0.5 });

  expect(listFlights(app)).toMatchObject([{ gasUsedKg: expect.closeTo(15, 6) }]);
  expect(getGas().estimate?.profile.measuredConsumptionKgPerMin).toBeCloseTo(10 / 14, 1);
});

test('with a full disk the alarms still fire, and the gas is saved once there is space', async () => {
  await armBalloon([14], { inflationAllowanceKg: 0 });
  app.platform.isDiskFull.set(true);
  await fly(...HOP);
  expect(listSpokenTitles()).toContain('Gas reserve reached');

  app.platform.isDiskFull.set(false);
  await fly({ durationS: 10 });

  expect(listFlights(app)).toMatchObject([{ gasUsedKg: expect.closeTo(2, 0) }]);
});

test("another device's edit of a cylinder waits until the landing", async () => {
  await armBalloon();
  const other = await createTestApp(api);
  await syncApps(app, other);
  await fly(CLIMB);
  const getLabel = () =>
    app.account.balloons.records.cylinders.get(getFirstId())._unsafeUnwrap()?.body.label;

  other.account.balloons.records.cylinders.update(getFirstId(), { label: 'Master' });
  await syncApps(other, app);
  expect(getLabel()).toBe('Cylinder 1');

  await fly(...DESCENT);
  expect(getLabel()).toBe('Master');
});

describe('the prepared load sheet', () => {
  async function flyWithSheet(ageMs: number): Promise<void> {
    await armBalloon();
    getLoadSheets().save(
      'balloon',
      createSampleSheet({ calculatedAtMs: app.platform.clock.nowMs() - ageMs })
    );
    await fly(...HOP);
  }

  test('stays with the flight when the profile is deleted', async () => {
    await flyWithSheet(HOUR_MS);

    app.account.balloons.profileStore.getState().remove('balloon');

    expect(getFlightSheet()?.body.balloon.name).toBe('Morning Star');
  });

  test("is not attached when it is yesterday's", async () => {
    await flyWithSheet(DAY_MS);

    expect(getFlightSheet()).toBeNull();
  });

  test('is deleted with its flight', async () => {
    await flyWithSheet(HOUR_MS);
    const flightId = listFlights(app)[0]?.id ?? '';

    app.account.flight.repository.remove(flightId);

    expect(getFlightSheet(flightId)).toBeNull();
  });
});
