import { expect, test } from './support/fixtures';

test('acceptance 7: Check in opens the link of the flight in the browser', async ({
  page,
  context,
  account,
  openApp,
}) => {
  const checkinUrl = 'https://airline.example/check-in';
  await context.route(checkinUrl, (route) => route.fulfill({ body: 'Check-in' }));
  const trip = await account.createTrip();
  const flight = await account.createFlight(trip.id, { flight: { checkinUrl } });
  await openApp(`/segments/${flight.id}`);

  const navigation = context.waitForEvent('request', (request) => request.url() === checkinUrl);
  await page.getByRole('button', { name: 'Check in' }).click();

  expect((await navigation).isNavigationRequest()).toBe(true);
});

test('a suggested sight opens on the map', async ({ page, openNewTrip }) => {
  await openNewTrip();

  await page.getByRole('button', { name: /Castelo de São Jorge/ }).click();

  await expect(
    page.getByRole('button', { name: 'Directions to Castelo de São Jorge' }),
  ).toBeVisible();
});

test('a suggested ride opens Taxi Booking with both stops', async ({ page, account, openApp }) => {
  const { trip } = await account.createItinerary();
  await openApp(`/trips/${trip.id}`);

  await page.getByRole('button', { name: /Taxi to Casa do Miradouro/ }).click();

  await expect(page.getByRole('button', { name: /^Pick-?up, Lisbon/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Drop-off, Casa do Miradouro/ })).toBeVisible();
});
