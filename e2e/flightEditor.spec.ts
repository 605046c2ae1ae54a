import { HOUR_MS } from '../src/domain/time';
import { createFlightNumber } from './support/Account';
import { getTimestamp } from './support/dates';
import { expect, test } from './support/fixtures';
import { chooseAirport, chooseTime } from './support/flightEditor';
import { openSegmentEditor } from './support/segmentEditor';

test.beforeEach(async ({ page, openNewTrip }) => {
  await openNewTrip();
  await openSegmentEditor(page, /^Flight/);
});

test('a flight entered by hand is tracked and alerts for its gate change', async ({
  page,
  account,
}) => {
  await page.getByRole('textbox', { name: 'Airline' }).fill(`lh${createFlightNumber()}`);
  await chooseAirport(page, 'From', 'FRA');
  await chooseTime(page, 'Frankfurt', '21:40');
  await chooseAirport(page, 'To', 'LIS');
  await chooseTime(page, 'Lisbon', '23:55');
  await page.getByRole('button', { name: 'Save flight' }).click();
  const segment = await account.waitForSegment();

  await account.sendFlightEvent(segment, { gate: 'B12' });
  await account.sendFlightEvent(segment, { gate: 'C4' });

  await expect(page.getByText('Gate changed to C4 (was B12)')).toBeVisible();
});

test('a known flight number fills in an arrival two days later', async ({ page, account }) => {
  await page.getByRole('textbox', { name: 'Airline' }).fill('qf 012');
  await expect(page.getByRole('button', { name: /^To, SYD/ })).toBeVisible();

  await page.getByRole('button', { name: 'Save flight' }).click();

  const segment = await account.waitForSegment();
  expect(segment.title).toBe('QF 12');
  expect(segment.startAt).toBe(getTimestamp(10, '22:30', 'America/Los_Angeles'));
  expect(Date.parse(segment.endAt) - Date.parse(segment.startAt)).toBe(15 * HOUR_MS);
});

test("the next flight with an airline has the last one's check-in link", async ({ page }) => {
  await page.getByRole('textbox', { name: 'Airline' }).fill('TP574');
  await page.getByRole('textbox', { name: 'Check-in link' }).fill('flytap.com/check-in');
  await expect(page.getByRole('button', { name: /^From, LIS/ })).toBeVisible();
  await page.getByRole('button', { name: 'Save flight' }).click();

  await openSegmentEditor(page, /^Flight/);
  await page.getByRole('textbox', { name: 'Airline' }).fill('TP');

  await expect(page.getByRole('textbox', { name: 'Check-in link' })).toHaveValue(
    'https://flytap.com/check-in',
  );
});

test.describe('before notification permission is decided', () => {
  test.use({ previewSettings: { notificationPermission: 'undetermined' } });

  test('saving the first flight asks for it', async ({ page }) => {
    await page.getByRole('textbox', { name: 'Airline' }).fill('LH400');
    await expect(page.getByRole('button', { name: /^To, JFK/ })).toBeVisible();

    await page.getByRole('button', { name: 'Save flight' }).click();

    await expect(page.getByRole('button', { name: 'Turn on alerts' })).toBeVisible();
  });
});
