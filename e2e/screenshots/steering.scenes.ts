import { armRecording, findDataField, openTab } from '../support/flying';
import { addWaypointAt, closeSheet, openSteerSheet } from '../support/steering';
import { createTeam } from '../support/team';
import { expect, scene } from './scene';

/** West of the simulated hazards, whose warnings would cover the sheets. */
const OPEN_COUNTRY = { lat: 47.8, lon: 10.7, altitudeMslM: 600 };

scene('steering in flight', async ({ openClient, capture }) => {
  const client = await openClient();
  const { page, simulator } = client;
  await simulator.place(OPEN_COUNTRY);
  await client.reload();
  await expect(findDataField(page, 'Height above ground')).toHaveAccessibleName(/\d/);
  await armRecording(client);
  await simulator.fly({ durationS: 600 });
  await page.getByRole('button', { name: 'Zoom out' }).click();
  await capture('steering-envelope');

  await addWaypointAt(page, 330, 430);
  await page.getByRole('button', { name: 'Steer to it' }).click();
  await capture('steering-waypoint');
  await closeSheet(page);

  await openSteerSheet(page);
  await capture('steering-ladder');
  await page.getByRole('button', { name: 'Stop steering to Waypoint 1' }).scrollIntoViewIfNeeded();
  await capture('steering-waypoint-list');
  await page.getByRole('button', { name: 'Pin the ladder to the map' }).click();
  await capture('steering-pinned');

  await page.getByRole('button', { name: 'Zoom in' }).click();
  await simulator.move({ durationS: 60, speedMps: 5, climbMps: -2 });
  const descent = simulator.move({ durationS: 30, speedMps: 5, climbMps: -2 }, { timeScale: 1 });
  await capture('steering-landing');
  await simulator.stop();
  await descent;

  await createTeam(client);
  await openTab(client, 'Map');
  await capture('steering-pinned-with-team');
});

scene('steering on the ground', async ({ openClient, capture }) => {
  const { page } = await openClient();
  await openSteerSheet(page);
  await expect(page.getByRole('list', { name: 'Wind ladder' })).toBeVisible();
  await capture('steering-ground');

  await page.getByRole('button', { name: 'Add waypoint at map centre' }).first().click();
  await page.getByRole('button', { name: 'Rename' }).click();
  await capture('steering-rename');
});

scene('steering without a position', async ({ openClient, capture }) => {
  const client = await openClient({ permission: 'denied' });
  await openSteerSheet(client.page);
  await capture('steering-no-position');

  await client.reload('/trajectory');
  await expect(client.page.getByText('Where do you launch?')).toBeVisible();
  await capture('trajectory-no-position');
});

scene('trajectory planning', async ({ openClient, capture }) => {
  const client = await openClient({ path: '/trajectory' });
  const { page } = client;
  await expect(page.getByRole('button', { name: 'Keep on map' })).toBeVisible();
  await capture('trajectory');

  await page.getByRole('button', { name: 'Longer flight' }).click();
  await capture('trajectory-launch');
  await page.getByRole('button', { name: 'Later part of the flight' }).click();
  await page.getByRole('button', { name: 'Higher' }).click();
  await capture('trajectory-profile');

  await page.getByRole('switch', { name: /Compare all models/ }).click();
  await page.getByRole('radio', { name: /ICON-EU/ }).scrollIntoViewIfNeeded();
  await capture('trajectory-models');

  await page.getByRole('button', { name: 'Keep on map' }).click();
  await page.getByRole('button', { name: 'Kept · open the map' }).click();
  await capture('trajectory-on-map');
  await page.getByRole('button', { name: 'Map layers' }).click();
  await page.getByRole('button', { name: 'Clear trajectory' }).scrollIntoViewIfNeeded();
  await capture('trajectory-layers');
});

scene('trajectory offline', async ({ openClient, capture }) => {
  const client = await openClient();
  await client.setOffline(true);
  await client.simulator.place({ lat: 45, lon: 5, altitudeMslM: 600 });
  await client.reload('/trajectory');
  await expect(client.page.getByText('No forecast for this place')).toBeVisible();
  await capture('trajectory-offline');
});
