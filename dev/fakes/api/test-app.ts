import type { AccountDependencies } from '@/composition/account-dependencies';
import { createDependencies, type Dependencies } from '@/composition/create-dependencies';

import { createFakePlatform, type FakePlatform } from '../fake-platform';
import { FAKE_SIGN_IN_CODE, type FakeApi } from './fake-api';
import { createFakeHttpAdapter } from './fake-http-adapter';

export const TEST_EMAIL = 'pilot@example.com';

/** The production composition on a fake device, with nothing mounted. */
export interface TestApp extends Dependencies {
  readonly platform: FakePlatform;
  /** Throws unless an account is open. */
  readonly account: AccountDependencies;
  signIn(email?: string): Promise<void>;
  /** Ends the process without any cleanup, and launches again after `downtimeMs`. */
  relaunch(options?: { downtimeMs?: number; isOnline?: boolean }): Promise<TestApp>;
}

const runningApps = new Set<Dependencies>();

/** Resolves once pending promise chains have run. With fake timers, leave `setImmediate` real. */
export function flushPromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

export function launchTestApp(api: FakeApi, platform: FakePlatform): TestApp {
  let isRunning = true;
  const adapter = createFakeHttpAdapter(api, () => isRunning && platform.network.isOnline());
  const dependencies = createDependencies(platform, adapter);
  runningApps.add(dependencies);

  return {
    // Not a spread: Babel would compile it to a copy, which reads the getter below at once.
    sessionStore: dependencies.sessionStore,
    accountStore: dependencies.accountStore,
    dispose: () => dependencies.dispose(),
    platform,
    get account() {
      const state = dependencies.accountStore.getState();
      if (state.status !== 'open') throw new Error(`Account status is ${state.status}`);
      return state.account;
    },
    async signIn(email = TEST_EMAIL) {
      const { verifyCode } = dependencies.sessionStore.getState();
      (await verifyCode(email, FAKE_SIGN_IN_CODE))._unsafeUnwrap();
      await flushPromises();
    },
    async relaunch({ downtimeMs = 0, isOnline = true } = {}) {
      isRunning = false;
      const nextPlatform = await platform.restart();
      // The stored data has been copied, so what disposing writes is lost, as in a crash.
      runningApps.delete(dependencies);
      dependencies.dispose();
      nextPlatform.clock.advance(downtimeMs);
      nextPlatform.network.setOnline(isOnline);
      const app = launchTestApp(api, nextPlatform);
      await flushPromises();
      return app;
    },
  };
}

/** Launches the app on a new device and signs in. */
export async function createTestApp(api: FakeApi, email = TEST_EMAIL): Promise<TestApp> {
  const app = launchTestApp(api, await createFakePlatform({ startTimeMs: api.clock.nowMs() }));
  await app.signIn(email);
  return app;
}

/** Ends the timers of every launched app. Call it after each test. */
export function disposeTestApps(): void {
  for (const app of runningApps) app.dispose();
  runningApps.clear();
}
