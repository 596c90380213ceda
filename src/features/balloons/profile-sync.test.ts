import { createFakeApi, type FakeApi } from '@dev/fakes/api/fake-api';
import { syncApps } from '@dev/fakes/api/synced-devices';
import { createTestApp, disposeTestApps, type TestApp } from '@dev/fakes/api/test-app';
import { createSampleDraft, createSampleSheet } from '@dev/fakes/sample-balloon';

import type { ProfileDraft } from './domain/profiles';

let api: FakeApi;
let phone: TestApp;
let tablet: TestApp;

const getProfiles = (app: TestApp) => app.account.balloons.profileStore.getState();
const getGas = (app: TestApp) => app.account.balloons.gasStore.getState();
const getLoadSheets = (app: TestApp) => app.account.balloons.records.loadSheets;
const getCylinderId = (index: number) => getProfiles(phone).profiles[0]?.cylinders[index]?.id ?? '';

function listCylinderDrafts(app: TestApp): ProfileDraft['cylinders'] {
  const cylinders = getProfiles(app).profilesById.get('balloon')?.cylinders ?? [];
  return cylinders.map(({ id, label, capacityKg, tareKg }) => ({ id, label, capacityKg, tareKg }));
}

function editProfile(app: TestApp, changes: Partial<ProfileDraft>): void {
  const draft = createSampleDraft([], { cylinders: listCylinderDrafts(app), ...changes });
  getProfiles(app).save('balloon', draft)._unsafeUnwrap();
}

/** Runs both edits offline, the tablet's a second later, then syncs and compares the devices. */
async function editOfflineAndSync(
  editPhone: () => unknown,
  editTablet: () => unknown
): Promise<void> {
  for (const app of [phone, tablet]) app.platform.network.setOnline(false);
  phone.platform.clock.advance(1000);
  editPhone();
  tablet.platform.clock.advance(2000);
  editTablet();
  for (const app of [phone, tablet]) app.platform.network.setOnline(true);
  await syncApps(tablet, phone, tablet);
  expect(getProfiles(phone).profiles).toEqual(getProfiles(tablet).profiles);
}

beforeEach(async () => {
  api = createFakeApi();
  phone = await createTestApp(api);
  tablet = await createTestApp(api);
  getProfiles(phone)
    .save('balloon', createSampleDraft([30, 30, 20]))
    ._unsafeUnwrap();
  await syncApps(phone, tablet);
});
afterEach(disposeTestApps);

test('the later of two edits of a profile wins', async () => {
  await editOfflineAndSync(
    () => editProfile(phone, { name: 'Earlier' }),
    () => editProfile(tablet, { name: 'Later' })
  );

  expect(getProfiles(phone).profiles).toMatchObject([{ name: 'Later' }]);
});

test("renaming a profile keeps the other device's fill level", async () => {
  await editOfflineAndSync(
    () =>
      getGas(phone).runCommand({ type: 'fill', cylinderId: getCylinderId(0), fillFraction: 0.5 }),
    () => editProfile(tablet, { name: 'Renamed' })
  );

  expect(getGas(tablet).estimate).toMatchObject({ totalKg: 65, profile: { name: 'Renamed' } });
});

test('one device adds a cylinder while the other removes one', async () => {
  const added = { id: null, label: 'Spare', capacityKg: 15, tareKg: 12 };

  await editOfflineAndSync(
    () => editProfile(phone, { cylinders: [...listCylinderDrafts(phone), added] }),
    () => editProfile(tablet, { cylinders: listCylinderDrafts(tablet).slice(1) })
  );

  expect(listCylinderDrafts(phone).map(({ label }) => label)).toEqual([
    'Cylinder 2',
    'Cylinder 3',
    'Spare',
  ]);
});

test('two devices that activate different cylinders end with the same single one', async () => {
  await editOfflineAndSync(
    () => getGas(phone).runCommand({ type: 'activate', cylinderId: getCylinderId(1) }),
    () => getGas(tablet).runCommand({ type: 'activate', cylinderId: getCylinderId(2) })
  );

  for (const app of [phone, tablet])
    expect(getGas(app).estimate?.supply.cylinders.map(({ state }) => state)).toEqual([
      'full',
      'inUse',
      'full',
    ]);
});

test('an edit after a deletion restores the profile with its cylinders', async () => {
  await editOfflineAndSync(
    () => getProfiles(phone).remove('balloon'),
    () => editProfile(tablet, { name: 'Kept' })
  );

  expect(getGas(phone).estimate).toMatchObject({ totalKg: 80, profile: { name: 'Kept' } });
});

test('a deletion after an edit removes the profile, but its flights can still name it', async () => {
  await editOfflineAndSync(
    () => editProfile(phone, { mtowKg: 900 }),
    () => getProfiles(tablet).remove('balloon')
  );

  expect(getProfiles(phone).profiles).toEqual([]);
  expect(getProfiles(phone).profilesById.get('balloon')?.name).toBe('Morning Star');
});

test('two load sheets for one balloon become the later one', async () => {
  await editOfflineAndSync(
    () => getLoadSheets(phone).save('balloon', createSampleSheet({ pilotKg: 70 })),
    () => getLoadSheets(tablet).save('balloon', createSampleSheet({ pilotKg: 90 }))
  );

  for (const app of [phone, tablet])
    expect(getLoadSheets(app).list()._unsafeUnwrap()).toMatchObject([{ body: { pilotKg: 90 } }]);
});

test('the chosen balloon survives a restart', async () => {
  getProfiles(phone).save('other', createSampleDraft([], { name: 'Zephyr' }));
  getProfiles(phone).select('other');

  expect(getProfiles(await phone.relaunch()).selectedId).toBe('other');
});
