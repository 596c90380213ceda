import { computeDistanceM } from '@/core/geo/great-circle';
import { MINUTE_MS, SECOND_MS } from '@/core/units/time-format';

import { createSampleDraft } from '../dev/fakes/sample-balloon';
import {
  addPassenger,
  createAccountWithBalloons,
  findButton,
  findCylinder,
  findField,
} from './support/balloons';
import type { Client } from './support/client';
import { test } from './support/fixtures';
import { armRecording, findDataField, openTab, takeOff } from './support/flying';
import {
  acknowledgeWarnings,
  expect,
  expectSpoken,
  listSpokenTexts,
  moveEast,
  SLOW_TIMEOUT_MS,
} from './support/flying-day';
import { injectTraffic, jumpTo } from './support/hazards';
import { exportGpx, openNewestFlight } from './support/logbook';
import {
  frameSmallArea,
  openRegions,
  startDownload,
  waitUntilReady,
} from './support/offline-regions';
import { closeSheet } from './support/steering';
import { createTeam, findMemberMarker, joinTeam } from './support/team';

/** After the inflation allowance of 5 kg, the first cylinder lasts 30 minutes. */
const CYLINDER_CAPACITIES_KG = [20, 60];
/** Over 300 m above every other test's flight, because all of them see the injected traffic. */
const CRUISE_HEIGHT_M = 650;
/** Leaves 6 km east of the launch site in the region, which covers the flight. */
const REGION_ZOOM_IN_COUNT = 2;
const OUTAGE_DURATION_S = 600;

const findBanner = ({ page }: Client, text: string) =>
  page.getByRole('alert').filter({ hasText: text });

async function readForecast(pilot: Client): Promise<void> {
  await openTab(pilot, 'Weather');
  await expect(pilot.page.getByRole('group', { name: /^Surface: from/ })).toBeVisible();
  await expect(pilot.page.getByText(/^1013 hPa from XSIM/)).toBeVisible();
}

async function planTrajectory(pilot: Client): Promise<void> {
  await findButton(pilot.page, 'Trajectory').click();
  await findButton(pilot.page, 'Keep on map').click();
  await findButton(pilot.page, 'Kept · open the map').click();
  await expect(findButton(pilot.page, 'Start recording')).toBeVisible();
  await expect(pilot.page.getByLabel('End of the trajectory')).toBeAttached();
}

async function downloadRegion(pilot: Client): Promise<void> {
  await openRegions(pilot);
  await findButton(pilot.page, 'Add a region').click();
  await frameSmallArea(pilot.page, REGION_ZOOM_IN_COUNT);
  await startDownload(pilot.page, 'Home field');
  await waitUntilReady(pilot.page);
}

async function fillLoadSheet(pilot: Client): Promise<void> {
  const { page } = pilot;
  await pilot.reload('/load');
  await expect(findField(page, 'Site altitude')).toHaveValue('600');
  await expect(findField(page, 'Temperature')).toHaveValue(/\d/);
  await findField(page, 'Temperature').fill('10');
  await addPassenger(page, 1, '70', 'First Passenger');
  await addPassenger(page, 2, '85', 'Second Passenger');
  await expect(page.getByText(/^\d+ kg to spare$/)).toBeVisible();
  await findButton(page, 'Save').click();
  await findButton(page, 'Back').click();
}

async function gatherTeam(pilot: Client, crew: readonly Client[]): Promise<void> {
  const code = await createTeam(pilot);
  for (const member of crew) {
    await joinTeam(member, code);
    await openTab(member, 'Map');
  }
  await expect(pilot.page.getByText('3 of 4 slots in use')).toBeVisible();
  await openTab(pilot, 'Map');
}

async function launchBalloon(pilot: Client, crew: readonly Client[]): Promise<void> {
  await armRecording(pilot);
  await takeOff(pilot);
  for (const member of crew) {
    await expect(member.page.getByText('Airborne', { exact: true })).toBeVisible();
    await expect(findMemberMarker(member, 'Test Pilot')).toBeVisible();
    await expect(findMemberMarker(pilot, member.account.user.displayName)).toBeAttached();
  }
}

async function passHazards(pilot: Client): Promise<void> {
  // The power line lies 3 km east of the launch site.
  await moveEast(pilot, { durationS: 500, speedMps: 5, heightM: 70 });
  await expect(findBanner(pilot, 'Power line')).toBeVisible();
  await expectSpoken(pilot, 'Power line');

  await moveEast(pilot, { durationS: 300, speedMps: 2, heightM: CRUISE_HEIGHT_M });
  await acknowledgeWarnings(pilot);
  await injectTraffic(pilot, { category: 'heli', eastM: 0, northM: 1000 });
  await expect(findBanner(pilot, 'Traffic: helicopter')).toBeVisible();
  await expectSpoken(pilot, 'Traffic: helicopter');
  await acknowledgeWarnings(pilot);
}

async function switchCylinder(pilot: Client): Promise<void> {
  await moveEast(pilot, { durationS: 960, speedMps: 1, heightM: 400 });
  await expectSpoken(pilot, 'Switch to Cylinder 2');
  await acknowledgeWarnings(pilot);

  await findButton(pilot.page, 'Gas').click();
  await expect(findCylinder(pilot.page, 'Cylinder 1')).toHaveAccessibleName(/Empty$/);
  await expect(findCylinder(pilot.page, 'Cylinder 2')).toHaveAccessibleName(/Active$/);
  await closeSheet(pilot.page);
}

