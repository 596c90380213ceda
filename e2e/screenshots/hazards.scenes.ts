import { armRecording, findDataField, openTab } from '../support/flying';
import { injectTraffic, jumpTo, pickFile, PLACES_KML, tapMap } from '../support/hazards';
import { expect, scene } from './scene';

const WIND_FARM_SITE = { lat: 47.815, lon: 11.265, altitudeMslM: 600 };
const CONTROL_ZONE_SITE = { lat: 47.881, lon: 11.385, altitudeMslM: 900 };
const POWER_LINE_SITE = { lat: 47.8, lon: 11.2341, altitudeMslM: 600 };
const UNCOVERED_SITE = { lat: 44.4, lon: 3.1, altitudeMslM: 600 };

scene('hazards: chart and layers', async ({ openClient, capture }) => {
  const client = await openClient();
  const { page } = client;
  await jumpTo(client, WIND_FARM_SITE);
  await expect(page.getByLabel(/^Wind turbine, /).first()).toBeVisible();
  await page.getByRole('button', { name: 'Zoom out' }).click();
  await capture('hazards-map');
  await page.getByRole('button', { name: 'Zoom out' }).click();
  await capture('hazards-map-wide');

  await page.getByRole('button', { name: 'Map layers' }).click();
  await capture('hazards-layers');
  await page.getByText('Simulated traffic').scrollIntoViewIfNeeded();
  await capture('hazards-data');
  await page.getByText('Glider', { exact: true }).scrollIntoViewIfNeeded();
  await capture('hazards-legend');
  await page.getByRole('button', { name: 'Close' }).click();

  await jumpTo(client, CONTROL_ZONE_SITE);
  await capture('hazards-control-zone');
  await tapMap(page, 0.56, 0.6);
  await expect(page.getByText('119.550').first()).toBeAttached();
  await capture('hazards-airspace-stack');
  await page
    .getByText(/TMA Lindenfeld 1/)
    .last()
    .scrollIntoViewIfNeeded();
  await capture('hazards-airspace-rows');
});

scene('hazards: warnings and traffic', async ({ openClient, capture }) => {
  const client = await openClient();
  const { page, simulator } = client;
  await jumpTo(client, POWER_LINE_SITE);
  await expect(page.getByLabel(/^Power line, /).first()).toBeVisible();
  await armRecording(client);
  await simulator.move({ durationS: 50, speedMps: 5, climbMps: 0.7 });
  await expect(page.getByRole('alert').filter({ hasText: 'Power line' })).toBeVisible();
  await capture('hazards-warning-power-line');

  await simulator.move({ durationS: 200, speedMps: 3, climbMps: 2, courseDeg: 300 });
  await injectTraffic(client, {
    category: 'heli',
    callsign: 'CHX1',
    eastM: 900,
    northM: -300,
    aboveM: 60,
    trackDeg: 320,
    speedMps: 8,
  });
  await injectTraffic(client, {
    category: 'glider',
    eastM: -1500,
    northM: 500,
    aboveM: 600,
    trackDeg: 40,
    speedMps: 10,
  });
  await simulator.move({ durationS: 12, speedMps: 3 });
  await expect(page.getByRole('alert').filter({ hasText: 'Traffic' })).toBeVisible();
  await capture('hazards-warning-traffic');
  await openTab(client, 'Flights');
  await capture('hazards-warning-other-tab');
  await openTab(client, 'Map');

  await page.getByRole('button', { name: /^Acknowledge: Traffic/ }).click();
  await page.getByRole('button', { name: /^Helicopter CHX1/ }).dispatchEvent('click');
  await capture('hazards-traffic-list');
});

scene('hazards: missing data', async ({ openClient, capture }) => {
  const client = await openClient();
  client.setServerReachable(false);
  await jumpTo(client, UNCOVERED_SITE);
  await expect(client.page.getByText('No hazard data')).toBeVisible();
  await capture('hazards-missing-data');
});

scene('hazards: sensitive areas', async ({ openClient, capture }) => {
  const { page } = await openClient();
  await expect(findDataField(page, 'Height above ground')).toHaveAccessibleName(/\d/);
  await page.getByRole('button', { name: 'Map layers' }).click();
  await page.getByRole('button', { name: 'Edit sensitive areas' }).click();
  await capture('sensitive-areas-empty');

  await page.getByRole('button', { name: 'Add an area' }).click();
  await page.getByRole('button', { name: 'Save area' }).click();
  await capture('sensitive-area-errors');
  await tapMap(page, 0.3, 0.6);
  await page.getByRole('textbox', { name: 'Name' }).fill('Stud farm');
  await capture('sensitive-area-circle');
  await page.getByRole('button', { name: 'Save area' }).click();

  await page.getByRole('button', { name: 'Add an area' }).click();
  await page.getByRole('radio', { name: 'Polygon' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Poultry sheds');
  for (const [x, y] of [
    [0.6, 0.3],
    [0.9, 0.4],
    [0.85, 0.8],
    [0.65, 0.7],
  ] as const)
    await tapMap(page, x, y);
  await capture('sensitive-area-polygon');
  await page.getByRole('button', { name: 'Save area' }).click();
  await expect(page.getByText('2 areas')).toBeVisible();
  await capture('sensitive-areas');
});

scene('hazards: import', async ({ openClient, capture }) => {
  const client = await openClient({ path: '/sensitive-areas/import' });
  const { page } = client;
  await capture('place-import');

  await pickFile(client, 'club.kml', '<kml>\n<Placemark>');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  await capture('place-import-refused');

  await pickFile(client, 'club.kml', PLACES_KML);
  await page.getByRole('button', { name: 'Choose a file' }).click();
  await capture('place-import-review');
  await page.getByRole('button', { name: 'Import', exact: true }).click();
  await capture('place-import-finished');
});
