import { defineConfig } from '@playwright/test';
import which from 'which';

import {
  API_PORT,
  API_URL,
  PREVIEW_PORT,
  SMTP_PORT,
} from './e2e/support/ports';

const VITE_CONFIG = '--config dev/preview/vite.config.mjs --logLevel warn';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: which.sync(process.env.CHROMIUM_PATH ?? 'chromium'),
    },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.ts' },
    { name: 'benchmark', testMatch: 'benchmark.ts' },
  ],
  webServer: [
    {
      command:
        'poetry -C server run python -m dev.prepare --reset && node scripts/dev.mjs --e2e',
      env: {
        DEV_INSTANCE: 'e2e',
        DEV_HOST: '127.0.0.1',
        DEV_API_PORT: String(API_PORT),
        SMTP_HOST: '127.0.0.1',
        SMTP_PORT: String(SMTP_PORT),
      },
      url: `${API_URL}/health`,
      timeout: 180_000,
      reuseExistingServer: !process.env.CI,
      gracefulShutdown: { signal: 'SIGINT', timeout: 10_000 },
    },
    {
      // A development build keeps React's warnings, which fail a test.
      command: `vite build ${VITE_CONFIG} && vite preview ${VITE_CONFIG} --port ${PREVIEW_PORT}`,
      env: {
        VITE_API_URL: API_URL,
        NODE_ENV: process.env.NODE_ENV ?? 'development',
      },
      port: PREVIEW_PORT,
      timeout: 180_000,
      reuseExistingServer: !process.env.CI,
    },
  ],
});
