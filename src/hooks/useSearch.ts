import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useDebounce } from 'use-debounce';

import { collapseWhitespace } from '../domain/text';
import { MINUTE_MS } from '../domain/time';
import { useIsOnline } from './useSyncStatus';

const DEBOUNCE_MS = 200;
const STALE_TIME_MS = 10 * MINUTE_MS;

export type SearchStatus = 'idle' | 'offline' | 'loading' | 'error' | 'ready';

export interface Search<Item> {
  text: string;
  setText: (text: string) => void;
  /** `text` without surplus whitespace. */
  query: string;
  status: SearchStatus;
  /** While `status` is `loading`, the items of the query that the user is extending or shortening. */
  items: readonly Item[];
  retry: () => void;
}

interface SearchOptions<Item> {
  /** Everything besides the query on which the result depends. */
  queryKey: readonly unknown[];
  fetchItems: (query: string, signal: AbortSignal) => Promise<{ items: Item[] }>;
  initialText?: string;
}

/** Searches as the user types. Each query has its own cache entry, so a late reply never shows. */
export function useSearch<Item>({
  queryKey,
  fetchItems,
  initialText = '',
}: SearchOptions<Item>): Search<Item> {
  const isOnline = useIsOnline();
  const [text, setText] = useState(initialText);
  const query = collapseWhitespace(text);
  const [debouncedQuery] = useDebounce(query, DEBOUNCE_MS);
  const result = useQuery({
    queryKey: [...queryKey, debouncedQuery],
    queryFn: async ({ signal }) => ({
      query: debouncedQuery,
      ...(await fetchItems(debouncedQuery, signal)),
    }),
    enabled: isOnline && debouncedQuery !== '',
    placeholderData: keepPreviousData,
    staleTime: STALE_TIME_MS,
  });

  function getStatus(): SearchStatus {
    if (!isOnline) return 'offline';
    if (query === '') return 'idle';
    if (query !== debouncedQuery || result.isFetching) return 'loading';
    return result.isError ? 'error' : 'ready';
  }

  const status = getStatus();
  const { data } = result;
  const isSameSearch = data && (query.startsWith(data.query) || data.query.startsWith(query));
  const hasItems = isSameSearch && (status === 'loading' || status === 'ready');
  return {
    text,
    setText,
    query,
    status,
    items: hasItems ? data.items : [],
    retry: () => void result.refetch(),
  };
}
