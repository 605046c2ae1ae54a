import { useMemo } from 'react';

import { getFormatter, type Formatter } from '../i18n/format/formatter';
import { useLocale } from '../i18n/useLocale';

/** Returns the formatting functions for the user's language and regional settings. */
export function useFormat(): Formatter {
  const locale = useLocale();
  return useMemo(() => getFormatter(locale), [locale]);
}
