import { createSampleFiles } from '../dev/samples/sample-flights';
import { findField } from './support/balloons';
import type { Device } from './support/client';
import { expect, test } from './support/fixtures';
import { armRecording, land, openTab, takeOff } from './support/flying';
import { importFiles, openNewestFlight, pressInSheet } from './support/logbook';

const formatLocalTime = (time: string | undefined) =>
  new Date(time ?? NaN).toLocaleTimeString('en-GB', {
    timeZone: 'Europe/Berlin',
    timeStyle: 'short',
  });

/** Imports a flight of 52 minutes on the open import screen, and shows it. */
async function openSampleFlight(client: Device): Promise<void> {
  await importFiles(client, createSampleFiles(1, Date.now()));
  await client.reload('/flights');
  await openNewestFlight(client.page);
}

test('acceptance 07: a saved flight exports as GPX with its point count and times', async ({
  openClient,
}) => {
  const client = await openClient();
  const { page, simulator } = client;
  await armRecording(client);
  await takeOff(client);
  await land(client);
  await openTab(client, 'Flights');
  await openNewestFlight(page);

  await page.getByRole('button', { name: 'Export flight' }).click();
  const shownCount = parseInt(await page.getByText(/^\d+ points/).innerText());
  await page.getByRole('button', { name: /^GPX/ }).click();
  await expect(page.getByRole('dialog')).toBeHidden();

  const [file] = (await simulator.getOutputs()).sharedFiles;
  const times = await page.evaluate(
    (text) =>
      [...new DOMParser().parseFromString(text, 'text/xml').querySelectorAll('trkpt > time')].map(
        (element) => element.textContent
      ),
    Buffer.from(file?.base64 ?? '', 'base64').toString()
  );
  expect(shownCount).toBeGreaterThan(160);
  expect(times).toHaveLength(shownCount);
  await expect(
    page.getByText(`${formatLocalTime(times[0])} – ${formatLocalTime(times.at(-1))}`)
  ).toBeVisible();
});

test('an import reports a duplicate and a damaged file, and keeps the rest', async ({
  openClient,
}) => {
  const client = await openClient({ path: '/flights/import' });
  const { page } = client;
  const files = createSampleFiles(2, Date.now());

  await importFiles(client, [{ name: 'cut.gpx', text: '<gpx><trk>' }, ...files, ...files.slice(1)]);

  await expect(page.getByText('This file is damaged or cut off at line 1.')).toBeVisible();
  await expect(page.getByText(/^Already in your logbook/)).toHaveCount(1);
  await client.reload('/flights');
  await expect(page.getByTestId('flight-row')).toHaveCount(2);
});

test('an entry and the opening balance add up in the header', async ({ openClient }) => {
  const { page } = await openClient({ path: '/flights' });

  await page.getByRole('button', { name: /^Opening balance/ }).click();
  await findField(page, 'Hours flown').fill('400');
  await findField(page, 'Flights').fill('350');
  await findField(page, 'Landings').fill('360');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: /^Add an entry/ }).click();
  await findField(page, 'Date').fill('20.6.2024');
  await findField(page, 'Takeoff time').fill('0630');
  await findField(page, 'Hours flown').fill('1');
  await findField(page, 'Minutes').fill('15');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('heading', { name: 'June 2024' })).toBeVisible();
  await expect(page.getByLabel('Hours: 401:15')).toBeVisible();
});

test('a corrected landing time shortens the flight', async ({ openClient }) => {
  const client = await openClient({ path: '/flights/import' });
  const { page } = client;
  await openSampleFlight(client);

  await pressInSheet(page, /^Correct times/);
  await page.getByRole('radio', { name: 'Landing' }).click();
  await page.getByRole('button', { name: '−1 min' }).click();
  await page.getByRole('button', { name: 'Save the times' }).click();

  await expect(page.getByLabel('Duration: 0:51 h')).toBeVisible();
});

test('a flight is split in two, and deleting one part asks first', async ({ openClient }) => {
  const client = await openClient({ path: '/flights/import' });
  const { page } = client;
  await openSampleFlight(client);

  await pressInSheet(page, /^Correct times/);
  await page.getByRole('radio', { name: 'Split' }).click();
  await page.getByRole('button', { name: 'Split into two flights' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Split' }).click();
  await expect(page.getByLabel('Duration: 0:26 h')).toBeVisible();
  await pressInSheet(page, 'Delete flight');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByTestId('flight-row')).toHaveCount(1);
  await expect(page.getByTestId('flight-row')).toContainText('26 min');
});

test('after the trial, a flight stays readable and exporting it opens the paywall', async ({
  openClient,
}) => {
  const client = await openClient({ path: '/flights/import', entitlement: 'none' });
  const { page } = client;
  await openSampleFlight(client);

  await page.getByRole('button', { name: 'Export flight' }).click();

  await expect(page).toHaveURL(/\/paywall/);
});
