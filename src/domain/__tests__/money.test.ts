import { formatMoney } from '../money';

describe('formatMoney', () => {
  test.each([
    [18400, 'JPY', 'en-US', '¥18,400'],
    [42750, 'KWD', 'en-US', 'KWD\u00a042.750'],
    [123450, 'EUR', 'de-DE', '1.234,50\u00a0€'],
  ])('formats %d %s in %s as %s', (amountMinor, currency, locale, expected) => {
    expect(formatMoney({ amountMinor, currency }, locale)).toBe(expected);
  });

  test('uses the ISO 4217 exponent where Intl displays fewer digits', () => {
    expect(formatMoney({ amountMinor: 1500250, currency: 'IQD' }, 'en-US')).toBe(
      'IQD\u00a01,500.250',
    );
  });

  test.each([
    [14800, '€148'],
    [14820, '€148.20'],
  ])('with omitsZeroFraction formats %d as %s', (amountMinor, expected) => {
    const money = { amountMinor, currency: 'EUR' };

    expect(formatMoney(money, 'en-GB', { omitsZeroFraction: true })).toBe(expected);
  });
});
