import { PixelRatio, Platform } from 'react-native';
import type { Camera as GoogleCamera, LatLng, MapStyleElement } from 'react-native-maps';

import type { Camera } from '../../domain/map/camera';
import { calculateDistanceMeters, type Coordinates } from '../../domain/map/geometry';
import type { Colors } from '../../theme';

const DASH_LENGTH_POINTS = 8;
const IOS_DASH_COUNT = 24;

export function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

/** Android throws on a camera without `heading` and `pitch`. */
export function toGoogleCamera({ center, zoom }: Camera): GoogleCamera {
  return { center: toLatLng(center), zoom, heading: 0, pitch: 0 };
}

/** Android measures dashes in pixels, but Google Maps on iOS in metres along the line. */
export function getDashPattern(points: readonly Coordinates[]): number[] {
  const lengthMeters = points.reduce(
    (total, point, index) => total + calculateDistanceMeters(points[index - 1] ?? point, point),
    0,
  );
  const dashLength =
    Platform.OS === 'ios'
      ? Math.max(1, lengthMeters / (2 * IOS_DASH_COUNT))
      : PixelRatio.getPixelSizeForLayoutSize(DASH_LENGTH_POINTS);
  return [dashLength, dashLength];
}

export function createMapStyle(colors: Colors): MapStyleElement[] {
  const createFill = (featureType: string, color: string): MapStyleElement => ({
    featureType,
    elementType: 'geometry',
    stylers: [{ color }],
  });
  return [
    createFill('all', colors.mapLand),
    createFill('landscape.man_made', colors.mapBlock),
    createFill('poi.park', colors.mapPark),
    createFill('road', colors.mapRoad),
    createFill('transit', colors.mapBorder),
    createFill('water', colors.mapWater),
    {
      featureType: 'administrative',
      elementType: 'geometry.stroke',
      stylers: [{ color: colors.mapBorder }],
    },
    { elementType: 'labels.text.fill', stylers: [{ color: colors.textSecondary }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: colors.mapLand }] },
    // Google's own pins would compete with the trip's. Transit stations keep theirs.
    { featureType: 'poi', elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
    { featureType: 'poi.business', stylers: [{ visibility: 'off' }] },
    { featureType: 'road', elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
  ];
}
