import type { Page } from '@playwright/test';

import { offsetPosition } from '@/core/geo/local-projection';
import type { TrafficCategory } from '@/features/warnings/domain/warning';

import type { Client } from './client';

interface InjectedTarget {
  readonly category: TrafficCategory;
  readonly eastM: number;
  readonly northM: number;
  /** Default: 0. */
  readonly aboveM?: number;
  readonly callsign?: string;
  readonly trackDeg?: number;
  readonly speedMps?: number;
}

const TARGET_LIFETIME_S = 180;

/** Adds an aircraft to the server's traffic, relative to the client. Other tests see it too. */
export async function injectTraffic(
  { api, simulator }: Client,
  target: InjectedTarget
): Promise<void> {
  const { eastM, northM, aboveM = 0, ...properties } = target;
  const own = await simulator.getPosition();
  await api.post('/dev/traffic', {
    ...properties,
    ...offsetPosition(own, eastM, northM),
    pressureAltitudeM: own.altitudeMslM + aboveM,
    lifetimeS: TARGET_LIFETIME_S,
  });
}

/** Taps the visible map at fractions of its width and height. */
export async function tapMap(page: Page, xFraction: number, yFraction: number): Promise<void> {
  const map = page.locator('[data-testid=map]:not([aria-busy=true]):visible').last();
  const box = await map.boundingBox();
  if (!box) throw new Error('The map has no bounding box');
  await page.mouse.click(box.x + box.width * xFraction, box.y + box.height * yFraction);
}
