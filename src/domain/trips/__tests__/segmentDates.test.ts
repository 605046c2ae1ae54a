import { buildFlight, buildSegment } from '../../../testing/factories';
import type { Segment, SegmentType } from '../../models';
import { suggestSegmentDates } from '../segmentDates';

const trip = { startDate: '2027-05-10', endDate: '2027-05-24' };
const flightToTokyo = buildFlight({
  startAt: '2027-05-10T13:40:00+02:00',
  endAt: '2027-05-11T09:45:00+09:00',
});
const tokyoHotel = buildSegment({
  startAt: '2027-05-11T15:00:00+09:00',
  endAt: '2027-05-15T11:00:00+09:00',
});
const flightToHonolulu = buildFlight({
  startAt: '2027-05-15T00:30:00+09:00',
  endAt: '2027-05-14T12:55:00-10:00',
});

function suggestBeforeTrip(type: SegmentType, segments: Segment[]) {
  return suggestSegmentDates(type, trip, segments, '2027-04-01');
}

describe('a new hotel', () => {
  test('spans an empty trip', () => {
    expect(suggestBeforeTrip('hotel', [])).toEqual(trip);
  });

  test('has one night on a same-day trip', () => {
    const dayTrip = { startDate: '2027-05-10', endDate: '2027-05-10' };

    expect(suggestSegmentDates('hotel', dayTrip, [], '2027-04-01').endDate).toBe('2027-05-11');
  });

  test('lasts from an overnight arrival to the next departure', () => {
    expect(suggestBeforeTrip('hotel', [flightToTokyo, flightToHonolulu])).toEqual({
      startDate: '2027-05-11',
      endDate: '2027-05-15',
    });
  });

  test('starts at the previous check-out', () => {
    expect(suggestBeforeTrip('hotel', [flightToTokyo, tokyoHotel]).startDate).toBe('2027-05-15');
  });

  test('starts on the repeated day after a date-line crossing', () => {
    expect(suggestBeforeTrip('hotel', [flightToTokyo, tokyoHotel, flightToHonolulu])).toEqual({
      startDate: '2027-05-14',
      endDate: '2027-05-24',
    });
  });

  test('ignores a cancelled flight', () => {
    const cancelledFlight = buildFlight({ ...flightToTokyo, flight: { status: 'cancelled' } });

    expect(suggestBeforeTrip('hotel', [cancelledFlight]).startDate).toBe('2027-05-10');
  });

  test('spans the trip if every night has a hotel', () => {
    const hotel = buildSegment({ endAt: '2027-05-24T11:00:00+01:00' });

    expect(suggestBeforeTrip('hotel', [hotel])).toEqual(trip);
  });
});

describe('a new flight', () => {
  test('leaves on the first day if the trip has only a hotel', () => {
    expect(suggestBeforeTrip('flight', [buildSegment()]).startDate).toBe('2027-05-10');
  });

  test('connects on the day that the previous flight lands', () => {
    expect(suggestBeforeTrip('flight', [flightToTokyo]).startDate).toBe('2027-05-11');
  });

  test('leaves on the day of the last check-out', () => {
    expect(suggestBeforeTrip('flight', [flightToTokyo, tokyoHotel]).startDate).toBe('2027-05-15');
  });
});

test('a new car rental starts on arrival, during the stay', () => {
  expect(suggestBeforeTrip('car', [flightToTokyo, tokyoHotel]).startDate).toBe('2027-05-11');
});

test('a new taxi is for today during the trip', () => {
  expect(suggestSegmentDates('taxi', trip, [tokyoHotel], '2027-05-12')).toEqual({
    startDate: '2027-05-12',
    endDate: '2027-05-12',
  });
});
