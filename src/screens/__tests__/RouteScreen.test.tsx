import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { ApiError } from '../../services/api/ApiError';
import { buildFlight, buildSegment, buildTrip, TRIP_ID } from '../../testing/factories';
import { FakeServer } from '../../testing/FakeServer';
import { freezeClock } from '../../testing/freezeClock';
import { pressButton } from '../../testing/interactions';
import { renderScreen } from '../../testing/renderWithApp';

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true), openSettings: jest.fn() }));

const flight = buildFlight();
const hotel = buildSegment();
const IN_LISBON = { status: 'available', coordinates: { lat: 38.74, lng: -9.15 } };
const IN_FRANKFURT = { status: 'available', coordinates: { lat: 50.11, lng: 8.68 } };
const MINUTES_BY_MODE = { driving: 18, transit: 34, walking: 88 };

function buildRoute({ query }, overrides = {}) {
  return {
    durationSeconds: MINUTES_BY_MODE[query.mode] * 60,
    distanceMeters: 7100,
    points: [IN_LISBON.coordinates, { lat: hotel.lat, lng: hotel.lng }],
    steps: [
      { instruction: 'Turn left', maneuver: 'left', distanceMeters: 300, durationSeconds: 40 },
    ],
    summary: 'Avenida Almirante Reis',
    isEstimate: false,
    ...overrides,
  };
}

function refuseRoute(status, code) {
  throw new ApiError(status, code, 'The test refused the route.');
}

function renderRoute({
  segment = hotel,
  position = IN_LISBON,
  getRoute = buildRoute,
  isOnline = true,
} = {}) {
  const location = { hasPermission: async () => true, requestPosition: async () => position };
  return renderScreen(
    'Route',
    { tripId: TRIP_ID, segmentId: segment.id },
    {
      trips: [buildTrip()],
      segments: segment === flight ? [flight] : [flight, segment],
      server: new FakeServer().on('GET /routes', getRoute),
      platform: { location },
      isOnline,
    },
  );
}

const findDuration = (name) => screen.findByRole('heading', { name });

beforeEach(() => freezeClock('2027-05-10T08:00:00Z'));

test('shows the duration of all three modes', async () => {
  await renderRoute();

  for (const name of ['Driving, 18 min', 'Public transport, 34 min', 'Walking, 1 h 28 min']) {
    expect(await screen.findByRole('radio', { name })).toBeVisible();
  }
});

test('says when to leave for the chosen mode', async () => {
  await renderRoute();

  fireEvent.press(await screen.findByRole('radio', { name: 'Public transport, 34 min' }));

  expect(screen.getByText('Leave by 16:25')).toBeVisible();
});

test("states a flight's airport buffer", async () => {
  await renderRoute({ segment: flight, position: IN_FRANKFURT });

  expect(await screen.findByText(/by 11:35, 2\sh before the scheduled departure/)).toBeVisible();
});

test('at home, the route to the hotel starts at the arrival airport', async () => {
  const { server } = await renderRoute({ position: IN_FRANKFURT });

  await findDuration('18 min');

  expect(Number(server.findRequests('GET /routes')[0].query.fromLat)).toBe(flight.endLat);
});

test('there is no time to leave the airport before the flight has landed', async () => {
  const segment = buildSegment({ startAt: '2027-05-10T15:00:00+01:00' });
  await renderRoute({ segment, position: IN_FRANKFURT });

  await findDuration('18 min');

  expect(screen.queryByText(/^Leave/)).toBeNull();
});

test('a change to the trip does not move the camera', async () => {
  const { actions } = await renderRoute();
  await findDuration('18 min');
  const { camera } = screen.getByTestId('map').props;

  await act(() => actions.saveSegment({ ...hotel, notes: 'Blue door' }));

  expect(screen.getByTestId('map').props.camera).toBe(camera);
});

describe('"Book taxi"', () => {
  async function requestFares(position) {
    const { server } = await renderRoute({ position });
    server.on('GET /offers/taxis', () => ({ items: [] }));
    await findDuration('18 min');
    await pressButton('Book taxi');
    await waitFor(() => expect(server.findRequests('GET /offers/taxis')).not.toEqual([]));
    return server.findRequests('GET /offers/taxis').at(-1).query;
  }

  test("picks up at the device's coordinates, at the time to leave", async () => {
    expect(await requestFares(IN_LISBON)).toMatchObject({
      pickupName: 'Chosen location',
      pickupAddress: '38.74000, -9.15000',
      dropOffName: 'Casa do Miradouro',
      pickupTime: '16:40',
    });
  });

  test('picks up at the arrival airport after baggage claim', async () => {
    expect(await requestFares(IN_FRANKFURT)).toMatchObject({
      pickupName: 'Lisbon Airport',
      pickupTime: '16:30',
    });
  });
});

test('the user can start from a distant position anyway', async () => {
  await renderRoute({ position: IN_FRANKFURT });
  await pressButton(/Change the start/);

  await pressButton('Your location');

  expect(await screen.findByRole('button', { name: /^From Your location/ })).toBeVisible();
});

test.each(['denied', 'unavailable'])(
  'a position that is %s prompts for a start',
  async (status) => {
    await renderRoute({ position: { status } });

    expect(screen.getByRole('button', { name: 'Enter a start address' })).toBeVisible();
  },
);

test('the prompt offers the previous location', async () => {
  await renderRoute({ position: { status: 'denied' } });

  await pressButton(/^Lisbon Airport/);

  expect(await findDuration('18 min')).toBeVisible();
});

test('an estimate is labelled and dashed', async () => {
  await renderRoute({ getRoute: (request) => buildRoute(request, { isEstimate: true }) });

  expect(await findDuration('About 18 min')).toBeVisible();
  expect(screen.getByTestId('map').props.lines).toMatchObject([{ kind: 'estimate' }]);
});

test.each([
  ['no_route', 'No route found'],
  ['mode_unavailable', 'No routes for this way of travel'],
])('the refusal %s shows "%s"', async (code, expected) => {
  await renderRoute({ getRoute: () => refuseRoute(422, code) });

  expect(await screen.findByText(expected)).toBeVisible();
});

test('a failed route can be retried', async () => {
  const { server } = await renderRoute({ getRoute: () => refuseRoute(503, 'service_unavailable') });
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  server.on('GET /routes', buildRoute);

  fireEvent.press(retryButton);

  expect(await findDuration('18 min')).toBeVisible();
});

test('offline, routing is disabled with a message', async () => {
  const { server } = await renderRoute({ isOnline: false });

  expect(screen.getByText('Directions need a connection')).toBeVisible();
  expect(server.findRequests('GET /routes')).toEqual([]);
});

test('a user who is at the destination gets no route', async () => {
  await renderRoute({
    position: { status: 'available', coordinates: { lat: hotel.lat, lng: hotel.lng } },
  });

  expect(screen.getByText('It’s right there')).toBeVisible();
});

test('"Open in Maps" navigates from the device in the chosen mode', async () => {
  await renderRoute();
  fireEvent.press(await screen.findByRole('radio', { name: /^Walking, / }));

  await pressButton('Open in Maps');

  expect(openURL).toHaveBeenCalledWith('https://maps.apple.com/?daddr=38.7133%2C-9.1303&dirflg=w');
});

test('a destination without a pin offers "Set location"', async () => {
  await renderRoute({ segment: buildSegment({ lat: null, lng: null }) });

  expect(screen.getByRole('button', { name: 'Set location' })).toBeVisible();
});
