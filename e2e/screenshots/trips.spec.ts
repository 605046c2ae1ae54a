import { HOUR_MS, toZonedTimestamp } from '../../src/domain/time';
import { getDateFromToday, getTimestamp } from '../support/dates';
import { expect, test } from '../support/fixtures';
import { respondWithError } from '../support/network';

const FULL_HEIGHT = { isFullHeight: true };

// An alert's banner would cover the header in the pictures.
test.beforeEach(async ({ account }) => {
  await account.call('PUT', '/notification-settings', {
    isStatusChangeEnabled: false,
    isGateChangeEnabled: false,
    isCheckinOpenEnabled: false,
    isCancellationEnabled: false,
    isEmailEnabled: false,
  });
});

test('trips with the demo itinerary', async ({ page, context, account, openApp, capture }) => {
  const { segments } = await account.loadDemoData();
  await account.sendFlightEvent(segments[0], { gate: 'B12', terminal: '1' });
  await openApp();
  await expect(page.getByText('On time')).toBeVisible();
  await capture('trips');

  await account.sendFlightEvent(segments[0], { delayMinutes: 50 });
  await expect(page.getByText('Delayed 50 min', { exact: true }).first()).toBeVisible();
  await capture('trips-delayed');

  await context.setOffline(true);
  await expect(page.getByText(/^Offline/)).toBeVisible();
  await capture('trips-offline');
});

test('trips without data', async ({ page, openApp, capture }) => {
  await page.route('**/sync*', () => {});
  await openApp();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('trips-loading');

  await page.route('**/sync*', (route) => route.abort());
  await page.reload();
  await expect(page.getByText('You’re offline')).toBeVisible();
  await capture('trips-offline-without-cache');

  await page.route('**/sync*', respondWithError(500, 'internal_error'));
  await page.reload();
  await expect(page.getByText('We couldn’t load your trips')).toBeVisible();
  await capture('trips-error');

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.reload();
  await expect(page.getByText('No trips yet')).toBeVisible();
  await capture('trips-empty');
});

test('an overnight flight of a past trip', async ({ page, account, openApp, capture }) => {
  const trip = await account.createTrip({
    startDate: getDateFromToday(-6),
    endDate: getDateFromToday(-1),
  });
  const flight = await account.createFlight(trip.id, {
    startAt: toZonedTimestamp(Date.now() - 8 * HOUR_MS, 'Asia/Bangkok'),
    endAt: toZonedTimestamp(Date.now() + 4 * HOUR_MS, 'Europe/Berlin'),
    flight: { carrierCode: 'TG', depIata: 'BKK', arrIata: 'FRA' },
  });
  await account.sendFlightEvent(flight, { status: 'departed' });
  await openApp();
  await expect(page.getByText('In the air')).toBeVisible();
  await capture('trips-overnight-flight');
});

test('trip detail with the demo itinerary', async ({ page, account, openApp, capture }) => {
  const { trip, segments } = await account.loadDemoData();
  await account.sendFlightEvent(segments[0], { gate: 'C4', terminal: '1' });
  await openApp(`/trips/${trip.id}`);
  await expect(page.getByText('Gate C4', { exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: /Lisbon to Frankfurt/ })).toBeAttached();
  await capture('trip-detail', FULL_HEIGHT);

  await page.getByText('Around Lisbon').scrollIntoViewIfNeeded();
  await capture('trip-detail-scrolled');

  await page.getByRole('button', { name: 'Add item' }).click();
  await expect(page.getByRole('button', { name: /^Taxi A ride/ })).toBeInViewport({ ratio: 1 });
  await capture('trip-detail-add-item');
});

