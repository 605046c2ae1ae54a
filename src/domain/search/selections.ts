import type { Coordinates } from '../map/geometry';
import type { Address } from '../models';
import { matchesQuery } from './textMatching';

/** A city that was typed rather than chosen has only its name. */
export interface CitySelection {
  name: string;
  lat: number | null;
  lng: number | null;
  countryCode: string | null;
  timeZone: string | null;
}

/** An address that was typed rather than chosen has no coordinates. */
export interface AddressSelection {
  name: string | null;
  address: string;
  coordinates: Coordinates | null;
  timeZone: string | null;
  isPinManual?: boolean;
}

export function createTypedCity(name: string): CitySelection {
  return { name, lat: null, lng: null, countryCode: null, timeZone: null };
}

export function createTypedAddress(address: string): AddressSelection {
  return { name: null, address, coordinates: null, timeZone: null };
}

/**
 * Converts a search result. An area gives no coordinates, and `query` stays the address if it
 * has a word that is not in the area's name.
 */
export function selectAddress(result: Address, query: string): AddressSelection {
  const { name, address, lat, lng, timeZone } = result;
  if (!result.isApproximate) return { name, address, coordinates: { lat, lng }, timeZone };
  return { ...createTypedAddress(matchesQuery(address, query) ? address : query), timeZone };
}

/** Returns `next`, with the manual pin of `previous` if only the text was retyped. */
export function keepManualPin(
  previous: AddressSelection | null,
  next: AddressSelection,
): AddressSelection {
  return previous?.isPinManual && !next.coordinates
    ? { ...previous, name: null, address: next.address }
    : next;
}

/** Returns the address without a leading repetition of the name; null if nothing is left. */
export function getAddressAfterName({
  name,
  address,
}: Pick<AddressSelection, 'name' | 'address'>): string | null {
  if (address === name) return null;
  const prefix = `${name}, `;
  return name && address.startsWith(prefix) ? address.slice(prefix.length) : address;
}

/** Returns one line with the name first: "Hotel Azulejo, Rua Garrett 64, Lisboa". */
export function formatNamedAddress(selection: AddressSelection): string {
  return [selection.name, getAddressAfterName(selection)].filter(Boolean).join(', ');
}
