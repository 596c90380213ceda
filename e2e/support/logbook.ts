import { expect, type Page } from '@playwright/test';

import type { Device } from './client';

export interface TextFile {
  readonly name: string;
  readonly text: string;
}

/** Picks `files` on the import screen, which must be open, and waits for the result. */
export async function importFiles({ page, simulator }: Device, files: readonly TextFile[]) {
  await simulator.setPickedFiles(
    files.map(({ name, text }) => ({ name, base64: Buffer.from(text).toString('base64') }))
  );
  await page.getByRole('button', { name: /^Choose (more )?files$/ }).click();
  await expect(page.getByText(`${files.length} of ${files.length} file`)).toBeVisible({
    timeout: 60_000,
  });
}

export async function openNewestFlight(page: Page): Promise<void> {
  await page.getByTestId('flight-row').first().getByRole('button').first().click();
  await expect(page.getByRole('button', { name: 'Export flight' })).toBeVisible();
}

/** Activates a button that the sheet may keep below the screen's edge. */
export async function pressInSheet(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name }).dispatchEvent('click');
}

/** Exports the flight whose detail screen is open, and returns the file's text. */
export async function exportGpx({ page, simulator }: Device): Promise<string> {
  await page.getByRole('button', { name: 'Export flight' }).click();
  await page.getByRole('button', { name: /^GPX/ }).click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  const file = (await simulator.getOutputs()).sharedFiles.at(-1);
  return Buffer.from(file?.base64 ?? '', 'base64').toString();
}
