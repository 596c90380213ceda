import { expect as baseExpect, type Locator } from '@playwright/test';

import { offsetPosition } from '@/core/geo/local-projection';

import { computeTerrainElevationM } from '../../dev/simulator/simulated-terrain';
import type { Device } from './client';

interface Leg {
  readonly durationS: number;
  readonly speedMps: number;
  /** The height above the ground at the end of the leg. */
  readonly heightM: number;
}

/** Bounds one attempt inside a retry loop, in which the banner may be replaced at any time. */
const ATTEMPT_TIMEOUT_MS = 5_000;
/** Three maps are drawn at once, without a GPU. */
export const SLOW_TIMEOUT_MS = 90_000;

export const expect = baseExpect.configure({ timeout: SLOW_TIMEOUT_MS });

/** Moves east at a constant climb rate. */
export async function moveEast({ simulator }: Device, leg: Leg): Promise<void> {
  const { durationS, speedMps, heightM } = leg;
  const start = await simulator.getPosition();
  const end = offsetPosition(start, speedMps * durationS, 0);
  const climbM = computeTerrainElevationM(end) + heightM - start.altitudeMslM;
  await simulator.move({ durationS, speedMps, climbMps: climbM / durationS });
}

function findAcknowledgeButton({ page }: Device): Locator {
  return page.getByRole('button', { name: /^Acknowledge: / });
}

/** Acknowledges the warnings on the banner, most urgent first, until none is left. */
export async function acknowledgeWarnings(device: Device): Promise<void> {
  const button = findAcknowledgeButton(device);
  await expect(async () => {
    while (await button.isVisible()) await button.click({ timeout: ATTEMPT_TIMEOUT_MS });
  }).toPass({ timeout: SLOW_TIMEOUT_MS });
}

export async function listSpokenTexts({ simulator }: Device): Promise<string[]> {
  return (await simulator.getOutputs()).spokenTexts;
}

/** Waits until the device has spoken a text that contains `text`. */
export async function expectSpoken(device: Device, text: string): Promise<void> {
  await expect.poll(() => listSpokenTexts(device)).toContainEqual(expect.stringContaining(text));
}
