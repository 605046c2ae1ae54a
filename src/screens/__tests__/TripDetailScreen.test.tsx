import { act, fireEvent, screen } from '@testing-library/react-native';

import { MINUTE_MS } from '../../domain/time';
import { useSegmentTitle } from '../../hooks/useSegmentTitle';
import { buildFlight, buildSegment, buildTrip, TRIP_ID } from '../../testing/factories';
import { renderScreen } from '../../testing/renderWithApp';

jest.mock('../../hooks/useSegmentTitle', () => {
  const actual = jest.requireActual('../../hooks/useSegmentTitle');
  return { ...actual, useSegmentTitle: jest.fn(actual.useSegmentTitle) };
});

const NOW = '2027-05-10T09:41:00Z';

function renderTripDetail(segments, trip = buildTrip()) {
  return renderScreen('TripDetail', { tripId: TRIP_ID }, { trips: [trip], segments });
}

function listRenderedSegmentIds(): string[] {
  return jest.mocked(useSegmentTitle).mock.calls.map(([segment]) => segment.id);
}

beforeEach(() => jest.setSystemTime(Date.parse(NOW)));

it('shows a stay with its number of nights', async () => {
  await renderTripDetail([buildSegment()]);

  expect(screen.getByText('Check-in · 4 nights')).toBeOnTheScreen();
  expect(screen.getByText('Staying at Casa do Miradouro')).toBeOnTheScreen();
});

it('marks an arrival on another date', async () => {
  await renderTripDetail([
    buildFlight({ startAt: '2027-05-10T22:30:00-07:00', endAt: '2027-05-12T06:30:00+10:00' }),
  ]);

  expect(screen.getByText('TP 573 · lands 06:30 +2')).toBeOnTheScreen();
});

it('strikes through the scheduled time of a delayed flight', async () => {
  const delay = {
    status: 'delayed',
    delayMinutes: 25,
    estimatedDepartureAt: '2027-05-10T14:00:00+02:00',
    statusUpdatedAt: NOW,
  };

  await renderTripDetail([buildFlight({ flight: delay })]);

  expect(screen.getByRole('button', { name: /Frankfurt to Lisbon/ })).toHaveTextContent(
    /14:00.*Delayed 25 min/,
  );
  expect(screen.getByLabelText('was 13:35')).toHaveStyle({ textDecorationLine: 'line-through' });
});

it('warns of a connection that a delay puts at risk', async () => {
  const inbound = buildFlight({ flight: { estimatedArrivalAt: '2027-05-10T17:10:00+01:00' } });
  const onward = buildFlight({
    startAt: '2027-05-10T17:30:00+01:00',
    endAt: '2027-05-10T19:15:00+01:00',
    flight: { depIata: 'LIS', arrIata: 'FNC' },
  });

  await renderTripDetail([inbound, onward]);

  expect(screen.getByRole('alert')).toHaveTextContent(
    /Connection at risk.*20 min layover in Lisbon/,
  );
});

it('shows and marks an item two days after the trip ends', async () => {
  await renderTripDetail([
    buildSegment({
      type: 'taxi',
      title: 'Late ride',
      startAt: '2027-05-16T09:00:00+01:00',
      endAt: null,
    }),
  ]);

  expect(screen.getByRole('button', { name: /Late ride/ })).toBeOnTheScreen();
  expect(screen.getByText('Outside the trip’s dates')).toBeOnTheScreen();
});

it('requests no weather or suggestions for a past trip', async () => {
  const { server } = await renderTripDetail(
    [],
    buildTrip({ startDate: '2027-03-01', endDate: '2027-03-05' }),
  );

  expect(screen.getByText('Nothing saved for this trip')).toBeOnTheScreen();
  expect([
    ...server.findRequests('GET /weather'),
    ...server.findRequests(`GET /trips/${TRIP_ID}/suggestions`),
  ]).toEqual([]);
});

it.each([
  ['Flight', 'Add flight'],
  ['Hotel', 'Add hotel'],
  ['Car rental', 'Add car rental'],
  ['Taxi', 'Add taxi'],
])('opens the editor for %s from the picker', async (choice, expectedHeading) => {
  await renderTripDetail([]);

  fireEvent.press(screen.getByRole('button', { name: 'Add item' }));
  fireEvent.press(screen.getByText(choice));

  expect(await screen.findByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});

it('explains a trip that no longer exists', async () => {
  await renderScreen('TripDetail', { tripId: TRIP_ID });

  expect(screen.getByText('This trip is no longer here')).toBeOnTheScreen();
});

describe('rendering cost', () => {
  it('re-renders only the card of the flight whose gate changes', async () => {
    const flight = buildFlight({ flight: { gate: 'B12', statusUpdatedAt: NOW } });
    const { server } = await renderTripDetail([
      flight,
      buildSegment(),
      buildSegment({ type: 'car' }),
    ]);
    jest.mocked(useSegmentTitle).mockClear();

    await act(async () =>
      server.publishChanges({
        segments: [{ ...flight, flight: { ...flight.flight, gate: 'C4' } }],
      }),
    );

    expect(await screen.findByText('Gate C4')).toBeOnTheScreen();
    expect(listRenderedSegmentIds()).toEqual([flight.id]);
  });

  it('re-renders only the card of the flight whose check-in opens on a tick', async () => {
    const flight = buildFlight({ startAt: '2027-05-11T09:42:00Z', endAt: '2027-05-11T12:00:00Z' });
    await renderTripDetail([flight, buildFlight(), buildSegment()]);
    jest.mocked(useSegmentTitle).mockClear();

    await act(() => jest.advanceTimersByTimeAsync(MINUTE_MS));

    expect(listRenderedSegmentIds()).toEqual([flight.id]);
  });

  it('first renders only a screenful of 300 items', async () => {
    await renderTripDetail(Array.from({ length: 300 }, () => buildSegment({ type: 'taxi' })));

    expect(screen.getAllByText(/^From Rua/).length).toBeLessThan(12);
  });
});
