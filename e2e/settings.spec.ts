import { expect, test } from './support/fixtures';
import { findDataField } from './support/flying';

test('units and north reference reach the map of a second device', async ({ openClient }) => {
  const { page, account, api } = await openClient({ path: '/preferences/units' });

  await page.getByRole('radio', { name: 'Magnetic' }).click();
  await page
    .getByRole('radiogroup', { name: 'Altitude' })
    .getByRole('radio', { name: 'm', exact: true })
    .click();
  await expect.poll(async () => (await api.get('/settings')).data.records).toHaveLength(2);

  const second = await openClient({ account });
  await expect(findDataField(second.page, 'Altitude above sea level')).toHaveAccessibleName(
    /: \d+ m/
  );
  await expect(findDataField(second.page, 'Track')).toContainText('°M');
});

test('the fields editor removes and reorders the fields of its preview', async ({ openClient }) => {
  const { page } = await openClient({ path: '/preferences/fields' });

  await page.getByRole('button', { name: 'Remove Ground speed' }).click();
  await page.getByRole('button', { name: 'Move Vertical speed up' }).click();

  await expect(findDataField(page, 'Ground speed')).toBeHidden();
  await expect(page.getByRole('group').first()).toHaveAccessibleName(/^Vertical speed/);
});

test('outdoor mode dims the screen, and restores it afterwards', async ({ openClient }) => {
  const { page, simulator } = await openClient({ path: '/settings' });
  const readBrightness = async () => (await simulator.getOutputs()).brightnessLevel;

  await page.getByRole('switch', { name: /^Outdoor mode/ }).click();
  await expect.poll(readBrightness).toBe(0.5);

  await page.getByRole('switch', { name: /^Outdoor mode/ }).click();
  await expect.poll(readBrightness).toBeNull();
});

test("the test warning is spoken in the pilot's units, and silent when sound is off", async ({
  openClient,
}) => {
  const { page, simulator } = await openClient({ path: '/settings' });
  await page.getByRole('switch', { name: 'Alarm sound' }).click();

  await page.getByRole('button', { name: 'Test a warning' }).click();

  expect(await simulator.getOutputs()).toMatchObject({
    alarmTones: [],
    spokenTexts: ['Power line. 1312 feet, 090 degrees true, 164 feet below'],
  });
});
