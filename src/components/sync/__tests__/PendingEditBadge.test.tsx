import { act, screen } from '@testing-library/react-native';

import { buildTrip } from '../../../testing/factories';
import { renderWithApp } from '../../../testing/renderWithApp';
import { PendingEditBadge } from '../PendingEditBadge';

test('an edit made offline is marked until it has synced', async () => {
  const trip = buildTrip();
  const device = await renderWithApp(<PendingEditBadge recordId={trip.id} />, { isOnline: false });

  await act(() => device.actions.saveTrip(trip));
  expect(screen.getByText('Waiting to sync')).toBeOnTheScreen();

  await act(async () => device.setOnline(true));
  expect(screen.queryByText('Waiting to sync')).toBeNull();
});
