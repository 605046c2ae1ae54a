import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { MINUTE_MS } from '../../domain/time';
import { useEventCountdown } from '../../hooks/useEventText';
import { buildFlight, buildSegment, buildTrip } from '../../testing/factories';
import { FakeServer } from '../../testing/FakeServer';
import { renderApp } from '../../testing/renderWithApp';

jest.mock('../../hooks/useEventText', () => {
  const actual = jest.requireActual('../../hooks/useEventText');
  return { ...actual, useEventCountdown: jest.fn(actual.useEventCountdown) };
});

const NOW = '2027-05-10T07:41:00Z';
const kyoto = buildTrip({
  id: 'kyoto',
  title: 'Kyoto and Osaka',
  destinationCity: 'Kyoto',
  destinationCountryCode: 'JP',
  startDate: '2027-07-02',
  endDate: '2027-07-16',
});
const kyotoHotel = buildSegment({
  tripId: kyoto.id,
  startAt: '2027-07-02T15:00:00+09:00',
  endAt: null,
});
const flight = buildFlight({ flight: { terminal: '1', gate: 'B12', statusUpdatedAt: NOW } });
const itinerary = { trips: [kyoto, buildTrip()], segments: [flight, kyotoHotel] };

function listRenderedSegmentIds(): string[] {
  return [...new Set(jest.mocked(useEventCountdown).mock.calls.map(([event]) => event.segment.id))];
}

beforeEach(() => jest.setSystemTime(Date.parse(NOW)));

describe('with trips', () => {
  it('features the current trip with its destination, dates and day', async () => {
    await renderApp(itinerary);

    expect(screen.getByRole('button', { name: /Spring in Lisbon/ })).toHaveTextContent(
      /Lisbon, Portugal · 10–14 May.*Day 1 of 5/,
    );
  });

  it('shows the next flight with its countdown, status and gate', async () => {
    await renderApp(itinerary);

    expect(screen.getByRole('button', { name: /TP 573/ })).toHaveTextContent(
      /in 3 h 54 min.*On time.*Terminal 1 · Gate B12/,
    );
  });

  it('shows the next event of an upcoming trip', async () => {
    await renderApp(itinerary);

    expect(screen.getByRole('button', { name: /Kyoto and Osaka/ })).toHaveTextContent(
      /Check-in · in 53 days/,
    );
  });

  it('says when the status was observed while offline', async () => {
    const { setOnline } = await renderApp(itinerary);

    await act(async () => setOnline(false));

    expect(screen.getByText(/^On time as of \d\d:\d\d$/)).toBeOnTheScreen();
  });

  it('synchronizes on pull to refresh', async () => {
    const { server } = await renderApp(itinerary);
    const requestCount = server.findRequests('GET /sync').length;

    await act(async () => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'));

    expect(server.findRequests('GET /sync')).toHaveLength(requestCount + 1);
  });
});

describe('at the end of a trip', () => {
  const beforeMidnight = new Date(2027, 4, 14, 23, 59);

  it('removes the trip at midnight', async () => {
    jest.setSystemTime(beforeMidnight);
    await renderApp({ trips: [buildTrip()] });

    await act(() => jest.advanceTimersByTimeAsync(MINUTE_MS));

    expect(screen.getByText('No trips coming up')).toBeOnTheScreen();
  });

  it('keeps a card for an overnight flight', async () => {
    jest.setSystemTime(beforeMidnight);
    const overnightFlight = buildFlight({
      startAt: new Date(2027, 4, 14, 22).toISOString(),
      endAt: new Date(2027, 4, 15, 6).toISOString(),
    });
    await renderApp({ trips: [buildTrip()], segments: [overnightFlight] });

    await act(() => jest.advanceTimersByTimeAsync(MINUTE_MS));

    expect(screen.getByRole('button', { name: /Still travelling/ })).toHaveTextContent(
      /TP 573 · lands in 6 h/,
    );
  });
});

describe('without trips', () => {
  it('invites a new account to create one', async () => {
    await renderApp();

    expect(screen.getByText('No trips yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Create trip' })).toBeOnTheScreen();
  });

  it('does not claim that there are none when offline with no cache', async () => {
    const server = new FakeServer();
    server.refuse('GET /sync', 503, 'service_unavailable');

    await renderApp({ server, isOnline: false });

    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
    expect(screen.queryByText('No trips yet')).toBeNull();
  });

  it('offers a retry when the first sync fails', async () => {
    const server = new FakeServer();
    server.refuse('GET /sync', 500, 'internal_error');

    await renderApp({ server });

    expect(screen.getByText('We couldn’t load your trips')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});

describe('rendering cost', () => {
  it('re-renders only the card whose countdown changes on a tick', async () => {
    await renderApp(itinerary);
    jest.mocked(useEventCountdown).mockClear();

    await act(() => jest.advanceTimersByTimeAsync(MINUTE_MS));

    expect(listRenderedSegmentIds()).toEqual([flight.id]);
  });

  it('re-renders only the card of the flight whose gate changes', async () => {
    const { server } = await renderApp(itinerary);
    jest.mocked(useEventCountdown).mockClear();

    await act(async () =>
      server.publishChanges({
        segments: [{ ...flight, flight: { ...flight.flight, gate: 'C4' } }],
      }),
    );

    expect(await screen.findByText('Terminal 1 · Gate C4')).toBeOnTheScreen();
    expect(listRenderedSegmentIds()).toEqual([flight.id]);
  });

  it('first renders only a screenful of 200 trips', async () => {
    const trips = Array.from({ length: 200 }, (_, index) => ({ ...kyoto, id: `trip-${index}` }));

    await renderApp({ trips });

    expect(screen.getAllByText('Kyoto and Osaka')).toHaveLength(6);
  });
});