test('trip detail with a connection at risk', async ({ page, account, openApp, capture }) => {
  const trip = await account.createTrip({
    title: 'Madeira with the whole family for the flower festival',
    destinationCity: 'Funchal',
    destinationLat: 32.67,
    destinationLng: -16.92,
  });
  const inbound = await account.createFlight(trip.id);
  await account.createFlight(trip.id, {
    startAt: getTimestamp(10, '17:00', 'Europe/Lisbon'),
    endAt: getTimestamp(10, '18:45', 'Europe/Lisbon'),
    flight: { depIata: 'LIS', arrIata: 'FNC', waitlisted: true },
  });
  await account.createSegment(trip.id, { title: 'Quinta do Vale', lat: 32.65, lng: -16.91 });
  const returnFlight = await account.createFlight(trip.id, {
    startAt: getTimestamp(16, '23:10', 'Europe/Lisbon'),
    endAt: getTimestamp(17, '04:15', 'Europe/Berlin'),
    flight: { depIata: 'FNC', arrIata: 'FRA' },
  });
  await account.sendFlightEvent(inbound, { delayMinutes: 50 });
  await account.sendFlightEvent(returnFlight, { status: 'cancelled' });
  await openApp(`/trips/${trip.id}`);
  await expect(page.getByText('Connection at risk')).toBeVisible();
  await capture('trip-detail-connection', FULL_HEIGHT);
});

test('a trip without items', async ({ page, account, openApp, capture }) => {
  await account.createTrip();
  await openApp();
  await expect(page.getByText('Add your first item')).toBeVisible();
  await capture('trips-without-items');

  await page.getByRole('button', { name: /^Spring in Lisbon/ }).click();
  await expect(page.getByText('Nothing planned yet')).toBeVisible();
  await capture('trip-detail-empty');
});

test('a past trip, then deleted elsewhere', async ({ page, account, openApp, capture }) => {
  await account.loadDemoData();
  const { items: trips } = await account.call('GET', '/trips');
  const trip = trips.find(({ endDate }) => endDate < getDateFromToday(0));
  await openApp(`/trips/${trip.id}`);
  await expect(page.getByRole('heading', { name: trip.title })).toBeVisible();
  await capture('trip-detail-past');

  await account.call('DELETE', `/trips/${trip.id}`);
  await expect(page.getByText('This trip is no longer here')).toBeVisible();
  await capture('trip-detail-missing');
});

test('the trip editor', async ({ page, account, openApp, capture }) => {
  await account.loadDemoData();
  await openApp();
  await page.getByRole('button', { name: /^Lisbon by tram/ }).click();
  await page.getByRole('button', { name: 'Edit trip' }).click();
  await expect(page.getByRole('heading', { name: 'Edit trip' })).toBeVisible();
  await capture('trip-editor');

  await page.getByRole('button', { name: 'Delete trip' }).click();
  await expect(page.getByRole('button', { name: 'Cancel' })).toBeInViewport({ ratio: 1 });
  await capture('trip-editor-delete');

  await openApp();
  await page.getByRole('button', { name: 'Create trip' }).click();
  await capture('trip-editor-new');

  await page.getByRole('button', { name: 'Save trip' }).click();
  await expect(page.getByText('Give your trip a title')).toBeVisible();
  await capture('trip-editor-errors');
});

for (const locale of ['de-DE', 'en-US']) {
  test.describe(`on a small phone in ${locale}`, () => {
    test.use({ locale, viewport: { width: 320, height: 640 } });

    test('trips and trip detail', async ({ page, account, openApp, capture }) => {
      const { trip, segments } = await account.loadDemoData();
      await account.sendFlightEvent(segments[0], { gate: 'C4', terminal: '1', delayMinutes: 85 });
      await openApp();
      await expect(page.getByText('Terminal 1 · Gate C4')).toBeVisible();
      await capture(`trips-${locale}`, FULL_HEIGHT);

      await openApp(`/trips/${trip.id}`);
      await expect(page.getByText('Gate C4', { exact: true })).toBeVisible();
      await capture(`trip-detail-${locale}`, FULL_HEIGHT);
    });
  });
}
