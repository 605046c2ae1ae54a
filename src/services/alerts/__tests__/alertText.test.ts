import { applyLanguage, i18n } from '../../../i18n/i18n';
import { buildFlight } from '../../../testing/factories';
import {
  buildCheckinNotification,
  buildNotification,
} from '../../../testing/notificationFactories';
import { describeNotification } from '../alertText';

const flight = buildFlight();
const buildDelay = (previousMinutes, currentMinutes) => ({
  previousMinutes,
  currentMinutes,
  estimatedDepartureAt: '2027-05-10T14:10:00+02:00',
});
const describeChanges = (changes) =>
  describeNotification(i18n.t, buildNotification(flight, { changes })).body.replaceAll(
    '\u00a0',
    ' ',
  );

test.each([
  [{ gate: { previous: 'B12', current: 'C4' } }, 'Gate changed to C4 (was B12)'],
  [{ gate: { previous: null, current: 'C4' } }, 'Departs from gate C4'],
  [{ terminal: { previous: '1', current: '2' } }, 'Terminal changed to 2 (was 1)'],
  [{ status: { previous: 'scheduled', current: 'cancelled' } }, 'Flight cancelled'],
  [
    { status: { previous: 'scheduled', current: 'delayed' }, delay: buildDelay(0, 35) },
    'Delayed 35 min, departure 14:10',
  ],
  [{ delay: buildDelay(60, 35) }, 'Delay down to 35 min, departure 14:10'],
  [
    { status: { previous: 'delayed', current: 'scheduled' }, delay: buildDelay(30, 5) },
    'Back on schedule, departure 14:10',
  ],
  [
    {
      status: { previous: 'scheduled', current: 'boarding' },
      gate: { previous: 'B12', current: 'C4' },
    },
    'Now boarding\nGate changed to C4 (was B12)',
  ],
])('describes %j', (changes, expectedBody) => {
  expect(describeChanges(changes)).toBe(expectedBody);
});

test("describes a reminder in the user's language", () => {
  applyLanguage('de');

  expect(describeNotification(i18n.t, buildCheckinNotification(flight))).toMatchObject({
    title: 'TP 573 nach Lisbon',
    body: 'Der Check-in ist geöffnet',
  });
});
