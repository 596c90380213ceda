import fs from 'node:fs';
import path from 'node:path';

import type { Device } from '../support/client';
import { expect, test } from '../support/fixtures';
import { armRecording, openTab } from '../support/flying';
import { exportGpx, openNewestFlight } from '../support/logbook';

async function expectOneSyncedFlight(device: Device): Promise<void> {
  await openTab(device, 'Flights');
  await expect(device.page.getByText('Synced', { exact: true })).toHaveCount(1);
}

test('a recorded flight reaches a second device as one flight with the same track', async ({
  openClient,
}) => {
  const csvText = fs.readFileSync(
    path.join(process.env.RECORDED_DATA_DIRECTORY!, 'flights/flight_07.csv'),
    'utf8'
  );
  const pilot = await openClient();
  // The server's simulated terrain does not match the real landscape of this flight.
  await pilot.setOffline(true);
  await pilot.simulator.placeAtCsvStart(csvText);
  await armRecording(pilot);

  await pilot.simulator.replayCsv(csvText);
  await expect(pilot.page.getByText('Landed · flight saved')).toBeVisible();
  await pilot.setOffline(false);
  await expectOneSyncedFlight(pilot);

  const secondDevice = await openClient({ account: pilot.account });
  await expectOneSyncedFlight(secondDevice);
  await openNewestFlight(secondDevice.page);
  await openNewestFlight(pilot.page);
  const gpxText = await exportGpx(secondDevice);
  expect(gpxText.match(/<trkpt /g)?.length).toBeGreaterThan(4000);
  expect(gpxText).toBe(await exportGpx(pilot));
});
