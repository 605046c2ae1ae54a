import { buildFlight, buildSegment, buildTrip, TRIP_ID } from '../../../testing/factories';
import { calculateTotals, groupByYear, listPastTrips } from '../travelHistory';

const TODAY = '2027-06-01';
const COUNTRY_CODES = { FRA: 'DE', MUC: 'DE', DOH: 'QA', BKK: 'TH', SIN: 'SG' };
const bangkokTrip = buildTrip({ destinationCountryCode: 'TH', endDate: '2027-05-20' });

/** `route` is "FRA-DOH"; the times are "10T08:00", a day of May 2027 and a time in UTC. */
function buildLeg(route, departure, arrival, status = 'landed') {
  const [depIata, arrIata] = route.split('-');
  return buildFlight({
    startAt: `2027-05-${departure}:00Z`,
    endAt: `2027-05-${arrival}:00Z`,
    flight: {
      status,
      depIata,
      arrIata,
      depCity: depIata,
      arrCity: arrIata,
      depCountryCode: COUNTRY_CODES[depIata],
      arrCountryCode: COUNTRY_CODES[arrIata],
    },
  });
}

const listWithSegments = (trip, segments) => listPastTrips([trip], { [TRIP_ID]: segments }, TODAY);

describe('listPastTrips', () => {
  test('a trip that ended yesterday is past, and one that ends today is not', () => {
    const trips = [
      buildTrip({ id: 'yesterday', endDate: '2027-05-31' }),
      buildTrip({ id: 'today', endDate: TODAY }),
    ];

    expect(listPastTrips(trips, {}, TODAY).map(({ trip }) => trip.id)).toEqual(['yesterday']);
  });

  test('a stopover of more than a day counts as a country', () => {
    const [{ countryCodes }] = listWithSegments(bangkokTrip, [
      buildLeg('FRA-DOH', '10T08:00', '10T14:00'),
      buildLeg('DOH-BKK', '12T16:00', '12T23:00'),
    ]);

    expect(countryCodes).toEqual(['TH', 'QA']);
  });

  test('a day trip abroad counts as a country', () => {
    const [{ countryCodes }] = listWithSegments(bangkokTrip, [
      buildLeg('BKK-SIN', '12T01:00', '12T03:00'),
      buildLeg('SIN-BKK', '12T13:00', '12T15:00'),
    ]);

    expect(countryCodes).toEqual(['TH', 'SG']);
  });

  test('a domestic trip counts its own country', () => {
    const [{ countryCodes }] = listWithSegments(buildTrip({ destinationCountryCode: 'DE' }), [
      buildLeg('FRA-MUC', '10T08:00', '10T09:00'),
    ]);

    expect(countryCodes).toEqual(['DE']);
  });

  test('a trip with an unknown destination and no flight has no country', () => {
    const trip = buildTrip({ destinationCountryCode: null });

    expect(listWithSegments(trip, [buildSegment()])[0].countryCodes).toEqual([]);
  });
});

describe('calculateTotals', () => {
  test('layover countries, the home country and cancelled flights do not count', () => {
    const pastTrips = listWithSegments(bangkokTrip, [
      buildLeg('FRA-DOH', '10T08:00', '10T14:00'),
      buildLeg('DOH-BKK', '10T16:00', '10T23:00'),
      buildLeg('BKK-SIN', '14T08:00', '14T10:00', 'cancelled'),
      buildLeg('BKK-DOH', '20T01:00', '20T08:00'),
      buildLeg('DOH-FRA', '20T10:00', '20T16:00'),
    ]);

    expect(calculateTotals(pastTrips)).toEqual({ tripCount: 1, flightCount: 4, countryCount: 1 });
  });

  test('a country visited twice counts once', () => {
    const pastTrips = listPastTrips([buildTrip({ id: 'a' }), buildTrip({ id: 'b' })], {}, TODAY);

    expect(calculateTotals(pastTrips)).toMatchObject({ tripCount: 2, countryCount: 1 });
  });
});

test('trips are grouped by the year in which they began, the latest first', () => {
  const trips = [
    buildTrip({ id: 'summer', startDate: '2026-07-01', endDate: '2026-07-08' }),
    buildTrip({ id: 'spring', startDate: '2027-04-01', endDate: '2027-04-03' }),
    buildTrip({ id: 'newYear', startDate: '2026-12-28', endDate: '2027-01-03' }),
  ];

  const groups = groupByYear(listPastTrips(trips, {}, TODAY));

  expect(groups.map(({ year, pastTrips }) => [year, pastTrips.map(({ trip }) => trip.id)])).toEqual(
    [
      [2027, ['spring']],
      [2026, ['newYear', 'summer']],
    ],
  );
});
