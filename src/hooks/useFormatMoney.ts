import { useCallback } from 'react';

import { formatMoney, type Money, type MoneyFormatOptions } from '../domain/money';
import { useLocale } from '../i18n/useLocale';

export function useFormatMoney(): (money: Money, options?: MoneyFormatOptions) => string {
  const { formatLocale } = useLocale();
  return useCallback((money, options) => formatMoney(money, formatLocale, options), [formatLocale]);
}
