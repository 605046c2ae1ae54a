import { buildFlight } from '../../../testing/factories';
import { AIRPORTS } from '../../../testing/locations';
import { getSegmentRoute, resolveRoute, type RouteValues } from '../flightRoute';

type Iata = keyof typeof AIRPORTS;

function buildRoute(from: Iata, departureTime: string, to: Iata, arrivalTime: string): RouteValues {
  return {
    departureAirport: AIRPORTS[from],
    departureDate: '2027-05-10',
    departureTime,
    arrivalAirport: AIRPORTS[to],
    arrivalDate: null,
    arrivalTime,
  };
}

describe('resolveRoute', () => {
  test.each([
    ['NRT', '17:20', 'LAX', '11:05', '2027-05-10', 9 * 60 + 45],
    ['LAX', '22:30', 'SYD', '06:30', '2027-05-12', 15 * 60],
    ['HND', '00:30', 'HNL', '12:55', '2027-05-09', 7 * 60 + 25],
  ] as const)('has %s %s reach %s %s on %s', (from, departure, to, arrival, date, minutes) => {
    expect(resolveRoute(buildRoute(from, departure, to, arrival))).toMatchObject({
      arrivalDate: date,
      durationMinutes: minutes,
      suggestedArrivalDate: null,
    });
  });

  test('suggests the earlier arrival date for a flight of over 24 hours', () => {
    const route = { ...buildRoute('MUC', '12:00', 'SFO', '14:40'), arrivalDate: '2027-05-11' };

    expect(resolveRoute(route)).toMatchObject({
      durationMinutes: 35 * 60 + 40,
      suggestedArrivalDate: '2027-05-10',
    });
  });

  test('refuses a time that the clocks skip', () => {
    const route = { ...buildRoute('BER', '02:30', 'LIS', '06:00'), departureDate: '2027-03-28' };

    expect(resolveRoute(route).errors.departureTime).toBe('skippedTime');
  });

  test('takes the first occurrence of a repeated time', () => {
    const route = { ...buildRoute('BER', '02:30', 'LIS', '06:00'), departureDate: '2027-10-31' };

    expect(resolveRoute(route).departureAt).toBe('2027-10-31T02:30:00+02:00');
  });

  test('refuses a chosen arrival date before the departure', () => {
    const route = { ...buildRoute('FRA', '13:35', 'LIS', '15:50'), arrivalDate: '2027-05-09' };

    expect(resolveRoute(route).errors.arrivalTime).toBe('arrivalBeforeDeparture');
  });

  test('refuses the same airport at both ends', () => {
    const route = buildRoute('FRA', '13:35', 'FRA', '15:50');

    expect(resolveRoute(route).errors.arrivalAirport).toBe('sameAirport');
  });
});

describe('getSegmentRoute', () => {
  test('lets the usual arrival date follow the departure', () => {
    expect(getSegmentRoute(buildFlight()).arrivalDate).toBeNull();
  });

  test('keeps an arrival date that would not be inferred', () => {
    const segment = buildFlight({ endAt: '2027-05-11T15:50:00+01:00' });

    expect(getSegmentRoute(segment).arrivalDate).toBe('2027-05-11');
  });
});
