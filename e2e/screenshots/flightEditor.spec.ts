import { getTimestamp } from '../support/dates';
import { expect, test } from '../support/fixtures';
import { openSegmentEditor } from '../support/segmentEditor';

test('new flight', async ({ page, openNewTrip, capture }) => {
  await openNewTrip();
  await openSegmentEditor(page, /^Flight/);
  const airlineField = page.getByRole('textbox', { name: 'Airline' });
  await expect(airlineField).toBeVisible();
  await capture('flight-editor-empty');

  await page.getByRole('button', { name: 'Save flight' }).click();
  await expect(page.getByText('Check the marked fields')).toBeVisible();
  await capture('flight-editor-errors');

  await airlineField.fill('SQ25');
  await airlineField.blur();
  await expect(page.getByText('Which is yours?')).toBeVisible();
  await capture('flight-editor-legs');

  await airlineField.fill('TP573');
  await page.getByRole('textbox', { name: 'Booking reference' }).fill('X7K2QP');
  await page.getByRole('textbox', { name: 'Meal' }).fill('Vegetarian');
  await page.getByRole('radio', { name: 'Window' }).click();
  await expect(page.getByText('Airports and times match the schedule')).toBeVisible();
  await capture('flight-editor', { isFullHeight: true });
});

test('saved flight with warnings', async ({ page, account, openApp, capture }) => {
  const trip = await account.createTrip();
  const flight = await account.createFlight(trip.id, {
    flight: { carrierCode: 'LH', depIata: 'MUC', arrIata: 'SFO' },
    startAt: getTimestamp(15, '12:00', 'Europe/Berlin'),
    endAt: getTimestamp(16, '14:40', 'America/Los_Angeles'),
  });
  await openApp(`/segments/${flight.id}`);

  await page.getByRole('button', { name: /^Edit/ }).first().click();

  await expect(page.getByText('No schedule found for this date')).toBeVisible();
  await capture('flight-editor-warnings');
});

test.describe('in German', () => {
  test.use({ locale: 'de-DE', viewport: { width: 320, height: 640 } });

  test('saved flight on a small phone', async ({ page, account, openApp, capture }) => {
    const trip = await account.createTrip();
    const flight = await account.createFlight(trip.id, {
      flight: { flightNumber: '573', arrIata: 'SFO', waitlisted: true },
      endAt: getTimestamp(11, '15:50', 'America/Los_Angeles'),
    });
    await openApp(`/segments/${flight.id}`);

    await page
      .getByRole('button', { name: /bearbeiten/i })
      .first()
      .click();

    await expect(page.getByText('Im Flugplan stehen andere Daten')).toBeVisible();
    await capture('flight-editor-german', { isFullHeight: true });
  });
});
