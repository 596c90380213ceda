import { expect, type Locator, type Page } from '@playwright/test';

import type { Device } from './client';

export async function openTab({ page }: Device, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

/** Finds a data field on the Map tab by its full name. Its label holds its value. */
export function findDataField(page: Page, name: string): Locator {
  return page.getByLabel(new RegExp(`^${name}: `));
}

/** Arms the recorder from the Map tab. */
export async function armRecording({ page }: Device): Promise<void> {
  await page.getByRole('button', { name: 'Start recording' }).click();
  await page.getByRole('button', { name: 'Arm recording' }).click();
  await expect(page.getByText('Armed · waiting for takeoff')).toBeVisible();
}

/** Climbs away eastwards to about 120 m above the ground. */
export async function takeOff({ page, simulator }: Device): Promise<void> {
  await simulator.move({ durationS: 60, speedMps: 3, climbMps: 2 });
  await expect(page.getByText('Airborne', { exact: true })).toBeVisible();
}

/** Descends from the height of `takeOff`, and stands still until the landing is detected. */
export async function land({ page, simulator }: Device): Promise<void> {
  await simulator.move({ durationS: 120, speedMps: 3, climbMps: -1 });
  await simulator.move({ durationS: 70 });
  await expect(page.getByText('Landed · flight saved')).toBeVisible();
}
