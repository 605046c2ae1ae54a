import { resolve } from 'node:path';

import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

// The test starts the server's processes itself, so only the preview is kept.
const preview = [baseConfig.webServer].flat().find(({ name }) => name === 'preview');

export default defineConfig({
  ...baseConfig,
  outputDir: resolve(baseConfig.outputDir),
  workers: 1,
  timeout: 300_000,
  // Covers the app's longest retry delay, 30 s, and a worker's start-up.
  expect: { timeout: 90_000 },
  projects: [{ name: 'faults' }],
  webServer: { ...preview, cwd: process.cwd() },
});
