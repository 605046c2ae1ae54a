import type { Page } from '@playwright/test';

import { searchInField } from './controls';
import { openSegmentEditor } from './segmentEditor';

export async function chooseAirport(page: Page, label: 'From' | 'To', iata: string): Promise<void> {
  await searchInField(page, new RegExp(`^${label}(,|$)`), iata);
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

/** Adds a TAP flight from FRA to LIS through the editor, starting on Trip Detail. */
export async function addFlight(page: Page, flightNumber: string): Promise<void> {
  await openSegmentEditor(page, /^Flight/);
  await page.getByRole('textbox', { name: 'Airline' }).fill('TP');
  await page.getByRole('textbox', { name: 'Number' }).fill(flightNumber);
  await chooseAirport(page, 'From', 'FRA');
  await chooseAirport(page, 'To', 'LIS');
  await chooseTime(page, 'Frankfurt', '13:35');
  await chooseTime(page, 'Lisbon', '15:50');
  await page.getByRole('button', { name: 'Save flight' }).click();
}
