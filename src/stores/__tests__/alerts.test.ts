import { createFakePush } from '../../../dev/fakePush';
import { getCheckinKey } from '../../domain/alerts/checkinReminders';
import { applyLanguage } from '../../i18n/i18n';
import { createTestRuntime } from '../../testing/createTestRuntime';
import { buildFlight, buildTrip } from '../../testing/factories';
import { setDeviceTimeZone } from '../../testing/intlOverrides';
import { TEST_USER } from '../../testing/FakeServer';
import { buildCheckinNotification, buildNotification } from '../../testing/notificationFactories';

const ACKNOWLEDGE_ROUTE = 'POST /notifications/acknowledgements';
const CHECKIN_OPENS_AT = Date.parse('2027-05-09T13:35:00+02:00');
const trip = buildTrip();
const flight = buildFlight();
let now;

beforeEach(() => {
  now = Date.parse('2027-05-01T09:00:00Z');
});

async function createDevice(options = {}) {
  const getDeviceTime = () => now;
  const device = await createTestRuntime({
    trips: [trip],
    segments: [flight],
    getDeviceTime,
    ...options,
  });
  return { device, server: device.server, push: device.services.pushGateway };
}

function deliverChanges(device, changes) {
  device.server.publishChanges(changes);
  return device.runtime.synchronizeInBackground();
}

const listAcknowledgedIds = (server) =>
  server.findRequests(ACKNOWLEDGE_ROUTE).flatMap(({ body }) => body.ids);

describe('delivery', () => {
  test('a gate change is displayed for the user and then acknowledged', async () => {
    const { device, server, push } = await createDevice();
    const notification = buildNotification(flight);

    await deliverChanges(device, { notifications: [notification] });

    expect(push.sent).toMatchObject([
      { userId: TEST_USER.id, payload: { segmentId: flight.id, title: 'TP 573 to Lisbon' } },
    ]);
    expect(listAcknowledgedIds(server)).toEqual([notification.id]);
  });

  test('an alert is displayed once, across repeated syncs and a restart', async () => {
    const { device, push } = await createDevice();
    const notifications = [buildNotification(flight)];

    await Promise.all([
      deliverChanges(device, { notifications }),
      deliverChanges(device, { notifications }),
    ]);
    await device.restart();
    await deliverChanges(device, { notifications });

    expect(push.sent).toHaveLength(1);
  });

  test('an alert that was cached but not displayed before the process ended is displayed', async () => {
    const { device, server, push } = await createDevice();
    server.publishChanges({ notifications: [buildNotification(flight)] });
    await device.actions.synchronize();

    await device.restart();
    await device.runtime.alerts.processAlerts();

    expect(push.sent).toHaveLength(1);
  });

  test('a new device does not replay old alerts', async () => {
    const { device, push } = await createDevice({ notifications: [buildNotification(flight)] });

    await deliverChanges(device, {});

    expect(push.sent).toEqual([]);
  });

  test.each([
    ['suppressed', { suppressed: true, shouldDisplay: false }],
    ['read on another device', { readAt: '2027-05-01T08:00:00Z' }],
  ])('an alert that is %s is not displayed', async (_name, overrides) => {
    const { device, push } = await createDevice();

    await deliverChanges(device, { notifications: [buildNotification(flight, overrides)] });

    expect(push.sent).toEqual([]);
  });

  test('an alert about a flight that ended days ago is not displayed', async () => {
    const { device, push } = await createDevice();
    now = Date.parse('2027-05-13T09:00:00Z');

    await deliverChanges(device, { notifications: [buildNotification(flight)] });

    expect(push.sent).toEqual([]);
  });

  test('an alert about a flight that the user has replaced is not displayed', async () => {
    const { device, push } = await createDevice();
    const replacement = buildFlight({ id: flight.id, flight: { flightNumber: '575' } });

    await deliverChanges(device, {
      segments: [replacement],
      notifications: [buildNotification(flight)],
    });

    expect(push.sent).toEqual([]);
  });

  test('a cancellation supersedes a gate change that was not displayed yet', async () => {
    const { device, push } = await createDevice();
    const cancellation = buildNotification(flight, {
      kind: 'cancellation',
      changes: { status: { previous: 'scheduled', current: 'cancelled' } },
    });

    await deliverChanges(device, {
      segments: [buildFlight({ id: flight.id, flight: { status: 'cancelled' } })],
      notifications: [buildNotification(flight), cancellation],
    });

    expect(push.sent).toMatchObject([{ payload: { body: 'Flight cancelled' } }]);
  });

  test("the server's check-in reminder is not displayed after the departure has moved", async () => {
    const { device, push } = await createDevice();
    now = CHECKIN_OPENS_AT + 1000;

    await deliverChanges(device, {
      segments: [{ ...flight, startAt: '2027-05-10T15:00:00+02:00' }],
      notifications: [buildCheckinNotification(flight)],
    });

    expect(push.sent).toEqual([]);
  });

  test('a flight added offline 5 hours before departure gets one reminder once synced', async () => {
    now = Date.parse('2027-05-10T08:35:00+02:00');
    const { device, push } = await createDevice({ segments: [], isOnline: false });
    await device.actions.saveSegment(flight);
    await device.runtime.alerts.processAlerts();
    device.setOnline(true);

    await deliverChanges(device, { notifications: [buildCheckinNotification(flight)] });
    push.fireDueTriggers(Infinity);

    expect(push.sent).toMatchObject([{ payload: { body: 'Check-in is open' } }]);
  });

  test('without permission, the background task leaves the alert to e-mail', async () => {
    const pushGateway = createFakePush({ notificationPermission: 'denied' });
    const { device, server } = await createDevice({ pushGateway });

    await deliverChanges(device, { notifications: [buildNotification(flight)] });

    expect(listAcknowledgedIds(server)).toEqual([]);
  });

  test('an alert that the system failed to display is sent again', async () => {
    const { device, push } = await createDevice();
    jest.spyOn(push, 'send').mockRejectedValueOnce(new Error('The system refused.'));
    const notifications = [buildNotification(flight)];
    await expect(deliverChanges(device, { notifications })).rejects.toThrow();

    await deliverChanges(device, {});

    expect(push.sent).toHaveLength(1);
  });

  test('a lost acknowledgement is sent again after a restart', async () => {
    const { device, server } = await createDevice();
    const notification = buildNotification(flight);
    server.faults.push(null, 'lostRequest');
    await deliverChanges(device, { notifications: [notification] });

    await device.restart();
    await deliverChanges(device, {});

    expect(listAcknowledgedIds(server)).toEqual([notification.id]);
  });

  test('an alert read offline is reported when the device is back online', async () => {
    const notification = buildNotification(flight);
    const { device, server } = await createDevice({
      notifications: [notification],
      isOnline: false,
    });
    await device.runtime.alerts.markAsRead([notification.id]);
    await device.restart();
    device.setOnline(true);

    await deliverChanges(device, {});

    expect(server.database.listRecords('notifications')[0].readAt).not.toBeNull();
  });
});

