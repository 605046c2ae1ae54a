import { buildFlight, buildSegment } from '../../../testing/factories';
import { listTimelineEvents } from '../eventOrder';
import { findNextEventIndex } from '../nextEvent';

function findNextEvent(segments, now: string) {
  const events = listTimelineEvents(segments);
  return events[findNextEventIndex(events, Date.parse(now))];
}

test.each([
  ['before departure', '2027-05-10T08:00:00Z', 'flight'],
  ['in the air', '2027-05-10T13:00:00Z', 'flight'],
  ['after landing', '2027-05-10T15:00:00Z', 'checkIn'],
  ['during the stay', '2027-05-12T12:00:00Z', 'checkOut'],
  ['after the last event', '2027-05-14T12:00:00Z', undefined],
])('finds the next event %s', (_description, now, expectedKind) => {
  expect(findNextEvent([buildFlight(), buildSegment()], now)?.kind).toBe(expectedKind);
});

describe('with a cancelled flight', () => {
  const cancelled = buildFlight({ flight: { status: 'cancelled' } });

  test('keeps it in view before its departure time', () => {
    expect(findNextEvent([cancelled, buildSegment()], '2027-05-10T08:00:00Z').segment).toBe(
      cancelled,
    );
  });

  test('moves on to its replacement', () => {
    const replacement = buildFlight({
      startAt: '2027-05-10T19:00:00+02:00',
      endAt: '2027-05-10T21:15:00+01:00',
    });

    expect(findNextEvent([cancelled, replacement], '2027-05-10T08:00:00Z').segment).toBe(
      replacement,
    );
  });
});
