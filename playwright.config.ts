import { defineConfig } from '@playwright/test';

// dev/scripts/e2e.sh sets the ports and CHROMIUM_PATH.
export default defineConfig({
  testDir: 'e2e',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  workers: 2,
  reporter: 'list',
  webServer: {
    command: 'dev/scripts/e2e-servers.sh',
    url: `http://127.0.0.1:${process.env.PREVIEW_PORT}`,
    timeout: 400_000,
    gracefulShutdown: { signal: 'SIGINT', timeout: 10_000 },
  },
  use: {
    baseURL: `http://127.0.0.1:${process.env.PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    colorScheme: 'dark',
    locale: 'pt-BR',
    timezoneId: 'America/Sao_Paulo',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH,
      args: [
        '--disable-quic',
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
      ],
    },
  },
});
