import { useQuery } from '@tanstack/react-query';

import type { Capabilities } from '../domain/models';
import { HOUR_MS } from '../domain/time';
import { unwrapResponse } from '../services/api/apiClient';
import { useApi } from './useApi';

const STALE_TIME_MS = HOUR_MS;

/** What this server offers; undefined until it has answered. */
export function useCapabilities(): Capabilities | undefined {
  const api = useApi();
  return useQuery({
    queryKey: ['capabilities'],
    queryFn: () => unwrapResponse(api.GET('/capabilities')),
    staleTime: STALE_TIME_MS,
    gcTime: Infinity,
  }).data;
}
