import { skipToken, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import type { OfferList, OfferSearch } from '../../domain/booking/offers';
import { MINUTE_MS } from '../../domain/time';
import { fetchOffers } from '../../services/api/offers';
import { useApi } from '../useApi';
import { useIsOnline } from '../useSyncStatus';

const STALE_TIME_MS = 5 * MINUTE_MS;

const getOffersKey = (search: OfferSearch | null) => ['offers', search];
const getPriceChangeKey = (search: OfferSearch | null) => ['priceChange', search];

/** Stays pending, without a request, while offline or while `search` is null. */
export function useOffers(search: OfferSearch | null): UseQueryResult<OfferList> {
  const api = useApi();
  return useQuery({
    queryKey: getOffersKey(search),
    queryFn: search ? ({ signal }) => fetchOffers(api, search, signal) : skipToken,
    enabled: useIsOnline(),
    staleTime: STALE_TIME_MS,
  });
}

/** True once an offer of `search` has expired at checkout, for as long as its results are shown. */
export function useHasPriceChanged(search: OfferSearch): boolean {
  const { data } = useQuery<boolean>({
    queryKey: getPriceChangeKey(search),
    queryFn: skipToken,
    gcTime: 0,
  });
  return data ?? false;
}

/** Returns the function that tells the results of `search` whether checkout found an offer expired. */
export function useOfferExpiryReport(search: OfferSearch): (hasExpired: boolean) => void {
  const queryClient = useQueryClient();
  return (hasExpired) => {
    queryClient.setQueryData(getPriceChangeKey(search), hasExpired);
    if (hasExpired) void queryClient.resetQueries({ queryKey: getOffersKey(search) });
  };
}
