import { expect, type Page } from '@playwright/test';

/** Starts and ends on Trip Detail. */
export async function renameTrip(page: Page, title: string): Promise<void> {
  await page.getByRole('button', { name: 'Edit trip' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await page.getByRole('button', { name: 'Save trip' }).click();
  await expect(page.getByRole('button', { name: 'Save trip' })).toBeHidden();
}
