import { expect, type Page } from '@playwright/test';

import type { Device } from './client';
import { findDataField } from './flying';

const DOWNLOAD_TIMEOUT_MS = 120_000;
const ZOOM_IN_COUNT = 3;

/** Opens the offline regions from the Map tab, once the position is known. */
export async function openRegions({ page }: Device): Promise<void> {
  await expect(findDataField(page, 'Height above ground')).toHaveAccessibleName(/\d/);
  await page.getByRole('button', { name: 'Layers' }).click();
  await page.getByRole('button', { name: 'Offline maps' }).click();
}

/** Halves the frame's width of about 50 km `zoomInCount` times, because the simulated map is slow to draw. */
export async function frameSmallArea(page: Page, zoomInCount = ZOOM_IN_COUNT): Promise<void> {
  const extent = page.getByTestId('region-extent');
  await expect(extent).toHaveText(/^(2\d × \d+ NM|[345]\d × \d+ km)$/);
  for (let count = 0; count < zoomInCount; count += 1) {
    const previousExtent = await extent.innerText();
    await page.getByRole('button', { name: 'Zoom in' }).last().click();
    await expect(extent).not.toHaveText(previousExtent);
  }
}

export async function startDownload(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name: 'Download', exact: true }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.getByRole('button', { name: 'Start', exact: true }).click();
  await expect(page.getByRole('heading', { name })).toBeVisible();
}

export async function waitUntilReady(page: Page): Promise<void> {
  await expect(page.getByText('Ready offline')).toBeVisible({ timeout: DOWNLOAD_TIMEOUT_MS });
}
