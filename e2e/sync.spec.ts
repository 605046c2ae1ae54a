import { DAY_MS } from '../src/domain/time';
import { SIGN_IN_CODE } from './support/Account';
import { chooseOption } from './support/controls';
import { setBrowserClockToNoon } from './support/dates';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { addFlight } from './support/flightEditor';
import { disconnectServer } from './support/network';
import { requestSignInCode } from './support/signIn';
import { renameTrip } from './support/tripEditor';

const getVisibleText = (page, text) => page.getByText(text).filter({ visible: true }).last();

/** Opens a new trip, and returns the means to read and edit it as another device would. */
async function openSharedTrip({ account, openNewTrip }) {
  const trip = await openNewTrip();
  const readTitle = async () => (await account.call('GET', `/trips/${trip.id}`)).title;
  const saveFromOtherDevice = (title) =>
    account.call('PUT', `/trips/${trip.id}`, {
      ...trip,
      title,
      updatedAt: new Date().toISOString(),
    });
  return { trip, readTitle, saveFromOtherDevice };
}

test("another device's edit appears with no refresh", async ({ page, account, openNewTrip }) => {
  const { saveFromOtherDevice } = await openSharedTrip({ account, openNewTrip });

  await saveFromOtherDevice('From the tablet');

  await expect(getVisibleText(page, 'From the tablet')).toBeVisible();
});

test('an edit survives a cold start without the server, and is sent when it is back', async ({
  page,
  account,
  openApp,
  openNewTrip,
}) => {
  await setBrowserClockToNoon(page);
  const { readTitle } = await openSharedTrip({ account, openNewTrip });
  await disconnectServer(page);
  await renameTrip(page, 'Renamed offline');

  await openApp();
  await expect(page.getByText('Renamed offline')).toBeVisible();
  await expect(page.getByText(/^Offline – last updated \d\d:\d\d$/)).toBeVisible();
  await expect(page.getByText('Waiting to sync')).toBeVisible();

  await page.unrouteAll();
  await expect.poll(readTitle, { timeout: 60_000 }).toBe('Renamed offline');
  await expect(page.getByText('Waiting to sync')).toBeHidden();
});

test('an edit that lost a conflict can be reopened and saved', async ({
  page,
  context,
  account,
  openNewTrip,
}) => {
  const { readTitle, saveFromOtherDevice } = await openSharedTrip({ account, openNewTrip });
  await context.setOffline(true);
  await renameTrip(page, 'My title');
  await saveFromOtherDevice('From the tablet');
  await context.setOffline(false);

  await page.getByRole('button', { name: 'Reopen my version' }).click();
  await page.getByRole('button', { name: 'Save trip' }).click();

  await expect.poll(readTitle).toBe('My title');
  await expect(page.getByRole('button', { name: 'Reopen my version' })).toBeHidden();
});

test('an edit of a trip that was deleted elsewhere can be saved as a new trip', async ({
  page,
  context,
  account,
  openNewTrip,
}) => {
  const { trip } = await openSharedTrip({ account, openNewTrip });
  await context.setOffline(true);
  await renameTrip(page, 'My title');
  await page.getByRole('button', { name: 'Back' }).click();
  await account.call('DELETE', `/trips/${trip.id}`);
  await context.setOffline(false);

  await page.getByRole('button', { name: 'Reopen my version' }).click();
  await page.getByRole('button', { name: 'Save trip' }).click();

  await expect
    .poll(() => account.call('GET', '/trips'))
    .toMatchObject({ items: [{ title: 'My title' }] });
  await expect(page.getByRole('button', { name: 'Edit trip' })).toBeVisible();
});

test('a flight whose trip was deleted elsewhere can be saved to another trip', async ({
  page,
  account,
  openApp,
  openNewTrip,
}) => {
  const otherTrip = await account.createTrip({ title: 'Porto weekend' });
  const { trip } = await openSharedTrip({ account, openNewTrip });
  await page.route(`${API_URL}/segments`, (route) => route.abort());
  await addFlight(page, '8123');
  await account.call('DELETE', `/trips/${trip.id}`);
  await page.unrouteAll();
  await openApp();

  await page.getByRole('button', { name: 'Reopen my version' }).click();
  await chooseOption(page, /^Porto weekend/);
  await page.getByRole('button', { name: 'Save flight' }).click();

  await expect
    .poll(() => account.call('GET', '/segments'))
    .toMatchObject({ items: [{ title: 'TP 8123', tripId: otherTrip.id }] });
});

test('a device whose clock is a day fast loses to a later edit', async ({
  page,
  context,
  account,
  openNewTrip,
}) => {
  await page.clock.setFixedTime(Date.now() + DAY_MS);
  const { readTitle, saveFromOtherDevice } = await openSharedTrip({ account, openNewTrip });
  await context.setOffline(true);
  await renameTrip(page, 'Earlier');
  await saveFromOtherDevice('Later');

  await context.setOffline(false);

  await expect(page.getByRole('button', { name: 'Reopen my version' })).toBeVisible();
  expect(await readTitle()).toBe('Later');
});

test('an edit waits through a revoked session until the user signs in again', async ({
  page,
  context,
  account,
  openNewTrip,
}) => {
  const { readTitle } = await openSharedTrip({ account, openNewTrip });
  await context.setOffline(true);
  await renameTrip(page, 'Renamed offline');
  await account.call('POST', '/auth/sign-out');
  await account.signIn();
  await context.setOffline(false);

  await requestSignInCode(page, account.email);
  await page.getByRole('textbox', { name: '6-digit code' }).fill(SIGN_IN_CODE);

  await expect.poll(readTitle).toBe('Renamed offline');
});
