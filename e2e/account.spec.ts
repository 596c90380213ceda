import type { Device } from './support/client';
import { expect, test } from './support/fixtures';
import { armRecording, land, openTab, takeOff } from './support/flying';
import { signIn } from './support/sign-in';

async function recordFlight(device: Device): Promise<void> {
  await armRecording(device);
  await takeOff(device);
  await land(device);
}

async function openAccountScreen(device: Device): Promise<void> {
  await openTab(device, 'Settings');
  await device.page.getByRole('button', { name: /^Test Pilot/ }).click();
}

test('account deletion ends the session and leaves no flight behind', async ({ openClient }) => {
  const client = await openClient();
  const { page } = client;
  await recordFlight(client);
  await openAccountScreen(client);

  await page.getByRole('button', { name: 'Delete account' }).click();
  await expect(page.getByRole('button', { name: 'Delete', exact: true })).toBeDisabled();
  await page.getByLabel('Type DELETE to confirm').fill('delete');
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  await expect(client.api.get('/flights')).rejects.toMatchObject({ status: 401 });
  await signIn(page, client.account.user.email);
  await page.getByLabel('Your name').fill('Test Pilot');
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'I understand and accept' }).click();
  await openTab(client, 'Flights');
  await expect(page.getByText('No flights yet')).toBeVisible();
});

test('sign-out warns about an unsynced flight, and keeps it for that account', async ({
  openClient,
}) => {
  const client = await openClient();
  const { page } = client;
  await client.setOffline(true);
  await recordFlight(client);
  await openAccountScreen(client);

  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByText(/not synced yet/)).toBeVisible();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await client.setOffline(false);
  await signIn(page, client.account.user.email);
  await openTab(client, 'Flights');
  await expect(page.getByText('Synced', { exact: true })).toHaveCount(1);
});

test('choosing the crew role leaves the Map, Team and Settings tabs', async ({ openClient }) => {
  const client = await openClient();
  const { page } = client;
  await openAccountScreen(client);

  await page.getByRole('radio', { name: /^Chase crew/ }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Your account is saved.')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('tab')).toHaveText(['Map', 'Team', 'Settings']);
});
