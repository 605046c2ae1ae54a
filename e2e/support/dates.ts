import type { Page } from '@playwright/test';

import { addDays, getLocalDate, resolveWallTime, toZonedTimestamp } from '../../src/domain/time';
import { BROWSER_TIME_ZONE } from './environment';

/** Read once, so that a test that runs across midnight counts all its dates from the same day. */
const TODAY = getLocalDate(toZonedTimestamp(Date.now(), BROWSER_TIME_ZONE));

export function getDateFromToday(dayCount: number): string {
  return addDays(TODAY, dayCount);
}

export function getTimestamp(dayCount: number, time: string, timeZone: string): string {
  return resolveWallTime({ date: getDateFromToday(dayCount), time, timeZone }).timestamp;
}

/** Keeps the browser on `getDateFromToday(0)`, for a test whose result changes at midnight. */
export async function setBrowserClockToNoon(page: Page): Promise<void> {
  await page.clock.setSystemTime(getTimestamp(0, '12:00', BROWSER_TIME_ZONE));
}
