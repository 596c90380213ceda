import { createSampleDraft } from '../../dev/fakes/sample-balloon';
import {
  addPassenger,
  createAccountWithBalloons,
  fillFields,
  findButton,
  findCylinder,
  findField,
} from '../support/balloons';
import { takeOff } from '../support/flying';
import { expect, scene } from './scene';
import { scrollToElement, scrollToHeading } from './scroll';

const FLEET = [
  createSampleDraft([30, 30, 20, 20], { consumptionKgPerMin: 0.9 }),
  createSampleDraft([40, 40, 40, 40], {
    name: 'Summer Solstice of the Upper Valley',
    registration: 'D-OTWO',
    envelopeVolumeM3: 6000,
    mtowKg: 1900,
  }),
];

scene('balloons without a profile', async ({ openClient, capture }) => {
  const client = await openClient();
  const { page } = client;
  await findButton(page, 'Gas').click();
  await capture('gas-no-balloon');

  await client.reload('/load');
  await capture('load-no-balloon');

  await client.reload('/balloons');
  await capture('balloons-empty');

  await findButton(page, 'Add balloon').click();
  await fillFields(page, { 'ICAO address': '4B1', 'Envelope volume': '0', MTOW: '0' });
  await findButton(page, 'Save balloon').click();
  await capture('balloon-form-errors');
});

scene('balloons profiles', async ({ openClient, capture }) => {
  const { page } = await openClient({
    account: await createAccountWithBalloons(...FLEET),
    path: '/balloons',
  });
  await expect(page.getByText('4 cylinders')).toHaveCount(2);
  await capture('balloons-list');

  await page.getByRole('button', { name: /Morning Star/ }).click();
  await scrollToHeading(page, /^Cylinders$/);
  await capture('balloon-form-cylinders');

  await page.getByRole('button', { name: /^Cylinder 1/ }).click();
  await capture('balloon-cylinder-editor');
});

scene('balloons load calculator', async ({ openClient, capture }) => {
  const client = await openClient({
    account: await createAccountWithBalloons(...FLEET),
    path: '/load',
  });
  const { page } = client;
  await expect(findField(page, 'Site altitude')).toHaveValue('600');
  await fillFields(page, { Temperature: '12', 'Max altitude': '1200', Baggage: '12' });
  await addPassenger(page, 1, '78', 'First guest');
  await addPassenger(page, 2, '64', 'Second guest');
  await page.locator(':focus').blur();
  await scrollToElement(page.getByRole('button', { name: /^Balloon/ }));
  await capture('load-within');

  await scrollToHeading(page, 'On board');
  await capture('load-inputs');

  await scrollToHeading(page, /^Margin \(/);
  await capture('load-chart');

  await addPassenger(page, 3, '135');
  await scrollToElement(page.getByRole('button', { name: /^Balloon/ }));
  await capture('load-over');

  await findButton(page, 'Save').click();
  const listSheets = async () => (await client.api.get('/load-sheets')).data.records;
  await expect.poll(listSheets).toHaveLength(1);
  await client.reload(`/load/${(await listSheets())[0].id}`);
  await capture('load-saved-sheet');
});

scene('balloons gas in flight', async ({ openClient, capture }) => {
  const client = await openClient({ account: await createAccountWithBalloons(...FLEET) });
  const { page, simulator } = client;
  await findButton(page, 'Start recording').click();
  await findCylinder(page, 'Cylinder 4').click();
  await fillFields(page, { 'Fill level': '60' });
  await findButton(page, 'Set level').click();
  await capture('gas-arming');

  await findButton(page, 'Arm recording').click();
  await takeOff(client);
  await findButton(page, 'Gas').click();
  await findButton(page, 'Mark Cylinder 1 empty').click();
  await capture('gas-undo');

  await page.getByText('Cylinder 1 is empty').click();
  await findCylinder(page, 'Cylinder 2').click();
  await fillFields(page, { 'Gauge reading': '60' });
  await capture('gas-cylinder');

  await findButton(page, 'Set level').click();
  await findButton(page, 'Close').click();
  await findButton(page, 'Gas').click();
  await capture('gas-in-flight');

  await page.getByRole('button', { name: /^Burn rate/ }).click();
  await capture('gas-rate');
  await findButton(page, 'Cancel').click();

  await findCylinder(page, 'Cylinder 2').click();
  await fillFields(page, { 'Gauge reading': '16' });
  await findButton(page, 'Set level').click();
  await simulator.move({ durationS: 30, speedMps: 3 });
  await expect(page.getByText('Cylinder 2 at 15%')).toBeVisible();
  await capture('gas-alarm');
});
