import { createUniqueEmail, waitForSignInCode } from '../support/accounts';
import { requestSignInCode } from '../support/sign-in';
import { expect, scene } from './scene';

scene('onboarding', async ({ openFreshInstall, capture }) => {
  const device = await openFreshInstall();
  const { page } = device;
  const email = createUniqueEmail();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  await capture('sign-in');

  await device.setOffline(true);
  await requestSignInCode(page, email);
  await expect(page.getByText('No connection')).toBeVisible();
  await capture('sign-in-offline');

  await device.setOffline(false);
  await requestSignInCode(page, email);
  const code = await waitForSignInCode(email);
  await page.getByLabel('Six-digit code').fill(code === '123456' ? '654321' : '123456');
  await expect(page.getByText('That code is wrong')).toBeVisible();
  await capture('sign-in-wrong-code');

  await page.getByLabel('Six-digit code').fill(code);
  await page.getByLabel('Your name').fill('Test Pilot');
  await capture('onboarding-profile');

  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByRole('heading', { name: 'Before you fly' })).toBeVisible();
  await capture('onboarding-disclaimer');

  await page.getByRole('button', { name: 'I understand and accept' }).click();
  await expect(page.getByRole('heading', { name: 'Allow your location' })).toBeVisible();
  await capture('onboarding-location');
});

scene('unknown link', async ({ openClient, capture }) => {
  const { page } = await openClient({ path: '/nowhere' });
  await expect(page.getByRole('button', { name: 'Go to the map' })).toBeVisible();
  await capture('unknown-link');
});
