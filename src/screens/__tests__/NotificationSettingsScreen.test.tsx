import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { FakeServer } from '../../testing/FakeServer';
import { renderScreen } from '../../testing/renderWithApp';

const renderSettings = (options) => renderScreen('NotificationSettings', undefined, options);
const findSwitch = (name) => screen.findByRole('switch', { name });

async function turnOff(name) {
  fireEvent.press(await findSwitch(name));
  await screen.findByRole('switch', { name, checked: false });
}

test('saves each switch without undoing the previous one', async () => {
  const { server } = await renderSettings();

  await turnOff('Gate and terminal');
  await turnOff('E-mail alerts');

  await waitFor(() =>
    expect(server.findRequests('PUT /notification-settings').at(-1).body).toMatchObject({
      isGateChangeEnabled: false,
      isEmailEnabled: false,
      isCancellationEnabled: true,
    }),
  );
});

test('a failed save says so and restores the switch', async () => {
  const server = new FakeServer().refuse('PUT /notification-settings', 500, 'internal_error');
  await renderSettings({ server });

  fireEvent.press(await findSwitch('Cancellations'));

  expect(await screen.findByText('Your change wasn’t saved')).toBeOnTheScreen();
  expect(await findSwitch('Cancellations')).toBeChecked();
});

test('offline, the switches are disabled with the reason', async () => {
  const device = await renderSettings();
  await findSwitch('Cancellations');

  await act(async () => device.setOnline(false));

  expect(await findSwitch('Cancellations')).toBeDisabled();
  expect(screen.getByText('Offline – connect to change these settings')).toBeOnTheScreen();
});

test('a failed load is reported', async () => {
  const server = new FakeServer().refuse('GET /notification-settings', 500, 'internal_error');

  await renderSettings({ server });

  expect(await screen.findByText('Couldn’t load your settings')).toBeOnTheScreen();
});
