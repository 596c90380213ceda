import { createFakeApi, type FakeApi } from '@dev/fakes/api/fake-api';
import { syncApps } from '@dev/fakes/api/synced-devices';
import { createTestApp, disposeTestApps, type TestApp } from '@dev/fakes/api/test-app';

const POSITION = { lat: 47.8, lon: 11.2 };

let api: FakeApi;
let phone: TestApp;

const getStore = (app: TestApp) => app.account.waypoints.store.getState();
const addWaypoint = (app: TestApp) => getStore(app).add(POSITION)._unsafeUnwrap();
const listActiveNames = (app: TestApp) =>
  getStore(app).waypoints.flatMap(({ name, isActive }) => (isActive ? name : []));

/** The phone activates "Waypoint 1", and a second later the tablet activates "Waypoint 2". */
async function activateOnTwoDevices() {
  const [first, second] = [addWaypoint(phone), addWaypoint(phone)];
  const tablet = await createTestApp(api);
  await syncApps(phone, tablet);
  getStore(phone).setActive(first.id);
  tablet.platform.clock.advance(1000);
  getStore(tablet).setActive(second.id);
  await syncApps(phone, tablet, phone);
  return { tablet, second };
}

beforeEach(async () => {
  api = createFakeApi();
  phone = await createTestApp(api);
});
afterEach(disposeTestApps);

test('a new waypoint takes the first unused number', () => {
  const first = addWaypoint(phone);
  addWaypoint(phone);
  getStore(phone).remove(first.id);

  expect(addWaypoint(phone).name).toBe('Waypoint 1');
});

test('activating a waypoint deactivates the previous one', () => {
  const [first, second] = [addWaypoint(phone), addWaypoint(phone)];

  getStore(phone).setActive(second.id);
  getStore(phone).setActive(first.id);

  expect(listActiveNames(phone)).toEqual(['Waypoint 1']);
});

test('of activations on two devices, both keep only the later one', async () => {
  const { tablet } = await activateOnTwoDevices();

  expect([listActiveNames(phone), listActiveNames(tablet)]).toEqual([
    ['Waypoint 2'],
    ['Waypoint 2'],
  ]);
});

test('deleting the active waypoint does not revive a superseded activation', async () => {
  const { second } = await activateOnTwoDevices();

  getStore(phone).remove(second.id);

  expect(listActiveNames(phone)).toEqual([]);
});

test('undoing a synced deletion restores the active waypoint on every device', async () => {
  getStore(phone).setActive(addWaypoint(phone).id);
  const waypoint = getStore(phone).activeWaypoint!;
  const tablet = await createTestApp(api);
  getStore(phone).remove(waypoint.id);
  await syncApps(phone, tablet);

  getStore(phone).restore(waypoint);
  await syncApps(phone, tablet);

  expect(getStore(tablet).waypoints).toEqual([waypoint]);
});

test('a new name survives a restart', async () => {
  getStore(phone).rename(addWaypoint(phone).id, 'Mill field');

  expect(getStore(await phone.relaunch()).waypoints).toMatchObject([{ name: 'Mill field' }]);
});

test('adding fails with an error on a full disk', () => {
  phone.platform.isDiskFull.set(true);

  expect(getStore(phone).add(POSITION).isErr()).toBe(true);
});
