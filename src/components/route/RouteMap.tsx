import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Padding } from '../../domain/map/camera';
import type { MapMarker } from '../../domain/map/overlays';
import {
  createRouteLine,
  type PinnedDestination,
  type RouteOrigin,
} from '../../domain/map/routePlanning';
import type { Route } from '../../domain/models';
import { MapFailureNotice } from '../map/MapFailureNotice';
import { MapSurface } from '../map/MapSurface';

interface RouteMapProps {
  origin: RouteOrigin | null;
  destination: PinnedDestination;
  route: Route | null;
  padding: Padding;
}

export function RouteMap({ origin, destination, route, padding }: RouteMapProps): ReactNode {
  const { t } = useTranslation();
  const content = useMemo(() => {
    const { coordinates, icon, name } = destination;
    const markers: MapMarker[] = [{ id: 'destination', position: coordinates, icon, label: name }];
    if (origin) {
      markers.push({
        id: 'origin',
        position: origin.coordinates,
        icon: origin.kind === 'position' ? 'user' : 'origin',
        label: origin.name ?? t('map.yourLocation'),
      });
    }
    return { markers, lines: route ? [createRouteLine(route)] : [] };
  }, [origin, destination, route, t]);

  // A sync replaces `origin` and `destination`. Only a change of position may move the camera.
  const { lat, lng } = destination.coordinates;
  const { lat: originLat, lng: originLng } = origin?.coordinates ?? destination.coordinates;
  const routePoints = route?.points;
  const viewport = useMemo(
    () => ({ points: [{ lat, lng }, { lat: originLat, lng: originLng }, ...(routePoints ?? [])] }),
    [lat, lng, originLat, originLng, routePoints],
  );

  return (
    <MapSurface
      {...content}
      viewport={viewport}
      isInteractive
      selectedMarkerId="destination"
      padding={padding}
      renderFallback={(failure) => (
        <MapFailureNotice
          failure={failure}
          address={destination.address}
          style={{ marginTop: padding.top, marginBottom: padding.bottom }}
        />
      )}
    />
  );
}
