import { DAY_MS } from '../../domain/time';
import { ApiError } from '../../services/api/ApiError';
import { createTestRuntime } from '../../testing/createTestRuntime';
import { buildFlight, buildSegment, buildTrip } from '../../testing/factories';
import { FakeServer } from '../../testing/FakeServer';

const trip = buildTrip();
const hotel = buildSegment();
const createError = (status, code = 'error') => new ApiError(status, code, code);
const listWriteRoutes = (server) =>
  server.requests.map(({ route }) => route).filter((route) => route !== 'GET /sync');

describe('saving', () => {
  test('shows a new trip without a request', async () => {
    const device = await createTestRuntime();

    const tripId = await device.actions.saveTrip({ ...trip, id: undefined });

    expect(device.state.records.trips[tripId].title).toBe('Spring in Lisbon');
    expect(device.server.requests).toEqual([]);
  });

  test('keeps an unsent edit across a restart', async () => {
    const device = await createTestRuntime({ trips: [trip], isOnline: false });
    await device.actions.saveTrip({ ...trip, title: 'Renamed' });

    await device.restart();

    expect(device.state.records.trips[trip.id].title).toBe('Renamed');
  });

  test('deleting a trip removes its segments', async () => {
    const device = await createTestRuntime({ trips: [trip], segments: [hotel], isOnline: false });

    await device.actions.deleteTrip(trip.id);

    expect(device.state.records.segments).toEqual({});
  });

  test('an unsent edit of a flight shows the gate that the server reports later', async () => {
    const flight = buildFlight({ flight: { gate: 'B12' } });
    const device = await createTestRuntime({ trips: [trip], segments: [flight] });
    device.server.refuse('PUT /segments/{id}', 503, 'service_unavailable');
    await device.actions.saveSegment({ ...flight, notes: 'Lounge' });

    device.server.publishChanges({
      segments: [{ ...flight, flight: { ...flight.flight, gate: 'C4' } }],
    });
    await device.actions.synchronize();

    expect(device.state.records.segments[flight.id]).toMatchObject({
      notes: 'Lounge',
      flight: { gate: 'C4' },
    });
  });

  test('changing the flight number clears the status of the previous flight', async () => {
    const flight = buildFlight({ flight: { gate: 'B12', status: 'cancelled' } });
    const device = await createTestRuntime({ trips: [trip], segments: [flight], isOnline: false });

    await device.actions.saveSegment({
      ...flight,
      flight: { ...flight.flight, flightNumber: '575' },
    });

    expect(device.state.records.segments[flight.id].flight).toMatchObject({
      gate: null,
      status: 'scheduled',
    });
  });

  test("changing a delayed flight's times offline moves its estimates", async () => {
    const flight = buildFlight({
      flight: {
        delayMinutes: 20,
        estimatedDepartureAt: '2027-05-10T13:55:00+02:00',
        estimatedArrivalAt: '2027-05-10T16:10:00+01:00',
      },
    });
    const device = await createTestRuntime({ trips: [trip], segments: [flight], isOnline: false });

    await device.actions.saveSegment({
      ...flight,
      startAt: '2027-05-10T18:00:00+02:00',
      endAt: '2027-05-10T20:15:00+01:00',
    });

    expect(device.state.records.segments[flight.id].flight).toMatchObject({
      estimatedDepartureAt: '2027-05-10T18:20:00+02:00',
      estimatedArrivalAt: '2027-05-10T20:35:00+01:00',
    });
  });

  test("changing a flight's notes keeps the estimate that the feed reported", async () => {
    const estimates = {
      estimatedDepartureAt: '2027-05-10T13:35:00+02:00',
      estimatedArrivalAt: '2027-05-10T15:30:00+01:00',
    };
    const flight = buildFlight({ flight: estimates });
    const device = await createTestRuntime({ trips: [trip], segments: [flight], isOnline: false });

    await device.actions.saveSegment({ ...flight, notes: 'Lounge' });

    expect(device.state.records.segments[flight.id].flight).toMatchObject(estimates);
  });
});

