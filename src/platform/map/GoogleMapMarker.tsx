import { memo, type ReactNode } from 'react';
import { Marker } from 'react-native-maps';

import { getCountBadge, isDotIcon, type MapMarker } from '../../domain/map/overlays';
import { toLatLng } from './googleMapProps';
import { BADGE_IMAGES, DOT_IMAGES, PIN_IMAGES } from './markerImages';
import { MARKER_ANCHORS } from './markerLayout';

interface GoogleMapMarkerProps {
  marker: MapMarker;
  isSelected: boolean;
}

/** Draws with images only: under Fabric, Android clips or hides a marker's child views. */
export const GoogleMapMarker = memo(function GoogleMapMarker({
  marker,
  isSelected,
}: GoogleMapMarkerProps): ReactNode {
  const sharedProps = {
    identifier: marker.id,
    coordinate: toLatLng(marker.position),
    tracksViewChanges: false,
  };
  if (isDotIcon(marker.icon)) {
    return (
      <Marker
        {...sharedProps}
        image={DOT_IMAGES[marker.icon]}
        anchor={MARKER_ANCHORS.dot}
        accessibilityLabel={marker.label}
      />
    );
  }

  const variant = isSelected ? 'selected' : 'regular';
  const zIndex = isSelected ? 3 : 1;
  const badge = getCountBadge(marker);
  return (
    <>
      <Marker
        {...sharedProps}
        image={PIN_IMAGES[marker.icon][variant]}
        anchor={MARKER_ANCHORS.pin}
        zIndex={zIndex}
        accessibilityLabel={marker.label}
      />
      {badge && (
        <Marker
          {...sharedProps}
          image={BADGE_IMAGES[badge][variant]}
          anchor={MARKER_ANCHORS.pin}
          zIndex={zIndex + 1}
        />
      )}
    </>
  );
});
