import { writeFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import type { Device } from './support/client';
import { expect, test } from './support/fixtures';
import { findDataField } from './support/flying';
import { printToPdf, readPdfText } from './support/pdf';

/** Shares the briefing, and returns the text of its PDF. */
async function shareBriefing({ page, simulator }: Device): Promise<string> {
  await page.getByRole('button', { name: 'Briefing PDF' }).click();
  await expect.poll(async () => (await simulator.getOutputs()).sharedFiles).toHaveLength(1);
  const [file] = (await simulator.getOutputs()).sharedFiles;
  expect(file).toMatchObject({
    name: expect.stringMatching(/\.pdf$/),
    mimeType: 'application/pdf',
  });
  const pdf = await printToPdf(page, file?.html ?? '');
  await writeFile(test.info().outputPath('briefing.pdf'), pdf);
  return readPdfText(pdf);
}

/** Returns a pattern for the PDF's row of each height in the chart on screen. */
async function listWindRowPatterns(page: Page): Promise<RegExp[]> {
  const rows = await page.getByRole('group', { name: /^(Surface|\d+ ft): from/ }).all();
  return Promise.all(
    rows.map(async (row) => {
      const [height, altitude, direction, speed] = (await row.innerText()).split('\n');
      return new RegExp(`${height} ${altitude} ft ${direction}T ${speed} kt`);
    })
  );
}

test('acceptance 12: the briefing PDF holds the wind table and the QNH', async ({ openClient }) => {
  const client = await openClient({ path: '/weather' });
  const { page } = client;
  await expect(page.getByText(/^1013 hPa from XSIM/)).toBeVisible();
  // The values for "Now" change with the minute; those for an hour stand still.
  await page.getByRole('radiogroup', { name: 'Forecast hour' }).getByRole('radio').nth(2).click();
  await expect(page.getByText(/^METAR XSIM/)).toBeVisible();
  const rowPatterns = await listWindRowPatterns(page);

  const text = await shareBriefing(client);

  expect(rowPatterns).toHaveLength(12);
  for (const pattern of rowPatterns) expect(text).toMatch(pattern);
  expect(text).toContain('QNH now 1013 hPa from XSIM');
  expect(text).toContain('TAF XSIM');
  expect(text).toContain('NOTAMs are not included');
});

test('the briefing includes the trajectory that is kept on the map', async ({ openClient }) => {
  const client = await openClient({ path: '/weather' });
  const { page } = client;
  await page.getByRole('button', { name: 'Trajectory' }).click();
  await page.getByRole('switch', { name: /Compare all models/ }).click();
  await page.getByRole('button', { name: 'Keep on map' }).click();
  await client.reload('/weather');

  const text = await shareBriefing(client);

  expect(text).toMatch(/Planned trajectory From 47\.80° N, 11\.20° E at .* wind of ICON-D2/);
});

test('the Map tab takes its QNH from the nearest airport', async ({ openClient }) => {
  const { page } = await openClient();

  await expect(findDataField(page, 'QNH')).toContainText('XSIM');
});

test('after an offline restart the last forecast shows with its age', async ({ openClient }) => {
  const client = await openClient({ path: '/weather' });
  const { page } = client;
  await expect(page.getByRole('heading', { name: 'Wind by height' })).toBeVisible();

  await client.setOffline(true);
  await client.reload();

  await expect(page.getByText(/^Showing the forecast from /)).toBeVisible();
  await expect(page.getByRole('group', { name: /^Surface: from/ })).toBeVisible();
});

test('the model picker offers the covering models only', async ({ openClient }) => {
  const { page } = await openClient({ path: '/weather' });

  await page.getByRole('button', { name: 'Weather model: ICON-D2' }).click();
  await expect(page.getByRole('radio', { name: /^UKMO UK/ })).toBeDisabled();
  await page.getByRole('radio', { name: /^GFS/ }).click();

  await expect(page.getByRole('button', { name: 'Weather model: GFS' })).toBeVisible();
});

test('a limit set on one phone marks the table on another', async ({ openClient }) => {
  const { page, account, api } = await openClient({ path: '/weather' });
  await page.getByRole('button', { name: 'Your limits' }).click();
  await page.getByRole('textbox', { name: 'Highest surface wind' }).fill('1,5');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect
    .poll(async () => JSON.stringify((await api.get('/settings?since=0')).data))
    .toContain('weatherLimits');

  const second = await openClient({ account, path: '/weather' });

  await expect(second.page.getByLabel(/^Surface, .*past your limit$/).first()).toBeVisible();
});
