import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { Button } from '../../components/ui/Button';
import { Sheet } from '../../components/ui/Sheet';
import { getLocalTime, type LocalTime } from '../../domain/time';
import { useLocale } from '../../i18n/useLocale';
import { useTheme } from '../../theme';
import type { TimePickerProps } from './TimePicker';

/** Not the device's zone: after a flight, Hermes and the system disagree about its offset. */
const PICKER_TIME_ZONE = 'UTC';

function toPickerDate(time: LocalTime): Date {
  return new Date(`2020-01-15T${time}:00Z`);
}

function toLocalTime(pickerDate: Date): LocalTime {
  return getLocalTime(pickerDate.toISOString());
}

function AndroidTimeDialog({ initialTime, onConfirm, onCancel }: TimePickerProps): ReactNode {
  const { uses24HourClock } = useLocale();
  // The library reopens its dialog whenever a prop changes identity, which would reset the dial.
  const [pickerProps] = useState(() => ({
    value: toPickerDate(initialTime),
    onValueChange: (_event: unknown, date: Date) => onConfirm(toLocalTime(date)),
    onDismiss: onCancel,
  }));
  return (
    <DateTimePicker
      mode="time"
      timeZoneName={PICKER_TIME_ZONE}
      is24Hour={uses24HourClock}
      {...pickerProps}
    />
  );
}

function IosTimeSheet({ title, initialTime, onConfirm, onCancel }: TimePickerProps): ReactNode {
  const { t } = useTranslation();
  const { formatLocale, uses24HourClock } = useLocale();
  const { scheme } = useTheme();
  const [time, setTime] = useState(initialTime);
  return (
    <Sheet isVisible title={title} hasDraggableContent onClose={onCancel}>
      <DateTimePicker
        mode="time"
        display="spinner"
        timeZoneName={PICKER_TIME_ZONE}
        locale={`${formatLocale}-u-hc-${uses24HourClock ? 'h23' : 'h12'}`}
        themeVariant={scheme}
        value={toPickerDate(time)}
        onValueChange={(_event, date) => setTime(toLocalTime(date))}
        style={styles.wheels}
      />
      <Button label={t('common.done')} onPress={() => onConfirm(time)} />
    </Sheet>
  );
}

export function NativeTimePicker(props: TimePickerProps): ReactNode {
  return Platform.OS === 'android' ? <AndroidTimeDialog {...props} /> : <IosTimeSheet {...props} />;
}

const styles = StyleSheet.create({ wheels: { alignSelf: 'center' } });
