import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { IN_LISBON, openHotel } from './support/map';

const HOTEL_NAME = 'Casa do Miradouro';
const HOTEL_ADDRESS = 'Rua de São Tomé 52, 1100-563 Lisboa, Portugal';
const DURATION_HEADING = { name: /^\d+ min$/ };

test.describe('in Lisbon', () => {
  test.use({
    geolocation: IN_LISBON,
    permissions: ['geolocation'],
  });

  test('acceptance 8: a hotel has a pin at its geocoded address, and a route with a duration', async ({
    page,
    account,
    openApp,
  }) => {
    await openHotel({ account, openApp }, { address: HOTEL_ADDRESS, lat: null, lng: null });

    const pin = page.getByRole('img', { name: HOTEL_NAME });
    await expect(pin).toBeInViewport();
    await expect(pin).toHaveAttribute('data-position', '38.7133,-9.1303');

    await getButton(page, 'Directions').click();

    await expect(getButton(page, /^From Your location/)).toBeVisible();
    await expect(page.getByRole('heading', DURATION_HEADING)).toBeVisible();
    await expect(page.getByTestId('route-line')).toBeVisible();
  });

  test('the trip map scrolls back to its first card', async ({ page, account, openApp }) => {
    await openHotel({ account, openApp });
    await getButton(page, 'Open full-screen map').click();
    await getButton(page, 'Show all places').click();

    await getButton(page, /^Frankfurt.*Airport$/).click();

    await expect(getButton(page, /^Directions to Frankfurt/)).toBeInViewport({ ratio: 1 });
  });

  test('pins and cards of the trip map select each other', async ({ page, account, openApp }) => {
    await openHotel({ account, openApp });
    await getButton(page, 'Open full-screen map').click();

    await getButton(page, /^Lisbon.*Airport$/).click();
    await expect(getButton(page, /^Directions to Lisbon/)).toBeInViewport({ ratio: 1 });

    await getButton(page, `Directions to ${HOTEL_NAME}`).evaluate((button) =>
      button.scrollIntoView({ inline: 'center', block: 'nearest' }),
    );
    await expect(getButton(page, HOTEL_NAME)).toHaveAttribute('aria-pressed', 'true');
  });
});

test.describe('at home in Frankfurt', () => {
  test.use({ geolocation: { latitude: 50.11, longitude: 8.68 }, permissions: ['geolocation'] });

  test('directions to the hotel start at the arrival airport', async ({
    page,
    account,
    openApp,
  }) => {
    await openHotel({ account, openApp });

    await getButton(page, 'Directions').click();

    await expect(getButton(page, /^From Lisbon.*Airport/)).toBeVisible();
    await expect(page.getByRole('heading', DURATION_HEADING)).toBeVisible();
  });
});

test('with location denied, the route starts at an address that the user enters', async ({
  page,
  context,
  account,
  openApp,
}) => {
  await context.grantPermissions([]);
  await openHotel({ account, openApp });
  await getButton(page, 'Directions').click();
  await expect(page.getByText(/^Location access is off/)).toBeVisible();

  await getButton(page, 'Enter a start address').click();
  await page.getByRole('searchbox').fill('rua augusta');
  await getButton(page, /^Rua Augusta 100/).click();

  await expect(getButton(page, /^From Rua Augusta 100/)).toBeVisible();
  await expect(page.getByRole('heading', DURATION_HEADING)).toBeVisible();
});

for (const [mapState, reason] of [
  ['unavailable', 'The map isn’t available'],
  ['timeout', 'The map didn’t load'],
]) {
  test.describe(`with the map state "${mapState}"`, () => {
    test.use({ previewSettings: { mapState } });

    test('the address takes the place of the map', async ({ page, account, openApp }) => {
      await openHotel({ account, openApp });

      await expect(page.getByText(reason)).toBeVisible();
      await expect(page.getByText(HOTEL_ADDRESS, { exact: true })).toBeVisible();
      await expect(getButton(page, 'Open in Maps')).toBeVisible();
      await expect(page.getByRole('img', { name: HOTEL_NAME })).toBeHidden();
    });
  });
}
