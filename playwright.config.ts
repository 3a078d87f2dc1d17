import { defineConfig, type Project } from '@playwright/test';
import which from 'which';

import { environment } from './e2e/support/environment';

function defineScreenshotProject(name: string, use: Project['use']): Project {
  return { name: `screenshots-${name}`, testMatch: 'screenshots/*.screens.ts', use: { deviceScaleFactor: 2, ...use } };
}

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  globalSetup: './e2e/support/buildBundle.ts',
  use: {
    baseURL: environment.appUrl,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: which.sync(process.env.CHROMIUM_PATH ?? 'chromium'),
    },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    defineScreenshotProject('light', {}),
    defineScreenshotProject('dark', { colorScheme: 'dark' }),
    defineScreenshotProject('german-320', { locale: 'de-DE', viewport: { width: 320, height: 640 } }),
    defineScreenshotProject('large-text-430', { viewport: { width: 430, height: 932 } }),
  ],
  webServer: [
    {
      command: 'node --import tsx dev/temporaryServer.ts',
      cwd: 'apps/api',
      url: `${environment.apiUrl}/health`,
      env: { PORT: environment.apiPort },
      gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
      timeout: 120_000,
    },
    {
      command: `npm run dev --workspace apps/mobile -- --port ${environment.appPort}`,
      url: `${environment.appUrl}/status`,
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      reuseExistingServer: !process.env.CI,
      timeout: 180_000,
    },
  ],
});
