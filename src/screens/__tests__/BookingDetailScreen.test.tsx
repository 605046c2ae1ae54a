import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildBooking } from '../../testing/bookingFactories';
import { renderScreen } from '../../testing/renderWithApp';

test("an open booking shows the provider's cancellation when it arrives", async () => {
  const booking = buildBooking();
  const { server } = await renderScreen(
    'BookingDetail',
    { bookingId: booking.id },
    { bookings: [booking] },
  );

  await act(async () => server.publishChanges({ bookings: [{ ...booking, state: 'cancelled' }] }));

  expect(await screen.findByText('Cancelled by the provider')).toBeOnTheScreen();
});

test('a failed booking leads back to the search', async () => {
  const booking = buildBooking({ state: 'failed', failureCode: 'card_declined' });
  await renderScreen('BookingDetail', { bookingId: booking.id }, { bookings: [booking] });

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByRole('button', { name: 'Search flights' })).toBeOnTheScreen();
});
