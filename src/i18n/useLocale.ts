import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { getLocale, type Locale } from './locale';

export function useLocale(): Locale {
  const { language } = useTranslation().i18n;
  return useMemo(() => getLocale(language), [language]);
}
