import { DAY_MS, MINUTE_MS } from '@/core/units/time-format';

import { expect, test } from './support/fixtures';
import { armRecording, land, openTab, takeOff } from './support/flying';

test('subscription: an account with none is offered the trial, and can then record', async ({
  openClient,
}) => {
  const client = await openClient({ entitlement: 'none' });
  const { page } = client;

  await page.getByRole('button', { name: 'Start recording' }).click();
  await page.getByRole('button', { name: 'Start free trial' }).click();

  await expect(page.getByRole('heading', { name: /^Trial · \d days left$/ })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await armRecording(client);
});

test('subscription: a trial shows its days left, and records offline', async ({ openClient }) => {
  const client = await openClient({ entitlement: 'trial', trialEndsAt: Date.now() + 2.5 * DAY_MS });
  await client.setOffline(true);
  await client.reload();

  await armRecording(client);

  await openTab(client, 'Settings');
  await expect(client.page.getByText('Trial · 3 days left')).toBeVisible();
});

test('subscription: an expired trial blocks recording until pro is bought', async ({
  openClient,
}) => {
  const client = await openClient({ entitlement: 'none', trialEndsAt: Date.now() - DAY_MS });
  const { page } = client;

  await page.getByRole('button', { name: 'Start recording' }).click();
  await expect(page.getByRole('heading', { name: 'Your trial has ended' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Start free trial' })).toBeHidden();
  await page.getByRole('button', { name: /^Get Pro/ }).click();

  await expect(page.getByRole('heading', { name: 'Pro is active' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await armRecording(client);
});

test('subscription: restore brings pro that was granted elsewhere', async ({ openClient }) => {
  const { page, api, account } = await openClient({
    entitlement: 'none',
    trialEndsAt: Date.now() - DAY_MS,
    path: '/paywall',
  });
  await expect(page.getByRole('heading', { name: 'Your trial has ended' })).toBeVisible();
  await api.post('/dev/purchases', { accountId: account.user.id, productId: 'pro' });

  await page.getByRole('button', { name: 'Restore purchases' }).click();

  await expect(page.getByRole('heading', { name: 'Pro is active' })).toBeVisible();
});

test('subscription: a trial that ends in flight cuts nothing off', async ({ openClient }) => {
  const client = await openClient({
    entitlement: 'trial',
    trialEndsAt: Date.now() + 10 * MINUTE_MS,
  });
  const { page } = client;
  await armRecording(client);
  await takeOff(client);

  await client.simulator.move({ durationS: 600, speedMps: 1, courseDeg: 270 });
  await land(client);

  await page.getByText('Landed · flight saved').click();
  await page.getByRole('button', { name: /^Export/ }).click();
  await expect(page.getByRole('heading', { name: 'Your trial has ended' })).toBeVisible();
});
