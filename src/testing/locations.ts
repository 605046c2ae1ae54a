import type { Address, Airport, City } from '../domain/models';

function buildAirport(iata: string, city: string, countryCode: string, timeZone: string): Airport {
  return { iata, name: `${city} Airport`, city, countryCode, lat: 10, lng: 20, timeZone };
}

/** Real codes and zones. Only FRA and LIS have real positions. */
export const AIRPORTS = {
  BER: buildAirport('BER', 'Berlin', 'DE', 'Europe/Berlin'),
  FRA: { ...buildAirport('FRA', 'Frankfurt', 'DE', 'Europe/Berlin'), lat: 50.0264, lng: 8.5431 },
  HND: buildAirport('HND', 'Tokyo', 'JP', 'Asia/Tokyo'),
  HNL: buildAirport('HNL', 'Honolulu', 'US', 'Pacific/Honolulu'),
  LAX: buildAirport('LAX', 'Los Angeles', 'US', 'America/Los_Angeles'),
  LIS: { ...buildAirport('LIS', 'Lisbon', 'PT', 'Europe/Lisbon'), lat: 38.7813, lng: -9.1359 },
  MUC: buildAirport('MUC', 'Munich', 'DE', 'Europe/Berlin'),
  NRT: buildAirport('NRT', 'Tokyo', 'JP', 'Asia/Tokyo'),
  SFO: buildAirport('SFO', 'San Francisco', 'US', 'America/Los_Angeles'),
  SYD: buildAirport('SYD', 'Sydney', 'AU', 'Australia/Sydney'),
};

export const LISBON: City = {
  name: 'Lisbon',
  region: null,
  countryCode: 'PT',
  lat: 38.72,
  lng: -9.13,
  timeZone: 'Europe/Lisbon',
};

/** An address search result that matches only the city. */
export const CITY_CENTER: Address = {
  name: null,
  address: 'Lisbon, Portugal',
  lat: 38.72,
  lng: -9.14,
  timeZone: 'Europe/Lisbon',
  countryCode: 'PT',
  isApproximate: true,
};
