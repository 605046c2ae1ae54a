import { act, fireEvent, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { View } from 'react-native';

import { MAP_LOAD_TIMEOUT_MS } from '../../../hooks/useMapStatus';
import { buildFlight, buildSegment } from '../../../testing/factories';
import { freezeClock } from '../../../testing/freezeClock';
import { renderWithApp } from '../../../testing/renderWithApp';
import { SegmentMap } from '../SegmentMap';

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));

const hotel = buildSegment();
const queryMap = () => screen.queryByTestId('map', { includeHiddenElements: true });
const PendingMapView = (props) => <View testID="map" {...props} />;

test('a hotel on the prime meridian has a pin', async () => {
  await renderWithApp(<SegmentMap segment={buildSegment({ lat: 51.48, lng: 0 })} />);

  expect(queryMap().props.markers).toMatchObject([
    { icon: 'hotel', position: { lat: 51.48, lng: 0 } },
  ]);
});

test('a hotel without coordinates shows its address and "Set location", and no pin', async () => {
  await renderWithApp(<SegmentMap segment={buildSegment({ lat: null, lng: null })} />);

  expect(screen.getByText(hotel.address)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Set location' })).toBeVisible();
  expect(queryMap()).toBeNull();
});

test("a flight's chip zooms to that airport", async () => {
  freezeClock('2027-05-01T12:00:00Z');
  const flight = buildFlight();
  await renderWithApp(<SegmentMap segment={flight} />);

  fireEvent.press(screen.getByRole('radio', { name: 'LIS' }));

  expect(queryMap().props.camera.center).toEqual({ lat: flight.endLat, lng: flight.endLng });
});

test('without a Maps key, no map is mounted', async () => {
  await renderWithApp(<SegmentMap segment={hotel} />, { platform: { isMapAvailable: false } });

  expect(screen.getByText(hotel.address)).toBeVisible();
  expect(queryMap()).toBeNull();
});

test('offline, "Open in Maps" hands the position to the maps app', async () => {
  await renderWithApp(<SegmentMap segment={hotel} />, {
    isOnline: false,
    platform: { MapView: PendingMapView },
  });

  fireEvent.press(screen.getByRole('button', { name: 'Open in Maps' }));

  expect(openURL).toHaveBeenCalledWith(expect.stringContaining('ll=38.7133%2C-9.1303'));
});

test('a map that has loaded stays when the connection drops', async () => {
  const device = await renderWithApp(<SegmentMap segment={hotel} />);

  await act(async () => device.setOnline(false));

  expect(screen.getByTestId('map')).toBeVisible();
});

describe('a map that does not load in time', () => {
  beforeEach(async () => {
    await renderWithApp(<SegmentMap segment={hotel} />, { platform: { MapView: PendingMapView } });
    await act(() => jest.advanceTimersByTimeAsync(MAP_LOAD_TIMEOUT_MS));
  });

  test('gives way to the address', () => {
    expect(screen.getByText('The map didn’t load')).toBeVisible();
    expect(screen.getByText(hotel.address)).toBeVisible();
  });

  test('comes back if it loads late', () => {
    act(() => queryMap().props.onLoad());

    expect(screen.queryByText('The map didn’t load')).toBeNull();
  });
});
