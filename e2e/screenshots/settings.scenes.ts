import { DAY_MS } from '@/core/units/time-format';

import { expect, scene } from './scene';
import { scrollToHeading } from './scroll';

scene('settings', async ({ openClient, capture }) => {
  const { page } = await openClient({ path: '/settings', email: 'settings@crownline.test' });
  await expect(page.getByText('Units and north')).toBeVisible();
  await capture('settings');
  await scrollToHeading(page, 'Display');
  await capture('settings-display');

  for (const [name, title] of [
    ['settings-units', 'Units and north'],
    ['settings-fields', 'Data fields'],
    ['settings-marker', 'Marker and track'],
    ['settings-attributions', 'Data sources'],
  ] as const) {
    await page.getByRole('button', { name: title }).click();
    await capture(name);
    await page.getByRole('button', { name: 'Back' }).click();
  }
  await capture('settings-end');

  await page.getByRole('button', { name: /^Test Pilot/ }).click();
  await capture('account');
  await page.getByRole('button', { name: 'Delete account' }).click();
  await capture('account-deletion');
});

scene('paywall', async ({ openClient, capture }) => {
  const { page } = await openClient({ entitlement: 'none', path: '/paywall' });
  await page.getByRole('button', { name: 'Start free trial' }).waitFor();
  await capture('paywall-offer');
  await page.getByRole('button', { name: 'Start free trial' }).click();
  await page.getByText('days left').last().waitFor();
  await capture('paywall-trial');

  const expired = await openClient({
    entitlement: 'none',
    trialEndsAt: Date.now() - DAY_MS,
    path: '/paywall',
  });
  await expired.page.getByRole('button', { name: /^Get Pro/ }).waitFor();
  await capture('paywall-ended');
});
