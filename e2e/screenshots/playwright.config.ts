import { defineConfig } from '@playwright/test';

import testConfig from '../playwright.config';

export default defineConfig({
  ...testConfig,
  testMatch: '*.scenes.ts',
  outputDir: '../../test-results',
  globalSetup: '../support/global-setup.ts',
  timeout: 600_000,
  // Scenes share the launch site, and would see each other's injected traffic.
  workers: 1,
});
