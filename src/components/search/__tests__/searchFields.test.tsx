import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildFlight, buildSegment, buildTrip, TRIP_ID } from '../../../testing/factories';
import { dragMap, pressButton } from '../../../testing/interactions';
import { CITY_CENTER } from '../../../testing/locations';
import { renderWithApp } from '../../../testing/renderWithApp';
import { AddressField } from '../AddressField';
import { AirportField } from '../AirportField';
import { CityField } from '../CityField';

const PORTO_AIRPORT = {
  iata: 'OPO',
  name: 'Francisco de Sá Carneiro Airport',
  city: 'Porto',
  countryCode: 'PT',
  lat: 41.25,
  lng: -8.68,
  timeZone: 'Europe/Lisbon',
};

async function openField(Field, props = {}, options = {}) {
  const onChange = jest.fn();
  const device = await renderWithApp(
    <Field label="Field" value={null} onChange={onChange} {...props} />,
    options,
  );
  await pressButton('Field');
  return { ...device, onChange };
}

function typeQuery(text: string) {
  fireEvent.changeText(screen.getByRole('searchbox'), text);
}

describe('AirportField', () => {
  it('reports the chosen airport', async () => {
    const { server, onChange } = await openField(AirportField);
    server.on('GET /airports', () => ({ items: [PORTO_AIRPORT] }));

    typeQuery('porto');
    await pressButton(/OPO/);

    expect(onChange).toHaveBeenCalledWith(PORTO_AIRPORT);
  });

  it('offers a chosen airport again without a query', async () => {
    const { server } = await openField(AirportField);
    server.on('GET /airports', () => ({ items: [PORTO_AIRPORT] }));
    typeQuery('porto');
    await pressButton(/OPO/);

    await pressButton('Field');

    expect(screen.getByRole('button', { name: /OPO/ })).toBeOnTheScreen();
  });

  it('finds the airports of saved flights offline', async () => {
    const { setOnline } = await openField(
      AirportField,
      {},
      { trips: [buildTrip()], segments: [buildFlight()] },
    );
    await act(async () => setOnline(false));

    typeQuery('frank');

    expect(screen.getByText('FRA')).toBeOnTheScreen();
    expect(screen.queryByText('LIS')).toBeNull();
  });

  it('ignores a reply that arrives after that of a newer query', async () => {
    const { server } = await openField(AirportField);
    let sendStaleReply;
    server.on('GET /airports', ({ query }) =>
      query.query === 'por'
        ? new Promise((resolve) => (sendStaleReply = resolve))
        : { items: [PORTO_AIRPORT] },
    );
    typeQuery('por');
    await waitFor(() => expect(sendStaleReply).toBeDefined());
    typeQuery('porto');
    await screen.findByText('OPO');

    await act(async () => sendStaleReply({ items: [{ ...PORTO_AIRPORT, iata: 'PDX' }] }));

    expect(screen.getByText('OPO')).toBeOnTheScreen();
    expect(screen.queryByText('PDX')).toBeNull();
  });

  it('hides the previous results while a different search loads', async () => {
    const { server } = await openField(AirportField);
    server.on('GET /airports', () => ({ items: [PORTO_AIRPORT] }));
    typeQuery('porto');
    await screen.findByText('OPO');

    typeQuery('berlin');

    expect(screen.queryByText('OPO')).toBeNull();
  });

  it('retries a failed search', async () => {
    const { server } = await openField(AirportField);
    server.refuse('GET /airports', 503, 'service_unavailable');
    typeQuery('porto');
    await screen.findByText('Search isn’t working right now');
    server.on('GET /airports', () => ({ items: [PORTO_AIRPORT] }));

    await pressButton('Try again');

    expect(await screen.findByText('OPO')).toBeOnTheScreen();
  });

  it('says when nothing matches', async () => {
    const { server } = await openField(AirportField);
    server.on('GET /airports', () => ({ items: [] }));

    typeQuery('zzz');

    expect(await screen.findByText('No airport found')).toBeOnTheScreen();
  });
});

describe('CityField', () => {
  it('accepts the typed name offline', async () => {
    const { onChange } = await openField(CityField, {}, { isOnline: false });

    typeQuery('  San   Sebastián ');
    await pressButton(/^Use “/);

    expect(onChange).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'San Sebastián', lat: null }),
    );
  });

  it('does not offer the typed name when a match is required', async () => {
    await openField(CityField, { requiresMatch: true }, { isOnline: false });

    typeQuery('Porto');

    expect(screen.queryByText(/^Use “/)).toBeNull();
  });
});

describe('AddressField', () => {
  async function chooseCityCenter() {
    const device = await openField(AddressField, { near: { lat: 38.7, lng: -9.1 } });
    device.server.on('GET /addresses', () => ({ items: [CITY_CENTER] }));
    typeQuery('Beco 3, Lisboa');
    await pressButton(/^Lisbon, Portugal/);
    return device;
  }

  it('biases the search to the given position', async () => {
    const { server } = await chooseCityCenter();

    expect(server.findRequests('GET /addresses')[0].query).toEqual({
      query: 'Beco 3, Lisboa',
      lat: '38.7',
      lng: '-9.1',
    });
  });

  it('does not accept a city centre as the pin', async () => {
    await chooseCityCenter();

    fireEvent(screen.getByTestId('map'), 'cameraSettle', { lat: 38.72, lng: -9.14 });

    expect(screen.getByRole('button', { name: 'Use this spot' })).toBeDisabled();
  });

  it('reports the typed address with the pin that the user set', async () => {
    const { onChange } = await chooseCityCenter();
    const coordinates = { lat: 38.71, lng: -9.13 };

    dragMap(coordinates);
    await pressButton('Use this spot');

    expect(onChange).toHaveBeenCalledWith(
      expect.objectContaining({ address: 'Beco 3, Lisboa', coordinates, isPinManual: true }),
    );
  });

  it('offers the addresses of the trip', async () => {
    const { onChange } = await openField(
      AddressField,
      { tripId: TRIP_ID },
      { trips: [buildTrip()], segments: [buildSegment()] },
    );

    await pressButton(/^Casa do Miradouro/);

    expect(onChange).toHaveBeenCalledWith(
      expect.objectContaining({ coordinates: { lat: 38.7133, lng: -9.1303 } }),
    );
  });
});
