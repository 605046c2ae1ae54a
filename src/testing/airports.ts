import type { Airport } from '../domain/models';

function buildAirport(iata: string, city: string, countryCode: string, timeZone: string): Airport {
  return { iata, name: `${city} Airport`, city, countryCode, lat: 10, lng: 20, timeZone };
}

/** Real codes and zones. The positions are arbitrary. */
export const AIRPORTS = {
  BER: buildAirport('BER', 'Berlin', 'DE', 'Europe/Berlin'),
  FRA: buildAirport('FRA', 'Frankfurt', 'DE', 'Europe/Berlin'),
  HND: buildAirport('HND', 'Tokyo', 'JP', 'Asia/Tokyo'),
  HNL: buildAirport('HNL', 'Honolulu', 'US', 'Pacific/Honolulu'),
  LAX: buildAirport('LAX', 'Los Angeles', 'US', 'America/Los_Angeles'),
  LIS: buildAirport('LIS', 'Lisbon', 'PT', 'Europe/Lisbon'),
  MUC: buildAirport('MUC', 'Munich', 'DE', 'Europe/Berlin'),
  NRT: buildAirport('NRT', 'Tokyo', 'JP', 'Asia/Tokyo'),
  SFO: buildAirport('SFO', 'San Francisco', 'US', 'America/Los_Angeles'),
  SYD: buildAirport('SYD', 'Sydney', 'AU', 'Australia/Sydney'),
};
