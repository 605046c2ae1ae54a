import { defineConfig } from '@playwright/test';
import which from 'which';

import {
  API_URL,
  BROWSER_TIME_ZONE,
  OUTPUT_DIRECTORY,
  PREVIEW_PORT,
  PREVIEW_URL,
  SERVER_ENVIRONMENT,
} from './e2e/support/environment';

const SERVER_COMMAND = 'poetry -C server run python -m dev';
const PREVIEW_DIRECTORY = `${OUTPUT_DIRECTORY}/preview`;
const gracefulShutdown = { signal: 'SIGTERM', timeout: 5000 } as const;

export default defineConfig({
  outputDir: `${OUTPUT_DIRECTORY}/results`,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: Number(process.env.E2E_WIDTH ?? 390), height: 844 },
    locale: 'en-GB',
    timezoneId: BROWSER_TIME_ZONE,
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  projects: [
    {
      name: 'acceptance',
      testDir: 'e2e',
      testIgnore: ['screenshots/**', 'benchmarks/**', 'faults/**'],
    },
    { name: 'benchmarks', testDir: 'e2e/benchmarks' },
    { name: 'screenshots', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
  ],
  // Playwright starts these in order, so the worker finds a migrated database.
  webServer: [
    {
      name: 'api',
      command: `${SERVER_COMMAND} prepare --reset && ${SERVER_COMMAND} api`,
      url: `${API_URL}/health`,
      env: SERVER_ENVIRONMENT,
      timeout: 180_000,
      gracefulShutdown,
    },
    {
      name: 'worker',
      command: `${SERVER_COMMAND} worker`,
      env: SERVER_ENVIRONMENT,
      gracefulShutdown,
    },
    {
      name: 'preview',
      command:
        `expo export --output-dir ../${PREVIEW_DIRECTORY} dev && ` +
        `sirv ${PREVIEW_DIRECTORY} --single --quiet --port ${PREVIEW_PORT}`,
      url: PREVIEW_URL,
      timeout: 900_000,
    },
  ],
});
