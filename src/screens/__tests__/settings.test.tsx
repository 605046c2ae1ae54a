import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { Modal } from 'react-native';

import { pressButton } from '../../testing/interactions';
import { darkTheme } from '../../theme';
import { buildTrip } from '../../testing/factories';
import { renderScreen } from '../../testing/renderWithApp';

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));

const pressControl = (role, name, scope = screen) =>
  act(async () => void fireEvent.press(scope.getByRole(role, { name })));
const getOpenSheet = () =>
  within(screen.UNSAFE_getAllByType(Modal).find(({ props }) => props.visible));
const renderMore = (options) => renderScreen('Tabs', { screen: 'More' }, options);

describe('signing out', () => {
  test('revokes the session and returns to Welcome', async () => {
    const { server } = await renderMore();

    await pressButton('Sign out');
    await pressControl('button', 'Sign out', getOpenSheet());

    expect(await screen.findByRole('button', { name: 'Sign in with e-mail' })).toBeOnTheScreen();
    expect(server.findRequests('POST /auth/sign-out')).toHaveLength(1);
  });

  async function startSignOutWithPendingEdit() {
    const device = await renderMore({ isOnline: false });
    await act(() => device.actions.saveTrip(buildTrip()));
    await pressButton('Sign out');
    return device;
  }

  test('warns of unsynced edits', async () => {
    await startSignOutWithPendingEdit();

    expect(screen.getByText('1 change hasn’t synced')).toBeOnTheScreen();
  });

  test('Cancel keeps the unsynced edits', async () => {
    const device = await startSignOutWithPendingEdit();

    await pressButton('Cancel');

    expect(device.state.pendingEdits).toHaveLength(1);
  });
});

describe('Account', () => {
  const typeName = (text) =>
    act(async () => fireEvent.changeText(screen.getByLabelText('Your name'), text));

  test('saves the name without surrounding spaces', async () => {
    const { server } = await renderScreen('Account');

    await typeName('  Frequent flyer ');
    await pressButton('Save');

    expect(await screen.findByText('Name saved')).toBeOnTheScreen();
    expect(server.user.displayName).toBe('Frequent flyer');
  });

  test('rejects a blank name', async () => {
    await renderScreen('Account');

    await typeName('  ');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/Enter your name/);
  });

  test('keeps the typed name when the save fails', async () => {
    await renderScreen('Account', undefined, { isOnline: false });

    await typeName('Frequent flyer');
    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(/can’t reach the server/);
    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Frequent flyer');
  });

  test('Keep editing stays on the screen with the changed name', async () => {
    await renderScreen('Account');
    await typeName('Frequent flyer');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Frequent flyer');
  });

  test('Discard leaves the screen', async () => {
    await renderScreen('Account');
    await typeName('Frequent flyer');

    await pressButton('Back');
    await pressButton('Discard');

    await waitFor(() => expect(screen.queryByLabelText('Your name')).toBeNull());
  });

  test('deleting the account returns to Welcome', async () => {
    const { server } = await renderScreen('Account');

    await pressButton('Delete account');
    await pressButton('Delete permanently');

    expect(await screen.findByText('Your account has been deleted')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Sign in with e-mail' })).toBeOnTheScreen();
    expect(server.findRequests('DELETE /me')).toHaveLength(1);
  });

  test('a refused deletion shows its reason in the sheet', async () => {
    const { server } = await renderScreen('Account');
    server.refuse('DELETE /me', 409, 'booking_unsettled');

    await pressButton('Delete account');
    await pressButton('Delete permanently');

    expect(await getOpenSheet().findByRole('alert')).toHaveTextContent(/payment is still/);
  });
});

describe('Language', () => {
  test('a choice applies at once and is saved to the account', async () => {
    const { server } = await renderScreen('Language');

    await pressControl('radio', 'Deutsch');

    expect(screen.getByRole('heading', { name: 'Sprache' })).toBeOnTheScreen();
    await waitFor(() => expect(server.user.locale).toBe('de'));
  });

  test('a choice made offline reaches the account on reconnection', async () => {
    const device = await renderScreen('Language', undefined, { isOnline: false });
    await pressControl('radio', 'Deutsch');

    await act(async () => device.setOnline(true));

    await waitFor(() => expect(device.server.user.locale).toBe('de'));
  });
});

test('the dark appearance applies at once', async () => {
  await renderScreen('Appearance');

  await pressControl('radio', 'Dark');

  expect(screen.getByRole('heading', { name: 'Appearance' })).toHaveStyle({
    color: darkTheme.colors.textPrimary,
  });
});

test('a data credit opens its source', async () => {
  await renderScreen('About');

  await pressButton(/GeoNames/);

  expect(openURL).toHaveBeenCalledWith('https://www.geonames.org/about.html');
});
