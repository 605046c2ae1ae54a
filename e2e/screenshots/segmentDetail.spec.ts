import { getTimestamp } from '../support/dates';
import { expect, test } from '../support/fixtures';

const FULL_HEIGHT = { isFullHeight: true };

test('a flight from on time to landed', async ({ page, account, openApp, capture }) => {
  const { segments } = await account.loadDemoData();
  const [flight] = segments;
  await account.sendFlightEvent(flight, { gate: 'B12', terminal: '1' });
  await openApp(`/segments/${flight.id}`);
  await expect(page.getByText(/^On time/).last()).toBeVisible();
  await capture('flight-on-time');

  await account.sendFlightEvent(flight, { gate: 'C4' });
  await account.sendFlightEvent(flight, { delayMinutes: 25 });
  await page.reload();
  await expect(page.getByRole('group', { name: 'Gate C4, was B12' })).toBeVisible();
  await capture('flight-delayed', FULL_HEIGHT);

  for (const [status, title] of [
    ['boarding', 'Boarding'],
    ['departed', 'In the air'],
    ['landed', 'Landed'],
  ]) {
    await account.sendFlightEvent(flight, { status });
    await expect(
      page.getByText(title, { exact: true }).filter({ visible: true }).first(),
    ).toBeVisible();
    await capture(`flight-${status}`);
  }
});

test('a cancelled, waitlisted flight', async ({ page, account, openApp, capture }) => {
  const trip = await account.createTrip();
  const flight = await account.createFlight(trip.id, {
    bookingRef: 'X7K2QP',
    flight: { waitlisted: true, mealPref: 'Vegetarian' },
  });
  await account.sendFlightEvent(flight, { status: 'cancelled' });
  await openApp(`/segments/${flight.id}`);
  await expect(page.getByText('CANCELLED', { exact: true })).toBeVisible();
  await capture('flight-cancelled', FULL_HEIGHT);
});

test('a flight that is not tracked yet', async ({ page, account, openApp, capture }) => {
  const trip = await account.createTrip();
  const flight = await account.createFlight(trip.id);
  await openApp(`/segments/${flight.id}`);
  await expect(page.getByText(/Live status starts/)).toBeVisible();
  await capture('flight-scheduled');

  await page.getByRole('button', { name: 'Delete flight' }).click();
  await expect(page.getByRole('button', { name: 'Delete', exact: true })).toBeVisible();
  await capture('flight-delete');
});

for (const type of ['hotel', 'car', 'taxi']) {
  test(`a ${type}`, async ({ page, account, openApp, capture }) => {
    const { segments } = await account.loadDemoData();
    await openApp(`/segments/${segments.find((segment) => segment.type === type).id}`);
    await expect(page.getByRole('button', { name: 'Address card' })).toBeVisible();
    await capture(`${type}-detail`, FULL_HEIGHT);
  });
}

test('a hotel offline', async ({ page, context, account, openApp, capture }) => {
  const trip = await account.createTrip();
  const hotel = await account.createSegment(trip.id, {
    startAt: getTimestamp(11, '15:00', 'Europe/Lisbon'),
  });
  await openApp(`/segments/${hotel.id}`);
  await expect(page.getByRole('button', { name: 'Book taxi' })).toBeEnabled();
  await context.setOffline(true);
  await expect(page.getByRole('button', { name: 'Book taxi' })).toBeDisabled();
  await capture('hotel-offline');
});

test('a deleted segment', async ({ page, openApp, capture }) => {
  await openApp('/segments/00000000-0000-4000-8000-000000000000');
  await expect(page.getByText('This item is gone')).toBeVisible();
  await capture('segment-missing');
});
