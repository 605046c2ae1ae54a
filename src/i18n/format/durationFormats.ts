import type { TFunction } from 'i18next';

import {
  countMinutesBetween,
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
  type Instant,
} from '../../domain/time';

export interface DurationFormats {
  /** "25 min", "3 h" or "35 h 40 min". */
  formatDuration: (totalMinutes: number) => string;
  /** "now", "in 3 h 54 min", "in 31 h" or "in 53 days". */
  formatCountdown: (target: Instant, now: number) => string;
  /** "just now", "2 min ago", "3 h ago" or "4 days ago". */
  formatAge: (instant: Instant, now: number) => string;
  /** "+1" or "−1" beside an arrival time; empty for 0. */
  formatDayOffset: (dayCount: number) => string;
}

export function createDurationFormats(t: TFunction): DurationFormats {
  const formatDuration: DurationFormats['formatDuration'] = (totalMinutes) => {
    const hours = Math.floor(Math.round(totalMinutes) / MINUTES_PER_HOUR);
    const minutes = Math.round(totalMinutes) % MINUTES_PER_HOUR;
    if (hours === 0) return t('format.duration.minutes', { minutes });
    if (minutes === 0) return t('format.duration.hours', { hours });
    return t('format.duration.hoursAndMinutes', { hours, minutes });
  };

  const formatCountdown: DurationFormats['formatCountdown'] = (target, now) => {
    const minutes = countMinutesBetween(now, target);
    if (minutes <= 0) return t('format.countdown.now');
    if (minutes >= 2 * MINUTES_PER_DAY) {
      return t('format.countdown.days', { count: Math.round(minutes / MINUTES_PER_DAY) });
    }
    const shownMinutes = minutes < MINUTES_PER_DAY ? minutes : truncateToHours(minutes);
    return t('format.countdown.duration', { duration: formatDuration(shownMinutes) });
  };

  const formatAge: DurationFormats['formatAge'] = (instant, now) => {
    const minutes = countMinutesBetween(instant, now);
    if (minutes <= 0) return t('format.age.now');
    if (minutes >= MINUTES_PER_DAY) {
      return t('format.age.days', { count: Math.floor(minutes / MINUTES_PER_DAY) });
    }
    const shownMinutes = minutes < MINUTES_PER_HOUR ? minutes : truncateToHours(minutes);
    return t('format.age.duration', { duration: formatDuration(shownMinutes) });
  };

  return { formatDuration, formatCountdown, formatAge, formatDayOffset };
}

function truncateToHours(minutes: number): number {
  return minutes - (minutes % MINUTES_PER_HOUR);
}

function formatDayOffset(dayCount: number): string {
  if (dayCount === 0) return '';
  return `${dayCount > 0 ? '+' : '−'}${Math.abs(dayCount)}`;
}
