import { defineConfig } from '@playwright/test';

import baseConfig from '../playwright.config';

export default defineConfig({
  ...baseConfig,
  testMatch: '*.recorded.ts',
  outputDir: '../../test-results',
  globalSetup: '../support/global-setup.ts',
  timeout: 600_000,
});
