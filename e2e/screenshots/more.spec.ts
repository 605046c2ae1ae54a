import { pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { disconnectServer } from '../support/network';
import { renameTrip } from '../support/tripEditor';

test.describe('with alerts off', () => {
  test.use({ previewSettings: { notificationPermission: 'denied' } });

  test('More', async ({ page, account, openApp, capture }) => {
    await account.loadDemoData();
    await openApp('/more');
    await expect(page.getByRole('button', { name: /Past trips.*\d/ })).toBeVisible();
    await capture('more', { isFullHeight: true });

    await pressButton(page, 'Sign out');
    await expect(page.getByRole('button', { name: 'Cancel' })).toBeInViewport();
    await capture('sign-out');
  });
});

test('signing out with an unsynced edit', async ({ page, openNewTrip, capture }) => {
  await openNewTrip();
  await disconnectServer(page);
  await renameTrip(page, 'Lisbon with friends');
  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'More' }).click();
  await capture('more-offline');

  await pressButton(page, 'Sign out');
  await expect(page.getByRole('button', { name: 'Sign out anyway' })).toBeInViewport();
  await capture('sign-out-unsynced');
});

test('the settings screens', async ({ page, openApp, capture }) => {
  await openApp('/more');
  for (const title of ['Language', 'Appearance', 'About', 'Account']) {
    await pressButton(page, title);
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    await capture(title.toLowerCase(), { isFullHeight: true });
    await pressButton(page, 'Back');
  }
});

test('the sheets of Account', async ({ page, openApp, capture }) => {
  await openApp('/more');
  await pressButton(page, 'Account');
  await pressButton(page, 'Delete account');
  await expect(page.getByRole('button', { name: 'Cancel' })).toBeInViewport();
  await capture('delete-account');

  await pressButton(page, 'Cancel');
  await page.getByRole('textbox', { name: 'Your name' }).fill('Frequent flyer');
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: 'Keep editing' })).toBeInViewport();
  await capture('discard-changes');

  await pressButton(page, 'Keep editing');
  await pressButton(page, 'Save');
  await expect(page.getByText('Name saved')).toBeVisible();
  await capture('account-saved');
});

test('Past Trips', async ({ page, account, openApp, capture }) => {
  await openApp('/more');
  await pressButton(page, 'Past trips');
  await expect(page.getByRole('button', { name: 'Plan a trip' })).toBeVisible();
  await capture('past-trips-empty');

  await account.loadDemoData();
  await page.getByRole('button', { name: /Dismiss/ }).click();
  await expect(page.getByRole('img', { name: 'World map' })).toBeVisible();
  await capture('past-trips');

  await pressButton(page, 'Search past trips');
  await page.getByRole('searchbox').fill('iceland');
  await capture('past-trips-search');

  await page.getByRole('searchbox').fill('Atlantis');
  await expect(page.getByText('No trips found')).toBeVisible();
  await capture('past-trips-no-results');
});

test.describe('in German on a narrow phone', () => {
  test.use({
    locale: 'de-DE',
    viewport: { width: 320, height: 568 },
    previewSettings: { notificationPermission: 'denied' },
  });

  test('More and its screens', async ({ page, account, openApp, capture }) => {
    await account.createTrip({ startDate: '2025-05-10', endDate: '2025-05-14' });
    await openApp('/more');
    await expect(page.getByRole('button', { name: 'Abmelden' })).toBeVisible();
    await capture('more-german', { isFullHeight: true });

    const titles = {
      'past-trips': 'Frühere Reisen',
      appearance: 'Darstellung',
      about: 'Über die App',
      account: 'Konto',
    };
    for (const [name, title] of Object.entries(titles)) {
      await pressButton(page, title);
      await expect(page.getByRole('heading', { name: title })).toBeVisible();
      await capture(`${name}-german`);
      await pressButton(page, 'Zurück');
    }
  });
});
