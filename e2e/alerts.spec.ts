import type { Segment } from '../src/domain/models';
import { createFlightNumber } from './support/Account';
import { createTrackedFlight, expectGate, listPushes } from './support/alerts';
import { openMoreRow } from './support/controls';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { addFlight } from './support/flightEditor';

const GATE_TEXT = 'Gate changed to C4 (was B12)';

test.describe('the first flight', () => {
  test.use({ previewSettings: { notificationPermission: 'undetermined' } });

  test('acceptance 4: a gate change from B12 to C4 is pushed and shown', async ({
    page,
    account,
    openApp,
  }) => {
    const trip = await account.createTrip();
    const flightNumber = createFlightNumber();
    await openApp(`/trips/${trip.id}`);
    await addFlight(page, flightNumber);
    await page.getByRole('button', { name: 'Turn on alerts' }).click();
    const flight = await account.waitForSegment();
    await account.sendFlightEvent(flight, { gate: 'B12' });
    await page.getByRole('button', { name: /Frankfurt to Lisbon/ }).click();
    await expectGate(page, 'B12');

    await account.sendFlightEvent(flight, { gate: 'C4' });

    await expectGate(page, 'C4');
    await expect(page.getByRole('alert').getByText(GATE_TEXT)).toBeVisible();
    expect(await listPushes(page)).toMatchObject([
      { title: `TP ${flightNumber} to Lisbon`, body: GATE_TEXT },
    ]);
  });
});

test('acceptance 5: a waitlisted cancellation shows the banner and sends nothing', async ({
  page,
  account,
  openApp,
}) => {
  const flight = await createTrackedFlight(account, { waitlisted: true });
  await openApp(`/segments/${flight.id}`);
  await expectGate(page, 'B12');

  await account.sendFlightEvent(flight, { status: 'cancelled' });

  await expect(page.getByText('CANCELLED', { exact: true })).toBeVisible();
  const { notifications } = await account.call('GET', '/sync');
  expect(notifications).toMatchObject([{ kind: 'cancellation', suppressed: true }]);
  expect(await listPushes(page)).toEqual([]);
  expect(await account.listCancellationEmails()).toEqual([]);
});

test('a cancellation of a confirmed flight is pushed', async ({ page, account, openApp }) => {
  const flight = await createTrackedFlight(account);
  await openApp(`/segments/${flight.id}`);
  await expectGate(page, 'B12');

  await account.sendFlightEvent(flight, { status: 'cancelled' });

  await expect.poll(() => listPushes(page)).toMatchObject([{ body: 'Flight cancelled' }]);
});

test.describe('a gate change while the app is closed', () => {
  let flight: Segment;

  test.beforeEach(async ({ page, account, openApp }) => {
    flight = await createTrackedFlight(account);
    await openApp(`/segments/${flight.id}`);
    await expectGate(page, 'B12');
    await page.goto(`${API_URL}/health`);
    await account.sendFlightEvent(flight, { gate: 'C4' });
    await openApp();
    await expect.poll(() => listPushes(page)).toMatchObject([{ body: GATE_TEXT }]);
  });

  test('opens the flight when its alert is tapped', async ({ page }) => {
    await page.evaluate(() => globalThis.fakePush.press(globalThis.fakePush.sent[0].payload.key));

    await expectGate(page, 'C4');
  });

  test('is not pushed again after a restart', async ({ page, account }) => {
    await expect(page.getByRole('alert').getByText(GATE_TEXT)).toBeVisible();
    await page.reload();

    await account.sendFlightEvent(flight, { gate: 'A1' });

    await expect
      .poll(() => listPushes(page))
      .toMatchObject([{ body: 'Gate changed to A1 (was C4)' }]);
  });
});

test('a kind of alert that is turned off is not pushed', async ({ page, account, openApp }) => {
  const flight = await createTrackedFlight(account);
  await openApp();
  await expect(page.getByText('Spring in Lisbon')).toBeVisible();
  await openMoreRow(page, 'Notification settings');
  await page.getByRole('switch', { name: 'Gate and terminal' }).click();
  await expect
    .poll(() => account.call('GET', '/notification-settings'))
    .toMatchObject({ isGateChangeEnabled: false });

  await account.sendFlightEvent(flight, { gate: 'C4' });
  await account.sendFlightEvent(flight, { status: 'boarding' });

  await expect.poll(() => listPushes(page)).toMatchObject([{ body: 'Now boarding' }]);
});

test('opening the inbox marks its alerts as read on the server', async ({
  page,
  account,
  openApp,
}) => {
  await account.sendFlightEvent(await createTrackedFlight(account), { gate: 'C4' });
  await openApp();

  await page.getByRole('button', { name: 'Alerts, 1 unread' }).click();

  await expect(page.getByText(GATE_TEXT)).toBeVisible();
  await expect
    .poll(async () => (await account.call('GET', '/sync')).notifications)
    .toMatchObject([{ readAt: expect.any(String) }]);
});
