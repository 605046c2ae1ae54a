import { fireEvent, screen } from '@testing-library/react-native';

import { createTypedAddress } from '../../../domain/search/selections';
import { FakeServer } from '../../../testing/FakeServer';
import { renderWithApp } from '../../../testing/renderWithApp';
import { AddressSearch } from '../AddressSearch';

const LISBON = { lat: 38.72, lng: -9.14 };

async function searchUnknownAddress({ hasGeocoder, requiresCoordinates = false }) {
  const onSelectArea = jest.fn();
  const server = new FakeServer()
    .on('GET /capabilities', () => ({ hasGeocoder }))
    .on('GET /addresses', () => ({ items: [] }));
  await renderWithApp(
    <AddressSearch
      initialText="Beco 3"
      near={LISBON}
      requiresCoordinates={requiresCoordinates}
      onSelect={jest.fn()}
      onSelectArea={onSelectArea}
    />,
    { server },
  );
  await screen.findByText('No address found');
  return onSelectArea;
}

test.each([
  ['coordinates are required', { hasGeocoder: true, requiresCoordinates: true }],
  ['the server has no geocoder', { hasGeocoder: false }],
])('the typed text leads to the pin picker when %s', async (_name, options) => {
  const onSelectArea = await searchUnknownAddress(options);

  fireEvent.press(screen.getByRole('button', { name: /^Use “Beco 3”/ }));

  expect(onSelectArea).toHaveBeenCalledWith(createTypedAddress('Beco 3'), LISBON);
});

test('says what can be searched when the server has no geocoder', async () => {
  await searchUnknownAddress({ hasGeocoder: false });

  expect(screen.getByText(/^Only airports and cities/)).toBeOnTheScreen();
});
