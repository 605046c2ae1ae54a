import { act, fireEvent, screen } from '@testing-library/react-native';

import { ApiError } from '../../services/api/ApiError';
import { buildFlightDetails, buildOffer, buildOfferList } from '../../testing/bookingFactories';
import { buildFlight, buildSegment, buildTrip, TRIP_ID } from '../../testing/factories';
import { FakeServer } from '../../testing/FakeServer';
import { freezeClock } from '../../testing/freezeClock';
import { AIRPORTS } from '../../testing/locations';
import { renderScreen, type RenderOptions } from '../../testing/renderWithApp';

const earlyOffer = buildOffer({
  amountMinor: 18600,
  details: buildFlightDetails({ departureAt: '2027-05-10T09:25:00+02:00' }),
});

let server: FakeServer;

beforeEach(() => {
  freezeClock('2027-04-01T12:00:00Z');
  server = new FakeServer()
    .on('GET /airports', ({ query }) => ({
      items: [query.query === 'FRA' ? AIRPORTS.FRA : AIRPORTS.LIS],
    }))
    .on('GET /offers/flights', () => buildOfferList([buildOffer(), earlyOffer]))
    .on('GET /offers/hotels', () => buildOfferList([]))
    .on('GET /offers/taxis', () => buildOfferList([]));
});

function renderBookTab(options: RenderOptions = {}) {
  const itinerary = { trips: [buildTrip()], segments: [buildFlight(), buildSegment()] };
  return renderScreen('Tabs', { screen: 'Book' }, { server, ...itinerary, ...options });
}

async function searchFlights() {
  await screen.findByRole('button', { name: /^From, FRA/ });
  await screen.findByRole('button', { name: /^To, LIS/ });
  fireEvent.press(screen.getByRole('button', { name: 'Search flights' }));
}

const getLastQuery = (route: string) => server.findRequests(route).at(-1)?.query;
const listPrices = () => screen.getAllByText(/^€\d/).map(({ props }) => props.children);

test('searches flights for the next trip and labels samples', async () => {
  await renderBookTab();

  await searchFlights();

  expect(await screen.findByText('Sample fares')).toBeOnTheScreen();
  expect(getLastQuery('GET /offers/flights')).toEqual({
    origin: 'FRA',
    destination: 'LIS',
    departureDate: '2027-05-10',
    passengerCount: '1',
  });
});

test('a return search comes back on the last day of the trip', async () => {
  await renderBookTab();
  fireEvent.press(screen.getByRole('radio', { name: 'Return' }));

  await searchFlights();

  await screen.findByText('€148');
  expect(getLastQuery('GET /offers/flights')?.returnDate).toBe('2027-05-14');
});

test('a changed trip refills the form but keeps what the user edited', async () => {
  await renderBookTab();
  await screen.findByRole('button', { name: /^To, LIS/ });
  fireEvent.press(screen.getByRole('button', { name: 'Swap airports' }));

  await act(async () => server.publishChanges({ trips: [buildTrip({ startDate: '2027-05-09' })] }));

  expect(
    await screen.findByRole('button', { name: /^Departure date, Sun,? 9 May/ }),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^From, LIS/ })).toBeOnTheScreen();
});

test('a chip changes the order of the results', async () => {
  await renderBookTab();
  await searchFlights();

  fireEvent.press(await screen.findByRole('radio', { name: 'Earliest' }));

  expect(listPrices()).toEqual(['€186', '€148']);
});

test('results are kept while another kind is shown', async () => {
  await renderBookTab();
  await searchFlights();
  await screen.findByText('€148');

  fireEvent.press(screen.getByRole('radio', { name: 'Hotels' }));
  fireEvent.press(screen.getByRole('radio', { name: 'Flights' }));

  expect(screen.getByText('€148')).toBeOnTheScreen();
});

test('an empty form names each missing field', async () => {
  await renderBookTab({ trips: [], segments: [] });

  fireEvent.press(screen.getByRole('button', { name: 'Search flights' }));

  expect(await screen.findByText('Choose where you’re flying from')).toBeOnTheScreen();
  expect(screen.getByText('Choose where you’re flying to')).toBeOnTheScreen();
  expect(screen.getByText('Choose a date')).toBeOnTheScreen();
});

test('a failed search can be retried', async () => {
  server.refuse('GET /offers/flights', 503, 'offers_unavailable');
  await renderBookTab();
  await searchFlights();
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  server.on('GET /offers/flights', () => buildOfferList());

  fireEvent.press(retryButton);

  expect(await screen.findByText('€148')).toBeOnTheScreen();
});

test('searches hotels for the city and dates of the next trip', async () => {
  await renderBookTab();
  fireEvent.press(screen.getByRole('radio', { name: 'Hotels' }));

  fireEvent.press(screen.getByRole('button', { name: 'Search hotels' }));

  expect(await screen.findByText('No hotels found')).toBeOnTheScreen();
  expect(getLastQuery('GET /offers/hotels')).toMatchObject({
    city: 'Lisbon',
    checkInDate: '2027-05-10',
    checkOutDate: '2027-05-14',
  });
});

test('prices a taxi from the airport to the hotel in local time', async () => {
  await renderBookTab();

  fireEvent.press(screen.getByRole('radio', { name: 'Taxi' }));

  await screen.findByText('No taxis for this ride');
  expect(getLastQuery('GET /offers/taxis')).toMatchObject({
    pickupName: 'Lisbon Airport',
    dropOffName: 'Casa do Miradouro',
    pickupDate: '2027-05-10',
    pickupTime: '16:30',
  });
});

test("a suggested ride keeps its pickup's local time outside the destination's zone", async () => {
  const ride = {
    tripId: TRIP_ID,
    pickup: { name: 'Airport hotel', address: 'Frankfurt', lat: 50.05, lng: 8.59 },
    dropOff: { ...AIRPORTS.FRA, address: 'Frankfurt' },
    pickupAt: '2027-05-10T10:35:00+02:00',
    pickupTimeZone: 'Europe/Berlin',
  };

  await renderScreen('TaxiBooking', ride, { server, trips: [buildTrip()] });

  await screen.findByText('No taxis for this ride');
  expect(getLastQuery('GET /offers/taxis')?.pickupTime).toBe('10:35');
});

test('a pickup time that has passed is a field error', async () => {
  server.on('GET /offers/taxis', () => {
    throw new ApiError(422, 'validation_failed', 'pickupTime', { pickupTime: 'in_past' });
  });
  await renderBookTab();

  fireEvent.press(screen.getByRole('radio', { name: 'Taxi' }));

  expect(await screen.findByText('That time has passed')).toBeOnTheScreen();
});

test('a denied location asks for the pickup address', async () => {
  await renderBookTab({ trips: [], segments: [] });
  fireEvent.press(screen.getByRole('radio', { name: 'Taxi' }));

  fireEvent.press(screen.getByRole('button', { name: 'Use my location' }));

  expect(await screen.findByText(/Search for the address instead/)).toBeOnTheScreen();
});

test('offline, searching is disabled with a message', async () => {
  await renderBookTab({ isOnline: false });

  expect(screen.getByText('Booking needs a connection')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Search flights' })).toBeDisabled();
});
