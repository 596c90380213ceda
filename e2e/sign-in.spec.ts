import { createUniqueEmail, waitForSignInCode } from './support/accounts';
import { expect, test } from './support/fixtures';
import { openTab } from './support/flying';
import { requestSignInCode, signIn } from './support/sign-in';

test('acceptance 01: a fresh install accepts the disclaimer before the map, and starts empty', async ({
  openFreshInstall,
}) => {
  const device = await openFreshInstall();
  const { page } = device;
  await signIn(page, createUniqueEmail());
  await page.getByLabel('Your name').fill('Test Pilot');
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByRole('heading', { name: 'Before you fly' })).toBeVisible();
  await device.reload('/');
  await expect(page.getByRole('heading', { name: 'Before you fly' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Map' })).toBeHidden();

  await page.getByRole('button', { name: 'I understand and accept' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByRole('button', { name: 'Start recording' })).toBeEnabled();

  await openTab(device, 'Flights');
  await expect(page.getByText('No flights yet')).toBeVisible();
  await page.getByRole('button', { name: 'Balloons', exact: true }).click();
  await expect(page.getByText('No balloons yet')).toBeVisible();
});

test('a wrong code is refused, and the right one still works', async ({ openFreshInstall }) => {
  const { page } = await openFreshInstall();
  const email = createUniqueEmail();
  await requestSignInCode(page, email);
  const code = await waitForSignInCode(email);

  await page.getByLabel('Six-digit code').fill(code === '123456' ? '654321' : '123456');
  await expect(page.getByText('That code is wrong or has expired.')).toBeVisible();

  await page.getByLabel('Six-digit code').fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await expect(page.getByLabel('Your name')).toBeVisible();
});

test('sign-in says "No connection" when the server is unreachable', async ({
  openFreshInstall,
}) => {
  const device = await openFreshInstall();
  device.setServerReachable(false);

  await requestSignInCode(device.page, createUniqueEmail());

  await expect(device.page.getByText('No connection')).toBeVisible();
});
