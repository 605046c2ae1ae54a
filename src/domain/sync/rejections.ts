import type { Segment } from '../models';
import { isEditInTrip, isRejectedEdit, type Edit, type Rejection } from './edits';

/** Whether `edit` cannot succeed once the server has refused `refusedEdit`. */
function isDependentEdit(edit: Edit, refusedEdit: Edit, rejection: Rejection): boolean {
  // A conflict on a create means that an earlier attempt succeeded, so the record exists.
  if (refusedEdit.operation !== 'create' || rejection.reason === 'conflict') return false;
  return edit.record.id === refusedEdit.record.id || isEditInTrip(edit, refusedEdit.record.id);
}

/** Marks `refusedEdit` and its dependent edits as rejected, keeping each record's last version. */
export function rejectEdit(edits: Edit[], refusedEdit: Edit, rejection: Rejection): Edit[] {
  const droppedEdits = edits.filter(
    (edit) =>
      edit.id === refusedEdit.id ||
      (!isRejectedEdit(edit) && isDependentEdit(edit, refusedEdit, rejection)),
  );
  const lastEditsByRecordId = new Map(droppedEdits.map((edit) => [edit.record.id, edit]));
  // The user has since deleted a record that the server never stored: nothing is left to report.
  const isWithdrawn = (recordId: string) =>
    refusedEdit.operation === 'create' && lastEditsByRecordId.get(recordId)?.operation === 'delete';

  return edits.flatMap((edit): Edit[] => {
    const lastEdit = lastEditsByRecordId.get(edit.record.id);
    if (!lastEdit || edit.sequence > lastEdit.sequence) return [edit];
    if (edit !== lastEdit || isWithdrawn(edit.record.id) || isWithdrawn(refusedEdit.record.id))
      return [];
    const reason = edit.record.id === refusedEdit.record.id ? rejection.reason : 'tripRejected';
    return [{ ...edit, rejection: { ...rejection, reason } }];
  });
}

/** Removes `acceptedEdit`, and the earlier rejected versions of its record, which it replaces. */
export function removeAcceptedEdit(edits: Edit[], acceptedEdit: Edit): Edit[] {
  return edits.filter(
    ({ record, sequence }) =>
      record.id !== acceptedEdit.record.id || sequence > acceptedEdit.sequence,
  );
}

function isDroppedWithTrip(edit: Edit, tripId: string): boolean {
  return edit.rejection?.reason === 'tripRejected' && isEditInTrip(edit, tripId);
}

/** The segments that were dropped with the refused creation of the trip `tripId`. */
export function findDroppedSegments(edits: Edit[], tripId: string): Segment[] {
  return edits.flatMap((edit) =>
    edit.recordType === 'segment' && isDroppedWithTrip(edit, tripId) ? [edit.record] : [],
  );
}

/** Removes the rejected edits of the record `recordId`, with the edits that they dropped. */
export function removeRejectedEdits(edits: Edit[], recordId: string): Edit[] {
  return edits.filter(
    (edit) =>
      !(edit.rejection && edit.record.id === recordId) && !isDroppedWithTrip(edit, recordId),
  );
}
