import { act, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';

import { buildFlight, buildSegment, buildTrip } from '../../testing/factories';
import { freezeClock } from '../../testing/freezeClock';
import { pressButton } from '../../testing/interactions';
import { buildNotification } from '../../testing/notificationFactories';
import { renderScreen } from '../../testing/renderWithApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));

const CHECKIN_URL = 'https://flytap.com/check-in';

function openSegment(segment, options = {}) {
  const records = { trips: [buildTrip()], segments: [segment] };
  return renderScreen('SegmentDetail', { segmentId: segment.id }, { ...records, ...options });
}

beforeEach(() => {
  jest.clearAllMocks();
  freezeClock('2027-05-10T08:00:00Z');
});

test('Check in opens the link of the flight', async () => {
  await openSegment(buildFlight({ flight: { checkinUrl: CHECKIN_URL } }));

  await pressButton('Check in');

  expect(openURL).toHaveBeenCalledWith(CHECKIN_URL);
});

test('Check in copies the booking reference', async () => {
  await openSegment(buildFlight({ bookingRef: 'X7K2QP', flight: { checkinUrl: CHECKIN_URL } }));

  await pressButton('Check in');

  expect(setStringAsync).toHaveBeenCalledWith('X7K2QP');
});

test('Check in is disabled, with the reason, when the flight has no link', async () => {
  await openSegment(buildFlight());

  expect(screen.getByRole('button', { name: 'Check in' })).toBeDisabled();
  expect(screen.getByText(/add its check-in link/)).toBeOnTheScreen();
});

test('a gate change appears with the previous gate', async () => {
  const flight = buildFlight({ flight: { gate: 'B12' } });
  const { server } = await openSegment(flight);

  const changedFlight = { ...flight.flight, gate: 'C4', previousGate: 'B12' };
  await act(async () =>
    server.publishChanges({ segments: [{ ...flight, flight: changedFlight }] }),
  );

  expect(await screen.findByLabelText('Gate C4, was B12')).toBeOnTheScreen();
});

test('Updates lists what changed on the flight', async () => {
  const flight = buildFlight();

  await openSegment(flight, { notifications: [buildNotification(flight)] });

  expect(screen.getByText('Gate changed to C4 (was B12)')).toBeOnTheScreen();
});

test('Updates omits the changes of a flight that the user has replaced', async () => {
  const flight = buildFlight();
  const replacement = buildFlight({ id: flight.id, flight: { flightNumber: '575' } });

  await openSegment(replacement, { notifications: [buildNotification(flight)] });

  expect(screen.queryByText('Gate changed to C4 (was B12)')).not.toBeOnTheScreen();
});

test('a hotel shows its number of nights', async () => {
  await openSegment(buildSegment());

  expect(screen.getByText('4 nights')).toBeOnTheScreen();
});

test('pressing the address copies all of it', async () => {
  const hotel = buildSegment();
  await openSegment(hotel);

  await pressButton(/^Copy address/);

  expect(setStringAsync).toHaveBeenCalledWith(hotel.address);
});

test.each(['Directions', 'Book taxi'])('%s is disabled offline', async (name) => {
  await openSegment(buildSegment(), { isOnline: false });

  expect(screen.getByRole('button', { name })).toBeDisabled();
});

test('a confirmed delete removes the segment', async () => {
  const { server } = await openSegment(buildSegment());

  await pressButton('Delete hotel');
  await pressButton('Delete');

  await waitFor(() => expect(server.database.listRecords('segments')).toEqual([]));
});
