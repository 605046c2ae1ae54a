import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Segment } from '../../domain/models';
import { buildFlight, buildTrip, TRIP_ID } from '../../testing/factories';
import { FakeServer } from '../../testing/FakeServer';
import { pressButton } from '../../testing/interactions';
import { AIRPORTS } from '../../testing/locations';
import { renderScreen, type RenderOptions } from '../../testing/renderWithApp';

const LISBON_LEG = {
  departureAirport: AIRPORTS.FRA,
  arrivalAirport: AIRPORTS.LIS,
  departureAt: '2027-05-10T13:35:00+02:00',
  arrivalAt: '2027-05-10T15:50:00+01:00',
};
const BERLIN_LEG = {
  departureAirport: AIRPORTS.BER,
  arrivalAirport: AIRPORTS.FRA,
  departureAt: '2027-05-10T10:00:00+02:00',
  arrivalAt: '2027-05-10T11:10:00+02:00',
};
const LEGS_BY_FLIGHT_NUMBER: Record<string, object[]> = {
  '573': [LISBON_LEG],
  '25': [BERLIN_LEG, LISBON_LEG],
};

function openEditor(segment?: Segment, options: RenderOptions = {}) {
  const server = new FakeServer().on('GET /flight-schedules', ({ query }) => ({
    items: LEGS_BY_FLIGHT_NUMBER[query.flightNumber!] ?? [],
  }));
  return renderScreen(
    'FlightEditor',
    { tripId: TRIP_ID, segmentId: segment?.id },
    { server, trips: [buildTrip()], segments: segment ? [segment] : [], ...options },
  );
}

async function fillField(label: string, text: string) {
  await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
  await act(async () => fireEvent(screen.getByLabelText(label), 'blur'));
}

async function enterKnownFlight() {
  await fillField('Airline', 'TP573');
  await screen.findByRole('button', { name: /^From, FRA/ });
}

async function saveAndGetRequest(server: FakeServer, route: string) {
  await pressButton('Save flight');
  await waitFor(() => expect(server.findRequests(route)).toHaveLength(1));
  return server.findRequests(route)[0]!.body;
}

beforeEach(() => jest.setSystemTime(Date.parse('2027-04-01T12:00:00Z')));

describe('adding a flight', () => {
  it('splits a pasted code across both fields', async () => {
    await openEditor();

    await fillField('Airline', 'u28123');

    expect(screen.getByLabelText('Airline')).toHaveDisplayValue('U2');
    expect(screen.getByLabelText('Number')).toHaveDisplayValue('8123');
  });

  it('saves the airports and times of the schedule', async () => {
    const { server } = await openEditor();
    await enterKnownFlight();

    expect(await saveAndGetRequest(server, 'POST /segments')).toMatchObject({
      title: 'TP 573',
      startAt: LISBON_LEG.departureAt,
      endAt: LISBON_LEG.arrivalAt,
      flight: { depIata: 'FRA', arrIata: 'LIS' },
    });
  });

  it('removes the filled-in route when the number changes to an unknown flight', async () => {
    await openEditor();
    await enterKnownFlight();

    await fillField('Number', '5731');

    await screen.findByText('No schedule found for this date');
    expect(screen.getByRole('button', { name: 'From' })).toBeOnTheScreen();
  });

  it('asks which leg of a flight with several', async () => {
    await openEditor();
    await fillField('Airline', 'TP25');

    await pressButton(/Berlin to Frankfurt/);

    expect(screen.getByRole('button', { name: /^From, BER/ })).toBeOnTheScreen();
  });

  it('shows an error beside each empty field', async () => {
    await openEditor();

    await pressButton('Save flight');

    expect(screen.getByText('Enter the airline’s code, such as LH or U2')).toBeOnTheScreen();
    expect(screen.getAllByText('Choose the airport')).toHaveLength(2);
    expect(screen.getAllByText('Choose a time')).toHaveLength(2);
  });

  it('clears the errors once the schedule fills the fields', async () => {
    await openEditor();
    await pressButton('Save flight');

    await enterKnownFlight();

    await waitFor(() => expect(screen.queryAllByRole('alert')).toEqual([]));
  });

  it("offers the airline's remembered check-in link", async () => {
    const { runtime } = await openEditor();
    act(() => runtime.settingsStore.getState().rememberCheckinUrl('TP', 'https://flytap.com'));

    await fillField('Airline', 'tp');

    expect(screen.getByLabelText('Check-in link')).toHaveDisplayValue('https://flytap.com');
  });

  it('asks before discarding what was typed', async () => {
    await openEditor();
    await fillField('Booking reference', 'X7K2QP');

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('editing a flight', () => {
  it('offers a differing schedule without applying it', async () => {
    await openEditor(buildFlight({ startAt: '2027-05-10T12:00:00+02:00' }));

    await screen.findByText('The schedule has different details');

    expect(screen.getByRole('button', { name: 'Time in Frankfurt, 12:00' })).toBeOnTheScreen();
  });

  it('saves a flight whose airport is no longer in the search', async () => {
    const { server } = await openEditor(buildFlight({ flight: { depIata: 'TXL' } }));
    await fillField('Meal', 'Vegetarian');

    const { flight } = await saveAndGetRequest(server, 'PUT /segments/{id}');

    expect(flight).toMatchObject({ depIata: 'TXL', mealPref: 'Vegetarian' });
  });

  it('remembers the saved check-in link for the airline', async () => {
    const { server, runtime } = await openEditor(buildFlight());
    await fillField('Check-in link', 'flytap.com/check-in');

    await saveAndGetRequest(server, 'PUT /segments/{id}');

    expect(runtime.settingsStore.getState().checkinUrlsByCarrier).toEqual({
      TP: 'https://flytap.com/check-in',
    });
  });

  it('refuses a script as the check-in link', async () => {
    await openEditor(buildFlight());
    await fillField('Check-in link', 'javascript:alert(1)');

    await pressButton('Save flight');

    expect(screen.getByText(/^Enter a web address/)).toBeOnTheScreen();
  });

  it('offers the likely arrival date for a flight of over 24 hours', async () => {
    await openEditor(buildFlight({ endAt: '2027-05-11T15:50:00+01:00' }));

    await pressButton(/^Arrive on .*10 May/);

    expect(screen.getByRole('button', { name: /^Arrival date, .*10 May/ })).toBeOnTheScreen();
  });

  it('warns about a flight outside the trip, and still saves it', async () => {
    const { server } = await openEditor(
      buildFlight({ startAt: '2027-05-16T13:35:00+02:00', endAt: '2027-05-16T15:50:00+01:00' }),
    );
    expect(screen.getByRole('alert')).toHaveTextContent(/outside/i);

    const { startAt } = await saveAndGetRequest(server, 'PUT /segments/{id}');

    expect(startAt).toBe('2027-05-16T13:35:00+02:00');
  });

  it('saves offline', async () => {
    await openEditor(buildFlight(), { isOnline: false });
    await fillField('Meal', 'Vegetarian');

    await pressButton('Save flight');

    expect(await screen.findByText('Flight saved')).toBeOnTheScreen();
  });

  it('explains that a deleted flight is gone', async () => {
    await openEditor(buildFlight(), { segments: [] });

    expect(screen.getByText('This item is gone')).toBeOnTheScreen();
  });
});
