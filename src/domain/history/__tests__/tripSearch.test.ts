import { buildTrip } from '../../../testing/factories';
import { searchPastTrips } from '../tripSearch';

const COUNTRY_NAMES = { BR: 'Brazil', NO: 'Norway', JP: 'Japan', TR: 'Türkiye' };

const pastTrips = [
  ['Carnival', 'São Paulo', 'BR'],
  ['Northern lights', 'Tromsø', 'NO'],
  ['桜', '東京', 'JP'],
  ['Mum’s birthday (60)', 'İstanbul', 'TR'],
].map(([title, destinationCity, countryCode]) => ({
  trip: buildTrip({ title, destinationCity }),
  flights: [],
  countryCodes: [countryCode],
}));

const findCities = (query) =>
  searchPastTrips(pastTrips, query, (code) => COUNTRY_NAMES[code]).map(
    ({ trip }) => trip.destinationCity,
  );

test.each([
  ['sao paulo', 'São Paulo'],
  [' TROMSO ', 'Tromsø'],
  ['lights, norway', 'Tromsø'],
  ['東京', '東京'],
  ['istanbul', 'İstanbul'],
  ["mum's", 'İstanbul'],
  ['(60', 'İstanbul'],
])('%j finds only %s', (query, expectedCity) => {
  expect(findCities(query)).toEqual([expectedCity]);
});

test('a blank query keeps every trip', () => {
  expect(findCities('  ')).toHaveLength(pastTrips.length);
});

test('every word must match the same trip', () => {
  expect(findCities('carnival norway')).toEqual([]);
});
