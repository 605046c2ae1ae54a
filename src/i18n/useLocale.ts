import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { getCachedLocale } from './i18n';
import type { Locale } from './locale';

export function useLocale(): Locale {
  const { language } = useTranslation().i18n;
  return useMemo(() => getCachedLocale(language), [language]);
}
