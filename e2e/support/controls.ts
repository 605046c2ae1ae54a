import { expect, type Locator, type Page } from '@playwright/test';

/** A string `name` has to equal the whole accessible name. */
export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** A string `name` may be any part of the accessible name. */
export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).click();
}

export async function openMoreRow(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name: 'More' }).click();
  await pressButton(page, name);
}

/** Opens the search of the field `fieldName` and types `query`. */
export async function searchInField(page: Page, fieldName: RegExp, query: string): Promise<void> {
  await pressButton(page, fieldName);
  await page.getByRole('searchbox').fill(query);
}

/** Presses an option of the open sheet, and waits until the sheet has closed. */
export async function chooseOption(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('dialog').getByRole('button', { name }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}
