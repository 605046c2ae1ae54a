import { useState } from 'react';

import type { Segment, Trip } from '../domain/models';
import type { RejectedEdit } from '../domain/sync/edits';
import { useAppRuntime } from '../stores/AppRuntimeProvider';

/** Read once, because saving the draft removes the rejected edit. */
function useRejectedEdit(editId: string | undefined): RejectedEdit | undefined {
  const { store } = useAppRuntime().itinerary;
  return useState(() => store.getState().rejectedEdits.find(({ id }) => id === editId))[0];
}

/** The trip as the user typed it. Save it under its own `id`. */
export function useRejectedTrip(rejectedEditId: string | undefined): Trip | undefined {
  const edit = useRejectedEdit(rejectedEditId);
  return edit?.recordType === 'trip' ? edit.record : undefined;
}

/** The segment as the user typed it. Save it under its own `id`. */
export function useRejectedSegment(rejectedEditId: string | undefined): Segment | undefined {
  const edit = useRejectedEdit(rejectedEditId);
  return edit?.recordType === 'segment' ? edit.record : undefined;
}
