import {
  APPROVED_CARD,
  DECLINED_CARD,
  dropPaymentResponse,
  expireOfferAtPayment,
  getOfferCards,
  openPaymentSheet,
  payForFirstOffer,
  searchPrefilledFlights,
  submitCard,
  TIMEOUT_CARD,
} from './support/booking';
import { setBrowserClockToNoon } from './support/dates';
import { expect, test } from './support/fixtures';
import { overrideResponse } from './support/network';

test('acceptance 9: offline, a cached trip opens and "Book taxi" is disabled', async ({
  page,
  context,
  account,
  openApp,
}) => {
  await setBrowserClockToNoon(page);
  await account.createItinerary();
  await openApp();
  await expect(page.getByText('Spring in Lisbon')).toBeVisible();

  await context.setOffline(true);
  await page.getByText('Spring in Lisbon').click();
  await page
    .getByRole('button', { name: /Casa do Miradouro/ })
    .first()
    .click();

  await expect(page.getByText(/^Offline – last updated \d\d:\d\d$/).last()).toBeVisible();
  await expect(page.getByRole('button', { name: /^Book taxi/ })).toBeDisabled();
});

test('acceptance 10: a declined card fails a taxi booking and adds no segment', async ({
  page,
  account,
  openApp,
}) => {
  const { hotel } = await account.createItinerary();
  await openApp(`/segments/${hotel.id}`);
  await page.getByRole('button', { name: 'Book taxi' }).click();

  await payForFirstOffer(page, DECLINED_CARD);

  await expect(page.getByText('Your card was declined')).toBeVisible();
  await expect(page.getByLabel(/^Card number/)).toHaveValue(DECLINED_CARD);
  expect(await account.listBookings()).toMatchObject([
    { kind: 'taxi', state: 'failed', segmentId: null },
  ]);
  expect(await account.listSegments()).toHaveLength(2);
});

test('a taxi is paid with another card after a decline', async ({ page, account, openApp }) => {
  const { hotel } = await account.createItinerary();
  await openApp(`/segments/${hotel.id}`);
  await page.getByRole('button', { name: 'Book taxi' }).click();
  await payForFirstOffer(page, DECLINED_CARD);
  await expect(page.getByText('Your card was declined')).toBeVisible();

  await submitCard(page, APPROVED_CARD);

  await expect(page.getByText('You’re booked')).toBeVisible();
  expect(await account.listBookings()).toMatchObject([{ state: 'paid' }, { state: 'failed' }]);
  expect(await account.listSegments()).toContainEqual(
    expect.objectContaining({ type: 'taxi', endLat: hotel.lat }),
  );
});

test('a paid flight appears in the trip', async ({ page, account, openApp }) => {
  await account.createItinerary();
  await openApp('/book');
  await searchPrefilledFlights(page);

  await payForFirstOffer(page, APPROVED_CARD);

  await expect(page.getByText('You’re booked')).toBeVisible();
  const [{ providerRef, details }] = await account.listBookings();
  await expect(page.getByText(providerRef)).toBeVisible();
  await page.getByRole('button', { name: 'View in trip' }).click();
  const { carrierCode, flightNumber } = details.outbound;
  await expect(page.getByText(`${carrierCode} ${flightNumber}`).last()).toBeVisible();
});

test('a paid hotel can start a new trip', async ({ page, account, openApp }) => {
  const existingTrip = await account.createTrip();
  await openApp('/book');
  await page.getByRole('radio', { name: 'Hotels' }).click();
  await expect(page.getByRole('button', { name: /^City, Lisbon/ })).toBeVisible();
  await page.getByRole('button', { name: 'Search hotels' }).click();
  await getOfferCards(page).first().click();
  await page.getByRole('button', { name: 'Add to trip, Spring in Lisbon' }).click();
  await page.getByRole('radio', { name: /New trip/ }).click();

  await openPaymentSheet(page);
  await submitCard(page, APPROVED_CARD);

  await page.getByRole('button', { name: 'View in trip' }).click();
  await expect(
    page.getByRole('button', { name: /Check-in.*Sample|Sample.*Check-in/ }),
  ).toBeVisible();
  const [hotel] = await account.listSegments();
  expect(hotel.tripId).not.toBe(existingTrip.id);
});

test('an expired offer returns to fresh results with "Price changed"', async ({
  page,
  account,
  openApp,
}) => {
  await account.createItinerary();
  await expireOfferAtPayment(page, account);
  await openApp('/book');
  await searchPrefilledFlights(page);

  await payForFirstOffer(page, APPROVED_CARD);

  await expect(page.getByText('Price changed')).toBeVisible();
  await payForFirstOffer(page, APPROVED_CARD);
  await expect(page.getByText('You’re booked')).toBeVisible();
});

test('a gateway timeout is confirmed by the worker', async ({ page, account, openApp }) => {
  await account.createItinerary();
  await openApp('/book');
  await page.getByRole('radio', { name: 'Taxi' }).click();

  await payForFirstOffer(page, TIMEOUT_CARD);

  await expect(page.getByText('Confirming your payment')).toBeVisible();
  await expect(page.getByText('You’re booked')).toBeVisible({ timeout: 60_000 });
});

test('a lost response makes one booking', async ({ page, account, openApp }) => {
  await account.createItinerary();
  await dropPaymentResponse(page);
  await openApp('/book');
  await searchPrefilledFlights(page);
  await payForFirstOffer(page, APPROVED_CARD);

  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByText('You’re booked')).toBeVisible();
  expect(await account.listBookings()).toHaveLength(1);
});

test('a restart after a lost response does not charge again unasked', async ({
  page,
  account,
  openApp,
}) => {
  await account.createItinerary();
  await dropPaymentResponse(page);
  await openApp('/book');
  await searchPrefilledFlights(page);
  await getOfferCards(page).first().click();
  await openPaymentSheet(page);
  // The device does not learn of the booking, so only the server can refuse the second payment.
  await page.route('**/sync*', overrideResponse({ bookings: [] }));
  await submitCard(page, APPROVED_CARD);
  await expect(page.getByText('We lost the connection')).toBeVisible();

  await openApp('/book');
  await searchPrefilledFlights(page);
  await payForFirstOffer(page, APPROVED_CARD);

  await expect(page.getByText('You’ve already booked this')).toBeVisible();
  expect(await account.listBookings()).toHaveLength(1);
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('"Find another flight" searches the route of a cancelled flight', async ({
  page,
  account,
  openApp,
}) => {
  const { flight } = await account.createItinerary();
  await account.sendFlightEvent(flight, { status: 'cancelled' });
  await openApp(`/segments/${flight.id}`);

  await page.getByRole('button', { name: 'Find another flight' }).click();

  await expect(
    page.getByRole('button', { name: /^Frankfurt to Lisbon.*Change search/ }),
  ).toBeVisible();
  await expect(getOfferCards(page).first()).toBeVisible();
});
