import type { Edit, Rejection } from '../../domain/sync/edits';
import type { RecordChanges } from '../../domain/sync/records';
import { unwrapResponse, type ApiClient } from '../api/apiClient';
import { isApiError, type ApiError } from '../api/ApiError';
import type { Replica } from './Replica';

async function sendDeletion(api: ApiClient, edit: Edit): Promise<RecordChanges> {
  const { id, updatedAt } = edit.record;
  const params = { path: { id }, query: { updatedAt } };
  const path = edit.recordType === 'trip' ? '/trips/{id}' : '/segments/{id}';
  await unwrapResponse(api.DELETE(path, { params })).catch((error: unknown) => {
    const isAlreadyDeleted = isApiError(error) && error.isRefusal && error.isMissingResource;
    if (!isAlreadyDeleted) throw error;
  });
  return edit.recordType === 'trip' ? { deletedTripIds: [id] } : { deletedSegmentIds: [id] };
}

async function sendEdit(api: ApiClient, edit: Edit): Promise<RecordChanges> {
  if (edit.operation === 'delete') return sendDeletion(api, edit);
  const params = { path: { id: edit.record.id } };
  if (edit.recordType === 'trip') {
    const request =
      edit.operation === 'create'
        ? api.POST('/trips', { body: edit.record })
        : api.PUT('/trips/{id}', { params, body: edit.record });
    return { trips: [await unwrapResponse(request)] };
  }
  const request =
    edit.operation === 'create'
      ? api.POST('/segments', { body: edit.record })
      : api.PUT('/segments/{id}', { params, body: edit.record });
  return { segments: [await unwrapResponse(request)] };
}

function getRejection(error: ApiError): Rejection {
  const code = Object.values(error.fields)[0] ?? error.code;
  if (error.isMissingResource) return { reason: 'deleted', code };
  return { reason: error.status === 409 ? 'conflict' : 'invalid', code };
}

/** Sends the pending edits in order, one in flight. Rejects at the first that needs a retry. */
export async function pushEdits(api: ApiClient, replica: Replica): Promise<void> {
  for (let edit = replica.nextPendingEdit; edit; edit = replica.nextPendingEdit) {
    try {
      await replica.confirmEdit(edit, await sendEdit(api, edit));
    } catch (error) {
      if (!isApiError(error) || !error.isRefusal) throw error;
      await replica.rejectEdit(edit, getRejection(error));
    }
  }
}
