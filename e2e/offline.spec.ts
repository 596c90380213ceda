import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { armRecording, openTab } from './support/flying';
import { jumpTo } from './support/hazards';
import {
  frameSmallArea,
  openRegions,
  startDownload,
  waitUntilReady,
} from './support/offline-regions';

/** A part of the Map tab that no panel, marker or hazard covers at the launch site. */
const MAP_PATCH = { x: 20, y: 470, width: 60, height: 60 };
/** 1 km west of the simulated power line that runs north to south. */
const NEAR_POWER_LINE = { lat: 47.8, lon: 11.2268, altitudeMslM: 600 };

function countMapColors(page: Page): Promise<number> {
  return page.screenshot({ clip: MAP_PATCH }).then((png) =>
    page.evaluate(
      async (bytes) => {
        const image = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
        const context = new OffscreenCanvas(image.width, image.height).getContext('2d');
        context?.drawImage(image, 0, 0);
        const pixels = context?.getImageData(0, 0, image.width, image.height).data.buffer;
        return new Set(new Uint32Array(pixels ?? new ArrayBuffer(0))).size;
      },
      [...png]
    )
  );
}

test('acceptance 08: from a cold start offline, a region renders and warns, and the flight syncs later', async ({
  openClient,
}) => {
  const client = await openClient();
  const { page, simulator } = client;
  await openRegions(client);
  await page.getByRole('button', { name: 'Add a region' }).click();
  await frameSmallArea(page);
  await startDownload(page, 'Home field');
  await waitUntilReady(page);

  await client.setOffline(true);
  await client.reload('/');
  await expect.poll(() => countMapColors(page)).toBeGreaterThan(50);
  await expect(page.getByText('Simulated map')).toBeVisible();
  await expect(page.getByText('Map unavailable')).toBeHidden();

  await jumpTo(client, NEAR_POWER_LINE);
  await armRecording(client);
  await simulator.move({ durationS: 60, speedMps: 3, climbMps: 1.5 });
  await simulator.move({ durationS: 130, speedMps: 3 });
  await expect(page.getByRole('alert').filter({ hasText: 'Power line' })).toBeVisible();

  await simulator.move({ durationS: 120, speedMps: 3, climbMps: -1 });
  await simulator.move({ durationS: 70 });
  await openTab(client, 'Flights');
  await expect(page.getByText('Local', { exact: true })).toBeVisible();

  await client.setOffline(false);
  await expect(page.getByText('Synced', { exact: true })).toBeVisible();
});

test('offline outside any region, the map and the arming sheet say what is missing', async ({
  openClient,
}) => {
  const client = await openClient();
  const { page, simulator } = client;
  await client.setOffline(true);
  await simulator.place({ lat: 50, lon: 8, altitudeMslM: 600 });
  await client.reload('/');

  await expect(page.getByText('Map unavailable')).toBeVisible();
  expect(await countMapColors(page)).toBeLessThan(50);

  await page.getByRole('button', { name: 'Start recording' }).click();
  await expect(page.getByText('No offline data for the area ahead')).toBeVisible();
});
