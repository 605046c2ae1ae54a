import { getFormatter } from '../../../i18n/format/formatter';
import { i18n } from '../../../i18n/i18n';
import { buildFlight } from '../../../testing/factories';
import { describeFlightStatus } from '../describeFlightStatus';

// The flight leaves at 11:35Z and lands at 14:50Z on 10 May.
function describeAt(instant, flight = {}, hasFlightFeed = true) {
  const context = { t: i18n.t, format: getFormatter(), now: Date.parse(instant), hasFlightFeed };
  return describeFlightStatus(buildFlight({ flight }), context);
}

test('a flight before its tracking window says when live status starts', () => {
  expect(describeAt('2027-05-01T10:00Z').message).toContain('starts 48 hours before departure');
});

test('without a feed the status is unavailable', () => {
  expect(describeAt('2027-05-01T10:00Z', {}, false).message).toContain('Live status unavailable');
});

test('an unobserved flight is never on time', () => {
  expect(describeAt('2027-05-10T08:00Z').title).toBe('Check-in open');
});

test('an observed status shows its age', () => {
  const { message } = describeAt('2027-05-10T08:02Z', { statusUpdatedAt: '2027-05-10T08:00Z' });

  expect(message).toMatch(/checked 2.min ago$/);
});

test('a stale status says that it may be out of date', () => {
  const { message } = describeAt('2027-05-10T08:00Z', { statusUpdatedAt: '2027-05-10T06:00Z' });

  expect(message).toContain('may be out of date');
});

test('a flight in the air counts down to its arrival', () => {
  const flight = { status: 'departed', statusUpdatedAt: '2027-05-10T12:45Z' };

  expect(describeAt('2027-05-10T12:50Z', flight).message).toMatch(/^Lands in 2.h/);
});

test('a waitlisted cancellation explains why no alert came', () => {
  const flight = { status: 'cancelled', waitlisted: true, statusUpdatedAt: '2027-05-10T06:00Z' };

  expect(describeAt('2027-05-10T08:00Z', flight)).toMatchObject({
    title: 'CANCELLED',
    message: 'Waitlisted, so no alert was sent.',
    tone: 'cancelled',
  });
});

test('a past flight that was never observed has no banner', () => {
  expect(describeAt('2027-06-01T08:00Z')).toBeNull();
});
