import { useEffect } from 'react';
import { Pressable, View } from 'react-native';

import type { MapViewProps } from '../platform/map/mapView';

/**
 * A map that loads at once and shows each marker as a button. Tests read its props from the
 * element with the test id "map", and move it with `fireEvent(map, 'cameraSettle', center, zoom)`.
 */
export function FakeMapView(props: MapViewProps) {
  const { markers, selectedMarkerId, onLoad, onMarkerPress } = props;
  useEffect(() => onLoad(), [onLoad]);
  return (
    <View testID="map" {...props}>
      {markers.map((marker) => (
        <Pressable
          key={marker.id}
          role="button"
          aria-label={marker.label}
          aria-selected={marker.id === selectedMarkerId}
          onPress={() => onMarkerPress?.(marker.id)}
        />
      ))}
    </View>
  );
}
