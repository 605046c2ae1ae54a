import { buildFlight } from '../../../testing/factories';
import { getDisplayStatus } from '../displayStatus';

const BEFORE_DEPARTURE = Date.parse('2027-05-10T09:00:00Z');
const DAY_AFTER_ARRIVAL = Date.parse('2027-05-11T09:00:00Z');

test('a flight without an observation is scheduled, not on time', () => {
  expect(getDisplayStatus(buildFlight(), BEFORE_DEPARTURE)).toBe('scheduled');
});

test('a flight is on time once the feed has reported it as scheduled', () => {
  const segment = buildFlight({
    flight: { status: 'scheduled', statusUpdatedAt: '2027-05-10T08:58:00Z' },
  });

  expect(getDisplayStatus(segment, BEFORE_DEPARTURE)).toBe('onTime');
});

test('a flight whose landing the feed has not reported has no status', () => {
  const segment = buildFlight({
    flight: { status: 'departed', statusUpdatedAt: '2027-05-10T12:00:00Z' },
  });

  expect(getDisplayStatus(segment, DAY_AFTER_ARRIVAL)).toBeNull();
});
