import { countLocalDaysBetween, type Timestamp } from '../../domain/time';
import { getCachedLocale, i18n } from '../i18n';
import type { Locale } from '../locale';
import { getCountryName } from './countryNames';
import { createDateFormats, type DateFormats } from './dateFormats';
import { createDurationFormats, type DurationFormats } from './durationFormats';
import { createMeasurementFormats, type MeasurementFormats } from './measurementFormats';

export interface Formatter extends DateFormats, DurationFormats, MeasurementFormats {
  /** "06:30 +2": the local time of `at`, with its day offset from the date of `departureAt`. */
  formatFlightTime: (at: Timestamp, departureAt: Timestamp) => string;
  formatCountry: (countryCode: string) => string;
}

// Intl formatters are slow to construct on Hermes, so every caller shares one set per locale.
const formattersByLocale = new Map<string, Formatter>();

function createFormatter(locale: Locale): Formatter {
  const t = i18n.getFixedT(locale.language);
  const dateFormats = createDateFormats(locale);
  const durationFormats = createDurationFormats(t);
  return {
    ...dateFormats,
    ...durationFormats,
    ...createMeasurementFormats(locale, t),
    formatFlightTime: (at, departureAt) => {
      const dayOffset = durationFormats.formatDayOffset(countLocalDaysBetween(departureAt, at));
      return `${dateFormats.formatTime(at)} ${dayOffset}`.trim();
    },
    formatCountry: (countryCode) => getCountryName(countryCode, locale.language),
  };
}

/** Returns the formatter for `locale`. Components use `useFormat`. */
export function getFormatter(locale: Locale = getCachedLocale(i18n.language)): Formatter {
  const cacheKey = JSON.stringify(locale);
  const formatter = formattersByLocale.get(cacheKey) ?? createFormatter(locale);
  formattersByLocale.set(cacheKey, formatter);
  return formatter;
}
