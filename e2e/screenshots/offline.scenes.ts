import {
  frameSmallArea,
  openRegions,
  startDownload,
  waitUntilReady,
} from '../support/offline-regions';
import { expect, scene } from './scene';

scene('offline regions', async ({ openClient, capture }) => {
  const client = await openClient();
  const { page, simulator } = client;
  await openRegions(client);
  await capture('offline-empty');

  await page.getByRole('button', { name: 'Add a region' }).click();
  await capture('offline-new');

  await frameSmallArea(page);
  await startDownload(page, 'Home field');
  await waitUntilReady(page);
  await capture('offline-ready');

  await page.getByRole('button', { name: 'Add a region' }).click();
  await client.setOffline(true);
  await page.getByRole('checkbox', { name: 'Topo' }).click();
  await page.getByRole('button', { name: 'Download', exact: true }).click();
  await capture('offline-name');

  await page.getByRole('button', { name: 'Start', exact: true }).click();
  await expect(page.getByText('Download interrupted')).toBeVisible();
  await capture('offline-interrupted');

  await simulator.setDiskFull(true);
  await page.getByRole('button', { name: 'Resume' }).click();
  await capture('offline-disk-full');

  await simulator.setDiskFull(false);
  await page.getByRole('button', { name: 'Delete' }).first().click();
  await capture('offline-delete');

  await page.getByRole('button', { name: 'Delete region' }).click();
  await expect(page.getByTestId('region-card')).toHaveCount(1);
  await client.reload('/');
  await capture('offline-map');

  await page.getByRole('button', { name: 'Start recording' }).click();
  await page.getByText('No offline data for the area ahead').scrollIntoViewIfNeeded();
  await capture('offline-arming');

  await simulator.place({ lat: 50, lon: 8, altitudeMslM: 600 });
  await client.reload('/');
  await expect(page.getByText('Map unavailable')).toBeVisible();
  await capture('offline-map-unavailable');
});

scene('offline region limits', async ({ openClient, capture }) => {
  const client = await openClient();
  const { page } = client;
  await page.route('**/tile-layers', async (route) => {
    const response = await route.fetch();
    const catalog = (await response.json()) as { layers: { id: string }[] };
    const layers = catalog.layers.map((layer) => ({
      ...layer,
      allowsOffline: layer.id !== 'chart',
    }));
    await route.fulfill({ response, json: { ...catalog, layers } });
  });
  await client.reload();
  await openRegions(client);
  await page.getByRole('button', { name: 'Add a region' }).click();
  await expect(async () => {
    await page.getByRole('button', { name: 'Zoom out' }).last().click();
    await expect(page.getByText(/^Zoom in\. A region/)).toBeVisible({ timeout: 1000 });
  }).toPass();
  // The small viewport frames less, and must exceed the limit too.
  await page.getByRole('button', { name: 'Zoom out' }).last().click();
  await capture('offline-too-large');
});
