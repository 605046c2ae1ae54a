import { buildFlight, buildSegment } from '../../../testing/factories';
import { buildTimeline } from '../timeline';

const LISBON_AIRPORT = { lat: 38.7813, lng: -9.1359 };

function describeTimeline(segments): string[] {
  return buildTimeline(segments).map((row) => {
    if (row.type === 'day') return [...new Set([row.firstDate, row.lastDate])].join(' to ');
    if (row.type === 'connection') return `${row.connection.kind} ${row.connection.minutes}`;
    if (row.type === 'stay') return 'stay';
    return [row.event.kind, row.event.timeQualifier, row.event.at.slice(11, 16)]
      .filter(Boolean)
      .join(' ');
  });
}

function buildTaxi(startAt: string) {
  return buildSegment({ type: 'taxi', startAt, endAt: null });
}

test('orders by instant and heads by local date across the date line', () => {
  const toHonolulu = buildFlight({
    startAt: '2027-05-11T00:30:00+09:00',
    endAt: '2027-05-10T12:55:00-10:00',
    flight: { depIata: 'HND', arrIata: 'HNL' },
  });
  const toMaui = buildFlight({
    startAt: '2027-05-10T15:30:00-10:00',
    endAt: '2027-05-10T16:10:00-10:00',
    flight: { depIata: 'HNL', arrIata: 'OGG' },
  });

  expect(describeTimeline([toMaui, toHonolulu])).toEqual([
    '2027-05-11',
    'flight 00:30',
    'layover 155',
    '2027-05-10',
    'flight 15:30',
  ]);
});

test('lists an event under the date at its own location', () => {
  expect(describeTimeline([buildTaxi('2027-05-11T05:00:00+07:00')])).toEqual([
    '2027-05-11',
    'taxi 05:00',
  ]);
});

test('shows a stay over the end of daylight saving as check-in, stay and check-out', () => {
  const hotel = buildSegment({
    startAt: '2027-10-30T15:00:00+01:00',
    endAt: '2027-11-01T11:00:00Z',
  });

  expect(describeTimeline([hotel])).toEqual([
    '2027-10-30',
    'checkIn 15:00',
    '2027-10-31',
    'stay',
    '2027-11-01',
    'checkOut 11:00',
  ]);
});

test('gives consecutive days with only a stay one heading', () => {
  expect(describeTimeline([buildSegment()])).toContain('2027-05-11 to 2027-05-13');
});

test('shows a car rental as pick-up and drop-off, with no days between', () => {
  expect(describeTimeline([buildSegment({ type: 'car' })])).toEqual([
    '2027-05-10',
    'pickUp 17:00',
    '2027-05-14',
    'dropOff 11:00',
  ]);
});

test('keeps a flight that is delayed past midnight under its scheduled date', () => {
  const flight = buildFlight({
    startAt: '2027-05-10T23:45:00+02:00',
    endAt: '2027-05-11T02:00:00+01:00',
    flight: { estimatedDepartureAt: '2027-05-11T00:20:00+02:00' },
  });

  expect(describeTimeline([flight])).toEqual(['2027-05-10', 'flight 23:45']);
});

test('gives every row a unique key', () => {
  const keys = buildTimeline([
    buildFlight(),
    buildSegment(),
    buildSegment(),
    buildTaxi('2027-05-12T09:00:00+01:00'),
  ]).map(({ key }) => key);

  expect(new Set(keys).size).toBe(keys.length);
});

describe('check-in and check-out around travel', () => {
  const toFunchal = buildFlight({
    startAt: '2027-05-14T16:00:00+01:00',
    endAt: '2027-05-14T17:45:00+01:00',
    ...LISBON_AIRPORT,
    endLat: 32.6979,
    endLng: -16.7745,
  });
  const funchalHotel = buildSegment({
    startAt: '2027-05-14T15:00:00+01:00',
    endAt: null,
    lat: 32.65,
    lng: -16.91,
  });

  test('puts a check-in after the flight that brings the traveller there', () => {
    expect(describeTimeline([buildSegment(), funchalHotel, toFunchal]).slice(-3)).toEqual([
      'checkOut 11:00',
      'flight 16:00',
      'checkIn from 15:00',
    ]);
  });

  test('does so for a hotel without coordinates', () => {
    expect(describeTimeline([{ ...funchalHotel, lat: null, lng: null }, toFunchal]).at(-1)).toBe(
      'checkIn from 15:00',
    );
  });

  test('puts a check-in after the taxi from the airport', () => {
    const taxi = buildTaxi('2027-05-14T18:25:00+01:00');

    expect(describeTimeline([funchalHotel, taxi, toFunchal]).slice(1)).toEqual([
      'flight 16:00',
      'transfer 40',
      'taxi 18:25',
      'checkIn from 15:00',
    ]);
  });

  test('leaves a check-in before a flight away from the hotel', () => {
    const dayRoom = { ...funchalHotel, ...LISBON_AIRPORT };

    expect(describeTimeline([dayRoom, toFunchal]).slice(1)).toEqual([
      'checkIn 15:00',
      'flight 16:00',
    ]);
  });

  test('does not delay a check-in for a cancelled flight', () => {
    const cancelled = { ...toFunchal, flight: { ...toFunchal.flight, status: 'cancelled' } };

    expect(describeTimeline([funchalHotel, cancelled])).toContain('checkIn 15:00');
  });

  test('puts a check-out before the taxi to an early flight', () => {
    const earlyFlight = {
      ...toFunchal,
      startAt: '2027-05-14T07:00:00+01:00',
      endAt: '2027-05-14T08:45:00+01:00',
    };
    const taxi = buildTaxi('2027-05-14T04:45:00+01:00');

    expect(describeTimeline([buildSegment(), taxi, earlyFlight]).slice(-3)).toEqual([
      'checkOut by 11:00',
      'taxi 04:45',
      'flight 07:00',
    ]);
  });
});
