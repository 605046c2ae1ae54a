import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AddressField } from '../components/search/AddressField';
import { PinPicker } from '../components/search/PinPicker';
import { MissingRecordScreen } from '../components/sync/MissingRecordScreen';
import {
  BackButton,
  Screen,
  ScreenHeader,
  useDiscardGuard,
  useSuccessFeedback,
} from '../components/ui';
import type { Endpoint } from '../domain/map/segmentLocations';
import type { Trip } from '../domain/models';
import { isGroundSegment, type GroundSegment } from '../domain/segmentEditor/segmentValues';
import { getTripCoordinates } from '../domain/trips/destination';
import { useFarFromTripWarning } from '../hooks/useFarFromTripWarning';
import { useSegment, useTrip } from '../hooks/useItinerary';
import { usePinForm } from '../hooks/usePinForm';
import type { ScreenProps } from '../navigation/params';

/** Sets or adjusts one pin of a saved segment. */
export function PinEditorScreen({ route }: ScreenProps<'PinEditor'>): ReactNode {
  const segment = useSegment(route.params.segmentId);
  const trip = useTrip(segment?.tripId);
  if (!segment || !trip || !isGroundSegment(segment))
    return <MissingRecordScreen recordType="segment" action="close" />;
  return <PinEditor segment={segment} trip={trip} endpoint={route.params.endpoint} />;
}

interface PinEditorProps {
  segment: GroundSegment;
  trip: Trip;
  endpoint: Endpoint;
}

function PinEditor({ segment, trip, endpoint }: PinEditorProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSuccess = useSuccessFeedback();
  const { adjustment, savedLocation, isSaving, saveError, submit } = usePinForm({
    segment,
    trip,
    endpoint,
    onSaved: () => {
      allowLeave();
      showSuccess(t('search.pin.saved'));
      navigation.goBack();
    },
  });
  const { selection } = adjustment;
  const { allowLeave } = useDiscardGuard(adjustment.isDirty);
  const warning = useFarFromTripWarning(trip, selection.coordinates);
  const [hadPin] = useState(Boolean(savedLocation?.coordinates));

  return (
    <Screen
      header={
        <ScreenHeader
          title={hadPin ? t('search.pin.adjust') : t('map.setLocation')}
          subtitle={segment.title}
          leading={<BackButton kind="close" />}
        />
      }
    >
      <PinPicker
        icon={segment.type}
        adjustment={adjustment}
        confirmAction={{ label: t('search.pin.save'), isLoading: isSaving, onPress: submit }}
      >
        <AddressField
          requiresCoordinates
          label={t('search.pin.address')}
          value={selection}
          pinIcon={segment.type}
          near={getTripCoordinates(trip)}
          tripId={trip.id}
          error={saveError}
          warning={warning}
          onChange={adjustment.replaceSelection}
        />
      </PinPicker>
    </Screen>
  );
}
