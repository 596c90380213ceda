import { createSampleDraft } from '../dev/fakes/sample-balloon';
import {
  addPassenger,
  createAccountWithBalloons,
  fillFields,
  findButton,
  findCylinder,
  findField,
  pressUntilVisible,
} from './support/balloons';
import { expect, test } from './support/fixtures';
import { armRecording, findDataField, openTab } from './support/flying';

test('acceptance 02: a profile is created, edited and deleted, and the list shows each change', async ({
  openClient,
}) => {
  const client = await openClient({ account: await createAccountWithBalloons() });
  const { page } = client;
  await openTab(client, 'Flights');
  await findButton(page, 'Balloons').click();

  await findButton(page, 'Add balloon').click();
  await fillFields(page, {
    Name: 'Dawn',
    'Envelope volume': '3000',
    MTOW: '1000',
    'Empty mass': '250',
  });
  await findButton(page, 'Save balloon').click();
  const card = page.getByRole('button', { name: /Dawn/ });
  await expect(card).toContainText('3000 m³');
  await expect(card).toContainText('1000 kg');

  await card.click();
  await fillFields(page, { Name: 'Dawn Two', MTOW: '950' });
  await findButton(page, 'Save balloon').click();
  await expect(card).toContainText('Dawn Two');
  await expect(card).toContainText('950 kg');

  await card.click();
  await findButton(page, 'Delete balloon').click();
  await findButton(page, 'Delete').click();
  await expect(page.getByText('No balloons yet')).toBeVisible();
});

test('a duplicate is a second profile with cylinders of its own', async ({ openClient }) => {
  const account = await createAccountWithBalloons(createSampleDraft());
  const { page } = await openClient({ account, path: '/balloons' });
  await page.getByRole('button', { name: /Morning Star/ }).click();

  await findButton(page, 'Duplicate balloon').click();
  await expect(findField(page, 'Name')).toHaveValue('Morning Star copy');
  await findButton(page, 'Add cylinder').click();
  await findButton(page, 'Done').click();
  await findButton(page, 'Save balloon').click();

  await expect(page.getByRole('button', { name: /Morning Star copy/ })).toContainText(
    '3 cylinders'
  );
  await expect(page.getByRole('button', { name: /D-OSIM/ })).toContainText('2 cylinders');
});

test('acceptance 03: the gross lift is about 810 kg, and too many passengers turn the result red', async ({
  openClient,
}) => {
  const account = await createAccountWithBalloons(createSampleDraft());
  const { page } = await openClient({ account, path: '/load' });
  await expect(findField(page, 'Site altitude')).toHaveValue('600');
  await expect(findField(page, 'Temperature')).toHaveValue(/\d/);

  await fillFields(page, { Temperature: '15', 'Site altitude': '0', 'Envelope temp': '100' });
  await expect(page.getByLabel('Gross lift: 812 kg')).toBeVisible();

  for (const number of [1, 2, 3]) await addPassenger(page, number, '100');
  await expect(page.getByText('77 kg to spare')).toBeVisible();
  await addPassenger(page, 4, '100');
  await expect(page.getByText('Over limit by 23 kg')).toHaveCSS('color', 'rgb(176, 0, 20)');
});

test('acceptance 06: a long press empties the active cylinder and activates the next', async ({
  openClient,
}) => {
  const account = await createAccountWithBalloons(createSampleDraft());
  const { page } = await openClient({ account });
  const [first, second] = [findCylinder(page, 'Cylinder 1'), findCylinder(page, 'Cylinder 2')];
  await findButton(page, 'Gas').click();
  await expect(first).toHaveAccessibleName('Cylinder 1: 100%, 30.0 kg, Active');

  await pressUntilVisible(first, findButton(page, 'Undo'));
  await expect(first).toHaveAccessibleName('Cylinder 1: 0%, 0.0 kg, Empty');
  await expect(second).toHaveAccessibleName('Cylinder 2: 100%, 30.0 kg, Active');

  await findButton(page, 'Undo').click();
  await expect(first).toHaveAccessibleName('Cylinder 1: 100%, 30.0 kg, Active');
});

test('a flight burns gas, raises its alarm and keeps its load sheet', async ({ openClient }) => {
  const account = await createAccountWithBalloons(createSampleDraft([7, 53]));
  const client = await openClient({ account, path: '/load' });
  const { page, simulator, api } = client;
  await fillFields(page, { Temperature: '15', 'Site altitude': '600' });
  await addPassenger(page, 1, '70', 'A & B');
  await findButton(page, 'Save').click();
  await findButton(page, 'Back').click();
  await expect(findDataField(page, 'Gas time left')).toHaveAccessibleName(/120 min/);

  await armRecording(client);
  await simulator.move({ durationS: 60, speedMps: 3, climbMps: 2 });
  await expect(page.getByText('Cylinder 1 at 30%')).toBeVisible();
  await page.getByRole('button', { name: /^Acknowledge: Cylinder 1/ }).click();
  await simulator.move({ durationS: 120, speedMps: 3, climbMps: -1 });
  await simulator.move({ durationS: 70 });

  const listFlights = async () => (await api.get('/flights')).data.records;
  await expect.poll(listFlights).toMatchObject([{ body: { gasUsedKg: expect.closeTo(6.5, 0) } }]);
  await client.reload(`/load/${(await listFlights())[0].id}`);
  await findButton(page, 'Share load sheet as PDF').click();
  await expect
    .poll(async () => (await simulator.getOutputs()).sharedFiles)
    .toMatchObject([{ name: 'Load sheet.pdf', html: expect.stringContaining('A &amp; B') }]);
});
