import { createTrackedFlight, expectGate } from '../support/alerts';
import { openMoreRow, pressButton } from '../support/controls';
import { getTimestamp } from '../support/dates';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { addFlight } from '../support/flightEditor';
import { disconnectServer } from '../support/network';
import { renameTrip } from '../support/tripEditor';

test('the banner and the inbox', async ({ page, account, openApp, capture }) => {
  const flight = await createTrackedFlight(account);
  const returnFlight = await account.createFlight(flight.tripId, {
    startAt: getTimestamp(14, '16:40', 'Europe/Lisbon'),
    endAt: getTimestamp(14, '20:50', 'Europe/Berlin'),
    flight: { depIata: 'LIS', arrIata: 'FRA' },
  });
  await account.sendFlightEvent(flight, { delayMinutes: 20 });
  await account.sendFlightEvent(flight, { delayMinutes: 0 });
  const { notifications } = await account.call('GET', '/sync');
  await account.call('POST', '/notifications/reads', { ids: notifications.map(({ id }) => id) });
  await account.sendFlightEvent(returnFlight, { status: 'cancelled' });
  await openApp(`/segments/${flight.id}`);
  await expectGate(page, 'B12');

  await account.sendFlightEvent(flight, { gate: 'C4', delayMinutes: 35 });
  await expect(page.getByRole('button', { name: 'Dismiss alert' })).toBeVisible();
  await capture('alert-banner');

  await openApp();
  await pressButton(page, /^Alerts/);
  await expect(page.getByRole('heading', { name: 'Earlier' })).toBeVisible();
  await capture('alerts');
});

test('an empty inbox and the notification settings', async ({
  page,
  context,
  openApp,
  capture,
}) => {
  await openApp();
  await pressButton(page, /^Alerts/);
  await expect(page.getByText('No alerts yet')).toBeVisible();
  await capture('alerts-empty');

  await pressButton(page, 'Notification settings');
  await page.getByRole('switch', { name: 'Check-in reminder' }).click();
  await capture('notification-settings');

  await context.setOffline(true);
  await expect(page.getByRole('switch', { name: 'Cancellations' })).toBeDisabled();
  await capture('notification-settings-offline');
});

test('notification settings that are loading, then fail', async ({ page, openApp, capture }) => {
  const heldRoutes = [];
  await page.route(`${API_URL}/notification-settings`, (route) => heldRoutes.push(route));
  await openApp();
  await openMoreRow(page, 'Notification settings');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('notification-settings-loading');

  await Promise.all(heldRoutes.map((route) => route.abort()));
  await expect(page.getByText('Couldn’t load your settings')).toBeVisible();
  await capture('notification-settings-error');
});

test.describe('before permission is granted', () => {
  test.use({ previewSettings: { notificationPermission: 'undetermined' } });

  test('the prompt, then "Alerts off"', async ({ page, openNewTrip, capture }) => {
    await openNewTrip();
    await addFlight(page, '573');
    await expect(page.getByRole('button', { name: 'Not now' })).toBeInViewport();
    await capture('alert-permission');

    await pressButton(page, 'Not now');
    await pressButton(page, 'Back');
    await openMoreRow(page, 'Notification settings');
    await expect(page.getByRole('switch', { name: 'Cancellations' })).toBeVisible();
    await capture('notification-settings-alerts-off', { isFullHeight: true });
  });
});

test('a pending edit, then its conflict', async ({ page, account, openApp, capture }) => {
  const { tripId } = await createTrackedFlight(account);
  const trip = await account.call('GET', `/trips/${tripId}`);
  await openApp(`/trips/${tripId}`);
  await expect(page.getByRole('button', { name: 'Edit trip' })).toBeVisible();
  await disconnectServer(page);
  await renameTrip(page, 'Lisbon with friends');
  await pressButton(page, 'Back');
  await capture('edit-pending');

  await account.call('PUT', `/trips/${tripId}`, { ...trip, updatedAt: new Date().toISOString() });
  await page.unrouteAll();
  await page.reload();
  await expect(page.getByRole('button', { name: 'Reopen my version' })).toBeVisible();
  await capture('edit-rejected');
});

test('an item whose trip was deleted', async ({ page, account, openApp, capture }) => {
  const trip = await account.createTrip();
  await account.createTrip({ title: 'Porto weekend', destinationCity: 'Porto' });
  await openApp(`/trips/${trip.id}`);
  await expect(page.getByRole('button', { name: 'Edit trip' })).toBeVisible();
  await page.route(`${API_URL}/segments`, (route) => route.abort());
  await addFlight(page, '8123');
  await account.call('DELETE', `/trips/${trip.id}`);
  await page.unrouteAll();
  await openApp();
  await expect(page.getByText(/^Its trip no longer exists/)).toBeVisible();
  await capture('edit-without-trip');

  await pressButton(page, 'Reopen my version');
  await expect(page.getByText('Add to which trip?')).toBeVisible();
  await capture('edit-trip-choice');
});

test('a corrupt cache', async ({ page, account, openApp, capture }) => {
  const trip = await account.createTrip();
  await openApp();
  await expect(page.getByText(trip.title)).toBeVisible();
  await page.evaluate((tripId) => {
    const key = Object.keys(localStorage).find((name) => name.endsWith(`trips:${tripId}`));
    localStorage.setItem(key, '{');
  }, trip.id);

  await page.reload();

  await expect(page.getByText(trip.title)).toBeVisible();
  await expect(page.getByText('Offline copy damaged')).toBeVisible();
  await capture('storage-fault');
});
