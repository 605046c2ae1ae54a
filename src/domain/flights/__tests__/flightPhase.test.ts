import { buildFlight } from '../../../testing/factories';
import { getFlightPhase, getFlightProgress, getStatusFreshness } from '../flightPhase';

// The flight leaves at 11:35 UTC and lands at 14:50 UTC.
const parseUtc = (dayAndTime: string) => Date.parse(`2027-05-${dayAndTime}:00Z`);

function buildObservedFlight(status, observedAt: string, flight = {}) {
  return buildFlight({
    flight: { status, statusUpdatedAt: `2027-05-${observedAt}:00Z`, ...flight },
  });
}

describe('getFlightPhase', () => {
  test.each([
    ['09T11:34', 'scheduled'],
    ['09T11:35', 'checkInOpen'],
    ['10T11:35', 'inAir'],
    ['10T14:50', 'landed'],
  ])('follows the schedule of a flight that was never observed: %s is %s', (time, expected) => {
    expect(getFlightPhase(buildFlight(), parseUtc(time))).toBe(expected);
  });

  test.each([
    ['delayed', 'checkInOpen'],
    ['boarding', 'boarding'],
    ['departed', 'inAir'],
    ['landed', 'landed'],
    ['cancelled', 'cancelled'],
  ])('follows a fresh status after the scheduled departure: %s is %s', (status, expected) => {
    expect(getFlightPhase(buildObservedFlight(status, '10T11:58'), parseUtc('10T12:00'))).toBe(
      expected,
    );
  });

  test('moves on with the estimates while the device is offline in the air', () => {
    const flight = buildObservedFlight('boarding', '10T11:10');

    expect(getFlightPhase(flight, parseUtc('10T13:00'))).toBe('inAir');
  });
});

describe('getStatusFreshness', () => {
  test.each([
    ['a day ahead, after 45 minutes', 'scheduled', '09T12:00', '09T12:45', 'fresh'],
    ['a day ahead, after 46 minutes', 'scheduled', '09T12:00', '09T12:46', 'stale'],
    ['near departure, after 15 minutes', 'scheduled', '10T10:00', '10T10:15', 'fresh'],
    ['near departure, after 16 minutes', 'scheduled', '10T10:00', '10T10:16', 'stale'],
    ['in the air, after 30 minutes', 'departed', '10T12:00', '10T12:30', 'fresh'],
    ['before polling starts', 'scheduled', '01T12:00', '05T12:00', 'fresh'],
    ['long after a cancellation', 'cancelled', '09T12:00', '20T12:00', 'fresh'],
  ])('%s', (_description, status, observedAt, time, expected) => {
    expect(getStatusFreshness(buildObservedFlight(status, observedAt), parseUtc(time))).toBe(
      expected,
    );
  });
});

describe('getFlightProgress', () => {
  const estimates = {
    estimatedDepartureAt: '2027-05-10T14:00:00+02:00',
    estimatedArrivalAt: '2027-05-10T17:00:00+01:00',
  };

  test('is measured between the estimates', () => {
    expect(
      getFlightProgress(
        buildObservedFlight('departed', '10T13:00', estimates),
        parseUtc('10T13:00'),
      ),
    ).toBe(0.25);
  });

  test('stops at 1 for a flight that is late to land', () => {
    expect(
      getFlightProgress(buildObservedFlight('departed', '10T15:00'), parseUtc('10T15:05')),
    ).toBe(1);
  });

  test('is null before departure', () => {
    expect(getFlightProgress(buildFlight(), parseUtc('10T09:00'))).toBeNull();
  });
});
