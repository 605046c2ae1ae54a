import { screen } from '@testing-library/react-native';

import { buildSegment, buildTrip } from '../../testing/factories';
import { renderScreen } from '../../testing/renderWithApp';

function renderAddressCard(overrides = {}, options = {}) {
  const segment = buildSegment(overrides);
  return renderScreen(
    'DriverAddress',
    { segmentId: segment.id },
    { trips: [buildTrip()], segments: [segment], ...options },
  );
}

test("offline, it shows the name, the address and the request in the driver's language", async () => {
  await renderAddressCard({}, { isOnline: false });

  for (const text of ['Casa do Miradouro', 'Rua de São Tomé 52', /^Por favor, leve-me/]) {
    expect(screen.getByText(text)).toBeVisible();
  }
});

test("a taxi's card opens on the drop-off", async () => {
  await renderAddressCard({ type: 'taxi', endAddress: 'Rua Augusta 100, Lisboa' });

  expect(screen.getByText('Rua Augusta 100')).toBeVisible();
});

test('a pin without an address shows its coordinates', async () => {
  await renderAddressCard({ address: null });

  expect(screen.getByText('38.71330, -9.13030')).toBeVisible();
});

test('a segment without an address or a pin offers to add one', async () => {
  await renderAddressCard({ address: null, lat: null, lng: null });

  expect(screen.getByRole('button', { name: 'Add address' })).toBeVisible();
});
