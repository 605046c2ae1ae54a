import { chooseOption, searchInField } from './support/controls';
import { expect, test } from './support/fixtures';
import { dragPinMap } from './support/map';
import { openSegmentEditor } from './support/segmentEditor';

async function getFirstSegment(account) {
  return (await account.listSegments())[0];
}

test('a hotel chosen from the search is saved with its pin', async ({
  page,
  account,
  openNewTrip,
}) => {
  await openNewTrip();
  await openSegmentEditor(page, 'Hotel');

  await searchInField(page, /^Address/, 'casa do mira');
  await chooseOption(page, /^Casa do Miradouro/);
  await page.getByRole('button', { name: 'Save hotel' }).click();

  await expect
    .poll(() => getFirstSegment(account))
    .toMatchObject({ title: 'Casa do Miradouro', lat: 38.7133, startTimeZone: 'Europe/Lisbon' });
});

test.describe('two hotels with the same name', () => {
  test.beforeEach(async ({ page, account, openApp }) => {
    const trip = await account.createTrip({
      destinationCity: 'Porto',
      destinationLat: 41.15,
      destinationLng: -8.61,
    });
    await openApp(`/trips/${trip.id}`);
    await openSegmentEditor(page, 'Hotel');
    await searchInField(page, /^Address/, 'hotel porto');
  });

  test('the one near the trip ranks first', async ({ page }) => {
    await expect(page.getByRole('button', { name: /^Hotel Porto Centro/ })).toContainText([
      'Portugal',
      'Porto Alegre',
    ]);
  });

  test('choosing the distant one shows a warning', async ({ page }) => {
    await chooseOption(page, /Porto Alegre/);

    await expect(page.getByRole('alert')).toContainText(/from Porto\. Is it the right place/);
  });
});

test('an address typed offline gets its pin later', async ({
  page,
  context,
  account,
  openNewTrip,
}) => {
  await openNewTrip();
  await openSegmentEditor(page, 'Car rental');
  await context.setOffline(true);

  await searchInField(page, /^Pick-up address/, 'rua castilho 40');
  await chooseOption(page, /^Use “/);
  await page.getByRole('button', { name: 'Save car rental' }).click();
  await context.setOffline(false);

  await expect
    .poll(() => getFirstSegment(account))
    .toMatchObject({ address: 'rua castilho 40', lat: 38.7228, lng: -9.1517 });
});

test('a pin set by hand survives a later edit', async ({ page, account, openApp }) => {
  const trip = await account.createTrip();
  const hotel = await account.createSegment(trip.id, { address: 'Beco 3', lat: null, lng: null });
  await openApp(`/segments/${hotel.id}`);
  await page.getByRole('button', { name: 'Set location' }).first().click();
  await expect(page.getByRole('button', { name: 'Save location' })).toBeDisabled();
  await dragPinMap(page);
  await page.getByRole('button', { name: 'Save location' }).click();
  await expect.poll(() => getFirstSegment(account)).toMatchObject({ isPinManual: true });
  const { lat, lng } = await getFirstSegment(account);

  await page.getByRole('button', { name: /^Edit/ }).click();
  await page.getByRole('textbox', { name: 'Notes' }).fill('Blue door');
  await page.getByRole('button', { name: 'Save hotel' }).click();

  await expect
    .poll(() => getFirstSegment(account))
    .toMatchObject({ notes: 'Blue door', isPinManual: true, lat, lng });
  expect(lng).toBeGreaterThan(trip.destinationLng);
});
