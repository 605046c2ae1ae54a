import { StorageFullError } from '../../services/storage';
import { createTestRuntime } from '../../testing/createTestRuntime';
import { buildFlight, buildSegment, buildTrip } from '../../testing/factories';
import { freezeClock } from '../../testing/freezeClock';

const trip = buildTrip();
const hotel = buildSegment();

const findKeys = (device, text) =>
  [...device.storage.values.keys()].filter((key) => key.includes(text));
const listTripIds = (device) => Object.keys(device.state.records.trips).sort();

beforeEach(() => freezeClock('2027-05-01T09:00:00Z'));

describe('a corrupt key', () => {
  async function restartWithCorruptHotel(storedText = '{"id":') {
    const device = await createTestRuntime({ trips: [trip], segments: [hotel] });
    await device.actions.saveTrip({ ...trip, title: 'Unsent' });
    device.storage.values.set(findKeys(device, `segments:${hotel.id}`)[0], storedText);
    await device.restart();
    return device;
  }

  test.each(['{"id":', 'null', '{"id":"x"}'])('holding %s drops only that record', async (text) => {
    const device = await restartWithCorruptHotel(text);

    expect(device.state.storageFault).toBe('corruptCache');
    expect(device.state.records.segments).toEqual({});
    expect(device.state.records.trips[trip.id].title).toBe('Unsent');
  });

  test('is reloaded by the next sync, even after another restart', async () => {
    const device = await restartWithCorruptHotel();
    await device.restart();

    await device.actions.synchronize();

    expect(device.state.records.segments[hotel.id]).toEqual(hotel);
  });

  test('that fails the whole batch read drops only that record', async () => {
    const flight = buildFlight();
    const device = await createTestRuntime({ trips: [trip], segments: [hotel, flight] });
    const { storage } = device;
    const { getItem } = storage;
    storage.multiGet = () => Promise.reject(new Error('Failed to read a storage file.'));
    storage.getItem = (key) => (key.endsWith(hotel.id) ? storage.multiGet([key]) : getItem(key));

    await device.restart();

    expect(device.state.storageFault).toBe('corruptCache');
    expect(Object.keys(device.state.records.segments)).toEqual([flight.id]);
  });

  test('of the checkpoint causes a full sync', async () => {
    const device = await createTestRuntime({ trips: [trip] });
    device.storage.values.set(findKeys(device, 'checkpoint')[0], '\u0000');
    await device.restart();

    await device.actions.synchronize();

    expect(device.server.findRequests('GET /sync')[0].query).toEqual({});
  });

  test('of one edit is reported and keeps the other edits', async () => {
    const device = await createTestRuntime({ trips: [trip] });
    await device.actions.saveTrip({ ...trip, title: 'Unsent' });
    await device.actions.saveSegment(hotel);
    device.storage.values.set(findKeys(device, ':edits:')[0], '{');

    await device.restart();

    expect(device.state.storageFault).toBe('corruptEdit');
    expect(device.state.pendingEdits).toMatchObject([{ record: { id: hotel.id } }]);
  });
});

describe('full storage', () => {
  const buildPastTrip = (year) =>
    buildTrip({ id: `past-${year}`, startDate: `${year}-05-10`, endDate: `${year}-05-14` });

  async function createFullDevice() {
    const trips = [buildPastTrip(2026), buildPastTrip(2024), trip];
    const segments = trips.map(({ id }) => buildSegment({ tripId: id, notes: 'x'.repeat(1000) }));
    const device = await createTestRuntime({ trips, segments });
    device.storage.capacity = device.storage.size;
    return device;
  }

  test('evicts the oldest past trip to store an edit', async () => {
    const device = await createFullDevice();

    await device.actions.saveSegment(hotel);
    await device.restart();

    expect(listTripIds(device)).toEqual([trip.id, 'past-2026']);
    expect(device.state.pendingEdits).toHaveLength(1);
  });

  test('is reported after an eviction', async () => {
    const device = await createFullDevice();

    await device.actions.saveSegment(hotel);

    expect(device.state.storageFault).toBe('storageFull');
  });

  test('downloads an evicted trip again after a restart', async () => {
    const device = await createFullDevice();
    await device.actions.saveSegment(hotel);
    await device.actions.synchronize();
    device.storage.capacity = Infinity;
    await device.restart();

    await device.actions.synchronize();

    expect(listTripIds(device)).toEqual([trip.id, 'past-2024', 'past-2026']);
  });

  test('refuses an edit that cannot be stored, and keeps the earlier ones', async () => {
    const device = await createTestRuntime({ trips: [trip] });
    await device.actions.saveTrip({ ...trip, title: 'Unsent' });
    device.storage.capacity = device.storage.size;

    await expect(device.actions.saveSegment(hotel)).rejects.toThrow(StorageFullError);

    expect(device.state.records.segments).toEqual({});
    await device.restart();
    expect(device.state.pendingEdits).toMatchObject([{ record: { title: 'Unsent' } }]);
  });

  test('still pulls when a sent edit cannot be removed from storage', async () => {
    const device = await createTestRuntime({ trips: [trip] });
    await device.actions.saveTrip({ ...trip, title: 'Renamed' });
    jest.spyOn(device.storage, 'multiRemove').mockRejectedValue(new Error('SQLITE_FULL'));
    device.server.publishChanges({ segments: [hotel] });

    await device.actions.synchronize();

    expect(device.state.storageFault).toBe('storageFull');
    expect(device.state.records.segments[hotel.id]).toEqual(hotel);
  });

  async function pullHotelOntoFullDevice() {
    const device = await createTestRuntime({ trips: [trip] });
    device.storage.capacity = device.storage.size;
    device.server.publishChanges({ segments: [hotel] });
    await device.actions.synchronize();
    return device;
  }

  test('shows pulled records that it cannot store', async () => {
    const device = await pullHotelOntoFullDevice();

    expect(device.state).toMatchObject({
      storageFault: 'storageFull',
      records: { segments: { [hotel.id]: hotel } },
    });
  });

  test('pulls unstored records again after a restart', async () => {
    const device = await pullHotelOntoFullDevice();
    await device.restart();

    await device.actions.synchronize();

    expect(device.state.records.segments[hotel.id]).toEqual(hotel);
  });
});
