import { getButton } from '../support/controls';
import { getTimestamp } from '../support/dates';
import { expect, test } from '../support/fixtures';
import { IN_LISBON, openHotel } from '../support/map';

const IN_BERLIN = { latitude: 52.52, longitude: 13.405 };
const UNPINNED = { lat: null, lng: null, address: 'Beco das Andorinhas Perdidas 7, Lisboa' };

test.describe('in Lisbon', () => {
  test.use({ geolocation: IN_LISBON, permissions: ['geolocation'] });

  test('the trip map', async ({ page, account, openApp, capture }) => {
    const trip = await account.createTrip();
    await account.createFlight(trip.id);
    await account.createSegment(trip.id, {
      type: 'car',
      title: 'Castilho Car Hire',
      startAt: getTimestamp(11, '10:00', 'Europe/Lisbon'),
      address: 'Rua Castilho 40, 1250-071 Lisboa, Portugal',
      lat: 38.7228,
      lng: -9.1517,
    });
    await account.createSegment(trip.id, {
      type: 'taxi',
      title: 'Taxi to the hotel',
      startAt: getTimestamp(10, '16:20', 'Europe/Lisbon'),
      endAt: null,
      endTimeZone: null,
      address: 'Lisbon Airport, Terminal 1',
      lat: 38.7696,
      lng: -9.1283,
      endAddress: 'Rua de São Tomé 52, Lisboa',
      endLat: 38.7133,
      endLng: -9.1303,
    });
    const hotel = await account.createSegment(trip.id);
    await openApp(`/segments/${hotel.id}`);
    await getButton(page, 'Open full-screen map').click();
    await expect(page.getByRole('img', { name: 'Your location' })).toBeVisible();
    await capture('trip-map');

    await getButton(page, 'Show all places').click();
    await expect(getButton(page, /^Lisbon.*5 items/)).toBeVisible();
    await capture('trip-map-all');

    await page.getByRole('radio').nth(1).click();
    await getButton(page, 'Show satellite view').click();
    await capture('trip-map-satellite');
  });

  test('a route to a hotel', async ({ page, account, openApp, capture }) => {
    await openHotel({ account, openApp });
    await getButton(page, 'Directions').click();
    await expect(page.getByRole('radio', { name: /^Walking, / })).toBeVisible();
    await capture('route');

    await page.getByRole('radio', { name: /^Public transport/ }).click();
    await getButton(page, /^Show \d+ steps/).click();
    await expect(getButton(page, 'Hide steps')).toBeVisible();
    await capture('route-steps');

    await getButton(page, /Change the start/).click();
    await expect(getButton(page, 'Cancel')).toBeInViewport({ ratio: 1 });
    await capture('route-change-start');
  });

  test('a route to a flight', async ({ page, account, openApp, capture }) => {
    const trip = await account.createTrip();
    const flight = await account.createFlight(trip.id, {
      startAt: getTimestamp(14, '16:00', 'Europe/Lisbon'),
      endAt: getTimestamp(14, '20:10', 'Europe/Berlin'),
      flight: { depIata: 'LIS', arrIata: 'FRA' },
    });
    await openApp(`/segments/${flight.id}`);
    await getButton(page, 'Directions').click();
    await expect(page.getByText(/before the scheduled departure/)).toBeVisible();
    await capture('route-flight');

    await getButton(page, /Switch to the other end/).click();
    await expect(page.getByText('No route found')).toBeVisible();
    await capture('route-none');
  });

  test('a route that loads, then fails', async ({ page, account, openApp, capture }) => {
    const requests = [];
    await page.route('**/routes?*', (request) => requests.push(request));
    await openHotel({ account, openApp });
    await getButton(page, 'Directions').click();
    await expect.poll(() => requests.length).toBe(3);
    await capture('route-loading');

    await Promise.all(requests.map((request) => request.abort()));
    await expect(getButton(page, 'Try again')).toBeVisible();
    await capture('route-error');
  });

  test('an estimate without transit', async ({ page, account, openApp, capture }) => {
    await page.route('**/routes?*', async (request) => {
      const response = await request.fetch();
      const route = await response.json();
      const points = [route.points[0], route.points.at(-1)];
      await request.fulfill(
        request.request().url().includes('mode=transit')
          ? { response, status: 422, json: { code: 'mode_unavailable', message: '', fields: {} } }
          : { response, json: { ...route, points, steps: [], summary: null, isEstimate: true } },
      );
    });
    await openHotel({ account, openApp });
    await getButton(page, 'Directions').click();
    await expect(page.getByText(/estimated from the distance/)).toBeVisible();
    await capture('route-estimate');

    await page.getByRole('radio', { name: 'Public transport' }).click();
    await capture('route-mode-unavailable');
  });

  test('offline', async ({ page, context, account, openApp, capture }) => {
    await openHotel({ account, openApp });
    await getButton(page, 'Directions').click();
    await expect(page.getByRole('radio', { name: /^Walking, / })).toBeVisible();
    await context.setOffline(true);
    await expect(page.getByText(/loaded earlier/)).toBeVisible();
    await capture('route-connection-lost');

    await getButton(page, 'Back').click();
    await getButton(page, 'Open full-screen map').click();
    await expect(page.getByText('No map while you’re offline')).toBeVisible();
    await capture('trip-map-offline');

    await getButton(page, /^Directions to Frankfurt/).click();
    await expect(page.getByText('Directions need a connection')).toBeVisible();
    await capture('route-offline');
  });
});

