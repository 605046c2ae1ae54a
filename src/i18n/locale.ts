import { getCalendars, getLocales } from 'expo-localization';

import { DEFAULT_LANGUAGE, isLanguage, type Language } from './languages';

export interface Locale {
  language: Language;
  /** BCP 47 tag for Intl: the app's language in the device's region, such as "de-AT". */
  formatLocale: string;
  uses24HourClock: boolean;
  usesMiles: boolean;
  usesFahrenheit: boolean;
  /** 0 is Sunday, 1 is Monday. */
  firstWeekday: number;
}

const MONDAY_IN_EXPO = 2;

function detect24HourClock(formatLocale: string): boolean {
  const afternoon = Date.UTC(2000, 0, 1, 13);
  const formatter = new Intl.DateTimeFormat(formatLocale, { hour: 'numeric', timeZone: 'UTC' });
  return formatter.format(afternoon).includes('13');
}

/** Combines the app's language with the device's regional settings. */
export function getLocale(languageCode: string): Locale {
  const language = isLanguage(languageCode) ? languageCode : DEFAULT_LANGUAGE;
  const [{ regionCode, measurementSystem, temperatureUnit }] = getLocales();
  const [calendar] = getCalendars();
  // Without the script, Intl would choose Traditional characters in Taiwan and Hong Kong.
  const languageTag = language === 'zh' ? 'zh-Hans' : language;
  const formatLocale = regionCode ? `${languageTag}-${regionCode}` : languageTag;
  return {
    language,
    formatLocale,
    uses24HourClock: calendar.uses24hourClock ?? detect24HourClock(formatLocale),
    usesMiles: measurementSystem === 'us' || measurementSystem === 'uk',
    usesFahrenheit: temperatureUnit === 'fahrenheit',
    firstWeekday: (calendar.firstWeekday ?? MONDAY_IN_EXPO) - 1,
  };
}
