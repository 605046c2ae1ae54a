import { chooseOption, searchInField } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { dragPinMap } from '../support/map';
import { overrideResponse } from '../support/network';
import { openSegmentEditor } from '../support/segmentEditor';

const FULL_HEIGHT = { isFullHeight: true };

test('the hotel editor', async ({ page, openNewTrip, capture }) => {
  await openNewTrip();
  await openSegmentEditor(page, 'Hotel');
  await page.getByRole('button', { name: 'Save hotel' }).click();
  await expect(page.getByText('Enter a name')).toBeVisible();
  await capture('hotel-editor-errors');

  await searchInField(page, /^Address/, 'casa do mira');
  await chooseOption(page, /^Casa do Miradouro/);
  await capture('hotel-editor', FULL_HEIGHT);

  await page.getByRole('button', { name: 'Adjust pin' }).click();
  await dragPinMap(page);
  await capture('hotel-editor-adjust-pin');

  await chooseOption(page, /^Use this spot/);
  await expect(page.getByText('Set by you')).toBeVisible();
  await capture('hotel-editor-manual-pin');

  await searchInField(page, /^Address/, 'hotel porto');
  await chooseOption(page, /Porto Alegre/);
  await capture('hotel-editor-far-from-trip');
});

test('the address search', async ({ page, context, openNewTrip, capture }) => {
  await openNewTrip();
  await openSegmentEditor(page, 'Hotel');
  await searchInField(page, /^Address/, '');
  await capture('address-search-idle');

  const searchBox = page.getByRole('searchbox');
  await searchBox.fill('hotel');
  await expect(page.getByText('Hotel Azulejo')).toBeVisible();
  await capture('address-search');

  await searchBox.fill('Beco do Azul 3');
  await expect(page.getByText('No address found')).toBeVisible();
  await capture('address-search-empty');

  await searchBox.fill('Beco do Azul 3, Lisboa');
  await page.getByRole('button', { name: /^Lisbon, Portugal/ }).click();
  await expect(page.getByRole('button', { name: 'Use this spot' })).toBeDisabled();
  await capture('address-search-area');

  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await page.route('**/addresses*', (route) => route.abort());
  await searchBox.fill('Rua Nova');
  await expect(page.getByText('Search isn’t working right now')).toBeVisible();
  await capture('address-search-error');

  await page.route('**/addresses*', () => {});
  await searchBox.fill('Rua Nova 5');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('address-search-loading');

  await context.setOffline(true);
  await expect(page.getByText(/^Type it in full/)).toBeVisible();
  await capture('address-search-offline');

  await chooseOption(page, /^Use “/);
  await capture('hotel-editor-without-pin');
});

test('the address search without a geocoder', async ({ page, openNewTrip, capture }) => {
  await page.route('**/capabilities', overrideResponse({ hasGeocoder: false }));
  await openNewTrip();
  await openSegmentEditor(page, 'Hotel');
  await searchInField(page, /^Address/, 'Beco do Azul 3');
  await expect(page.getByText(/^Only airports and cities/)).toBeVisible();
  await capture('address-search-without-geocoder');

  await page.getByRole('button', { name: /^Use “/ }).click();
  await page.getByRole('button', { name: 'Continue without a pin' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await capture('hotel-editor-without-geocoder');
});

test('the car and taxi editors', async ({ page, account, openApp, capture }) => {
  const { trip } = await account.createItinerary();
  await openApp(`/trips/${trip.id}`);
  await openSegmentEditor(page, 'Car rental');
  await searchInField(page, /^Pick-up address/, 'castilho');
  await chooseOption(page, /^Castilho Car Hire/);
  await page.getByRole('switch').click();
  await searchInField(page, /^Return address/, 'atocha car');
  await chooseOption(page, /^Atocha Car Hire/);
  await capture('car-editor', FULL_HEIGHT);

  await page.getByRole('button', { name: 'Save car rental' }).click();
  await openSegmentEditor(page, 'Taxi');
  await searchInField(page, /^Pick-up address/, '');
  await capture('address-search-saved');

  await chooseOption(page, /^Lisbon Airport/);
  await page.getByRole('button', { name: 'Save taxi' }).click();
  await expect(page.getByText('Choose a time')).toBeVisible();
  await capture('taxi-editor', FULL_HEIGHT);
});

test('the airport and city searches', async ({ page, context, account, openApp, capture }) => {
  const { trip } = await account.loadDemoData();
  await openApp(`/trips/${trip.id}`);
  await openSegmentEditor(page, 'Flight');
  await searchInField(page, /^From/, 'lon');
  await expect(page.getByText('LHR')).toBeVisible();
  await capture('airport-search');

  await page.getByRole('searchbox').clear();
  await context.setOffline(true);
  await expect(page.getByText(/^Only places/)).toBeVisible();
  await capture('airport-search-offline');

  await context.setOffline(false);
  await openApp();
  await page.getByRole('button', { name: 'Create trip' }).click();
  await searchInField(page, /^Destination/, 'porto');
  await expect(page.getByText('Porto Alegre')).toBeVisible();
  await capture('city-search');
});

for (const mapState of ['available', 'unavailable'] as const) {
  test.describe(`with the map ${mapState}`, () => {
    test.use({ previewSettings: { mapState } });

    test('the pin editor', async ({ page, account, openApp, capture }) => {
      const trip = await account.createTrip();
      const unlocated = { address: 'Beco do Azul 3', lat: null, lng: null };
      const hotel = await account.createSegment(trip.id, unlocated);
      await openApp(`/segments/${hotel.id}`);
      await page.getByRole('button', { name: 'Set location' }).first().click();
      await expect(page.getByRole('button', { name: 'Save location' })).toBeVisible();
      await capture(`pin-editor-map-${mapState}`);
    });
  });
}

test.describe('on a small phone in German', () => {
  test.use({ locale: 'de-DE', viewport: { width: 320, height: 640 } });

  test('the car editor', async ({ page, account, openApp, capture }) => {
    const trip = await account.createTrip();
    const car = await account.createSegment(trip.id, { type: 'car', isPinManual: true });
    await openApp(`/segments/${car.id}`);
    await page.getByRole('button', { name: /bearbeiten/i }).click();
    await expect(page.getByText('Von dir gesetzt')).toBeVisible();
    await capture('car-editor-de-DE', FULL_HEIGHT);

    await page.getByRole('button', { name: 'Pin anpassen' }).last().click();
    await capture('adjust-pin-de-DE');
  });
});
