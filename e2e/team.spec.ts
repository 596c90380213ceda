import { TEST_TONE_AMPLITUDE, TEST_TONE_FREQUENCY_HZ } from '../dev/fakes/fake-voice';
import { createAccount } from './support/accounts';
import type { Client, Device } from './support/client';
import { type ClientOptions, expect, test } from './support/fixtures';
import { armRecording, findDataField, land, openTab, takeOff } from './support/flying';
import {
  addWaypoint,
  createTeam,
  createTeamByApi,
  fillSlots,
  findMemberMarker,
  findTalkButton,
  holdTalkButton,
  joinTeam,
  submitTeamCode,
} from './support/team';

async function openTeam(openClient: (options?: ClientOptions) => Promise<Client>) {
  const pilot = await openClient();
  const code = await createTeam(pilot);
  const crew = await openClient({ role: 'crew' });
  await joinTeam(crew, code);
  return { pilot, crew, code };
}

const getOutputs = ({ simulator }: Device) => simulator.getOutputs();

test('acceptance 09: a ninth join shows "Team full"', async ({ openClient }) => {
  const pilot = await openClient({ crewAddonSlots: 4 });
  const code = await createTeam(pilot);
  await fillSlots(code, 7);
  await expect(pilot.page.getByText('8 of 8 slots in use')).toBeVisible();

  const ninth = await openClient({ role: 'crew' });
  await submitTeamCode(ninth, code);

  await expect(ninth.page.getByText('Team full')).toBeVisible();
  await expect(pilot.page.getByTestId('team-member')).toHaveCount(8);
});

test('acceptance 10: the crew hear the pilot while the button is held', async ({ openClient }) => {
  const { pilot, crew } = await openTeam(openClient);
  await openTab(pilot, 'Map');
  await crew.simulator.setForeground(false);

  await holdTalkButton(pilot);

  await expect(crew.page.getByText('Test Pilot is talking').last()).toBeVisible();
  await expect
    .poll(async () => (await getOutputs(crew)).voiceSegments)
    .toContainEqual(
      expect.objectContaining({
        // Within 10 Hz, and within one mu-law step.
        frequencyHz: expect.closeTo(TEST_TONE_FREQUENCY_HZ, -1.3),
        peakAmplitude: expect.closeTo(TEST_TONE_AMPLITUDE, -3),
      })
    );
  await expect(findTalkButton(pilot)).toHaveText('On air');

  await pilot.page.mouse.up();
  await expect(crew.page.getByText('Test Pilot is talking')).toHaveCount(0);
  expect((await getOutputs(pilot)).voiceSegments).toEqual([]);
});

test('subscription: the add-on raises the team limit', async ({ openClient }) => {
  const pilot = await openClient();
  const code = await createTeam(pilot);
  await fillSlots(code, 3);
  const fifth = await openClient({ role: 'crew' });
  await submitTeamCode(fifth, code);
  await expect(fifth.page.getByText('Team full')).toBeVisible();

  await pilot.page.getByRole('button', { name: 'Add slots' }).dispatchEvent('click');
  await pilot.page.getByRole('button', { name: /^Add crew slots/ }).click();
  await expect(pilot.page.getByRole('button', { name: /^Add crew slots/ })).toBeHidden();
  await pilot.page.getByRole('button', { name: 'Back' }).click();
  await expect(pilot.page.getByText('4 of 8 slots in use')).toBeVisible();

  await joinTeam(fifth, code);
  await expect(pilot.page.getByText('5 of 8 slots in use')).toBeVisible();
});

test('subscription: creating a team needs pro after the trial', async ({ openClient }) => {
  const { page } = await openClient({ entitlement: 'none', trialEndsAt: 1, path: '/team' });

  await page.getByRole('button', { name: 'Create a team' }).click();

  await expect(page.getByRole('heading', { name: 'Your trial has ended' })).toBeVisible();
});

