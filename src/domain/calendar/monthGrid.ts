import dayjs from 'dayjs';

import { addDays, toUtcMidnight, type LocalDate } from '../time';

const DAYS_PER_WEEK = 7;
/** The most weeks that a month spans. A constant count keeps the calendar's height steady. */
const WEEKS_PER_GRID = 6;

export function getMonthStart(date: LocalDate): LocalDate {
  return `${date.slice(0, 7)}-01`;
}

export function addMonths(date: LocalDate, monthCount: number): LocalDate {
  return dayjs(date).add(monthCount, 'month').format('YYYY-MM-DD');
}

/**
 * Returns six whole weeks that contain the month of `date`, with the days of the adjacent months.
 * `firstWeekday` is 0 for Sunday and 1 for Monday.
 */
export function buildMonthGrid(date: LocalDate, firstWeekday: number): LocalDate[][] {
  const monthStart = getMonthStart(date);
  const weekday = new Date(toUtcMidnight(monthStart)).getUTCDay();
  const leadingDayCount = (weekday - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return Array.from({ length: WEEKS_PER_GRID }, (_, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) =>
      addDays(monthStart, weekIndex * DAYS_PER_WEEK + dayIndex - leadingDayCount),
    ),
  );
}
