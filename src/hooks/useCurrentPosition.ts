import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { PositionResult } from '../platform/location/locationService';
import { usePlatform } from '../platform/PlatformContext';

export type PositionState = PositionResult | { status: 'idle' } | { status: 'locating' };

interface CurrentPosition {
  position: PositionState;
  /** Prompts for the permission if necessary. */
  requestPosition: () => Promise<PositionResult>;
}

/**
 * Reads the position on mount and on each return to the app, for example from Settings.
 * Only a mount with `shouldPrompt`, or `requestPosition`, asks for the permission.
 */
export function useCurrentPosition({ shouldPrompt = false } = {}): CurrentPosition {
  const { location } = usePlatform();
  const [result, setResult] = useState<PositionResult | null>(null);
  const [isRequested, setIsRequested] = useState(false);

  const requestPosition = useCallback(async () => {
    setIsRequested(true);
    const newResult = await location.requestPosition();
    setResult(newResult);
    setIsRequested(false);
    return newResult;
  }, [location]);

  useEffect(() => {
    async function refreshIfPermitted(): Promise<void> {
      if (!(await location.hasPermission())) return;
      const newResult = await location.requestPosition();
      if (newResult.status === 'available') setResult(newResult);
    }
    if (shouldPrompt) void location.requestPosition().then(setResult);
    else void refreshIfPermitted();

    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refreshIfPermitted();
    });
    return () => subscription.remove();
  }, [location, shouldPrompt]);

  function getPosition(): PositionState {
    if (result?.status === 'available') return result;
    if (isRequested) return { status: 'locating' };
    return result ?? { status: shouldPrompt ? 'locating' : 'idle' };
  }

  return { position: getPosition(), requestPosition };
}
