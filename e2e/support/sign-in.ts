import type { Page } from '@playwright/test';

import { waitForSignInCode } from './accounts';

export async function requestSignInCode(page: Page, email: string): Promise<void> {
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
}

export async function signIn(page: Page, email: string): Promise<void> {
  await requestSignInCode(page, email);
  const codeField = page.getByLabel('Six-digit code');
  await codeField.waitFor();
  await codeField.fill(await waitForSignInCode(email));
}
