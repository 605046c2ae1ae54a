import { useNavigation } from '@react-navigation/native';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentFields } from '../components/segmentEditor/SegmentFields';
import { MissingRecordScreen } from '../components/sync/MissingRecordScreen';
import {
  BackButton,
  Button,
  FieldMessage,
  FormScreen,
  ScreenHeader,
  useDiscardGuard,
  useSuccessFeedback,
} from '../components/ui';
import type { Segment, Trip } from '../domain/models';
import type { GroundSegmentType } from '../domain/segmentEditor/segmentValues';
import { useInitialEditorRecords } from '../hooks/useInitialEditorRecords';
import { useSegmentForm } from '../hooks/useSegmentForm';
import type { ScreenProps } from '../navigation/params';

/** The editor of a hotel, a car rental or a taxi. */
export function SegmentEditorScreen({ route }: ScreenProps<'SegmentEditor'>): ReactNode {
  const { type, segmentId } = route.params;
  const { trip, segment: savedSegment } = useInitialEditorRecords(route.params);

  if (!trip) return <MissingRecordScreen recordType="trip" action="backToTrips" />;
  if (segmentId && !savedSegment)
    return <MissingRecordScreen recordType="segment" action="close" />;
  return <SegmentEditor type={type} trip={trip} savedSegment={savedSegment} />;
}

interface SegmentEditorProps {
  type: GroundSegmentType;
  trip: Trip;
  savedSegment: Segment | undefined;
}

function SegmentEditor({ type, trip, savedSegment }: SegmentEditorProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSuccess = useSuccessFeedback();
  const form = useSegmentForm({
    type,
    trip,
    savedSegment,
    onSaved: () => {
      allowLeave();
      showSuccess(t(`segmentEditor.${type}.saved`));
      navigation.goBack();
    },
  });
  const { allowLeave } = useDiscardGuard(form.isDirty);

  const title = savedSegment ? t(`segmentEditor.${type}.edit`) : t(`segmentEditor.${type}.add`);
  return (
    <FormScreen
      header={<ScreenHeader title={title} leading={<BackButton kind="close" />} />}
      footer={
        <>
          <FieldMessage error={form.submitError ?? undefined} />
          <Button
            label={t(`segmentEditor.${type}.save`)}
            isLoading={form.isSaving}
            onPress={form.submit}
          />
        </>
      }
    >
      <SegmentFields type={type} trip={trip} form={form} />
    </FormScreen>
  );
}
