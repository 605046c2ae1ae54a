import { toEpochMs } from '../../domain/time';
import { unwrapResponse, type ApiClient } from '../api/apiClient';
import { isApiError } from '../api/ApiError';
import type { Replica } from './Replica';

function fetchPage(api: ApiClient, cursor: string | null) {
  return unwrapResponse(api.GET('/sync', { params: { query: { cursor: cursor ?? undefined } } }));
}

/** Applies all pages at once, so that no screen sees a segment before its trip. */
async function pullFromCursor(api: ApiClient, replica: Replica, cursor: string | null) {
  const sentAt = replica.getDeviceTime();
  let page = await fetchPage(api, cursor);
  const receivedAt = replica.getDeviceTime();
  const clockSample = { sentAt, receivedAt, serverTime: toEpochMs(page.serverTime) };

  const pages = [page];
  while (page.hasMore && !replica.isClosed) {
    page = await fetchPage(api, page.cursor);
    pages.push(page);
  }
  await replica.applyPull({ pages, isComplete: cursor === null, cursor: page.cursor, clockSample });
}

export async function pullChanges(api: ApiClient, replica: Replica): Promise<void> {
  try {
    await pullFromCursor(api, replica, replica.cursor);
  } catch (error) {
    // The server was restored from a backup that predates the cursor.
    if (!isApiError(error, 'cursor_expired')) throw error;
    await pullFromCursor(api, replica, null);
  }
}
