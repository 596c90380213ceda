import { expect, test } from './support/fixtures';
import { armRecording, findDataField, takeOff } from './support/flying';
import { addWaypointAt, closeSheet, openSteerSheet } from './support/steering';

test('a long press adds a waypoint, whose deletion can be undone', async ({ openClient }) => {
  const { page } = await openClient();
  await expect(findDataField(page, 'Height above ground')).toHaveAccessibleName(/\d/);
  await addWaypointAt(page, 100, 400);
  await page.getByRole('button', { name: 'Rename' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Mill field');
  await page.getByRole('button', { name: 'Save' }).click();

  await page.getByRole('button', { name: 'Delete waypoint' }).click();
  await page.getByRole('button', { name: 'Undo' }).click();

  await openSteerSheet(page);
  await expect(page.getByRole('button', { name: /^Mill field.*\d{3}°T/ })).toBeAttached();
});

test('the ladder marks the best height for the active waypoint', async ({ openClient }) => {
  const client = await openClient();
  const { page } = client;
  await armRecording(client);
  await takeOff(client);
  // Left of the track, so that the best height replaces a forecast row and no measured one.
  await addWaypointAt(page, 300, 385);

  await page.getByRole('button', { name: 'Steer to it' }).click();

  await expect(page.getByRole('group', { name: /^Misses by: \d/ })).toBeAttached();
  await closeSheet(page);
  await openSteerSheet(page);
  await expect(page.getByRole('listitem', { name: /best height$/ })).toHaveCount(1);
  await expect(page.getByRole('listitem', { name: /^300 feet AGL: .*measured/ })).toBeAttached();
});

test('a kept trajectory stays on the Map tab after a restart, until cleared', async ({
  openClient,
}) => {
  const client = await openClient({ path: '/trajectory' });
  const { page } = client;
  const endMarker = page.getByLabel('End of the trajectory');
  await page.getByRole('button', { name: 'Keep on map' }).click();

  await client.reload('/');
  await expect(endMarker).toBeAttached();

  await client.reload('/trajectory');
  await page.getByRole('button', { name: 'Clear trajectory' }).click();
  await client.reload('/');
  await expect(findDataField(page, 'Height above ground')).toHaveAccessibleName(/\d/);
  await expect(endMarker).toHaveCount(0);
});

test('comparing models shows how far their end points lie apart', async ({ openClient }) => {
  const { page } = await openClient({ path: '/trajectory' });

  await page.getByRole('switch', { name: /Compare all models/ }).click();

  await expect(page.getByText(/^End points lie up to [\d.]+ \w+ apart$/)).toBeAttached();
});
