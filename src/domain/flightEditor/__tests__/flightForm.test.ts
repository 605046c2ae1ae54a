import { buildFlight } from '../../../testing/factories';
import {
  createFlightFormSchema,
  createFlightFormValues,
  getReusableCheckinUrl,
  toFlightFormValues,
  type FlightFormValues,
} from '../flightForm';

const schema = createFlightFormSchema({
  checkinUrlsByCarrier: { TP: 'https://flytap.com/check-in' },
  describeError: (error) => error,
});

function buildValues(overrides: Partial<FlightFormValues> = {}): FlightFormValues {
  return { ...toFlightFormValues(buildFlight()), ...overrides };
}

function listErrorPaths(values: FlightFormValues): string[] {
  return schema.safeParse(values).error?.issues.map(({ path }) => path.join('.')) ?? [];
}

describe('createFlightFormSchema', () => {
  test('names every required field of an empty form', () => {
    expect(listErrorPaths(createFlightFormValues('2027-05-10'))).toEqual(
      expect.arrayContaining([
        'carrierCode',
        'flightNumber',
        'route.departureAirport',
        'route.departureTime',
        'route.arrivalAirport',
        'route.arrivalTime',
      ]),
    );
  });

  test.each([
    ['flightNumber', 'LH12345'],
    ['checkinUrl', 'javascript:alert(1)'],
    ['mealPref', 'x'.repeat(81)],
  ])('refuses an invalid %s', (name, value) => {
    expect(listErrorPaths(buildValues({ [name]: value }))).toEqual([name]);
  });

  test('refuses a route whose arrival precedes its departure', () => {
    const route = { ...buildValues().route, arrivalDate: '2027-05-09' };

    expect(schema.safeParse(buildValues({ route })).success).toBe(false);
  });

  test('titles the segment with the normalized code', () => {
    expect(schema.parse(buildValues({ carrierCode: 'lh0042' })).title).toBe('LH 42');
  });

  test('saves a link without a scheme as https', () => {
    const { flight } = schema.parse(buildValues({ checkinUrl: 'example.com/check-in' }));

    expect(flight.checkinUrl).toBe('https://example.com/check-in');
  });

  test("takes the airline's remembered link while the field is unedited", () => {
    const { flight } = schema.parse(buildValues({ checkinUrl: null }));

    expect(flight.checkinUrl).toBe('https://flytap.com/check-in');
  });

  test('saves no link once the user has emptied the field', () => {
    expect(schema.parse(buildValues({ checkinUrl: '' })).flight.checkinUrl).toBeNull();
  });

  test('leaves the times and airports of a reopened flight unchanged', () => {
    const segment = buildFlight({
      startAt: '2027-05-10T20:00:00-10:00',
      startTimeZone: 'Pacific/Honolulu',
      endAt: '2027-05-12T05:05:00+12:00',
      endTimeZone: 'Pacific/Auckland',
    });

    expect(segment).toMatchObject(schema.parse(toFlightFormValues(segment)));
  });
});

describe('getReusableCheckinUrl', () => {
  test('does not reuse a link that holds the booking reference', () => {
    const values = buildValues({ bookingRef: 'X7K2QP', checkinUrl: 'flytap.com/?pnr=x7k2qp' });

    expect(getReusableCheckinUrl(schema.parse(values))).toBeNull();
  });
});
