import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createFakePush } from '../../../../dev/fakePush';
import { useAlertPermissionPrompt } from '../../../hooks/useAlertPermission';
import { navigationRef } from '../../../navigation/navigationRef';
import { buildFlight, buildTrip } from '../../../testing/factories';
import { TEST_USER } from '../../../testing/FakeServer';
import { freezeClock } from '../../../testing/freezeClock';
import { pressButton } from '../../../testing/interactions';
import { buildNotification } from '../../../testing/notificationFactories';
import { renderApp, renderWithApp } from '../../../testing/renderWithApp';
import { Button } from '../../ui';
import { AlertHost } from '../AlertHost';
import { AlertsOffBanner } from '../AlertsOffBanner';

const GATE_TEXT = 'Gate changed to C4 (was B12)';
const flight = buildFlight();
const records = { trips: [buildTrip()], segments: [flight] };
const FLIGHT_ROUTE = { name: 'SegmentDetail', params: { segmentId: flight.id } };

const publishGateChange = (server, segment = flight) =>
  act(async () => server.publishChanges({ notifications: [buildNotification(segment)] }));

beforeEach(() => freezeClock('2027-05-01T09:00:00Z'));

describe('the banner', () => {
  test('opens the flight', async () => {
    const { server } = await renderApp(records);
    await publishGateChange(server);

    await pressButton(/Gate changed to C4/);

    expect(navigationRef.getCurrentRoute()).toMatchObject(FLIGHT_ROUTE);
  });

  test('counts as a display when system notifications are denied', async () => {
    const pushGateway = createFakePush({ notificationPermission: 'denied' });
    const { server } = await renderWithApp(<AlertHost />, { ...records, pushGateway });

    await publishGateChange(server);

    expect(screen.getByText(GATE_TEXT)).toBeOnTheScreen();
    expect(server.findRequests('POST /notifications/acknowledgements')).toHaveLength(1);
  });

  test("shows another flight's alert after the first is dismissed", async () => {
    const otherFlight = buildFlight();
    const segments = [flight, otherFlight];
    const { server } = await renderWithApp(<AlertHost />, { ...records, segments });
    await publishGateChange(server);
    await publishGateChange(server, otherFlight);

    await pressButton('Dismiss alert');
    expect(screen.getByText(GATE_TEXT)).toBeOnTheScreen();

    await pressButton('Dismiss alert');
    expect(screen.queryByText(GATE_TEXT)).toBeNull();
  });

  test('shows a local reminder that fires while the app is open', async () => {
    const { services } = await renderWithApp(<AlertHost />, { ...records, isOnline: false });

    act(() => services.pushGateway.fireDueTriggers(Date.parse(flight.startAt)));

    expect(screen.getByText('Check-in is open')).toBeOnTheScreen();
  });
});

test('a gate change that happened offline alerts once on reconnection', async () => {
  const device = await renderWithApp(<AlertHost />, { ...records, isOnline: false });
  await publishGateChange(device.server);
  expect(device.services.pushGateway.sent).toEqual([]);

  await act(async () => device.setOnline(true));

  expect(device.services.pushGateway.sent).toHaveLength(1);
});

test('a gate change whose signal was missed alerts once on resume', async () => {
  const addListener = jest.mocked(AppState.addEventListener).mockClear();
  const { server, services } = await renderWithApp(<AlertHost />, records);
  server.database.writeChanges({ notifications: [buildNotification(flight)] });

  await act(async () => addListener.mock.calls.forEach(([, listener]) => listener('active')));

  expect(services.pushGateway.sent).toHaveLength(1);
});

test('a tap that launches the app opens the flight', async () => {
  const pushGateway = createFakePush();
  await pushGateway.send(TEST_USER.id, { key: 'key', segmentId: flight.id, title: '', body: '' });
  pushGateway.press('key');

  await renderApp({ ...records, pushGateway });

  expect(navigationRef.getCurrentRoute()).toMatchObject(FLIGHT_ROUTE);
});

describe('permission', () => {
  function SaveFlightButton() {
    return <Button label="Save flight" onPress={useAlertPermissionPrompt()} />;
  }

  const renderWithPermission = (notificationPermission) =>
    renderWithApp(
      <>
        <SaveFlightButton />
        <AlertsOffBanner />
        <AlertHost />
      </>,
      { pushGateway: createFakePush({ notificationPermission }) },
    );

  test('granting it after the first flight registers the device token', async () => {
    const { server } = await renderWithPermission('undetermined');
    await pressButton('Save flight');

    await pressButton('Turn on alerts');

    expect(server.findRequests('PUT /device-token')).toMatchObject([
      { body: { token: 'fake-device-token' } },
    ]);
  });

  async function declinePermission() {
    await renderWithPermission('undetermined');
    await pressButton('Save flight');
    await pressButton('Not now');
  }

  test('declining shows "Alerts off"', async () => {
    await declinePermission();

    expect(screen.getByText('Alerts off')).toBeOnTheScreen();
  });

  test('the next flight does not ask again after a decline', async () => {
    await declinePermission();

    await pressButton('Save flight');

    expect(screen.queryByText('Know when your flight changes')).toBeNull();
  });

  test('"Alerts off" opens the system settings when it is denied', async () => {
    const { services } = await renderWithPermission('denied');

    await pressButton('Open settings');

    expect(services.pushGateway.settingsOpenCount).toBe(1);
  });
});