describe('replay', () => {
  test('sends edits in the order they were made', async () => {
    const { actions, server } = await createTestRuntime();
    await actions.saveTrip(trip);
    await actions.saveSegment(hotel);
    await actions.saveTrip({ ...trip, title: 'Renamed' });
    await actions.deleteSegment(hotel.id);

    await actions.synchronize();

    expect(listWriteRoutes(server)).toEqual([
      'POST /trips',
      'POST /segments',
      'PUT /trips/{id}',
      'DELETE /segments/{id}',
    ]);
  });

  test('sends an edit once when syncs overlap', async () => {
    const { actions, server } = await createTestRuntime();
    await actions.saveTrip(trip);

    await Promise.all([actions.synchronize(), actions.synchronize(), actions.flushEdits()]);

    expect(listWriteRoutes(server)).toEqual(['POST /trips']);
  });

  test.each([408, 429, 500, 503])('keeps an edit that gets %i', async (status) => {
    const device = await createTestRuntime();
    await device.actions.saveTrip(trip);
    device.server.faults.push(createError(status));

    await device.actions.synchronize();

    expect(device.state.pendingEdits).toHaveLength(1);
  });

  test.each([
    ['an update', (actions) => actions.saveTrip({ ...trip, title: 'Renamed' })],
    ['a delete', (actions) => actions.deleteTrip(trip.id)],
  ])("keeps %s that gets a proxy's 404", async (_name, makeEdit) => {
    const device = await createTestRuntime({ trips: [trip] });
    await makeEdit(device.actions);
    device.server.faults.push(ApiError.fromResponse(404, '404 page not found'));

    await device.actions.synchronize();

    expect(device.state.pendingEdits).toHaveLength(1);
  });

  test('survives 429, 401 and a lost response with one trip and one renamed hotel', async () => {
    const device = await createTestRuntime({ isOnline: false });
    const { actions, server } = device;
    await actions.saveTrip(trip);
    await actions.saveSegment(hotel);
    await actions.saveSegment({ ...hotel, title: 'Renamed' });
    device.setOnline(true);

    server.faults.push(createError(429));
    await actions.synchronize();
    server.faults.push(createError(401));
    await actions.synchronize();
    await device.runtime.session.actions.signIn(server.user.email, '123456');
    server.faults.push('lostResponse');
    await actions.synchronize();
    await actions.synchronize();

    expect(server.database.listRecords('trips')).toHaveLength(1);
    expect(server.database.listRecords('segments')).toMatchObject([{ title: 'Renamed' }]);
    expect(device.state).toMatchObject({ pendingEdits: [], rejectedEdits: [] });
  });

  test('flushEdits rejects while an edit cannot be sent', async () => {
    const { actions } = await createTestRuntime({ isOnline: false });
    await actions.saveTrip(trip);

    await expect(actions.flushEdits()).rejects.toMatchObject({ code: 'network_error' });
  });
});

