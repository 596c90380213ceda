import { findDataField } from '../support/flying';
import { expect, scene } from './scene';

scene('map in flight', async ({ openClient, capture }) => {
  const { page, simulator } = await openClient();
  await expect(findDataField(page, 'Height above ground')).toHaveAccessibleName(/\d/);
  await capture('map-idle');

  await findDataField(page, 'QNH').click();
  await capture('map-qnh');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.getByRole('button', { name: 'Start recording' }).click();
  await capture('map-arming');

  await page.getByRole('button', { name: 'Arm recording' }).click();
  await simulator.fly({ durationS: 900 });
  await capture('map-airborne');

  await page.getByRole('button', { name: 'Stop recording' }).click();
  await capture('map-confirm-stop');
  await page.getByRole('button', { name: 'Keep going' }).click();

  await simulator.setGpsEnabled(false);
  await simulator.move({ durationS: 40, speedMps: 5 });
  await expect(page.getByText('GPS lost')).toBeVisible();
  await capture('map-gps-lost');
});

scene('map without location', async ({ openClient, capture }) => {
  const { page } = await openClient({ permission: 'denied' });
  await expect(page.getByText('Location is off')).toBeVisible();
  await capture('map-location-denied');
});
