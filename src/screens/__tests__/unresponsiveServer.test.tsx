import { fireEvent, screen } from '@testing-library/react-native';

import { createTestRuntime } from '../../testing/createTestRuntime';
import { buildFlight, buildSegment, buildTrip } from '../../testing/factories';
import { pressButton } from '../../testing/interactions';
import { renderApp } from '../../testing/renderWithApp';

const hotel = buildSegment({ bookingRef: 'H-4471' });

// Each test starts cold, from the cache, and no request ever settles.
beforeEach(async () => {
  jest.setSystemTime(Date.parse('2027-05-01T12:00:00Z'));
  const device = await createTestRuntime({
    trips: [buildTrip()],
    segments: [buildFlight(), hotel],
  });
  jest.spyOn(device.server, 'fetch').mockReturnValue(new Promise(() => undefined));
  await device.restart();
  await renderApp({ device });
});

it('launches to the cached trips', () => {
  expect(screen.getByText('Spring in Lisbon')).toBeOnTheScreen();
});

it('opens a trip', async () => {
  await pressButton(/Spring in Lisbon/);

  expect(await screen.findByText('Check-in · 4 nights')).toBeOnTheScreen();
});

it('opens an item', async () => {
  await pressButton(/Spring in Lisbon/);
  await pressButton(/Check-in · 4 nights/);

  expect(await screen.findByText('H-4471')).toBeOnTheScreen();
});

it('saves a trip', async () => {
  await pressButton(/Spring in Lisbon/);
  await pressButton('Edit trip');
  fireEvent.changeText(screen.getByLabelText('Title'), 'May in Lisbon');

  await pressButton('Save trip');

  expect(await screen.findByRole('heading', { name: 'May in Lisbon' })).toBeOnTheScreen();
});