describe('refusals', () => {
  async function createDeviceWithRefusedTrip() {
    const device = await createTestRuntime();
    await device.actions.saveTrip(trip);
    await device.actions.saveSegment(hotel);
    await device.actions.saveTrip({ ...trip, title: 'Last typed' });
    device.server.faults.push(createError(422, 'trip_limit_reached'));
    return device;
  }

  test("a refused update restores the server's version", async () => {
    const device = await createTestRuntime({ trips: [trip] });
    await device.actions.saveTrip({ ...trip, title: 'Refused' });
    device.server.faults.push(createError(422));

    await device.actions.synchronize();

    expect(device.state.records.trips[trip.id].title).toBe(trip.title);
  });

  test('a refused update does not block later edits', async () => {
    const device = await createTestRuntime({ trips: [trip] });
    await device.actions.saveTrip({ ...trip, title: 'Refused' });
    await device.actions.saveSegment(hotel);
    device.server.faults.push(createError(422));

    await device.actions.synchronize();

    expect(device.server.database.listRecords('segments')).toHaveLength(1);
  });

  test('a refused update is not reported once a later edit of its record is accepted', async () => {
    const device = await createTestRuntime({ trips: [trip] });
    await device.actions.saveTrip({ ...trip, title: 'Refused' });
    await device.actions.saveTrip({ ...trip, title: 'Accepted' });
    device.server.faults.push(createError(409));

    await device.actions.synchronize();

    expect(device.state.records.trips[trip.id].title).toBe('Accepted');
    expect(device.state.rejectedEdits).toEqual([]);
  });

  test('an edit that lost a conflict can be saved after its record is deleted', async () => {
    const device = await createTestRuntime({ trips: [trip], segments: [hotel] });
    await device.actions.saveSegment({ ...hotel, title: 'Renamed' });
    device.server.faults.push(createError(409));
    device.server.publishChanges({ deletedSegmentIds: [hotel.id] });
    await device.actions.synchronize();

    await device.actions.saveSegment(device.state.rejectedEdits[0].record);
    await device.actions.synchronize();

    expect(device.server.database.listRecords('segments')).toMatchObject([{ title: 'Renamed' }]);
  });

  test('the edits that depend on a refused create are not sent', async () => {
    const device = await createDeviceWithRefusedTrip();

    await device.actions.synchronize();

    expect(listWriteRoutes(device.server)).toEqual(['POST /trips']);
  });

  test('a refused create stores the last version of each affected record', async () => {
    const device = await createDeviceWithRefusedTrip();

    await device.actions.synchronize();
    await device.restart();

    expect(device.state.rejectedEdits).toMatchObject([
      { record: { title: hotel.title }, rejection: { reason: 'tripRejected' } },
      { record: { title: 'Last typed' }, rejection: { code: 'trip_limit_reached' } },
    ]);
  });

  test('saving a refused trip again restores its segments', async () => {
    const device = await createDeviceWithRefusedTrip();
    await device.actions.synchronize();

    await device.actions.saveTrip(trip);
    await device.actions.synchronize();

    expect(device.server.database.listRecords('segments')).toMatchObject([{ id: hotel.id }]);
    expect(device.state.rejectedEdits).toEqual([]);
  });

  test('a refused trip that the user has since deleted leaves no edit', async () => {
    const device = await createDeviceWithRefusedTrip();
    await device.actions.deleteTrip(trip.id);

    await device.actions.synchronize();

    expect(device.state).toMatchObject({ pendingEdits: [], rejectedEdits: [] });
  });

  test('an edit of a deleted trip can be saved again as a new trip', async () => {
    const device = await createTestRuntime({ trips: [trip] });
    await device.actions.saveTrip({ ...trip, title: 'Renamed' });
    device.server.publishChanges({ deletedTripIds: [trip.id] });
    await device.actions.synchronize();

    await device.actions.saveTrip(device.state.rejectedEdits[0].record);
    await device.actions.synchronize();

    expect(device.server.database.listRecords('trips')).toMatchObject([{ title: 'Renamed' }]);
    expect(device.state.rejectedEdits).toEqual([]);
  });
});

describe('two devices', () => {
  let now;

  async function createDevices(firstClockSkewMs = 0) {
    now = Date.parse('2027-04-01T09:00:00Z');
    const server = new FakeServer(() => now);
    const getDeviceTime = () => now + firstClockSkewMs;
    const first = await createTestRuntime({
      server,
      getDeviceTime,
      trips: [trip],
      segments: [hotel],
    });
    const second = await createTestRuntime({ server, getDeviceTime: () => now });
    return { first, second, server };
  }

  test('the later edit wins over an earlier one from a clock that is a day fast', async () => {
    const { first, second, server } = await createDevices(DAY_MS);
    await first.actions.saveTrip({ ...trip, title: 'Earlier' });
    now += 1000;
    await second.actions.saveTrip({ ...trip, title: 'Later' });
    now += 1000;

    await second.actions.synchronize();
    await first.actions.synchronize();

    expect(server.database.listRecords('trips')).toMatchObject([{ title: 'Later' }]);
    expect(first.state.rejectedEdits).toMatchObject([{ rejection: { reason: 'conflict' } }]);
  });

  test('a trip comes back if one of its segments was edited after the delete', async () => {
    const { first, second } = await createDevices();
    await first.actions.deleteTrip(trip.id);
    now += 1000;
    await second.actions.saveSegment({ ...hotel, title: 'Renamed' });

    await second.actions.synchronize();
    await first.actions.synchronize();

    expect(first.state.segmentsByTripId[trip.id]).toMatchObject([{ title: 'Renamed' }]);
    expect(first.state.rejectedEdits).toMatchObject([{ operation: 'delete' }]);
  });
});
