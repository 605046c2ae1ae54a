import { expect, test } from '../support/fixtures';

test('weather and suggestions', async ({ page, account, openApp, capture }) => {
  const { trip } = await account.createItinerary();
  await openApp(`/trips/${trip.id}`);
  await expect(page.getByText('Taxi to Casa do Miradouro')).toBeAttached();
  await capture('destination', { isFullHeight: true });
});

test('weather unavailable', async ({ page, account, openApp, capture }) => {
  const trip = await account.createTrip({
    title: 'Northern lights',
    destinationCity: 'Tromsø',
    destinationLat: 69.65,
    destinationLng: 18.96,
    destinationCountryCode: 'NO',
    destinationTimeZone: 'Europe/Oslo',
  });
  await openApp(`/trips/${trip.id}`);
  await expect(page.getByText('Weather unavailable')).toBeVisible();
  await capture('weather-unavailable');
});
