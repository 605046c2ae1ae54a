import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Coordinates } from '../domain/map/geometry';
import type { MapLine, MapMarker } from '../domain/map/overlays';
import { createSegmentLines } from '../domain/map/segmentMap';
import type { MapSuggestion } from '../domain/map/tripMap';
import { SUGGESTION_ID } from '../domain/map/tripMapOpening';
import type { TripMapState } from './useTripMap';

interface TripMapOverlays {
  markers: MapMarker[];
  selectedMarkerId: string | undefined;
  lines: MapLine[];
}

/** Each marker keeps its identity across selections, so the map redraws only what changed. */
export function useTripMapMarkers(
  { groups, groupsByLocationId, selectedId }: TripMapState,
  suggestion: MapSuggestion | undefined,
  userPosition: Coordinates | null,
): TripMapOverlays {
  const { t } = useTranslation();
  const selectedGroup = selectedId ? groupsByLocationId.get(selectedId) : undefined;
  const selectedSegment = selectedGroup?.locations.find(({ id }) => id === selectedId)?.segment;

  const groupMarkers = useMemo(
    () =>
      groups.map(({ id, position, primary, locations }): MapMarker => {
        const { name, segment } = primary;
        const count = locations.length;
        const label = count > 1 ? t('map.trip.groupLabel', { name, count }) : name;
        return { id, position, icon: segment.type, label, count };
      }),
    [groups, t],
  );

  const extraMarkers = useMemo(() => {
    const markers: MapMarker[] = [];
    if (suggestion) {
      markers.push({
        id: SUGGESTION_ID,
        position: suggestion,
        icon: 'suggestion',
        label: suggestion.title,
      });
    }
    if (userPosition) {
      markers.push({
        id: 'user',
        position: userPosition,
        icon: 'user',
        label: t('map.yourLocation'),
      });
    }
    return markers;
  }, [suggestion, userPosition, t]);

  const markers = useMemo(
    () => [
      // A shared marker takes the icon of whichever of its items is selected.
      ...groupMarkers.map((marker) =>
        selectedSegment && marker.id === selectedGroup?.id
          ? { ...marker, icon: selectedSegment.type }
          : marker,
      ),
      ...extraMarkers,
    ],
    [groupMarkers, extraMarkers, selectedGroup, selectedSegment],
  );

  const lines = useMemo(
    () => (selectedSegment ? createSegmentLines(selectedSegment) : []),
    [selectedSegment],
  );

  return {
    markers,
    selectedMarkerId: selectedId === SUGGESTION_ID ? SUGGESTION_ID : selectedGroup?.id,
    lines,
  };
}
