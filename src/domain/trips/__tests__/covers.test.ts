import { chooseCover } from '../covers';

describe('chooseCover', () => {
  test.each([
    ['Lisbon', 'PT', 'mediterranean'],
    ['Tokyo', 'JP', 'east-asia'],
    ['New York City', 'US', 'metropolis'],
    ['Brighton', 'GB', 'coast'],
    ['Typed offline', null, 'coast'],
  ])('gives %s (%s) the %s cover', (destinationCity, destinationCountryCode, expected) => {
    expect(chooseCover({ cover: null, destinationCity, destinationCountryCode })).toBe(expected);
  });

  test('prefers the cover that the user picked', () => {
    expect(
      chooseCover({ cover: 'alpine', destinationCity: 'Lisbon', destinationCountryCode: 'PT' }),
    ).toBe('alpine');
  });
});
