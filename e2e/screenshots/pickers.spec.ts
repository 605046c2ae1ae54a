import { expect, test } from '../support/fixtures';

test('the calendar and the time picker', async ({ page, account, openApp, capture }) => {
  const trip = await account.createTrip();
  const flight = await account.createFlight(trip.id);
  await openApp(`/segments/${flight.id}`);
  await page.getByRole('button', { name: /^Edit/ }).click();

  await page.getByRole('button', { name: /^Departure date/ }).click();
  await expect(page.getByRole('button', { name: 'Next month' })).toBeInViewport();
  await capture('calendar');

  await page.getByRole('button', { name: /, selected$/ }).click();
  await page.getByRole('button', { name: /^Time/ }).first().click();
  await expect(page.getByRole('button', { name: 'Done' })).toBeInViewport();
  await capture('time-picker');
});
