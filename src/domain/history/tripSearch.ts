import { foldCaseAndAccents } from '../text';
import type { PastTrip } from './travelHistory';

/** Latin letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ð: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
};

function normalizeSearchText(text: string): string {
  return foldCaseAndAccents(text)
    .replace(/['’]/g, '')
    .replace(/[æđðıłøœßþ]/g, (letter) => BASE_LETTERS[letter] ?? letter);
}

/** Keeps the trips whose title, city or countries contain every word of `query`. */
export function searchPastTrips(
  pastTrips: readonly PastTrip[],
  query: string,
  formatCountry: (countryCode: string) => string,
): PastTrip[] {
  if (query === '') return [...pastTrips];
  const words = normalizeSearchText(query).split(/[\s,.-]+/);
  return pastTrips.filter(({ trip, countryCodes }) => {
    const fields = [trip.title, trip.destinationCity, ...countryCodes.map(formatCountry)];
    const searchText = normalizeSearchText(fields.join(' '));
    return words.every((word) => searchText.includes(word));
  });
}
