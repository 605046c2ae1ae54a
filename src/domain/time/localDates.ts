import type { LocalDate } from './types';
import { DAY_MS } from './units';

/** Returns the epoch milliseconds of `date` at 00:00 UTC, where every day has 24 hours. */
export function toUtcMidnight(date: LocalDate): number {
  return Date.parse(`${date}T00:00:00Z`);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return new Date(toUtcMidnight(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Returns the number of days from `startDate` to `endDate`; negative if `endDate` is earlier. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return (toUtcMidnight(endDate) - toUtcMidnight(startDate)) / DAY_MS;
}

export function getYear(date: LocalDate): number {
  return Number(date.slice(0, 4));
}
