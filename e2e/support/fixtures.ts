import { expect, test as base } from '@playwright/test';

import { type Account, type AccountOptions, createAccount } from './accounts';
import { attachAccount, type Client, type Device, type DeviceOptions, openDevice } from './client';

export interface ClientOptions extends DeviceOptions, AccountOptions {
  /** Another client's account, for a second device. Default: a new account. */
  readonly account?: Account;
}

interface Fixtures {
  /** The devices that this test has opened, oldest first. */
  devices: Device[];
  /** Opens the app on a new device that is already signed in. */
  openClient: (options?: ClientOptions) => Promise<Client>;
  /** Opens the app as on its first launch. */
  openFreshInstall: (options?: DeviceOptions) => Promise<Device>;
}

export const test = base.extend<Fixtures>({
  // Depending on `browser` closes the devices before it.
  devices: async ({ browser: _browser }, use) => {
    const devices: Device[] = [];
    await use(devices);
    const pageErrors = devices.flatMap((device) => device.pageErrors.map((error) => error.stack));
    await Promise.all(devices.map((device) => device.close()));
    expect(pageErrors, 'uncaught page errors').toEqual([]);
  },

  openClient: async ({ browser, devices }, use) => {
    await use(async (options = {}) => {
      const account = options.account ?? (await createAccount(options));
      const device = await openDevice(browser, account, options);
      devices.push(device);
      return attachAccount(device, account);
    });
  },

  openFreshInstall: async ({ browser, devices }, use) => {
    await use(async (options = {}) => {
      const device = await openDevice(browser, null, options);
      devices.push(device);
      return device;
    });
  },
});

export { expect };
