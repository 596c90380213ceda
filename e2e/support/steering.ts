import { expect, type Page } from '@playwright/test';

/** Holds the map at a point of the screen until the new waypoint's sheet opens. */
export async function addWaypointAt(page: Page, x: number, y: number): Promise<void> {
  await expect(page.locator('[data-testid=map][aria-busy=false]:visible')).toBeVisible();
  await page.mouse.move(x, y);
  await page.mouse.down();
  await expect(page.getByRole('button', { name: 'Delete waypoint' })).toBeAttached();
  await page.mouse.up();
}

export async function openSteerSheet(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^Steer: / }).click();
}

export async function closeSheet(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Close' }).click();
}
