import { buildSegment, buildTrip, TRIP_ID } from '../../../testing/factories';
import { createSegmentSchema, relocateSegment } from '../segmentDraft';
import { adjustEndDate, createSegmentValues, toSegmentValues } from '../segmentValues';

const MADRID_OFFICE = {
  name: 'Atocha Car Hire',
  address: 'Calle de Atocha 8, Madrid',
  coordinates: { lat: 40.4, lng: -3.69 },
  timeZone: 'Europe/Madrid',
};
const MESSAGES = {
  titleRequired: 'titleRequired',
  getTooLongMessage: (maxLength) => `tooLong:${maxLength}`,
  getTimeMessage: String,
};

function buildEndpoint(date, time, location = null) {
  return { date, time, location };
}

function parseValues(type, overrides, context = {}) {
  const schema = createSegmentSchema(
    {
      type,
      tripId: TRIP_ID,
      defaultTitle: 'Untitled',
      defaultTimeZone: 'Europe/Lisbon',
      ...context,
    },
    MESSAGES,
  );
  const { data, error } = schema.safeParse({
    ...createSegmentValues(type, buildTrip()),
    ...overrides,
  });
  return { draft: data, errors: error?.issues.map(({ message }) => message) };
}

describe('a new segment', () => {
  test('spans the trip in the destination’s time zone', () => {
    expect(parseValues('hotel').draft).toMatchObject({
      startAt: '2027-05-10T15:00:00+01:00',
      endAt: '2027-05-14T11:00:00+01:00',
    });
  });

  test('saves a taxi without an arrival time', () => {
    const { draft } = parseValues('taxi', { start: buildEndpoint('2027-05-10', '16:30') });

    expect(draft).toMatchObject({ title: 'Untitled', endAt: null, endTimeZone: null });
  });

  test('reads the return time of a one-way car at the return location', () => {
    const end = buildEndpoint('2027-05-14', '18:00', MADRID_OFFICE);

    expect(parseValues('car', { hasEndLocation: true, end }).draft).toMatchObject({
      endAt: '2027-05-14T18:00:00+02:00',
      endAddress: 'Atocha Car Hire, Calle de Atocha 8, Madrid',
    });
  });

  test('ignores the return location once it is switched off', () => {
    const end = buildEndpoint('2027-05-14', '18:00', MADRID_OFFICE);

    expect(parseValues('car', { hasEndLocation: false, end }).draft).toMatchObject({
      endTimeZone: 'Europe/Lisbon',
      endAddress: null,
      endLat: null,
    });
  });

  test('trims text', () => {
    expect(parseValues('hotel', { bookingRef: ' 4471 0092\n' }).draft.bookingRef).toBe('4471 0092');
  });

  test('stores blank text as null', () => {
    expect(parseValues('hotel', { notes: '  ' }).draft.notes).toBeNull();
  });
});

describe('validation', () => {
  const berlin = { defaultTimeZone: 'Europe/Berlin' };

  test('reports a missing name and a missing time together', () => {
    const { errors } = parseValues('taxi', { title: ' ' }, { defaultTitle: null });

    expect(errors).toEqual(['titleRequired', 'timeRequired']);
  });

  test('refuses a time that DST skips', () => {
    const start = buildEndpoint('2027-03-28', '02:30');

    expect(parseValues('taxi', { start }, berlin).errors).toEqual(['skippedTime']);
  });

  test('takes the first of a time that occurs twice', () => {
    const start = buildEndpoint('2027-10-31', '02:30');

    expect(parseValues('taxi', { start }, berlin).draft.startAt).toBe('2027-10-31T02:30:00+02:00');
  });

  test('refuses an end before the start', () => {
    const end = buildEndpoint('2027-05-10', '11:00');

    expect(parseValues('hotel', { end }).errors).toEqual(['endBeforeStart']);
  });

  test('names the limit of overlong notes', () => {
    expect(parseValues('hotel', { notes: 'a'.repeat(10_001) }).errors).toEqual(['tooLong:10000']);
  });
});

describe('a saved segment', () => {
  test.each([
    ['2027-05-10T20:00:00-10:00', 'Pacific/Honolulu'],
    ['2027-10-31T02:30:00+01:00', 'Europe/Berlin'],
  ])('at %s is unchanged by opening and saving', (startAt, startTimeZone) => {
    const savedSegment = buildSegment({
      type: 'taxi',
      startAt,
      startTimeZone,
      endAt: null,
      endTimeZone: null,
      isPinManual: true,
    });

    const { draft } = parseValues('taxi', toSegmentValues(savedSegment), { savedSegment });

    expect({ ...draft, updatedAt: savedSegment.updatedAt }).toEqual(savedSegment);
  });

  test('keeps its wall times when its pin moves to another zone', () => {
    expect(relocateSegment(buildSegment(), 'start', MADRID_OFFICE)).toMatchObject({
      startAt: '2027-05-10T17:00:00+02:00',
      endAt: '2027-05-14T11:00:00+02:00',
      lat: 40.4,
    });
  });

  test('keeps its zone if the new one would put the end first', () => {
    const taxi = buildSegment({ type: 'taxi', endAt: '2027-05-10T17:30:00+01:00' });

    expect(relocateSegment(taxi, 'end', MADRID_OFFICE)).toMatchObject({
      endAt: taxi.endAt,
      endLat: 40.4,
    });
  });
});

test.each([
  ['2027-05-14', '2027-05-12', '2027-05-14'],
  ['2027-05-14', '2027-05-20', '2027-05-24'],
  ['2027-05-10', '2027-05-08', '2027-05-08'],
])('moves the end %s, when the start moves to %s, to %s', (endDate, startDate, expectedDate) => {
  const values = { start: buildEndpoint('2027-05-10', ''), end: buildEndpoint(endDate, '') };

  expect(adjustEndDate(values, startDate)).toBe(expectedDate);
});
