import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  getActiveEndpoint,
  getSegmentLocation,
  isPinned,
  listSegmentLocations,
  needsManualPin,
} from '../../domain/map/segmentLocations';
import {
  createLocationMarker,
  createSegmentLines,
  createSegmentViewport,
  getDefaultFocus,
  type MapFocus,
} from '../../domain/map/segmentMap';
import type { Segment } from '../../domain/models';
import { useClockSelector } from '../../hooks/useNow';
import { createStyles, radii, sizes, spacing } from '../../theme';
import { Chip, IconButton } from '../ui';
import { getShortEndpointLabel } from './endpointLabel';
import { LocationFallbackCard } from './LocationFallbackCard';
import { MapSurface } from './MapSurface';

/** The height below the status bar. The fallback card may need more. */
export const SEGMENT_MAP_HEIGHT = 290;

/** Segment Detail's sheet covers the bottom of the map. */
const SHEET_OVERLAP = radii.sheet;
const CONTROLS_HEIGHT = sizes.touchTarget + spacing.md;

/** The map at the top of Segment Detail. */
export function SegmentMap({ segment }: { segment: Segment }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();

  const defaultFocus = useClockSelector((now) => getDefaultFocus(segment, now));
  const activeEndpoint = useClockSelector((now) => getActiveEndpoint(segment, now));
  const [chosenFocus, setChosenFocus] = useState<MapFocus | null>(null);
  const focus = chosenFocus ?? defaultFocus;

  const locations = useMemo(() => listSegmentLocations(segment), [segment]);
  const markers = useMemo(() => locations.filter(isPinned).map(createLocationMarker), [locations]);
  const lines = useMemo(() => createSegmentLines(segment), [segment]);
  const viewport = useMemo(() => createSegmentViewport(segment, focus), [segment, focus]);

  const unpinnedLocation = locations.find(needsManualPin);
  const focusedMarker =
    markers.length === 1 ? markers[0] : locations.find(({ endpoint }) => endpoint === focus);
  const bottom = SHEET_OVERLAP + (locations.length > 1 ? CONTROLS_HEIGHT : 0);
  // A pin stands above its position, so a single one needs a lower centre to look centred.
  const paddingTop = top + (focusedMarker ? sizes.header : 0);
  // An overview reaches up between the header's buttons, which must not cover a pin.
  const paddingSide = focusedMarker ? spacing.sm : sizes.touchTarget;

  function openTripMap(): void {
    navigation.navigate('TripMap', {
      tripId: segment.tripId,
      segmentId: segment.id,
      endpoint: focus === 'overview' ? undefined : focus,
    });
  }

  return (
    <View style={{ minHeight: top + SEGMENT_MAP_HEIGHT }}>
      <MapSurface
        viewport={viewport}
        padding={{ top: paddingTop, right: paddingSide, bottom, left: paddingSide }}
        markers={markers}
        selectedMarkerId={focusedMarker?.id}
        lines={lines}
        renderFallback={(failure) => (
          <View style={[styles.fallback, { paddingTop: top + sizes.header }]}>
            <LocationFallbackCard
              location={getSegmentLocation(segment, activeEndpoint)}
              failure={failure}
            />
          </View>
        )}
      >
        {/* The whole map is a shortcut for the expand button, which screen readers use. */}
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={openTripMap}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.controls}>
          <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.chipScroll}>
            {markers.length > 1 && (
              <View role="radiogroup" aria-label={t('map.focus')} style={styles.chips}>
                <Chip
                  isFloating
                  label={t('map.overview')}
                  isSelected={focus === 'overview'}
                  onPress={() => setChosenFocus('overview')}
                />
                {locations.map((location) => (
                  <Chip
                    key={location.id}
                    isFloating
                    label={getShortEndpointLabel(t, location)}
                    isSelected={focus === location.endpoint}
                    onPress={() => setChosenFocus(location.endpoint)}
                  />
                ))}
              </View>
            )}
            {unpinnedLocation && (
              <View style={styles.chips}>
                <Chip
                  isFloating
                  icon="location-outline"
                  label={t(`map.setEndpoint.${unpinnedLocation.endpoint}`)}
                  onPress={() =>
                    navigation.navigate('PinEditor', {
                      segmentId: segment.id,
                      endpoint: unpinnedLocation.endpoint,
                    })
                  }
                />
              </View>
            )}
          </ScrollView>
          <IconButton
            variant="floating"
            icon="expand"
            label={t('map.expand')}
            onPress={openTripMap}
          />
        </View>
      </MapSurface>
    </View>
  );
}

const useStyles = createStyles(() => ({
  fallback: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.gutter,
    paddingBottom: SHEET_OVERLAP + spacing.lg,
  },
  controls: {
    position: 'absolute',
    left: 0,
    right: spacing.gutter,
    bottom: SHEET_OVERLAP + spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  // A scroll view clips its content, so it is padded to leave room for the chips' shadows.
  chipScroll: { flexGrow: 0, marginVertical: -spacing.lg },
  chips: { flexDirection: 'row', gap: spacing.sm, padding: spacing.gutter },
}));
