import { armRecording, openTab } from '../support/flying';
import { expect, scene } from './scene';
import { scrollToHeading } from './scroll';

scene('weather forecast', async ({ openClient, capture }) => {
  const { page } = await openClient({ path: '/weather' });
  await expect(page.getByText(/^METAR XSIM/)).toBeVisible();
  await capture('weather-now');
  await scrollToHeading(page, 'Wind by height');
  await capture('weather-wind');
  await scrollToHeading(page, 'Next flying slots');
  await capture('weather-slots');
  await scrollToHeading(page, 'Conditions');
  await capture('weather-conditions');
  await scrollToHeading(page, 'Daylight');
  await capture('weather-sun');

  await page.getByRole('button', { name: /^Weather model/ }).click();
  await capture('weather-models');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.getByRole('button', { name: 'Your limits' }).click();
  await capture('weather-limits');
  await page.getByRole('textbox', { name: 'Highest gusts' }).fill('5');
  await page.getByRole('textbox', { name: 'Highest wind aloft' }).fill('9');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText(/past your limits/)).toBeVisible();
  await scrollToHeading(page, 'Next flying slots');
  await capture('weather-past-limits');
});

scene('weather in flight and offline', async ({ openClient, capture }) => {
  const client = await openClient();
  const { page, simulator } = client;
  await armRecording(client);
  await simulator.fly({ durationS: 900 });
  await openTab(client, 'Weather');
  await expect(page.getByText(/^Measured, oldest/)).toBeVisible();
  await scrollToHeading(page, 'Wind by height');
  await capture('weather-measured');

  await client.setOffline(true);
  await page.getByRole('button', { name: /^Place/ }).scrollIntoViewIfNeeded();
  await capture('weather-offline');
});

scene('weather without location', async ({ openClient, capture }) => {
  const client = await openClient({ path: '/weather', permission: 'denied' });
  const { page } = client;
  await expect(page.getByText('Where are you flying?')).toBeVisible();
  await capture('weather-no-location');

  await page.getByRole('button', { name: 'Choose a point on the map' }).click();
  await expect(page.locator('[data-testid=map][aria-busy=false]:visible')).toBeVisible();
  await page.getByTestId('map').last().click();
  await capture('weather-point');

  await client.setOffline(true);
  await page.getByRole('button', { name: 'Show its weather' }).click();
  await expect(page.getByText('No forecast for this place')).toBeVisible();
  await capture('weather-failed');

  await page.getByRole('button', { name: /^Place/ }).click();
  await capture('weather-places');
});
