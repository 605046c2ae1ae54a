import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';

test.use({ expectedConsoleError: /^TypeError: Cannot read properties of null/ });

test('a screen that fails to render', async ({ page, account, openApp, capture }) => {
  const trip = await account.createTrip();
  await page.route(`${API_URL}/weather*`, (route) => route.fulfill({ json: { items: null } }));
  await openApp(`/trips/${trip.id}`);
  await expect(page.getByText('Your saved trips are safe.')).toBeVisible();
  await capture('crash');
});