async function flyWithoutSignal(pilot: Client, driver: Client): Promise<void> {
  await pilot.setOffline(true);
  await findButton(driver.page, 'Messages').click();
  await findButton(driver.page, 'Permission to land').click();
  await closeSheet(driver.page);
  await expect(
    driver.page.getByText('Permission to land: not delivered yet').first()
  ).toBeVisible();

  await moveEast(pilot, { durationS: OUTAGE_DURATION_S, speedMps: 1, heightM: 200 });
  await moveEast(driver, { durationS: OUTAGE_DURATION_S, speedMps: 6, heightM: 0 });
  await acknowledgeWarnings(pilot);
  await expect(driver.page.getByText('Signal lost')).toBeVisible();
  await expect(findDataField(pilot.page, 'Height above ground')).toHaveAccessibleName(/\d/);
  await expect(pilot.page.getByText('Map unavailable')).toBeHidden();

  await pilot.setOffline(false);
  await expectSpoken(pilot, 'Permission to land. From Test Driver');
  await expect(driver.page.getByText('Airborne', { exact: true })).toBeVisible();
}

async function landBalloon(pilot: Client, crew: readonly Client[]): Promise<void> {
  await moveEast(pilot, { durationS: 200, speedMps: 2, heightM: 0 });
  await pilot.simulator.move({ durationS: 70 });
  await acknowledgeWarnings(pilot);
  await expect(pilot.page.getByText('Landed · flight saved')).toBeVisible();
  expect((await pilot.simulator.getOutputs()).scheduledNotifications).toEqual([]);
  for (const member of crew) await expectSpoken(member, 'The balloon has landed');
}

async function retrieveBalloon(pilot: Client, driver: Client): Promise<void> {
  const landingSite = await pilot.simulator.getPosition();
  await findButton(driver.page, 'Open in maps').click();
  const [url = ''] = (await driver.simulator.getOutputs()).openedUrls;
  const [lat = NaN, lon = NaN] = url.replace('geo:', '').split(',').map(parseFloat);
  expect(computeDistanceM({ lat, lon }, landingSite)).toBeLessThan(30);

  await jumpTo(driver, landingSite);
  await expect(findDataField(driver.page, 'Distance to the balloon')).toHaveAccessibleName(
    /: \d\d? (m|f)/
  );

  // The recorder still listens while the balloon is driven away.
  for (const speedMps of [8, 18, 12]) {
    await moveEast(pilot, { durationS: 30, speedMps, heightM: 0 });
  }
  await expect(pilot.page.getByText('Landed · flight saved')).toBeVisible();
  await findButton(pilot.page, 'Stop recording').click();
  await pilot.page.getByRole('dialog').getByRole('button', { name: 'Stop' }).click();
  await expect(findButton(pilot.page, 'Start recording')).toBeVisible();
}

async function readLogbook(pilot: Client): Promise<void> {
  const { page } = pilot;
  await openTab(pilot, 'Flights');
  await expect(page.getByTestId('flight-row')).toHaveCount(1);
  await expect(page.getByTestId('flight-row')).toContainText('Synced');
  await openNewestFlight(page);
  await expect(page.getByText('Gas used', { exact: true })).toBeAttached();
  await expect(page.getByText('Second Passenger')).toBeAttached();
}

async function exportFlight(pilot: Client): Promise<void> {
  const gpx = await exportGpx(pilot);
  const timesMs = [...gpx.matchAll(/<trkpt.*?<time>(.*?)<\/time>/gs)].map(([, time = '']) =>
    Date.parse(time)
  );
  const intervalsMs = timesMs.slice(1).map((timeMs, index) => timeMs - timesMs[index]!);
  expect(timesMs.at(-1)! - timesMs[0]!).toBeGreaterThan(43 * MINUTE_MS);
  expect(Math.max(...intervalsMs), 'longest gap in the track').toBeLessThan(60 * SECOND_MS);
}

test.use({ actionTimeout: SLOW_TIMEOUT_MS });

test('a pilot and two crew fly a whole day, from the forecast to the export', async ({
  openClient,
}) => {
  test.setTimeout(20 * MINUTE_MS);
  const account = await createAccountWithBalloons(createSampleDraft(CYLINDER_CAPACITIES_KG));
  const pilot = await openClient({ account });
  const openCrew = (displayName: string) =>
    openClient({ role: 'crew', displayName, viewport: 'small', path: '/team' });

  await test.step('forecast', () => readForecast(pilot));
  await test.step('trajectory', () => planTrajectory(pilot));
  await test.step('offline region', () => downloadRegion(pilot));
  await test.step('load sheet', () => fillLoadSheet(pilot));

  const driver = await openCrew('Test Driver');
  const crew = [driver, await openCrew('Test Navigator')];
  await test.step('team', () => gatherTeam(pilot, crew));
  await test.step('takeoff', () => launchBalloon(pilot, crew));
  await test.step('warnings', () => passHazards(pilot));
  await test.step('cylinder switch', () => switchCylinder(pilot));
  await test.step('ten minutes without signal', () => flyWithoutSignal(pilot, driver));
  await test.step('landing', () => landBalloon(pilot, crew));
  await test.step('retrieve', () => retrieveBalloon(pilot, driver));
  await test.step('logbook', () => readLogbook(pilot));
  await test.step('export', () => exportFlight(pilot));

  expect(await listSpokenTexts(driver), 'the crew hear the landing and no warning').toEqual([
    expect.stringContaining('The balloon has landed'),
  ]);
});
