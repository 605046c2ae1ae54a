import { createDirectionsUrl, createLocationUrl } from '../mapsLinks';

const directions = {
  origin: { lat: 38.78, lng: -9.13 },
  destination: { lat: 38.71, lng: 0 },
  mode: 'transit',
};
const readParameters = (url) => Object.fromEntries(new URL(url).searchParams);

test('Google Maps gets the origin, destination and mode', () => {
  expect(readParameters(createDirectionsUrl('google', directions))).toEqual({
    api: '1',
    origin: '38.78,-9.13',
    destination: '38.71,0',
    travelmode: 'transit',
  });
});

test('Apple Maps gets the origin, destination and mode', () => {
  expect(readParameters(createDirectionsUrl('apple', directions))).toEqual({
    saddr: '38.78,-9.13',
    daddr: '38.71,0',
    dirflg: 'r',
  });
});

test('an address with URL syntax stays one parameter', () => {
  const address = 'B&B #3, 50% off?q=x';

  expect(readParameters(createLocationUrl('google', address, 'Hotel'))).toEqual({
    api: '1',
    query: address,
  });
});
