import {
  getDeviceDate,
  getLocalDate,
  getLocalTime,
  getMonthStart,
  getYear,
  toUtcMidnight,
  type LocalDate,
  type LocalTime,
  type Timestamp,
} from '../../domain/time';
import type { Locale } from '../locale';

const DATE_STYLES = {
  /** 10 */
  day: { day: 'numeric' },
  /** 10 May */
  short: { day: 'numeric', month: 'short' },
  /** 10 May 2027 */
  shortWithYear: { day: 'numeric', month: 'short', year: 'numeric' },
  /** Mon 10 May */
  medium: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Monday 10 May */
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Monday 10 May 2027 */
  longWithYear: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  /** Monday */
  weekday: { weekday: 'long' },
  /** Mon */
  weekdayShort: { weekday: 'short' },
  /** May 2027 */
  month: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

export interface DateFormats {
  /** Formats a timestamp's local time, or an `HH:mm` value: "13:35" or "1:35 PM". */
  formatTime: (value: Timestamp | LocalTime) => string;
  /** Formats a local date, or a timestamp's local date. The default style is "Mon 10 May". */
  formatDate: (value: LocalDate | Timestamp, style?: DateStyle) => string;
  /** "10–14 May". By default the year is included unless both dates are in the current year. */
  formatDateRange: (
    startDate: LocalDate,
    endDate: LocalDate,
    options?: { includeYear?: boolean },
  ) => string;
}

export function createDateFormats({ formatLocale, uses24HourClock }: Locale): DateFormats {
  // Local values are formatted as UTC, so that the device's zone cannot shift them.
  const createFormatter = (options: Intl.DateTimeFormatOptions) =>
    new Intl.DateTimeFormat(formatLocale, { ...options, timeZone: 'UTC' });
  const formattersByStyle: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};
  const timeFormatter = createFormatter(
    uses24HourClock
      ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
      : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' },
  );

  const formatTime: DateFormats['formatTime'] = (value) => {
    const time = value.includes('T') ? getLocalTime(value) : value;
    // For `h23`, Hermes on Android asks ICU for hours from 1 to 24.
    return timeFormatter.format(Date.parse(`2000-01-01T${time}:00Z`)).replace(/^24/, '00');
  };

  const formatDate: DateFormats['formatDate'] = (value, style = 'medium') => {
    const formatter = (formattersByStyle[style] ??= createFormatter(DATE_STYLES[style]));
    return formatter.format(toUtcMidnight(getLocalDate(value)));
  };

  // Hermes has no Intl.DateTimeFormat.formatRange.
  const formatDateRange: DateFormats['formatDateRange'] = (startDate, endDate, options = {}) => {
    const currentYear = getYear(getDeviceDate(Date.now()));
    const includeYear =
      options.includeYear ?? [startDate, endDate].some((date) => getYear(date) !== currentYear);
    const style = includeYear ? 'shortWithYear' : 'short';
    const start = formatDate(startDate, style);
    const end = formatDate(endDate, style);
    if (startDate === endDate) return start;

    const isSameMonth = getMonthStart(startDate) === getMonthStart(endDate);
    const startDay = formatDate(startDate, 'day');
    if (isSameMonth && start.startsWith(`${startDay}.`)) return `${startDay}.–${end}`;
    if (isSameMonth && start.startsWith(startDay)) return `${startDay}–${end}`;
    if (isSameMonth && start.endsWith(startDay)) return `${start}–${formatDate(endDate, 'day')}`;
    return `${start} – ${end}`;
  };

  return { formatTime, formatDate, formatDateRange };
}
