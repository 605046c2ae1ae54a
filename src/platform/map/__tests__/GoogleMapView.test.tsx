import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { mapCommands } from '../../../testing/reactNativeMapsMock';
import { ThemeProvider } from '../../../theme';
import { GoogleMapView, hasGoogleMapsKey } from '../GoogleMapView';
import { BADGE_IMAGES, PIN_IMAGES } from '../markerImages';

jest.mock('react-native-maps', () => require('../../../testing/reactNativeMapsMock'));
jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: {} } }));

const LISBON = { lat: 38.7, lng: -9.1 };
const HOTEL = { id: 'hotel', position: LISBON, icon: 'hotel', label: 'Casa do Miradouro' };
const DEFAULT_PROPS = {
  camera: { center: LISBON, zoom: 15 },
  padding: { top: 50, right: 0, bottom: 200, left: 0 },
  markers: [HOTEL],
  lines: [],
  isInteractive: true,
  isSatellite: false,
  onLoad: jest.fn(),
};

function createMap(props = {}, appearance = 'light') {
  return (
    <ThemeProvider appearance={appearance}>
      <GoogleMapView {...DEFAULT_PROPS} {...props} />
    </ThemeProvider>
  );
}

const getMap = () => screen.getByTestId('google-map');

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.restoreAllMocks());

test("the provider is Google, so that iOS applies the app's style", () => {
  render(createMap());

  expect(getMap()).toHaveProp('provider', 'google');
});

test.each([
  [{ hasGoogleMapsKey: { ios: true, android: false } }, true],
  [{ hasGoogleMapsKey: { ios: false, android: true } }, false],
  [undefined, false],
])('on iOS, the config %j has a key: %s', (extra, expected) => {
  Constants.expoConfig.extra = extra;

  expect(hasGoogleMapsKey()).toBe(expected);
});

test('a map that is ready has not loaded until it has tiles', () => {
  render(createMap());

  fireEvent(getMap(), 'mapReady');
  expect(DEFAULT_PROPS.onLoad).not.toHaveBeenCalled();

  fireEvent(getMap(), 'mapLoaded');
  expect(DEFAULT_PROPS.onLoad).toHaveBeenCalled();
});

test.each([
  ['mapReady', 'layout'],
  ['layout', 'mapReady'],
])('the camera and padding wait for %s and then %s', (firstEvent, secondEvent) => {
  render(createMap());

  fireEvent(getMap(), firstEvent);
  expect(mapCommands.setCamera).not.toHaveBeenCalled();
  expect(getMap().props.mapPadding).toBeUndefined();

  fireEvent(getMap(), secondEvent);
  expect(mapCommands.setCamera).toHaveBeenCalledWith({
    center: { latitude: 38.7, longitude: -9.1 },
    zoom: 15,
    heading: 0,
    pitch: 0,
  });
  expect(getMap()).toHaveProp('mapPadding', DEFAULT_PROPS.padding);
});

test('a theme change creates a new map', () => {
  render(createMap());
  const lightMap = getMap();

  screen.rerender(createMap({}, 'dark'));

  expect(getMap() === lightMap).toBe(false);
  expect(getMap()).toHaveProp('userInterfaceStyle', 'dark');
});

test('a counted marker is two images with no child views', () => {
  render(createMap({ markers: [{ ...HOTEL, count: 3 }], selectedMarkerId: 'hotel' }));

  const markers = screen.getAllByTestId('google-marker');

  expect(markers.map(({ props }) => props.image)).toEqual([
    PIN_IMAGES.hotel.selected,
    BADGE_IMAGES[3].selected,
  ]);
  expect(markers.flatMap(({ children }) => children)).toEqual([]);
});

test('a marker press reports the id', () => {
  const onMarkerPress = jest.fn();
  render(createMap({ onMarkerPress }));

  fireEvent(getMap(), 'markerPress', { nativeEvent: { id: 'hotel' } });

  expect(onMarkerPress).toHaveBeenCalledWith('hotel');
});

test("a settled map reports the camera's centre, not the region's", async () => {
  const onCameraSettle = jest.fn();
  mapCommands.getCamera.mockResolvedValue({ center: { latitude: 1, longitude: 2 }, zoom: 3 });
  render(createMap({ onCameraSettle }));

  fireEvent(getMap(), 'regionChangeComplete', { latitude: 9, longitude: 9 }, {});

  await waitFor(() => expect(onCameraSettle).toHaveBeenCalledWith({ lat: 1, lng: 2 }, 3));
});

test('a programmatic move is not a gesture', () => {
  const onGestureStart = jest.fn();
  render(createMap({ onGestureStart }));

  fireEvent(getMap(), 'regionChangeStart', {}, { isGesture: false });

  expect(onGestureStart).not.toHaveBeenCalled();
});

test.each([
  ['ios', 2317],
  ['android', 16],
])('on %s, a dash of a 111 km line has the length %d', (os, expected) => {
  jest.replaceProperty(Platform, 'OS', os);
  const points = [LISBON, { ...LISBON, lat: 39.7 }];

  render(createMap({ lines: [{ id: 'route', kind: 'estimate', points }] }));

  expect(screen.getByTestId('google-line').props.lineDashPattern[0]).toBeCloseTo(expected, 0);
});
