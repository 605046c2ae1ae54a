import { test as baseTest, expect } from '@playwright/test';

import type { PreviewSettings } from '../../dev/previewSettings';
import type { Trip } from '../../src/domain/models';
import { getDeviceKey } from '../../src/services/storage';
import { Account } from './Account';
import { captureScreenshot, type CaptureOptions } from './captureScreenshot';
import { API_URL } from './environment';

/** The key under which dev/previewTokenStorage.ts keeps the session token. */
export const TOKEN_KEY = 'preview:sessionToken';
/** Chromium logs these for every refused or aborted request, which tests cause on purpose. */
const NETWORK_MESSAGE = /^(Failed to load resource|WebSocket connection to)/;

interface Fixtures {
  /** Set with `test.use({ previewSettings })`. */
  previewSettings: Partial<PreviewSettings>;
  /** A console error that the test causes on purpose. */
  expectedConsoleError: RegExp | null;
  account: Account;
  /** Opens the app at `path`, signed in as `account`. Use `page.goto` to start as a guest. */
  openApp: (path?: string) => Promise<void>;
  /** Creates the default trip and opens the app on its Trip Detail. */
  openNewTrip: () => Promise<Trip>;
  capture: (name: string, options?: CaptureOptions) => Promise<void>;
}

export const test = baseTest.extend<Fixtures>({
  previewSettings: [{}, { option: true }],
  expectedConsoleError: [null, { option: true }],

  page: async ({ page, previewSettings, expectedConsoleError }, provide) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => {
      const isProblem = message.type() === 'error' || message.type() === 'warning';
      const isExpected = [NETWORK_MESSAGE, expectedConsoleError].some((pattern) =>
        pattern?.test(message.text()),
      );
      if (isProblem && !isExpected) problems.push(message.text());
    });
    await page.addInitScript(
      (overrides) => Object.assign(globalThis, { previewSettingOverrides: overrides }),
      { apiUrl: API_URL, ...previewSettings },
    );
    await provide(page);
    expect(problems, 'console errors and warnings').toEqual([]);
  },

  account: async ({ request }, provide) => {
    const account = new Account(request);
    await account.signIn();
    await provide(account);
  },

  openApp: async ({ page, account }, provide) => {
    const session = {
      [TOKEN_KEY]: account.token,
      [getDeviceKey('currentUser')]: JSON.stringify(account.user),
    };
    await page.addInitScript((entries) => {
      if (sessionStorage.getItem('isSessionSeeded')) return;
      sessionStorage.setItem('isSessionSeeded', 'true');
      Object.assign(localStorage, entries);
    }, session);
    await provide(async (path = '/') => void (await page.goto(path)));
  },

  openNewTrip: async ({ page, account, openApp }, provide) => {
    await provide(async () => {
      const trip = await account.createTrip();
      await openApp(`/trips/${trip.id}`);
      await expect(page.getByRole('button', { name: 'Edit trip' })).toBeVisible();
      return trip;
    });
  },

  capture: async ({ page }, provide) => {
    await provide((name, options) => captureScreenshot(page, name, options));
  },
});

export { expect };
