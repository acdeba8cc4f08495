import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  outputDir: '../../test-results',
  timeout: 600_000,
  fullyParallel: true,
  webServer: {
    ...baseConfig.webServer,
    command: 'dev/scripts/e2e-servers.sh --sample',
    cwd: '../..',
  },
});
