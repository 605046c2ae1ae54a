import { buildFlight, buildSegment, buildTrip } from '../../../testing/factories';
import { listSavedAddresses, listSavedAirports, listSavedCities } from '../savedLocations';

test('lists recent airports before those of saved flights, each once', () => {
  const airports = listSavedAirports([{ iata: 'LIS' }], [buildSegment(), buildFlight()]);

  expect(airports.map(({ iata }) => iata)).toEqual(['LIS', 'FRA']);
});

test('lists each located destination once', () => {
  const typedTrip = buildTrip({ destinationCity: 'Somewhere', destinationLat: null });

  const cities = listSavedCities([buildTrip(), typedTrip, buildTrip()]);

  expect(cities.map(({ name }) => name)).toEqual(['Lisbon']);
});

test('names an address after the hotel, not after the taxi that stops there', () => {
  const addresses = listSavedAddresses([buildSegment({ type: 'taxi' }), buildSegment()]);

  expect(addresses.map(({ name }) => name)).toEqual(['Casa do Miradouro']);
});

test('gives each airport of a flight its own time zone', () => {
  const addresses = listSavedAddresses([buildFlight()]);

  expect(addresses.map(({ timeZone }) => timeZone)).toEqual(['Europe/Berlin', 'Europe/Lisbon']);
});