test.describe('at home', () => {
  test.use({ geolocation: IN_BERLIN, permissions: ['geolocation'] });

  test('a route from the arrival airport', async ({ page, account, openApp, capture }) => {
    await openHotel({ account, openApp });
    await getButton(page, 'Directions').click();
    await expect(page.getByRole('radio', { name: /^Walking, / })).toBeVisible();
    await capture('route-remote');
  });
});

test('location denied', async ({ page, context, account, openApp, capture }) => {
  await context.grantPermissions([]);
  await openHotel({ account, openApp });
  await getButton(page, 'Directions').click();
  await expect(getButton(page, 'Allow location in Settings')).toBeInViewport({ ratio: 1 });
  await capture('route-denied');
});

test('the map of a trip without items', async ({ page, account, openApp, capture }) => {
  const trip = await account.createTrip();
  const hotel = await account.createSegment(trip.id);
  await openApp(`/segments/${hotel.id}`);
  await getButton(page, 'Open full-screen map').click();
  await account.call('DELETE', `/segments/${hotel.id}`);
  await expect(page.getByText('No places yet')).toBeVisible();
  await capture('trip-map-empty');
});

test('the address card', async ({ page, account, openApp, capture }) => {
  await openHotel({ account, openApp });
  await getButton(page, 'Address card').click();
  await expect(page.getByText(/Show this to your driver/)).toBeVisible();
  await capture('address-card');
});

test('a flight across the Pacific', async ({ page, account, openApp, capture }) => {
  const trip = await account.createTrip();
  const flight = await account.createFlight(trip.id, {
    flight: { depIata: 'AKL', arrIata: 'HNL' },
  });
  await openApp(`/segments/${flight.id}`);
  await expect(page.getByTestId('flight-line')).toBeVisible();
  await capture('segment-map-flight');

  await page.getByRole('radio', { name: 'HNL' }).click();
  await capture('segment-map-airport');
});

test('a hotel without a pin', async ({ page, account, openApp, capture }) => {
  await openHotel({ account, openApp }, UNPINNED);
  await expect(page.getByText('Not on the map yet')).toBeVisible();
  await capture('segment-map-unpinned');

  await getButton(page, 'Directions').click();
  await expect(page.getByText(/Put a pin on this place/)).toBeVisible();
  await capture('route-unpinned');
});

test.describe('without a Maps key', () => {
  test.use({ previewSettings: { mapState: 'unavailable' } });

  test('the fallback card', async ({ page, account, openApp, capture }) => {
    await openHotel({ account, openApp });
    await expect(getButton(page, 'Open in Maps')).toBeVisible();
    await capture('segment-map-unavailable');
  });
});

test.describe('in German', () => {
  test.use({
    locale: 'de-DE',
    geolocation: IN_BERLIN,
    permissions: ['geolocation'],
    viewport: { width: 320, height: 568 },
  });

  test('a small screen', async ({ page, account, openApp, capture }) => {
    await openHotel({ account, openApp });
    await getButton(page, 'Adresskarte').click();
    await capture('address-card-german');

    await getButton(page, 'Schließen').click();
    await getButton(page, 'Karte im Vollbild öffnen').click();
    await expect(getButton(page, 'Route zu Casa do Miradouro')).toBeInViewport({ ratio: 1 });
    await capture('trip-map-german');

    await getButton(page, 'Route zu Casa do Miradouro').click();
    await expect(page.getByRole('radio', { name: /^Zu Fuß, / })).toBeVisible();
    await capture('route-german');
  });
});
