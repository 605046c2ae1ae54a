import { screen } from '@testing-library/react-native';

import { buildFlight, buildTrip, TRIP_ID } from '../../testing/factories';
import { freezeClock } from '../../testing/freezeClock';
import { renderApp, renderScreen } from '../../testing/renderWithApp';

const NOW = '2027-05-10T09:41:00Z';

function buildItinerary(flight) {
  const segment = buildFlight({ flight: { statusUpdatedAt: NOW, ...flight } });
  return { trips: [buildTrip()], segments: [segment] };
}

beforeEach(() => freezeClock(NOW));

test('reads the flight on Trips with its expected times, status and gate', async () => {
  await renderApp(
    buildItinerary({
      status: 'delayed',
      delayMinutes: 25,
      estimatedDepartureAt: '2027-05-10T14:00:00+02:00',
      estimatedArrivalAt: '2027-05-10T16:15:00+01:00',
      terminal: '1',
      gate: 'C4',
    }),
  );

  expect(screen.getByRole('button', { name: /^Flight TP 573/ })).toHaveAccessibleName(
    'Flight TP 573, Frankfurt to Lisbon, leaves on Monday 10 May at 14:00 and lands at 16:15, ' +
      'Delayed 25 min, Terminal 1, Gate C4',
  );
});

test('reads a cancelled flight in the timeline without its times', async () => {
  await renderScreen('TripDetail', { tripId: TRIP_ID }, buildItinerary({ status: 'cancelled' }));

  expect(screen.getByRole('button', { name: /^Flight TP 573/ })).toHaveAccessibleName(
    'Flight TP 573, Frankfurt to Lisbon, on Monday 10 May is cancelled',
  );
});
