import { expect, test } from './support/fixtures';
import { armRecording, findDataField, land, openTab, takeOff } from './support/flying';

test('acceptance 04: 3 m/s for 25 s makes an armed flight airborne', async ({ openClient }) => {
  const client = await openClient();
  await armRecording(client);

  await client.simulator.move({ durationS: 25, speedMps: 3 });

  await expect(client.page.getByText('Airborne', { exact: true })).toBeVisible();
});

test('acceptance 05: 70 s at rest saves the flight to the logbook', async ({ openClient }) => {
  const client = await openClient();
  await armRecording(client);
  await client.simulator.move({ durationS: 25, speedMps: 3 });

  await client.simulator.move({ durationS: 70 });

  await openTab(client, 'Flights');
  await expect(client.page.getByText('Synced', { exact: true })).toHaveCount(1);
});

test('a flight recorded offline is local, then synced, then on a second device', async ({
  openClient,
}) => {
  const client = await openClient();
  await client.setOffline(true);
  await client.reload();
  await armRecording(client);
  await takeOff(client);
  await land(client);
  await openTab(client, 'Flights');
  await expect(client.page.getByText('Local', { exact: true })).toBeVisible();

  await client.setOffline(false);
  await expect(client.page.getByText('Synced', { exact: true })).toBeVisible();

  const secondDevice = await openClient({ account: client.account, path: '/flights' });
  await expect(secondDevice.page.getByText('Synced', { exact: true })).toHaveCount(1);
});

test('a restart in flight resumes the flight without asking', async ({ openClient }) => {
  const client = await openClient();
  await armRecording(client);
  await takeOff(client);

  await client.reload();

  await expect(client.page.getByText('Airborne', { exact: true })).toBeVisible();
});

test('stopping by hand saves the flight', async ({ openClient }) => {
  const client = await openClient();
  await armRecording(client);
  await takeOff(client);

  await client.page.getByRole('button', { name: 'Stop recording' }).click();
  await client.page.getByRole('button', { name: 'Stop', exact: true }).click();

  await openTab(client, 'Flights');
  await expect(client.page.getByText('Synced', { exact: true })).toHaveCount(1);
});

test('denied location explains itself and blocks recording', async ({ openClient }) => {
  const { page } = await openClient({ permission: 'denied' });

  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Start recording' })).toBeDisabled();
});

test('altitude is marked "GPS" without a barometer', async ({ openClient }) => {
  const { page, simulator } = await openClient();
  await simulator.setBarometerEnabled(false);

  await simulator.move({ durationS: 10 });

  await expect(findDataField(page, 'Altitude above sea level')).toHaveAccessibleName(/GPS$/);
});

test('an entered QNH replaces the fallback and survives a restart offline', async ({
  openClient,
}) => {
  const client = await openClient();
  const { page } = client;
  await client.setOffline(true);
  await findDataField(page, 'QNH').click();
  await page.getByRole('textbox', { name: 'QNH' }).fill('1020');
  await page.getByRole('button', { name: 'Set QNH' }).click();

  await client.reload();

  await expect(findDataField(page, 'QNH')).toHaveAccessibleName('QNH: 1020 hPa, Set');
  await expect(page.getByText('No QNH')).toBeHidden();
});
