import { Image } from 'expo-image';
import type { ReactNode } from 'react';

import type { PinIcon } from '../../domain/map/overlays';
import { PIN_IMAGES } from '../../platform/map/markerImages';
import { MARKER_SIZES } from '../../platform/map/markerLayout';

/** A marker's image as an ordinary view. Its tip is at the centre of its bottom edge. */
export function MapPin({ icon }: { icon: PinIcon }): ReactNode {
  return (
    <Image
      source={PIN_IMAGES[icon].selected}
      accessibilityLabel=""
      style={MARKER_SIZES.selectedPin}
    />
  );
}
