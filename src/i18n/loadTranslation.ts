import type { ResourceKey } from 'i18next';

import type { Language } from './languages';

const loaders: Partial<Record<Language, () => { translation: ResourceKey }>> = {
  en: () => require('./locales/en'),
  de: () => require('./locales/de'),
};

/** Evaluates the bundled strings of `language`; the other languages stay unevaluated. */
export function loadTranslation(language: Language): ResourceKey {
  return loaders[language]?.().translation ?? {};
}
