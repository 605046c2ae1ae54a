import { screen } from '@testing-library/react-native';

import { navigationRef } from '../../navigation/navigationRef';
import { buildFlight, buildTrip } from '../../testing/factories';
import { FakeServer } from '../../testing/FakeServer';
import { freezeClock } from '../../testing/freezeClock';
import { pressButton } from '../../testing/interactions';
import { buildCheckinNotification, buildNotification } from '../../testing/notificationFactories';
import { renderApp, renderScreen } from '../../testing/renderWithApp';

const flight = buildFlight();
const records = { trips: [buildTrip()], segments: [flight] };

beforeEach(() => freezeClock('2027-05-10T08:00:00Z'));

test('lists unread alerts apart from earlier ones', async () => {
  const readReminder = { ...buildCheckinNotification(flight), readAt: '2027-05-09T12:00:00Z' };
  const notifications = [readReminder, buildNotification(flight)];

  await renderScreen('Alerts', undefined, { ...records, notifications });

  const texts = screen.getAllByText(/^(New|Earlier|Gate changed.*|Check-in is open)$/);
  expect(texts.map(({ props }) => props.children)).toEqual([
    'New',
    'Gate changed to C4 (was B12)',
    'Earlier',
    'Check-in is open',
  ]);
});

test('opening the inbox clears the unread mark of the bell, offline too', async () => {
  await renderApp({ ...records, notifications: [buildNotification(flight)], isOnline: false });

  await pressButton('Alerts, 1 unread');
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Alerts' })).toBeOnTheScreen();
});

test('a row opens its flight', async () => {
  await renderScreen('Alerts', undefined, {
    ...records,
    notifications: [buildNotification(flight)],
  });

  await pressButton(/Gate changed to C4/);

  expect(navigationRef.getCurrentRoute().params).toEqual({ segmentId: flight.id });
});

test('a suppressed cancellation is neither counted nor listed', async () => {
  const suppressed = buildNotification(flight, { suppressed: true, shouldDisplay: false });
  await renderApp({ ...records, notifications: [suppressed] });

  await pressButton('Alerts');

  expect(screen.getByText('No alerts yet')).toBeOnTheScreen();
});

test('offers a retry if the first sync fails', async () => {
  const server = new FakeServer().refuse('GET /sync', 503, 'service_unavailable');

  await renderScreen('Alerts', undefined, { server });

  expect(screen.getByText(/The server has a problem/)).toBeOnTheScreen();
  expect(screen.queryByText('No alerts yet')).toBeNull();
});
