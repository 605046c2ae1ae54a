import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { GoogleMapView } from '../../platform/map/GoogleMapView';
import { buildFlight, buildSegment, buildTrip, TRIP_ID } from '../../testing/factories';
import { pressButton } from '../../testing/interactions';
import { recordMarkerRender } from '../../testing/reactNativeMapsMock';
import { renderScreen } from '../../testing/renderWithApp';

jest.mock('react-native-maps', () => require('../../testing/reactNativeMapsMock'));

const arrival = buildFlight();
const hotel = buildSegment();
const AT_AIRPORT = { lat: arrival.endLat, lng: arrival.endLng };

function renderTripMap(segments, params = {}, platform = {}) {
  return renderScreen(
    'TripMap',
    { tripId: TRIP_ID, ...params },
    { trips: [buildTrip()], segments, platform },
  );
}

const getMapProps = () => screen.getByTestId('map').props;

beforeEach(() => jest.setSystemTime(Date.parse('2027-05-01T12:00:00Z')));

test('an arrival, a car and a return flight at one airport share a marker that selects each', async () => {
  const car = buildSegment({ type: 'car', startAt: '2027-05-10T16:30:00+01:00', ...AT_AIRPORT });
  const returnFlight = buildFlight({
    startAt: '2027-05-14T16:00:00+01:00',
    endAt: '2027-05-14T20:10:00+02:00',
    ...AT_AIRPORT,
    endLat: arrival.lat,
    endLng: arrival.lng,
  });
  await renderTripMap([arrival, car, returnFlight]);
  const readSelection = () => {
    const { markers, selectedMarkerId, lines } = getMapProps();
    return [markers.find(({ id }) => id === selectedMarkerId).icon, lines[0]?.id];
  };

  const selections = [readSelection()];
  await pressButton('Lisbon Airport, 3 items');
  selections.push(readSelection());
  await pressButton('Lisbon Airport, 3 items');
  selections.push(readSelection());

  expect(selections).toEqual([
    ['flight', arrival.id],
    ['car', undefined],
    ['flight', returnFlight.id],
  ]);
});

test('scrolling to a card selects its pin and moves the camera there', async () => {
  await renderTripMap([arrival, hotel]);
  const { width } = Dimensions.get('window');

  fireEvent.scroll(screen.getByTestId('map-carousel'), {
    nativeEvent: {
      contentOffset: { x: 2 * width, y: 0 },
      contentSize: { width: 3 * width, height: 200 },
      layoutMeasurement: { width, height: 200 },
    },
  });

  await waitFor(() => expect(screen.getByRole('button', { name: hotel.title })).toBeSelected());
  expect(getMapProps().camera.center).toEqual({ lat: hotel.lat, lng: hotel.lng });
});

test('pressing a pin leaves the camera where it is', async () => {
  await renderTripMap([arrival, hotel]);
  const { camera } = getMapProps();

  await pressButton(hotel.title);

  expect(getMapProps().camera).toBe(camera);
});

test("zoomed out, a city's locations share a marker that zooms in on them", async () => {
  await renderTripMap([arrival, hotel]);
  fireEvent(screen.getByTestId('map'), 'cameraSettle', AT_AIRPORT, 4);
  const { camera } = getMapProps();

  await pressButton('Lisbon Airport, 2 items');

  expect(getMapProps().camera).not.toBe(camera);
  expect(getMapProps().camera.zoom).toBeGreaterThan(10);
});

test("a day chip leaves only that day's pins", async () => {
  await renderTripMap([arrival, hotel]);

  fireEvent.press(screen.getByRole('radio', { name: /Wednesday,? 12 May/ }));

  expect(getMapProps().markers.map(({ label }) => label)).toEqual([hotel.title]);
});

test('"Show my location" adds the distance to the card', async () => {
  const location = {
    hasPermission: async () => false,
    requestPosition: async () => ({
      status: 'available',
      coordinates: { lat: hotel.lat + 0.0081, lng: hotel.lng },
    }),
  };
  await renderTripMap([hotel], {}, { location });

  await pressButton('Show my location');

  expect(await screen.findByText(/May · 900\sm from you$/)).toBeVisible();
});

test('"Show my location" explains a denied permission', async () => {
  await renderTripMap([hotel]);

  await pressButton('Show my location');

  expect(await screen.findByText('Location access is off')).toBeVisible();
});

test('the satellite button switches the map', async () => {
  await renderTripMap([hotel]);

  await pressButton('Show satellite view');

  expect(getMapProps().isSatellite).toBe(true);
});

test('a suggestion opens selected', async () => {
  await renderTripMap([hotel], { suggestion: { title: 'Belém Tower', lat: 38.69, lng: -9.21 } });

  expect(screen.getByRole('button', { name: 'Belém Tower' })).toBeSelected();
});

test('without a map, the locations are a list', async () => {
  await renderTripMap([arrival, hotel], {}, { isMapAvailable: false });

  expect(screen.getAllByRole('button', { name: /^Directions to/ })).toHaveLength(3);
});

test('a trip without segments says what to add', async () => {
  await renderTripMap([]);

  expect(screen.getByText('No places yet')).toBeVisible();
});

test('a selection among 300 items redraws two markers', async () => {
  const segments = Array.from({ length: 300 }, (_, index) =>
    buildSegment({ lat: 38.4 + index * 0.002 }),
  );
  await renderTripMap(segments, { segmentId: segments[0].id }, { MapView: GoogleMapView });
  fireEvent(screen.getByTestId('google-map', { includeHiddenElements: true }), 'mapLoaded');
  expect(screen.getAllByTestId('google-marker')).toHaveLength(300);
  const [previousId, nextId] = [segments[0], segments[200]].map(({ id }) => `${id}:start`);
  recordMarkerRender.mockClear();

  fireEvent(screen.getByTestId('google-map'), 'markerPress', { nativeEvent: { id: nextId } });

  expect(recordMarkerRender.mock.calls.flat().sort()).toEqual([previousId, nextId].sort());
});
