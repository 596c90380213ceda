import type { Browser, Page } from '@playwright/test';
import type { AxiosInstance } from 'axios';

import type { PermissionStatus } from '@/core/platform/common';

import { startApiProxy } from '../../dev/scripts/api-proxy';
import { type Account, createApi } from './accounts';
import { createDeviceStorage } from './device-storage';
import { createRemoteSimulator, type RemoteSimulator } from './remote-simulator';
import { getServiceUrls } from './service-urls';
import { type ViewportName, VIEWPORTS } from './viewports';

export interface DeviceOptions {
  /** Default: `large`. */
  readonly viewport?: ViewportName;
  /** Default: `light`. */
  readonly colorScheme?: 'light' | 'dark';
  /** The location permission. Default: `granted` when signed in, otherwise `undetermined`. */
  readonly permission?: PermissionStatus;
  /** The first route. Default: `/`. */
  readonly path?: string;
}

/** One simulated phone, with storage and a network connection of its own. */
export interface Device {
  readonly page: Page;
  readonly simulator: RemoteSimulator;
  /** Uncaught exceptions and unhandled rejections, which fail the test. */
  readonly pageErrors: Error[];
  /** Airplane mode: the API is unreachable, WebSockets included, but the app can still restart. */
  setOffline(isOffline: boolean): Promise<void>;
  /** Makes the API unreachable while the phone still reports a connection. */
  setServerReachable(isReachable: boolean): void;
  /** Restarts the app at `path`, by default the current route. Stored data survives. */
  reload(path?: string): Promise<void>;
  /** Run when the device closes, to undo what it changed for other tests. */
  readonly cleanups: (() => Promise<unknown>)[];
  close(): Promise<void>;
}

export interface Client extends Device {
  readonly account: Account;
  /** Calls the server as this account, also while the device is offline. */
  readonly api: AxiosInstance;
}

export function attachAccount(device: Device, account: Account): Client {
  return { ...device, account, api: createApi(account) };
}

async function clearHttpCache(page: Page): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Network.clearBrowserCache');
  await session.detach();
}

/** Opens the app in a new browser context, signed in to `account` unless that is null. */
export async function openDevice(
  browser: Browser,
  account: Account | null,
  options: DeviceOptions
): Promise<Device> {
  const { serverUrl, previewUrl } = getServiceUrls();
  const permission = options.permission ?? (account ? 'granted' : 'undetermined');
  const proxy = await startApiProxy(serverUrl);
  const context = await browser.newContext({
    viewport: VIEWPORTS[options.viewport ?? 'large'],
    colorScheme: options.colorScheme ?? 'light',
    // Without a GPU, every animated frame of the map costs tens of milliseconds.
    reducedMotion: 'reduce',
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    storageState: createDeviceStorage(previewUrl, account, permission),
  });
  const page = await context.newPage();
  const simulator = createRemoteSimulator(page);
  const pageErrors: Error[] = [];
  const cleanups: Device['cleanups'] = [];
  page.on('pageerror', (error) => pageErrors.push(error));

  async function loadApp(path: string): Promise<void> {
    const url = new URL(path, previewUrl);
    url.searchParams.set('api', proxy.url);
    await page.goto(url.href);
    await page
      .waitForFunction(() => 'crownlineSimulator' in window)
      .catch((error: Error) => Promise.reject(pageErrors[0] ?? error));
  }
  await loadApp(options.path ?? '/');

  return {
    page,
    simulator,
    pageErrors,
    cleanups,
    async setOffline(isOffline) {
      proxy.setBlocked(isOffline);
      // Cached tiles would hide a missing offline region.
      if (isOffline) await clearHttpCache(page);
      await simulator.setOnline(!isOffline);
    },
    setServerReachable: (isReachable) => proxy.setBlocked(!isReachable),
    async reload(path = page.url()) {
      await simulator.flushStorage();
      await loadApp(path);
    },
    async close() {
      for (const cleanup of cleanups) await cleanup();
      await context.close();
      await proxy.close();
    },
  };
}
