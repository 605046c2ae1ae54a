import { CITY_CENTER } from '../../../testing/locations';
import {
  createTypedAddress,
  formatNamedAddress,
  keepManualPin,
  selectAddress,
} from '../selections';

const MANUAL_PIN = {
  ...createTypedAddress('Beco 3'),
  coordinates: { lat: 38.7, lng: -9.1 },
  isPinManual: true,
};

test('never takes the centre of an area as the pin', () => {
  expect(selectAddress(CITY_CENTER, 'lisb').coordinates).toBeNull();
});

test.each([
  ['lisb', 'Lisbon, Portugal'],
  ['Beco do Azul 3, Lisboa', 'Beco do Azul 3, Lisboa'],
  ['Hilton Lisbon', 'Hilton Lisbon'],
])('uses the more specific text when %s matches only an area', (query, expectedAddress) => {
  expect(selectAddress(CITY_CENTER, query).address).toBe(expectedAddress);
});

test('keeps a manual pin when the address is retyped', () => {
  expect(keepManualPin(MANUAL_PIN, createTypedAddress('Beco 3B'))).toEqual({
    ...MANUAL_PIN,
    address: 'Beco 3B',
  });
});

test('replaces a manual pin with a chosen result', () => {
  const result = selectAddress({ ...CITY_CENTER, isApproximate: false }, 'lisb');

  expect(keepManualPin(MANUAL_PIN, result)).toBe(result);
});

test('drops a geocoded pin when the address is retyped', () => {
  const geocodedPin = { ...MANUAL_PIN, isPinManual: false };

  expect(keepManualPin(geocodedPin, createTypedAddress('Rua Nova')).coordinates).toBeNull();
});

test.each([
  ['Hotel Azulejo', 'Rua Garrett 64', 'Hotel Azulejo, Rua Garrett 64'],
  ['Lisbon Airport', 'Lisbon Airport, Portugal', 'Lisbon Airport, Portugal'],
  ['Lisbon Airport', 'Lisbon Airport', 'Lisbon Airport'],
  ['Avenida', 'Avenida de Roma 5', 'Avenida, Avenida de Roma 5'],
  [null, 'Rua Garrett 64', 'Rua Garrett 64'],
])('joins the name %s and the address %s', (name, address, expectedText) => {
  expect(formatNamedAddress({ ...createTypedAddress(address), name })).toBe(expectedText);
});
