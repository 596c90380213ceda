import { randomUUID } from 'node:crypto';

import type { Locator, Page } from '@playwright/test';

import { getRegionalUnits } from '@/core/units/regional-units';
import type { ProfileDraft } from '@/features/balloons/domain/profiles';

import { type Account, createAccount, createApi } from './accounts';

/** Creates a pilot's account with metric units, whose balloons are already on the server. */
export async function createAccountWithBalloons(...drafts: ProfileDraft[]): Promise<Account> {
  const account = await createAccount();
  const putRecord = (path: string, body: object) =>
    createApi(account).put(path, { updatedAt: Date.now(), deleted: false, body });

  await putRecord('/settings/units', { value: getRegionalUnits('DE') });
  for (const { cylinders, ...balloon } of drafts) {
    const balloonId = randomUUID();
    await putRecord(`/balloons/${balloonId}`, balloon);
    for (const [order, { label, capacityKg, tareKg }] of cylinders.entries()) {
      const level = { remainingKg: capacityKg, state: 'full' };
      const cylinder = { balloonId, order, label, capacityKg, tareKg, ...level };
      await putRecord(`/cylinders/${randomUUID()}`, cylinder);
    }
  }
  return account;
}

export function findField(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

export function findButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** Finds a cylinder's card. Its accessible name holds its level and state. */
export function findCylinder(page: Page, label: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${label}: `) });
}

export async function fillFields(page: Page, textByName: Record<string, string>): Promise<void> {
  for (const [name, text] of Object.entries(textByName)) await findField(page, name).fill(text);
}

export async function addPassenger(
  page: Page,
  number: number,
  weight: string,
  name = ''
): Promise<void> {
  await findButton(page, 'Add passenger').click();
  await fillFields(page, {
    [`Passenger ${number}`]: name,
    [`Weight of passenger ${number}`]: weight,
  });
}

/** Presses `target` until `result` appears. */
export async function pressUntilVisible(target: Locator, result: Locator): Promise<void> {
  await target.hover();
  await target.page().mouse.down();
  await result.waitFor();
  await target.page().mouse.up();
}
