import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { TravelMode } from '../../domain/map/mapsLinks';
import type { PinnedDestination } from '../../domain/map/routePlanning';
import { useRouteOptions } from '../../hooks/useRouteOptions';
import { useRouteOrigin } from '../../hooks/useRouteOrigin';
import { useIsOnline } from '../../hooks/useSyncStatus';
import { createStyles, spacing } from '../../theme';
import { BackButton, Screen } from '../ui';
import { OriginChooser } from './OriginChooser';
import { RouteEndpointsCard } from './RouteEndpointsCard';
import { RouteMap } from './RouteMap';
import { RoutePanel } from './RoutePanel';
import { RouteResult } from './RouteResult';

const HEADER_HEIGHT = 104;
const ESTIMATED_PANEL_HEIGHT = 260;
/** On a small screen, the rest of the panel is pulled up rather than covering the route. */
const MAX_PANEL_FRACTION = 0.5;

interface RoutePlannerProps {
  tripId: string;
  destination: PinnedDestination;
  onSwitchDestination: (() => void) | undefined;
}

export function RoutePlanner({
  tripId,
  destination,
  onSwitchDestination,
}: RoutePlannerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const isOnline = useIsOnline();
  const [contentHeight, setContentHeight] = useState(ESTIMATED_PANEL_HEIGHT);
  const [mode, setMode] = useState<TravelMode>('driving');
  const [isChangingOrigin, setIsChangingOrigin] = useState(false);

  const { origin, remoteDistanceMeters, position, chooseOrigin, choosePosition } = useRouteOrigin(
    destination.coordinates,
    destination.previous,
  );
  const options = useRouteOptions(origin?.coordinates ?? null, destination.coordinates);
  const option = options[mode];
  const route = option.status === 'ready' ? option.route : null;

  const isLocating = position.status === 'locating';
  const isChoosingOrigin = isOnline && (isChangingOrigin || (!origin && !isLocating));
  const headerBottom = insets.top + HEADER_HEIGHT;
  const panelHeight =
    route && !isChoosingOrigin
      ? Math.min(contentHeight, windowHeight * MAX_PANEL_FRACTION)
      : contentHeight;

  function getOriginName(): string {
    if (origin) return origin.name ?? t('map.yourLocation');
    return isLocating ? t('route.origin.locating') : t('route.origin.missing');
  }

  return (
    <Screen>
      <RouteMap
        origin={origin}
        destination={destination}
        route={route}
        padding={{ top: headerBottom, right: spacing.sm, bottom: panelHeight, left: spacing.sm }}
      />
      <View style={[styles.header, { top: insets.top + spacing.sm }]}>
        <BackButton isFloating />
        <RouteEndpointsCard
          originName={getOriginName()}
          isOriginPosition={origin ? origin.kind === 'position' : isLocating}
          destination={destination}
          onOriginPress={isOnline ? () => setIsChangingOrigin(true) : undefined}
          onDestinationPress={onSwitchDestination}
        />
      </View>
      <RoutePanel
        height={panelHeight}
        maxHeight={windowHeight - headerBottom - spacing.sm}
        onContentHeight={setContentHeight}
        steps={route && !isChoosingOrigin ? route.steps : []}
      >
        {isChoosingOrigin ? (
          <OriginChooser
            tripId={tripId}
            destination={destination}
            positionStatus={position.status}
            onChoose={(chosenOrigin) => {
              chooseOrigin(chosenOrigin);
              setIsChangingOrigin(false);
            }}
            onChoosePosition={async () => setIsChangingOrigin(!(await choosePosition()))}
            onCancel={origin ? () => setIsChangingOrigin(false) : undefined}
          />
        ) : (
          <RouteResult
            tripId={tripId}
            origin={origin}
            destination={destination}
            options={options}
            mode={mode}
            onModeChange={setMode}
            remoteDistanceMeters={remoteDistanceMeters}
          />
        )}
      </RoutePanel>
    </Screen>
  );
}

const useStyles = createStyles(() => ({
  header: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
}));
