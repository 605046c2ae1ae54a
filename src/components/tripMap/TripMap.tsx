import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { SegmentLocation } from '../../domain/map/segmentLocations';
import type { MapSuggestion } from '../../domain/map/tripMap';
import { SUGGESTION_ID, type TripMapTarget } from '../../domain/map/tripMapOpening';
import type { Trip } from '../../domain/models';
import { useCurrentPosition } from '../../hooks/useCurrentPosition';
import { useSettings } from '../../hooks/useSettings';
import { useTripMap } from '../../hooks/useTripMap';
import { useTripMapMarkers } from '../../hooks/useTripMapMarkers';
import { createStyles, sizes, spacing } from '../../theme';
import { MAP_FAILURE_ICONS } from '../map/MapFailureNotice';
import { MapSurface } from '../map/MapSurface';
import { BackButton, Banner, Screen, useContentStyle } from '../ui';
import { CardCarousel } from './CardCarousel';
import { DayChips } from './DayChips';
import { LocationCard } from './LocationCard';
import { MapControls } from './MapControls';
import { SuggestionMapCard } from './SuggestionMapCard';

const ESTIMATED_CAROUSEL_HEIGHT = 194;

type CardItem = SegmentLocation | { id: typeof SUGGESTION_ID; suggestion: MapSuggestion };

/** Every location of a trip as pins and cards that select each other. */
export function TripMap({ trip, target }: { trip: Trip; target: TripMapTarget }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const listStyle = useContentStyle();
  const isFocused = useIsFocused();
  const isSatellite = useSettings((settings) => settings.isSatellite);
  const [carouselHeight, setCarouselHeight] = useState(ESTIMATED_CAROUSEL_HEIGHT);

  const { suggestion } = target;
  const { position, requestPosition } = useCurrentPosition();
  const userPosition = position.status === 'available' ? position.coordinates : null;
  const map = useTripMap(trip, target);
  const overlays = useTripMapMarkers(map, suggestion, userPosition);
  const cardItems = useMemo<CardItem[]>(
    () => (suggestion ? [{ id: SUGGESTION_ID, suggestion }, ...map.locations] : map.locations),
    [suggestion, map.locations],
  );

  function renderCard(item: CardItem, { hasMap }: { hasMap: boolean }): ReactElement {
    if ('suggestion' in item) {
      return (
        <SuggestionMapCard trip={trip} suggestion={item.suggestion} userPosition={userPosition} />
      );
    }
    return (
      <LocationCard
        location={item}
        userPosition={userPosition}
        group={hasMap ? map.groupsByLocationId.get(item.id) : undefined}
        onNextInGroup={map.selectMarker}
      />
    );
  }

  const headerBottom = insets.top + sizes.header;
  // The carousel's own bottom padding already clears part of the home indicator.
  const footerOffset = Math.max(0, insets.bottom - spacing.lg);

  return (
    <Screen>
      <MapSurface
        {...overlays}
        isInteractive
        isSatellite={isSatellite}
        viewport={map.viewport}
        padding={{
          top: headerBottom,
          right: sizes.touchTarget,
          bottom: footerOffset + carouselHeight,
          left: spacing.lg,
        }}
        onMarkerPress={map.selectMarker}
        onCameraSettle={(_center, zoom) => map.updateZoom(zoom)}
        renderFallback={(failure) => (
          <View style={[styles.fallback, { paddingTop: headerBottom }]}>
            <FlatList
              data={cardItems}
              keyExtractor={({ id }) => id}
              contentContainerStyle={listStyle}
              ListHeaderComponent={
                <Banner
                  size="compact"
                  icon={MAP_FAILURE_ICONS[failure]}
                  title={t(`map.failure.${failure}`)}
                />
              }
              renderItem={({ item }) => renderCard(item, { hasMap: false })}
            />
          </View>
        )}
      >
        {isFocused && isSatellite && <StatusBar style="light" />}
        <View style={[styles.footer, { bottom: footerOffset }]}>
          <MapControls
            isLocating={position.status === 'locating'}
            requestPosition={requestPosition}
            onPosition={map.showPosition}
            onShowAll={map.showAll}
          />
          {/* Keeps the greatest height: a shorter card must not refit the camera. */}
          <View
            style={{ minHeight: carouselHeight }}
            onLayout={({ nativeEvent: { layout } }) =>
              setCarouselHeight((height) => Math.max(height, layout.height))
            }
          >
            <CardCarousel
              items={cardItems}
              selectedId={map.selectedId}
              onSelect={map.selectCard}
              renderCard={(item) => renderCard(item, { hasMap: true })}
            />
          </View>
        </View>
      </MapSurface>
      <View style={[styles.header, { top: insets.top + spacing.sm }]}>
        <BackButton isFloating />
        {map.dates.length > 1 && (
          <DayChips dates={map.dates} selectedDate={map.date} onSelect={map.selectDate} />
        )}
      </View>
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: {
    position: 'absolute',
    left: spacing.gutter,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  footer: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
  fallback: { flex: 1, backgroundColor: colors.background },
}));
