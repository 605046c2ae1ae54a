import { act, screen } from '@testing-library/react-native';

import { freezeClock } from '../../../testing/freezeClock';
import { renderWithApp } from '../../../testing/renderWithApp';
import { OfflineBanner } from '../OfflineBanner';

// Without an offset, so that the times are the device's in any zone.
const syncedAt = Date.parse('2027-05-10T09:12:00');
const getDeviceTime = () => syncedAt;

test('gives the time of the last sync', async () => {
  freezeClock('2027-05-10T11:00:00');

  await renderWithApp(<OfflineBanner />, { isOnline: false, getDeviceTime });

  expect(screen.getByText('Offline – last updated 09:12')).toBeOnTheScreen();
});

test('adds the date if the last sync was yesterday', async () => {
  freezeClock('2027-05-11T08:00:00');

  await renderWithApp(<OfflineBanner />, { isOnline: false, getDeviceTime });

  expect(screen.getByText('Offline – last updated 10 May, 09:12')).toBeOnTheScreen();
});

test('goes away when the network returns', async () => {
  const device = await renderWithApp(<OfflineBanner />, { isOnline: false });

  await act(async () => device.setOnline(true));

  expect(screen.queryByText(/Offline/)).toBeNull();
});
