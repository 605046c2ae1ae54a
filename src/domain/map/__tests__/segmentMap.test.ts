import { buildFlight, buildSegment } from '../../../testing/factories';
import { createSegmentLines, getDefaultFocus } from '../segmentMap';

test('a drop-off without coordinates gets no line', () => {
  const taxi = buildSegment({ type: 'taxi', endAddress: 'Beco das Flores 3' });

  expect(createSegmentLines(taxi)).toEqual([]);
});

test.each([
  ['2027-05-10T10:34:00+02:00', {}, 'overview'],
  ['2027-05-10T10:35:00+02:00', {}, 'start'],
  ['2027-05-10T13:40:00+02:00', {}, 'end'],
  ['2027-05-10T13:40:00+02:00', { estimatedDepartureAt: '2027-05-10T14:30:00+02:00' }, 'start'],
  ['2027-05-10T13:00:00+02:00', { status: 'cancelled' }, 'overview'],
])('at %s a 13:35 flight with %j opens on "%s"', (now, flight, expected) => {
  expect(getDefaultFocus(buildFlight({ flight }), Date.parse(now))).toBe(expected);
});
