import type { Route } from '@playwright/test';

import {
  APPROVED_CARD,
  DECLINED_CARD,
  dropPaymentResponse,
  expireOfferAtPayment,
  getOfferCards,
  payForFirstOffer,
  searchPrefilledFlights,
  submitCard,
} from '../support/booking';
import { getDateFromToday } from '../support/dates';
import { expect, test } from '../support/fixtures';
import { overrideResponse, respondWithError } from '../support/network';

test('booking a flight', async ({ page, account, openApp, capture }) => {
  await account.createItinerary();
  await openApp('/book');
  await searchPrefilledFlights(page);
  await expect(getOfferCards(page).first()).toBeVisible();
  await capture('book-flights');

  await page.getByRole('button', { name: /Change search/ }).click();
  await page.getByRole('radio', { name: 'Return' }).click();
  await page.getByRole('button', { name: 'Increase Passengers' }).click();
  await capture('book-flights-form');
  await searchPrefilledFlights(page);
  await expect(getOfferCards(page).first()).toBeVisible();
  await capture('book-flights-return');

  await getOfferCards(page).first().click();
  await page.getByRole('textbox', { name: /Passenger 1/ }).fill('First Traveller');
  await page.getByRole('button', { name: 'Continue to payment' }).click();
  await expect(page.getByText('Enter the full name')).toBeVisible();
  await capture('checkout-flight', { isFullHeight: true });

  await page.getByRole('textbox', { name: /Passenger 2/ }).fill('Second Traveller');
  await page.getByRole('button', { name: 'Continue to payment' }).click();
  await page.getByRole('button', { name: /^Pay / }).click();
  await expect(page.getByText('Check the card number')).toBeVisible();
  await capture('checkout-card-errors');

  await submitCard(page, APPROVED_CARD);
  await expect(page.getByText('You’re booked')).toBeVisible();
  await capture('booking-confirmation-flight');
});

test('booking a hotel', async ({ page, account, openApp, capture }) => {
  await account.createItinerary();
  await expireOfferAtPayment(page, account);
  await openApp('/book');
  await page.getByRole('radio', { name: 'Hotels' }).click();
  await expect(page.getByRole('button', { name: /^City, Lisbon/ })).toBeVisible();
  await capture('book-hotels-form');
  await page.getByRole('button', { name: 'Search hotels' }).click();
  await expect(getOfferCards(page).first()).toBeVisible();
  await capture('book-hotels');

  await payForFirstOffer(page, APPROVED_CARD);
  await expect(page.getByText('Price changed')).toBeVisible();
  await expect(getOfferCards(page).first()).toBeVisible();
  await capture('book-price-changed');

  await getOfferCards(page).first().click();
  await page.getByRole('button', { name: /^Add to trip/ }).click();
  await expect(page.getByRole('radio', { name: /New trip/ })).toBeInViewport({ ratio: 1 });
  await capture('checkout-trip-picker');
});

test('booking a taxi', async ({ page, account, openApp, capture }) => {
  const { hotel } = await account.createItinerary();
  await openApp(`/segments/${hotel.id}`);
  await page.getByRole('button', { name: 'Book taxi' }).click();
  await expect(getOfferCards(page).first()).toBeVisible();
  await capture('taxi-booking');

  await payForFirstOffer(page, DECLINED_CARD);
  await expect(page.getByText('Your card was declined')).toBeVisible();
  await capture('checkout-declined');

  await dropPaymentResponse(page);
  await submitCard(page, APPROVED_CARD);
  await expect(page.getByText('We lost the connection')).toBeVisible();
  await capture('checkout-unanswered');

  await page.route('**/bookings{,/*}', overrideResponse({ state: 'pending' }));
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText('Confirming your payment')).toBeVisible();
  await capture('checkout-pending');

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await expect(page.getByText('You’re booked')).toBeVisible();
  await capture('booking-confirmation-taxi');
});

test('the booking list', async ({ page, context, account, openApp, capture }) => {
  const { trip } = await account.createItinerary();
  await openApp('/more');
  await page.getByRole('button', { name: /^Bookings/ }).click();
  await expect(page.getByText('No bookings yet')).toBeVisible();
  await capture('bookings-empty');

  const departureDate = getDateFromToday(10);
  const overrides = [
    { state: 'cancelled' },
    { state: 'failed' },
    { state: 'pending', providerRef: null, segmentId: null },
    { state: 'paid' },
  ];
  for (const destination of ['CDG', 'HND', 'JFK', 'LIS']) {
    const query = new URLSearchParams({ origin: 'FRA', destination, departureDate });
    const [offer] = (await account.call('GET', `/offers/flights?${query}`)).items;
    const number = (destination === 'HND' ? DECLINED_CARD : APPROVED_CARD).replaceAll(' ', '');
    const { token } = await account.call('POST', '/dev/payment-tokens', { number });
    await account.call('POST', '/bookings', {
      idempotencyKey: crypto.randomUUID(),
      offerId: offer.id,
      tripId: trip.id,
      paymentToken: token,
      travellerNames: ['Test Traveller'],
    });
  }
  await page.route('**/sync*', async (route) => {
    const response = await route.fetch({ url: route.request().url().split('?')[0] });
    const json = await response.json();
    json.bookings = json.bookings.map((booking, index) => ({ ...booking, ...overrides[index] }));
    await route.fulfill({ response, json });
  });
  await openApp('/more');
  await page.getByRole('button', { name: /^Bookings/ }).click();
  await expect(page.getByText('Cancelled', { exact: true })).toBeVisible();
  await capture('bookings');

  await page.getByRole('button', { name: /Lisbon.*Paid/ }).click();
  await expect(page.getByText(/^Paid on/)).toBeVisible();
  await capture('booking-paid');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: /Cancelled/ }).click();
  await expect(page.getByText('Cancelled by the provider')).toBeVisible();
  await capture('booking-cancelled');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: /Failed/ }).click();
  await expect(page.getByText('Your card was declined')).toBeVisible();
  await capture('booking-failed');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: /Confirming/ }).click();
  await expect(page.getByText('Confirming your payment')).toBeVisible();
  await capture('booking-pending');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.unrouteAll({ behavior: 'ignoreErrors' });

  await context.setOffline(true);
  await expect(page.getByText(/^Offline – last updated/).last()).toBeVisible();
  await capture('bookings-offline');
});

