import { MINUTE_MS } from '@/core/units/time-format';

import { createAccount } from '../support/accounts';
import { armRecording, openTab } from '../support/flying';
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
} from '../support/team';
import { expect, scene } from './scene';

scene('team: creating', async ({ openClient, capture }) => {
  const pilot = await openClient({ path: '/team' });
  await expect(pilot.page.getByText('Fly and follow together')).toBeVisible();
  await capture('team-none-pilot');

  const code = await createTeam(pilot);
  await capture('team-created');

  await pilot.api.post(`/dev/teams/${code}/crew`, { count: 3 });
  await expect(findMemberMarker(pilot, 'Chase 3')).toBeVisible();
  await capture('team-members');

  await pilot.page.getByRole('button', { name: 'Remove Chase 1' }).click();
  await capture('team-remove');
  await pilot.page.getByRole('button', { name: 'Cancel' }).click();

  await pilot.setOffline(true);
  await pilot.simulator.advanceClock(2 * MINUTE_MS);
  await expect(pilot.page.getByText('No signal').first()).toBeVisible();
  await capture('team-offline');
});

scene('team: joining', async ({ openClient, capture }) => {
  const crew = await openClient({ role: 'crew' });
  await expect(crew.page.getByText('No balloon to follow yet')).toBeVisible();
  await capture('crew-map-no-team');

  const fullCode = await createTeamByApi(await createAccount());
  await fillSlots(fullCode, 3);
  await submitTeamCode(crew, fullCode);
  await expect(crew.page.getByText('Team full')).toBeVisible();
  await capture('team-full');

  await crew.simulator.setPermission('microphone', 'denied');
  await crew.simulator.setPermission('location', 'denied');
  await crew.reload(`/join/${await createTeamByApi(await createAccount())}`);
  await expect(crew.page.getByText('You are invited to chase')).toBeVisible();
  await capture('team-invite');

  await crew.page.getByRole('button', { name: 'Join team' }).click();
  await expect(findTalkButton(crew)).toBeDisabled();
  await capture('team-permissions-denied');
  await openTab(crew, 'Map');
  await capture('crew-map-waiting');
});

scene('team: the chase', async ({ openClient, capture }) => {
  scene.slow();
  const pilot = await openClient();
  const code = await createTeam(pilot);
  const crew = await openClient({ role: 'crew' });
  await joinTeam(crew, code);
  await crew.simulator.move({ durationS: 60, speedMps: 12, courseDeg: 120 });
  await openTab(pilot, 'Map');
  await openTab(crew, 'Map');
  await armRecording(pilot);
  await pilot.simulator.move({ durationS: 120, speedMps: 5, climbMps: 2, courseDeg: 50 });
  await pilot.simulator.move({ durationS: 90, speedMps: 6, courseDeg: 80 });
  void pilot.simulator
    .move({ durationS: 480, speedMps: 3, climbMps: -0.5, courseDeg: 95 }, { timeScale: 1 })
    .catch(() => undefined);
  await expect(crew.page.getByTestId('map-marker-point').first()).toBeAttached();
  await capture('crew-map', crew);

  await addWaypoint(pilot, 290, 450);
  await capture('team-land-here', pilot);
  await pilot.page.getByRole('button', { name: 'Land here' }).click();
  await pilot.page.getByRole('button', { name: 'Close' }).click();
  await holdTalkButton(pilot);
  await expect(crew.page.getByText('Test Pilot is talking').first()).toBeVisible();
  await capture('crew-map-listening', crew);
  await capture('team-map-talking', pilot);
  await pilot.page.mouse.up();

  await crew.page.getByRole('button', { name: 'Messages' }).click();
  await crew.page.getByRole('button', { name: 'Do not land here' }).click();
  await capture('team-messages', crew);
  await capture('team-map-message', pilot);
  await crew.page.getByRole('button', { name: 'Close' }).click();

  await openTab(crew, 'Team');
  await capture('team-crew', crew);

  await pilot.setOffline(true);
  await crew.simulator.advanceClock(4 * MINUTE_MS);
  await openTab(crew, 'Map');
  await expect(crew.page.getByText('Signal lost')).toBeVisible();
  await capture('crew-map-signal-lost', crew);
});
