import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

import type { LocalDate } from './types';

// In UTC mode, results do not depend on the device's UTC offset, which Hermes caches.
dayjs.extend(utc);

const DATE_FORMAT = 'YYYY-MM-DD';

/** Returns the epoch milliseconds of `date` at 00:00 UTC, where every day has 24 hours. */
export function toUtcMidnight(date: LocalDate): number {
  return Date.parse(`${date}T00:00:00Z`);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return dayjs.utc(date).add(dayCount, 'day').format(DATE_FORMAT);
}

export function addMonths(date: LocalDate, monthCount: number): LocalDate {
  return dayjs.utc(date).add(monthCount, 'month').format(DATE_FORMAT);
}

/** Returns the number of days from `startDate` to `endDate`; negative if `endDate` is earlier. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return dayjs.utc(endDate).diff(dayjs.utc(startDate), 'day');
}

export function getYear(date: LocalDate): number {
  return Number(date.slice(0, 4));
}

export function getMonthStart(date: LocalDate): LocalDate {
  return dayjs.utc(date).startOf('month').format(DATE_FORMAT);
}

/** Returns 0 for Sunday, 1 for Monday and so on. */
export function getWeekday(date: LocalDate): number {
  return dayjs.utc(date).day();
}
