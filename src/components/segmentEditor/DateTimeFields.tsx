import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Trip } from '../../domain/models';
import { getTimeZoneCity, type LocalDate, type LocalTime } from '../../domain/time';
import { useOutsideTripWarning } from '../../hooks/useOutsideTripWarning';
import type { EndpointControl } from '../../hooks/useSegmentForm';
import { DateField, FieldMessage, FormRow, TimeField } from '../ui';

interface DateTimeFieldsProps {
  dateLabel: string;
  timeLabel: string;
  trip: Trip;
  endpoint: EndpointControl;
  minDate?: LocalDate;
  initialTime?: LocalTime;
  isOptional?: boolean;
  showsTimeZone: boolean;
}

export function DateTimeFields({
  dateLabel,
  timeLabel,
  trip,
  endpoint,
  minDate,
  initialTime,
  isOptional,
  showsTimeZone,
}: DateTimeFieldsProps): ReactNode {
  const { t } = useTranslation();
  const isUsed = !isOptional || endpoint.time !== '';
  const warning = useOutsideTripWarning(trip, [isUsed ? endpoint.date : null]);
  const timeZoneHint = t('segmentEditor.timeZone', { city: getTimeZoneCity(endpoint.timeZone) });
  return (
    <>
      <FormRow>
        <DateField
          label={dateLabel}
          value={endpoint.date}
          minDate={minDate}
          highlightedRange={trip}
          onChange={endpoint.setDate}
        />
        <TimeField
          label={timeLabel}
          value={endpoint.time}
          initialTime={initialTime}
          placeholder={isOptional ? t('common.optional') : undefined}
          error={endpoint.timeError}
          onChange={endpoint.setTime}
          onClear={isOptional ? () => endpoint.setTime('') : undefined}
        />
      </FormRow>
      <FieldMessage
        warning={warning ?? undefined}
        hint={showsTimeZone ? timeZoneHint : undefined}
      />
    </>
  );
}
