import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { suggestRoutePickupAt } from '../../domain/booking/taxiRide';
import { formatCoordinates, isInLocalArea, type Coordinates } from '../../domain/map/geometry';
import type { TravelMode } from '../../domain/map/mapsLinks';
import {
  getRouteMinutes,
  planDeparture,
  type PinnedDestination,
  type RouteOrigin,
} from '../../domain/map/routePlanning';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useNow } from '../../hooks/useNow';
import { useOpenInMaps } from '../../hooks/useOpenInMaps';
import type { RouteOption, RouteOptions } from '../../hooks/useRouteOptions';
import { useIsOnline } from '../../hooks/useSyncStatus';
import { createStyles } from '../../theme';
import { Banner, Button } from '../ui';
import { ModeSelector } from './ModeSelector';
import { RouteNotice } from './RouteNotice';
import { RouteSummary, RouteSummarySkeleton } from './RouteSummary';

const NOTICES = {
  offline: { icon: 'cloud-offline-outline', tone: 'neutral' },
  arrived: { icon: 'checkmark-circle', tone: 'success' },
  noRoute: { icon: 'trail-sign-outline', tone: 'warning' },
  modeUnavailable: { icon: 'train-outline', tone: 'neutral' },
} as const;

interface RouteResultProps {
  tripId: string;
  origin: RouteOrigin | null;
  remoteDistanceMeters: number | null;
  destination: PinnedDestination;
  options: RouteOptions;
  mode: TravelMode;
  onModeChange: (mode: TravelMode) => void;
}

function toTaxiStop(stop: { name: string; address: string | null; coordinates: Coordinates }) {
  const address = stop.address ?? formatCoordinates(stop.coordinates);
  return { name: stop.name, address, ...stop.coordinates };
}

/** The chosen mode's route, or the reason that there is none, and the ways to continue. */
export function RouteResult({
  tripId,
  origin,
  remoteDistanceMeters,
  destination,
  options,
  mode,
  onModeChange,
}: RouteResultProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const { openDirections } = useOpenInMaps();
  const isOnline = useIsOnline();
  const now = useNow();
  const option = options[mode];

  const getPlan = (routeOption: RouteOption) =>
    routeOption.status === 'ready' && destination.location
      ? planDeparture(
          destination.location,
          getRouteMinutes(routeOption.route),
          now,
          origin?.landingAt,
        )
      : null;

  function renderStatus(): ReactNode {
    switch (option.status) {
      case 'ready':
        return (
          <RouteSummary
            route={option.route}
            plan={getPlan(option)}
            remoteDistanceMeters={remoteDistanceMeters}
          />
        );
      case 'loading':
        return <RouteSummarySkeleton />;
      case 'error':
        return (
          <RouteNotice
            icon="alert-circle"
            tone="error"
            title={t('route.errorTitle')}
            message={getErrorMessage(option.error)}
          />
        );
      default:
        return (
          <RouteNotice
            {...NOTICES[option.status]}
            title={t(`route.notice.${option.status}.title`)}
            message={t(`route.notice.${option.status}.message`)}
          />
        );
    }
  }

  function openNavigation(): void {
    // Given a fixed start, a maps app shows a preview in place of turn-by-turn navigation.
    const fixedOrigin = origin && origin.kind !== 'position' ? origin.coordinates : null;
    openDirections({ origin: fixedOrigin, destination: destination.coordinates, mode });
  }

  function bookTaxi(pickup: RouteOrigin): void {
    navigation.navigate('TaxiBooking', {
      tripId,
      // The name is stored with the booking, where "Your location" would not stay true.
      pickup: toTaxiStop({ ...pickup, name: pickup.name ?? t('map.chosenLocation') }),
      dropOff: toTaxiStop(destination),
      pickupAt: suggestRoutePickupAt(pickup, getPlan(options.driving)),
    });
  }

  const hasModes = option.status !== 'offline' && option.status !== 'arrived';
  const canBookTaxi =
    hasModes &&
    isOnline &&
    option.status !== 'error' &&
    origin !== null &&
    isInLocalArea(origin.coordinates, destination.coordinates);

  return (
    <>
      {!isOnline && option.status === 'ready' && (
        <Banner
          size="compact"
          icon={NOTICES.offline.icon}
          title={t('route.notice.offline.earlierRoute')}
        />
      )}
      {hasModes && <ModeSelector options={options} value={mode} onChange={onModeChange} />}
      {renderStatus()}
      <View style={styles.actions}>
        {option.status === 'error' && (
          <Button
            icon="refresh"
            label={t('common.retry')}
            style={styles.action}
            onPress={option.retry}
          />
        )}
        <Button
          icon={option.status === 'error' ? undefined : 'navigate'}
          variant={option.status === 'error' ? 'secondary' : 'primary'}
          label={t('map.openInMaps')}
          style={styles.mainAction}
          onPress={openNavigation}
        />
        {canBookTaxi && (
          <Button
            variant="secondary"
            label={t('route.bookTaxi')}
            style={styles.action}
            onPress={() => bookTaxi(origin)}
          />
        )}
      </View>
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
  mainAction: { flexGrow: 5 },
}));