describe('the local check-in reminder', () => {
  const listTriggerTimes = (push) => [...push.scheduled.values()].map(({ triggerAt }) => triggerAt);

  test('is scheduled offline, 24 elapsed hours before a departure on a DST day', async () => {
    now = Date.parse('2027-03-01T09:00:00Z');
    const { device, push } = await createDevice({ segments: [], isOnline: false });

    await device.actions.saveSegment(buildFlight({ startAt: '2027-03-28T10:00:00+02:00' }));
    await device.runtime.alerts.processAlerts();

    expect(listTriggerTimes(push)).toEqual([Date.parse('2027-03-27T08:00:00Z')]);
  });

  test("has the key of the server's reminder", async () => {
    const { push } = await createDevice();

    expect([...push.scheduled.keys()]).toEqual([`checkin:${flight.id}:1809948900`]);
  });

  test('moves with its flight', async () => {
    const { device, push } = await createDevice();

    await deliverChanges(device, {
      segments: [{ ...flight, startAt: '2027-05-11T13:35:00+02:00' }],
    });

    expect(listTriggerTimes(push)).toEqual([Date.parse('2027-05-10T13:35:00+02:00')]);
  });

  test.each([
    ['deleted', { deletedSegmentIds: [flight.id] }],
    ['cancelled', { segments: [{ ...flight, flight: { ...flight.flight, status: 'cancelled' } }] }],
  ])('is removed when its flight is %s', async (_name, changes) => {
    const { device, push } = await createDevice();

    await deliverChanges(device, changes);

    expect(push.scheduled.size).toBe(0);
  });

  test('is removed when the user turns reminders off', async () => {
    const { device, push } = await createDevice();
    const { alerts } = device.runtime;

    await alerts.saveSettings({ ...(await alerts.fetchSettings()), isCheckinOpenEnabled: false });
    await alerts.processAlerts();

    expect(push.scheduled.size).toBe(0);
  });

  test("is scheduled again when the device's zone changes", async () => {
    const { device, push } = await createDevice();
    const schedule = jest.spyOn(push, 'schedule');
    setDeviceTimeZone('Asia/Tokyo');

    await device.runtime.alerts.processAlerts();

    expect(schedule).toHaveBeenCalledTimes(1);
  });

  test('follows a change of language', async () => {
    const { device, push } = await createDevice();

    applyLanguage('de');
    await device.runtime.alerts.processAlerts();

    expect(push.scheduled.get(getCheckinKey(flight)).payload.body).toBe(
      'Der Check-in ist geöffnet',
    );
  });

  test("once displayed, makes the server's reminder an acknowledgement only", async () => {
    const { device, server, push } = await createDevice();
    const notification = buildCheckinNotification(flight);
    now = CHECKIN_OPENS_AT + 1000;
    push.fireDueTriggers(now);
    await device.restart();
    await deliverChanges(device, {});

    await deliverChanges(device, { notifications: [notification] });

    expect(push.sent).toHaveLength(1);
    expect(listAcknowledgedIds(server)).toEqual([notification.id]);
  });

  test("is replaced by the server's reminder if the system's alarm is late", async () => {
    const { device, push } = await createDevice();
    now = CHECKIN_OPENS_AT + 1000;

    await deliverChanges(device, { notifications: [buildCheckinNotification(flight)] });
    push.fireDueTriggers(now);

    expect(push.sent).toHaveLength(1);
  });

  test('is limited to the next 40 flights', async () => {
    const segments = Array.from({ length: 60 }, () => buildFlight());

    const { push } = await createDevice({ segments });

    expect(push.scheduled.size).toBe(40);
  });
});
