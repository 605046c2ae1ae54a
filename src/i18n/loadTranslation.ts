import type { ResourceKey } from 'i18next';

import type { Language } from './languages';

const loaders: Record<Language, () => { translation: ResourceKey }> = {
  en: () => require('./locales/en'),
  de: () => require('./locales/de'),
  fr: () => require('./locales/fr'),
  es: () => require('./locales/es'),
  it: () => require('./locales/it'),
  pt: () => require('./locales/pt'),
  nl: () => require('./locales/nl'),
  pl: () => require('./locales/pl'),
  tr: () => require('./locales/tr'),
  ja: () => require('./locales/ja'),
  ko: () => require('./locales/ko'),
  zh: () => require('./locales/zh'),
};

/** Evaluates the bundled strings of `language`; the other languages stay unevaluated. */
export function loadTranslation(language: Language): ResourceKey {
  return loaders[language]().translation;
}
