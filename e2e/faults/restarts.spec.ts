import { createTrackedFlight, listPushes } from '../support/alerts';
import { chooseOption, searchInField } from '../support/controls';
import { test as baseTest, expect } from '../support/fixtures';
import { openSegmentEditor } from '../support/segmentEditor';
import { renameTrip } from '../support/tripEditor';
import { APP_API_URL, runDeployment } from './deployment';

const test = baseTest.extend({
  services: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
    ({}, provide) => runDeployment(provide),
    { scope: 'worker', auto: true, timeout: 300_000 },
  ],
});

test.use({ previewSettings: { apiUrl: APP_API_URL } });

async function addCarRental(page, address: string): Promise<void> {
  await openSegmentEditor(page, 'Car rental');
  await searchInField(page, /^Pick-up address/, address);
  await chooseOption(page, /^Use “/);
  await page.getByRole('button', { name: 'Save car rental' }).click();
  await expect(page.getByRole('button', { name: 'Save car rental' })).toBeHidden();
}

/** Repeats the event until a poll has committed, as the next tick repeats a failed poll. */
function reportFlightChange(account, flight, event: object): Promise<void> {
  return expect(() => account.sendFlightEvent(flight, event)).toPass();
}

async function listRentalAddresses(account): Promise<string[]> {
  const segments = await account.listSegments();
  return segments.flatMap(({ type, address }) => (type === 'car' ? [address] : [])).sort();
}

async function listPushTexts(page): Promise<string[]> {
  return (await listPushes(page)).map(({ body }) => body);
}

async function openTripWithFlight({ page, account, openApp }) {
  const flight = await createTrackedFlight(account);
  await openApp(`/trips/${flight.tripId}`);
  await expect(page.getByText('Gate B12', { exact: true })).toBeVisible();
  return flight;
}

for (const name of ['api', 'worker', 'redis', 'postgresql']) {
  test(`a restart of ${name} loses and repeats nothing`, async ({
    page,
    account,
    openApp,
    services,
  }) => {
    const flight = await openTripWithFlight({ page, account, openApp });

    await test.step('kill it while an edit and a gate change are under way', async () => {
      const saveRequest = page.waitForRequest((request) => request.method() === 'POST');
      const firstChange = saveRequest.then(() =>
        reportFlightChange(account, flight, { gate: 'C1' }),
      );
      await Promise.all([
        addCarRental(page, 'Rua 1'),
        saveRequest.then(() => services[name].kill()),
      ]);
      await addCarRental(page, 'Rua 2');
      await renameTrip(page, 'Renamed in the outage');
      await services[name].start();
      await firstChange;
    });

    await test.step('continue without a reload', async () => {
      await expect.poll(() => listPushTexts(page)).toHaveLength(1);
      await addCarRental(page, 'Rua 3');
      await reportFlightChange(account, flight, { gate: 'C2' });
      await expect.poll(() => listPushTexts(page)).toHaveLength(2);
      await reportFlightChange(account, flight, { status: 'cancelled' });
    });

    await expect.poll(() => listRentalAddresses(account)).toEqual(['Rua 1', 'Rua 2', 'Rua 3']);
    await expect(page.getByText(/Waiting to sync|^Offline/)).toHaveCount(0);
    // Only beat's periodic scan sends this e-mail.
    await expect.poll(() => account.listCancellationEmails()).toHaveLength(1);
    await expect
      .poll(() => listPushTexts(page))
      .toEqual(['Gate changed to C1 (was B12)', 'Gate changed to C2 (was C1)', 'Flight cancelled']);
    const { trips, notifications } = await account.call('GET', '/sync');
    expect(trips).toMatchObject([{ title: 'Renamed in the outage' }]);
    expect(notifications).toHaveLength(3);
  });
}

test('with Redis down, edits reach the server and a launch reads its changes', async ({
  page,
  account,
  openApp,
  services,
}) => {
  await openTripWithFlight({ page, account, openApp });
  await services.redis.kill();

  await addCarRental(page, 'Rua 1');
  await account.createTrip({ title: 'From the tablet' });

  await expect.poll(() => listRentalAddresses(account)).toEqual(['Rua 1']);
  await openApp();
  await expect(page.getByText('From the tablet')).toBeVisible();
  await services.redis.start();
});
