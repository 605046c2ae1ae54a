import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RoutePlanner } from '../components/route/RoutePlanner';
import { MissingRecordScreen } from '../components/sync/MissingRecordScreen';
import { EmptyState, ScreenHeader, ScrollScreen } from '../components/ui';
import { isDestinationPinned } from '../domain/map/routePlanning';
import { needsManualPin } from '../domain/map/segmentLocations';
import { useOpenInMaps } from '../hooks/useOpenInMaps';
import { useRouteDestination } from '../hooks/useRouteDestination';
import type { ScreenProps } from '../navigation/params';

export function RouteScreen({ route, navigation }: ScreenProps<'Route'>): ReactNode {
  const { t } = useTranslation();
  const { openDirections } = useOpenInMaps();
  const { tripId } = route.params;
  const { destination, switchEndpoint } = useRouteDestination(tripId, route.params);
  if (!destination) return <MissingRecordScreen recordType="segment" />;

  if (isDestinationPinned(destination)) {
    // A start that was chosen for one end of a segment does not suit the other.
    return (
      <RoutePlanner
        key={destination.location?.id}
        tripId={tripId}
        destination={destination}
        onSwitchDestination={switchEndpoint}
      />
    );
  }

  const { name, address, location } = destination;
  const setLocationAction =
    location && needsManualPin(location)
      ? {
          label: t('map.setLocation'),
          onPress: () =>
            navigation.navigate('PinEditor', {
              segmentId: location.segment.id,
              endpoint: location.endpoint,
            }),
        }
      : undefined;
  const openInMapsAction = address
    ? {
        label: t('map.openInMaps'),
        onPress: () => openDirections({ origin: null, destination: address, mode: 'driving' }),
      }
    : undefined;

  return (
    <ScrollScreen header={<ScreenHeader title={t('map.directions')} subtitle={name} />}>
      <EmptyState
        artwork="noResults"
        title={t('map.failure.noPosition')}
        message={t('route.noPosition')}
        action={setLocationAction}
        secondaryAction={openInMapsAction}
      />
    </ScrollScreen>
  );
}
