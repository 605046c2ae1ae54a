import * as fc from 'fast-check';

import { DAY_MS } from '../../domain/time';
import { ApiError } from '../../services/api/ApiError';
import { createTestRuntime } from '../../testing/createTestRuntime';
import { buildSegment, buildTrip } from '../../testing/factories';
import { FakeServer } from '../../testing/FakeServer';

const INVALID_SUFFIX = ' (invalid)';

const faultArbitrary = fc.constantFrom(
  null,
  null,
  'lostRequest',
  'lostResponse',
  new ApiError(429, 'rate_limited', 'Too many requests.'),
  new ApiError(503, 'service_unavailable', 'The database is unavailable.'),
);

const stepArbitrary = fc.record({
  deviceIndex: fc.constantFrom(0, 1),
  operation: fc.constantFrom(
    ...['createTrip', 'createSegment', 'update', 'update', 'update', 'delete'],
    ...['synchronize', 'synchronize', 'startSync', 'restart'],
  ),
  recordIndex: fc.nat(20),
  isInvalid: fc.integer({ min: 0, max: 7 }).map((value) => value === 0),
  faults: fc.array(faultArbitrary, { maxLength: 4 }),
});

const clockSkewArbitrary = fc.integer({ min: -DAY_MS, max: DAY_MS });

function createServer(getTime) {
  const server = new FakeServer(getTime);
  server.database.pageSize = 3;
  const serveSave =
    (name, mayCreate) =>
    ({ body }) => {
      if (body.title.endsWith(INVALID_SUFFIX))
        throw new ApiError(422, 'validation_failed', 'title');
      return server.database.saveRecord(name, body, mayCreate);
    };
  for (const name of ['trips', 'segments']) {
    server
      .on(`POST /${name}`, serveSave(name, true))
      .on(`PUT /${name}/{id}`, serveSave(name, false));
  }
  server.database.writeChanges({ trips: [buildTrip()], segments: [buildSegment({ id: 'hotel' })] });
  return server;
}

/** Performs `step` on `device`. Returns the edit that it made, if any. */
async function performStep(device, step, stepIndex) {
  const { actions, state, server } = device;
  const trips = Object.values(state.records.trips);
  const records = [...trips, ...Object.values(state.records.segments)];
  const target = records[step.recordIndex % records.length];
  const parentTrip = trips[step.recordIndex % trips.length];
  const title = `Edit ${stepIndex}${step.isInvalid ? INVALID_SUFFIX : ''}`;
  const id = `record-${stepIndex}`;

  async function saveRecord(record) {
    await (record.tripId ? actions.saveSegment(record) : actions.saveTrip(record));
    return { device, record, isDelete: false };
  }

  switch (step.operation) {
    case 'createTrip':
      return saveRecord(buildTrip({ id, title }));
    case 'createSegment':
      return parentTrip && saveRecord(buildSegment({ id, title, tripId: parentTrip.id }));
    case 'update':
      return target && saveRecord({ ...target, title });
    case 'delete':
      if (!target) return;
      await (target.tripId ? actions.deleteSegment(target.id) : actions.deleteTrip(target.id));
      return { device, record: target, isDelete: true };
    case 'restart':
      return device.restart();
    case 'startSync':
      // Not awaited, so the following steps run while its requests are in flight.
      return void actions.synchronize();
    case 'synchronize':
      server.faults.splice(0, Infinity, ...step.faults);
      return actions.synchronize();
  }
}

async function runScenario(steps, clockSkews) {
  let now = Date.parse('2027-04-01T09:00:00Z');
  const server = createServer(() => now);
  const devices = [];
  for (const skew of clockSkews) {
    devices.push(await createTestRuntime({ server, getDeviceTime: () => now + skew }));
  }

  const edits = [];
  for (const [stepIndex, step] of steps.entries()) {
    now += 1000;
    const edit = await performStep(devices[step.deviceIndex], step, stepIndex);
    if (edit) edits.push(edit);
  }

  server.faults.length = 0;
  for (const device of [...devices, ...devices]) await device.actions.synchronize();
  const serverRecords = ['trips', 'segments'].flatMap((name) => server.database.listRecords(name));
  return { devices, edits, serverRecords };
}

function isAccountedFor(edit, laterEdits, serverRecords) {
  const { id, tripId, title } = edit.record;
  const stored = serverRecords.find((record) => record.id === id);
  const isApplied = edit.isDelete ? !stored : stored?.title === title;
  const isSuperseded = laterEdits.some(
    ({ record, isDelete }) => record.id === id || (isDelete && record.id === tripId),
  );
  const isReported = edit.device.state.rejectedEdits.some(({ record }) => record.id === id);
  return isApplied || isSuperseded || isReported;
}

function assertForAllScenarios(checkOutcome) {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 10, maxLength: 40, size: 'max' }),
    fc.tuple(clockSkewArbitrary, clockSkewArbitrary),
    async (steps, clockSkews) => checkOutcome(await runScenario(steps, clockSkews)),
  );
  return fc.assert(property, { seed: 20270510, numRuns: 100 });
}

test('both devices end with the records of the server, in memory and in storage', () =>
  assertForAllScenarios(async ({ devices, serverRecords }) => {
    const expectedRecords = Object.fromEntries(serverRecords.map((record) => [record.id, record]));
    const expectConverged = ({ state: { records, pendingEdits } }) => {
      expect({ ...records.trips, ...records.segments }).toEqual(expectedRecords);
      expect(pendingEdits).toEqual([]);
    };
    for (const device of devices) {
      expectConverged(device);
      await device.restart();
      expectConverged(device);
    }
  }));

test('no edit disappears without a later edit, a later delete or a message', () =>
  assertForAllScenarios(({ edits, serverRecords }) => {
    const lostEdits = edits.filter(
      (edit, index) => !isAccountedFor(edit, edits.slice(index + 1), serverRecords),
    );
    expect(lostEdits.map(({ record }) => record.title)).toEqual([]);
  }));