test('the crew show on the pilot’s map and the balloon on the crew’s', async ({ openClient }) => {
  const { pilot, crew } = await openTeam(openClient);
  await openTab(pilot, 'Map');
  await openTab(crew, 'Map');

  await armRecording(pilot);
  await takeOff(pilot);

  await expect(findMemberMarker(pilot, 'Test Crew')).toBeVisible();
  await expect(findMemberMarker(crew, 'Test Pilot')).toBeVisible();
  await expect(findDataField(crew.page, 'Bearing to the balloon')).toHaveAccessibleName(
    /: 0[89]\d/
  );
  await expect(crew.page.getByText('Airborne')).toBeVisible();
  await expect(crew.page.getByRole('button', { name: 'Start recording' })).toBeHidden();
});

test('the crew are led to the intended field, and told of the landing', async ({ openClient }) => {
  const { pilot, crew } = await openTeam(openClient);
  await openTab(pilot, 'Map');
  await openTab(crew, 'Map');
  await armRecording(pilot);
  await takeOff(pilot);

  await addWaypoint(pilot, 280, 420);
  await pilot.page.getByRole('button', { name: 'Land here' }).click();
  await expect(crew.page.getByRole('img', { name: 'Landing field' })).toBeVisible();
  await crew.page.getByRole('button', { name: 'Open in maps' }).click();
  expect((await getOutputs(crew)).openedUrls).toEqual([expect.stringMatching(/^geo:47\.\d+,11\./)]);

  await pilot.page.getByRole('button', { name: 'Close' }).click();
  await crew.simulator.setForeground(false);
  await land(pilot);
  await expect
    .poll(async () => (await getOutputs(crew)).postedNotifications.map(({ title }) => title))
    .toContain('The balloon has landed');
});

test('a message to an offline pilot shows as undelivered, then arrives once', async ({
  openClient,
}) => {
  const { pilot, crew } = await openTeam(openClient);
  await pilot.setOffline(true);
  await expect(pilot.page.getByText('No connection').last()).toBeVisible();
  await expect(findTalkButton(pilot)).toBeDisabled();

  await crew.page.getByRole('button', { name: 'Messages' }).click();
  await crew.page.getByRole('button', { name: 'Do not land here' }).click();
  await expect(crew.page.getByTestId('team-notice')).toContainText('Not delivered yet');

  await pilot.reload();
  await pilot.setOffline(false);
  await expect(crew.page.getByTestId('team-notice')).toContainText('Delivered');
  expect((await getOutputs(pilot)).spokenTexts).toEqual([
    expect.stringMatching(/^Do not land here\. From Test Crew/),
  ]);
});

test('someone who joins after the balloon lost signal sees its last position', async ({
  openClient,
}) => {
  const { pilot, crew, code } = await openTeam(openClient);
  await expect(findMemberMarker(crew, 'Test Pilot')).toBeVisible();
  await pilot.setOffline(true);

  const late = await openClient({ role: 'crew', displayName: 'Late Crew' });
  await joinTeam(late, code);

  await expect(findMemberMarker(late, 'Test Pilot')).toHaveAccessibleName(/\d+ (s|min) ago$/);
});

test('an invite link joins the team after one confirmation', async ({ openClient }) => {
  const code = await createTeamByApi(await createAccount());
  const { page } = await openClient({ role: 'crew', path: `/join/${code.toLowerCase()}` });

  await page.getByRole('button', { name: 'Join team' }).click();

  await expect(page.getByText('2 of 4 slots in use')).toBeVisible();
});

test('a removed member is told so', async ({ openClient }) => {
  const { pilot, crew } = await openTeam(openClient);

  await pilot.page.getByRole('button', { name: 'Remove Test Crew' }).click();
  await pilot.page.getByRole('button', { name: 'Remove', exact: true }).click();

  await expect(crew.page.getByText('The pilot removed you from the team')).toBeVisible();
  await expect(pilot.page.getByText('1 of 4 slots in use')).toBeVisible();
});
