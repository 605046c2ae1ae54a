import { act, screen } from '@testing-library/react-native';

import { buildFlight, buildTrip, TRIP_ID } from '../../../testing/factories';
import { FakeServer } from '../../../testing/FakeServer';
import { renderWithApp } from '../../../testing/renderWithApp';
import { SuggestionCarousel } from '../SuggestionCarousel';

const SUGGESTIONS_ROUTE = `GET /trips/${TRIP_ID}/suggestions`;

const flight = buildFlight();

function buildSuggestionList(title: string) {
  const position = { lat: 38.71, lng: -9.13, distanceMeters: 400 };
  return { items: [{ kind: 'activity', title, imageUrl: 'artwork:park', ...position }] };
}

async function renderCarousel(trip = buildTrip()) {
  const server = new FakeServer().on(SUGGESTIONS_ROUTE, () => buildSuggestionList('Before'));
  const options = { server, trips: [trip], segments: [flight] };
  const device = await renderWithApp(<SuggestionCarousel trip={trip} />, options);
  await screen.findByText('Before');
  return device;
}

test('suggestions reload when a flight is cancelled', async () => {
  const { server } = await renderCarousel();
  server.on(SUGGESTIONS_ROUTE, () => buildSuggestionList('After'));
  const cancelledFlight = { ...flight, flight: { ...flight.flight, status: 'cancelled' as const } };

  await act(async () => server.publishChanges({ segments: [cancelledFlight] }));

  expect(await screen.findByText('After')).toBeOnTheScreen();
});

test('suggestions are not requested while an edit is on its way to the server', async () => {
  const { server, actions } = await renderCarousel();
  server.on('DELETE /segments/{id}', () => new Promise(() => undefined));

  await act(() => actions.deleteSegment(flight.id));

  expect(server.findRequests(SUGGESTIONS_ROUTE)).toHaveLength(1);
});

test('suggestions at the destination are headed with its name', async () => {
  await renderCarousel();

  expect(screen.getByText('Around Lisbon')).toBeOnTheScreen();
});

test('suggestions at another stop are not headed with the destination', async () => {
  const honolulu = { destinationCity: 'Honolulu', destinationLat: 21.31, destinationLng: -157.86 };

  await renderCarousel(buildTrip(honolulu));

  expect(screen.getByText('Ideas for your trip')).toBeOnTheScreen();
});
