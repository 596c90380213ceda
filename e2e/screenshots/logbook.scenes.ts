import type { Page } from '@playwright/test';

import { createSampleDraft } from '../../dev/fakes/sample-balloon';
import { createSampleFiles } from '../../dev/samples/sample-flights';
import {
  addPassenger,
  createAccountWithBalloons,
  fillFields,
  findField,
} from '../support/balloons';
import { armRecording, land, takeOff } from '../support/flying';
import { importFiles, openNewestFlight, pressInSheet } from '../support/logbook';
import { expect, scene } from './scene';
import { resetHiddenOverflowScroll, scrollToHeading } from './scroll';

const clickButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();

/** Drags a flight's sheet by its date to the top of the screen. */
async function raiseSheet(page: Page): Promise<void> {
  await resetHiddenOverflowScroll(page);
  await page.getByRole('heading', { name: /^\w{3} \d+ \w{3} \d{4}$/ }).hover();
  await page.mouse.down();
  await page.mouse.move(150, 5, { steps: 8 });
  await page.mouse.up();
}

scene('logbook: a new logbook', async ({ openClient, capture }) => {
  const client = await openClient({ path: '/flights' });
  const { page } = client;
  await expect(page.getByText('No flights yet')).toBeVisible();
  await capture('logbook-empty');

  await clickButton(page, /^Opening balance/);
  await findField(page, 'Hours flown').fill('412');
  await findField(page, 'Flights').fill('356');
  await findField(page, 'Landings').fill('401');
  await capture('logbook-opening-balance');
  await clickButton(page, 'Save');
  await client.reload('/flights');

  await clickButton(page, /^Add an entry/);
  await clickButton(page, 'Save');
  await capture('logbook-entry-invalid');
  await findField(page, 'Takeoff time').fill('06:40');
  await findField(page, 'Hours flown').fill('1');
  await findField(page, 'Launch site').fill('Weilheim');
  await clickButton(page, 'Save');
  await page.getByText('Entry saved').click();
  await openNewestFlight(page);
  await capture('logbook-entry-without-track');

  await client.reload('/flights/missing');
  await capture('logbook-flight-not-found');
});

scene('logbook: years of flights', async ({ openClient, capture }) => {
  const client = await openClient({ path: '/flights/import' });
  const { page } = client;
  await capture('logbook-import');
  const files = createSampleFiles(12, Date.now());
  await importFiles(client, [
    { name: 'waypoints.gpx', text: '<gpx><wpt lat="47" lon="11"/></gpx>' },
    ...files.slice(0, 1),
    ...files,
  ]);
  await capture('logbook-import-finished');

  await client.reload('/flights');
  await openNewestFlight(page);
  await clickButton(page, 'Edit entry');
  await findField(page, 'Launch site').fill('Weilheim');
  await findField(page, 'Landing site').fill('Seeshaupt');
  await findField(page, 'Notes').fill(
    'Fog in the valleys, and a stand-up landing beside the lane.'
  );
  await clickButton(page, /^Flight type/);
  await page.getByRole('radio', { name: 'Training flight' }).click();
  await capture('logbook-entry-edit');
  await clickButton(page, 'Save');

  await client.reload();
  await capture('logbook-flight');
  // A click on the locator would scroll the sheet's container, which no finger can.
  const chartBox = await page.getByRole('img', { name: /^Altitude and terrain/ }).boundingBox();
  await page.mouse.click(200, (chartBox?.y ?? 0) + 40);
  await capture('logbook-flight-cursor');
  await clickButton(page, 'Export flight');
  await capture('logbook-export');
  await clickButton(page, 'Cancel');
  await raiseSheet(page);
  await capture('logbook-flight-raised');
  await scrollToHeading(page, 'Route');
  await capture('logbook-flight-route');
  await scrollToHeading(page, 'Logbook entry');
  await capture('logbook-flight-entry');
  await pressInSheet(page, /^Correct times/);
  await page.getByRole('radio', { name: 'Landing' }).click();
  await clickButton(page, '−1 min');
  await capture('logbook-times');

  await client.reload('/flights');
  await capture('logbook-list');
  await clickButton(page, 'Add to your logbook');
  await capture('logbook-add');
  await clickButton(page, 'Cancel');
  await clickButton(page, 'Search and filter');
  await capture('logbook-search');
  await page.getByRole('searchbox').fill('Albuquerque');
  await capture('logbook-search-empty');

  await client.reload('/flights/statistics');
  await capture('logbook-statistics');
  await scrollToHeading(page, 'Personal bests');
  await capture('logbook-personal-bests');
  await client.reload('/flights/recency');
  await capture('logbook-recency');
});

scene('logbook: flights that need attention', async ({ openClient, capture }) => {
  const client = await openClient({ path: '/flights/import' });
  const { page } = client;
  const drive = createSampleFiles(1, Date.now()).map(({ name, text }) => ({
    name,
    text: text.replaceAll(/<ele>[\d.]+/g, '<ele>600'),
  }));
  await client.setOffline(true);
  await importFiles(client, drive);
  await client.reload('/flights');
  await expect(page.getByText('Possible ground movement')).toBeVisible();
  await capture('logbook-ground-movement');

  await pressInSheet(page, 'Keep as flight');
  await page.route('**/flights/*', (route) =>
    route.request().method() === 'PUT'
      ? route.fulfill({
          status: 422,
          headers: { 'access-control-allow-origin': '*' },
          json: { code: 'invalid_request', message: 'body is invalid' },
        })
      : route.fallback()
  );
  await client.setOffline(false);
  await expect(page.getByText('Failed')).toBeVisible({ timeout: 60_000 });
  await capture('logbook-sync-failed');
});

scene('logbook: a track that has not downloaded', async ({ openClient, capture }) => {
  const first = await openClient({ path: '/flights/import' });
  const { page } = await openClient({ account: first.account, path: '/flights' });
  await page.route('**/files/*', (route) => route.abort());
  await importFiles(first, createSampleFiles(1, Date.now()));
  await first.reload('/flights');
  await expect(first.page.getByText('Synced')).toBeVisible();
  await page.reload();
  await openNewestFlight(page);
  await expect(page.getByText('The track is not on this phone yet')).toBeVisible();
  await capture('logbook-track-missing');
});

scene('logbook: gas and passengers', async ({ openClient, capture }) => {
  const account = await createAccountWithBalloons(createSampleDraft());
  const client = await openClient({ account, path: '/load' });
  const { page } = client;
  await fillFields(page, { Temperature: '15', 'Site altitude': '600' });
  await addPassenger(page, 1, '70');
  await clickButton(page, 'Save');
  await clickButton(page, 'Back');
  await armRecording(client);
  await takeOff(client);
  await land(client);

  await client.reload('/flights');
  await clickButton(page, 'Search and filter');
  await capture('logbook-balloon-filter');
  await openNewestFlight(page);
  await capture('logbook-flight-recorded');
  await raiseSheet(page);
  await scrollToHeading(page, 'On board');
  await capture('logbook-flight-on-board');
});
