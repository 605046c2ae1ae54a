import { useState } from 'react';

import type { Segment, Trip } from '../domain/models';
import { useSegment, useTrip } from './useItinerary';
import type { SegmentEditorParams } from './useOpenSegmentEditor';
import { useRejectedSegment } from './useRejectedDraft';

/**
 * Returns the records as they were when the editor opened, so that a sync that changes or deletes
 * them cannot discard what was typed.
 */
export function useInitialEditorRecords({
  tripId,
  segmentId,
  rejectedEditId,
}: SegmentEditorParams): { trip: Trip | undefined; segment: Segment | undefined } {
  const trip = useTrip(tripId);
  const savedSegment = useSegment(segmentId);
  const rejectedSegment = useRejectedSegment(rejectedEditId);
  const [records] = useState({ trip, segment: rejectedSegment ?? savedSegment });
  return records;
}
