import { useState } from 'react';

import { ZOOM, type Viewport } from '../domain/map/camera';
import type { Coordinates } from '../domain/map/geometry';
import type { AddressSelection } from '../domain/search/selections';
import { useTimeZoneAt } from './useTimeZoneAt';

export interface PinAdjustment {
  /** Has no coordinates until the user moves the map or chooses a search result. */
  selection: AddressSelection;
  viewport: Viewport | null;
  isDirty: boolean;
  movePin: (coordinates: Coordinates) => void;
  replaceSelection: (selection: AddressSelection) => void;
}

function createViewport(pin: Coordinates | null, areaCenter: Coordinates | null): Viewport | null {
  if (pin) return { points: [pin], maxZoom: ZOOM.building };
  return areaCenter && { points: [areaCenter], maxZoom: ZOOM.district };
}

/** `areaCenter` only centres the map while there is no pin; it never becomes the pin. */
export function usePinAdjustment(
  initialSelection: AddressSelection,
  areaCenter: Coordinates | null,
): PinAdjustment {
  const [state, setState] = useState(() => ({
    selection: initialSelection,
    viewport: createViewport(initialSelection.coordinates, areaCenter),
    isDirty: false,
  }));
  const { selection, isDirty } = state;
  const pinTimeZone = useTimeZoneAt(
    isDirty && selection.isPinManual ? selection.coordinates : null,
  );

  return {
    ...state,
    selection: { ...selection, timeZone: pinTimeZone ?? selection.timeZone },
    movePin: (coordinates) =>
      setState((current) => ({
        ...current,
        selection: { ...current.selection, coordinates, isPinManual: true },
        isDirty: true,
      })),
    replaceSelection: (nextSelection) =>
      setState({
        selection: nextSelection,
        viewport: createViewport(nextSelection.coordinates, areaCenter),
        isDirty: true,
      }),
  };
}
