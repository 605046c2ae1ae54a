import { code as findCurrency } from 'currency-codes';

export type Money = { amountMinor: number; currency: string };

export type MoneyFormatOptions = {
  /** Shows 148.00 as 148. A fraction that is not zero is always shown in full. */
  omitsZeroFraction?: boolean;
};

/** The exponent that ECMA-402 assigns to a currency code that ISO 4217 does not list. */
const DEFAULT_EXPONENT = 2;

// Intl formatters are slow to construct on Hermes.
const formattersByKey = new Map<string, Intl.NumberFormat>();

function getCurrencyFormatter(
  locale: string,
  currency: string,
  fractionDigitCount: number,
): Intl.NumberFormat {
  const cacheKey = `${locale}:${currency}:${fractionDigitCount}`;
  const formatter =
    formattersByKey.get(cacheKey) ??
    new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: fractionDigitCount,
      maximumFractionDigits: fractionDigitCount,
    });
  formattersByKey.set(cacheKey, formatter);
  return formatter;
}

/** Formats minor units by the ISO 4217 exponent, which differs from Intl's digits for IDR or IQD. */
export function formatMoney(
  { amountMinor, currency }: Money,
  locale: string,
  { omitsZeroFraction = false }: MoneyFormatOptions = {},
): string {
  const exponent = findCurrency(currency)?.digits ?? DEFAULT_EXPONENT;
  const amount = amountMinor / 10 ** exponent;
  const fractionDigitCount = omitsZeroFraction && Number.isInteger(amount) ? 0 : exponent;
  return getCurrencyFormatter(locale, currency, fractionDigitCount).format(amount);
}
