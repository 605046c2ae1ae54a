import { useCallback, useMemo, useState } from 'react';

import { ZOOM, type Viewport } from '../domain/map/camera';
import { isInLocalArea, type Coordinates } from '../domain/map/geometry';
import { isPinned, type SegmentLocation } from '../domain/map/segmentLocations';
import {
  createAreaViewport,
  findInitialLocation,
  getNextInGroup,
  groupLocations,
  isLocationOnDate,
  listLocationDates,
  listTripLocations,
  type LocationGroup,
} from '../domain/map/tripMap';
import { getOpeningView, SUGGESTION_ID, type TripMapTarget } from '../domain/map/tripMapOpening';
import type { Trip } from '../domain/models';
import type { LocalDate } from '../domain/time';
import { getTripCoordinates } from '../domain/trips/destination';
import { useTripSegments } from './useItinerary';

export interface TripMapState {
  dates: LocalDate[];
  /** Null shows every day. */
  date: LocalDate | null;
  /** The locations of `date`, in chronological order. */
  locations: SegmentLocation[];
  groups: LocationGroup[];
  groupsByLocationId: Map<string, LocationGroup>;
  /** A location's id, or `SUGGESTION_ID`. */
  selectedId: string | null;
  viewport: Viewport | null;
  selectDate: (date: LocalDate | null) => void;
  /** Selects a card and moves the camera to its pin. */
  selectCard: (id: string) => void;
  /** Selects the marker's location, or its next one. Moves the camera only if it is zoomed out. */
  selectMarker: (markerId: string) => void;
  showAll: () => void;
  showPosition: (position: Coordinates) => void;
  updateZoom: (zoom: number) => void;
}

/** The day filter, selection and camera of a trip's full-screen map. */
export function useTripMap(trip: Trip, target: TripMapTarget): TripMapState {
  const { suggestion } = target;
  const segments = useTripSegments(trip.id);
  const allLocations = useMemo(() => listTripLocations(segments), [segments]);
  const dates = useMemo(() => listLocationDates(trip, allLocations), [trip, allLocations]);

  const [openingView] = useState(() => getOpeningView(trip, allLocations, target, Date.now()));
  const [chosenId, setChosenId] = useState(openingView.selectedId);
  const [chosenViewport, setViewport] = useState(openingView.viewport);
  const [chosenDate, setChosenDate] = useState<LocalDate | null>(null);
  const [isZoomedOut, setIsZoomedOut] = useState(false);

  // An edit can remove the chosen day or location while the map is open.
  const date = chosenDate !== null && dates.includes(chosenDate) ? chosenDate : null;
  const locations = useMemo(() => filterByDate(allLocations, date), [allLocations, date]);
  const selectedLocation = locations.find(({ id }) => id === chosenId) ?? locations[0];
  const selectedId = chosenId === SUGGESTION_ID ? chosenId : (selectedLocation?.id ?? null);
  const selectedPosition = getPosition(selectedId);

  const groups = useMemo(
    () => groupLocations(locations, { isZoomedOut }),
    [locations, isZoomedOut],
  );
  const groupsByLocationId = useMemo(
    () => new Map(groups.flatMap((group) => group.locations.map(({ id }) => [id, group] as const))),
    [groups],
  );
  const fullViewport = useMemo(() => {
    const points = locations.filter(isPinned).map((location) => location.coordinates);
    if (suggestion) points.push(suggestion);
    return points.length > 0 ? { points, maxZoom: ZOOM.district } : null;
  }, [locations, suggestion]);

  function getPosition(id: string | null): Coordinates | null {
    if (id === SUGGESTION_ID) return suggestion ?? null;
    return locations.find((location) => location.id === id)?.coordinates ?? null;
  }

  function selectDate(newDate: LocalDate | null): void {
    const dayLocations = filterByDate(allLocations, newDate);
    const destination = getTripCoordinates(trip);
    const location = findInitialLocation(dayLocations, destination, Date.now());
    setChosenDate(newDate);
    setChosenId(location?.id ?? null);
    if (location && isPinned(location)) {
      setViewport(createAreaViewport(location.coordinates, dayLocations));
    }
  }

  function selectCard(id: string): void {
    const position = getPosition(id);
    setChosenId(id);
    if (position) setViewport({ points: [position], maxZoom: ZOOM.district });
  }

  const selectMarker = useCallback(
    (markerId: string) => {
      const group = groupsByLocationId.get(markerId);
      if (group) setChosenId((currentId) => getNextInGroup(group, currentId).id);
      else if (markerId === SUGGESTION_ID) setChosenId(markerId);
      if (group && isZoomedOut) setViewport(createAreaViewport(group.position, group.locations));
    },
    [groupsByLocationId, isZoomedOut],
  );

  function showPosition(position: Coordinates): void {
    const isSelectionNearby = selectedPosition && isInLocalArea(position, selectedPosition);
    setViewport({ points: isSelectionNearby ? [position, selectedPosition] : [position] });
  }

  return {
    dates,
    date,
    locations,
    groups,
    groupsByLocationId,
    selectedId,
    viewport: chosenViewport ?? fullViewport,
    selectDate,
    selectCard,
    selectMarker,
    showAll: () => fullViewport && setViewport({ ...fullViewport }),
    showPosition,
    updateZoom: (zoom) => setIsZoomedOut(zoom < ZOOM.region),
  };
}

function filterByDate(locations: SegmentLocation[], date: LocalDate | null): SegmentLocation[] {
  return date ? locations.filter((location) => isLocationOnDate(location, date)) : locations;
}
