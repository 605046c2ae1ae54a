import type { Page } from '@playwright/test';

import { getTimestamp } from './support/dates';
import { expect, test } from './support/fixtures';
import { renameTrip } from './support/tripEditor';

/** A calendar opens on this month, one before the trip that `fillLisbonTrip` enters. */
const APRIL_2027 = '2027-04-15T12:00:00Z';

async function fillLisbonTrip(page: Page, endDate: string): Promise<void> {
  await page.getByRole('button', { name: 'Create trip' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Lisbon');
  await page.getByRole('button', { name: 'Destination city' }).click();
  await page.getByRole('searchbox').fill('lisb');
  await page
    .getByRole('button', { name: /^Lisbon.*Portugal/ })
    .first()
    .click();
  await page.getByRole('button', { name: 'Start date' }).click();
  await page.getByRole('button', { name: 'Next month' }).click();
  await page.getByTestId('calendar-day-2027-05-10').click();
  await page.getByRole('button', { name: 'End date' }).click();
  await page.getByTestId(`calendar-day-${endDate}`).click();
}

test('acceptance 1: a new account has no trips and can create one', async ({ page, openApp }) => {
  await openApp();

  await expect(page.getByText('No trips yet')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Create trip' })).toBeVisible();
});

test('acceptance 2: a valid trip appears under Trips with its dates', async ({
  page,
  account,
  openApp,
}) => {
  await page.clock.setSystemTime(APRIL_2027);
  await openApp();
  await fillLisbonTrip(page, '2027-05-14');

  await page.getByRole('button', { name: 'Save trip' }).click();
  await expect(page.getByText('Nothing planned yet')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: /^Lisbon/ })).toContainText(
    'Lisbon, Portugal · 10–14 May',
  );
  await expect
    .poll(() => account.call('GET', '/trips'))
    .toMatchObject({
      items: [{ title: 'Lisbon', startDate: '2027-05-10', endDate: '2027-05-14' }],
    });
});

test('acceptance 3: an end date before the start date blocks saving', async ({
  page,
  account,
  openApp,
}) => {
  await page.clock.setSystemTime(APRIL_2027);
  await openApp();
  await fillLisbonTrip(page, '2027-05-08');

  await page.getByRole('button', { name: 'Save trip' }).click();

  await expect(page.getByText('End date must be after start')).toBeVisible();
  expect(await account.call('GET', '/trips')).toEqual({ items: [] });
});

test('acceptance 11: deleting a trip removes its segments and stops tracking its flight', async ({
  page,
  account,
  openApp,
}) => {
  const trip = await account.createTrip();
  const { flight } = await account.createFlight(trip.id);
  await account.createSegment(trip.id);
  await account.createSegment(trip.id, { type: 'car', title: 'Rental car' });
  const listTrackedNumbers = async () =>
    (await account.call('GET', '/dev/flights')).items.map(({ flightNumber }) => flightNumber);
  expect(await listTrackedNumbers()).toContain(flight.flightNumber);
  await openApp(`/trips/${trip.id}`);

  await page.getByRole('button', { name: 'Edit trip' }).click();
  await page.getByRole('button', { name: 'Delete trip' }).click();
  await expect(page.getByText('This trip and its 3 items')).toBeVisible();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete trip' }).click();

  await expect(page.getByText('No trips yet')).toBeVisible();
  await expect.poll(() => account.call('GET', '/trips')).toEqual({ items: [] });
  expect(await account.call('GET', '/segments')).toEqual({ items: [] });
  expect(await listTrackedNumbers()).not.toContain(flight.flightNumber);
});

test.describe('on a device in New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('a Bangkok taxi is listed at its local date and time', async ({
    page,
    account,
    openApp,
  }) => {
    const trip = await account.createTrip({
      destinationCity: 'Bangkok',
      destinationTimeZone: 'Asia/Bangkok',
      startDate: '2099-05-10',
      endDate: '2099-05-14',
    });
    await account.createSegment(trip.id, {
      type: 'taxi',
      title: 'Taxi to the river',
      startAt: '2099-05-11T08:00:00+07:00',
      startTimeZone: 'Asia/Bangkok',
      endAt: null,
      endTimeZone: null,
    });

    await openApp(`/trips/${trip.id}`);

    await expect(page.getByText('11 May 2099', { exact: true })).toBeVisible();
    await expect(page.getByRole('button', { name: /^08:00 Taxi to the river/ })).toBeVisible();
    await expect(page.getByText('11 h ahead of you')).toBeVisible();
  });
});

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
  test.describe(`on a device in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('saving a trip three times does not move its dates', async ({
      page,
      account,
      openNewTrip,
    }) => {
      const trip = await openNewTrip();

      for (const title of ['First save', 'Second save', 'Third save']) {
        await renameTrip(page, title);
      }

      await expect
        .poll(() => account.call('GET', `/trips/${trip.id}`))
        .toMatchObject({ title: 'Third save', startDate: trip.startDate, endDate: trip.endDate });
    });

    test('saving a Honolulu item three times does not move it', async ({
      page,
      account,
      openApp,
    }) => {
      const trip = await account.createTrip();
      const startAt = getTimestamp(10, '20:00', 'Pacific/Honolulu');
      const taxi = await account.createSegment(trip.id, {
        type: 'taxi',
        address: 'Kalākaua Avenue, Honolulu',
        lat: 21.28,
        lng: -157.83,
        startAt,
        startTimeZone: 'Pacific/Honolulu',
        endAt: null,
        endTimeZone: null,
      });
      await openApp(`/segments/${taxi.id}`);

      for (const title of ['First save', 'Second save', 'Third save']) {
        await page.getByRole('button', { name: /^Edit/ }).click();
        await page.getByRole('textbox', { name: 'Name' }).fill(title);
        await page.getByRole('button', { name: 'Save taxi' }).click();
      }

      await expect
        .poll(() => account.call('GET', `/segments/${taxi.id}`))
        .toMatchObject({ title: 'Third save', startAt });
    });
  });
}
