import { useMemo, useState } from 'react';

import { calculateDistanceMeters, type Coordinates } from '../domain/map/geometry';
import {
  chooseDefaultOrigin,
  createPositionOrigin,
  type RouteOrigin,
} from '../domain/map/routePlanning';
import type { PinnedLocation } from '../domain/map/segmentLocations';
import { useCurrentPosition, type PositionState } from './useCurrentPosition';

export interface RouteOriginState {
  /** Null while the position is pending or cannot be read, until the user chooses a start. */
  origin: RouteOrigin | null;
  /** The user's distance, if the route starts from `previous` only because of it. */
  remoteDistanceMeters: number | null;
  position: PositionState;
  chooseOrigin: (origin: RouteOrigin) => void;
  /** Starts from the device's position. Resolves to false if that cannot be read. */
  choosePosition: () => Promise<boolean>;
}

export function useRouteOrigin(
  destination: Coordinates,
  previous: PinnedLocation | null,
): RouteOriginState {
  const { position, requestPosition } = useCurrentPosition({ shouldPrompt: true });
  const [choice, setChoice] = useState<RouteOrigin | 'position' | null>(null);
  const coordinates = position.status === 'available' ? position.coordinates : null;

  const origin = useMemo(() => {
    if (choice !== null && choice !== 'position') return choice;
    if (!coordinates) return null;
    return choice === 'position'
      ? createPositionOrigin(coordinates)
      : chooseDefaultOrigin(coordinates, previous, destination);
  }, [choice, coordinates, previous, destination]);

  async function choosePosition(): Promise<boolean> {
    const isAvailable = (await requestPosition()).status === 'available';
    if (isAvailable) setChoice('position');
    return isAvailable;
  }

  const isDefaultRemote = choice === null && origin?.kind === 'previous';
  return {
    origin,
    remoteDistanceMeters:
      coordinates && isDefaultRemote ? calculateDistanceMeters(coordinates, destination) : null,
    position,
    chooseOrigin: setChoice,
    choosePosition,
  };
}
