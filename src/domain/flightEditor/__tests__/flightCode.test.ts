import { isValidCarrierCode, isValidFlightNumber, normalizeFlightCode } from '../flightCode';

const FULL_CODES = [
  ['u28123', 'U2', '8123'],
  ['6E 204', '6E', '204'],
  ['lh0042', 'LH', '42'],
  [' TP-573\n', 'TP', '573'],
  ['\u202aDLH 400\u202c', 'DLH', '400'],
  ['ＮＨ２０３', 'NH', '203'],
];

describe('normalizeFlightCode', () => {
  test.each(FULL_CODES)('splits %j in the airline field', (text, carrierCode, flightNumber) => {
    const code = normalizeFlightCode({ carrierCode: text, flightNumber: '' });

    expect(code).toEqual({ carrierCode, flightNumber });
  });

  test.each(FULL_CODES)('splits %j in the number field', (text, carrierCode, flightNumber) => {
    const code = normalizeFlightCode({ carrierCode: 'BA', flightNumber: text });

    expect(code).toEqual({ carrierCode, flightNumber });
  });

  test('keeps an airline code that ends in a digit', () => {
    const code = normalizeFlightCode({ carrierCode: 'u2', flightNumber: '0812' });

    expect(code).toEqual({ carrierCode: 'U2', flightNumber: '812' });
  });
});

describe('isValidFlightNumber', () => {
  test.each(['LH0', 'LH12345'])('refuses the number of %s', (text) => {
    const { flightNumber } = normalizeFlightCode({ carrierCode: text, flightNumber: '' });

    expect(isValidFlightNumber(flightNumber)).toBe(false);
  });

  test.each(['1', '9999'])('accepts %s', (flightNumber) => {
    expect(isValidFlightNumber(flightNumber)).toBe(true);
  });
});

describe('isValidCarrierCode', () => {
  test.each(['TP', 'U2', '6E', 'DLH'])('accepts %s', (carrierCode) => {
    expect(isValidCarrierCode(carrierCode)).toBe(true);
  });

  test.each(['', 'T', '57', 'LUFTHANSA'])('refuses %j', (carrierCode) => {
    expect(isValidCarrierCode(carrierCode)).toBe(false);
  });
});
