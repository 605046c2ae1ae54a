import { ApiError } from '../../services/api/ApiError';
import { selectIsOnline } from '../../services/sync/itineraryState';
import { createTestRuntime } from '../../testing/createTestRuntime';
import { buildFlight, buildSegment, buildTrip } from '../../testing/factories';
import { FakeDatabase } from '../../testing/FakeDatabase';
import { buildNotification } from '../../testing/notificationFactories';

const trip = buildTrip();
const hotel = buildSegment();
const flight = buildFlight();

test('a cold start reads the cache without a request', async () => {
  const device = await createTestRuntime({ trips: [trip], segments: [hotel, flight] });

  await device.restart();

  expect(device.state.segmentsByTripId[trip.id]).toEqual([flight, hotel]);
  expect(device.server.requests).toEqual([]);
});

test('a sync after a restart continues from the stored cursor', async () => {
  const device = await createTestRuntime({ trips: [trip] });
  await device.restart();

  await device.actions.synchronize();

  expect(device.server.findRequests('GET /sync')).toMatchObject([{ query: { cursor: '1' } }]);
});

test('a notification survives a deletion on an earlier page than its segment', async () => {
  const device = await createTestRuntime({ trips: [trip], segments: [hotel] });
  const { server } = device;
  server.database.pageSize = 1;
  server.publishChanges({ notifications: [buildNotification(flight)] });
  server.publishChanges({ deletedSegmentIds: [hotel.id] });
  server.publishChanges({ segments: [flight] });

  await device.actions.synchronize();

  expect(Object.keys(device.state.records.notifications)).toHaveLength(1);
  expect(device.state.segmentsByTripId[trip.id]).toEqual([flight]);
});

test('a deleted segment leaves the cache with its notifications', async () => {
  const notifications = [buildNotification(flight)];
  const device = await createTestRuntime({ trips: [trip], segments: [flight], notifications });
  device.server.publishChanges({ deletedSegmentIds: [flight.id] });

  await device.actions.synchronize();
  await device.restart();

  expect(device.state.records.segments).toEqual({});
  expect(device.state.records.notifications).toEqual({});
});

test('an expired cursor replaces the cache with what the server has', async () => {
  const device = await createTestRuntime({ trips: [trip], segments: [hotel] });
  const backup = new FakeDatabase(Date.now);
  backup.writeChanges({ trips: [trip] });
  device.server.on('GET /sync', ({ query }) => backup.readChanges(Number(query.cursor ?? 0)));

  await device.actions.synchronize();

  expect(Object.keys(device.state.records.trips)).toEqual([trip.id]);
  expect(device.state.records.segments).toEqual({});
});

test("a change to one segment keeps the identity of other records and trips' lists", async () => {
  const otherTrip = buildTrip({ id: 'other-trip' });
  const segments = [flight, hotel, buildSegment({ tripId: otherTrip.id })];
  const device = await createTestRuntime({ trips: [trip, otherTrip], segments });
  const previous = device.state;

  device.server.publishChanges({ segments: [{ ...flight, notes: 'Changed' }] });
  await device.actions.synchronize();

  expect(device.state.records.trips).toBe(previous.records.trips);
  expect(device.state.records.segments[hotel.id]).toBe(previous.records.segments[hotel.id]);
  expect(device.state.segmentsByTripId[otherTrip.id]).toBe(previous.segmentsByTripId[otherTrip.id]);
});

test('an unreachable server counts as offline', async () => {
  const device = await createTestRuntime();
  device.server.faults.push('lostRequest');

  await device.actions.synchronize();

  expect(selectIsOnline(device.state)).toBe(false);
});

test('a successful sync after a failed one counts as online', async () => {
  const device = await createTestRuntime();
  device.server.faults.push('lostRequest');
  await device.actions.synchronize();

  await device.actions.synchronize();

  expect(selectIsOnline(device.state)).toBe(true);
});

test("a proxy's 404 counts as offline", async () => {
  const device = await createTestRuntime();
  device.server.faults.push(ApiError.fromResponse(404, '404 page not found'));

  await device.actions.synchronize();

  expect(selectIsOnline(device.state)).toBe(false);
});
