import { unwrapResponse, type ApiClient } from '../api/apiClient';
import type { Replica } from './Replica';
import type { Checkpoint } from './storedFormats';

function fetchPage(api: ApiClient, cursor: Checkpoint['cursor']) {
  return unwrapResponse(api.GET('/sync', { params: { query: { cursor: cursor ?? undefined } } }));
}

/** Applies all pages at once, so that no screen sees a segment before its trip. */
export async function pullChanges(api: ApiClient, replica: Replica): Promise<void> {
  const isComplete = replica.cursor === null;
  let page = await fetchPage(api, replica.cursor);
  const pages = [page];
  while (page.hasMore && !replica.isClosed) {
    page = await fetchPage(api, page.cursor);
    pages.push(page);
  }
  const receivedAt = replica.getDeviceTime();
  await replica.applyPull({
    pages,
    isComplete,
    checkpoint: {
      cursor: page.cursor,
      lastSyncedAt: receivedAt,
      clockOffsetMs: Date.parse(page.serverTime) - receivedAt,
    },
  });
}
