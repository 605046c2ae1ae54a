import type { Page } from '@playwright/test';

export async function openNewFlightEditor(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Add item' }).first().click();
  await page.getByRole('button', { name: /^Flight/ }).click();
}

export async function chooseAirport(page: Page, label: 'From' | 'To', iata: string): Promise<void> {
  await page.getByRole('button', { name: new RegExp(`^${label}(,|$)`) }).click();
  await page.getByRole('searchbox').fill(iata);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: new RegExp(iata) })
    .first()
    .click();
}

export async function chooseTime(page: Page, city: string, time: string): Promise<void> {
  const [hour, minute] = time.split(':');
  await page.getByRole('button', { name: `Time in ${city}` }).click();
  await page.getByRole('textbox', { name: 'Hour' }).fill(hour);
  await page.getByRole('textbox', { name: 'Minute' }).fill(minute);
  await page.getByRole('button', { name: 'Done' }).click();
}
