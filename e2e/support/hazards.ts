import type { Page } from '@playwright/test';

import { offsetPosition } from '@/core/geo/local-projection';
import type { TrafficCategory } from '@/features/warnings/domain/warning';

import type { SimulatedPosition } from '../../dev/simulator/simulator-controls';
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
  readonly lifetimeS?: number;
}

const TARGET_LIFETIME_S = 180;

/** Two areas, one point and one open line, near the launch site. */
export const PLACES_KML = `<kml><Document>
  <Placemark><name>Deer park</name><LinearRing><coordinates>11.18,47.81 11.19,47.812 11.194,47.806 11.183,47.803</coordinates></LinearRing></Placemark>
  <Placemark><name>Hop garden</name><LinearRing><coordinates>11.21,47.795 11.22,47.797 11.221,47.79 11.212,47.789</coordinates></LinearRing></Placemark>
  <Placemark><name>Launch meadow</name><Point><coordinates>11.203,47.802</coordinates></Point></Placemark>
  <Placemark><name>Farm track</name><LineString><coordinates>11.2,47.8 11.21,47.81</coordinates></LineString></Placemark>
</Document></kml>`;

/** Moves the device, and waits there until the position filter no longer takes it for an outlier. */
export async function jumpTo({ simulator }: Client, position: SimulatedPosition): Promise<void> {
  await simulator.place(position);
  await simulator.move({ durationS: 20 });
}

/** Makes the next document picker return one file. */
export async function pickFile({ simulator }: Client, name: string, text: string): Promise<void> {
  await simulator.setPickedFiles([{ name, base64: Buffer.from(text).toString('base64') }]);
}

/** Adds an aircraft to the server's traffic, relative to the client. Other tests see it until this one ends. */
export async function injectTraffic(
  { api, simulator, cleanups }: Client,
  target: InjectedTarget
): Promise<void> {
  const { eastM, northM, aboveM = 0, ...properties } = target;
  const own = await simulator.getPosition();
  const { data } = await api.post<{ icao24: string }>('/dev/traffic', {
    lifetimeS: TARGET_LIFETIME_S,
    ...properties,
    ...offsetPosition(own, eastM, northM),
    pressureAltitudeM: own.altitudeMslM + aboveM,
  });
  cleanups.push(() => api.delete(`/dev/traffic/${data.icao24}`));
}

/** Taps the visible map at fractions of its width and height. */
export async function tapMap(page: Page, xFraction: number, yFraction: number): Promise<void> {
  const map = page.locator('[data-testid=map]:not([aria-busy=true]):visible').last();
  const box = await map.boundingBox();
  if (!box) throw new Error('The map has no bounding box');
  await page.mouse.click(box.x + box.width * xFraction, box.y + box.height * yFraction);
}
