import { once } from 'node:events';

import { expect, type Locator } from '@playwright/test';
import { WebSocket } from 'ws';

import type { ApiSchemas } from '@/core/http/api-types';

import { type Account, createAccount, createApi } from './accounts';
import type { Client, Device } from './client';
import { openTab } from './flying';
import { getServiceUrls } from './service-urls';

export function findTalkButton({ page }: Device): Locator {
  return page.getByRole('button', { name: 'Hold to talk' });
}

/** Finds another member's marker on the map in front. Its label ends with the position's age. */
export function findMemberMarker({ page }: Device, name: string): Locator {
  return page.getByRole('img', { name: `${name}, position` });
}

/** Creates a team on the Team tab and returns its code. */
export async function createTeam(pilot: Client): Promise<string> {
  await openTab(pilot, 'Team');
  await pilot.page.getByRole('button', { name: 'Create a team' }).click();
  await expect(findTalkButton(pilot)).toBeEnabled();
  const { data } = await pilot.api.get<ApiSchemas['CurrentTeam']>('/teams/current');
  return data.team?.code ?? '';
}

/** Creates a team for a pilot without a browser, and returns its code. */
export async function createTeamByApi(pilot: Account): Promise<string> {
  const { data } = await createApi(pilot).post<ApiSchemas['Team']>('/teams');
  return data.code;
}

export async function submitTeamCode(crew: Device, code: string): Promise<void> {
  await openTab(crew, 'Team');
  await crew.page.getByRole('textbox', { name: 'Team code' }).fill(code);
  await crew.page.getByRole('button', { name: 'Join team' }).click();
}

export async function joinTeam(crew: Device, code: string): Promise<void> {
  await submitTeamCode(crew, code);
  await expect(findTalkButton(crew)).toBeEnabled();
}

/** Joins `memberCount` new accounts over plain sockets. A member keeps its slot after closing. */
export async function fillSlots(code: string, memberCount: number): Promise<void> {
  const url = `${getServiceUrls().serverUrl.replace('http', 'ws')}/team`;
  for (let number = 1; number <= memberCount; number += 1) {
    const { token } = await createAccount({ role: 'crew', displayName: `Crew ${number}` });
    const socket = new WebSocket(url, { headers: { Authorization: `Bearer ${token}` } });
    await once(socket, 'open');
    socket.send(JSON.stringify({ type: 'join', code }));
    const [reply] = await once(socket, 'message');
    socket.close();
    expect(JSON.parse(String(reply))).toMatchObject({ type: 'joined' });
  }
}

/** Presses the talk button and keeps it held. Returns the Unix time just before the press. */
export async function holdTalkButton(device: Device): Promise<number> {
  await findTalkButton(device).hover();
  const pressedAtMs = Date.now();
  await device.page.mouse.down();
  return pressedAtMs;
}

/** Holds a finger on the Map tab's map until the new waypoint's sheet opens. */
export async function addWaypoint({ page }: Device, x: number, y: number): Promise<void> {
  await page.mouse.move(x, y);
  await page.mouse.down();
  await expect(page.getByRole('button', { name: 'Land here' })).toBeAttached();
  await page.mouse.up();
}
