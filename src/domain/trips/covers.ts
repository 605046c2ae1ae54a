import type { Trip } from '../models';

export type CoverName = NonNullable<Trip['cover']>;

export type CoverSource = Pick<Trip, 'cover' | 'destinationCity' | 'destinationCountryCode'>;

/** The countries that each cover depicts, as ISO 3166 codes, in the order of the cover picker. */
const COUNTRIES_BY_COVER: Record<CoverName, string> = {
  coast: '',
  metropolis: '',
  mediterranean: 'AL BA CY ES GI GR HR IL IT LB MC ME MT PT SM TR VA',
  'old-town': 'BE BG BY CZ DE EE FR HU LT LU LV MD MK NL PL RO RS RU SK UA XK',
  alpine: 'AD AM AT CH GE KG LI NZ SI TJ',
  nordic: 'AX DK FI FO GL IS NO SE SJ',
  desert: 'AE BH DZ EG EH IQ IR JO KW LY MA ML MR NE OM QA SA SD TD TM TN UZ YE',
  savanna: 'AO BF BW CM ET GH KE LS MW MZ NA NG RW SN SZ TZ UG ZA ZM ZW',
  'south-asia': 'BD BT IN LK NP PK',
  'east-asia': 'CN JP KP KR MN MO TW',
  tropical:
    'AG AW BB BN BS BZ CK CR CU CV CW DO FJ GD GP ID JM KH LA LC MG MM MQ MU MV MY NC PA PF PG PH PR RE SC TC TH TO TT VN VU WS',
  andes: 'AR BO CL CO EC GT HN MX NI PE PY SV VE',
};

/** Large cities of the countries that have no regional cover, as the city search names them. */
const METROPOLIS_NAMES = new Set([
  'Atlanta',
  'Birmingham',
  'Boston',
  'Brasília',
  'Brisbane',
  'Calgary',
  'Chicago',
  'Dallas',
  'Denver',
  'Hong Kong',
  'Houston',
  'Las Vegas',
  'London',
  'Los Angeles',
  'Manchester',
  'Melbourne',
  'Miami',
  'Montréal',
  'New York',
  'New York City',
  'Perth',
  'Philadelphia',
  'San Francisco',
  'São Paulo',
  'Seattle',
  'Singapore',
  'Sydney',
  'Toronto',
  'Vancouver',
  'Washington',
]);

export const COVER_NAMES = Object.keys(COUNTRIES_BY_COVER) as CoverName[];

/** Returns the cover that the user picked, or the one that suits the destination. */
export function chooseCover({
  cover,
  destinationCity,
  destinationCountryCode,
}: CoverSource): CoverName {
  if (cover) return cover;
  const regionalCover = COVER_NAMES.find(
    (name) =>
      destinationCountryCode &&
      COUNTRIES_BY_COVER[name].split(' ').includes(destinationCountryCode),
  );
  return regionalCover ?? (METROPOLIS_NAMES.has(destinationCity) ? 'metropolis' : 'coast');
}
