import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Coordinates } from '../../domain/map/geometry';
import type { MapLine, MapMarker } from '../../domain/map/overlays';
import { createRouteLine } from '../../domain/map/routePlanning';
import { useRouteQuery } from '../../hooks/useRouteQuery';
import { InlineMap } from './InlineMap';

interface RoutePreviewMapProps {
  from: Coordinates;
  to: Coordinates;
  style?: StyleProp<ViewStyle>;
}

/** A taxi ride: the driving route, or a dashed line between the two ends while there is none. */
export function RoutePreviewMap({ from, to, style }: RoutePreviewMapProps): ReactNode {
  const { t } = useTranslation();
  const route = useRouteQuery(from, to, 'driving').data;
  const content = useMemo(() => {
    const start = { lat: from.lat, lng: from.lng };
    const end = { lat: to.lat, lng: to.lng };
    const line: MapLine = route
      ? createRouteLine(route)
      : { id: 'route', points: [start, end], kind: 'estimate' };
    const markers: MapMarker[] = [
      { id: 'start', position: start, icon: 'origin', label: t('map.endpoint.taxi.start') },
      { id: 'end', position: end, icon: 'taxi', label: t('map.endpoint.taxi.end') },
    ];
    return { viewport: { points: [start, end, ...line.points] }, markers, lines: [line] };
  }, [from.lat, from.lng, to.lat, to.lng, route, t]);
  return <InlineMap {...content} style={style} />;
}
