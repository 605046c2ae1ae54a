import { createTestRuntime } from '../../testing/createTestRuntime';
import { buildTrip, TRIP_ID } from '../../testing/factories';
import { freezeClock } from '../../testing/freezeClock';
// What version 1 leaves in AsyncStorage. Never edit it: a later version has to migrate it.
import storedValues from './storedFormatV1.json';

async function launchOnStoredValues() {
  freezeClock('2027-05-01T10:00:00Z');
  const device = await createTestRuntime({ trips: [buildTrip()] });
  device.storage.values = new Map(
    Object.entries(storedValues).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  await device.restart();
  return device;
}

test('opens the session and settings', async () => {
  const { runtime } = await launchOnStoredValues();

  expect(runtime.session.store.getState().user.email).toBe('traveller@example.com');
  expect(runtime.settingsStore.getState().appearance).toBe('dark');
});

test('opens the cache with its pending and rejected edits', async () => {
  const { state } = await launchOnStoredValues();

  expect(state.storageFault).toBeNull();
  expect(state.segmentsByTripId[TRIP_ID]).toMatchObject([
    { flight: { gate: 'C4' } },
    { type: 'hotel' },
  ]);
  expect(state.rejectedEdits).toMatchObject([{ record: { title: 'Refused title' } }]);
});

test('sends the queued edit', async () => {
  const { actions, server } = await launchOnStoredValues();

  await actions.flushEdits();

  expect(server.database.listRecords('segments')).toMatchObject([{ title: 'Casa do Miradouro' }]);
});

test('does not repeat an alert that was handled', async () => {
  const { runtime, services } = await launchOnStoredValues();

  await runtime.alerts.processAlerts();

  expect(services.pushGateway.sent).toEqual([]);
});
