import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, FormRow, Sheet, TextField } from '../src/components/ui';
import type { TimePickerProps } from '../src/platform/timePicker/TimePicker';

function parseTimeUnit(text: string, max: number): string | null {
  return /^\d{1,2}$/.test(text) && Number(text) <= max ? text.padStart(2, '0') : null;
}

/** Stands in for the phone's time picker, in the preview and in tests. */
export function PreviewTimePicker({
  title,
  initialTime,
  onConfirm,
  onCancel,
}: TimePickerProps): ReactNode {
  const { t } = useTranslation();
  const [hourText, setHourText] = useState(initialTime.slice(0, 2));
  const [minuteText, setMinuteText] = useState(initialTime.slice(3));
  const hour = parseTimeUnit(hourText, 23);
  const minute = parseTimeUnit(minuteText, 59);
  const inputProps = { inputMode: 'numeric', maxLength: 2, selectTextOnFocus: true } as const;
  return (
    <Sheet isVisible title={title} onClose={onCancel}>
      <FormRow>
        <TextField
          label="Hour"
          value={hourText}
          onChangeText={setHourText}
          error={hour ? undefined : 'From 0 to 23'}
          {...inputProps}
        />
        <TextField
          label="Minute"
          value={minuteText}
          onChangeText={setMinuteText}
          error={minute ? undefined : 'From 0 to 59'}
          {...inputProps}
        />
      </FormRow>
      <Button
        label={t('common.done')}
        isDisabled={!hour || !minute}
        onPress={() => onConfirm(`${hour}:${minute}`)}
      />
    </Sheet>
  );
}
