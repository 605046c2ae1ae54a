import { buildFlight, buildTrip, TRIP_ID } from '../../../testing/factories';
import { listActiveTrips, listOutstandingFlights } from '../activeTrips';

describe('listActiveTrips', () => {
  test('lists current and upcoming trips by start date', () => {
    const past = buildTrip({ startDate: '2027-05-01', endDate: '2027-05-11' });
    const current = buildTrip();
    const upcoming = buildTrip({ startDate: '2027-07-02', endDate: '2027-07-16' });

    expect(listActiveTrips([upcoming, past, current], '2027-05-12')).toEqual([current, upcoming]);
  });
});

describe('listOutstandingFlights', () => {
  // The trip ends on 14 May. The hours are the device's, because its midnight ends the trip.
  const getDeviceTime = (day: number, hour: number) => new Date(2027, 4, day, hour);

  function countOutstandingFlights(now: Date, flight = {}): number {
    const segment = buildFlight({
      startAt: getDeviceTime(14, 22).toISOString(),
      endAt: getDeviceTime(15, 6).toISOString(),
      flight,
    });
    return listOutstandingFlights([buildTrip()], { [TRIP_ID]: [segment] }, now.getTime()).length;
  }

  test('includes an overnight flight once its trip is past', () => {
    expect(countOutstandingFlights(getDeviceTime(15, 2))).toBe(1);
  });

  test('omits it while its trip is current', () => {
    expect(countOutstandingFlights(getDeviceTime(14, 23))).toBe(0);
  });

  test('omits it from its arrival', () => {
    expect(countOutstandingFlights(getDeviceTime(15, 6))).toBe(0);
  });

  test('keeps it until a later estimated arrival', () => {
    expect(
      countOutstandingFlights(getDeviceTime(15, 7), {
        estimatedArrivalAt: getDeviceTime(15, 8).toISOString(),
      }),
    ).toBe(1);
  });

  test.each(['cancelled', 'landed'])('omits it when it has been reported as %s', (status) => {
    expect(countOutstandingFlights(getDeviceTime(15, 2), { status })).toBe(0);
  });
});
