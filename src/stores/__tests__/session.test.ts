import { ApiError } from '../../services/api/ApiError';
import { createTestRuntime } from '../../testing/createTestRuntime';
import { buildFlight, buildTrip } from '../../testing/factories';
import { TEST_TOKEN, TEST_USER } from '../../testing/FakeServer';
import { freezeClock } from '../../testing/freezeClock';

const trip = buildTrip();
const OTHER_USER = { ...TEST_USER, id: 'other-user', email: 'other@example.com' };

const getSession = (device) => device.runtime.session.store.getState();
const readStorage = (device) => JSON.stringify([...device.storage.values]);

async function createDeviceWithExpiredSession() {
  const device = await createTestRuntime();
  await device.actions.saveTrip(trip);
  device.server.faults.push(new ApiError(401, 'unauthorized', 'The session was revoked.'));
  await device.actions.synchronize();
  await device.restart();
  return device;
}

test('signing in keeps the token in the token storage only', async () => {
  const device = await createTestRuntime();

  expect(await device.services.tokenStorage.readToken()).toBe(TEST_TOKEN);
  expect(readStorage(device)).not.toContain(TEST_TOKEN);
});

test('a wrong code rejects and leaves the guest signed out', async () => {
  const device = await createTestRuntime({ user: null });
  device.server.refuse('POST /auth/verify', 400, 'invalid_code');

  const signIn = device.runtime.session.actions.signIn(TEST_USER.email, '111111');

  await expect(signIn).rejects.toMatchObject({ code: 'invalid_code' });
  expect(getSession(device).status).toBe('signedOut');
});

test('an updated user is restored offline', async () => {
  const device = await createTestRuntime();
  await device.runtime.session.actions.updateUser({ displayName: 'Renamed' });
  device.setOnline(false);

  await device.restart();

  expect(getSession(device)).toMatchObject({
    status: 'signedIn',
    user: { displayName: 'Renamed' },
  });
});

test('a 401 signs out and names the account to sign in to', async () => {
  const device = await createDeviceWithExpiredSession();

  expect(getSession(device)).toMatchObject({ status: 'signedOut', expiredEmail: TEST_USER.email });
});

test('after a 401, the same user gets the unsent edits back', async () => {
  const device = await createDeviceWithExpiredSession();

  await device.runtime.session.actions.signIn(TEST_USER.email, '123456');

  expect(device.state.pendingEdits).toHaveLength(1);
});

test("after a 401, another user's sign-in erases the first user's data", async () => {
  const device = await createDeviceWithExpiredSession();
  device.server.user = OTHER_USER;

  await device.runtime.session.actions.signIn(OTHER_USER.email, '123456');

  expect(device.state.pendingEdits).toEqual([]);
  expect(readStorage(device)).not.toContain(TEST_USER.id);
});

test('signing out offline leaves nothing of the user on the device', async () => {
  freezeClock('2027-05-01T09:00:00Z');
  const device = await createTestRuntime({
    trips: [trip],
    segments: [buildFlight()],
    isOnline: false,
  });
  await device.actions.saveTrip({ ...trip, title: 'Unsent' });
  device.runtime.settingsStore.getState().rememberCheckinUrl('TP', 'https://flytap.com/check-in');

  await device.runtime.session.actions.signOut();

  expect(readStorage(device)).not.toMatch(/Lisbon|Unsent|flytap|traveller@/);
  expect(device.state.records.trips).toEqual({});
  expect(device.services.pushGateway.scheduled.size).toBe(0);
  expect(await device.services.tokenStorage.readToken()).toBeNull();
});

test('signing out revokes the session on the server', async () => {
  const device = await createTestRuntime();
  const revoked = new Promise((resolve) => device.server.on('POST /auth/sign-out', resolve));

  await device.runtime.session.actions.signOut();

  await expect(revoked).resolves.toMatchObject({ route: 'POST /auth/sign-out' });
});

test('a sync that answers after sign-out stores nothing', async () => {
  const device = await createTestRuntime();
  const { server, runtime } = device;
  server.publishChanges({ trips: [trip] });
  server.on('GET /sync', async () => {
    await runtime.session.actions.signOut();
    return server.database.readChanges(0);
  });

  await device.actions.synchronize();

  expect(device.state.records.trips).toEqual({});
  expect(readStorage(device)).not.toContain(trip.title);
});

test('deleting the account erases its data', async () => {
  const device = await createTestRuntime({ trips: [trip] });

  await device.runtime.session.actions.deleteAccount();

  expect(getSession(device)).toMatchObject({ status: 'signedOut', expiredEmail: null });
  expect(readStorage(device)).not.toContain(trip.title);
});

test('a refused account deletion keeps the session', async () => {
  const device = await createTestRuntime();
  device.server.refuse('DELETE /me', 409, 'booking_unsettled');

  await expect(device.runtime.session.actions.deleteAccount()).rejects.toThrow(ApiError);

  expect(getSession(device).status).toBe('signedIn');
});

test('a session that the locked keychain hid at launch is restored by the next task', async () => {
  const device = await createTestRuntime();
  const keychainError = new Error('User interaction is not allowed.');
  jest.spyOn(device.services.tokenStorage, 'readToken').mockRejectedValueOnce(keychainError);
  await device.restart();

  await device.runtime.synchronizeInBackground();

  expect(getSession(device).status).toBe('signedIn');
});
