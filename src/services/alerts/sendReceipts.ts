import type { Records } from '../../domain/sync/records';
import { unwrapResponse, type ApiClient } from '../api/apiClient';
import type { AlertLedger } from './AlertLedger';

const MAX_IDS_PER_REQUEST = 1000;

/** Tells the server which alerts were displayed and read. Rejects with an ApiError. */
export async function sendReceipts(
  api: ApiClient,
  ledger: AlertLedger,
  { notifications }: Records,
): Promise<void> {
  const acknowledgedIds = ledger.data.unsentAcknowledgementIds.slice(0, MAX_IDS_PER_REQUEST);
  if (acknowledgedIds.length > 0) {
    const body = { ids: acknowledgedIds };
    await unwrapResponse(api.POST('/notifications/acknowledgements', { body }));
    await ledger.update({
      unsentAcknowledgementIds: ledger.data.unsentAcknowledgementIds.slice(acknowledgedIds.length),
    });
  }

  // An id stays until its record shows the read, so that the unread mark never comes back.
  const readIds = ledger.data.unsentReadIds.filter((id) => notifications[id]?.readAt === null);
  if (readIds.length < ledger.data.unsentReadIds.length) {
    await ledger.update({ unsentReadIds: readIds });
  }
  if (readIds.length > 0 && !ledger.isClosed) {
    const body = { ids: readIds.slice(0, MAX_IDS_PER_REQUEST) };
    await unwrapResponse(api.POST('/notifications/reads', { body }));
  }
}
