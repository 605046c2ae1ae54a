import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildFlight, buildSegment, buildTrip, TRIP_ID } from '../../testing/factories';
import { pressButton } from '../../testing/interactions';
import { renderScreen } from '../../testing/renderWithApp';

const PORTO = {
  name: 'Porto',
  region: null,
  countryCode: 'PT',
  lat: 41.15,
  lng: -8.61,
  timeZone: 'Europe/Lisbon',
};

async function chooseCity(server) {
  server.on('GET /cities', () => ({ items: [PORTO] }));
  await pressButton(/^Destination city/);
  fireEvent.changeText(screen.getByRole('searchbox'), 'por');
  fireEvent.press(await screen.findByRole('button', { name: /^Porto/ }));
}

function renderSavedTripEditor() {
  return renderScreen(
    'TripEditor',
    { tripId: TRIP_ID },
    { trips: [buildTrip()], segments: [buildFlight(), buildSegment()] },
  );
}

beforeEach(() => jest.setSystemTime(Date.parse('2027-05-01T12:00:00Z')));

it('names each missing field of a new trip', async () => {
  await renderScreen('TripEditor');

  await pressButton('Save trip');

  expect(await screen.findByText('Give your trip a title')).toBeOnTheScreen();
  expect(screen.getByText('Choose where you’re going')).toBeOnTheScreen();
  expect(screen.getByText('Choose a start date')).toBeOnTheScreen();
});

it('names an untitled trip after its city', async () => {
  const { server } = await renderScreen('TripEditor');

  await chooseCity(server);

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Porto');
});

it('keeps a typed title when the city changes', async () => {
  const { server } = await renderSavedTripEditor();

  await chooseCity(server);

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Spring in Lisbon');
});

it('clears the date error when the start date is corrected', async () => {
  await renderSavedTripEditor();
  await pressButton(/^End date/);
  fireEvent.press(screen.getByTestId('calendar-day-2027-05-08'));
  await pressButton('Save trip');
  await screen.findByText('End date must be after start');

  await pressButton(/^Start date/);
  fireEvent.press(screen.getByTestId('calendar-day-2027-05-05'));

  await waitFor(() =>
    expect(screen.queryByText('End date must be after start')).not.toBeOnTheScreen(),
  );
});

it('saves the chosen cover', async () => {
  const { server } = await renderSavedTripEditor();

  fireEvent.press(screen.getByRole('radio', { name: 'Mountains' }));
  await pressButton('Save trip');

  await waitFor(() =>
    expect(server.database.listRecords('trips')).toMatchObject([{ cover: 'alpine' }]),
  );
});

it('asks before it discards a change', async () => {
  await renderSavedTripEditor();

  fireEvent.changeText(screen.getByLabelText('Title'), 'Autumn in Lisbon');
  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('says what a deletion removes and that bookings remain', async () => {
  await renderSavedTripEditor();

  await pressButton('Delete trip');

  expect(await screen.findByText('Delete “Spring in Lisbon”?')).toBeOnTheScreen();
  expect(screen.getByText(/its 2 items.*Bookings are not cancelled/)).toBeOnTheScreen();
});

it('keeps the trip when the deletion is cancelled', async () => {
  const { server } = await renderSavedTripEditor();

  await pressButton('Delete trip');
  fireEvent.press(await screen.findByRole('button', { name: 'Cancel' }));

  await waitFor(() => expect(screen.queryByText('Delete “Spring in Lisbon”?')).toBeNull());
  expect(server.database.listRecords('trips')).toHaveLength(1);
});
