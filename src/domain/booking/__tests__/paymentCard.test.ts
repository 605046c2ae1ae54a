import {
  formatCardExpiry,
  formatCardNumber,
  getSecurityCodeLength,
  isValidCardExpiry,
  isValidCardNumber,
  toCardDetails,
} from '../paymentCard';

describe('formatCardNumber', () => {
  test.each([
    ['4242424242424242', '4242 4242 4242 4242'],
    [' 4242-4242-4242-4242\n', '4242 4242 4242 4242'],
    ['４２４２４', '4242 4'],
    ['378282246310005', '3782 822463 10005'],
    ['4242 ', '4242'],
  ])('formats %j as %j', (text, expected) => {
    expect(formatCardNumber(text)).toBe(expected);
  });
});

describe('formatCardExpiry', () => {
  test.each(['829', '8/29', '0829', '08/2029', '08-29', ' 08 / 29 '])('reads %j', (text) => {
    expect(formatCardExpiry(text)).toBe('08 / 29');
  });

  test.each([
    ['1/29', '01 / 29'],
    ['1229', '12 / 29'],
    ['12/2031', '12 / 31'],
  ])('gives %j typed key by key as %j', (keys, expected) => {
    const value = [...keys].reduce((text, key) => formatCardExpiry(text + key), '');

    expect(value).toBe(expected);
  });

  test('removes the separator with the last digit of the year', () => {
    expect(formatCardExpiry('08 / ')).toBe('08');
  });
});

test('a number with the correct check digit is valid', () => {
  expect(isValidCardNumber('4242 4242 4242 4242')).toBe(true);
});

test('a number with a wrong check digit is invalid', () => {
  expect(isValidCardNumber('4242 4242 4242 4241')).toBe(false);
});

describe('isValidCardExpiry', () => {
  beforeEach(() => jest.useFakeTimers({ now: new Date('2027-05-15T12:00:00Z') }));
  afterEach(() => jest.useRealTimers());

  test.each([
    ['05 / 27', true],
    ['04 / 27', false],
    ['13 / 29', false],
    ['08 / 202', false],
    ['08', false],
  ])('in May 2027, %j is %s', (expiry, expected) => {
    expect(isValidCardExpiry(expiry)).toBe(expected);
  });
});

test('American Express has a four-digit security code', () => {
  expect(getSecurityCodeLength('3782 822463 10005')).toBe(4);
});

test('toCardDetails removes the formatting', () => {
  const input = { number: '4242 4242 4242 4242', expiry: '08 / 29', securityCode: '012' };

  expect(toCardDetails(input)).toEqual({
    number: '4242424242424242',
    expiryMonth: 8,
    expiryYear: 2029,
    securityCode: '012',
  });
});
