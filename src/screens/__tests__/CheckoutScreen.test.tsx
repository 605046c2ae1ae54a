import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Trip } from '../../domain/models';
import { buildBooking, buildOffer } from '../../testing/bookingFactories';
import { buildTrip, TRIP_ID } from '../../testing/factories';
import { FakeServer } from '../../testing/FakeServer';
import { freezeClock } from '../../testing/freezeClock';
import { AIRPORTS, LISBON } from '../../testing/locations';
import { renderScreen, type RenderOptions } from '../../testing/renderWithApp';

const CARD_NUMBER = '4242424242424242';
const offer = buildOffer();
const declinedBooking = buildBooking({ state: 'failed', failureCode: 'card_declined' });

let server: FakeServer;

beforeEach(() => {
  freezeClock('2027-04-01T12:00:00Z');
  server = new FakeServer()
    .on('POST /tokens', () => ({ token: 'payment-token' }))
    .on('POST /bookings', () => buildBooking());
});

function renderCheckout(options: RenderOptions = {}) {
  const search = {
    kind: 'flight',
    origin: AIRPORTS.FRA,
    destination: AIRPORTS.LIS,
    departureDate: '2027-05-10',
    returnDate: null,
    passengerCount: 1,
  } as const;
  const selection = { search, offer, destination: LISBON, isSample: false };
  return renderScreen('Checkout', selection, { server, trips: [buildTrip()], ...options });
}

async function fillForms(cardNumber = CARD_NUMBER) {
  fireEvent.changeText(screen.getByLabelText('Full name'), '  Test   Traveller ');
  fireEvent.press(
    await screen.findByRole('button', { name: 'Continue to payment', disabled: false }),
  );
  fireEvent.changeText(await screen.findByLabelText(/^Card number/), cardNumber);
  fireEvent.changeText(screen.getByLabelText('Expiry'), '1235');
  fireEvent.changeText(screen.getByLabelText('Security code'), '123');
}

const pressPay = () => fireEvent.press(screen.getByRole('button', { name: 'Pay €148.00' }));
const listBookingBodies = () => server.findRequests('POST /bookings').map(({ body }) => body);
const listServerTripIds = () => server.database.listRecords<Trip>('trips').map(({ id }) => id);

test('pays with a token, and sends the card to the gateway only', async () => {
  await renderCheckout();
  await fillForms();

  pressPay();

  expect(await screen.findByText('X7K2QP')).toBeOnTheScreen();
  expect(listBookingBodies()).toEqual([
    {
      offerId: offer.id,
      tripId: TRIP_ID,
      travellerNames: ['Test Traveller'],
      allowsDuplicate: false,
      paymentToken: 'payment-token',
      idempotencyKey: expect.any(String),
    },
  ]);
});

test('two presses of Pay make one request', async () => {
  await renderCheckout();
  await fillForms();

  pressPay();
  pressPay();

  await screen.findByText('You’re booked');
  expect(listBookingBodies()).toHaveLength(1);
});

test('a request without a response is repeated under the same key', async () => {
  server.refuse('POST /bookings', 504, 'gateway_timeout');
  await renderCheckout();
  await fillForms();
  pressPay();
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  server.on('POST /bookings', () => buildBooking());

  fireEvent.press(retryButton);

  await screen.findByText('You’re booked');
  const [firstBody, secondBody] = listBookingBodies();
  expect(secondBody).toEqual(firstBody);
});

test('a decline shows its reason and keeps the card', async () => {
  server.on('POST /bookings', () => declinedBooking);
  await renderCheckout();
  await fillForms();

  pressPay();

  expect(await screen.findByText('Your card was declined')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Card number/)).toHaveDisplayValue('4242 4242 4242 4242');
});

test('a retry after a decline has a new key', async () => {
  server.on('POST /bookings', () => declinedBooking);
  await renderCheckout();
  await fillForms();
  pressPay();
  await screen.findByText('Your card was declined');
  server.on('POST /bookings', () => buildBooking());

  pressPay();

  await screen.findByText('You’re booked');
  const [firstBody, secondBody] = listBookingBodies();
  expect(secondBody.idempotencyKey).not.toBe(firstBody.idempotencyKey);
});

