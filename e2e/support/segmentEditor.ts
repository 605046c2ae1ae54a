import { expect, type Page } from '@playwright/test';

/** Opens the editor of a new item from Trip Detail. */
export async function openSegmentEditor(page: Page, typeName: string): Promise<void> {
  await page.getByRole('button', { name: 'Add item' }).click();
  await page.getByRole('dialog').getByRole('button', { name: typeName }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function searchField(page: Page, fieldName: RegExp, text: string): Promise<void> {
  await page.getByRole('button', { name: fieldName }).click();
  await page.getByRole('searchbox').fill(text);
}

export async function chooseOption(page: Page, optionName: RegExp): Promise<void> {
  await page.getByRole('dialog').getByRole('button', { name: optionName }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Drags the pin picker's map to the west, which moves the pin to the east. */
export async function dragPinMap(page: Page): Promise<void> {
  await expect(page.getByRole('progressbar')).toBeHidden();
  await page.mouse.move(220, 240);
  await page.mouse.down();
  await page.mouse.move(140, 240, { steps: 8 });
  await page.mouse.up();
}
