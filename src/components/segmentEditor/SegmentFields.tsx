import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Trip } from '../../domain/models';
import type { GroundSegmentType } from '../../domain/segmentEditor/segmentValues';
import type { SegmentForm } from '../../hooks/useSegmentForm';
import { FormTextField, SectionHeader, SwitchRow } from '../ui';
import { DateTimeFields } from './DateTimeFields';
import { LocationFields } from './LocationFields';

interface SegmentFieldsProps {
  type: GroundSegmentType;
  trip: Trip;
  form: SegmentForm;
}

export function SegmentFields({ type, trip, form }: SegmentFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { control, start, end } = form;
  const startLocationFields = (
    <LocationFields
      label={t(`segmentEditor.${type}.startAddress`)}
      type={type}
      trip={trip}
      endpoint={start}
      title={form.title}
    />
  );

  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label={t(`segmentEditor.${type}.name`)}
        placeholder={form.defaultTitle ?? t('segmentEditor.hotel.namePlaceholder')}
        autoCapitalize={type === 'taxi' ? 'sentences' : 'words'}
        returnKeyType="done"
      />
      {type === 'hotel' && startLocationFields}

      <SectionHeader variant="overline" title={t(`map.endpoint.${type}.start`)} />
      {type !== 'hotel' && startLocationFields}
      <DateTimeFields
        dateLabel={t(`segmentEditor.${type}.startDate`)}
        timeLabel={t(`segmentEditor.${type}.startTime`)}
        trip={trip}
        endpoint={start}
        showsTimeZone
      />

      <SectionHeader variant="overline" title={t(`map.endpoint.${type}.end`)} />
      {type === 'car' && (
        <SwitchRow
          variant="field"
          label={t('segmentEditor.car.returnElsewhere')}
          value={form.hasEndLocation}
          onChange={form.setHasEndLocation}
        />
      )}
      {type !== 'hotel' && form.hasEndLocation && (
        <LocationFields
          label={t(`segmentEditor.${type}.endAddress`)}
          type={type}
          trip={trip}
          endpoint={end}
          title={form.title}
        />
      )}
      <DateTimeFields
        dateLabel={t(`segmentEditor.${type}.endDate`)}
        timeLabel={t(`segmentEditor.${type}.endTime`)}
        trip={trip}
        endpoint={end}
        minDate={start.date}
        initialTime={start.time || undefined}
        isOptional={type === 'taxi'}
        showsTimeZone={end.timeZone !== start.timeZone}
      />

      <SectionHeader variant="overline" title={t('segmentEditor.booking')} />
      <FormTextField
        control={control}
        name="bookingRef"
        label={t('segmentEditor.bookingRef')}
        placeholder={t('common.optional')}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
      <FormTextField
        multiline
        control={control}
        name="notes"
        label={t('segmentEditor.notes')}
        placeholder={t(`segmentEditor.${type}.notesPlaceholder`)}
      />
    </>
  );
}