test('a decline leaves no new trip', async () => {
  server.on('POST /bookings', () => declinedBooking);
  await renderCheckout({ trips: [] });
  await fillForms();

  pressPay();

  await screen.findByText('Your card was declined');
  await waitFor(() => expect(listServerTripIds()).toEqual([]));
});

test('a payment after a decline leaves only its own new trip', async () => {
  server.on('POST /bookings', () => declinedBooking);
  await renderCheckout({ trips: [] });
  await fillForms();
  pressPay();
  await screen.findByText('Your card was declined');
  server.on('POST /bookings', () => buildBooking());

  pressPay();

  await screen.findByText('You’re booked');
  expect(listServerTripIds()).toEqual([listBookingBodies()[1].tripId]);
});

test.each([
  [504, 'gateway_timeout'],
  [403, 'unexpected_response'],
])('a new trip stays while status %i leaves the outcome unknown', async (status, code) => {
  server.refuse('POST /bookings', status, code);
  await renderCheckout({ trips: [] });
  await fillForms();

  pressPay();

  await screen.findByText('We lost the connection');
  expect(listServerTripIds()).toHaveLength(1);
});

test('a duplicate that only the server knows of needs a second press', async () => {
  server.refuse('POST /bookings', 409, 'duplicate_booking');
  await renderCheckout();
  await fillForms();
  pressPay();
  await screen.findByText('You’ve already booked this');
  server.on('POST /bookings', () => buildBooking());

  pressPay();

  await screen.findByText('You’re booked');
  expect(listBookingBodies().map((body) => body.allowsDuplicate)).toEqual([false, true]);
});

test('a new trip reaches the server before the payment', async () => {
  await renderCheckout({ trips: [] });
  await fillForms();

  pressPay();

  await screen.findByText('You’re booked');
  const routes = server.requests
    .map(({ route }) => route)
    .filter((route) => route.startsWith('POST'));
  expect(routes).toEqual(['POST /tokens', 'POST /trips', 'POST /bookings']);
});

test('a pending payment is polled until it is paid', async () => {
  const booking = buildBooking();
  server.on('POST /bookings', () => ({ ...booking, state: 'pending' }));
  server.on('GET /bookings/{id}', () => booking);
  await renderCheckout();
  await fillForms();

  pressPay();

  expect(await screen.findByText('You’re booked')).toBeOnTheScreen();
});

test('a mistyped card number is not sent', async () => {
  await renderCheckout();
  await fillForms('4242 4242 4242 4241');

  pressPay();

  expect(await screen.findByText('Check the card number')).toBeOnTheScreen();
  expect(server.findRequests('POST /tokens')).toEqual([]);
});

test('a tokenization failure makes no booking', async () => {
  server.refuse('POST /tokens', 500, 'internal_error');
  await renderCheckout();
  await fillForms();

  pressPay();

  expect(await screen.findByText(/couldn’t reach the payment service/)).toBeOnTheScreen();
  expect(listBookingBodies()).toEqual([]);
});

test('offline, Pay is disabled with a message', async () => {
  const device = await renderCheckout();
  await fillForms();

  await act(async () => device.setOnline(false));

  expect(screen.getByText('Booking needs a connection')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pay €148.00' })).toBeDisabled();
});

test('without a gateway, it says that booking is not available', async () => {
  server.on('GET /capabilities', () => ({ routeModes: [], paymentTokenizationUrl: null }));

  await renderCheckout();

  expect(await screen.findByText('Booking isn’t available yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue to payment' })).toBeDisabled();
});

test('warns before the same flight is booked again', async () => {
  await renderCheckout({ bookings: [buildBooking()] });

  expect(screen.getByText('You’ve already booked this')).toBeOnTheScreen();
});
