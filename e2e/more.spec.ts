import { SIGN_IN_CODE } from './support/Account';
import { openMoreRow } from './support/controls';
import { getDateFromToday, setBrowserClockToNoon } from './support/dates';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { requestSignInCode } from './support/signIn';

test('acceptance 6: a trip that ended yesterday is in Past Trips and not in Trips', async ({
  page,
  account,
  openApp,
}) => {
  await setBrowserClockToNoon(page);
  const startDate = getDateFromToday(-4);
  await account.createTrip({ title: 'Ended yesterday', startDate, endDate: getDateFromToday(-1) });
  await account.createTrip({ title: 'Ends today', startDate, endDate: getDateFromToday(0) });

  await openApp();
  await expect(page.getByText('Ends today')).toBeVisible();
  await expect(page.getByText('Ended yesterday')).toHaveCount(0);
  await openMoreRow(page, 'Past trips');

  await expect(page.getByRole('button', { name: 'Ended yesterday' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Ends today' })).toHaveCount(0);
});

test('a past trip opens without a forecast or a countdown', async ({ page, account, openApp }) => {
  await account.loadDemoData();
  await openApp();
  await openMoreRow(page, 'Past trips');

  await page
    .getByRole('button', { name: /2 flights/ })
    .first()
    .click();

  await expect(page.getByRole('button', { name: 'Add item' })).toBeVisible();
  await expect(
    page.getByText(/Weather|\bin \d+ (days|h|min)/).filter({ visible: true }),
  ).toHaveCount(0);
});

for (const locale of ['de-DE', 'de-AT']) {
  test.describe(`on a device in ${locale}`, () => {
    test.use({ locale });

    test('acceptance 12: the app launches in German', async ({ page, account, openApp }) => {
      await account.createTrip({ destinationCity: 'Prag', destinationCountryCode: 'CZ' });

      await openApp();

      await expect(page.getByRole('tab')).toHaveText([/Reisen/, /Buchen/, /Mehr/]);
      await expect(page.getByText('Prag, Tschechien')).toBeVisible();
    });
  });
}

test('a chosen language survives a restart and is saved to the account', async ({
  page,
  account,
  openApp,
}) => {
  await openApp();
  await openMoreRow(page, 'Language');

  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await expect.poll(async () => (await account.call('GET', '/me')).locale).toBe('de');
  await openApp();

  await expect(page.getByRole('tab', { name: 'Reisen' })).toBeVisible();
});

test('signing out revokes the session and leaves no trip on the device', async ({
  page,
  request,
  account,
  openApp,
}) => {
  await account.createTrip();
  await openApp();
  await expect(page.getByText('Spring in Lisbon')).toBeVisible();

  await openMoreRow(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByRole('button', { name: 'Sign in with e-mail' })).toBeVisible();
  const headers = { Authorization: `Bearer ${account.token}` };
  await expect
    .poll(async () => (await request.get(`${API_URL}/me`, { headers })).status())
    .toBe(401);
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain('Lisbon');
});

test('the address of a deleted account starts again with no trips', async ({
  page,
  account,
  openApp,
}) => {
  await account.createTrip();
  await openApp();
  await openMoreRow(page, 'Account:');

  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete permanently' }).click();
  await requestSignInCode(page, account.email);
  await page.keyboard.type(SIGN_IN_CODE);

  await expect(page.getByText('No trips yet')).toBeVisible();
});
