import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Coordinates } from '../../domain/map/geometry';
import type { PinIcon } from '../../domain/map/overlays';
import { InlineMap } from './InlineMap';

interface LocationPreviewMapProps {
  type: PinIcon;
  coordinates: Coordinates;
  style?: StyleProp<ViewStyle>;
}

export function LocationPreviewMap({
  type,
  coordinates,
  style,
}: LocationPreviewMapProps): ReactNode {
  const { t } = useTranslation();
  const { lat, lng } = coordinates;
  const content = useMemo(() => {
    const position = { lat, lng };
    return {
      viewport: { points: [position] },
      markers: [{ id: 'location', position, icon: type, label: t('map.chosenLocation') }],
    };
  }, [lat, lng, type, t]);
  return <InlineMap {...content} style={style} />;
}