test('the booking list before the first sync', async ({ page, openApp, capture }) => {
  const failSync = respondWithError(500, 'internal_error');
  const heldSyncs: Route[] = [];
  await page.route('**/sync*', (route) => void heldSyncs.push(route));
  await openApp('/more');
  await page.getByRole('button', { name: /^Bookings/ }).click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('bookings-loading');

  await page.route('**/sync*', failSync);
  await Promise.all(heldSyncs.map(failSync));
  await expect(page.getByText('We couldn’t load your bookings.')).toBeVisible();
  await capture('bookings-error');

  await page.route('**/sync*', (route) => route.abort());
  await openApp('/more');
  await page.getByRole('button', { name: /^Bookings/ }).click();
  await expect(page.getByText(/^Your bookings will appear/)).toBeVisible();
  await capture('bookings-offline-empty');
});

test('a duplicate booking', async ({ page, account, openApp, capture }) => {
  await account.createItinerary();
  await page.route('**/bookings', respondWithError(409, 'duplicate_booking'));
  await openApp('/book');
  await searchPrefilledFlights(page);
  await payForFirstOffer(page, APPROVED_CARD);
  await expect(page.getByText('You’ve already booked this')).toBeVisible();
  await capture('checkout-duplicate');
});

test('searches without results', async ({ page, context, account, openApp, capture }) => {
  await account.createItinerary();
  const searches = [];
  await page.route('**/offers/flights*', (route) => void searches.push(route));
  await openApp('/book');
  await searchPrefilledFlights(page);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('book-loading');

  await respondWithError(503, 'offers_unavailable')(searches[0]);
  await expect(page.getByText('We couldn’t load offers')).toBeVisible();
  await capture('book-error');

  await page.route('**/offers/flights*', overrideResponse({ items: [] }));
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText('No flights found')).toBeVisible();
  await capture('book-empty');

  await page.getByRole('button', { name: 'Change search', exact: true }).click();
  await context.setOffline(true);
  await expect(page.getByText('Booking needs a connection')).toBeVisible();
  await capture('book-offline');
});

test('forms without a trip', async ({ page, openApp, capture }) => {
  await openApp('/book');
  await page.getByRole('button', { name: 'Search flights' }).click();
  await expect(page.getByText('Choose a date')).toBeVisible();
  await capture('book-flights-errors');

  await page.getByRole('radio', { name: 'Taxi' }).click();
  await capture('book-taxi-empty');
});

test('checkout without a payment gateway', async ({ page, account, openApp, capture }) => {
  await account.createItinerary();
  await page.route('**/capabilities', overrideResponse({ paymentTokenizationUrl: null }));
  await openApp('/book');
  await searchPrefilledFlights(page);
  await getOfferCards(page).first().click();
  await expect(page.getByText('Booking isn’t available yet')).toBeVisible();
  await capture('checkout-unavailable');
});

test.describe('in German on a narrow phone', () => {
  test.use({ locale: 'de-DE', viewport: { width: 320, height: 640 } });

  test('booking', async ({ page, account, openApp, capture }) => {
    const firstOffer = page.getByRole('button', { name: /\d\s€/ }).first();
    await account.createItinerary();
    await openApp('/book');
    await page.getByRole('radio', { name: 'Hin und zurück' }).click();
    await expect(page.getByRole('button', { name: /^Nach, LIS/ })).toBeVisible();
    await capture('book-german-form');
    await page.getByRole('button', { name: 'Flüge suchen' }).click();
    await expect(firstOffer).toBeVisible();
    await capture('book-german-flights');

    await page.getByRole('radio', { name: 'Hotels' }).click();
    await page.getByRole('button', { name: 'Hotels suchen' }).click();
    await expect(firstOffer).toBeVisible();
    await capture('book-german-hotels');

    await page.getByRole('radio', { name: 'Taxi' }).click();
    await firstOffer.scrollIntoViewIfNeeded();
    await capture('book-german-taxi');

    await firstOffer.click();
    await page.getByRole('textbox', { name: 'Vollständiger Name' }).fill('Test Traveller');
    await capture('checkout-german');
    await page.getByRole('button', { name: 'Weiter zur Zahlung' }).click();
    await page.getByRole('button', { name: /bezahlen$/ }).click();
    await expect(page.getByText('Prüfe die Kartennummer')).toBeVisible();
    await capture('checkout-german-payment');
  });
});
