import './pluralRules';

import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { DEFAULT_LANGUAGE, isLanguage, type Language } from './languages';
import { loadTranslation } from './loadTranslation';
import { getLocale, type Locale } from './locale';

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  resources: { [DEFAULT_LANGUAGE]: { translation: loadTranslation(DEFAULT_LANGUAGE) } },
  initAsync: false,
  interpolation: { escapeValue: false },
});

/** Returns the first of the device's preferred languages that the app supports. */
export function getDeviceLanguage(): Language {
  const languageCodes = getLocales().map((locale) => locale.languageCode);
  return languageCodes.find(isLanguage) ?? DEFAULT_LANGUAGE;
}

// Reading the device's settings takes two native calls, too slow to repeat for every component.
const localesByLanguage = new Map<string, Locale>();

/** Returns `language` with the device's regional settings as of the last `applyLanguage`. */
export function getCachedLocale(language: string): Locale {
  const locale = localesByLanguage.get(language) ?? getLocale(language);
  localesByLanguage.set(language, locale);
  return locale;
}

/** Switches every string to `chosenLanguage`, or to the device language if it is null. */
export function applyLanguage(chosenLanguage: Language | null): void {
  localesByLanguage.clear();
  const language = chosenLanguage ?? getDeviceLanguage();
  if (language === i18n.language) return;
  if (!i18n.hasResourceBundle(language, 'translation')) {
    i18n.addResourceBundle(language, 'translation', loadTranslation(language));
  }
  void i18n.changeLanguage(language);
}
