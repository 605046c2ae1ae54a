import { fireEvent, screen } from '@testing-library/react-native';

import { buildBooking } from '../../testing/bookingFactories';
import { renderScreen } from '../../testing/renderWithApp';

test.each([
  ['paid', 'Paid'],
  ['pending', 'Confirming'],
  ['failed', 'Failed'],
  ['cancelled', 'Cancelled'],
] as const)('lists a %s booking as %s', async (state, label) => {
  await renderScreen('BookingList', undefined, { bookings: [buildBooking({ state })] });

  expect(screen.getByText(label)).toBeOnTheScreen();
});

test('without bookings, it offers to book', async () => {
  await renderScreen('BookingList');

  fireEvent.press(await screen.findByRole('button', { name: 'Book something' }));

  expect(await screen.findByRole('button', { name: 'Search flights' })).toBeOnTheScreen();
});

test('a booking whose trip was deleted says that it still stands', async () => {
  await renderScreen('BookingList', undefined, { bookings: [buildBooking({ tripId: null })] });

  fireEvent.press(screen.getByText('Frankfurt to Lisbon'));

  expect(await screen.findByText(/the booking still stands/)).toBeOnTheScreen();
});
