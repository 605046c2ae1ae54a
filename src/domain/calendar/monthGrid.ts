import { addDays, getMonthStart, getWeekday, type LocalDate } from '../time';

const DAYS_PER_WEEK = 7;
/** The most weeks that a month spans. A constant count keeps the calendar's height steady. */
const WEEKS_PER_GRID = 6;

/**
 * Returns six whole weeks that contain the month of `date`, with the days of the adjacent months.
 * `firstWeekday` is 0 for Sunday and 1 for Monday.
 */
export function buildMonthGrid(date: LocalDate, firstWeekday: number): LocalDate[][] {
  const monthStart = getMonthStart(date);
  const weekday = getWeekday(monthStart);
  const leadingDayCount = (weekday - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return Array.from({ length: WEEKS_PER_GRID }, (_, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) =>
      addDays(monthStart, weekIndex * DAYS_PER_WEEK + dayIndex - leadingDayCount),
    ),
  );
}
