import { expect, type Page } from '@playwright/test';

export const IN_LISBON = { latitude: 38.7369, longitude: -9.1427 };

/** Opens a hotel that follows a flight from Frankfurt to Lisbon. */
export async function openHotel({ account, openApp }, overrides = {}): Promise<void> {
  const { hotel } = await account.createItinerary(overrides);
  await openApp(`/segments/${hotel.id}`);
}

/** Drags the pin picker's map to the west, which moves the pin to the east. */
export async function dragPinMap(page: Page): Promise<void> {
  await expect(page.getByRole('progressbar')).toBeHidden();
  await page.mouse.move(220, 240);
  await page.mouse.down();
  await page.mouse.move(140, 240, { steps: 8 });
  await page.mouse.up();
}
