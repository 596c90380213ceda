import { createSampleDraft } from '../../dev/fakes/sample-balloon';
import { createAccountWithBalloons, findButton } from '../support/balloons';
import type { Device } from '../support/client';
import { armRecording, openTab } from '../support/flying';
import { injectTraffic } from '../support/hazards';
import { closeSheet, openSteerSheet } from '../support/steering';
import { addWaypoint, createTeam, findMemberMarker } from '../support/team';
import { expect, scene } from './scene';

/** Moves in real time, so that the position stays fresh during the captures. */
function keepMoving(
  { simulator }: Device,
  motion: { speedMps: number; courseDeg: number; climbMps?: number }
): void {
  void simulator.move({ ...motion, durationS: 300 }, { timeScale: 1 }).catch(() => undefined);
}

scene('map with everything at once', async ({ openClient, capture }) => {
  scene.slow();
  const account = await createAccountWithBalloons(createSampleDraft([30, 30, 20, 20]));
  const pilot = await openClient({ account });
  const { page, simulator } = pilot;
  const code = await createTeam(pilot);
  await pilot.api.post(`/dev/teams/${code}/crew`, { count: 2 });
  await openTab(pilot, 'Map');
  await expect(findMemberMarker(pilot, 'Chase 2').first()).toBeAttached();
  await armRecording(pilot);
  await simulator.move({ durationS: 110, speedMps: 3, climbMps: 2, courseDeg: 60 });
  await simulator.move({ durationS: 90, speedMps: 5, climbMps: 1.5, courseDeg: 78 });
  await simulator.move({ durationS: 50, speedMps: 6, courseDeg: 90 });
  keepMoving(pilot, { speedMps: 6, courseDeg: 90 });
  await capture('map-full-cruise');

  await addWaypoint(pilot, 340, 410);
  await findButton(page, 'Steer to it').click();
  await capture('map-full-waypoint');
  await closeSheet(page);
  await openSteerSheet(page);
  await capture('map-full-steer');
  await findButton(page, 'Pin the ladder to the map').click();

  await findButton(page, 'Gas').click();
  await findButton(page, 'Mark Cylinder 1 empty').click();
  await capture('map-full-gas');
  await closeSheet(page);
  await expect(findButton(page, 'Undo')).toBeHidden({ timeout: 15_000 });

  await simulator.stop();
  const descent = { speedMps: 5, climbMps: -1.2, courseDeg: 82 };
  await injectTraffic(pilot, {
    category: 'glider',
    eastM: 1200,
    northM: 900,
    aboveM: 1400,
  });
  await simulator.move({ ...descent, durationS: 40 });
  keepMoving(pilot, descent);
  await capture('map-full-descent');

  await injectTraffic(pilot, {
    category: 'heli',
    callsign: 'CHX1',
    eastM: 450,
    northM: -150,
  });
  await expect(page.getByRole('alert').filter({ hasText: 'Traffic' })).toBeVisible();
  await capture('map-full-warning');
  await openTab(pilot, 'Settings');
  await capture('map-full-warning-other-tab');
});
