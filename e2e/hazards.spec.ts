import { expect, test } from './support/fixtures';
import { armRecording, findDataField, openTab, takeOff } from './support/flying';
import { injectTraffic, jumpTo, pickFile, PLACES_KML, tapMap } from './support/hazards';

/** Far from every other test, because all of them see the injected traffic. */
const TRAFFIC_SITE = { lat: 47.2, lon: 10.2, altitudeMslM: 660 };
/** 450 m west of the simulated power line. */
const POWER_LINE_SITE = { lat: 47.8, lon: 11.2341, altitudeMslM: 600 };
const CONTROL_ZONE_SITE = { lat: 47.881, lon: 11.4, altitudeMslM: 600 };

test('acceptance 11: traffic 1 km away at the same altitude raises a banner with its category icon', async ({
  openClient,
}) => {
  const client = await openClient();
  const { page, simulator } = client;
  await jumpTo(client, TRAFFIC_SITE);
  await armRecording(client);
  await takeOff(client);

  await injectTraffic(client, { category: 'heli', eastM: 0, northM: 1000 });
  await simulator.move({ durationS: 12, speedMps: 0.5 });

  const banner = page.getByRole('alert').filter({ hasText: 'Traffic: helicopter' });
  await expect(banner).toBeVisible();
  await expect(banner.getByTestId('traffic-icon-heli')).toBeVisible();
  await expect(findDataField(page, 'Altitude above sea level')).toBeVisible();
  expect((await simulator.getOutputs()).spokenTexts.join()).toContain('Traffic: helicopter');

  await openTab(client, 'Flights');
  const overlay = page.getByTestId('warning-overlay');
  await expect(overlay).toContainText('Traffic: helicopter');
  await overlay.getByRole('button', { name: 'Acknowledge: Traffic: helicopter' }).click();
  await expect(overlay.filter({ hasText: 'Traffic' })).toHaveCount(0);
});

test('a power line seen earlier warns after a restart in airplane mode', async ({ openClient }) => {
  const client = await openClient();
  const { page, simulator } = client;
  await jumpTo(client, POWER_LINE_SITE);
  await expect(page.getByLabel(/^Power line, /).first()).toBeVisible();
  await expect(findDataField(page, 'Flight information frequency')).toHaveAccessibleName(
    /126\.950/
  );

  await client.setOffline(true);
  await client.reload();
  await armRecording(client);
  await simulator.move({ durationS: 40, speedMps: 3, climbMps: 1 });

  await expect(page.getByRole('alert').filter({ hasText: 'Power line' })).toBeVisible();
});

test('a tap on an airspace shows the stack with limits and frequencies', async ({ openClient }) => {
  const client = await openClient();
  const { page } = client;
  await jumpTo(client, CONTROL_ZONE_SITE);

  await expect(async () => {
    await tapMap(page, 0.5, 0.6);
    await expect(page.getByRole('heading', { name: 'Airspace here' })).toBeVisible({
      timeout: 2000,
    });
  }).toPass();

  await expect(page.getByText('GND – 4500 ft').last()).toBeVisible();
  await expect(page.getByText('119.550').first()).toBeVisible();
  await expect(page.getByText(/TMA Lindenfeld 1/)).toBeVisible();
});

test('a drawn sensitive area syncs, and warns in flight', async ({ openClient }) => {
  const client = await openClient();
  const { page, api } = client;
  await expect(findDataField(page, 'Height above ground')).toHaveAccessibleName(/\d/);
  await page.getByRole('button', { name: 'Map layers' }).click();
  await page.getByRole('button', { name: 'Edit sensitive areas' }).click();
  await page.getByRole('button', { name: 'Add an area' }).click();

  await page.getByRole('textbox', { name: 'Name' }).fill('Stud farm');
  await page.getByRole('button', { name: 'Save area' }).click();
  await expect(page.getByText('Tap the map to set the centre.')).toBeVisible();
  await tapMap(page, 0.55, 0.58);
  await expect(page.getByText('Tap to move the circle')).toBeVisible();
  await page.getByRole('button', { name: 'Save area' }).click();

  await expect(page.getByRole('button', { name: /Stud farm.*No landing/ })).toBeVisible();
  await expect
    .poll(async () => JSON.stringify((await api.get('/sensitive-areas?since=0')).data))
    .toContain('Stud farm');

  await client.reload('/');
  await armRecording(client);
  await client.simulator.move({ durationS: 40, speedMps: 2, climbMps: 1 });
  await expect(page.getByRole('alert').filter({ hasText: 'Stud farm' })).toContainText(
    'no landing'
  );
});

test('a KML file gives sensitive areas and a waypoint', async ({ openClient }) => {
  const client = await openClient({ path: '/sensitive-areas' });
  const { page } = client;
  await page.getByRole('button', { name: 'Import a file' }).click();
  await pickFile(client, 'club.kml', PLACES_KML);
  await page.getByRole('button', { name: 'Choose a file' }).click();
  await page.getByRole('button', { name: 'Import', exact: true }).click();

  await expect(page.getByText('Added 2 areas and 1 waypoint.')).toBeVisible();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: /Deer park/ }).click();
  await page.getByRole('button', { name: 'Delete area' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByText('1 area', { exact: true })).toBeVisible();
});
