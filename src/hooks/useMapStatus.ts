import { useCallback, useEffect, useState } from 'react';

import { usePlatform } from '../platform/PlatformContext';
import { useIsOnline } from './useSyncStatus';

export type MapFailure = 'unavailable' | 'offline' | 'timeout' | 'noPosition';
export type MapStatus = 'loading' | 'ready' | MapFailure;

export const MAP_LOAD_TIMEOUT_MS = 10_000;

/** A map reports no errors, so failure is inferred. One that has loaded stays usable offline. */
export function useMapStatus(hasPosition: boolean): { status: MapStatus; markLoaded: () => void } {
  const { isMapAvailable } = usePlatform();
  const isOnline = useIsOnline();
  const [loadState, setLoadState] = useState<'loading' | 'ready' | 'timeout'>('loading');
  const markLoaded = useCallback(() => setLoadState('ready'), []);

  function getStatus(): MapStatus {
    if (!hasPosition) return 'noPosition';
    if (!isMapAvailable) return 'unavailable';
    return isOnline || loadState === 'ready' ? loadState : 'offline';
  }
  const status = getStatus();

  useEffect(() => {
    if (status !== 'loading') return;
    const timer = setTimeout(() => setLoadState('timeout'), MAP_LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status]);

  return { status, markLoaded };
}
