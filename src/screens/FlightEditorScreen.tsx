import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FlightEditorForm } from '../components/flightEditor/FlightEditorForm';
import { MissingRecordScreen } from '../components/sync/MissingRecordScreen';
import { BackButton, ScreenHeader } from '../components/ui';
import { isFlightSegment } from '../domain/models';
import { useInitialEditorRecords } from '../hooks/useInitialEditorRecords';
import type { ScreenProps } from '../navigation/params';

export function FlightEditorScreen({ route }: ScreenProps<'FlightEditor'>): ReactNode {
  const { t } = useTranslation();
  const { segmentId } = route.params;
  const { trip, segment } = useInitialEditorRecords(route.params);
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
