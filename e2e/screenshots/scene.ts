import path from 'node:path';

import type { Page } from '@playwright/test';

import type { Device } from '../support/client';
import { expect, test } from '../support/fixtures';
import { VIEWPORTS } from '../support/viewports';
import { readCaptureRequest } from './capture-request';
import { resetHiddenOverflowScroll } from './scroll';
import { THEME_SETTERS } from './themes';

/** Longer than the app's transitions and camera moves, which emit no completion event. */
const SETTLE_DURATION_MS = 700;
const MAP_TIMEOUT_MS = 15_000;

interface SceneFixtures {
  /** Saves the current state of `device`, by default the newest, in each size and theme. */
  capture: (name: string, device?: Device) => Promise<void>;
}

async function waitUntilSettled(page: Page): Promise<void> {
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await page.waitForTimeout(SETTLE_DURATION_MS);
  await page
    .locator('[data-testid=map][aria-busy=true]:visible')
    .first()
    .waitFor({ state: 'hidden', timeout: MAP_TIMEOUT_MS })
    // A scene may hold back tiles on purpose.
    .catch(() => console.warn(`The map was still loading after ${MAP_TIMEOUT_MS} ms.`));
}

async function captureVariants(name: string, device: Device): Promise<void> {
  const { outputDirectory, sizes, themes } = readCaptureRequest();
  const { page } = device;
  const originalViewport = page.viewportSize() ?? VIEWPORTS.large;

  for (const size of sizes) {
    await page.setViewportSize(VIEWPORTS[size]);
    for (const theme of themes) {
      await THEME_SETTERS[theme](device);
      await resetHiddenOverflowScroll(page);
      await waitUntilSettled(page);
      await page.screenshot({ path: path.join(outputDirectory, `${name}.${theme}.${size}.png`) });
    }
  }
  await page.setViewportSize(originalViewport);
}

/** Declares a scene: a test that drives the app and calls `capture` in each state to show. */
export const scene = test.extend<SceneFixtures>({
  capture: async ({ devices }, use) => {
    await use(async (name, device = devices.at(-1)) => {
      if (!device) throw new Error(`capture("${name}") needs an open client`);
      await captureVariants(name, device);
    });
  },
});

export { expect };
