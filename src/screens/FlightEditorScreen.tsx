import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FlightEditorForm } from '../components/flightEditor/FlightEditorForm';
import { MissingRecordScreen } from '../components/sync/MissingRecordScreen';
import { BackButton, ScreenHeader } from '../components/ui';
import { isFlightSegment } from '../domain/models';
import { useSegment, useTrip } from '../hooks/useItinerary';
import { useRejectedSegment } from '../hooks/useRejectedDraft';
import type { ScreenProps } from '../navigation/params';

export function FlightEditorScreen({ route }: ScreenProps<'FlightEditor'>): ReactNode {
  const { t } = useTranslation();
  const { tripId, segmentId, rejectedEditId } = route.params;
  const currentTrip = useTrip(tripId);
  const savedSegment = useSegment(segmentId);
  const rejectedSegment = useRejectedSegment(rejectedEditId);
  // Read once, so that a sync that changes or deletes the records cannot discard what was typed.
  const [{ trip, segment }] = useState({
    trip: currentTrip,
    segment: rejectedSegment ?? savedSegment,
  });
  const flightSegment = segment && isFlightSegment(segment) ? segment : undefined;

  if (!trip) return <MissingRecordScreen recordType="trip" action="backToTrips" />;
  if (segmentId && !flightSegment)
    return <MissingRecordScreen recordType="segment" action="close" />;

  const header = (
    <ScreenHeader
      title={t(segmentId ? 'flightEditor.editTitle' : 'flightEditor.addTitle')}
      leading={<BackButton kind="close" />}
    />
  );
  return <FlightEditorForm header={header} trip={trip} segment={flightSegment} />;
}
